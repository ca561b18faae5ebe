from uuid import UUID

from sqlalchemy import delete, update
from sqlalchemy.orm import Session

from basta.media.deletion import delete_unreferenced_uploads, enqueue_file_deletion
from basta.media.models import Upload, UploadGrant


def erase_member_data(session: Session, user_id: UUID) -> None:
    """Remove every photo of the member. Call it after the other features' erasures.

    A row that is still referenced stays, without its files and placeholder.
    """
    session.execute(delete(UploadGrant).where(UploadGrant.user_id == user_id))
    is_own_upload = Upload.owner_id == user_id
    upload_ids = session.scalars(
        update(Upload).where(is_own_upload).values(placeholder="").returning(Upload.id)
    ).all()
    delete_unreferenced_uploads(session, is_own_upload)
    enqueue_file_deletion(session, upload_ids)
