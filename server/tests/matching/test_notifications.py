import pytest
from sqlalchemy import select

from basta.accounts.models import User
from basta.core.job_outbox import Job
from basta.matching import tasks
from basta.matching.erasure import erase_member_data
from basta.matching.models import NotifiedMatch
from tests.support.listings import patch_listing
from tests.support.notifications import get_notification_target_ids

pytestmark = pytest.mark.usefixtures("camera")


@pytest.fixture
def get_notified_ids(run_jobs):
    def get_ids(member):
        run_jobs()
        return get_notification_target_ids(member, "match")

    return get_ids


def test_mutual_match_notifies_both_owners(seller, buyer, camera, create_swap, get_notified_ids):
    chair = create_swap(seller, "كرسي", "كاميرا")

    assert (get_notified_ids(buyer), get_notified_ids(seller)) == ([camera["id"]], [chair["id"]])


def test_match_notifies_once(seller, buyer, camera, create_swap, get_notified_ids):
    chair = create_swap(seller, "Chair", "camera")
    get_notified_ids(buyer)

    patch_listing(seller, chair, title="Blue chair")

    assert get_notified_ids(buyer) == [camera["id"]]


def test_edit_that_makes_a_match_mutual_notifies(
    seller, buyer, camera, create_swap, get_notified_ids
):
    chair = create_swap(seller, "Chair", "guitar")
    assert get_notified_ids(buyer) == []

    patch_listing(seller, chair, wants="camera")

    assert get_notified_ids(buyer) == [camera["id"]]


def test_listing_with_several_matches_notifies_its_owner_once(
    seller, stranger, create_swap, run_jobs, get_notified_ids
):
    create_swap(stranger, "Canon camera", "chair")
    run_jobs()

    chair = create_swap(seller, "Chair", "camera")

    assert get_notified_ids(seller) == [chair["id"]]


def test_each_owner_is_notified_within_their_own_radius(
    buyer, create_member, create_swap, get_notified_ids
):
    distant_member = create_member(radius_km=30)
    chair = create_swap(distant_member, "Chair", "camera", distance_km=20)

    assert (get_notified_ids(buyer), get_notified_ids(distant_member)) == ([], [chair["id"]])


def test_two_wildcards_do_not_notify(seller, stranger, create_swap, get_notified_ids):
    create_swap(seller, "Radio", "anything")
    create_swap(stranger, "Tent", "أي شيء")

    assert get_notified_ids(seller) == []


def test_block_prevents_the_notification(
    seller, buyer, create_swap, create_block, get_notified_ids
):
    create_block(buyer, seller)
    create_swap(seller, "Chair", "camera")

    assert get_notified_ids(buyer) == []


def test_erasure_deletes_the_records_of_both_sides(seller, create_swap, run_jobs, open_session):
    create_swap(seller, "Chair", "camera")
    run_jobs()

    with open_session() as session:
        assert len(session.scalars(select(NotifiedMatch)).all()) == 2
        erase_member_data(session, session.get(User, seller.user_id))
        assert session.scalars(select(NotifiedMatch)).all() == []


def test_edit_that_changes_nothing_enqueues_no_job(buyer, camera, run_jobs, open_session):
    run_jobs()

    patch_listing(buyer, camera, title=camera["title"])

    with open_session() as session:
        assert session.scalars(select(Job)).all() == []


def test_only_the_newest_candidates_are_tested(
    seller, buyer, stranger, create_swap, run_jobs, get_notified_ids, monkeypatch
):
    monkeypatch.setattr(tasks, "MAX_CANDIDATE_COUNT", 1)
    newer_camera = create_swap(stranger, "Canon camera", "chair")
    run_jobs()

    create_swap(seller, "Chair", "camera")

    assert (get_notified_ids(buyer), get_notified_ids(stranger)) == ([], [newer_camera["id"]])
