import pytest


def test_search_returns_both_names_and_the_country(seller):
    response = seller.get("/places", query_string={"q": "عمان"})

    assert response.json["items"][0] == {
        "name": "Amman",
        "nameAr": "عمّان",
        "countryCode": "JO",
        "countryName": "Jordan",
        "countryNameAr": "الأردن",
        "lat": pytest.approx(31.95, abs=0.01),
        "lng": pytest.approx(35.94, abs=0.01),
    }


def test_search_ranks_by_nearness_to_the_given_point(seller):
    response = seller.get("/places", query_string={"q": "tripoli", "lat": 33.89, "lng": 35.5})

    assert response.json["items"][0]["countryCode"] == "LB"


@pytest.mark.parametrize(("text", "expected_code"), [("a" * 101, "too_long"), ("a\0", "invalid")])
def test_invalid_search_text_is_a_field_error(seller, text, expected_code):
    response = seller.get("/places", query_string={"q": text})

    assert response.json["fieldErrors"] == {"q": expected_code}


def test_currencies_start_with_that_of_the_country(seller):
    currencies = seller.get("/places/currencies?lat=30.05&lng=31.24").json["items"]

    assert currencies[0] == {"code": "EGP", "name": "Egyptian Pound", "nameAr": "جنيه مصري"}


def test_currencies_include_those_across_a_nearby_border(seller):
    currencies = seller.get("/places/currencies?lat=24.2&lng=55.7").json["items"]

    assert [currency["code"] for currency in currencies] == ["AED", "OMR", "USD", "EUR"]


def test_zero_is_a_valid_coordinate(seller):
    assert seller.get("/places/nearest?lat=0&lng=0").json["countryCode"] == "GH"


@pytest.mark.parametrize("lat", ["NaN", "91", ""])
def test_invalid_latitude_is_a_field_error(seller, lat):
    response = seller.get("/places/nearest", query_string={"lat": lat, "lng": 0})

    assert (response.status_code, list(response.json["fieldErrors"])) == (422, ["lat"])


def test_country_view_spans_the_country_of_the_time_zone(seller):
    country = seller.get("/places/country?timeZone=Asia/Riyadh&regionCode=US").json

    assert country["largestPlace"]["countryCode"] == "SA"
    assert 1500 < country["spanKm"] < 2500


@pytest.mark.parametrize("q", ["القدس", "East Jerusalem", "Katzrin"])
def test_disputed_place_has_no_country_name(seller, q):
    place = seller.get("/places", query_string={"q": q}).json["items"][0]

    assert (place["countryName"], place["countryNameAr"]) == ("", "")
