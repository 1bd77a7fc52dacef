"""The conditions that the feed and the map share."""

from typing import NamedTuple, Self

from sqlalchemy import ColumnElement, any_, bindparam, exists, func, select

from arrivage.products.models import Product, ProductType
from arrivage.restocks.items import VIEWER_ID
from arrivage.restocks.models import RestockProduct, RestockReport
from arrivage.restocks.schemas import RestockFilters
from arrivage.stores.models import Store, StoreFollow, StoreKind

IS_IN_BOUNDS = Store.lat.between(bindparam("south"), bindparam("north")) & Store.lng.between(
    bindparam("west"), bindparam("east")
)
FOLLOWED_STORE_IDS = select(StoreFollow.store_id).where(StoreFollow.user_id == VIEWER_ID)


class FilterKey(NamedTuple):
    """A hashable `RestockFilters`, so that the statements built from it can be cached."""

    product_types: frozenset[ProductType]
    store_kinds: frozenset[StoreKind]
    followed_only: bool

    @classmethod
    def from_filters(cls, filters: RestockFilters) -> Self:
        return cls(frozenset(filters.product_types), frozenset(filters.store_kinds), filters.followed_only)


def build_report_conditions(filters: FilterKey) -> list[ColumnElement[bool]]:
    if not filters.product_types:
        return []
    product_ids = select(Product.id).where(Product.type.in_(filters.product_types))
    # IS TRUE keeps this a hashed subplan; as a join, it reads the products once per report.
    has_type = RestockProduct.product_id.in_(product_ids).is_(True)
    return [exists().where(RestockProduct.report_id == RestockReport.id, has_type)]


def build_store_conditions(filters: FilterKey) -> list[ColumnElement[bool]]:
    conditions: list[ColumnElement[bool]] = []
    if filters.store_kinds:
        conditions.append(Store.kind.in_(filters.store_kinds))
    if filters.followed_only:
        # An array makes the planner start from these few stores.
        conditions.append(Store.id == any_(func.array(FOLLOWED_STORE_IDS.scalar_subquery())))
    return conditions
