from basta.media.models import Upload
from basta.media.schemas import Photo
from basta.media.urls import build_photo_url, build_thumbnail_url


def serialize_photo(upload: Upload) -> Photo:
    return Photo(
        url=build_photo_url(upload.id),
        thumbnail_url=build_thumbnail_url(upload.id),
        placeholder=upload.placeholder,
        width=upload.width,
        height=upload.height,
    )
