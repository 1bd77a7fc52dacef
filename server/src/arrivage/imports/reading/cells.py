"""Parsers of single cells."""

import re
from decimal import Decimal

from arrivage.binder.models import MAX_QUANTITY, CardLanguage
from arrivage.binder.schemas import MAX_GRADE_LENGTH, MAX_WANT_PRICE_EUR
from arrivage.core.text import normalize_text

# "1,000" could be one or a thousand, so at most two zero decimals are accepted.
QUANTITY_PATTERN = re.compile(r"[x×+]?([0-9]{1,9})(?:[.,]00?)?[x×]?", re.IGNORECASE)
PRICE_PATTERN = re.compile(r"€?([0-9]{1,7}(?:[.,][0-9]{1,2})?)€?")
THOUSANDS_SEPARATOR_PATTERN = re.compile(r"[.,'’](?=[0-9]{3}\b)")
GRADE_PATTERN = re.compile(
    r"([A-Za-z]+) ?(\d+(?:[.,]5)?)(?:[.,]0)?\b.*?(Pristine|Black Label)?$", re.IGNORECASE
)
ASIAN_WORD_PATTERN = re.compile(r"\b(japan|japon|chin(a|ese|ois)|korea|coreen)")
TRUE_WORDS = {"1", "true", "vrai", "yes", "y", "oui", "o", "x"}
WISHLIST_PATTERN = re.compile(r"wish|want|souhait|recherch")
# The numbers are Cardmarket's language ids.
ASIAN_LANGUAGE_WORDS = {"jp", "ja", "jap", "jpn", "kr", "ko", "kor", "cn", "zh", "tw", "6", "7", "10", "11"}
LANGUAGE_WORDS = {
    CardLanguage.FR: "fr fra fre vf french francais francaise 2",
    CardLanguage.EN: "en eng us uk gb english anglais anglaise 1",
    CardLanguage.DE: "de deu ger german deutsch allemand allemande 3",
    CardLanguage.ES: "es sp spa spanish espanol espagnol espagnole 4",
    CardLanguage.IT: "it ita italian italiano italien italienne 5",
    CardLanguage.PT: "pt por portuguese portugues portugais portugaise 8",
}
LANGUAGES_BY_WORD = {word: language for language, words in LANGUAGE_WORDS.items() for word in words.split()}


def parse_quantity(text: str) -> int | None:
    match = QUANTITY_PATTERN.fullmatch("".join(text.split()))
    return int(match[1]) if match and int(match[1]) <= MAX_QUANTITY else None


def parse_flag(text: str) -> bool:
    return normalize_text(text) in TRUE_WORDS


def parse_trade_quantity(text: str, quantity: int) -> int:
    """The column holds a number, or a yes that offers every copy."""
    trade_quantity = parse_quantity(text)
    if trade_quantity is None:
        return quantity if parse_flag(text) else 0
    return min(trade_quantity, quantity)


def parse_price(text: str) -> Decimal | None:
    match = PRICE_PATTERN.fullmatch(THOUSANDS_SEPARATOR_PATTERN.sub("", "".join(text.split())))
    price = Decimal(match[1].replace(",", ".")) if match else None
    return price if price and price <= MAX_WANT_PRICE_EUR else None


def parse_grade(text: str) -> str:
    """Shorten "PSA 10.0 GEM - MT" to "PSA 10". A text without a digit, such as "Ungraded", is no grade."""
    if match := GRADE_PATTERN.match(text):
        return " ".join(filter(None, (match[1], match[2].replace(",", "."), match[3])))[:MAX_GRADE_LENGTH]
    return text[:MAX_GRADE_LENGTH] if any(character.isdigit() for character in text) else ""


def parse_language(text: str) -> CardLanguage | None:
    words = normalize_text(text).split()
    return LANGUAGES_BY_WORD.get(words[0], CardLanguage.OTHER) if words else None


def is_asian_language(text: str) -> bool:
    words = normalize_text(text)
    return words.partition(" ")[0] in ASIAN_LANGUAGE_WORDS or bool(ASIAN_WORD_PATTERN.search(words))


def is_wishlist(text: str) -> bool:
    return parse_flag(text) or bool(WISHLIST_PATTERN.search(normalize_text(text)))
