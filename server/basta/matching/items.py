"""What a listing offers, in terms of the synonym table."""

from dataclasses import dataclass
from functools import lru_cache

from basta.matching.noun_phrases import (
    get_goods,
    parse_noun_phrases,
    segment_text,
    split_clauses,
)
from basta.search.synonyms import Concept, load_synonym_table
from basta.search.word_forms import build_word_forms, extract_words

# A title such as "Harry Potter" names no goods, but its category does.
CONCEPT_NAMES_BY_CATEGORY = {
    "books": "book",
    "clothing": "clothes",
    "electronics": "electronics",
    "toys": "toy",
}


@dataclass(frozen=True)
class Item:
    goods: frozenset[Concept]
    # Every concept that the title or description mentions, brands and attributes included.
    concepts: frozenset[Concept]
    title_forms: frozenset[str]
    text_forms: frozenset[str]


@lru_cache(maxsize=4096)
def parse_item(title: str, description: str, category: str) -> Item:
    text = f"{title}\n{description}"
    goods = _find_goods([*split_clauses(title), *split_clauses(description)[:1]])
    if category_concept := _get_category_concept(category):
        if category == "books":
            # "The Lord of the Rings" is not a ring.
            goods &= set(category_concept.walk_subtree())
        goods = goods or {category_concept}
    return Item(
        goods=frozenset(goods),
        concepts=frozenset(
            concept for segment in segment_text(text) for concept in segment.concepts
        ),
        title_forms=_build_text_forms(title),
        text_forms=_build_text_forms(text),
    )


def _get_category_concept(category: str) -> Concept | None:
    name = CONCEPT_NAMES_BY_CATEGORY.get(category)
    return load_synonym_table().concepts_by_name[name] if name else None


def _find_goods(clauses: list[str]) -> set[Concept]:
    """Return the goods of the first clause that names any; later clauses are details."""
    goods: set[Concept] = set()
    for clause in clauses:
        for phrase in parse_noun_phrases(clause):
            if phrase.head:
                goods.update(get_goods(phrase.head))
            # In "laptop with bag and charger", the charger belongs to the complement.
            if phrase.complement:
                break
        if goods:
            break
    return goods


def _build_text_forms(text: str) -> frozenset[str]:
    return frozenset(form for word in extract_words(text) for form in build_word_forms(word))
