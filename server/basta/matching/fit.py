"""The rule that decides whether an item fits what a member wants."""

from basta.matching.items import Item
from basta.matching.wants import Alternative, Wants
from basta.search.synonyms import Concept
from basta.search.word_forms import build_word_forms


def find_fitting_alternative(wants: Wants, item: Item) -> Alternative | None:
    """Return the first alternative of `wants` that `item` satisfies."""
    if item.goods & wants.excluded_goods:
        return None
    return next(
        (alternative for alternative in wants.alternatives if _is_satisfied(alternative, item)),
        None,
    )


def _is_satisfied(alternative: Alternative, item: Item) -> bool:
    return (
        (not alternative.goods or any(_is_instance(item, goods) for goods in alternative.goods))
        and all(_mentions_any(item, concepts) for concepts in alternative.modifiers)
        and all(build_word_forms(word) & item.title_forms for word in alternative.title_words)
    )


def _is_instance(item: Item, expected_goods: Concept) -> bool:
    if not item.goods.isdisjoint(expected_goods.walk_subtree()):
        return True
    # "Canon camera, takes 35 mm film" has the broader head and all words of `film camera`.
    has_broader_head = any(expected_goods in goods.walk_subtree() for goods in item.goods)
    return has_broader_head and any(
        item.text_forms.issuperset(phrase) for phrase in expected_goods.phrases
    )


def _mentions_any(item: Item, concepts: tuple[Concept, ...]) -> bool:
    return any(not item.concepts.isdisjoint(concept.walk_subtree()) for concept in concepts)
