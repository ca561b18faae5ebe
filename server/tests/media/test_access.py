from uuid import uuid4

import pytest

from basta.core.errors import InvalidFieldsError
from basta.media.service import get_own_uploads, grant_access
from basta.media.urls import build_photo_url

each_url_field = pytest.mark.parametrize("url_field", ["url", "thumbnailUrl"])


@pytest.fixture
def message_photo(post_file, seller, buyer, open_session):
    """A private photo that `seller` uploaded and `buyer` may load."""
    photo = post_file(seller, purpose="message").json
    with open_session() as session:
        [upload] = get_own_uploads(session, seller.user_id, [photo["url"]], "message")
        grant_access(session, upload, buyer.user_id)
    return photo


@pytest.mark.parametrize("purpose", ["listing", "avatar"])
def test_public_photo_is_an_immutable_jpeg(post_file, seller, guest, purpose):
    response = guest.get(post_file(seller, purpose=purpose).json["url"])

    assert (response.status_code, response.mimetype) == (200, "image/jpeg")
    assert response.headers["Cache-Control"] == "public, max-age=31536000, immutable"


def test_unknown_photo_is_not_found(guest):
    assert guest.get(build_photo_url(uuid4())).status_code == 404


@each_url_field
def test_message_photo_loads_for_uploader_and_recipient(message_photo, seller, buyer, url_field):
    responses = [member.get(message_photo[url_field]) for member in (seller, buyer)]

    assert [response.status_code for response in responses] == [200, 200]


@each_url_field
def test_message_photo_needs_a_token(message_photo, guest, url_field):
    assert guest.get(message_photo[url_field]).status_code == 401


@each_url_field
def test_message_photo_is_hidden_from_other_members(message_photo, stranger, url_field):
    assert stranger.get(message_photo[url_field]).status_code == 404


def test_message_photo_loads_with_a_later_token(message_photo, buyer, add_device):
    assert add_device(buyer).get(message_photo["url"]).status_code == 200


def test_message_photo_stays_out_of_http_caches(message_photo, buyer):
    assert buyer.get(message_photo["url"]).headers["Cache-Control"] == "private, no-store"


def test_own_uploads_keep_the_order_of_their_urls(seller, create_upload, open_session):
    urls = [create_upload(seller) for _ in range(4)][::-1]

    with open_session() as session:
        uploads = get_own_uploads(session, seller.user_id, urls, "listing")

        assert [build_photo_url(upload.id) for upload in uploads] == urls


@pytest.mark.parametrize("case", ["other member", "other purpose", "expired", "external"])
def test_any_other_url_cannot_be_attached(seller, buyer, create_upload, open_session, case):
    url = {
        "other member": create_upload(buyer),
        "other purpose": create_upload(seller, "message"),
        "expired": build_photo_url(uuid4()),
        "external": "https://example.com/photo.jpg",
    }[case]

    with pytest.raises(InvalidFieldsError) as raised, open_session() as session:
        get_own_uploads(session, seller.user_id, [url], "listing")

    assert raised.value.field_errors == {"photoUrls": "upload_not_found"}
