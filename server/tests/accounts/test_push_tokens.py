from tests.support.accounts import post_with_token


def put_push_token(member, token):
    assert member.put("/account/push-token", json={"token": token}).status_code == 204


def get_push_tokens(member):
    return sorted(member.get("/account").json["pushTokens"])


def test_each_device_has_one_token(seller, add_device):
    put_push_token(seller, "old-phone-token")
    put_push_token(seller, "phone-token")
    put_push_token(add_device(seller), "tablet-token")

    assert get_push_tokens(seller) == ["phone-token", "tablet-token"]


def test_token_moves_to_the_next_member_on_the_device(seller, buyer):
    put_push_token(seller, "phone-token")
    put_push_token(buyer, "phone-token")

    assert (get_push_tokens(seller), get_push_tokens(buyer)) == ([], ["phone-token"])


def test_sign_out_removes_the_token(guest, registration, member, add_device):
    put_push_token(member, "phone-token")

    post_with_token(guest, "/auth/logout", registration["refreshToken"])

    assert get_push_tokens(add_device(member)) == []
