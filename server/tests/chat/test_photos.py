def test_recipient_loads_a_sent_photo(seller, buyer_chat, private_photo_url):
    buyer_chat.send_message(kind="photo", photoUrl=private_photo_url)

    [message] = buyer_chat.get_messages()
    assert seller.get(message["photo"]["url"]).status_code == 200


def test_another_member_cannot_load_a_sent_photo(stranger, buyer_chat, private_photo_url):
    buyer_chat.send_message(kind="photo", photoUrl=private_photo_url)

    assert stranger.get(private_photo_url).status_code == 404


def test_upload_of_another_member_is_refused(seller_chat, private_photo_url):
    error = seller_chat.send_message(kind="photo", photoUrl=private_photo_url)

    assert error["code"] == "validation_failed"


def test_public_upload_is_refused(buyer, buyer_chat, create_upload):
    error = buyer_chat.send_message(kind="photo", photoUrl=create_upload(buyer, "listing"))

    assert error["code"] == "validation_failed"
