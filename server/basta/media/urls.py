"""Photo URLs are paths on the API server. The random upload ID makes them unguessable."""

from uuid import UUID


def build_photo_url(upload_id: UUID) -> str:
    return f"/media/{upload_id}.jpg"


def build_thumbnail_url(upload_id: UUID) -> str:
    return f"/media/thumbnails/{upload_id}.jpg"
