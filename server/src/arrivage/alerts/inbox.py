from datetime import timedelta

from sqlalchemy import delete, func, select, tuple_, update

from arrivage.alerts.models import Alert
from arrivage.alerts.schemas import AlertInbox, AlertReadRequest, InboxAlert
from arrivage.core.pagination import TIME_AND_ID_ADAPTER, decode_cursor, split_page
from arrivage.core.unit_of_work import UnitOfWork
from arrivage.restocks.items import get_restocks
from arrivage.restocks.models import RestockReport
from arrivage.users.models import User

ALERT_RETENTION = timedelta(days=14)

SELECT_VISIBLE_ALERTS = (
    select(Alert)
    .join(RestockReport, RestockReport.id == Alert.report_id)
    .where(RestockReport.hidden_at.is_(None))
)


async def list_alerts(work: UnitOfWork, user: User, *, limit: int, cursor: str | None) -> AlertInbox:
    statement = (
        SELECT_VISIBLE_ALERTS.where(Alert.user_id == user.id)
        .order_by(Alert.created_at.desc(), Alert.report_id.desc())
        .limit(limit + 1)
    )
    if cursor is not None:
        statement = statement.where(
            tuple_(Alert.created_at, Alert.report_id) < decode_cursor(cursor, TIME_AND_ID_ADAPTER)
        )
    rows = (await work.session.scalars(statement)).all()
    alerts, next_cursor = split_page(rows, limit, lambda alert: (alert.created_at, alert.report_id))
    restocks = await get_restocks(work, [alert.report_id for alert in alerts], user)
    items = [
        InboxAlert(restock=restocks[alert.report_id], created_at=alert.created_at, is_read=alert.is_read)
        for alert in alerts
        if alert.report_id in restocks
    ]
    return AlertInbox(
        items=items, next_cursor=next_cursor, unread_count=await count_unread_alerts(work, user)
    )


async def count_unread_alerts(work: UnitOfWork, user: User) -> int:
    statement = SELECT_VISIBLE_ALERTS.with_only_columns(func.count()).where(
        Alert.user_id == user.id, ~Alert.is_read
    )
    return (await work.session.scalars(statement)).one()


async def mark_alerts_read(work: UnitOfWork, user: User, request: AlertReadRequest) -> None:
    statement = update(Alert).where(Alert.user_id == user.id, ~Alert.is_read).values(is_read=True)
    if request.report_id is not None:
        statement = statement.where(Alert.report_id == request.report_id)
    if request.until is not None:
        statement = statement.where(Alert.created_at <= request.until)
    await work.session.execute(statement)


async def delete_old_alerts(work: UnitOfWork) -> None:
    await work.session.execute(delete(Alert).where(Alert.created_at < work.now - ALERT_RETENTION))
