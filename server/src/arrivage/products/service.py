from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select

from arrivage.core.errors import NotFoundError
from arrivage.core.unit_of_work import UnitOfWork
from arrivage.products.models import Product
from arrivage.products.schemas import CatalogueProduct, ProductSummary

PRODUCT_SUMMARY_COLUMNS = tuple(getattr(Product, name) for name in ProductSummary.model_fields)
CATALOGUE_COLUMNS = tuple(getattr(Product, name) for name in CatalogueProduct.model_fields)


class ProductNotFoundError(NotFoundError):
    code = "product_not_found"


async def get_products(work: UnitOfWork, product_ids: Collection[UUID]) -> dict[UUID, Product]:
    rows = await work.session.scalars(select(Product).where(Product.id.in_(product_ids)))
    products = {product.id: product for product in rows if product.is_published}
    for product_id in product_ids:
        if product_id not in products:
            raise ProductNotFoundError(f"Product {product_id} does not exist")
    return products


async def get_product(work: UnitOfWork, product_id: UUID) -> Product:
    return (await get_products(work, [product_id]))[product_id]


async def list_products(work: UnitOfWork) -> list[CatalogueProduct]:
    rows = await work.session.execute(
        select(*CATALOGUE_COLUMNS)
        .where(Product.listed)
        .order_by(Product.release_date.desc().nulls_last(), Product.name)
    )
    return [CatalogueProduct.model_validate(row) for row in rows]
