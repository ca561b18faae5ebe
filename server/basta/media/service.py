"""Creating uploads, attaching them to other rows, and deciding who may load them."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID, uuid4

import limits
from flask import Response
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from basta.core.database import get_session, open_transaction, release_connection
from basta.core.errors import ApiError, InvalidFieldsError, NotFoundError
from basta.core.job_outbox import cancel_job, schedule_job
from basta.core.rate_limits import RateLimit, consume_rate_limit
from basta.core.threads import run_in_thread
from basta.media import images
from basta.media.files import Variant, build_file_response, delete_upload_files, save_files
from basta.media.models import Upload, UploadGrant, UploadPurpose
from basta.media.urls import parse_photo_url

MAX_FILE_BYTES = 5 * 1024 * 1024
UPLOAD_LIMIT = RateLimit("uploads", limits.parse("300/day"), "upload_limit_reached")
ORPHAN_FILE_LIFETIME = timedelta(minutes=30)
PUBLIC_CACHE_CONTROL = "public, max-age=31536000, immutable"


def create_upload(
    session: Session, user_id: UUID, content: bytes, purpose: UploadPurpose
) -> Upload:
    """Re-encode and store `content`. Call it before the transaction's first write."""
    if len(content) > MAX_FILE_BYTES:
        raise ApiError(413, "payload_too_large", f"file exceeds {MAX_FILE_BYTES} bytes")
    consume_rate_limit(UPLOAD_LIMIT, user_id)
    release_connection(session)
    image = _process_image(content)
    upload = Upload(
        id=uuid4(),
        owner_id=user_id,
        purpose=purpose,
        width=image.width,
        height=image.height,
        placeholder=image.placeholder,
    )
    # Committed before the files exist, so that they are deleted if their row never commits.
    with open_transaction():
        cleanup_id = schedule_job(session, ORPHAN_FILE_LIFETIME, delete_upload_files, [upload.id])
    save_files(upload.id, image)
    cancel_job(session, cleanup_id)
    session.add(upload)
    session.flush()
    return upload


def get_own_uploads(
    session: Session,
    user_id: UUID,
    urls: Sequence[str],
    purpose: UploadPurpose,
    field_name: str = "photoUrls",
) -> list[Upload]:
    """Return the uploads in the order of `urls`, locked against cleanup until the commit.

    Any other URL gives the error `upload_not_found` on `field_name`.
    """
    upload_ids = [parse_photo_url(url) for url in urls]
    uploads = session.scalars(
        select(Upload)
        .where(Upload.id.in_(upload_ids), Upload.owner_id == user_id, Upload.purpose == purpose)
        .with_for_update(read=True, key_share=True)
    )
    uploads_by_id: dict[UUID | None, Upload] = {upload.id: upload for upload in uploads}
    if any(upload_id not in uploads_by_id for upload_id in upload_ids):
        raise InvalidFieldsError(
            {field_name: "upload_not_found"},
            f"{field_name} accepts only the member's own unexpired uploads of purpose {purpose}",
        )
    return [uploads_by_id[upload_id] for upload_id in upload_ids]


def grant_access(session: Session, upload: Upload, user_id: UUID) -> None:
    """Let `user_id` load a private upload."""
    session.execute(
        insert(UploadGrant).values(upload_id=upload.id, user_id=user_id).on_conflict_do_nothing()
    )


def get_upload(session: Session, upload_id: UUID) -> Upload:
    upload = session.get(Upload, upload_id)
    if upload is None:
        raise NotFoundError("Photo")
    return upload


def require_access(session: Session, upload: Upload, user_id: UUID) -> None:
    if upload.owner_id != user_id and session.get(UploadGrant, (upload.id, user_id)) is None:
        raise NotFoundError("Photo")


def send_upload(upload: Upload, variant: Variant = "photo") -> Response:
    """Return the file to a caller that has checked access and written nothing."""
    upload_id, is_private = upload.id, upload.is_private
    release_connection(get_session())
    response = build_file_response(upload_id, variant)
    response.headers["Cache-Control"] = "private, no-store" if is_private else PUBLIC_CACHE_CONTROL
    return response


def _process_image(content: bytes) -> images.ProcessedImage:
    try:
        return run_in_thread(images.process_image, content)
    except images.UnsupportedImageError as error:
        raise ApiError(422, "image_unsupported", "file is not a JPEG, PNG or WebP image") from error
    except images.CorruptImageError as error:
        raise ApiError(422, "image_corrupt", "file is a truncated or corrupt image") from error
    except images.OversizedImageError as error:
        message = f"file has more than {images.MAX_PIXEL_COUNT} pixels"
        raise ApiError(413, "image_too_many_pixels", message) from error
