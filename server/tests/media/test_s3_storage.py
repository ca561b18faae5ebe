"""The media routes on S3Storage, against moto's S3 server on the loopback interface."""

from uuid import uuid4

import pytest
from moto.server import ThreadedMotoServer
from pydantic import SecretStr

from basta.core.storage import create_storage
from basta.media.erasure import erase_member_data
from tests.support.media import decode_image


@pytest.fixture(scope="module")
def s3_endpoint_url():
    server = ThreadedMotoServer(ip_address="127.0.0.1", port=0, verbose=False)
    server.start()
    yield f"http://127.0.0.1:{server.get_host_and_port()[1]}"
    server.stop()


@pytest.fixture
def s3_storage(dependencies, s3_endpoint_url):
    s3_settings = {
        "s3_bucket": f"basta-{uuid4().hex}",
        "s3_endpoint_url": s3_endpoint_url,
        "s3_region": "us-east-1",
        "s3_access_key_id": "dummy",
        "s3_secret_access_key": SecretStr("dummy"),
    }
    storage = create_storage(dependencies.settings.model_copy(update=s3_settings))
    storage.client.create_bucket(Bucket=storage.bucket)
    dependencies.storage = storage
    return storage


def count_objects(storage):
    return storage.client.list_objects_v2(Bucket=storage.bucket)["KeyCount"]


def test_upload_is_stored_in_and_served_from_the_bucket(s3_storage, post_file, seller, guest):
    url = post_file(seller).json["url"]

    assert count_objects(s3_storage) == 2
    assert decode_image(guest.get(url).data).size == (120, 80)


def test_erasure_empties_the_bucket(s3_storage, post_file, seller, open_session, run_jobs):
    post_file(seller)

    with open_session() as session:
        erase_member_data(session, seller.user_id)
    run_jobs()

    assert count_objects(s3_storage) == 0


@pytest.mark.usefixtures("s3_storage")
def test_missing_object_is_not_found(create_upload, seller, guest):
    assert guest.get(create_upload(seller)).status_code == 404


def test_missing_bucket_is_a_503(s3_storage, post_file, seller):
    s3_storage.client.delete_bucket(Bucket=s3_storage.bucket)

    response = post_file(seller)

    assert (response.status_code, response.json["code"]) == (503, "service_unavailable")
