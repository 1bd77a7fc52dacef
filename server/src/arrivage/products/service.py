from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select

from arrivage.core.errors import NotFoundError
from arrivage.core.unit_of_work import UnitOfWork
from arrivage.products.models import Product
from arrivage.products.schemas import ProductSummary

PRODUCT_SUMMARY_COLUMNS = tuple(getattr(Product, name) for name in ProductSummary.model_fields)


class ProductNotFoundError(NotFoundError):
    code = "product_not_found"


async def get_products(work: UnitOfWork, product_ids: Collection[UUID]) -> dict[UUID, Product]:
    rows = await work.session.scalars(select(Product).where(Product.id.in_(product_ids)))
    products = {product.id: product for product in rows}
    for product_id in product_ids:
        if product_id not in products:
            raise ProductNotFoundError(f"Product {product_id} does not exist")
    return products


async def get_product(work: UnitOfWork, product_id: UUID) -> Product:
    return (await get_products(work, [product_id]))[product_id]
