"""Parsers of single cells."""

import re
from decimal import Decimal

from arrivage.binder.models import MAX_QUANTITY, CardLanguage
from arrivage.binder.schemas import MAX_GRADE_LENGTH, MAX_WANT_PRICE_EUR
from arrivage.core.text import normalize_text

# "1,000" could be one or a thousand, so at most two zero decimals are accepted.
QUANTITY_PATTERN = re.compile(r"[x×+]?([0-9]{1,9})(?:[.,]00?)?[x×]?", re.IGNORECASE)
PRICE_PATTERN = re.compile(r"€?([0-9]{1,7}(?:[.,][0-9]{1,2})?)(?:€|eur|euros?)?", re.IGNORECASE)
THOUSANDS_SEPARATOR_PATTERN = re.compile(r"(?<!\b0)[.,'’](?=[0-9]{3}(?![0-9]))")
GRADE_PATTERN = re.compile(
    r"([A-Za-z]+) ?(\d+(?:[.,]5|\+)?)(?:[.,]0)?(?!\w).*?(Pristine|Black Label|Black|Gold)?$", re.IGNORECASE
)
UNGRADED_PATTERN = re.compile(r"|ungraded|raw|none|no|aucune?|non( gradee?)?")
ASIAN_WORD_PATTERN = re.compile(r"\b(japan|japon|chin(a|ese|ois)|korea|coreen)")
TRUE_WORDS = {"1", "true", "vrai", "yes", "y", "oui", "o", "x", "ok"}
FALSE_WORDS = {"", "0", "false", "faux", "no", "n", "non"}
CHECK_MARKS = frozenset("✓✔✅☑")
WISHLIST_PATTERN = re.compile(
    r"(?<!\bnon )(?<!\bnot )(?<!\bpas )\b(wish|want|souhait|recherch|manqu|missing)"
)
# The numbers are Cardmarket's language ids.
ASIAN_LANGUAGE_PATTERN = re.compile(r"(jp|ja|jap|jpn|kr|ko|kor|cn|ch[nst]|zh|tw|thai|6|7|10|11)\b")
LANGUAGE_WORDS = {
    CardLanguage.FR: "fr fra fre vf france french francais francaise 2",
    CardLanguage.EN: "en eng ang us usa uk gb english anglais anglaise 1",
    CardLanguage.DE: "de deu ger german deutsch allemand allemande 3",
    CardLanguage.ES: "es sp spa spanish espanol espagnol espagnole 4",
    CardLanguage.IT: "it ita italian italiano italien italienne 5",
    CardLanguage.PT: "pt por portuguese portugues portugais portugaise 8",
    CardLanguage.OTHER: "other autre",
}
LANGUAGES_BY_WORD = {word: language for language, words in LANGUAGE_WORDS.items() for word in words.split()}


def parse_quantity(text: str) -> int | None:
    match = QUANTITY_PATTERN.fullmatch("".join(text.split()))
    return int(match[1]) if match and int(match[1]) <= MAX_QUANTITY else None


def parse_flag(text: str) -> bool | None:
    """Return None when `text` is neither a yes nor a no."""
    word = normalize_text(text)
    if word in TRUE_WORDS or text[:1] in CHECK_MARKS:
        return True
    return False if word in FALSE_WORDS else None


def parse_count(text: str, count_if_true: int = 1) -> int | None:
    """Parse a number, or a yes or no as in a checklist. An empty cell is 0."""
    if any(character.isdigit() for character in text):
        return parse_quantity(text)
    flag = parse_flag(text)
    return None if flag is None else flag * count_if_true


def parse_trade_quantity(text: str, quantity: int) -> int:
    """The column holds a number, or a yes that offers every copy."""
    return min(parse_count(text, quantity) or 0, quantity)


def parse_price(text: str) -> Decimal | None:
    match = PRICE_PATTERN.fullmatch(THOUSANDS_SEPARATOR_PATTERN.sub("", "".join(text.split())))
    price = Decimal(match[1].replace(",", ".")) if match else None
    return price if price and price <= MAX_WANT_PRICE_EUR else None


def parse_grade(text: str) -> str | None:
    """Shorten "PSA 10.0 GEM - MT" to "PSA 10". Text without a digit gives None, except "Ungraded"."""
    if match := GRADE_PATTERN.match(text):
        return " ".join(filter(None, (match[1], match[2].replace(",", "."), match[3])))[:MAX_GRADE_LENGTH]
    if any(character.isdigit() for character in text):
        return text[:MAX_GRADE_LENGTH]
    return "" if UNGRADED_PATTERN.fullmatch(normalize_text(text)) else None


def parse_language(text: str) -> CardLanguage | None:
    words = normalize_text(text).split()
    return LANGUAGES_BY_WORD.get(words[0], CardLanguage.OTHER) if words else None


def is_known_language(text: str) -> bool:
    return normalize_text(text).partition(" ")[0] in LANGUAGES_BY_WORD


def is_asian_language(text: str) -> bool:
    words = normalize_text(text)
    return bool(ASIAN_LANGUAGE_PATTERN.match(words) or ASIAN_WORD_PATTERN.search(words))


def is_other_game(text: str) -> bool:
    return bool(text) and "pok" not in normalize_text(text)


def is_wishlist(text: str) -> bool:
    return bool(parse_flag(text) or WISHLIST_PATTERN.search(normalize_text(text)))
