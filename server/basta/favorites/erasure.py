from sqlalchemy import delete
from sqlalchemy.orm import Session

from basta.accounts.models import User
from basta.favorites.models import Favorite


def erase_member_data(session: Session, user: User) -> None:
    session.execute(delete(Favorite).where(Favorite.user_id == user.id))
