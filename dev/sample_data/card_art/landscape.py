"""Procedural landscapes. Every shape is random, so that no two cards share image features."""

import numpy as np
from numpy.random import Generator
from numpy.typing import NDArray
from PIL import Image, ImageDraw

from dev.sample_data.card_art.palettes import BLACK, WHITE, Color, Palette, mix_colors

SKY_REDUCTION = 6
RIDGE_COUNT = 4
RIDGE_POINT_COUNT = 140

Point = tuple[float, float]


def create_noise(random: Generator, width: int, height: int) -> NDArray[np.float32]:
    """Fractal noise around 0.5, stretched horizontally like clouds."""
    noise = np.zeros((height, width), np.float32)
    for octave in range(5):
        grid = Image.fromarray(random.random((7 * 2**octave, 3 * 2**octave), np.float32))
        noise += np.asarray(grid.resize((width, height), Image.Resampling.BICUBIC)) / 2 ** (octave + 1)
    return noise


def paint_sky(random: Generator, palette: Palette, size: tuple[int, int], sun: Point) -> Image.Image:
    width, height = size[0] // SKY_REDUCTION, size[1] // SKY_REDUCTION
    rows, columns = np.mgrid[:height, :width]
    stops = np.array([palette.zenith, palette.middle, palette.horizon])
    sky = np.stack([np.interp(rows / height, (0, 0.36, 0.62), channel) for channel in stops.T], axis=-1)
    clouds = np.clip((create_noise(random, width, height) - 0.52) * 6, 0, 0.7)
    glow = 0.8 * np.exp(-np.hypot(columns - sun[0] / SKY_REDUCTION, rows - sun[1] / SKY_REDUCTION) / 20)
    for color, opacity in ((mix_colors(palette.horizon, WHITE, 0.3), clouds), (WHITE, glow)):
        sky += (np.array(color) - sky) * opacity[..., None]
    return Image.fromarray(sky.astype(np.uint8)).resize(size, Image.Resampling.BILINEAR)


def create_ridge(random: Generator, width: int, baseline: float, amplitude: float) -> list[Point]:
    positions = np.linspace(0, width, RIDGE_POINT_COUNT)
    heights = np.zeros(RIDGE_POINT_COUNT)
    for octave in range(5):
        knot_count = 3 * 2**octave + 1
        knots = random.uniform(-1, 1, knot_count)
        heights += np.interp(positions, np.linspace(0, width, knot_count), knots) / 1.8**octave
    return list(zip(positions.tolist(), (baseline + heights * amplitude).tolist(), strict=True))


def draw_pine(draw: ImageDraw.ImageDraw, base: Point, height: float, color: Color) -> None:
    x, y = base
    for tier in range(4):
        top, half_width = y - height * (1 - tier * 0.2), height * (0.1 + tier * 0.05)
        bottom = top + height * 0.42
        draw.polygon([(x, top), (x - half_width, bottom), (x + half_width, bottom)], fill=color)


def draw_ridges(
    draw: ImageDraw.ImageDraw, random: Generator, palette: Palette, size: tuple[int, int]
) -> None:
    width, height = size
    haze = mix_colors(palette.middle, palette.zenith, 0.35)
    for layer in range(RIDGE_COUNT):
        color = mix_colors(haze, palette.ground, 0.2 + 0.8 * layer / (RIDGE_COUNT - 1))
        ridge = create_ridge(random, width, height * (0.58 + layer * 0.095), height * (0.1 - layer * 0.022))
        draw.polygon([(0, height), *ridge, (width, height)], fill=color)
        if layer < 2:
            for start in random.integers(0, RIDGE_POINT_COUNT - 10, 18):
                slope = ridge[start : start + random.integers(3, 10)]
                foot = (slope[0][0] + random.uniform(-30, 60), slope[-1][1] + random.uniform(30, 110))
                draw.polygon(
                    [*slope, foot], fill=mix_colors(color, palette.horizon, random.uniform(0.1, 0.5))
                )
        if layer > 0:
            for index in random.integers(0, RIDGE_POINT_COUNT, 44 - layer * 10):
                pine_height = random.uniform(16, 40) * layer
                draw_pine(
                    draw, (ridge[index][0], ridge[index][1] + 8), pine_height, mix_colors(color, BLACK, 0.15)
                )


def draw_sparkle(draw: ImageDraw.ImageDraw, centre: Point, radius: float, color: Color) -> None:
    angles = np.arange(8) * np.pi / 4
    radii = np.tile([radius, radius * 0.28], 4)
    draw.polygon(
        list(zip(centre[0] + radii * np.cos(angles), centre[1] + radii * np.sin(angles), strict=True)),
        fill=color,
    )


def paint_landscape(random: Generator, palette: Palette, size: tuple[int, int]) -> Image.Image:
    width, height = size
    sun = (width * random.choice([0.2, 0.8]) + random.uniform(-70, 70), height * random.uniform(0.2, 0.42))
    image = paint_sky(random, palette, size, sun)
    draw = ImageDraw.Draw(image, "RGBA")
    for x, y, radius in random.uniform((0, 0, 2), (width, height * 0.5, 9), (46, 3)):
        draw_sparkle(draw, (x, y), radius, mix_colors(palette.horizon, WHITE, 0.6))
    sun_radius = random.uniform(34, 72)
    draw.circle(sun, sun_radius * 1.4, fill=(*WHITE, 40))
    draw.circle(sun, sun_radius, fill=mix_colors(palette.horizon, WHITE, 0.7))
    for x, y, span in random.uniform((0, height * 0.12, 9), (width, height * 0.5, 22), (7, 3)):
        left_lift, right_lift = random.uniform(0.2, 0.9, 2) * span
        draw.line(
            [(x - span, y - left_lift), (x, y), (x + span, y - right_lift)], fill=palette.ground, width=4
        )
    draw_ridges(draw, random, palette, size)
    for x, y, radius in random.uniform((0, height * 0.68, 2), (width, height, 7), (50, 3)):
        color = mix_colors(palette.accent, palette.second_accent, random.random())
        draw.circle((x, y), radius * 2.2, fill=(*color, 45))
        draw.circle((x, y), radius, fill=color)
    return image
