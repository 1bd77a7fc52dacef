"""New products, and the changes that moderators make or approve."""

from typing import Any
from uuid import UUID

from sqlalchemy import select

from arrivage.core.edited_fields import apply_edited_values
from arrivage.core.errors import ConflictError
from arrivage.core.text import normalize_text
from arrivage.core.unit_of_work import UnitOfWork
from arrivage.products.models import Product
from arrivage.products.money import validate_price
from arrivage.products.schemas import NewProduct, ProductChanges
from arrivage.products.service import ProductNotFoundError

CLEARABLE_FIELDS = {"set_name", "rrp_eur", "ean"}


class ProductExistsError(ConflictError):
    code = "product_exists"


async def ensure_name_is_unused(work: UnitOfWork, name: str, product_id: UUID | None = None) -> None:
    other_names = await work.session.scalars(
        select(Product.name).where(Product.listed, Product.id != product_id)
    )
    if normalize_text(name) in map(normalize_text, other_names):
        raise ProductExistsError(f"The catalogue already has a product named {name!r}")


async def create_product(work: UnitOfWork, new_product: NewProduct, *, listed: bool = True) -> Product:
    await ensure_name_is_unused(work, new_product.name)
    # Its release date is unknown. Today's puts it among the current products, where it is looked for.
    product = Product(
        **new_product.model_dump(by_alias=False),
        release_date=work.now.date(),
        listed=listed,
        edited_fields=[],
    )
    if product.rrp_eur is not None:
        product.rrp_eur = validate_price(product.rrp_eur)
    work.session.add(product)
    await work.session.flush()
    return product


async def validate_product_changes(
    work: UnitOfWork, product: Product, changes: ProductChanges
) -> dict[str, Any]:
    """Return the column values that `changes` sets on `product`, or raise."""
    values = {
        name: value
        for name, value in changes
        if value is not None or name in CLEARABLE_FIELDS & changes.model_fields_set
    }
    if changes.name is not None or changes.listed:
        await ensure_name_is_unused(work, changes.name or product.name, product.id)
    if changes.rrp_eur is not None:
        values["rrp_eur"] = validate_price(changes.rrp_eur)
    if "rrp_eur" in values:
        values["rrp_estimated"] = False
    return values


async def update_product(work: UnitOfWork, product_id: UUID, changes: ProductChanges) -> Product:
    product = await work.session.get(
        Product, product_id, with_for_update={"key_share": True}, populate_existing=True
    )
    if product is None:
        raise ProductNotFoundError(f"Product {product_id} does not exist")
    apply_edited_values(product, await validate_product_changes(work, product, changes))
    await work.session.flush()
    return product
