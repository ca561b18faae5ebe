from io import BytesIO

import pytest

from tests.support.media import draw_quadrants, encode_image


@pytest.fixture
def post_file():
    """Uploads `content`, by default a small JPEG. Keyword arguments set form fields."""

    def post(member, content=None, **fields):
        file = BytesIO(encode_image(draw_quadrants()) if content is None else content)
        return member.post("/media", data={"file": (file, "photo.jpg"), **fields})

    return post


@pytest.fixture
def list_stored_files(dependencies):
    return lambda: list(dependencies.storage.root_directory.rglob("*.jpg"))
