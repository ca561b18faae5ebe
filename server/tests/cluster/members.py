"""Members who use the cluster over real HTTP and WebSocket connections."""

import io
from uuid import uuid4

from PIL import Image

from dev.api_client import HttpClient, SocketClient
from tests.support.locations import AMMAN_LAT, AMMAN_LNG

PASSWORD = "correct horse battery"


def create_jpeg():
    output = io.BytesIO()
    Image.new("RGB", (640, 480), "teal").save(output, "JPEG")
    return output.getvalue()


class ClusterMember:
    def __init__(self, api_url):
        self.email = f"{uuid4().hex}@example.com"
        credentials = {"displayName": "Member", "email": self.email, "password": PASSWORD}
        tokens = HttpClient(api_url).fetch_json("POST", "/auth/register", json=credentials)
        self.access_token, self.refresh_token = tokens["accessToken"], tokens["refreshToken"]
        self.http = HttpClient(api_url, self.access_token)
        self.http.fetch_json("PATCH", "/account", json={"homeLat": AMMAN_LAT, "homeLng": AMMAN_LNG})

    def connect_socket(self, api_url=None):
        return SocketClient(api_url or self.http.api_url, self.access_token)

    def upload_photo(self):
        return self.http.send_request("POST", "/media", files={"file": ("a.jpg", create_jpeg())})

    def request_listing(self, photo_url):
        body = {
            "title": "Blue reading chair",
            "category": "home",
            "condition": "good",
            "type": "sale",
            "priceMinor": 45000,
            "photoUrls": [photo_url],
        }
        return self.http.send_request("POST", "/listings", json=body)

    def publish_listing(self):
        return self.request_listing(self.upload_photo().json()["url"]).json()

    def open_conversation(self, listing):
        body = {"listingId": listing["id"]}
        return self.http.fetch_json("POST", "/conversations", json=body)["id"]

    def list_notifications(self):
        return self.http.fetch_json("GET", "/notifications")["items"]


def build_message(conversation_id, text):
    return {
        "clientId": uuid4().hex,
        "conversationId": conversation_id,
        "kind": "text",
        "text": text,
    }
