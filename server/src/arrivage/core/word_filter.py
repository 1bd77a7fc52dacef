"""Refuses insults, slurs and sexual terms in French and English, using the glin-profanity word lists."""

import re

from anyascii import anyascii
from glin_profanity import Filter
from glin_profanity.data.dictionary import dictionary

from arrivage.core.errors import InvalidRequestError

# Listed words that are ordinary in French ("en retard", "râpé"), are first names, or are collectors' terms
# ("BS" is the Base Set, "Domination" is in card names).
ORDINARY_WORDS = (
    *("bosser", "bourre", "bourree", "cailler", "deconne", "deconner", "drague", "folle", "gerbe", "gerber"),
    *("meuf", "pedale", "peter", "ramoner", "retard", "rape", "tanche", "teuf", "veuve", "dommes", "semen"),
    *(
        "bs",
        "mf",
        "xx",
        "xxx",
        "wtf",
        "omfg",
        "lmfao",
        "domination",
        "escort",
        "hardcore",
        "hard core",
        "lolita",
    ),
    *("tit", "tits", "suck", "sucks", "snatch", "tied up", "big black", "girl on", "bordel", "pipi", "caca"),
)
PLACE_NAMES = (
    *("Cul-des-Sarts", "Suce-sur-Erdre", "Conne-de-Labarde", "a Chatte", "de Chatte", "sur-Chiers"),
    *(
        "Asse-le-Berenger",
        "Asse-le-Boisne",
        "Asse-le-Riboul",
        "Cons-la-Grandville",
        "Cons-Sainte-Colombe",
        "Putte",
    ),
)
MISSING_FRENCH_WORDS = (
    *("ntm", "batard", "salopard", "bougnoule", "youpin", "tarlouze", "tafiole", "petasse", "nazi"),
)


# Digits that do not stand for a letter inside a word: prices, card numbers and suffixes such as "Name42".
NUMBER_PATTERN = re.compile(r"(?<![A-Za-z])\d+|\d+(?![A-Za-z])|_")


class ObjectionableTextError(InvalidRequestError):
    code = "objectionable_text"


def create_word_filter() -> Filter:
    listed_words = [anyascii(word) for word in (*dictionary.get_words("french"), *MISSING_FRENCH_WORDS)]
    french_words = [word for word in listed_words if word not in ORDINARY_WORDS]
    return Filter(
        {
            "languages": ["english"],
            "custom_words": [*french_words, *(f"{word}s" for word in french_words)],
            "ignore_words": list(ORDINARY_WORDS),
            "whitelist": list(PLACE_NAMES),
            "detect_leetspeak": True,
            "leetspeak_level": "basic",
        }
    )


WORD_FILTER = create_word_filter()


def ensure_acceptable_text(text: str) -> None:
    # The library takes an accented letter for a word boundary, and would find a word inside "Mâcon".
    if WORD_FILTER.is_profane(NUMBER_PATTERN.sub(" ", anyascii(text))):
        raise ObjectionableTextError("The text contains an objectionable word")
