"""A part of the shipped product list, so that `arrivage data load` updates these products in place."""

from decimal import Decimal

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from arrivage.core.text import normalize_text
from arrivage.core.unit_of_work import UnitOfWork
from arrivage.products.loader import build_product_values
from arrivage.products.models import Product
from arrivage.products.sources import read_product_rows

# The RRP and whether it is an estimate. These are sample values: 50.00 EUR makes gaps easy to check.
SAMPLE_RRPS_BY_NAME = {
    "ETB Règne Delta": ("55.99", False),
    "Display Règne Delta": ("215.64", False),
    "Booster Règne Delta": ("5.99", False),
    "Tripack Règne Delta": ("17.99", False),
    "Bundle 6 boosters Règne Delta": ("35.99", False),
    "ETB 30e Anniversaire": ("55.99", True),
    "Coffret Nymphali-ex 30e Anniversaire": ("25.99", True),
    "Pokébox Amphinobi-ex 30e Anniversaire": ("24.99", True),
    "Deck Combat 30e Anniversaire": ("19.99", True),
    "ETB Nuit Noire": ("55.99", False),
    "Display Nuit Noire": ("215.64", False),
    "ETB Équilibre Parfait": ("50.00", False),
    "Bundle 6 boosters Héros Transcendants": ("35.99", False),
    "Mini-boîte Héros Transcendants": (None, False),
    "Booster Rivalités Destinées": ("5.99", False),
    "Display Aventures Ensemble": ("215.64", False),
    "ETB Évolutions Prismatiques": ("55.99", False),
    "Coffret classeur Évolutions Prismatiques": (None, False),
}


async def seed_products(work: UnitOfWork) -> None:
    """A product that a data load has already added keeps its values."""
    shipped_rows = {row.name: row for row in read_product_rows(None)}
    records = [
        build_product_values(shipped_rows[name], recommended_prices={})
        | {"rrp_eur": Decimal(rrp) if rrp else None, "rrp_estimated": is_estimate}
        for name, (rrp, is_estimate) in SAMPLE_RRPS_BY_NAME.items()
    ]
    await work.session.execute(insert(Product).on_conflict_do_nothing(), records)


async def get_sample_product(work: UnitOfWork, name: str) -> Product:
    return (await work.session.scalars(select(Product).filter_by(source_key=normalize_text(name)))).one()
