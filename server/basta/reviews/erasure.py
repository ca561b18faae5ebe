from sqlalchemy import delete, func, select, update
from sqlalchemy.orm import Session

from basta.accounts.models import User
from basta.reviews.models import Review


def erase_member_data(session: Session, user: User) -> None:
    """Delete the reviews by and about the member. Deals stay in the other members' counts."""
    subject_ids = session.scalars(select(Review.subject_id).where(Review.author_id == user.id))
    rated_ids = [user.id, *subject_ids]
    session.execute(
        select(User.id)
        .where(User.id.in_(rated_ids))
        .order_by(User.id)
        .with_for_update(key_share=True)
    )
    session.execute(
        delete(Review).where((Review.author_id == user.id) | (Review.subject_id == user.id))
    )
    is_received = Review.subject_id == User.id
    rating_sum = select(func.coalesce(func.sum(Review.rating), 0)).where(is_received)
    rating_count = select(func.count()).where(is_received)
    session.execute(
        update(User)
        .where(User.id.in_(rated_ids))
        .values(
            rating_sum=rating_sum.scalar_subquery(), rating_count=rating_count.scalar_subquery()
        )
    )
