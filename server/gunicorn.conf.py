"""Gunicorn reads this file by default. It also reads PORT and WEB_CONCURRENCY (process count)."""

wsgi_app = "basta.production:app"
# Do not set `preload_app`: psycopg must be imported after gevent patches the worker.
worker_class = "gevent"
worker_connections = 10_000
# Requests in progress get this many seconds after SIGTERM. Apps then reconnect their sockets.
graceful_timeout = 10
keepalive = 75
# Unused, and its default path collides between two servers on one machine.
control_socket_disable = True


def post_worker_init(_worker: object) -> None:
    """Build the gazetteer's index before the first request instead of during it."""
    # Imported here so that the master process loads no application code before gevent patches.
    from basta.places.search import load_search_index

    load_search_index()
