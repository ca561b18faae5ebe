"""Deleting upload rows, and their files once that has committed."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, and_, delete, exists, select
from sqlalchemy.orm import Session

from basta.core.job_outbox import enqueue_job
from basta.core.models import Base
from basta.media.files import delete_upload_files
from basta.media.models import Upload, UploadGrant

UPLOADS_PER_JOB = 100


def delete_unreferenced_uploads(session: Session, condition: ColumnElement[bool]) -> Sequence[UUID]:
    """Delete the rows that match `condition` and are unreferenced, and return their IDs."""
    # A locked row is being attached by another transaction.
    upload_ids = (
        select(Upload.id).where(condition, _is_unreferenced()).with_for_update(skip_locked=True)
    )
    return session.scalars(
        delete(Upload).where(Upload.id.in_(upload_ids)).returning(Upload.id)
    ).all()


def enqueue_file_deletion(session: Session, upload_ids: Sequence[UUID]) -> None:
    for start_index in range(0, len(upload_ids), UPLOADS_PER_JOB):
        batch = list(upload_ids[start_index : start_index + UPLOADS_PER_JOB])
        enqueue_job(session, delete_upload_files, batch)


def _is_unreferenced() -> ColumnElement[bool]:
    """Any foreign key to `uploads.id` is a reference, so a new table needs no registration."""
    referring_columns = [
        foreign_key.parent
        for table in Base.metadata.tables.values()
        for foreign_key in table.foreign_keys
        if foreign_key.column.table is Upload.__table__ and table is not UploadGrant.__table__
    ]
    return and_(*(~exists().where(column == Upload.id) for column in referring_columns))
