from datetime import timedelta
from uuid import UUID

from sqlalchemy.orm import Session

from basta.accounts import erasure as accounts
from basta.accounts.credentials import verify_credentials
from basta.accounts.models import User
from basta.accounts.schemas import LoginRequest
from basta.chat import erasure as chat
from basta.core.database import release_connection
from basta.core.job_outbox import enqueue_job, job, schedule_job
from basta.favorites import erasure as favorites
from basta.listing_management import erasure as listing_management
from basta.matching import erasure as matching
from basta.media import erasure as media
from basta.moderation import erasure as moderation
from basta.notifications import erasure as notifications
from basta.offers import erasure as offers
from basta.reviews import erasure as reviews
from basta.saved_searches import erasure as saved_searches

# Longer than any request, such as an upload on a slow network, stays in progress.
FINAL_ERASURE_DELAY = timedelta(hours=1)

# The order takes locks as other transactions do: listings, offers, conversations, then users.
ERASURES = (
    offers.erase_member_data,
    matching.erase_member_data,
    listing_management.erase_member_data,
    chat.erase_member_data,
    reviews.erase_member_data,
    moderation.erase_member_data,
    favorites.erase_member_data,
    saved_searches.erase_member_data,
    notifications.erase_member_data,
    accounts.erase_member_data,
)


def delete_account(session: Session, user: User) -> None:
    erase_member(session, user.id)
    # A request that was authenticated before the commit may add rows that the first pass missed.
    enqueue_job(session, erase_member, user.id)
    schedule_job(session, FINAL_ERASURE_DELAY, erase_member, user.id)


def delete_account_with_password(
    session: Session, form: LoginRequest, ip_address: str | None
) -> None:
    """Delete without a login session, which a suspended member cannot have."""
    user = verify_credentials(session, form, ip_address)
    # This drops the lock on the user row, which `ERASURES` takes after the listings.
    release_connection(session)
    delete_account(session, user)


@job
def erase_member(session: Session, user_id: UUID) -> None:
    user = session.get_one(User, user_id)
    for erase_member_data in ERASURES:
        erase_member_data(session, user)
        session.flush()
    # Photos go last, once no row refers to them.
    media.erase_member_data(session, user_id)
