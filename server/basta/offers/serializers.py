from basta.media.serializers import serialize_photo
from basta.offers.models import Offer, OfferItem
from basta.offers.schemas import OfferItemResponse, OfferResponse


def serialize_offer(offer: Offer) -> OfferResponse:
    seller_item, *buyer_items = (_serialize_item(offer, item) for item in offer.items)
    return OfferResponse(
        id=offer.id,
        conversation_id=offer.conversation_id,
        seller_id=offer.conversation.seller_id,
        buyer_id=offer.conversation.buyer_id,
        sender_id=offer.sender_id,
        countered_offer_id=offer.countered_offer_id,
        kind=offer.kind,
        seller_item=seller_item,
        buyer_items=buyer_items,
        amount_minor=offer.amount_minor,
        currency=offer.currency,
        payer=offer.payer,
        status=offer.status,
        end_reason=offer.end_reason,
        created_at=offer.created_at,
        updated_at=offer.updated_at,
    )


def _serialize_item(offer: Offer, item: OfferItem) -> OfferItemResponse:
    return OfferItemResponse(
        listing_id=item.listing_id,
        title=item.title,
        photo=serialize_photo(item.photo) if item.photo else None,
        is_reserved=offer.status in ("accepted", "completed")
        and item.listing.status == "reserved"
        and item.listing.counterparty_id in offer.member_ids,
    )
