"""What waits for a moderator. The queue is a query over the domains' tables and stores nothing."""

from contextlib import suppress
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, Subquery, and_, func, literal, or_, select, tuple_, union_all

from arrivage.core.pagination import TIME_AND_ID_ADAPTER, decode_cursor, split_page
from arrivage.core.unit_of_work import UnitOfWork
from arrivage.corrections.models import Correction, CorrectionField, CorrectionStatus, CorrectionTarget
from arrivage.moderation.queue_context import fetch_context
from arrivage.moderation.queue_items import build_item
from arrivage.moderation.schemas import QueueCounts, QueueItemKind, QueuePage, QueueSection
from arrivage.restocks.models import RestockReport, UrlStatus
from arrivage.safety.models import AbuseReport, AbuseReportStatus
from arrivage.stores.models import Store, StoreKind
from arrivage.stores.service import IS_ACTIVE
from arrivage.trades.meeting_candidates import IS_UNREVIEWED_PLACE
from arrivage.trades.models import MeetingPlaceRequest
from arrivage.users.models import User

IS_STORE_CREATION = and_(
    Correction.target_type == CorrectionTarget.STORE, Correction.field == CorrectionField.CREATION
)
IS_USER_STORE = Store.id.in_(select(Correction.target_id).where(IS_STORE_CREATION))

# The thousands of unverified websites of OpenStreetMap stay out until a user proposes one.
HAS_PENDING_LINK = and_(
    IS_ACTIVE,
    Store.url.is_not(None),
    ~Store.url_verified,
    or_(IS_USER_STORE, Store.edited_fields.any_() == "url"),
)
STORE_LINK_PROPOSED_AT = (
    select(func.max(Correction.created_at))
    .filter_by(target_id=Store.id, field=CorrectionField.URL, status=CorrectionStatus.APPROVED)
    .scalar_subquery()
)

FIRST_REPORTED_AT = (
    select(func.min(RestockReport.created_at)).filter_by(store_id=Store.id, hidden_at=None).scalar_subquery()
)
FIRST_REQUESTS = (
    select(MeetingPlaceRequest.store_id, func.min(MeetingPlaceRequest.created_at).label("created_at"))
    .group_by(MeetingPlaceRequest.store_id)
    .subquery()
)
IS_PROPOSED = or_(FIRST_REQUESTS.c.store_id.is_not(None), IS_USER_STORE)
UNREVIEWED_PLACES = (
    select(
        Store.id,
        Store.created_at,
        IS_PROPOSED.label("is_proposed"),
        func.least(FIRST_REQUESTS.c.created_at, FIRST_REPORTED_AT).label("first_activity_at"),
    )
    .outerjoin(FIRST_REQUESTS, FIRST_REQUESTS.c.store_id == Store.id)
    .where(IS_UNREVIEWED_PLACE, or_(IS_PROPOSED, Store.kind == StoreKind.SPECIALIST))
    # Keeps PostgreSQL from inlining the subquery, which would look up each first report twice.
    .offset(0)
    .subquery()
    .c
)
# A store that a collector requested or added, or a card shop that one has visited.
IS_QUEUED_PLACE = or_(UNREVIEWED_PLACES.is_proposed, UNREVIEWED_PLACES.first_activity_at.is_not(None))
# The first condition is checked again after a wait for the row's lock; the subquery is not.
IS_MEETING_CANDIDATE = and_(
    IS_UNREVIEWED_PLACE, Store.id.in_(select(UNREVIEWED_PLACES.id).where(IS_QUEUED_PLACE))
)


def _select_keys(
    section: QueueSection, kind: QueueItemKind, row_id: Any, queued_at: Any, *conditions: ColumnElement[bool]
) -> Select[str, str, UUID, datetime]:
    return select(
        literal(section.value).label("section"),
        literal(kind.value).label("kind"),
        row_id.label("id"),
        queued_at.label("queued_at"),
    ).where(*conditions)


def _build_queue(moderator: User, now: datetime) -> Subquery:
    correction_columns = (QueueItemKind.CORRECTION, Correction.id, Correction.created_at)
    is_pending = Correction.status == CorrectionStatus.PENDING
    return union_all(
        _select_keys(QueueSection.CORRECTIONS, *correction_columns, is_pending, ~IS_STORE_CREATION),
        _select_keys(QueueSection.STORES, *correction_columns, is_pending, IS_STORE_CREATION),
        _select_keys(
            QueueSection.STORES,
            QueueItemKind.MEETING_PLACE,
            UNREVIEWED_PLACES.id,
            func.coalesce(UNREVIEWED_PLACES.first_activity_at, UNREVIEWED_PLACES.created_at),
            IS_QUEUED_PLACE,
        ),
        _select_keys(
            QueueSection.LINKS,
            QueueItemKind.STORE_LINK,
            Store.id,
            func.coalesce(STORE_LINK_PROPOSED_AT, Store.created_at),
            HAS_PENDING_LINK,
        ),
        _select_keys(
            QueueSection.LINKS,
            QueueItemKind.REPORT_LINK,
            RestockReport.id,
            RestockReport.created_at,
            RestockReport.url_status == UrlStatus.PENDING,
            RestockReport.hidden_at.is_(None),
            RestockReport.expires_at > now,
        ),
        _select_keys(
            QueueSection.ABUSE,
            QueueItemKind.ABUSE_REPORT,
            AbuseReport.id,
            AbuseReport.created_at,
            AbuseReport.status == AbuseReportStatus.OPEN,
            AbuseReport.target_user_id.is_distinct_from(moderator.id),
        ),
    ).subquery()


async def count_items(work: UnitOfWork, moderator: User) -> QueueCounts:
    queue = _build_queue(moderator, work.now)
    rows = await work.session.execute(select(queue.c.section, func.count()).group_by(queue.c.section))
    return QueueCounts.model_validate(dict(rows.all()))


async def list_items(
    work: UnitOfWork, moderator: User, section: QueueSection, limit: int, cursor: str | None
) -> QueuePage:
    queue = _build_queue(moderator, work.now)
    sort_key = (queue.c.queued_at, queue.c.id)
    statement = select(queue).filter_by(section=section.value).order_by(*sort_key).limit(limit + 1)
    if cursor is not None:
        statement = statement.where(tuple_(*sort_key) > decode_cursor(cursor, TIME_AND_ID_ADAPTER))
    rows, next_cursor = split_page(
        (await work.session.execute(statement)).all(), limit, lambda row: (row.queued_at, row.id)
    )
    context = await fetch_context(work, [row.id for row in rows])
    items = []
    for row in rows:
        # A concurrent account deletion or decision can remove the row between the two reads.
        with suppress(KeyError):
            if item := build_item(context, QueueItemKind(row.kind), row.id, row.queued_at):
                items.append(item)
    return QueuePage(items=items, next_cursor=next_cursor)
