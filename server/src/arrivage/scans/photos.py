"""Validates and decodes uploaded photos."""

from collections.abc import Iterator
from contextlib import contextmanager
from io import BytesIO

import numpy as np
import pillow_heif
from numpy.typing import NDArray
from PIL import Image, ImageOps, UnidentifiedImageError

from arrivage.scans.errors import CorruptPhotoError, PhotoTooLargeError, UnsupportedPhotoError

MAX_PHOTO_MEGABYTES = 12
MAX_PHOTO_BYTES = MAX_PHOTO_MEGABYTES * 1024 * 1024
MAX_PHOTO_MEGAPIXELS = 50
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP", "HEIF")
# A card of a full page is then about twice as large as its reference image.
DECODED_LONG_SIDE = 2400

pillow_heif.register_heif_opener()


def validate_photo(content: bytes) -> None:
    """Check the size and the header without decoding any pixel."""
    with _open_photo(content):
        pass


def decode_photo(content: bytes) -> NDArray[np.uint8]:
    """Return upright BGR pixels, at most `DECODED_LONG_SIDE` on each side."""
    with _open_photo(content) as image:
        # A gap of 1 lets a JPEG be decoded directly at a fraction of its size.
        image.thumbnail((DECODED_LONG_SIDE, DECODED_LONG_SIDE), Image.Resampling.BILINEAR, reducing_gap=1)
        upright = ImageOps.exif_transpose(image.convert("RGB"))
    pixels = np.frombuffer(upright.tobytes("raw", "BGR"), np.uint8)
    return pixels.reshape(upright.height, upright.width, 3)


@contextmanager
def _open_photo(content: bytes) -> Iterator[Image.Image]:
    if len(content) > MAX_PHOTO_BYTES:
        raise _build_size_error()
    try:
        with Image.open(BytesIO(content), formats=ACCEPTED_FORMATS) as image:
            if image.width * image.height > MAX_PHOTO_MEGAPIXELS * 1_000_000:
                raise _build_size_error()
            yield image
    except Image.DecompressionBombError as error:
        raise _build_size_error() from error
    except UnidentifiedImageError as error:
        raise UnsupportedPhotoError("The photo is not a JPEG, PNG, WebP or HEIC image") from error
    # Pillow's and libheif's decoders report damaged data with all of these.
    except (OSError, ValueError, SyntaxError, EOFError, RuntimeError) as error:
        raise CorruptPhotoError("The photo is truncated or corrupt") from error


def _build_size_error() -> PhotoTooLargeError:
    return PhotoTooLargeError(
        f"The photo exceeds {MAX_PHOTO_MEGABYTES} MB or {MAX_PHOTO_MEGAPIXELS} megapixels",
        max_megabytes=MAX_PHOTO_MEGABYTES,
        max_megapixels=MAX_PHOTO_MEGAPIXELS,
    )
