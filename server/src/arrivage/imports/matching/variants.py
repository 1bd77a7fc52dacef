"""Maps the open-ended variant labels of other apps to the variants of a card."""

import re
from collections.abc import Iterable, Sequence
from functools import lru_cache

from arrivage.binder.schemas import MAX_VARIANT_LENGTH
from arrivage.cards.catalogue import CatalogueVariant
from arrivage.core.text import normalize_text

CAMEL_CASE_PATTERN = re.compile(r"(?<=[a-z])(?=[A-Z])")
# Other tags, such as "(Full Art)" or "(Secret)", describe the card that the number already identifies.
VARIANT_TAG_PATTERN = re.compile(
    r"holo|reverse|ball|pattern|stamp|[eé]dition|\b[eé]d ?1\b|shadowless|1999|staff|pre-?release|calendar"
    r"|league|prize pack|trick or trade|jumbo|center|exclusive\b",
    re.IGNORECASE,
)
SYNONYMS = (
    (re.compile(r"\b(first edition|1e?re( edition)?|edition 1|ed ?1|1st ed)\b"), "1st edition"),
    (re.compile(r"\b(poke|master|dusk|love|quick|friend|great) ball\b"), r"\1ball"),
    (re.compile(r"\bnon (holo|foil|reverse)\w*"), "normal"),
    (re.compile(r"\b(rev|rh|inversee?)\b"), "reverse"),
    (re.compile(r"\b(holofoil|foil|holographique|holographic|brillante)\b"), "holo"),
    (re.compile(r"\bprerelease\b"), "pre release"),
    (re.compile(r"\bcheeks\b"), "cheek"),
    (re.compile(r"\bprize pack( series)?( cards)?\b"), "player rewards program"),
    (re.compile(r"\bholiday calendar\b"), "snowflake"),
    (re.compile(r"\bpokemon league\b|\bleague championship cards\b"), "league"),
    (re.compile(r"\bsans ombre\b"), "shadowless"),
    (re.compile(r"\bnormale\b"), "normal"),
    (
        re.compile(
            r"\b(standard|regular|unlimited|illimitee?|edition 2|2e(me)? edition|pattern|symbol|promo"
            r"|common|(ultra |secret )?rare|full art|alt art|alternative|stamp|stamped)\b"
        ),
        "",
    ),
)
FINISHES = frozenset({"normal", "holo", "reverse"})


@lru_cache(maxsize=4096)
def split_label(label: str) -> frozenset[str]:
    text = normalize_text(CAMEL_CASE_PATTERN.sub(" ", label))
    for pattern, replacement in SYNONYMS:
        text = pattern.sub(replacement, text)
    return frozenset(text.split())


def combine_labels(label: str, tags: Iterable[str]) -> str:
    return " · ".join(filter(None, (label, *filter(VARIANT_TAG_PATTERN.search, tags))))


def find_labelled_variant(label: str, variants: Sequence[CatalogueVariant]) -> str | None:
    return next((item.key for item in variants if label in (item.key, item.label_fr, item.label_en)), None)


def resolve_verbatim_variant(label: str, variants: Sequence[CatalogueVariant]) -> str:
    return find_labelled_variant(label, variants) or label[:MAX_VARIANT_LENGTH] or variants[0].key


def resolve_variant(label: str, variants: Sequence[CatalogueVariant]) -> str:
    """Return the key of the plainest variant that has all of the label's qualifiers, or else the label."""
    if key := find_labelled_variant(label, variants):
        return key
    words = split_label(label)
    qualifiers = words - FINISHES
    # The label has a stamp and does not say which.
    if not qualifiers and "stamp" in label.lower():
        return label[:MAX_VARIANT_LENGTH]
    if not words:
        return variants[0].key
    # Apps disagree on the finish: a holo is "Normal" in some, and a Poké Ball reverse is a "Holo" in others.
    finish = next((finish for finish in ("reverse", "holo", "normal") if finish in words), None)
    candidates = []
    for variant in variants:
        variant_words = split_label(variant.key)
        is_finish_compatible = ("reverse" in variant_words) == (finish == "reverse")
        if qualifiers <= variant_words and (is_finish_compatible or qualifiers):
            extra_count = len(variant_words - FINISHES - qualifiers)
            candidates.append(
                ((not is_finish_compatible, extra_count, finish not in variant_words), variant.key)
            )
    return (
        min(candidates, key=lambda candidate: candidate[0])[1] if candidates else label[:MAX_VARIANT_LENGTH]
    )
