"""Loads what a page of the queue refers to, in a number of queries that does not depend on its size."""

from collections import defaultdict
from collections.abc import Collection, Iterable
from dataclasses import dataclass
from typing import TypeVar
from uuid import UUID

from sqlalchemy import Uuid, cast, func, or_, select, true, union_all
from sqlalchemy.orm import aliased

from arrivage.core.geo import Position, build_radius_condition
from arrivage.core.text import normalize_text
from arrivage.core.unit_of_work import UnitOfWork
from arrivage.corrections.models import Correction, CorrectionField
from arrivage.moderation.catalogue import select_reports
from arrivage.moderation.schemas import ModeratedReport, ReportedMessage, ReportedUser
from arrivage.products.models import Product
from arrivage.restocks.models import RestockReport
from arrivage.safety.models import AbuseReport, AbuseReportStatus
from arrivage.stores.models import Store
from arrivage.stores.schemas import NearbyStore
from arrivage.stores.service import IS_ACTIVE, select_stores_from
from arrivage.trades.models import MeetingPlaceRequest, Message, MessageKind
from arrivage.users.models import User

CONTEXT_MESSAGE_COUNT = 2
MAX_SIMILAR_STORE_COUNT = 2
SIMILAR_STORE_RADIUS_KM = 10
MIN_NAME_SIMILARITY = 0.6

RowT = TypeVar("RowT", Correction, AbuseReport, RestockReport, Store, Product)


@dataclass(frozen=True)
class QueueContext:
    corrections: dict[UUID, Correction]
    abuse_reports: dict[UUID, AbuseReport]
    stores: dict[UUID, Store]
    products: dict[UUID, Product]
    reports: dict[UUID, RestockReport]
    report_summaries: dict[UUID, ModeratedReport]
    reported_users: dict[UUID, ReportedUser]
    excerpts_by_message_id: dict[UUID, list[ReportedMessage]]
    similar_stores_by_store_id: dict[UUID, list[NearbyStore]]
    request_counts_by_store_id: dict[UUID, int]


async def fetch_context(work: UnitOfWork, item_ids: Collection[UUID]) -> QueueContext:
    """Ids are unique across tables, so each table is searched for all of them."""
    corrections = await _fetch_rows(work, Correction, item_ids)
    abuse_reports = await _fetch_rows(work, AbuseReport, item_ids)
    row_ids = {
        *item_ids,
        *(correction.target_id for correction in corrections.values()),
        *(report.restock_report_id for report in abuse_reports.values()),
    }
    reports = await _fetch_rows(work, RestockReport, row_ids)
    stores = await _fetch_rows(work, Store, row_ids | {report.store_id for report in reports.values()})
    summaries = await work.session.execute(select_reports().where(RestockReport.id.in_(reports)))
    created_ids = {row.target_id for row in corrections.values() if row.field is CorrectionField.CREATION}
    return QueueContext(
        corrections=corrections,
        abuse_reports=abuse_reports,
        stores=stores,
        products=await _fetch_rows(work, Product, row_ids),
        reports=reports,
        report_summaries={row.id: ModeratedReport.model_validate(row) for row in summaries},
        reported_users=await _fetch_users(work, {report.target_user_id for report in abuse_reports.values()}),
        excerpts_by_message_id=await _fetch_excerpts(
            work, {report.message_id for report in abuse_reports.values()}
        ),
        similar_stores_by_store_id=await _find_similar_stores(
            work, [store for store in stores.values() if store.id in created_ids]
        ),
        request_counts_by_store_id=await _count_meeting_place_requests(work, item_ids),
    )


async def _fetch_rows(work: UnitOfWork, model: type[RowT], ids: Collection[UUID | None]) -> dict[UUID, RowT]:
    return {row.id: row for row in await work.session.scalars(select(model).where(model.id.in_(ids)))}


async def _count_meeting_place_requests(work: UnitOfWork, store_ids: Collection[UUID]) -> dict[UUID, int]:
    rows = await work.session.execute(
        select(MeetingPlaceRequest.store_id, func.count())
        .where(MeetingPlaceRequest.store_id.in_(store_ids))
        .group_by(MeetingPlaceRequest.store_id)
    )
    return dict(rows.all())


async def _fetch_users(work: UnitOfWork, user_ids: Collection[UUID | None]) -> dict[UUID, ReportedUser]:
    actioned_count = select(func.count(AbuseReport.id)).filter_by(
        target_user_id=User.id, status=AbuseReportStatus.ACTIONED
    )
    rows = await work.session.execute(
        select(
            User.id,
            User.display_name,
            User.suspended_at.is_not(None).label("is_suspended"),
            actioned_count.label("actioned_report_count"),
        ).where(User.id.in_(user_ids))
    )
    return {row.id: ReportedUser.model_validate(row) for row in rows}


async def _fetch_excerpts(
    work: UnitOfWork, message_ids: Collection[UUID | None]
) -> dict[UUID, list[ReportedMessage]]:
    """Each reported message and the few texts before it. Nothing else of a thread is ever read."""
    reported = aliased(Message)
    excerpt = (
        select(
            Message.sequence,
            Message.body,
            Message.sent_at,
            (Message.sender_id == reported.sender_id).label("is_by_reported_user"),
        )
        .where(
            Message.offer_id == reported.offer_id,
            Message.kind == MessageKind.TEXT,
            Message.sequence <= reported.sequence,
            or_(Message.hidden_at.is_(None), Message.id == reported.id),
        )
        .order_by(Message.sequence.desc())
        .limit(CONTEXT_MESSAGE_COUNT + 1)
        .lateral()
    )
    rows = await work.session.execute(
        select(reported.id, excerpt)
        .join_from(reported, excerpt, true())
        .where(reported.id.in_(message_ids))
        .order_by(excerpt.c.sequence)
    )
    excerpts = defaultdict(list)
    for row in rows:
        excerpts[row.id].append(ReportedMessage.model_validate(row))
    return dict(excerpts)


async def _find_similar_stores(work: UnitOfWork, stores: Iterable[Store]) -> dict[UUID, list[NearbyStore]]:
    statements = []
    for store in stores:
        if store.lat is None or store.lng is None:
            continue
        position = Position(lat=store.lat, lng=store.lng)
        statements.append(
            select_stores_from(position)
            .add_columns(cast(store.id, Uuid).label("new_store_id"))
            .where(
                IS_ACTIVE,
                build_radius_condition(Store.lat, Store.lng, position, SIMILAR_STORE_RADIUS_KM),
                func.word_similarity(normalize_text(store.name), Store.search_text) >= MIN_NAME_SIMILARITY,
            )
            .order_by("distance_km")
            .limit(MAX_SIMILAR_STORE_COUNT)
        )
    similar_stores = defaultdict(list)
    if statements:
        for row in await work.session.execute(union_all(*statements)):
            similar_stores[row.new_store_id].append(NearbyStore.model_validate(row))
    return dict(similar_stores)
