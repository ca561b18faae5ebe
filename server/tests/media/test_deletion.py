from datetime import timedelta

import pytest
import time_machine
from sqlalchemy.orm import Session

from basta.accounts.models import User
from basta.core.clock import get_current_time
from basta.media.erasure import erase_member_data
from basta.media.service import get_own_uploads, get_upload, grant_access
from basta.media.tasks import delete_expired_uploads
from basta.media.urls import parse_photo_url


@pytest.fixture
def run_cleanup(open_session, run_jobs):
    def run(*, after_days):
        later_time = get_current_time() + timedelta(days=after_days)
        with time_machine.travel(later_time), open_session() as session:
            delete_expired_uploads(session)
        run_jobs()

    return run


@pytest.fixture
def erase_member(open_session, run_jobs):
    def erase(member):
        with open_session() as session:
            erase_member_data(session, member.user_id)
        run_jobs()

    return erase


@pytest.fixture
def avatar_url(post_file, seller, open_session):
    url = post_file(seller, purpose="avatar").json["url"]
    with open_session() as session:
        session.get(User, seller.user_id).avatar_id = parse_photo_url(url)
    return url


def test_unreferenced_upload_is_deleted_after_7_days(
    post_file, seller, run_cleanup, list_stored_files
):
    post_file(seller)

    run_cleanup(after_days=7.1)

    assert list_stored_files() == []


def test_younger_upload_is_kept(post_file, seller, guest, run_cleanup):
    url = post_file(seller).json["url"]

    run_cleanup(after_days=6.9)

    assert guest.get(url).status_code == 200


def test_referenced_upload_is_kept(avatar_url, guest, run_cleanup):
    run_cleanup(after_days=30)

    assert guest.get(avatar_url).status_code == 200


def test_grant_is_not_a_reference(
    post_file, seller, buyer, open_session, run_cleanup, list_stored_files
):
    upload_id = parse_photo_url(post_file(seller, purpose="message").json["url"])
    with open_session() as session:
        grant_access(session, get_upload(session, upload_id), buyer.user_id)

    run_cleanup(after_days=8)

    assert list_stored_files() == []


def test_upload_that_is_being_attached_is_kept(app, post_file, seller, guest, run_cleanup):
    url = post_file(seller).json["url"]

    with Session(app.extensions["engine"]) as attaching_session:
        get_own_uploads(attaching_session, seller.user_id, [url], "listing")
        run_cleanup(after_days=8)

    assert guest.get(url).status_code == 200


@pytest.mark.usefixtures("avatar_url")
def test_erasure_removes_every_file_of_the_member(
    post_file, seller, erase_member, list_stored_files
):
    post_file(seller, purpose="message")

    erase_member(seller)

    assert list_stored_files() == []


def test_erasure_clears_the_placeholder_of_a_referenced_upload(
    avatar_url, seller, erase_member, open_session
):
    erase_member(seller)

    with open_session() as session:
        assert get_upload(session, parse_photo_url(avatar_url)).placeholder == ""


def test_erasure_keeps_photos_of_other_members(post_file, seller, buyer, guest, erase_member):
    url = post_file(buyer).json["url"]

    erase_member(seller)

    assert guest.get(url).status_code == 200
