"""Prefix search over place names, ranked by match, population and nearness."""

import heapq
import math
import re
from bisect import bisect_left
from collections.abc import Iterator
from functools import cache
from operator import attrgetter
from typing import NamedTuple

from basta.core.geo import Point, compute_distance_km
from basta.core.normalization import tokenize_text
from basta.places.countries import get_country_name
from basta.places.gazetteer import Place, load_places

RESULT_LIMIT = 8

# One point of score is worth ten times the population.
NAME_SCORE = 1.5
ALIAS_SCORE = 0.5
LATER_WORD_SCORE = 0.0
EXACT_MATCH_BONUS = 1.5
COUNTRY_MATCH_BONUS = 3.0
POPULATION_OFFSET = 1_000
DISTANCE_OFFSET_KM = 10
DISTANCE_WEIGHT = 1.5
# A large city has dozens of historical names, and one of them starts with almost any short text.
MIN_ALIAS_PREFIX_LENGTH = 4

ARABIC_ARTICLE = "ال"
LATIN_ARTICLES = frozenset({"ad", "al", "an", "ar", "as", "ash", "at", "ath", "az", "el"})
REPEATED_LETTER = re.compile(r"(?<=([a-z]))\1+")


class IndexEntry(NamedTuple):
    key: str
    place: Place
    score: float
    is_alias: bool = False


def search_places(text: str, origin: Point | None = None) -> list[Place]:
    """Return the best matches for `text`, which may be an incomplete name."""
    words = _split_words(text)
    if not words:
        return []
    scores: dict[Place, float] = {}
    for place, score in list(_match_prefix(words)) or _match_word_ranges(words):
        scores[place] = max(score, scores.get(place, score))

    def compute_rank(place: Place) -> float:
        rank = scores[place] + math.log10(place.population + POPULATION_OFFSET)
        if origin is None:
            return rank
        distance_km = compute_distance_km(origin, place.point)
        return rank - DISTANCE_WEIGHT * math.log10(distance_km + DISTANCE_OFFSET_KM)

    return heapq.nlargest(RESULT_LIMIT, scores, key=compute_rank)


@cache
def load_search_index() -> tuple[IndexEntry, ...]:
    """Return the entries of every place, sorted by key. The first call takes about a second."""
    entries = (entry for place in load_places() for entry in _build_entries(place))
    return tuple(sorted(entries, key=attrgetter("key")))


def _build_entries(place: Place) -> Iterator[IndexEntry]:
    for name in {place.name, place.name_ar}:
        words = _split_words(name)
        yield IndexEntry("".join(words), place, NAME_SCORE)
        for start_index in range(1, len(words)):
            yield IndexEntry("".join(words[start_index:]), place, LATER_WORD_SCORE)
    for alias in place.aliases:
        yield IndexEntry("".join(_split_words(alias)), place, ALIAS_SCORE, is_alias=True)


def _split_words(text: str) -> list[str]:
    """Drop articles and doubled letters, so that "Abdali" equals "Al Abdalli"."""
    tokens = tokenize_text(text)
    # The last token stays even if it spells an article: it may be the start of a longer word.
    words = [token for token in tokens[:-1] if token not in LATIN_ARTICLES] + tokens[-1:]
    words = [REPEATED_LETTER.sub("", word.removeprefix(ARABIC_ARTICLE)) for word in words]
    return [word for word in words if word]


def _match_prefix(words: list[str]) -> Iterator[tuple[Place, float]]:
    key = "".join(words)
    for entry in _find_entries(key, end_key=key + "\uffff"):
        if entry.key == key:
            yield entry.place, entry.score + EXACT_MATCH_BONUS
        elif not entry.is_alias or len(key) >= MIN_ALIAS_PREFIX_LENGTH:
            yield entry.place, entry.score


def _match_word_ranges(words: list[str]) -> Iterator[tuple[Place, float]]:
    """Find whole names inside a longer text, such as "Jabal Amman" or "Tripoli, Lebanon"."""
    text_key = "".join(words)
    for start_index in range(len(words)):
        for end_index in range(start_index + 1, len(words) + 1):
            key = "".join(words[start_index:end_index])
            for entry in _find_entries(key, end_key=key + "\0"):
                has_country = text_key.endswith(_get_country_keys(entry.place.country_code))
                yield entry.place, entry.score + (COUNTRY_MATCH_BONUS if has_country else 0)


def _find_entries(start_key: str, end_key: str) -> tuple[IndexEntry, ...]:
    entries = load_search_index()
    get_key = attrgetter("key")
    start_index = bisect_left(entries, start_key, key=get_key)
    return entries[start_index : bisect_left(entries, end_key, start_index, key=get_key)]


@cache
def _get_country_keys(country_code: str) -> tuple[str, ...]:
    names = (get_country_name(country_code, language) for language in ("en", "ar"))
    return tuple("".join(_split_words(name)) for name in names)
