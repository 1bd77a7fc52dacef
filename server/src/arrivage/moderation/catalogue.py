"""A moderator's direct access to stores and products."""

from typing import Any
from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.dialects.postgresql import aggregate_order_by

from arrivage.core.unit_of_work import UnitOfWork
from arrivage.moderation.audit import AuditTarget, list_changes, read_values, record_action
from arrivage.moderation.models import AuditAction, AuditSubject
from arrivage.moderation.restrictions import lock_row
from arrivage.moderation.schemas import (
    ModeratedPrice,
    ModeratedReport,
    ModeratedStore,
    StoreContent,
    StoreSearchResult,
)
from arrivage.prices.models import PriceSighting
from arrivage.products.editing import create_product, update_product
from arrivage.products.models import Product
from arrivage.products.schemas import NewProduct, ProductChanges
from arrivage.restocks.models import RestockProduct, RestockReport
from arrivage.stores.editing import update_store
from arrivage.stores.models import Store, StoreStatus
from arrivage.stores.schemas import StoreChanges
from arrivage.stores.search import search_stores
from arrivage.stores.service import StoreNotFoundError, list_nearby_stores
from arrivage.users.models import User

MAX_STORE_COUNT = 25
MAX_REPORT_COUNT = 10
MAX_PRICE_COUNT = 50


def select_reports() -> Select[*tuple[Any, ...]]:
    """The columns of `ModeratedReport`, hidden reports included."""
    product_names = (
        select(func.array_agg(aggregate_order_by(Product.name, RestockProduct.sort_index)))
        .join_from(RestockProduct, Product)
        .where(RestockProduct.report_id == RestockReport.id)
    )
    return select(
        *RestockReport.__table__.columns, Store.name.label("store_name"), product_names.label("product_names")
    ).join_from(RestockReport, Store)


async def find_stores(work: UnitOfWork, moderator: User, query: str) -> list[StoreSearchResult]:
    """Active and closed stores that match `query`, or the nearest active ones if it is blank."""
    if query.strip():
        statuses = (StoreStatus.ACTIVE, StoreStatus.CLOSED)
        stores = await search_stores(work, query, moderator.home, MAX_STORE_COUNT, statuses)
    else:
        stores = (await list_nearby_stores(work, moderator.home))[:MAX_STORE_COUNT]
    rows = await work.session.execute(
        select(Store.id, Store.status).where(Store.id.in_([store.id for store in stores]))
    )
    statuses_by_id = dict(rows.all())
    return [StoreSearchResult(**dict(store), status=statuses_by_id[store.id]) for store in stores]


async def get_store_content(work: UnitOfWork, store_id: UUID) -> StoreContent:
    store = await work.session.get(Store, store_id)
    if store is None:
        raise StoreNotFoundError(f"Store {store_id} does not exist")
    reports = await work.session.execute(
        select_reports()
        .where(RestockReport.store_id == store_id)
        .order_by(RestockReport.created_at.desc(), RestockReport.id)
        .limit(MAX_REPORT_COUNT)
    )
    prices = await work.session.execute(
        select(*PriceSighting.__table__.columns, Product.name.label("product_name"))
        .join_from(PriceSighting, Product)
        .where(PriceSighting.store_id == store_id)
        .order_by(PriceSighting.created_at.desc(), PriceSighting.id)
        .limit(MAX_PRICE_COUNT)
    )
    return StoreContent(
        store=ModeratedStore.model_validate(store),
        reports=[ModeratedReport.model_validate(row) for row in reports],
        prices=[ModeratedPrice.model_validate(row) for row in prices],
    )


async def edit_store(work: UnitOfWork, moderator: User, store_id: UUID, changes: StoreChanges) -> Store:
    previous_values = read_values(await lock_row(work, Store, store_id))
    store = await update_store(work, store_id, changes)
    target = AuditTarget(
        AuditSubject.STORE, store.id, store.name, changes=list_changes(previous_values, store)
    )
    record_action(work, moderator, AuditAction.UPDATED, target)
    return store


async def add_product(work: UnitOfWork, moderator: User, new_product: NewProduct) -> Product:
    product = await create_product(work, new_product)
    record_action(
        work, moderator, AuditAction.CREATED, AuditTarget(AuditSubject.PRODUCT, product.id, product.name)
    )
    return product


async def edit_product(
    work: UnitOfWork, moderator: User, product_id: UUID, changes: ProductChanges
) -> Product:
    previous_values = read_values(await lock_row(work, Product, product_id))
    product = await update_product(work, product_id, changes)
    target = AuditTarget(
        AuditSubject.PRODUCT, product.id, product.name, changes=list_changes(previous_values, product)
    )
    record_action(work, moderator, AuditAction.UPDATED, target)
    return product
