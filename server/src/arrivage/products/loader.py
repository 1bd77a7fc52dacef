from collections import Counter
from decimal import Decimal
from pathlib import Path
from typing import Any

from sqlalchemy import or_, select

from arrivage.core.edited_fields import apply_source_values
from arrivage.core.errors import DataSourceError
from arrivage.core.resources import Resources
from arrivage.core.text import normalize_text
from arrivage.core.unit_of_work import UnitOfWork, open_unit_of_work
from arrivage.products.models import Product
from arrivage.products.sources import (
    RECOMMENDED,
    ProductRow,
    find_shipped_set,
    read_product_rows,
    read_recommended_prices,
)


def build_product_values(row: ProductRow, recommended_prices: dict[str, Decimal]) -> dict[str, Any]:
    rrp_eur = row.rrp_eur or recommended_prices.get(row.subtype)
    card_set = find_shipped_set(row.set)
    return {
        "source_key": normalize_text(row.name),
        "name": row.name,
        "type": row.type,
        "set_name": card_set["name"],
        "rrp_eur": rrp_eur,
        "rrp_estimated": rrp_eur is not None and (row.rrp_eur is None or row.price_kind != RECOMMENDED),
        "ean": row.ean,
        "release_date": row.release_date or card_set.get("released"),
        "listed": True,
    }


async def synchronize_products(work: UnitOfWork, values_by_key: dict[str, dict[str, Any]]) -> Counter[str]:
    """A product is recognised by its name, or by its EAN after a renaming, and so keeps its prices."""
    products = await work.session.scalars(
        select(Product)
        .where(or_(Product.source_key.is_not(None), Product.listed))
        .with_for_update(key_share=True)
    )
    # A product that a moderator added has no key, and takes the one of the row with its name.
    ordered_products = sorted(products, key=lambda product: product.source_key is not None)
    products_by_key = {
        product.source_key or normalize_text(product.name): product for product in ordered_products
    }
    absent_products = [product for key, product in products_by_key.items() if key not in values_by_key]
    absent_products_by_ean = {product.ean: product for product in absent_products if product.ean}

    counts: Counter[str] = Counter()
    for key, values in values_by_key.items():
        product = products_by_key.get(key) or absent_products_by_ean.pop(values["ean"], None)
        if product is None:
            work.session.add(Product(**values))
            counts["added"] += 1
        else:
            counts["updated" if apply_source_values(product, values) else "unchanged"] += 1
    for product in absent_products:
        if product.source_key is not None and product.source_key not in values_by_key:
            counts["unlisted"] += apply_source_values(product, {"listed": False})
    return counts


async def load_products(resources: Resources, source_directory: Path | None) -> str:
    recommended_prices = read_recommended_prices(source_directory)
    values_by_key: dict[str, dict[str, Any]] = {}
    for row in read_product_rows(source_directory):
        values = build_product_values(row, recommended_prices)
        if values_by_key.setdefault(values["source_key"], values) != values:
            raise DataSourceError(f"The product list has two different rows named {row.name!r}")
    async with open_unit_of_work(resources) as work:
        counts = await synchronize_products(work, values_by_key)
    return (
        f"{counts['added']} added, {counts['updated']} updated, {counts['unchanged']} unchanged, "
        f"{counts['unlisted']} unlisted"
    )
