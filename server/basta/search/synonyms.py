"""The synonym table of synonyms.txt, and the recognition of its phrases in text."""

from collections import defaultdict
from collections.abc import Iterator, Sequence
from dataclasses import dataclass, field
from enum import StrEnum
from functools import cache
from pathlib import Path

from basta.search.word_forms import build_word_forms, extract_words

SYNONYMS_PATH = Path(__file__).with_name("synonyms.txt")

Phrase = tuple[str, ...]


class ConceptKind(StrEnum):
    GOODS = "goods"
    BRAND = "brands"
    ATTRIBUTE = "attributes"


@dataclass(eq=False)
class Concept:
    """One line of the table: phrases with the same meaning."""

    name: str
    kind: ConceptKind
    phrases: tuple[Phrase, ...]
    children: list["Concept"] = field(default_factory=list)

    def walk_subtree(self) -> Iterator["Concept"]:
        """Yield this concept and every narrower one."""
        yield self
        for child in self.children:
            yield from child.walk_subtree()


@dataclass(frozen=True)
class Segment:
    """Consecutive words and their possible meanings. An unknown word has no concepts."""

    words: Phrase
    concepts: tuple[Concept, ...]


class SynonymTable:
    def __init__(self, concepts: Sequence[Concept]) -> None:
        self.concepts_by_name = {concept.name: concept for concept in concepts}
        self._entries_by_first_word: dict[str, list[tuple[Phrase, Concept]]] = defaultdict(list)
        for concept in concepts:
            for phrase in concept.phrases:
                self._entries_by_first_word[phrase[0]].append((phrase, concept))

    def segment_words(self, words: Sequence[str]) -> list[Segment]:
        """Split `words` into segments, taking the longest known phrase at each index."""
        segments = []
        index = 0
        while index < len(words):
            segments.append(self._match_first_segment(words[index:]))
            index += len(segments[-1].words)
        return segments

    def _match_first_segment(self, words: Sequence[str]) -> Segment:
        # Among phrases of one length, an exact spelling ranks above a base form:
        # `glasses` is not the plural of `glass`.
        concepts_by_rank: dict[tuple[int, bool], list[Concept]] = defaultdict(list)
        for form in sorted(build_word_forms(words[0])):
            for phrase, concept in self._entries_by_first_word.get(form, ()):
                if _starts_with_phrase(words, phrase):
                    is_exact = tuple(words[: len(phrase)]) == phrase
                    concepts_by_rank[len(phrase), is_exact].append(concept)
        if not concepts_by_rank:
            return Segment((words[0],), ())
        word_count, is_exact = max(concepts_by_rank)
        concepts = dict.fromkeys(concepts_by_rank[word_count, is_exact])
        return Segment(tuple(words[:word_count]), tuple(concepts))


def _starts_with_phrase(words: Sequence[str], phrase: Phrase) -> bool:
    return len(words) >= len(phrase) and all(
        phrase_word in build_word_forms(word)
        for phrase_word, word in zip(phrase, words, strict=False)
    )


def parse_synonym_table(source: str) -> SynonymTable:
    """Parse the format that the header of synonyms.txt describes."""
    concepts_by_name: dict[str, Concept] = {}
    kind = ConceptKind.GOODS
    for line_number, raw_line in enumerate(source.splitlines(), start=1):
        line = raw_line.strip()
        if not line or line.startswith("#"):
            continue
        if line.startswith("["):
            kind = ConceptKind(line.strip("[]"))
            continue
        parent_list, _, phrase_list = line.rpartition(">")
        parent_names = [name.strip() for name in parent_list.split("+") if name]
        texts = [text.strip() for text in phrase_list.split(",")]
        phrases = tuple(dict.fromkeys(tuple(extract_words(text)) for text in texts))
        if not all(phrases):
            raise ValueError(f"Line {line_number} has an empty phrase")
        if texts[0] in concepts_by_name:
            raise ValueError(f"Line {line_number} repeats the concept name {texts[0]!r}")
        concept = Concept(texts[0], kind, phrases)
        for parent_name in parent_names:
            if parent_name not in concepts_by_name:
                raise ValueError(f"Line {line_number} names the undefined parent {parent_name!r}")
            concepts_by_name[parent_name].children.append(concept)
        concepts_by_name[concept.name] = concept
    return SynonymTable(list(concepts_by_name.values()))


@cache
def load_synonym_table() -> SynonymTable:
    return parse_synonym_table(SYNONYMS_PATH.read_text(encoding="utf-8"))
