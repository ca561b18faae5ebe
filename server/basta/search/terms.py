"""`tsvector` and `tsquery` literals that bypass PostgreSQL's text search configurations.

Vectors hold word forms only. Synonyms are expanded in the query, so a change to the synonym
table needs no reindex. Lexemes are alphanumeric, so quoting them needs no escaping.
"""

from collections.abc import Iterable

from sqlalchemy import ColumnElement, cast
from sqlalchemy.dialects.postgresql import TSQUERY, TSVECTOR
from sqlalchemy.orm import QueryableAttribute

from basta.search.synonyms import Concept, Segment, load_synonym_table
from basta.search.word_forms import build_word_forms, extract_words, strip_prefixes

TextExpression = ColumnElement[str] | QueryableAttribute[str] | str


def build_search_vector(*texts: str) -> str:
    """Return a `tsvector` literal with every form of every word of `texts`."""
    lexemes = {
        form for text in texts for word in extract_words(text) for form in build_word_forms(word)
    }
    return " ".join(f"'{lexeme}'" for lexeme in sorted(lexemes))


def build_search_query(text: str) -> str:
    """Return a `tsquery` literal that requires each word of `text`, or a synonym of it.

    The last word also matches as a prefix. Text with no words gives the empty query, which
    matches nothing.
    """
    segments = load_synonym_table().segment_words(extract_words(text))
    return _join_all(
        _build_segment_query(segment, matches_prefix=index == len(segments) - 1)
        for index, segment in enumerate(segments)
    )


def build_concept_query(concepts: Iterable[Concept]) -> str:
    """Return a `tsquery` literal for any phrase of `concepts` or of a narrower concept."""
    return _join_any(_expand_concepts(concepts))


def match_search_query(vector: TextExpression, query: TextExpression) -> ColumnElement[bool]:
    """Return the SQL condition `vector @@ query`."""
    return cast(vector, TSVECTOR).bool_op("@@")(cast(query, TSQUERY))


def _build_segment_query(segment: Segment, *, matches_prefix: bool) -> str:
    *leading_words, last_word = segment.words
    last_word_query = _build_word_query(last_word, matches_prefix=matches_prefix)
    if not leading_words:
        return last_word_query
    leading_queries = [_build_word_query(word, matches_prefix=False) for word in leading_words]
    phrase_query = _join_all([*leading_queries, last_word_query])
    return _join_any([phrase_query, *_expand_concepts(segment.concepts)])


def _join_all(queries: Iterable[str]) -> str:
    return " & ".join(f"({query})" for query in queries)


def _join_any(queries: Iterable[str]) -> str:
    return " | ".join(dict.fromkeys(queries))


def _build_word_query(word: str, *, matches_prefix: bool) -> str:
    prefixes = strip_prefixes(word) if matches_prefix else set()
    forms = [
        f"'{form}':*" if form in prefixes else f"'{form}'"
        for form in sorted(build_word_forms(word))
    ]
    [segment] = load_synonym_table().segment_words([word])
    return _join_any([*forms, *_expand_concepts(segment.concepts)])


def _expand_concepts(concepts: Iterable[Concept]) -> list[str]:
    phrases = dict.fromkeys(
        phrase
        for concept in concepts
        for descendant in concept.walk_subtree()
        for phrase in descendant.phrases
    )
    # `bike & mountain` matches nothing that `bike` alone does not.
    single_words = {phrase[0] for phrase in phrases if len(phrase) == 1}
    return [
        " & ".join(f"'{word}'" for word in phrase)
        for phrase in phrases
        if len(phrase) == 1 or single_words.isdisjoint(phrase)
    ]
