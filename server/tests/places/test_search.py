import pytest

from basta.core.geo import Point
from basta.places.search import RESULT_LIMIT, search_places

AMMAN = Point(31.95, 35.91)
BEIRUT = Point(33.89, 35.50)
BENGHAZI = Point(32.11, 20.07)


def find_first_place(text: str, origin: Point | None = None) -> tuple[str, str]:
    place = search_places(text, origin)[0]
    return place.name, place.country_code


@pytest.mark.parametrize("origin", [None, AMMAN])
@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("عمان", ("Amman", "JO")),
        ("amman", ("Amman", "JO")),
        ("Ammān", ("Amman", "JO")),
        ("الرياض", ("Riyadh", "SA")),
        ("cairo", ("Cairo", "EG")),
    ],
)
def test_large_city_comes_first(text: str, expected: tuple[str, str], origin: Point | None) -> None:
    assert find_first_place(text, origin) == expected


@pytest.mark.parametrize(
    ("text", "expected_name"),
    [
        ("اسكندريه", "Alexandria"),
        ("ابو ظبي", "Abu Dhabi"),
        ("abudhabi", "Abu Dhabi"),
        ("al abdalli", "Abdali"),
        ("العبدلى", "Abdali"),
        ("  sao PAULO ", "São Paulo"),
    ],
)
def test_spelling_variants_match(text: str, expected_name: str) -> None:
    assert search_places(text)[0].name == expected_name


@pytest.mark.parametrize(("text", "expected_name"), [("irb", "Irbid"), ("الزر", "Zarqa")])
def test_incomplete_name_matches(text: str, expected_name: str) -> None:
    assert search_places(text, AMMAN)[0].name == expected_name


def test_alias_matches() -> None:
    assert find_first_place("Mecca") == ("Makkah", "SA")


def test_short_text_matches_no_alias() -> None:
    assert "Damascus" not in [place.name for place in search_places("sa", AMMAN)]


def test_later_word_of_a_name_matches() -> None:
    assert find_first_place("hamam", AMMAN) == ("Marj Al Hamam", "JO")


@pytest.mark.parametrize(("origin", "expected_country"), [(BEIRUT, "LB"), (BENGHAZI, "LY")])
def test_nearer_namesake_comes_first(origin: Point, expected_country: str) -> None:
    assert find_first_place("طرابلس", origin) == ("Tripoli", expected_country)


@pytest.mark.parametrize("text", ["Tripoli, Lebanon", "طرابلس، لبنان"])
def test_country_name_selects_between_namesakes(text: str) -> None:
    assert find_first_place(text, BENGHAZI) == ("Tripoli", "LB")


def test_unknown_district_gives_the_city_that_it_names() -> None:
    assert find_first_place("جبل عمان", AMMAN) == ("Amman", "JO")


@pytest.mark.parametrize("text", ["", "%", "🏠", "\\", "ال", "qqqzzzxxx"])
def test_text_without_a_name_gives_no_results(text: str) -> None:
    assert search_places(text) == []


def test_results_are_limited_and_distinct() -> None:
    results = search_places("san")

    assert len(results) == len(set(results)) == RESULT_LIMIT
