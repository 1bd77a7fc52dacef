"""Refuses insults, slurs and sexual terms in French and English, using the glin-profanity word lists."""

import asyncio
import re
import tomllib
from pathlib import Path

from anyascii import anyascii
from glin_profanity import Filter
from glin_profanity.data.dictionary import dictionary

from arrivage.core.errors import InvalidRequestError

WORD_LISTS_PATH = Path(__file__).with_name("word_lists.toml")

LOOKALIKE_PATTERN = re.compile(r"(?<=[A-Za-z])[0134@$]+(?=[A-Za-z])")
LETTERS_BY_LOOKALIKE = str.maketrans("0134@$", "oieaas")
# Display names join words with digits, underscores and capitals: "Name42", "two_words", "TwoWords".
WORD_BOUNDARY_PATTERN = re.compile(r"[\d_]+|(?<=[a-z])(?=[A-Z][a-z])")


class ObjectionableTextError(InvalidRequestError):
    code = "objectionable_text"


def create_word_filter() -> Filter:
    word_lists = tomllib.loads(WORD_LISTS_PATH.read_text(encoding="utf-8"))
    listed_words = {anyascii(word) for word in dictionary.get_words("french")}
    listed_words.update(word for word in dictionary.get_words("english") if word.isascii())
    words = listed_words.difference(word_lists["ordinary_words"]).union(word_lists["missing_words"])
    return Filter(
        {
            "custom_words": sorted(words | {f"{word}s" for word in words}),
            "ignore_words": word_lists["ordinary_words"],
            "whitelist": word_lists["ordinary_phrases"],
            # The library's leetspeak mode also merges double letters, and so refuses "baisser" and "succès".
            "detect_leetspeak": False,
        }
    )


WORD_FILTER = create_word_filter()


def normalize_spelling(text: str) -> str:
    """The library takes an accented letter for a word boundary, and would find a word inside "Mâcon"."""
    # A longer transliteration is the name of an emoji or a symbol, not a letter.
    text = "".join(letters if len(letters) <= 2 else " " for letters in map(anyascii, text))
    text = LOOKALIKE_PATTERN.sub(lambda match: match[0].translate(LETTERS_BY_LOOKALIKE), text)
    return WORD_BOUNDARY_PATTERN.sub(" ", text)


def is_objectionable(text: str) -> bool:
    return WORD_FILTER.is_profane(normalize_spelling(text))


async def ensure_acceptable_text(text: str) -> None:
    # A message of the maximum length would block the event loop for tens of milliseconds.
    if await asyncio.to_thread(is_objectionable, text):
        raise ObjectionableTextError("The text contains an objectionable word")
