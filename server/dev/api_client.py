"""Synchronous HTTP and Socket.IO clients for the cluster tests and the benchmarks."""

import json
from typing import Any

import requests
import websocket

Json = dict[str, Any]

# Engine.IO and Socket.IO packet prefixes.
PING, PONG, CONNECT, DISCONNECT, EVENT = "2", "3", "40", "41", "42"


class SocketClient:
    """Reads events in order on the caller's thread, which python-socketio's client does not."""

    def __init__(self, api_url: str, access_token: str, timeout_seconds: float = 30) -> None:
        url = f"{api_url.replace('http', 'ws', 1)}/socket.io/?EIO=4&transport=websocket"
        self.connection = websocket.create_connection(
            url, timeout=timeout_seconds, skip_utf8_validation=True
        )
        self.receive_packet()
        self.connection.send(CONNECT + json.dumps({"token": access_token}))
        while (packet := self.receive_packet()).startswith(EVENT):
            continue
        if not packet.startswith(CONNECT):
            raise ConnectionRefusedError(packet)

    def receive_packet(self) -> str:
        """Return the next packet other than a ping, or raise if the server closed the socket."""
        while (packet := str(self.connection.recv())) == PING:
            self.connection.send(PONG)
        if not packet or packet == DISCONNECT:
            raise ConnectionResetError("The server closed the socket")
        return packet

    def emit_event(self, name: str, payload: Json) -> None:
        self.connection.send(EVENT + json.dumps([name, payload]))

    def receive_event(self, *names: str) -> tuple[str, Json]:
        """Return the next event with one of `names`, and discard the others."""
        while True:
            name, payload = json.loads(self.receive_packet().removeprefix(EVENT))
            if name in names:
                return name, payload

    def close_socket(self) -> None:
        self.connection.shutdown()


class HttpClient:
    def __init__(self, api_url: str, access_token: str | None = None) -> None:
        self.api_url = api_url
        self.session = requests.Session()
        self.session.trust_env = False
        if access_token:
            self.session.headers["Authorization"] = f"Bearer {access_token}"

    def send_request(self, method: str, path: str, **options: Any) -> requests.Response:
        return self.session.request(method, self.api_url + path, timeout=30, **options)

    def fetch_json(self, method: str, path: str, **options: Any) -> Any:
        response = self.send_request(method, path, **options)
        response.raise_for_status()
        return response.json()
