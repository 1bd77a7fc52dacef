"""The filters of the feed and the map, by the name of their query field, whose value they bind.

A statement depends only on which filters are set, so each combination is built once.
"""

from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Select,
    Text,
    any_,
    bindparam,
    func,
    select,
)

from arrivage.core.database import match_any_parameter
from arrivage.products.models import Product
from arrivage.restocks.items import VIEWER_ID
from arrivage.restocks.models import RestockProduct, RestockReport
from arrivage.restocks.schemas import Channel, RestockFilters
from arrivage.stores.models import Store, StoreFollow, StoreKind

Condition = ColumnElement[bool]


def build_lookup_condition(statement: Select[UUID]) -> Condition:
    """EXISTS as one index lookup per row. Without OFFSET, PostgreSQL may hash the whole table instead."""
    return statement.offset(0).exists()


PRODUCTS_OF_REPORT = select(RestockProduct.product_id).where(RestockProduct.report_id == RestockReport.id)
FOLLOWED_STORE_IDS = select(StoreFollow.store_id).where(StoreFollow.user_id == VIEWER_ID)
# An array makes the planner start from these few stores.
IS_FOLLOWED = Store.id == any_(func.array(FOLLOWED_STORE_IDS.scalar_subquery()))
PRODUCT_IDS_OF_TYPES = select(Product.id).where(match_any_parameter(Product.type, "product_types"))

STORE_FILTERS: dict[str, Condition] = {
    "store_kinds": match_any_parameter(Store.kind, "store_kinds"),
    "followed_only": IS_FOLLOWED,
    "channel": (Store.kind == StoreKind.ONLINE) == (bindparam("channel", type_=Text) == Channel.ONLINE),
}
REPORT_FILTERS: dict[str, Condition] = {
    "purchase_modes": match_any_parameter(RestockReport.purchase_mode, "purchase_modes"),
    # IS TRUE keeps this a hashed subplan; as a join, it reads the products once per report.
    "product_types": build_lookup_condition(
        PRODUCTS_OF_REPORT.where(RestockProduct.product_id.in_(PRODUCT_IDS_OF_TYPES).is_(True))
    ),
    "product_id": build_lookup_condition(
        PRODUCTS_OF_REPORT.where(RestockProduct.product_id == bindparam("product_id"))
    ),
}


def get_filter_values(query: RestockFilters) -> dict[str, Any]:
    """The bind parameters of the filters that `query` sets."""
    return {
        name: value for name, value in query if value and (name in STORE_FILTERS or name in REPORT_FILTERS)
    }


def select_conditions(filters: dict[str, Condition], filter_names: frozenset[str]) -> list[Condition]:
    return [condition for name, condition in filters.items() if name in filter_names]
