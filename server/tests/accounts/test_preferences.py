def test_preferences_are_stored(seller):
    changes = {"language": "ar", "theme": "dark", "notifyMessages": False, "notifyListings": False}

    seller.put("/preferences", json=changes)

    assert changes.items() <= seller.get("/preferences").json.items()


def test_omitted_preference_keeps_its_value(seller):
    seller.put("/preferences", json={"theme": "dark"})

    assert seller.put("/preferences", json={"language": "ar"}).json["theme"] == "dark"


def test_account_carries_the_preferences(seller):
    preferences = seller.put("/preferences", json={"theme": "dark"}).json

    assert seller.get("/account").json["preferences"] == preferences


def test_preferences_belong_to_one_member(seller, buyer):
    seller.put("/preferences", json={"userId": buyer.id, "theme": "dark"})

    assert buyer.get("/preferences").json["theme"] == "system"


def test_unknown_theme_is_a_field_error(seller):
    response = seller.put("/preferences", json={"theme": "sepia"})

    assert response.json["fieldErrors"] == {"theme": "invalid"}
