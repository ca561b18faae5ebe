"""Generates test images."""

from io import BytesIO
from typing import Any

from PIL import Image, ImageCms

RED = (220, 30, 30)
GREEN = (30, 180, 60)
BLUE = (30, 60, 220)
YELLOW = (240, 220, 40)
WHITE = (255, 255, 255)
QUADRANT_COLORS = [RED, GREEN, BLUE, YELLOW]


def draw_quadrants(size: tuple[int, int] = (120, 80)) -> Image.Image:
    """Returns an image whose quadrants have QUADRANT_COLORS, in reading order."""
    image = Image.new("RGB", (2, 2))
    image.putdata(QUADRANT_COLORS)
    return image.resize(size, Image.Resampling.NEAREST)


def encode_image(image: Image.Image, image_format: str = "JPEG", **options: Any) -> bytes:
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def decode_image(data: bytes) -> Image.Image:
    return Image.open(BytesIO(data))


def read_quadrant_samples(data: bytes) -> list[int]:
    """Returns the RGB samples of the four quadrants as one flat list."""
    return list(decode_image(data).resize((2, 2), Image.Resampling.NEAREST).tobytes())


def flatten_colors(colors: list[tuple[int, int, int]]) -> list[int]:
    return [sample for color in colors for sample in color]


def build_swapped_icc_profile() -> bytes:
    """Returns sRGB with the red and blue primaries exchanged, so that a conversion is visible."""
    profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
    swapped = profile.replace(b"rXYZ", b"tXYZ").replace(b"bXYZ", b"rXYZ").replace(b"tXYZ", b"bXYZ")
    return swapped.replace("sRGB".encode("utf-16-be"), "sBGR".encode("utf-16-be"))


def upload_photo(member, purpose):
    form = {"purpose": purpose, "file": (BytesIO(encode_image(draw_quadrants())), "photo.jpg")}
    return member.post("/media", data=form).json["url"]
