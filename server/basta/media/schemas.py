from apiflask.fields import UploadFile

from basta.core.schemas import ResponseSchema, Schema
from basta.media.models import Upload, UploadPurpose
from basta.media.urls import build_photo_url, build_thumbnail_url


class UploadRequest(Schema):
    file: UploadFile
    purpose: UploadPurpose = "listing"


class Photo(ResponseSchema):
    url: str
    thumbnail_url: str
    placeholder: str
    width: int
    height: int


def serialize_photo(upload: Upload) -> Photo:
    return Photo(
        url=build_photo_url(upload.id),
        thumbnail_url=build_thumbnail_url(upload.id),
        placeholder=upload.placeholder,
        width=upload.width,
        height=upload.height,
    )
