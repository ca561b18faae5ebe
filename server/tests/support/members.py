"""A signed-in member who calls the API over HTTP and Socket.IO."""

from functools import partialmethod


class MemberSocket:
    def __init__(self, test_client):
        self.test_client = test_client
        self.events = []

    def emit(self, name, *payload):
        self.test_client.emit(name, *payload)

    def is_connected(self):
        return self.test_client.is_connected()

    def get_payloads(self, name):
        """Return the payloads of every `name` event received so far."""
        self.events += self.test_client.queue
        self.test_client.queue = []
        return [event["args"][0] for event in self.events if event["name"] == name]


def connect_socket(app, auth):
    return MemberSocket(app.extensions["socketio"].test_client(app, auth=auth))


class Member:
    def __init__(self, app, user_id, access_token):
        self.app = app
        self.user_id = user_id
        self.id = str(user_id)
        self.access_token = access_token

    def send_request(self, method, path, **options):
        headers = {"Authorization": f"Bearer {self.access_token}", **options.pop("headers", {})}
        return self.app.test_client().open(path, method=method, headers=headers, **options)

    get = partialmethod(send_request, "GET")
    post = partialmethod(send_request, "POST")
    put = partialmethod(send_request, "PUT")
    patch = partialmethod(send_request, "PATCH")
    delete = partialmethod(send_request, "DELETE")

    def connect_socket(self):
        return connect_socket(self.app, {"token": self.access_token})
