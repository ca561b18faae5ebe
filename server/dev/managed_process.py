import os
import signal
import subprocess
from collections.abc import Callable, Mapping
from dataclasses import dataclass
from pathlib import Path

from dev.databases import SERVER_DIRECTORY
from dev.polling import wait_until


@dataclass
class ManagedProcess:
    """A restartable child process. Signals go to its whole process group."""

    command: list[str]
    environment: Mapping[str, str]
    log_path: Path
    is_ready: Callable[[], bool] = lambda: True
    process: subprocess.Popen[bytes] | None = None

    def start_process(self) -> None:
        """Start the process unless it is running, and wait until it is ready."""
        if self.process is None or self.process.poll() is not None:
            with self.log_path.open("ab") as log_file:
                self.process = subprocess.Popen(
                    self.command,
                    cwd=SERVER_DIRECTORY,
                    env=self.environment,
                    stdout=log_file,
                    stderr=subprocess.STDOUT,
                    start_new_session=True,
                )
        self.send_signal(signal.SIGCONT)
        wait_until(self.is_ready, f"{self.log_path.stem} is ready (log: {self.log_path})")

    def send_signal(self, signal_number: signal.Signals) -> None:
        if self.process and self.process.poll() is None:
            os.killpg(self.process.pid, signal_number)

    def stop_process(self, signal_number: signal.Signals = signal.SIGKILL) -> int | None:
        """Send the signal, wait for the exit and return its code."""
        self.send_signal(signal_number)
        return self.process.wait(timeout=30) if self.process else None
