from sqlalchemy import delete
from sqlalchemy.orm import Session

from basta.accounts.models import User
from basta.saved_searches.models import SavedSearch


def erase_member_data(session: Session, user: User) -> None:
    session.execute(delete(SavedSearch).where(SavedSearch.user_id == user.id))
