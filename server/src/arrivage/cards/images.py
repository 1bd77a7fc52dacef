"""The card images of the media directory."""

import re
from enum import StrEnum
from io import BytesIO
from pathlib import Path

from PIL import Image

from arrivage.core.settings import Settings

UNSAFE_CHARACTER_PATTERN = re.compile(r"[^A-Za-z0-9.-]")
WEBP_QUALITY = 80


class ImageSize(StrEnum):
    LARGE = "large"
    THUMBNAIL = "thumbnail"


MAX_DIMENSIONS = {ImageSize.LARGE: (600, 840), ImageSize.THUMBNAIL: (300, 420)}


def build_image_name(card_id: str) -> str:
    """Escape ids such as "exu-%3F", so that the name is valid in a file system and in a URL."""
    return UNSAFE_CHARACTER_PATTERN.sub(lambda match: f"_{ord(match[0]):x}", card_id) + ".webp"


def get_image_directory(settings: Settings, size: ImageSize) -> Path:
    return settings.media_directory / "cards" / size


def get_image_path(settings: Settings, card_id: str, size: ImageSize = ImageSize.LARGE) -> Path:
    """The file exists when `Card.has_image` is true."""
    return get_image_directory(settings, size) / build_image_name(card_id)


def build_image_url_path(card_id: str, size: ImageSize) -> str:
    return f"/media/cards/{size}/{build_image_name(card_id)}"


def encode_image(image: Image.Image) -> bytes:
    buffer = BytesIO()
    image.save(buffer, "WEBP", quality=WEBP_QUALITY, method=2)
    return buffer.getvalue()


def save_card_image(settings: Settings, card_id: str, webp_content: bytes) -> None:
    """Store the image in each size. Raises OSError when `webp_content` is not a complete WebP image."""
    with Image.open(BytesIO(webp_content), formats=["WEBP"]) as image:
        for size, max_dimensions in MAX_DIMENSIONS.items():
            resized_image = image.copy()
            resized_image.thumbnail(max_dimensions, Image.Resampling.LANCZOS)
            path = get_image_path(settings, card_id, size)
            path.parent.mkdir(parents=True, exist_ok=True)
            # The rename is atomic, so an interrupted load leaves no partial image to be served and cached.
            partial_path = path.with_suffix(".partial")
            is_unchanged = resized_image.size == image.size
            partial_path.write_bytes(webp_content if is_unchanged else encode_image(resized_image))
            partial_path.replace(path)
