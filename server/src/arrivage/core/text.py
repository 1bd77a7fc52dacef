import re

from anyascii import anyascii

NON_ALPHANUMERIC_PATTERN = re.compile(r"[^a-z0-9]+")


def normalize_text(text: str) -> str:
    """Lower-case ASCII words separated by single spaces, for comparisons that ignore accents."""
    return NON_ALPHANUMERIC_PATTERN.sub(" ", anyascii(text).lower()).strip()
