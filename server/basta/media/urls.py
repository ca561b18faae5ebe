"""Photo URLs are paths on the API server. The random upload ID makes them unguessable."""

import re
from uuid import UUID

PHOTO_URL_PATTERN = re.compile(r"/media/([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})\.jpg")


def build_photo_url(upload_id: UUID) -> str:
    return f"/media/{upload_id}.jpg"


def build_thumbnail_url(upload_id: UUID) -> str:
    return f"/media/thumbnails/{upload_id}.jpg"


def parse_photo_url(url: str) -> UUID | None:
    match = PHOTO_URL_PATTERN.fullmatch(url)
    return UUID(match[1]) if match else None
