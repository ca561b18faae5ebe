import pytest


def get_numbers(page):
    return [message["sequenceNumber"] for message in page["items"]]


@pytest.fixture
def five_messages(buyer_chat):
    for index in range(5):
        buyer_chat.send_text(f"Message {index + 1}")


@pytest.mark.usefixtures("five_messages")
def test_cursor_pages_backwards(seller_chat):
    first = seller_chat.get_message_page(pageSize=3)
    second = seller_chat.get_message_page(pageSize=3, cursor=first["nextCursor"])

    assert (get_numbers(first), get_numbers(second)) == ([5, 4, 3], [2, 1])
    assert second["nextCursor"] is None


@pytest.mark.usefixtures("five_messages")
def test_three_missed_messages_are_caught_up_in_order(seller_chat):
    assert get_numbers(seller_chat.get_message_page(afterSequenceNumber=2)) == [3, 4, 5]


@pytest.mark.usefixtures("five_messages")
def test_cursor_continues_a_catch_up(seller_chat):
    first = seller_chat.get_message_page(afterSequenceNumber=1, pageSize=2)
    second = seller_chat.get_message_page(afterSequenceNumber=1, cursor=first["nextCursor"])

    assert (get_numbers(first), get_numbers(second)) == ([2, 3], [4, 5])


@pytest.mark.parametrize(
    "query",
    [{"cursor": "x"}, {"cursor": "9" * 20}, {"afterSequenceNumber": 2**40}, {"pageSize": 201}],
)
def test_invalid_query_names_its_field(buyer_chat, query):
    assert buyer_chat.get_message_page(**query)["fieldErrors"].keys() == query.keys()


def test_history_statement_count_is_constant(buyer, buyer_chat, create_upload, count_statements):
    buyer_chat.send_text()
    initial_count = count_statements(buyer_chat.get_message_page)
    for _ in range(3):
        buyer_chat.send_message(kind="photo", photoUrl=create_upload(buyer, "message"))

    assert count_statements(buyer_chat.get_message_page) == initial_count
