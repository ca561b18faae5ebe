import pytest

from basta.accounts.models import User
from basta.saved_searches.erasure import erase_member_data


def save_search(member, **filters):
    return member.post("/saved-searches", json=filters)


def get_searches(member):
    return member.get("/saved-searches").json["items"]


def test_saved_search_keeps_its_filters(buyer):
    filters = {"q": "دراجة", "category": "sports", "type": "sale", "maxPrice": 9, "currency": "USD"}
    save_search(buyer, **filters)

    [search] = get_searches(buyer)

    assert {name: search[name] for name in filters} == filters


def test_max_price_defaults_to_the_currency_of_the_member(buyer):
    assert save_search(buyer, maxPrice=0).json["currency"] == "JOD"


def test_saving_twice_gives_one_search(buyer):
    search = save_search(buyer, q="bike").json
    save_search(buyer, q=" bike ")

    assert get_searches(buyer) == [search]


@pytest.mark.parametrize(
    ("filters", "expected_code"), [({}, "validation_failed"), ({"q": "🚲"}, "search_without_words")]
)
def test_search_with_nothing_to_match_is_refused(buyer, filters, expected_code):
    response = save_search(buyer, **filters)

    assert (response.status_code, response.json["code"]) == (422, expected_code)


def test_21st_search_is_refused(buyer):
    for number in range(20):
        save_search(buyer, q=f"iphone {number}")

    assert save_search(buyer, q="bike").json["code"] == "saved_search_limit_reached"


def test_search_can_be_deleted(buyer):
    buyer.delete(f"/saved-searches/{save_search(buyer, q='bike').json['id']}")

    assert get_searches(buyer) == []


def test_other_member_can_neither_read_nor_delete_a_search(buyer, stranger):
    search = save_search(buyer, q="bike").json

    assert stranger.delete(f"/saved-searches/{search['id']}").status_code == 404
    assert (get_searches(stranger), get_searches(buyer)) == ([], [search])


def test_erasure_deletes_searches(buyer, open_session):
    save_search(buyer, q="bike")

    with open_session() as session:
        erase_member_data(session, session.get(User, buyer.user_id))

    assert get_searches(buyer) == []


def test_statement_count_is_constant(buyer, count_statements):
    save_search(buyer, q="bike")
    initial_count = count_statements(lambda: get_searches(buyer))
    save_search(buyer, q="lamp")

    assert count_statements(lambda: get_searches(buyer)) == initial_count
