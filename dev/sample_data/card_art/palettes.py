from typing import NamedTuple

from PIL import ImageColor

Color = tuple[int, int, int]


class Palette(NamedTuple):
    suffix_fr: str
    prefix_en: str
    zenith: Color
    middle: Color
    horizon: Color
    ground: Color
    accent: Color
    second_accent: Color


def build_palette(suffix_fr: str, prefix_en: str, hex_colors: str) -> Palette:
    channels = [ImageColor.getrgb(f"#{hex_color}") for hex_color in hex_colors.split()]
    return Palette(suffix_fr, prefix_en, *((color[0], color[1], color[2]) for color in channels))


def mix_colors(first: Color, second: Color, ratio: float) -> Color:
    red, green, blue = (
        round(start + (end - start) * ratio) for start, end in zip(first, second, strict=True)
    )
    return red, green, blue


WHITE = (255, 252, 240)
BLACK = (10, 10, 20)
PALETTES = (
    build_palette("de l’aube", "Dawn", "4a4e9c e08aa8 ffe0a8 2b2150 ffb347 ff6b8b"),
    build_palette("du lagon", "Lagoon", "0b6fb8 46c3e0 e2fbf0 07485c ff7a59 ffd75e"),
    build_palette("d’émeraude", "Emerald", "0f5c56 52b788 f1f7b5 0b3326 ffcf48 f2728c"),
    build_palette("de minuit", "Midnight", "070b2e 1d2f7a 5f86d6 060a1f 6fe3ff c9a0ff"),
    build_palette("de braise", "Ember", "2c0b1e b5301f ffc05a 230a10 ffe066 ff7a2e"),
    build_palette("du givre", "Frost", "3a6bb0 9cc7ee f7fbff 24406e 38b6ff 8a6cf0"),
    build_palette("des dunes", "Dune", "2f8fb5 f2cf94 fff0c9 7a3b1d e8502e 19a7a0"),
    build_palette("du crépuscule", "Dusk", "1e1452 8a3a94 ff9d6c 180f33 ffc857 5ee0d0"),
    build_palette("du pôle", "Polar", "041526 0d5565 63e6b0 03121c 9dff8a ff8ad8"),
    build_palette("de l’orage", "Storm", "161c30 4b5a80 e6dc9a 11151f ffe13d 6ab8ff"),
    build_palette("du printemps", "Spring", "62a8ea f7c6dc fff7e0 2f6b45 ff5f9e ffd23f"),
    build_palette("d’automne", "Autumn", "50618f e89b5c ffe9b0 42190f e5421e ffb627"),
    build_palette("d’améthyste", "Amethyst", "210b47 7440c4 f3b8f5 1b0936 ff7ae0 7ad9ff"),
    build_palette("du zénith", "Zenith", "1565d8 63b4ff fffbd6 1f5a2c ffc400 f0483e"),
    build_palette("de corail", "Coral", "146b82 f28f83 ffe5c2 4a1c3a ff4f6d 35e0c2"),
)
