"""The subject of each artwork. Points are complex numbers, in a unit circle around its centre."""

from cmath import rect
from collections.abc import Callable, Iterable
from dataclasses import dataclass
from math import pi
from typing import NamedTuple

import numpy as np
from numpy.random import Generator
from PIL import ImageDraw

from dev.sample_data.card_art.palettes import BLACK, WHITE, Color, Palette, mix_colors

UP = -pi / 2
STEPS = np.linspace(0, 1, 18)


@dataclass
class Brush:
    draw: ImageDraw.ImageDraw
    random: Generator
    palette: Palette
    centre: complex
    # Its modulus is the radius in pixels, and its argument the rotation.
    scale: complex

    @property
    def ink(self) -> Color:
        return mix_colors(self.palette.ground, BLACK, 0.4)

    def pick_color(self) -> Color:
        hue = self.palette.accent if self.random.random() < 0.55 else self.palette.second_accent
        return mix_colors(
            hue, WHITE if self.random.random() < 0.65 else self.ink, self.random.uniform(0, 0.5)
        )

    def project_points(self, points: Iterable[complex]) -> list[tuple[float, float]]:
        return [(pixel.real, pixel.imag) for pixel in (self.centre + point * self.scale for point in points)]

    def fill_shape(self, points: Iterable[complex], color: Color, outline_width: int = 3) -> None:
        pixels = self.project_points(points)
        self.draw.polygon(pixels, fill=color)
        self.draw.line([*pixels, pixels[0]], fill=self.ink, width=outline_width)

    def draw_line(self, points: Iterable[complex], color: Color, width: float) -> None:
        self.draw.line(self.project_points(points), fill=color, width=round(width), joint="curve")

    def draw_dot(self, point: complex, radius: float, color: Color) -> None:
        self.draw.circle(self.project_points([point])[0], radius * abs(self.scale), fill=color)

    def draw_petal(self, base: complex, vector: complex, width: float, color: Color) -> None:
        half_outline = STEPS + 1j * width * np.sin(pi * STEPS**1.3)
        outline = np.concatenate([half_outline, half_outline.conj()[::-1]])
        self.fill_shape(base + vector * outline, color)
        self.draw.polygon(self.project_points(base + vector * (0.3 + outline * 0.5)), fill=(*WHITE, 80))

    def draw_wave(self, start: complex, vector: complex, color: Color, width: float) -> None:
        frequency, phase = self.random.uniform(4, 11), self.random.uniform(0, 2 * pi)
        self.draw_line(start + vector * STEPS * (1 + 0.12j * np.sin(frequency * STEPS + phase)), color, width)


def draw_butterfly(brush: Brush) -> None:
    random = brush.random
    for angle, length in ((random.uniform(0.6, 0.9), 0.85), (random.uniform(-0.6, -0.3), 1.1)):
        for offset in (-0.42, 0.42, -0.21, 0.21, 0):
            cell = rect(length * random.uniform(0.8, 1.05) * (1 - abs(offset) * 0.35), angle + offset)
            color, spot_radius = brush.pick_color(), random.uniform(0.03, 0.07)
            for vector in (cell, -cell.conjugate()):
                brush.draw_petal(0, vector, 0.17, color)
                brush.draw_dot(vector * 0.74, spot_radius, brush.ink)
                brush.draw_dot(vector * 0.74, spot_radius * 0.55, WHITE)
    brush.draw_petal(0.5j, -0.8j, 0.08, brush.ink)
    for side in (-1, 1):
        brush.draw_line(-0.25j + side * 0.25 * STEPS**2 - 0.45j * STEPS, brush.ink, 5)
        brush.draw_dot(side * 0.25 - 0.7j, 0.03, brush.ink)


def draw_jellyfish(brush: Brush) -> None:
    random = brush.random
    for x in random.uniform(-0.55, 0.55, 22):
        vector = complex(x * 0.5, random.uniform(0.7, 1.3))
        brush.draw_wave(complex(x, -0.2), vector, brush.pick_color(), random.uniform(3, 13))
    for width in (0.7, 0.52, 0.3):
        dome = width * np.cos(pi * STEPS) - 0.72j * np.sin(pi * STEPS) - 0.2j
        brush.fill_shape(dome, brush.pick_color())
    for x in np.linspace(-0.66, 0.66, 11):
        brush.draw_petal(
            complex(x, -0.27), complex(x * 0.1, random.uniform(0.16, 0.28)), 0.32, brush.pick_color()
        )
    for distance, angle, radius in random.uniform((0.15, -2.9, 0.012), (0.62, -0.25, 0.045), (26, 3)):
        brush.draw_dot(rect(distance, angle) - 0.22j, radius, WHITE if radius < 0.03 else brush.ink)


def draw_crystal(brush: Brush) -> None:
    random = brush.random
    for angle in [*sorted(random.uniform(-1.3, 1.3, 10), key=abs, reverse=True), *random.uniform(-1, 1, 4)]:
        vector = rect(random.uniform(1.1, 1.75) * (1 - abs(angle) * 0.42), UP + angle)
        base, width, color = complex(angle * 0.18, 0.8), random.uniform(0.08, 0.14), brush.pick_color()
        for side, shade in ((-1j, mix_colors(color, WHITE, 0.45)), (1j, mix_colors(color, brush.ink, 0.2))):
            facet = np.array([0, side * width * 0.5, random.uniform(0.7, 0.85) + side * width, 1])
            brush.fill_shape(base + vector * facet, shade)


