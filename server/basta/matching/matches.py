"""A match between two listings, seen from the side of one of them."""

from dataclasses import dataclass

from basta.core.geo import compute_distance_km
from basta.listings.models import Listing
from basta.matching.fit import find_fitting_alternative
from basta.matching.items import parse_item
from basta.matching.wants import Alternative, parse_wants


@dataclass(frozen=True)
class Match:
    own_listing: Listing
    other_listing: Listing
    # The part of the own listing's wants that the other item fits.
    own_alternative: Alternative
    # The part of the other listing's wants that the own item fits, if the match is mutual.
    other_alternative: Alternative | None

    @property
    def distance_km(self) -> float:
        return compute_distance_km(self.own_listing.public_point, self.other_listing.public_point)

    @property
    def sort_key(self) -> tuple[bool, bool, bool, float]:
        """Mutual before one-way; within each, wildcards last; then the nearest first."""
        return (
            self.other_alternative is None,
            self.own_alternative.is_wildcard,
            self.other_alternative is not None and self.other_alternative.is_wildcard,
            self.distance_km,
        )


def build_match(own_listing: Listing, other_listing: Listing) -> Match | None:
    """Return None unless the other item fits the own listing's wants."""
    own_alternative = _find_alternative(own_listing, other_listing)
    if own_alternative is None:
        return None
    other_alternative = _find_alternative(other_listing, own_listing)
    return Match(own_listing, other_listing, own_alternative, other_alternative)


def _find_alternative(requesting_listing: Listing, offered_listing: Listing) -> Alternative | None:
    item = parse_item(offered_listing.title, offered_listing.description, offered_listing.category)
    return find_fitting_alternative(parse_wants(requesting_listing.wants or ""), item)
