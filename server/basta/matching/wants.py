"""The alternatives that a listing's `wants` text names."""

import re
from dataclasses import dataclass
from functools import lru_cache

from basta.core.normalization import normalize_text, tokenize_text
from basta.matching.noun_phrases import (
    NounPhrase,
    get_goods,
    parse_noun_phrases,
    remove_attached_particle,
    segment_text,
    split_clauses,
)
from basta.search.synonyms import Concept, ConceptKind, Segment
from basta.search.word_forms import STOP_WORDS

# The word lists of this module are model-labelled.
_WILDCARD_PATTERN = re.compile(
    r"\b(anything|whatever|any (thing|offers?)|open to|offers|surprise me"
    r"|ب?اي ?(شيء?|اشي|حاجه|غرض|عرض))\b"
)
_FILLER_WORDS = STOP_WORDS | frozenset(
    tokenize_text(
        """
        i im me my any some something anything want need would like prefer preferably maybe
        ideally looking swap trade exchange please good decent nice new used working condition
        similar equivalent newer better bigger larger small large big cash money difference
        size set pair stuff gear item items same value
        أي شيء شي إشي حاجة بدي بدنا أريد أبغى أبي عايز عايزة محتاج أحتاج أبحث مطلوب أبدل أبادل
        للبدل بدل مقابل يفضل ممكن بحالة حالة جيدة جيد ممتازة نظيف نظيفة جديد جديدة مستعمل مستعملة
        مشابه أحدث أكبر صغير صغيرة كبير كبيرة كاش فرق مقاس قياس نمرة طقم أغراض نفس القيمة
        """
    )
)
# Matches a negation and the rest of its sentence.
_EXCLUSION_PATTERN = re.compile(
    r"\b(?:no|not|except|but|ما ?عدا|عدا|[اإ]لا|غير|باستثناء|ما بدي|مش|لا)\b([^.\n()]*)",
    re.IGNORECASE,
)
# `for` and `in` are prepositions in a noun phrase, but not in these openings.
_OPENING_PATTERN = re.compile(
    r"\b(?:look\w*|swap\w*|trad\w*|exchang\w*|interested)(?: it| this)? (?:for|with|in)\b"
    r"|للبدل(?: مع)?",
    re.IGNORECASE,
)
# "12 or newer" is a lower bound, not a model number.
_LOWER_BOUND_PATTERN = re.compile(
    r"\d+\s*\w*\s+(?:or|and|[اأ]و|و) ?"
    r"(?:newer|later|bigger|larger|better|above|up|more|[اأ]حدث|[اأ]كبر|فوق)\b",
    re.IGNORECASE,
)


@dataclass(frozen=True)
class Alternative:
    """One thing that would satisfy the member. With no requirement, it accepts any item."""

    text: str
    # The possible meanings of the head: an item must be one of them.
    goods: tuple[Concept, ...] = ()
    # Brands, attributes and other goods that an item must mention, each with its meanings.
    modifiers: tuple[tuple[Concept, ...], ...] = ()
    # Words that an item's title must contain.
    title_words: tuple[str, ...] = ()

    @property
    def is_wildcard(self) -> bool:
        return not (self.goods or self.modifiers or self.title_words)


@dataclass(frozen=True)
class Wants:
    alternatives: tuple[Alternative, ...]
    excluded_goods: frozenset[Concept]


@lru_cache(maxsize=4096)
def parse_wants(text: str) -> Wants:
    """Parse `text`. Specific alternatives come before wildcards."""
    included_text = text
    for pattern in (_EXCLUSION_PATTERN, _OPENING_PATTERN, _LOWER_BOUND_PATTERN):
        included_text = pattern.sub("", included_text)
    alternatives = [
        alternative
        for clause in split_clauses(included_text)
        for alternative in _parse_clause(clause)
    ]
    return Wants(
        alternatives=tuple(sorted(alternatives, key=lambda alternative: alternative.is_wildcard)),
        excluded_goods=frozenset(
            narrower_goods
            for excluded_text in _EXCLUSION_PATTERN.findall(text)
            for segment in segment_text(excluded_text)
            for goods in get_goods(segment)
            for narrower_goods in goods.walk_subtree()
        ),
    )


def _parse_clause(clause: str) -> list[Alternative]:
    # `أبدلها بسكوتر` (I would swap it for a scooter) attaches `ب` to the goods.
    words = [remove_attached_particle(word, "ب") for word in clause.split()]
    phrases = parse_noun_phrases(" ".join(words))
    return [
        alternative
        for phrase in phrases
        # In "black or white backpack", `black` is not an alternative of its own.
        if phrase is phrases[-1] or not _ends_with_attribute(phrase)
        if (alternative := _parse_alternative(phrase))
    ]


def _ends_with_attribute(phrase: NounPhrase) -> bool:
    return phrase.head is None and any(_is_attribute(segment) for segment in phrase.segments[-1:])


def _is_attribute(segment: Segment) -> bool:
    return any(concept.kind == ConceptKind.ATTRIBUTE for concept in segment.concepts)


def _parse_alternative(phrase: NounPhrase) -> Alternative | None:
    modifiers = tuple(
        segment.concepts
        for segment in (*phrase.segments, *filter(_is_attribute, phrase.complement))
        if segment.concepts and segment is not phrase.head
    )
    if phrase.head:
        goods = tuple(get_goods(phrase.head))
        return Alternative(phrase.text, goods, modifiers, _get_model_number(phrase))

    # "Anything for the kitchen" names its goods in the complement.
    goods = tuple(concept for segment in phrase.complement for concept in get_goods(segment))
    if _WILDCARD_PATTERN.search(normalize_text(phrase.text)):
        return Alternative(phrase.text, goods, modifiers)

    unknown_words = tuple(
        segment.words[0]
        for segment in phrase.segments
        if not segment.concepts and segment.words[0] not in _FILLER_WORDS
    )
    if not all(word.isdigit() for word in unknown_words):
        return Alternative(phrase.text, (), modifiers, unknown_words)
    return Alternative(phrase.text, goods, modifiers) if goods or modifiers else None


def _get_model_number(phrase: NounPhrase) -> tuple[str, ...]:
    """Return the number that follows the head: `13` in `iPhone 13`, none in `2 chairs`."""
    return tuple(
        segment.words[0]
        for previous_segment, segment in zip(phrase.segments, phrase.segments[1:], strict=False)
        if previous_segment is phrase.head and segment.words[0].isdigit()
    )
