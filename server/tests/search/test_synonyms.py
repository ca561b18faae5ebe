import pytest

from basta.search.synonyms import ConceptKind, load_synonym_table, parse_synonym_table

TABLE_SOURCE = """
lamp, مصباح
lamp > floor lamp, مصباح أرضي
glasses, نظارة
[attributes]
glass, زجاج
"""


def get_concept_names(words: list[str]) -> list[list[str]]:
    segments = parse_synonym_table(TABLE_SOURCE).segment_words(words)
    return [[concept.name for concept in segment.concepts] for segment in segments]


def test_longest_phrase_is_one_segment() -> None:
    assert get_concept_names(["tall", "floor", "lamps"]) == [[], ["floor lamp"]]


def test_phrase_is_recognized_with_articles() -> None:
    assert get_concept_names(["المصباح", "الارضي"]) == [["floor lamp"]]


def test_exact_spelling_ranks_above_base_form() -> None:
    assert get_concept_names(["glasses"]) == [["glasses"]]


@pytest.mark.parametrize(
    ("source", "expected_message"),
    [
        ("lamp,, مصباح", "Line 1 has an empty phrase"),
        ("lamp\nlamp, مصباح", "Line 2 repeats the concept name 'lamp'"),
        ("light > lamp", "Line 1 names the undefined parent 'light'"),
    ],
)
def test_malformed_line_is_reported(source: str, expected_message: str) -> None:
    with pytest.raises(ValueError, match=expected_message):
        parse_synonym_table(source)


def test_bundled_table_has_at_least_300_goods_and_brands() -> None:
    concepts = load_synonym_table().concepts_by_name.values()

    assert sum(concept.kind != ConceptKind.ATTRIBUTE for concept in concepts) >= 300


def test_every_bundled_concept_has_both_languages() -> None:
    monolingual_names = [
        concept.name
        for concept in load_synonym_table().concepts_by_name.values()
        if len({phrase[0].isascii() for phrase in concept.phrases}) == 1
    ]

    assert monolingual_names == []
