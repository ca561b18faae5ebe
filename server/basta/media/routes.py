from uuid import UUID

from apiflask import APIBlueprint, FileSchema
from flask import Response
from flask_jwt_extended import verify_jwt_in_request

from basta.core.authentication import get_current_user_id, public
from basta.core.database import get_session
from basta.core.request_body import MAX_PAYLOAD_BYTES, accept_large_body
from basta.media import service
from basta.media.files import Variant
from basta.media.schemas import Photo, UploadRequest
from basta.media.serializers import serialize_photo

blueprint = APIBlueprint("media", __name__)


@blueprint.post("/media")
@accept_large_body(service.MAX_FILE_BYTES + MAX_PAYLOAD_BYTES)
@blueprint.input(UploadRequest, location="files")
@blueprint.output(Photo, status_code=201)
def create_upload(files_data: UploadRequest) -> Photo:
    """Upload a JPEG, PNG or WebP image of at most 5 MB."""
    upload = service.create_upload(
        get_session(), get_current_user_id(), files_data.file.read(), files_data.purpose
    )
    return serialize_photo(upload)


@blueprint.get("/media/<uuid:upload_id>.jpg")
@public
@blueprint.output(FileSchema(), content_type="image/jpeg")
def get_photo(upload_id: UUID) -> Response:
    """Return a photo. A message photo needs the access token of a participant."""
    return _send_variant(upload_id, "photo")


@blueprint.get("/media/thumbnails/<uuid:upload_id>.jpg")
@public
@blueprint.output(FileSchema(), content_type="image/jpeg")
def get_thumbnail(upload_id: UUID) -> Response:
    """Return a thumbnail. A message photo needs the access token of a participant."""
    return _send_variant(upload_id, "thumbnail")


def _send_variant(upload_id: UUID, variant: Variant) -> Response:
    session = get_session()
    upload = service.get_upload(session, upload_id)
    if upload.is_private:
        verify_jwt_in_request()
        service.require_access(session, upload, get_current_user_id())
    return service.send_upload(upload, variant)
