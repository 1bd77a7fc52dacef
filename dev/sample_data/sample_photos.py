"""Draws the photos of dev/sample_photos/ from the sample cards: `python -m dev.sample_data.sample_photos`."""

from datetime import date
from pathlib import Path

from PIL import Image, ImageDraw, ImageFilter

from dev.sample_data.card_art.face import render_face
from dev.sample_data.cards import build_card

OUTPUT_DIRECTORY = Path(__file__).parents[1] / "sample_photos"
# Card 0 has a reprint without an image, so it is the result to check.
PAGE_CARD_INDEXES = (36, 1, 44, 83, 0, 16, 59, 22, 101)
SINGLE_CARD_INDEX = 77
CARD_SIZE = (378, 528)
POCKET_SIZE = (418, 568)
MARGIN = 90
PAGE_COLOR = (30, 31, 36)
SEAM_COLOR = (62, 64, 72)
TABLE_COLOR = (92, 70, 52)


def draw_pockets(card_indexes: tuple[int, ...], column_count: int) -> Image.Image:
    row_count = len(card_indexes) // column_count
    width, height = column_count * POCKET_SIZE[0] + 2 * MARGIN, row_count * POCKET_SIZE[1] + 2 * MARGIN
    page = Image.new("RGB", (width, height), TABLE_COLOR)
    draw = ImageDraw.Draw(page)
    draw.rounded_rectangle(
        (MARGIN - 30, MARGIN - 30, width - MARGIN + 30, height - MARGIN + 30), 28, PAGE_COLOR
    )
    for position, card_index in enumerate(card_indexes):
        row, column = divmod(position, column_count)
        left, top = MARGIN + column * POCKET_SIZE[0], MARGIN + row * POCKET_SIZE[1]
        draw.rectangle((left, top, left + POCKET_SIZE[0], top + POCKET_SIZE[1]), outline=SEAM_COLOR, width=3)
        _, design = build_card(card_index, date.min)
        face = render_face(design).convert("RGBA").resize(CARD_SIZE, Image.Resampling.LANCZOS)
        page.paste(face, (left + 20, top + 20), face)
    return page


def simulate_camera(page: Image.Image) -> Image.Image:
    """Add a slight tilt, a sleeve's reflection and lens softness."""
    width, height = page.size
    reflection = Image.new("L", page.size)
    ImageDraw.Draw(reflection).line((width * 0.55, 0, width, height * 0.45), fill=60, width=width // 9)
    page.paste("white", mask=reflection.filter(ImageFilter.GaussianBlur(width / 30)))
    source_corners = (-30, -5, 10, height, width - 15, height + 12, width + 20, 8)
    tilted = page.transform(
        page.size, Image.Transform.QUAD, source_corners, Image.Resampling.BICUBIC, fillcolor=TABLE_COLOR
    )
    return tilted.filter(ImageFilter.GaussianBlur(0.6))


if __name__ == "__main__":
    OUTPUT_DIRECTORY.mkdir(exist_ok=True)
    simulate_camera(draw_pockets(PAGE_CARD_INDEXES, 3)).save(OUTPUT_DIRECTORY / "page.jpg", quality=72)
    simulate_camera(draw_pockets((SINGLE_CARD_INDEX,), 1)).save(OUTPUT_DIRECTORY / "single.jpg", quality=72)
