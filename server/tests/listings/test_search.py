import pytest
from hypothesis import given, settings
from hypothesis import strategies as st
from sqlalchemy import select

from basta.search.terms import build_search_query, build_search_vector, match_search_query
from basta.search.word_forms import extract_words
from tests.support.listings import browse_titles, patch_listing


@pytest.mark.parametrize(
    ("q", "title"),
    [
        ("كرسى", "كرسي"),
        ("دراجه", "الدراجة"),
        ("دراجات", "دراجة"),
        ("ايفون 13", "آيفون ١٣ Pro"),
        ("العاب", "ألعاب"),
        ("كراسي", "طاولة وكراسي"),
        ("velo", "Vélo"),
        ("chairs", "Chair"),
        ("battery", "Batteries"),
        ("ايفو", "ايفون"),
        ("bike", "دراجة"),
        ("bike", "بسكليت"),
        ("كتب", "كتاب"),
        ("iphone13", "آيفون ١٣"),
        ("washing machine", "غسالة"),
        ("غسالة", "Washing machine"),
        ("ماكينة القهوة", "Espresso machine"),
        ("bike for kids", "دراجة أطفال"),
        ("phone", "آيفون ١٣"),
        ("100%", "100% cotton"),
        ("a & b", "Plan B"),
    ],
)
def test_search_finds_the_listing(seller, buyer, create_listing, q, title):
    create_listing(seller, title=title)
    create_listing(seller, title="Unrelated")

    assert browse_titles(buyer, q=q) == [title]


@pytest.mark.parametrize(
    ("q", "title"),
    [
        ("iphone 12", "iPhone 13"),
        ("iphone", "Nokia phone"),
        ("cha blue", "Blue chair"),
        ("مكتب خشب", "مكتبة خشب"),
        ("'", "Chair"),
        ("\\", "Chair"),
        ("🚲", "Chair"),
        ("!lamp", "Chair"),
        ("lamp | chair", "Chair"),
    ],
)
def test_search_does_not_find_the_listing(seller, buyer, create_listing, q, title):
    create_listing(seller, title=title)

    assert browse_titles(buyer, q=q) == []


def test_search_reads_the_description(seller, buyer, create_listing):
    create_listing(seller, title="Seat", description="Upholstered in velvet")

    assert browse_titles(buyer, q="velvet") == ["Seat"]


def test_search_ignores_what_the_owner_wants(seller, buyer, create_listing):
    create_listing(seller, type="exchange", wants="A guitar")

    assert browse_titles(buyer, q="guitar") == []


def test_search_follows_an_edited_title(seller, buyer, create_listing):
    patch_listing(seller, create_listing(seller, title="Chair"), title="Guitar")

    assert (browse_titles(buyer, q="chair"), browse_titles(buyer, q="guitar")) == ([], ["Guitar"])


def test_word_longer_than_a_lexeme_is_searchable(seller, buyer, create_listing):
    create_listing(seller, title="Scroll", description="漢" * 1000)

    assert browse_titles(buyer, q="漢" * 100) == ["Scroll"]


@settings(max_examples=300)
@given(text=st.text(max_size=100) | st.text("الوبتنيهةسكرأٌـ١ as'\\&|!:*()", max_size=30))
def test_text_with_words_finds_itself(open_session, text):
    is_match = match_search_query(build_search_vector(text), build_search_query(text))

    with open_session() as session:
        assert session.scalar(select(is_match)) == bool(extract_words(text))
