"""Comparable forms of card names and collector numbers."""

import re
from typing import NamedTuple

from arrivage.cards.numbers import strip_leading_zeros
from arrivage.core.text import normalize_text

TAG_PATTERN = re.compile(r"[(\[]([^)\]]*)[)\]]")
# Spreadsheets also have tags without brackets: "Pikachu Reverse", "Base Set 1st Edition".
TRAILING_TAG_PATTERN = re.compile(
    r"\s(reverse|holo|shadowless|1st edition|1[eè]?re [eé]dition|[eé]d(?:ition)? ?1"
    r"|jap|jp|japonaise?|japanese|(?:psa|pca|bgs|cgc|ccc) ?\d+(?:[.,]5)?)\s*$",
    re.IGNORECASE,
)
HASH_NUMBER_PATTERN = re.compile(r"#([\w/]+)\s*$")
NUMBER_SUFFIX_PATTERN = re.compile(r" - [A-Za-z]*\d+[a-z]?(/\w+)?\s*$")
NAME_SYMBOLS = str.maketrans(
    {"♀": " f ", "♂": " m ", "δ": " ", "☆": " star ", "★": " star ", "◇": " prism star ", "'": "", "’": ""}
)
NAME_NOISE_PATTERN = re.compile(r"\b(basic|de base|delta species|and|et|(lv|niv) \d+)\b")
NAME_SYNONYMS = {"mega": "m", "niv": "lv", "female": "f", "male": "m", "imposter": "impostor"}

PLAIN_NUMBER_PATTERN = re.compile(r"0*([0-9]+)(?:/([0-9]+))?")
NUMBER_NOISE_PATTERN = re.compile(r"^(#|N[°º]|NO\.)|[.,]0+$|\s|(?<=[A-Z])-(?=\d)")
MONTH_PATTERNS = (
    "jan",
    "f[eé][bv]",
    "mar",
    "a[pv]r",
    "ma[iy]",
    "jun|juin",
    "jul|juil",
    "aug|ao[uû]",
    "sep",
    "oct",
    "nov",
    "d[eé]c",
)
MONTH_NAME = "(?:" + "|".join(f"({pattern})" for pattern in MONTH_PATTERNS) + r")[a-zéû]*\.?"
MONTH_YEAR_PATTERN = re.compile(rf"{MONTH_NAME}[- ](?P<year>\d\d)", re.IGNORECASE)
DATE_PATTERN = re.compile(rf"\d\d?[- ]{MONTH_NAME}([- ]\d+)?|\d+([-/.]\d+){{2}}([ T].*)?", re.IGNORECASE)


class CardNumber(NamedTuple):
    key: str
    denominator: int | None = None
    # A spreadsheet turned it into a date. The key is empty when that cannot be undone.
    is_date: bool = False


class ProductName(NamedTuple):
    key: str
    tags: tuple[str, ...]
    number: str


def split_tags(text: str) -> tuple[str, tuple[str, ...]]:
    """Return `text` without its tags, and the tags."""
    untagged_text = TAG_PATTERN.sub(" ", text)
    trailing_tags: list[str] = []
    while match := TRAILING_TAG_PATTERN.search(untagged_text):
        trailing_tags.insert(0, match[1])
        untagged_text = untagged_text[: match.start()]
    return untagged_text.strip(), (*TAG_PATTERN.findall(text), *trailing_tags)


def build_name_key(name: str) -> str:
    words = NAME_NOISE_PATTERN.sub("", normalize_text(TAG_PATTERN.sub(" ", name).translate(NAME_SYMBOLS)))
    return " ".join(NAME_SYNONYMS.get(word, word) for word in words.split())


def parse_product_name(text: str) -> ProductName:
    """Split "Jolteon - 169 (Cosmos Holo)" or "Rubber Gloves [Reverse Holo] #156"."""
    untagged_text, tags = split_tags(text)
    name = NUMBER_SUFFIX_PATTERN.sub("", untagged_text)
    hash_number = HASH_NUMBER_PATTERN.search(name)
    return ProductName(
        key=build_name_key(name[: hash_number.start()] if hash_number else name),
        tags=tags,
        number=hash_number[1] if hash_number else "",
    )


def build_number_key(number: str) -> str:
    return strip_leading_zeros(NUMBER_NOISE_PATTERN.sub("", number.upper()))


def parse_number(text: str) -> CardNumber:
    """Parse "025/165", "TG05/TG30", "SWSH001", or "avr-64", which a spreadsheet makes of "4/64"."""
    if match := PLAIN_NUMBER_PATTERN.fullmatch(text):
        return CardNumber(match[1], int(match[2]) if match[2] else None)
    if match := MONTH_YEAR_PATTERN.fullmatch(text):
        month = next(index for index, group in enumerate(match.groups(), start=1) if group)
        return CardNumber(str(month), int(match["year"]), is_date=True)
    if DATE_PATTERN.fullmatch(text):
        return CardNumber("", is_date=True)
    number, _, denominator = (part.strip() for part in text.partition("/"))
    return CardNumber(build_number_key(number), int(denominator) if denominator.isdecimal() else None)
