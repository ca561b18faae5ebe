"""Splitting of titles and wants into noun phrases, and selection of each phrase's head."""

import re
from dataclasses import dataclass

from basta.core.normalization import normalize_text, tokenize_text
from basta.search.synonyms import Concept, ConceptKind, Segment, load_synonym_table
from basta.search.word_forms import extract_words

_CLAUSE_SEPARATOR = re.compile(r"[,،;؛:|\n()!?؟]|\.(?!\d)|\s[-–—]\s")
_SYMBOL_CONJUNCTION = re.compile(r"[/+&]")
_CONJUNCTIONS = frozenset(tokenize_text("or and plus أو و ولا والا"))
# `لل` (for the) is attached to its noun, and `للبيع` (for sale) has no complement.
_PREPOSITION = re.compile(
    r"\b(?:for|with|without|in|fits|مع|بدون|حق)\b|\b(?=لل(?!بيع))", re.IGNORECASE
)


@dataclass(frozen=True)
class NounPhrase:
    text: str
    segments: tuple[Segment, ...]
    # The segment that names the goods: `case` in `iPhone case`, `كفر` in `كفر آيفون`.
    head: Segment | None
    # What follows a preposition: `iPhone` in `case for iPhone`. It is not in `segments`.
    complement: tuple[Segment, ...]


def split_clauses(text: str) -> list[str]:
    return [clause.strip() for clause in _CLAUSE_SEPARATOR.split(text) if clause.strip()]


def parse_noun_phrases(clause: str) -> list[NounPhrase]:
    """Split `clause` at its conjunctions."""
    word_groups: list[list[str]] = [[]]
    for word in _SYMBOL_CONJUNCTION.sub(" and ", clause).split():
        if normalize_text(word) in _CONJUNCTIONS:
            word_groups.append([])
        elif remove_attached_particle(word, "و") != word:
            word_groups.append([word[1:]])
        else:
            word_groups[-1].append(word)
    return [_parse_noun_phrase(" ".join(words)) for words in word_groups if words]


def get_goods(segment: Segment) -> list[Concept]:
    return [concept for concept in segment.concepts if concept.kind == ConceptKind.GOODS]


def segment_text(text: str) -> list[Segment]:
    return load_synonym_table().segment_words(extract_words(text))


def remove_attached_particle(word: str, particle: str) -> str:
    """Remove a one-letter Arabic `particle` that is not part of the word.

    `وكراسي` (and chairs) loses its `و`; `وسادة` (pillow) keeps it.
    """
    remainder = word.removeprefix(particle)
    remainder_concepts = _get_concepts(remainder)
    if remainder_concepts and _get_concepts(word) in ([], remainder_concepts):
        return remainder
    return word


def _get_concepts(text: str) -> list[Concept]:
    return [concept for segment in segment_text(text) for concept in segment.concepts]


def _parse_noun_phrase(text: str) -> NounPhrase:
    compound, *complements = _PREPOSITION.split(text)
    segments = segment_text(compound)
    return NounPhrase(
        text=text,
        segments=tuple(segments),
        head=_select_head(segments),
        complement=tuple(segment_text(" ".join(complements))),
    )


def _select_head(segments: list[Segment]) -> Segment | None:
    candidates = [segment for segment in segments if get_goods(segment)]
    if not candidates:
        return None
    # An English compound ends with its head; an Arabic one starts with it.
    return candidates[-1] if candidates[0].words[0].isascii() else candidates[0]
