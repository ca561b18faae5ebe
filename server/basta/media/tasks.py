from datetime import timedelta

from sqlalchemy.orm import Session

from basta.core.clock import get_current_time
from basta.core.worker import periodic_task
from basta.media.deletion import delete_unreferenced_uploads, enqueue_file_deletion
from basta.media.models import Upload

UNREFERENCED_UPLOAD_LIFETIME = timedelta(days=7)


@periodic_task(timedelta(hours=6))
def delete_expired_uploads(session: Session) -> None:
    is_expired = Upload.created_at < get_current_time() - UNREFERENCED_UPLOAD_LIFETIME
    enqueue_file_deletion(session, delete_unreferenced_uploads(session, is_expired))
