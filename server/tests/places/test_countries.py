import pytest

from basta.places.countries import get_country_currency, get_country_name, infer_country_code
from basta.places.gazetteer import load_places


@pytest.mark.parametrize(
    ("country_code", "expected"), [("JO", "JOD"), ("DE", "EUR"), ("PS", "ILS"), ("NA", "NAD")]
)
def test_country_currency(country_code: str, expected: str) -> None:
    assert get_country_currency(country_code) == expected


def test_every_gazetteer_country_has_a_currency_and_an_arabic_name() -> None:
    for country_code in {place.country_code for place in load_places()}:
        assert len(get_country_currency(country_code)) == 3
        assert not get_country_name(country_code, "ar").isascii()


@pytest.mark.parametrize(
    ("time_zone", "region_code", "expected"),
    [("Africa/Cairo", "US", "EG"), ("UTC", "SA", "SA"), ("UTC", "419", "JO"), ("", "", "JO")],
)
def test_country_follows_time_zone_then_region_then_default(
    time_zone: str, region_code: str, expected: str
) -> None:
    assert infer_country_code(time_zone, region_code) == expected
