from basta.core.errors import ApiError


class ListingUnavailableError(ApiError):
    """The listing does not exist or is hidden from the viewer; the two are indistinguishable."""

    def __init__(self) -> None:
        super().__init__(404, "listing_unavailable", "This listing is no longer available")
