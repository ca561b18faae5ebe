"""The stored files of an upload."""

from typing import Literal, get_args
from uuid import UUID

from flask import Response
from sqlalchemy.orm import Session

from basta.core.dependencies import get_dependencies
from basta.core.errors import NotFoundError
from basta.core.job_outbox import job
from basta.media.images import ProcessedImage

Variant = Literal["photo", "thumbnail"]


def build_storage_key(upload_id: UUID, variant: Variant) -> str:
    # The prefix spreads files over 256 directories.
    return f"{upload_id.hex[:2]}/{upload_id}-{variant}.jpg"


def save_files(upload_id: UUID, image: ProcessedImage) -> None:
    storage = get_dependencies().storage
    storage.save_file(build_storage_key(upload_id, "photo"), image.photo)
    storage.save_file(build_storage_key(upload_id, "thumbnail"), image.thumbnail)


def build_file_response(upload_id: UUID, variant: Variant) -> Response:
    content = get_dependencies().storage.load_file(build_storage_key(upload_id, variant))
    if content is None:
        raise NotFoundError("Photo")
    return Response(content, mimetype="image/jpeg")


@job
def delete_upload_files(_session: Session, upload_ids: list[UUID]) -> None:
    storage = get_dependencies().storage
    for upload_id in upload_ids:
        for variant in get_args(Variant):
            storage.delete_file(build_storage_key(upload_id, variant))
