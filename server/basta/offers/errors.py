from basta.core.errors import ApiError
from basta.offers.models import Offer, OfferStatus


class OfferStatusError(ApiError):
    def __init__(self, offer: Offer, expected_status: OfferStatus) -> None:
        message = f"The offer is {offer.status}, not {expected_status}"
        super().__init__(409, f"offer_not_{expected_status}", message)


class OpenOfferError(ApiError):
    def __init__(self) -> None:
        message = "The conversation already has a pending or accepted offer"
        super().__init__(409, "offer_already_open", message)


class OfferListingUnavailableError(ApiError):
    def __init__(self) -> None:
        message = "A listing of the offer is reserved for another member, completed or deleted"
        super().__init__(409, "offer_listing_unavailable", message)


class OfferListingChangedError(ApiError):
    """The terms do not fit the listing, typically because it was edited in the meantime."""

    def __init__(self, message: str) -> None:
        super().__init__(409, "offer_listing_changed", message)
