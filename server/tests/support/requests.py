from concurrent.futures import ThreadPoolExecutor
from threading import Barrier


def get_refusal(response):
    return response.status_code, response.json["code"]


def run_concurrently(*actions):
    """Start every action at the same moment in its own thread, and return their results."""
    barrier = Barrier(len(actions))

    def run_action(action):
        barrier.wait(timeout=30)
        return action()

    with ThreadPoolExecutor(len(actions)) as executor:
        return list(executor.map(run_action, actions))
