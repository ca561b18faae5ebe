import limits
from sqlalchemy import select
from sqlalchemy.orm import Session

from basta.accounts.locking import lock_active_member
from basta.accounts.models import User
from basta.core.job_outbox import enqueue_job
from basta.core.rate_limits import RateLimit, consume_rate_limit
from basta.listing_management.content import build_photos, resolve_terms
from basta.listing_management.schemas import NewListing
from basta.listings.filters import get_local_currency
from basta.listings.models import Listing
from basta.listings.nearby import resolve_point
from basta.listings.public_point import compute_public_point
from basta.matching.tasks import enqueue_match_notifications
from basta.saved_searches.tasks import notify_saved_searches

NEW_LISTING_LIMIT = RateLimit("new listings", limits.parse("100/day"), "listing_limit_reached")


def publish_listing(session: Session, owner: User, fields: NewListing) -> tuple[Listing, bool]:
    """Return the listing and whether it is new. A repeated `client_id` gives the first one."""
    # A simultaneous retry waits here for the first request.
    lock_active_member(session, owner)
    if fields.client_id is not None:
        existing_listing = session.scalar(
            select(Listing).filter_by(owner_id=owner.id, client_id=fields.client_id)
        )
        if existing_listing:
            return existing_listing, False

    price_minor, wants = resolve_terms(fields.type, fields.price_minor, fields.wants)
    point = resolve_point(owner, fields.lat, fields.lng)
    photos = build_photos(session, owner.id, fields.photo_urls)
    consume_rate_limit(NEW_LISTING_LIMIT, owner.id)
    listing = Listing(
        owner_id=owner.id,
        client_id=fields.client_id,
        title=fields.title,
        description=fields.description,
        category=fields.category,
        condition=fields.condition,
        type=fields.type,
        price_minor=price_minor,
        currency=fields.currency or get_local_currency(compute_public_point(point)),
        wants=wants,
        lat=point.lat,
        lng=point.lng,
        photos=photos,
    )
    session.add(listing)
    session.flush()
    enqueue_job(session, notify_saved_searches, listing.id)
    enqueue_match_notifications(session, listing)
    return listing, True
