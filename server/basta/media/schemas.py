from apiflask.fields import UploadFile

from basta.core.schemas import ResponseSchema, Schema
from basta.media.models import UploadPurpose


class UploadRequest(Schema):
    file: UploadFile
    purpose: UploadPurpose = "listing"


class Photo(ResponseSchema):
    url: str
    thumbnail_url: str
    placeholder: str
    width: int
    height: int
