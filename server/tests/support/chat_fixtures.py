"""A conversation between `buyer` and `seller`, for the test packages that import it."""

import io

import pytest
from PIL import Image

from tests.support.chat import ChatClient


@pytest.fixture
def listing(seller, create_listing):
    return create_listing(seller)


@pytest.fixture
def conversation(buyer, listing, create_conversation):
    return create_conversation(buyer, listing)


@pytest.fixture
def buyer_chat(buyer, conversation):
    return ChatClient(buyer, conversation["id"])


@pytest.fixture
def seller_chat(seller, conversation):
    return ChatClient(seller, conversation["id"])


@pytest.fixture
def private_photo_url(buyer):
    file = io.BytesIO()
    Image.new("RGB", (40, 30), "teal").save(file, "JPEG")
    file.seek(0)
    return buyer.post("/media", data={"file": (file, "a.jpg"), "purpose": "message"}).json["url"]
