import limits
import pytest
from PIL import Image
from sqlalchemy import func, select

from basta.core.rate_limits import RateLimit
from basta.core.storage import DiskStorage, StorageError
from basta.media import service
from basta.media.models import Upload
from tests.support.media import decode_image, draw_quadrants, encode_image

JPEG = encode_image(draw_quadrants((800, 600)))
SVG = b'<svg xmlns="http://www.w3.org/2000/svg" width="10" height="10"/>'


def test_upload_returns_the_urls_of_photo_and_thumbnail(post_file, seller, guest):
    response = post_file(seller, encode_image(draw_quadrants((3200, 2400)), "PNG"))

    photo = response.json
    assert (response.status_code, photo["width"], photo["height"]) == (201, 1600, 1200)
    assert decode_image(guest.get(photo["url"]).data).size == (1600, 1200)
    assert decode_image(guest.get(photo["thumbnailUrl"]).data).size == (480, 360)


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        pytest.param(JPEG[: len(JPEG) // 2], "image_corrupt", id="truncated"),
        pytest.param(b"A note renamed to photo.jpg", "image_unsupported", id="text"),
        pytest.param(SVG, "image_unsupported", id="svg"),
        pytest.param(encode_image(draw_quadrants(), "GIF"), "image_unsupported", id="gif"),
        pytest.param(b"", "image_unsupported", id="empty"),
    ],
)
def test_invalid_file_is_refused_with_its_cause(post_file, seller, content, expected_code):
    response = post_file(seller, content)

    assert (response.status_code, response.json["code"]) == (422, expected_code)


@pytest.mark.filterwarnings("ignore::PIL.Image.DecompressionBombWarning")
@pytest.mark.parametrize("edge_px", [7_100, 13_000])
def test_small_file_above_50_megapixels_is_refused(post_file, seller, edge_px):
    response = post_file(seller, encode_image(Image.new("1", (edge_px, edge_px)), "PNG"))

    assert (response.status_code, response.json["code"]) == (413, "image_too_many_pixels")


def test_file_of_exactly_5_mb_is_accepted(post_file, seller):
    assert post_file(seller, JPEG.ljust(service.MAX_FILE_BYTES, b"\0")).status_code == 201


@pytest.mark.parametrize("excess_bytes", [1, 1_000_000])
def test_file_above_5_mb_is_refused(post_file, seller, excess_bytes):
    response = post_file(seller, JPEG.ljust(service.MAX_FILE_BYTES + excess_bytes, b"\0"))

    assert (response.status_code, response.json["code"]) == (413, "payload_too_large")


@pytest.mark.parametrize("form", [{}, {"file": "text instead of a file"}])
def test_missing_file_is_a_field_error(seller, form):
    response = seller.post("/media", data=form, content_type="multipart/form-data")

    assert (response.status_code, list(response.json["fieldErrors"])) == (422, ["file"])


def test_unknown_purpose_is_a_field_error(post_file, seller):
    assert post_file(seller, purpose="banner").json["fieldErrors"] == {"purpose": "invalid"}


def test_uploads_past_the_daily_limit_are_refused(post_file, seller, monkeypatch):
    limit = RateLimit("uploads", limits.parse("1/day"), service.UPLOAD_LIMIT.code)
    monkeypatch.setattr(service, "UPLOAD_LIMIT", limit)
    post_file(seller)

    response = post_file(seller)

    assert (response.status_code, response.json["code"]) == (429, "upload_limit_reached")


def test_storage_failure_is_a_503_and_stores_no_row(
    post_file, seller, dependencies, open_session, tmp_path
):
    regular_file = tmp_path / "not-a-directory"
    regular_file.touch()
    dependencies.storage = DiskStorage(regular_file)

    response = post_file(seller)

    assert (response.status_code, response.json["code"]) == (503, "service_unavailable")
    with open_session() as session:
        assert session.scalar(select(func.count(Upload.id))) == 0


def test_files_of_a_failed_upload_are_deleted(
    post_file, seller, dependencies, run_jobs, list_stored_files, monkeypatch
):
    save_file = dependencies.storage.save_file

    def save_file_and_fail(key, content):
        save_file(key, content)
        raise StorageError

    monkeypatch.setattr(dependencies.storage, "save_file", save_file_and_fail)
    post_file(seller)
    assert len(list_stored_files()) == 1

    run_jobs()

    assert list_stored_files() == []
