"""Leaving a review."""

from uuid import UUID

from sqlalchemy import update
from sqlalchemy.orm import Session

from basta.accounts.models import User
from basta.chat.messages import MemberUnavailableError
from basta.core.errors import ApiError
from basta.notifications.service import notify_member
from basta.reviews.deals import emit_deal_update, lock_member_deal
from basta.reviews.models import Deal, Review
from basta.reviews.schemas import NewReview


def leave_review(session: Session, user: User, deal_id: UUID, new_review: NewReview) -> Deal:
    """Review the other member of a deal. Repeating the same review changes nothing.

    A block does not refuse the review, or blocking would be a way to avoid a bad one.
    """
    deal = lock_member_deal(session, user, deal_id)
    if deal.status != "confirmed":
        raise ApiError(409, "deal_not_confirmed", f"The deal is {deal.status}, not confirmed")
    if review := deal.find_review_by(user.id):
        if (review.rating, review.text) != (new_review.rating, new_review.text):
            raise ApiError(409, "deal_already_reviewed", "The member has reviewed this deal")
        return deal
    subject_id = deal.get_other_member_id(user.id)
    _add_rating(session, subject_id, new_review.rating)
    deal.reviews.append(
        Review(author=user, subject_id=subject_id, rating=new_review.rating, text=new_review.text)
    )
    session.flush()
    emit_deal_update(session, deal)
    notify_member(
        session,
        user_id=subject_id,
        kind="review_received",
        target_id=deal.conversation_id,
        actor=user,
        subject=deal.conversation.listing.title,
    )
    return deal


def _add_rating(session: Session, subject_id: UUID, rating: int) -> None:
    updated_id = session.scalar(
        update(User)
        .where(User.id == subject_id, User.deleted_at.is_(None))
        .values(rating_sum=User.rating_sum + rating, rating_count=User.rating_count + 1)
        .returning(User.id)
    )
    if updated_id is None:
        raise MemberUnavailableError
