"""Real product names. The prices are sample values: the one of 50.00 EUR makes gaps easy to check."""

from datetime import date
from decimal import Decimal

from sqlalchemy import select

from arrivage.core.text import normalize_text
from arrivage.core.unit_of_work import UnitOfWork
from arrivage.products.models import Product, ProductType

RELEASE_DATES_BY_SET = {
    "Règne Delta": date(2026, 11, 6),
    "30e Anniversaire": date(2026, 9, 16),
    "Nuit Noire": date(2026, 7, 17),
    "Équilibre Parfait": date(2026, 3, 27),
    "Héros Transcendants": date(2026, 1, 30),
    "Rivalités Destinées": date(2025, 5, 30),
    "Aventures Ensemble": date(2025, 3, 28),
    "Évolutions Prismatiques": date(2025, 1, 17),
}
# Format, set, type, RRP and whether the RRP is an estimate.
PRODUCTS = (
    ("ETB", "Règne Delta", ProductType.ETB, "55.99", False),
    ("Display", "Règne Delta", ProductType.DISPLAY, "215.64", False),
    ("Booster", "Règne Delta", ProductType.BOOSTER, "5.99", False),
    ("Tripack", "Règne Delta", ProductType.BOOSTER, "17.99", False),
    ("Bundle", "Règne Delta", ProductType.BOOSTER, "35.99", False),
    ("ETB", "30e Anniversaire", ProductType.ETB, "55.99", True),
    ("Coffret Nymphali-ex", "30e Anniversaire", ProductType.BOX, "25.99", True),
    ("Pokébox Amphinobi-ex", "30e Anniversaire", ProductType.BOX, "24.99", True),
    ("Deck Combat", "30e Anniversaire", ProductType.OTHER, "19.99", True),
    ("ETB", "Nuit Noire", ProductType.ETB, "55.99", False),
    ("Display", "Nuit Noire", ProductType.DISPLAY, "215.64", False),
    ("ETB", "Équilibre Parfait", ProductType.ETB, "50.00", False),
    ("Bundle", "Héros Transcendants", ProductType.BOOSTER, "35.99", False),
    ("Mini-boîte", "Héros Transcendants", ProductType.BOX, None, False),
    ("Booster", "Rivalités Destinées", ProductType.BOOSTER, "5.99", False),
    ("Display", "Aventures Ensemble", ProductType.DISPLAY, "215.64", False),
    ("ETB", "Évolutions Prismatiques", ProductType.ETB, "55.99", False),
    ("Collection classeur", "Évolutions Prismatiques", ProductType.BOX, None, False),
)


async def seed_products(work: UnitOfWork) -> None:
    for format_name, set_name, product_type, rrp, is_estimate in PRODUCTS:
        name = f"{format_name} {set_name}"
        work.session.add(
            Product(
                source_key=normalize_text(name),
                name=name,
                type=product_type,
                set_name=set_name,
                rrp_eur=Decimal(rrp) if rrp else None,
                rrp_estimated=is_estimate,
                release_date=RELEASE_DATES_BY_SET[set_name],
            )
        )


async def get_sample_product(work: UnitOfWork, name: str) -> Product:
    return (await work.session.scalars(select(Product).filter_by(name=name))).one()
