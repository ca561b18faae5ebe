import pytest
from hypothesis import given
from hypothesis import strategies as st

from basta.matching.fit import find_fitting_alternative
from basta.matching.items import parse_item
from basta.matching.wants import parse_wants


def find_fitting_text(wants, title, description="", category="other"):
    item = parse_item(title, description, category)
    alternative = find_fitting_alternative(parse_wants(wants), item)
    return alternative.text if alternative else None


@pytest.mark.parametrize(
    ("wants", "expected_texts"),
    [
        ("a film camera or a floor lamp", ["a film camera", "a floor lamp"]),
        ("كتب وألعاب، أو وسادة", ["كتب", "ألعاب", "وسادة"]),
        ("Sneakers, size 42", ["Sneakers"]),
        ("Looking for a laptop plus cash", ["a laptop"]),
        ("a black or white backpack", ["white backpack"]),
    ],
)
def test_wants_split_into_alternatives(wants, expected_texts):
    assert [alternative.text for alternative in parse_wants(wants).alternatives] == expected_texts


@pytest.mark.parametrize(
    ("wants", "title"),
    [
        pytest.param("bike", "بسكليت جبلي", id="other language"),
        pytest.param("furniture", "Office chair", id="narrower goods"),
        pytest.param("film camera", "Camera, takes film", id="split phrase"),
        pytest.param("chairs", "طاولة وكراسي", id="bundle"),
        pytest.param("humidifiers", "Xiaomi humidifier", id="unknown goods"),
        pytest.param("iPhone 12 or newer", "iPhone 14", id="lower bound"),
        pytest.param("أبدلها بسكوتر", "Scooter", id="attached particle"),
        pytest.param("anything", "Old radio", id="English wildcard"),
        pytest.param("أي شيء", "Old radio", id="Arabic wildcard"),
    ],
)
def test_item_fits(wants, title):
    assert find_fitting_text(wants, title) is not None


@pytest.mark.parametrize(
    ("wants", "title"),
    [
        pytest.param("bike", "Bike helmet", id="English accessory"),
        pytest.param("iPhone", "كفر آيفون", id="Arabic accessory"),
        pytest.param("iPhone", "Charger for iPhone", id="complement"),
        pytest.param("film camera", "Camera", id="broader goods"),
        pytest.param("Samsung phone", "Nokia phone", id="other brand"),
        pytest.param("wooden table", "Glass table", id="other attribute"),
        pytest.param("iPhone 13", "iPhone 11", id="other model"),
        pytest.param("anything except clothes", "فستان", id="exclusion"),
    ],
)
def test_item_does_not_fit(wants, title):
    assert find_fitting_text(wants, title) is None


def test_description_names_the_goods_when_the_title_does_not():
    assert find_fitting_text("camera", "Nikkormat FT2", "Film camera, meter works") == "camera"


def test_category_names_the_goods_when_the_text_does_not():
    assert find_fitting_text("كتب", "Harry Potter", category="books") == "كتب"


def test_specific_alternative_is_preferred_to_a_wildcard():
    assert find_fitting_text("anything, a lamp", "Lamp") == "a lamp"


@given(st.text(max_size=80))
def test_wildcard_fits_any_title(title):
    assert find_fitting_text("anything", title) == "anything"
