from datetime import date
from decimal import Decimal

from arrivage.cards.models import Card, CardSet, CardVariant

VALUE_DATE = date(2027, 1, 1)


def build_card_set(**fields):
    defaults = {
        "id": "sv03.5",
        "name_fr": "151",
        "name_en": "151",
        "series_id": "sv",
        "series_name_fr": "Écarlate et Violet",
        "series_name_en": "Scarlet & Violet",
        "official_card_count": 165,
        "card_count": 207,
        "release_date": date(2023, 9, 22),
    }
    return CardSet(**defaults | fields)


def build_variant(key="normal", value_eur=None, **fields):
    defaults = {
        "key": key,
        "label_fr": key.capitalize(),
        "label_en": key.capitalize(),
        "value_eur": value_eur and Decimal(value_eur),
        "value_date": value_eur and VALUE_DATE,
    }
    return CardVariant(**defaults | fields)


def build_card(number="025", set_id="sv03.5", variants=None, **fields):
    """A card with the id `{set_id}-{number}`, saved with its variants. Save its set first."""
    variants = variants or [build_variant()]
    for position, variant in enumerate(variants):
        variant.position = position
    name = fields.get("name_fr", "Pikachu")
    defaults = {
        "id": f"{set_id}-{number}",
        "set_id": set_id,
        "number": number,
        "position": int(number) if number.isdigit() else 0,
        "name_fr": name,
        "name_en": name,
        "variants": variants,
    }
    return Card(**defaults | fields)
