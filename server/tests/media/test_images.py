import base64

import pytest
from PIL import ExifTags, Image

from basta.media.images import CorruptImageError, process_image
from tests.support.media import (
    BLUE,
    QUADRANT_COLORS,
    RED,
    WHITE,
    build_swapped_icc_profile,
    decode_image,
    draw_quadrants,
    encode_image,
    flatten_colors,
    read_quadrant_samples,
)


def assert_quadrant_colors(data: bytes, expected: list[tuple[int, int, int]]) -> None:
    assert read_quadrant_samples(data) == pytest.approx(flatten_colors(expected), abs=8)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
@pytest.mark.parametrize(
    ("orientation", "camera_transposition"),
    [
        (1, None),
        (2, Image.Transpose.FLIP_LEFT_RIGHT),
        (3, Image.Transpose.ROTATE_180),
        (4, Image.Transpose.FLIP_TOP_BOTTOM),
        (5, Image.Transpose.TRANSPOSE),
        (6, Image.Transpose.ROTATE_90),
        (7, Image.Transpose.TRANSVERSE),
        (8, Image.Transpose.ROTATE_270),
    ],
)
def test_every_exif_orientation_becomes_upright(
    image_format: str, orientation: int, camera_transposition: Image.Transpose | None
) -> None:
    stored = draw_quadrants((120, 80))
    if camera_transposition is not None:
        stored = stored.transpose(camera_transposition)
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation

    result = process_image(encode_image(stored, image_format, exif=exif))

    assert (result.width, result.height) == (120, 80)
    assert_quadrant_colors(result.photo, QUADRANT_COLORS)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_unreadable_exif_is_ignored(image_format: str) -> None:
    data = encode_image(draw_quadrants(), image_format, exif=b"Exif\x00\x00not a TIFF header")

    assert_quadrant_colors(process_image(data).photo, QUADRANT_COLORS)


def test_gps_tags_comment_xmp_and_profile_are_removed() -> None:
    exif = Image.Exif()
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSLatitude] = (31.0, 57.0, 18.0)
    data = encode_image(
        draw_quadrants(),
        exif=exif,
        comment=b"Rainbow Street 12",
        xmp=b"<x:xmpmeta>Rainbow Street 12</x:xmpmeta>",
        icc_profile=build_swapped_icc_profile(),
    )

    result = process_image(data)

    for output in (result.photo, result.thumbnail):
        assert all(str(key).startswith("jfif") for key in decode_image(output).info)


@pytest.mark.parametrize(("mode", "image_format"), [("CMYK", "JPEG"), ("P", "PNG")])
def test_other_color_modes_keep_their_colors(mode: str, image_format: str) -> None:
    source = draw_quadrants().convert(mode, palette=Image.Palette.ADAPTIVE)

    assert_quadrant_colors(process_image(encode_image(source, image_format)).photo, QUADRANT_COLORS)


def test_16_bit_gray_is_scaled_to_8_bits() -> None:
    data = encode_image(Image.new("I;16", (40, 40), 0x8080), "PNG")

    assert_quadrant_colors(process_image(data).photo, [(128, 128, 128)] * 4)


def test_embedded_profile_is_converted_to_srgb() -> None:
    source = Image.new("RGB", (40, 40), (220, 60, 30))
    data = encode_image(source, icc_profile=build_swapped_icc_profile())

    assert_quadrant_colors(process_image(data).photo, [BLUE] * 4)


def test_invalid_profile_is_ignored() -> None:
    data = encode_image(draw_quadrants(), icc_profile=b"not a profile")

    assert_quadrant_colors(process_image(data).photo, QUADRANT_COLORS)


@pytest.mark.parametrize(
    ("mode", "image_format"), [("RGBA", "PNG"), ("LA", "PNG"), ("RGBA", "WEBP")]
)
def test_transparent_areas_become_white(mode: str, image_format: str) -> None:
    data = encode_image(Image.new(mode, (40, 40), 0), image_format)

    assert_quadrant_colors(process_image(data).photo, [WHITE] * 4)


def test_transparent_palette_entry_becomes_white() -> None:
    data = encode_image(Image.new("P", (40, 40), 0), "PNG", transparency=0)

    assert_quadrant_colors(process_image(data).photo, [WHITE] * 4)


def test_mpo_gives_its_first_frame() -> None:
    second_frame = Image.new("RGB", (120, 80), RED)
    data = encode_image(draw_quadrants(), "MPO", save_all=True, append_images=[second_frame])

    assert_quadrant_colors(process_image(data).photo, QUADRANT_COLORS)


@pytest.mark.parametrize(
    ("source_size", "photo_size", "thumbnail_size"),
    [
        ((4032, 3024), (1600, 1200), (480, 360)),
        ((1000, 2000), (800, 1600), (240, 480)),
        ((300, 200), (300, 200), (300, 200)),
        ((8000, 2), (1600, 1), (480, 1)),
    ],
)
def test_long_edge_is_limited_and_never_enlarged(
    source_size: tuple[int, int], photo_size: tuple[int, int], thumbnail_size: tuple[int, int]
) -> None:
    result = process_image(encode_image(draw_quadrants(source_size)))

    assert decode_image(result.photo).size == photo_size
    assert decode_image(result.thumbnail).size == thumbnail_size


def test_placeholder_is_a_16_pixel_image() -> None:
    placeholder = process_image(encode_image(draw_quadrants((800, 400)))).placeholder

    data = base64.b64decode(placeholder.removeprefix("data:image/webp;base64,"))
    assert decode_image(data).size == (16, 8)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_truncated_file_is_refused(image_format: str) -> None:
    data = encode_image(draw_quadrants((800, 600)), image_format)

    with pytest.raises(CorruptImageError):
        process_image(data[: len(data) // 2])
