"""Synthetic cards and photos of them."""

import zlib
from datetime import date
from io import BytesIO

import cv2
import numpy as np
from PIL import Image

from arrivage.scans.recognition.index import CardIndex, ReferenceCard, find_current_generation
from arrivage.scans.recognition.index_builder import update_index

CARD_WIDTH, CARD_HEIGHT = 300, 420
POCKET_WIDTH, POCKET_HEIGHT = 336, 456


def draw_card(artwork, number="001/100"):
    """A BGR card whose frame is common to all, and whose picture depends on the name `artwork`."""
    random = np.random.default_rng(zlib.crc32(artwork.encode()))
    picture = np.full((170, 256, 3), random.integers(60, 200, 3), np.uint8)
    for _ in range(90):
        vertices = random.integers(0, (256, 170)) + random.integers(-24, 24, (4, 2))
        cv2.fillPoly(picture, [vertices], random.integers(0, 256, 3).tolist(), cv2.LINE_AA)
    card = np.full((CARD_HEIGHT, CARD_WIDTH, 3), (150, 205, 220), np.uint8)
    card[50:220, 22:278] = picture
    for text, origin, scale in (
        ("Creature   HP 70", (22, 36), 0.7),
        ("Tackle        20", (22, 280), 0.7),
        (number, (20, 406), 0.5),
    ):
        cv2.putText(card, text, origin, cv2.FONT_HERSHEY_SIMPLEX, scale, (20, 20, 20), 1, cv2.LINE_AA)
    return card


def draw_page(cards, column_count=3):
    """Lay `cards` out in pockets on a dark page. None leaves a pocket empty."""
    row_count = -(-len(cards) // column_count)
    page = np.full((row_count * POCKET_HEIGHT + 80, column_count * POCKET_WIDTH + 80, 3), 35, np.uint8)
    for position, card in enumerate(cards):
        if card is not None:
            row, column = divmod(position, column_count)
            top, left = 58 + row * POCKET_HEIGHT, 58 + column * POCKET_WIDTH
            page[top : top + CARD_HEIGHT, left : left + CARD_WIDTH] = card
    return page


def draw_single(card):
    return draw_page([card], column_count=1)


def encode_photo(image, image_format="JPEG", **options):
    output = BytesIO()
    Image.fromarray(image[:, :, ::-1]).save(output, image_format, **options)
    return output.getvalue()


def save_reference(directory, card_id, image, set_id="first"):
    cv2.imwrite(str(directory / f"{card_id}.png"), image)
    return ReferenceCard(
        card_id=card_id, set_id=set_id, release_date=date(2024, 1, 1), relative_image_path=f"{card_id}.png"
    )


def build_index(directory, references, sibling_groups=()):
    return update_index(directory / "index", directory, references, list(sibling_groups))


def open_index(directory):
    return CardIndex(find_current_generation(directory / "index"), directory)