def draw_tree(brush: Brush) -> None:
    random = brush.random
    tips = [(1.05j, rect(0.6, UP))]
    for width in (38, 24, 15, 9, 5):
        for start, vector in tips:
            brush.draw_line([start, start + vector], brush.ink, width)
        tips = [
            (start + vector, vector * rect(random.uniform(0.66, 0.86), side * random.uniform(0.3, 0.7)))
            for start, vector in tips
            for side in (-1, 1)
        ]
    for start, _ in tips * 6:
        offset, direction = random.uniform(0, 2 * pi, 2)
        leaf = rect(random.uniform(0.12, 0.2), direction)
        brush.draw_petal(start + rect(random.uniform(0, 0.2), offset), leaf, 0.33, brush.pick_color())


def draw_flower(brush: Brush) -> None:
    random = brush.random
    brush.draw_wave(0, 1.4j, brush.ink, 14)
    for length in (0.95, 0.72, 0.48):
        color = brush.pick_color()
        for angle in np.linspace(0, 2 * pi, random.integers(8, 15), endpoint=False) + random.random():
            petal = rect(length * random.uniform(0.82, 1.08), angle)
            brush.draw_petal(0, petal, random.uniform(0.15, 0.24), mix_colors(color, brush.pick_color(), 0.3))
    brush.draw_dot(0, 0.2, brush.ink)
    for distance, angle in random.uniform((0, 0), (0.18, 2 * pi), (22, 2)):
        brush.draw_dot(rect(distance, angle), 0.02, brush.pick_color())


def draw_balloon(brush: Brush) -> None:
    random = brush.random
    latitudes = np.linspace(0, 0.9, 25) * pi
    radii = 0.82 * np.sin(latitudes) * (1 - 0.12 * latitudes**2 / pi)
    heights = 1j * (-0.25 - 0.75 * np.cos(latitudes))
    for x in (-1, -0.35, 0.35, 1):
        brush.draw_line([x * radii[-1] + heights[-1], x * 0.11 + 0.76j], brush.ink, 4)
    brush.fill_shape([-0.14 + 0.74j, 0.14 + 0.74j, 0.11 + 0.95j, -0.11 + 0.95j], brush.pick_color(), 5)
    meridians = np.sin(np.linspace(-pi / 2, pi / 2, random.integers(7, 11)))
    for index in range(len(meridians) - 1):
        for start in range(0, 24, 4):
            left, right = ((x * radii + heights)[start : start + 5] for x in meridians[index : index + 2])
            brush.fill_shape([*left, *right[::-1]], brush.pick_color())


def draw_phoenix(brush: Brush) -> None:
    random = brush.random
    for angle in random.uniform(-0.45, 0.45, 8):
        brush.draw_petal(0.2j, rect(random.uniform(0.6, 1), angle - UP), 0.09, brush.pick_color())
    for side in (-1, 1):
        lift = random.uniform(0.35, 0.75)
        for length in (0.62, 0.38, 0.2):
            for step in np.linspace(1, 0.1, 8):
                base = complex(side * 0.62 * step, -lift * step**1.4)
                feather = rect(length * random.uniform(0.8, 1.1), -UP - side * (0.35 + step * 1.7))
                brush.draw_petal(base, feather, 0.16, brush.pick_color())
    for angle in random.uniform(-0.9, 0.1, 4):
        brush.draw_petal(-0.45j, rect(0.32, UP + angle), 0.14, brush.pick_color())
    brush.draw_petal(0.42j, -0.88j, 0.15, brush.palette.accent)
    brush.fill_shape([0.06 - 0.48j, 0.24 - 0.39j, 0.06 - 0.37j], WHITE)
    brush.draw_dot(-0.42j, 0.1, brush.palette.accent)
    brush.draw_dot(0.03 - 0.44j, 0.022, brush.ink)


def draw_carp(brush: Brush) -> None:
    random = brush.random
    for base, direction, length in ((-0.55, pi, 0.62), (0.1 - 0.22j, -2.3, 0.5), (0.2 + 0.22j, 2.2, 0.45)):
        for angle in random.uniform(-0.6, 0.6, 7):
            fin = rect(length * random.uniform(0.7, 1.1), direction + angle)
            brush.draw_petal(base, fin, 0.15, brush.pick_color())
    brush.draw_petal(-0.68, 1.6, 0.23, mix_colors(brush.palette.accent, WHITE, 0.6))
    for step in np.linspace(0.24, 0.76, 10):
        half_height = 0.3 * np.sin(pi * step**1.3)
        for y in np.linspace(-half_height, half_height, round(half_height * 16)):
            brush.draw_petal(
                complex(-0.62 + 1.6 * step, y), -random.uniform(0.16, 0.22), 0.34, brush.pick_color()
            )
    brush.draw_dot(0.72 - 0.04j, 0.05, brush.ink)
    brush.draw_dot(0.73 - 0.055j, 0.018, WHITE)


class Subject(NamedTuple):
    name_fr: str
    name_en: str
    draw: Callable[[Brush], None]
    max_tilt_radians: float


SUBJECTS = (
    Subject("Phénix", "Phoenix", draw_phoenix, 0.35),
    Subject("Papillon", "Butterfly", draw_butterfly, 0.5),
    Subject("Cristal", "Crystal", draw_crystal, 0.1),
    Subject("Méduse", "Jellyfish", draw_jellyfish, 0.45),
    Subject("Arbre", "Tree", draw_tree, 0.08),
    Subject("Carpe", "Carp", draw_carp, 0.9),
    Subject("Fleur", "Flower", draw_flower, 0.25),
    Subject("Ballon", "Balloon", draw_balloon, 0.18),
)
