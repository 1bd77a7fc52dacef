"""Turns TCGdex variants into rows: a key, two labels, and the Cardmarket prices that apply."""

from dataclasses import dataclass
from typing import Any

from arrivage.cards.models import PriceSeries
from arrivage.cards.tcgdex import SourceCard, SourceVariant
from arrivage.core.text import normalize_text

KEY_SEPARATOR = "+"
REVERSE = "reverse"
FIRST_EDITION = "1st-edition"
# These describe the ordinary print.
IMPLIED_QUALIFIERS = {"standard", "unlimited", "illimité"}
SHARED_LABELS = {"pokeball": "Poké Ball", "masterball": "Master Ball"}
FRENCH_LABELS = SHARED_LABELS | {"normal": "Normale"}


@dataclass
class Variant:
    parts: list[str]
    label_fr: str
    label_en: str
    cardmarket_id: int | None

    @property
    def is_plain(self) -> bool:
        return len(self.parts) == 1

    @property
    def is_reverse(self) -> bool:
        return self.parts[0] == REVERSE


def list_terms(source: SourceVariant) -> list[str]:
    qualifiers = (source.subtype, source.foil, *source.stamp, source.size)
    return [source.type, *(term for term in qualifiers if term and term.lower() not in IMPLIED_QUALIFIERS)]


def build_key_part(term: str) -> str:
    return normalize_text(term).replace(" ", "-")


def build_label(source: SourceVariant, known_labels: dict[str, str]) -> str:
    labels = []
    for term in list_terms(source):
        # An untranslated term is a slug, such as "pokemon-center".
        text = term.replace("-", " ") if term.islower() else term
        labels.append(known_labels.get(build_key_part(term), text[:1].upper() + text[1:]))
    return " · ".join(labels)


def select_price_series(variant: Variant, variants: list[Variant]) -> PriceSeries | None:
    """A product has one regular and one reverse price, each for the least qualified of its variants."""
    if variant.cardmarket_id is None:
        return None
    siblings = [other for other in variants if other.cardmarket_id == variant.cardmarket_id]
    if FIRST_EDITION in variant.parts and any(FIRST_EDITION not in other.parts for other in siblings):
        return None
    if any(
        other.is_reverse == variant.is_reverse and len(other.parts) < len(variant.parts) for other in siblings
    ):
        return None
    if not variant.is_reverse:
        return PriceSeries.REGULAR
    return PriceSeries.REVERSE if variant.is_plain or len(siblings) > 1 else PriceSeries.REVERSE_OR_REGULAR


def build_variant_rows(english: SourceCard, french: SourceCard) -> list[dict[str, Any]]:
    english_sources = english.variants_detailed or [SourceVariant(type="normal")]
    has_translations = len(french.variants_detailed) == len(english_sources)
    french_sources = french.variants_detailed if has_translations else english_sources
    variants_by_key: dict[str, Variant] = {}
    for english_source, french_source in zip(english_sources, french_sources, strict=True):
        variant = Variant(
            parts=[build_key_part(term) for term in list_terms(english_source)],
            label_fr=build_label(french_source, FRENCH_LABELS),
            label_en=build_label(english_source, SHARED_LABELS),
            cardmarket_id=english_source.third_party.cardmarket,
        )
        if variant.is_plain and variant.cardmarket_id is None:
            variant.cardmarket_id = english.third_party.cardmarket
        variants_by_key.setdefault(KEY_SEPARATOR.join(variant.parts), variant)
    variants = sorted(variants_by_key.values(), key=lambda variant: (len(variant.parts), variant.is_reverse))
    if FIRST_EDITION not in variants[0].parts and not any(variant.cardmarket_id for variant in variants):
        variants[0].cardmarket_id = english.third_party.cardmarket
    return [
        {
            "card_id": english.id,
            "key": KEY_SEPARATOR.join(variant.parts),
            "position": position,
            "label_fr": variant.label_fr,
            "label_en": variant.label_en,
            "cardmarket_id": variant.cardmarket_id,
            "price_series": select_price_series(variant, variants),
        }
        for position, variant in enumerate(variants)
    ]
