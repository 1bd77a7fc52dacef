"""Builds `Restock` items in two queries, whatever their number."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, Select, Uuid, and_, any_, bindparam, case, func, select

from arrivage.core.database import fetch_dicts
from arrivage.core.errors import NotFoundError
from arrivage.core.unit_of_work import UnitOfWork
from arrivage.prices.models import PriceSighting
from arrivage.products.models import Product
from arrivage.products.money import compute_gap_percent
from arrivage.products.service import PRODUCT_SUMMARY_COLUMNS
from arrivage.restocks.models import MERGE_WINDOW, RestockProduct, RestockReport, RestockVote
from arrivage.restocks.schemas import Restock, VoteKind
from arrivage.restocks.urls import get_visible_url
from arrivage.stores.models import Store
from arrivage.stores.proximity import ORIGIN_DISTANCE_KM, build_origin_parameters
from arrivage.stores.schemas import NearbyStore
from arrivage.stores.service import STORE_SUMMARY_COLUMNS
from arrivage.users.models import User


class ReportNotFoundError(NotFoundError):
    code = "report_not_found"


# The statements are built once: on the feed, building them would cost more than running them.
VIEWER_ID = bindparam("viewer_id", type_=Uuid)
REPORT_IDS = any_(bindparam("report_ids", type_=ARRAY(Uuid)))

OWN_VOTE = (
    select(
        case(
            (RestockVote.sold_out_at.is_not(None), VoteKind.SOLD_OUT.value),
            (RestockVote.confirmed_at.is_not(None), VoteKind.CONFIRMED.value),
        )
    )
    .where(RestockVote.report_id == RestockReport.id, RestockVote.user_id == VIEWER_ID)
    .scalar_subquery()
)

SELECT_VISIBLE_REPORTS = (
    select(
        RestockReport.id,
        RestockReport.level,
        RestockReport.purchase_mode,
        RestockReport.url,
        RestockReport.url_status,
        RestockReport.created_at,
        RestockReport.expires_at,
        RestockReport.confirmation_count,
        RestockReport.last_confirmed_at,
        RestockReport.sold_out,
        func.coalesce(RestockReport.reporter_id == VIEWER_ID, False).label("is_own"),
        OWN_VOTE.label("own_vote"),
        Store.url.label("store_link"),
        ORIGIN_DISTANCE_KM.label("store_distance_km"),
        *(column.label(f"store_{column.key}") for column in STORE_SUMMARY_COLUMNS),
    )
    .join_from(RestockReport, Store)
    .where(RestockReport.hidden_at.is_(None))
)
SELECT_REPORTS_BY_ID = SELECT_VISIBLE_REPORTS.where(RestockReport.id == REPORT_IDS)
STORE_LABELS = {name: f"store_{name}" for name in NearbyStore.model_fields}

LATEST_PRICE = (
    select(PriceSighting.price_eur)
    .where(
        PriceSighting.store_id == RestockReport.store_id,
        PriceSighting.product_id == RestockProduct.product_id,
        PriceSighting.created_at.between(RestockReport.created_at - MERGE_WINDOW, RestockReport.expires_at),
        PriceSighting.hidden_at.is_(None),
    )
    .order_by(PriceSighting.created_at.desc())
    .limit(1)
    .scalar_subquery()
)

SELECT_PRODUCTS = (
    select(RestockProduct.report_id, LATEST_PRICE.label("price_eur"), *PRODUCT_SUMMARY_COLUMNS)
    .join_from(RestockReport, RestockProduct)
    .join(Product)
    .where(RestockReport.id == REPORT_IDS)
    .order_by(RestockProduct.sort_index)
)

IS_REPORT_ACTIVE = and_(
    ~RestockReport.expired, RestockReport.expires_at > bindparam("now"), RestockReport.hidden_at.is_(None)
)


async def fetch_restocks(
    work: UnitOfWork, statement: Select[*tuple[Any, ...]], viewer: User | None, **parameters: Any
) -> list[Restock]:
    """Run `statement`, which narrows `SELECT_VISIBLE_REPORTS`, with its bind `parameters`."""
    viewer_parameters = {
        "viewer_id": viewer and viewer.id,
        **build_origin_parameters(viewer.home if viewer else None),
    }
    rows = await fetch_dicts(work.session, statement, viewer_parameters | parameters)
    if not rows:
        return []
    products_by_report_id = await _fetch_products(work, [row["id"] for row in rows])
    return [_build_restock(row, products_by_report_id[row["id"]]) for row in rows]


async def get_restocks(
    work: UnitOfWork, report_ids: Collection[UUID], viewer: User | None = None
) -> dict[UUID, Restock]:
    """The reports that are not hidden. Without `viewer`, the distance and the own vote are null."""
    restocks = await fetch_restocks(work, SELECT_REPORTS_BY_ID, viewer, report_ids=list(report_ids))
    return {restock.id: restock for restock in restocks}


async def get_restock(work: UnitOfWork, report_id: UUID, viewer: User | None = None) -> Restock:
    restocks = await get_restocks(work, [report_id], viewer)
    if report_id not in restocks:
        raise ReportNotFoundError(f"Report {report_id} does not exist")
    return restocks[report_id]


async def _fetch_products(work: UnitOfWork, report_ids: Sequence[UUID]) -> dict[UUID, list[dict[str, Any]]]:
    products_by_report_id = defaultdict(list)
    for row in await fetch_dicts(work.session, SELECT_PRODUCTS, {"report_ids": report_ids}):
        row["gap_percent"] = compute_gap_percent(row["price_eur"], row["rrp_eur"])
        products_by_report_id[row["report_id"]].append(row)
    return products_by_report_id


def _build_restock(row: dict[str, Any], products: list[dict[str, Any]]) -> Restock:
    url = get_visible_url(
        row["url"], row["url_status"], row["store_link"], store_url_verified=row["store_url_verified"]
    )
    store = {name: row[label] for name, label in STORE_LABELS.items()}
    return Restock.model_validate({**row, "url": url, "store": store, "products": products})
