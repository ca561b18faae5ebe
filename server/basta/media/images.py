"""Re-encodes an uploaded image as upright sRGB JPEG files without metadata."""

import base64
import struct
from dataclasses import dataclass
from functools import lru_cache
from io import BytesIO

from PIL import ExifTags, Image, ImageCms, UnidentifiedImageError

# Pillow's JPEG plugin also opens MPO, the multi-frame JPEG that some phone cameras write.
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_PIXEL_COUNT = 50_000_000
PHOTO_EDGE_PX = 1600
THUMBNAIL_EDGE_PX = 480
PLACEHOLDER_EDGE_PX = 16
PHOTO_QUALITY = 82
THUMBNAIL_QUALITY = 62
PLACEHOLDER_QUALITY = 40

TRANSPOSITION_BY_ORIENTATION = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_270,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_90,
}

# Pillow refuses twice this count before it allocates memory, and only warns below that.
Image.MAX_IMAGE_PIXELS = MAX_PIXEL_COUNT


class UnsupportedImageError(Exception):
    """The data is not in one of ACCEPTED_FORMATS."""


class CorruptImageError(Exception):
    """The data has a known header but cannot be decoded to the end."""


class OversizedImageError(Exception):
    """The header declares more than MAX_PIXEL_COUNT pixels."""


@dataclass(frozen=True)
class ProcessedImage:
    photo: bytes
    thumbnail: bytes
    placeholder: str
    """A data URI of about 200 characters."""
    width: int
    height: int


def process_image(data: bytes) -> ProcessedImage:
    source = _decode_image(data)
    transposition = TRANSPOSITION_BY_ORIENTATION.get(_read_orientation(source))
    photo = _shrink_image(_convert_to_opaque_8_bit(source), PHOTO_EDGE_PX)
    photo = _convert_to_srgb(photo, source.info.get("icc_profile"))
    if transposition is not None:
        photo = photo.transpose(transposition)
    # Pillow writes some entries of `info`, such as JPEG comments, into the saved file.
    photo.info.clear()
    thumbnail = _shrink_image(photo, THUMBNAIL_EDGE_PX)
    placeholder = _encode_image(
        _shrink_image(thumbnail, PLACEHOLDER_EDGE_PX), "WEBP", PLACEHOLDER_QUALITY
    )
    return ProcessedImage(
        photo=_encode_image(photo, "JPEG", PHOTO_QUALITY),
        thumbnail=_encode_image(thumbnail, "JPEG", THUMBNAIL_QUALITY, optimize=True),
        placeholder=f"data:image/webp;base64,{base64.b64encode(placeholder).decode()}",
        width=photo.width,
        height=photo.height,
    )


def _decode_image(data: bytes) -> Image.Image:
    try:
        image = Image.open(BytesIO(data), formats=ACCEPTED_FORMATS)
        if image.width * image.height > MAX_PIXEL_COUNT:
            raise OversizedImageError(f"size is {image.width}x{image.height}")
        # Lets the JPEG decoder scale down by 2, 4 or 8 as it reads.
        image.draft(None, _fit_size(image.size, PHOTO_EDGE_PX))
        image.load()
    except UnidentifiedImageError as error:
        raise UnsupportedImageError from error
    except Image.DecompressionBombError as error:
        raise OversizedImageError(str(error)) from error
    except (EOFError, OSError, SyntaxError, ValueError) as error:
        raise CorruptImageError(str(error)) from error
    return image


def _read_orientation(image: Image.Image) -> int:
    """Return the EXIF orientation, or 1 (upright) when the block is missing or malformed."""
    try:
        orientation: int = image.getexif().get(ExifTags.Base.Orientation, 1)
    except (SyntaxError, ValueError, struct.error):
        return 1
    return orientation


def _convert_to_opaque_8_bit(image: Image.Image) -> Image.Image:
    """Return an L, RGB or CMYK image, with transparent areas composited on white."""
    if image.mode == "I;16":
        # `convert` alone clips 16-bit samples instead of scaling them.
        return image.point(lambda sample: sample / 257).convert("L")
    if image.has_transparency_data:
        foreground = image.convert("RGBA")
        background = Image.new("RGB", image.size, "white")
        background.paste(foreground, mask=foreground)
        return background
    return image if image.mode in ("L", "RGB", "CMYK") else image.convert("RGB")


def _convert_to_srgb(image: Image.Image, icc_profile: bytes | None) -> Image.Image:
    transform = _build_srgb_transform(icc_profile, image.mode) if icc_profile else None
    return transform.apply(image) if transform else image.convert("RGB")


@lru_cache(maxsize=8)
def _build_srgb_transform(icc_profile: bytes, mode: str) -> ImageCms.ImageCmsTransform | None:
    """Return None for an sRGB profile, and for an invalid one, which viewers ignore as well."""
    try:
        profile = ImageCms.getOpenProfile(BytesIO(icc_profile))
        if ImageCms.getProfileDescription(profile).startswith("sRGB"):
            return None
        # NOCACHE makes the transform safe to share between threads.
        return ImageCms.buildTransform(
            profile, ImageCms.createProfile("sRGB"), mode, "RGB", flags=ImageCms.Flags.NOCACHE
        )
    except ImageCms.PyCMSError:
        return None


def _fit_size(size: tuple[int, int], max_edge_px: int) -> tuple[int, int]:
    scale = min(1, max_edge_px / max(size))
    return max(1, round(size[0] * scale)), max(1, round(size[1] * scale))


def _shrink_image(image: Image.Image, max_edge_px: int) -> Image.Image:
    size = _fit_size(image.size, max_edge_px)
    if size == image.size:
        return image
    return image.resize(size, Image.Resampling.HAMMING, reducing_gap=1.5)


def _encode_image(
    image: Image.Image, image_format: str, quality: int, *, optimize: bool = False
) -> bytes:
    output = BytesIO()
    image.save(output, image_format, quality=quality, optimize=optimize)
    return output.getvalue()
