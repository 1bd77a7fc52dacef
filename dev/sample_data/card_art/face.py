from cmath import rect
from functools import cache
from pathlib import Path
from typing import NamedTuple

import numpy as np
from PIL import Image, ImageDraw, ImageFont

from dev.sample_data.card_art.landscape import draw_sparkle, paint_landscape
from dev.sample_data.card_art.palettes import BLACK, WHITE, Color, Palette, mix_colors
from dev.sample_data.card_art.subjects import Brush, Subject

FONT_DIRECTORY = Path(__file__).parents[3] / "node_modules" / "@expo-google-fonts"
TITLE_FONT = "fraunces/600SemiBold/Fraunces_600SemiBold.ttf"
BODY_FONT = "inter/600SemiBold/Inter_600SemiBold.ttf"
# Pillow draws without antialiasing, so faces are drawn at twice their final size.
SUPERSAMPLING = 2
WIDTH, HEIGHT = 840, 1172
BORDER = 30
MARGIN = 66
GOLD = (226, 196, 132)
SILVER = (208, 212, 220)
MOVES = (
    "Souffle léger", "Éclat d’étoile", "Danse du vent", "Voile de brume", "Onde claire", "Pluie d’or",
    "Spirale", "Lueur secrète", "Grand élan", "Chant lointain", "Mirage", "Rosée vive",
)  # fmt: skip


class FaceDesign(NamedTuple):
    seed: int
    subject: Subject
    palette: Palette
    name: str
    printed_number: str
    illustrator: str
    is_full_art: bool


@cache
def load_font(path: str, size: int) -> ImageFont.FreeTypeFont:
    return ImageFont.truetype(FONT_DIRECTORY / path, size)


def paint_artwork(random: np.random.Generator, design: FaceDesign, size: tuple[int, int]) -> Image.Image:
    image = paint_landscape(random, design.palette, size)
    draw = ImageDraw.Draw(image, "RGBA")
    centre = complex(size[0] * random.uniform(0.45, 0.55), size[1] * (0.45 if design.is_full_art else 0.5))
    radius = min(size) * random.uniform(0.37, 0.42)
    tilt = random.uniform(-1, 1) * design.subject.max_tilt_radians
    design.subject.draw(Brush(draw, random, design.palette, centre, rect(radius, tilt)))
    for x, y, sparkle_radius in random.uniform((0, 0, 8), (*size, 24), (9, 3)):
        draw_sparkle(draw, (x, y), sparkle_radius, WHITE)
    return image


def draw_captions(
    draw: ImageDraw.ImageDraw, random: np.random.Generator, design: FaceDesign, color: Color
) -> None:
    right = WIDTH - MARGIN
    draw.text((MARGIN, 98), design.name, color, load_font(TITLE_FONT, 54), "lm")
    draw.circle((right - 24, 96), 28, fill=design.palette.accent, outline=color, width=3)
    draw_sparkle(draw, (right - 24, 96), 21, WHITE)
    for index, move in enumerate(random.choice(MOVES, 1 if design.is_full_art else 2, replace=False)):
        y = 1000 - index * 92
        for cost in range(random.integers(1, 4)):
            fill = design.palette.second_accent if cost else design.palette.accent
            draw.circle((MARGIN + 20 + cost * 46, y), 19, fill=fill, outline=color, width=3)
        draw.text((MARGIN + 160, y), move, color, load_font(TITLE_FONT, 42), "lm")
        draw.text((right, y), str(random.integers(1, 19) * 10), color, load_font(BODY_FONT, 44), "rm")
    draw.line([(MARGIN, 1058), (right, 1058)], fill=(*color, 90), width=2)
    draw.text((MARGIN, 1100), design.printed_number, color, load_font(BODY_FONT, 30), "lm")
    draw.text((right, 1100), design.illustrator, color, load_font(BODY_FONT, 24), "rm")


def render_face(design: FaceDesign) -> Image.Image:
    random = np.random.default_rng(design.seed)
    palette = design.palette
    if design.is_full_art:
        face = paint_artwork(random, design, (WIDTH, HEIGHT))
        draw = ImageDraw.Draw(face, "RGBA")
        for y in range(210):
            draw.line([(0, y), (WIDTH, y)], fill=(*palette.ground, 210 - y))
            draw.line([(0, HEIGHT - y), (WIDTH, HEIGHT - y)], fill=(*palette.ground, 210 - y))
        draw_captions(draw, random, design, WHITE)
    else:
        face = Image.new("RGB", (WIDTH, HEIGHT))
        draw = ImageDraw.Draw(face, "RGBA")
        top_color, bottom_color = (
            mix_colors(palette.horizon, WHITE, 0.3),
            mix_colors(palette.middle, WHITE, 0.55),
        )
        for y in range(HEIGHT):
            draw.line([(0, y), (WIDTH, y)], fill=mix_colors(top_color, bottom_color, y / HEIGHT))
        window = (54, 150, WIDTH - 54, 846)
        face.paste(paint_artwork(random, design, (window[2] - window[0], window[3] - window[1])), window[:2])
        draw.rectangle(window, outline=GOLD, width=6)
        draw_captions(draw, random, design, mix_colors(palette.ground, BLACK, 0.3))
    draw.rounded_rectangle(
        (-BORDER, -BORDER, WIDTH + BORDER, HEIGHT + BORDER),
        radius=BORDER * 2 + 16,
        outline=GOLD if design.is_full_art else SILVER,
        width=BORDER * 2,
    )
    return face.reduce(SUPERSAMPLING)
