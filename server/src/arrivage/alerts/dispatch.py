import asyncio
from uuid import UUID

from sqlalchemy import (
    CTE,
    ColumnElement,
    Insert,
    Text,
    Uuid,
    cast,
    func,
    insert,
    literal,
    select,
)

from arrivage.alerts.eligibility import select_recipient_ids
from arrivage.alerts.emails import enqueue_alert_emails
from arrivage.alerts.models import Alert
from arrivage.alerts.schemas import InboxAlert, RestockNewEvent
from arrivage.core.database import UUID_STRING, match_any
from arrivage.core.presence import list_present_user_ids
from arrivage.core.resources import Resources
from arrivage.core.unit_of_work import UnitOfWork, open_unit_of_work
from arrivage.restocks.items import get_restocks
from arrivage.restocks.models import RestockReport
from arrivage.restocks.schemas import Restock
from arrivage.stores.models import StoreKind
from arrivage.users.models import User

# An online report can alert every user. Each range of ids is inserted by its own PostgreSQL process.
ONLINE_USER_RANGE_COUNT = 2
UUID_COUNT = 2**128


async def dispatch_report(resources: Resources, report_id: UUID) -> None:
    """Store and publish the alerts of a report. After a failure, running it again completes it."""
    # This transaction only holds the lock and records the completion. The alerts have their own, nested
    # ones, which is safe here because a worker process runs one job at a time.
    async with open_unit_of_work(resources) as work:
        store_id = await work.session.scalar(select(RestockReport.store_id).filter_by(id=report_id))
        if store_id is None:
            return
        # One dispatch per store at a time, so that the limit per store holds across workers.
        await work.session.execute(select(func.pg_advisory_xact_lock(_build_lock_id(store_id))))
        report = await work.session.get_one(RestockReport, report_id)
        if report.alerts_dispatched_at is not None:
            return
        restock = (await get_restocks(work, [report_id])).get(report_id)
        if restock is not None and not restock.sold_out and restock.expires_at > work.now:
            present_user_ids = await list_present_user_ids(resources)
            await _alert_present_users(resources, restock, report.reporter_id, present_user_ids)
            range_count = ONLINE_USER_RANGE_COUNT if restock.store.kind is StoreKind.ONLINE else 1
            async with asyncio.TaskGroup() as task_group:
                for user_id_range in _split_user_ids(range_count):
                    task_group.create_task(
                        _alert_other_users(resources, restock, report.reporter_id, user_id_range)
                    )
            await enqueue_alert_emails(work, report_id, present_user_ids)
        report.alerts_dispatched_at = work.now


async def enqueue_undispatched_reports(work: UnitOfWork) -> None:
    """Recover the reports whose job was lost with a worker or with Redis."""
    report_ids = await work.session.scalars(
        select(RestockReport.id)
        .where(RestockReport.alerts_dispatched_at.is_(None))
        .order_by(RestockReport.created_at)
    )
    for report_id in report_ids:
        work.enqueue_job("alerts.dispatch_report", report_id=str(report_id))


def _build_lock_id(store_id: UUID) -> ColumnElement[int]:
    return func.hashtextextended(f"alerts:{store_id}", 0)


def _split_user_ids(range_count: int) -> list[tuple[UUID, UUID]]:
    size = UUID_COUNT // range_count
    return [(UUID(int=index * size), UUID(int=(index + 1) * size - 1)) for index in range(range_count)]


async def _alert_present_users(
    resources: Resources, restock: Restock, reporter_id: UUID | None, user_ids: set[str]
) -> None:
    """They come first, so that their delay does not grow with the number of other recipients."""
    is_present = match_any(User.id, user_ids, UUID_STRING)
    async with open_unit_of_work(resources) as work:
        await work.session.execute(_insert_alerts(work, restock, reporter_id, is_present))
        # Includes the alerts that an interrupted dispatch stored and did not publish.
        await _publish_alerts(work, restock, select(Alert.user_id).filter_by(report_id=restock.id).cte())


async def _alert_other_users(
    resources: Resources, restock: Restock, reporter_id: UUID | None, user_id_range: tuple[UUID, UUID]
) -> None:
    async with open_unit_of_work(resources) as work:
        statement = _insert_alerts(work, restock, reporter_id, User.id.between(*user_id_range))
        # Published too, because one of these users may have connected since the presence was read.
        await _publish_alerts(work, restock, statement.returning(Alert.user_id).cte())


def _insert_alerts(
    work: UnitOfWork, restock: Restock, reporter_id: UUID | None, scope: ColumnElement[bool]
) -> Insert:
    user_id = select_recipient_ids(restock, reporter_id, scope, work.now).subquery().c.id
    # In the order of both indexes, so that each of their pages is written once.
    rows = select(user_id, literal(restock.id, Uuid), literal(work.now)).order_by(user_id)
    return insert(Alert).from_select(["user_id", "report_id", "created_at"], rows)


async def _publish_alerts(work: UnitOfWork, restock: Restock, alerts: CTE) -> None:
    if user_ids := await work.session.scalar(select(func.array_agg(cast(alerts.c.user_id, Text)))):
        alert = InboxAlert(restock=restock, created_at=work.now, is_read=False)
        work.publish_event(RestockNewEvent(alert=alert), user_ids)
