import pytest

CAIRO = {"homeLat": 30.06263, "homeLng": 31.24967}


def patch_account(member, **fields):
    return member.patch("/account", json=fields)


def test_change_keeps_the_other_fields(seller):
    account = seller.get("/account").json

    patch_account(seller, displayName="  ليلى   حداد ")

    assert seller.get("/account").json == account | {"displayName": "ليلى حداد"}


def test_change_touches_no_other_member(seller, buyer):
    account = buyer.get("/account").json

    patch_account(seller, id=buyer.id, displayName="Changed")

    assert buyer.get("/account").json == account


def test_member_cannot_become_a_moderator(seller):
    assert patch_account(seller, isModerator=True).json["isModerator"] is False


def test_home_sets_the_country_and_currency(seller):
    account = patch_account(seller, **CAIRO).json

    assert (account["homeCountryCode"], account["currency"]) == ("EG", "EGP")


@pytest.mark.parametrize(("language", "expected_label"), [("en", "Cairo"), ("ar", "القاهرة")])
def test_home_label_defaults_to_the_nearest_place(create_member, language, expected_label):
    member = create_member(language=language)

    assert patch_account(member, **CAIRO).json["homeLabel"] == expected_label


def test_home_label_is_editable(seller):
    assert patch_account(seller, **CAIRO, homeLabel="Home").json["homeLabel"] == "Home"


@pytest.mark.parametrize(("label", "expected_label"), [("Cairo", "القاهرة"), ("Home", "Home")])
def test_only_a_default_home_label_follows_the_language(seller, label, expected_label):
    patch_account(seller, **CAIRO, homeLabel=label)

    seller.put("/preferences", json={"language": "ar"})

    assert seller.get("/account").json["homeLabel"] == expected_label


def test_blank_home_label_restores_the_default(seller):
    patch_account(seller, **CAIRO, homeLabel="Home")

    assert patch_account(seller, homeLabel=" ").json["homeLabel"] == "Cairo"


def test_zero_is_a_valid_coordinate(seller):
    account = patch_account(seller, homeLat=0, homeLng=0).json

    assert (account["homeLat"], account["homeLng"]) == (0, 0)


@pytest.mark.parametrize(
    ("fields", "expected_errors"),
    [
        ({"homeLat": 30}, {"homeLng": "required"}),
        ({"homeLat": 91, "homeLng": 0}, {"homeLat": "too_large"}),
        ({"homeLat": "NaN", "homeLng": 0}, {"homeLat": "invalid"}),
        ({"radiusKm": 0.5}, {"radiusKm": "too_small"}),
        ({"radiusKm": 51}, {"radiusKm": "too_large"}),
        ({"homeLabel": "x" * 81}, {"homeLabel": "too_long"}),
        ({"displayName": ""}, {"displayName": "too_short"}),
    ],
)
def test_invalid_field_is_named(seller, fields, expected_errors):
    assert patch_account(seller, **fields).json["fieldErrors"] == expected_errors


def test_own_upload_becomes_the_avatar(seller, create_upload):
    url = create_upload(seller, "avatar")

    assert patch_account(seller, avatarUrl=url).json["avatarUrl"] == url


def test_null_removes_the_avatar(seller, create_upload):
    patch_account(seller, avatarUrl=create_upload(seller, "avatar"))

    assert patch_account(seller, avatarUrl=None).json["avatarUrl"] is None


def test_another_members_upload_is_no_avatar(seller, buyer, create_upload):
    response = patch_account(seller, avatarUrl=create_upload(buyer, "avatar"))

    assert response.json["fieldErrors"] == {"avatarUrl": "upload_not_found"}


def test_account_lists_only_the_members_own_blocks(seller, buyer, stranger, create_block):
    create_block(seller, buyer)
    create_block(stranger, seller)

    assert seller.get("/account").json["blockedUserIds"] == [buyer.id]


def test_guest_can_read_the_operators_address(guest, dependencies):
    assert guest.get("/contact").json == {"email": dependencies.settings.operator_email}
