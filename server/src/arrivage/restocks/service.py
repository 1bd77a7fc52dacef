from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert

from arrivage.core.errors import ConflictError, InvalidRequestError
from arrivage.core.rate_limits import RateLimit, consume_rate_limit
from arrivage.core.unit_of_work import UnitOfWork
from arrivage.prices.service import record_sightings
from arrivage.products.service import get_products
from arrivage.restocks.items import IS_REPORT_ACTIVE, get_restock, get_restocks
from arrivage.restocks.models import (
    MERGE_WINDOW,
    REPORT_LIFETIME,
    PurchaseMode,
    RestockProduct,
    RestockReport,
    RestockVote,
    UrlStatus,
)
from arrivage.restocks.schemas import (
    FeedAddedEvent,
    FeedRemovedEvent,
    NewReport,
    ReportResult,
    ReportUpdate,
    VoteKind,
)
from arrivage.restocks.urls import is_on_verified_domain
from arrivage.restocks.votes import apply_votes
from arrivage.stores.models import Store, StoreKind
from arrivage.stores.service import get_active_store
from arrivage.users.models import User

MAX_ALERT_DELAY = timedelta(hours=1)
REPORT_RATE_LIMIT = RateLimit("restock reports", max_count=20, window=timedelta(hours=1))


class ReportTooLateError(InvalidRequestError):
    code = "report_too_late"


class PurchaseModeRequiredError(InvalidRequestError):
    code = "purchase_mode_required"


class PurchaseModeNotAllowedError(InvalidRequestError):
    code = "purchase_mode_not_allowed"


async def submit_report(work: UnitOfWork, user: User, body: NewReport) -> ReportResult:
    """Confirm the reports that already have some of the products, and create one for the others."""
    created_at = min(body.created_at or work.now, work.now)
    if work.now - created_at > REPORT_LIFETIME:
        raise ReportTooLateError(f"createdAt is more than {REPORT_LIFETIME} ago")
    store = await get_active_store(work, body.store_id)
    _validate_purchase_mode(store, body.purchase_mode)
    product_ids = [product.product_id for product in body.products]
    await get_products(work, product_ids)
    await consume_rate_limit(work, REPORT_RATE_LIMIT, user.id)
    await record_sightings(
        work,
        reporter_id=user.id,
        store_id=store.id,
        prices_by_product_id={
            product.product_id: product.price_eur
            for product in body.products
            if product.price_eur is not None
        },
        created_at=created_at,
    )

    # The store's row lock serialises its reports, so that concurrent duplicates see each other.
    await work.session.execute(select(Store.id).filter_by(id=store.id).with_for_update(key_share=True))
    duplicates = await _lock_duplicates(work, body, product_ids, created_at)
    confirmed = {}
    if confirmed_reports := list(dict.fromkeys(duplicates.values())):
        await apply_votes(work, confirmed_reports, user.id, VoteKind.CONFIRMED, created_at)
        confirmed = await get_restocks(work, [report.id for report in confirmed_reports], user)

    created = None
    if new_product_ids := [product_id for product_id in product_ids if product_id not in duplicates]:
        report_id = await _create_report(work, user, store, body, new_product_ids, created_at)
        created = await get_restock(work, report_id, user)
    return ReportResult(created=created, confirmed=list(confirmed.values()))


async def update_report(work: UnitOfWork, report: RestockReport, change: ReportUpdate) -> None:
    """Apply a moderator's `change`. A URL that a moderator sets is approved."""
    if change.purchase_mode is not None:
        _validate_purchase_mode(await work.session.get_one(Store, report.store_id), change.purchase_mode)
        report.purchase_mode = change.purchase_mode
    if change.level is not None:
        report.level = change.level
    if change.url is not None:
        report.url, report.url_status = str(change.url), UrlStatus.APPROVED


async def set_report_hidden(work: UnitOfWork, report: RestockReport, *, hidden: bool) -> None:
    """Hide or restore `report`, in the open feeds too."""
    report.hidden_at = work.now if hidden else None
    await work.session.flush()
    if hidden:
        work.broadcast_event(FeedRemovedEvent(id=report.id))
    elif report.expires_at > work.now:
        work.broadcast_event(FeedAddedEvent(restock=await get_restock(work, report.id)))


async def expire_reports(work: UnitOfWork) -> None:
    """Take expired reports out of the feed's index, and delete their votes, which show where users were."""
    expired_reports = (
        update(RestockReport)
        .where(~RestockReport.expired, RestockReport.expires_at <= work.now)
        .values(expired=True)
        .returning(RestockReport.id)
        .cte()
    )
    await work.session.execute(delete(RestockVote).where(RestockVote.report_id.in_(select(expired_reports))))


def _validate_purchase_mode(store: Store, purchase_mode: PurchaseMode | None) -> None:
    if store.kind is StoreKind.ONLINE and purchase_mode is None:
        raise PurchaseModeRequiredError("purchaseMode is required for an online retailer")
    if store.kind is not StoreKind.ONLINE and purchase_mode is not None:
        raise PurchaseModeNotAllowedError("purchaseMode is for an online retailer only")


async def _lock_duplicates(
    work: UnitOfWork, body: NewReport, product_ids: list[UUID], created_at: datetime
) -> dict[UUID, RestockReport]:
    """Map each product that is already reported to its newest report."""
    rows = await work.session.execute(
        select(RestockProduct.product_id, RestockReport)
        .join(RestockReport)
        .where(
            IS_REPORT_ACTIVE,
            ~RestockReport.sold_out,
            RestockReport.store_id == body.store_id,
            RestockReport.purchase_mode.is_not_distinct_from(body.purchase_mode),
            # A queued report can be older than the one that it duplicates.
            RestockReport.created_at.between(created_at - MERGE_WINDOW, created_at + MERGE_WINDOW),
            RestockProduct.product_id.in_(product_ids),
        )
        .order_by(RestockReport.created_at)
        .with_for_update(of=RestockReport, key_share=True),
        {"now": work.now},
    )
    return dict(rows.all())


def _get_url_status(url: str | None, store: Store) -> UrlStatus | None:
    if url is None:
        return None
    if is_on_verified_domain(url, store.url, store_url_verified=store.url_verified):
        return UrlStatus.STORE_DOMAIN
    return UrlStatus.PENDING


async def _create_report(
    work: UnitOfWork, user: User, store: Store, body: NewReport, product_ids: list[UUID], created_at: datetime
) -> UUID:
    url = str(body.url) if body.url else None
    sends_alerts = work.now - created_at <= MAX_ALERT_DELAY
    report_id = await work.session.scalar(
        insert(RestockReport)
        .values(
            id=body.id or uuid4(),
            store_id=store.id,
            reporter_id=user.id,
            level=body.level,
            purchase_mode=body.purchase_mode,
            url=url,
            url_status=_get_url_status(url, store),
            created_at=created_at,
            expires_at=created_at + REPORT_LIFETIME,
            alerts_dispatched_at=None if sends_alerts else work.now,
        )
        .on_conflict_do_nothing()
        .returning(RestockReport.id)
    )
    if report_id is None:
        raise ConflictError(f"Report {body.id} already exists")
    work.session.add_all(
        RestockProduct(report_id=report_id, product_id=product_id, sort_index=index)
        for index, product_id in enumerate(product_ids)
    )
    await work.session.flush()
    if sends_alerts:
        work.enqueue_job("alerts.dispatch_report", report_id=str(report_id))
    work.broadcast_event(FeedAddedEvent(restock=await get_restock(work, report_id)))
    return report_id
