"""The context that a moderator needs to decide an item."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import func, or_, select

from arrivage.core.geo import Position
from arrivage.core.unit_of_work import UnitOfWork
from arrivage.corrections.models import Correction, CorrectionField
from arrivage.corrections.schemas import CorrectionSummary
from arrivage.corrections.targets import MODELS_BY_TARGET, Target, get_current_value
from arrivage.moderation.catalogue import select_reports
from arrivage.moderation.schemas import (
    AbuseReportItem,
    CorrectionItem,
    LinkItem,
    MeetingPlaceItem,
    ModeratedReport,
    ModeratedStore,
    QueueItem,
    QueueItemKind,
    ReportedMessage,
    ReportedUser,
)
from arrivage.products.models import Product
from arrivage.products.schemas import CatalogueProduct
from arrivage.restocks.models import RestockReport
from arrivage.safety.models import AbuseReport, AbuseReportStatus
from arrivage.stores.models import Store
from arrivage.stores.schemas import NearbyStore
from arrivage.stores.search import search_stores
from arrivage.trades.models import Message, MessageKind
from arrivage.users.models import User

CONTEXT_MESSAGE_COUNT = 2
MAX_SIMILAR_STORE_COUNT = 2
SIMILAR_STORE_RADIUS_KM = 10


async def build_item(work: UnitOfWork, kind: QueueItemKind, item_id: UUID, queued_at: datetime) -> QueueItem:
    match kind:
        case QueueItemKind.CORRECTION:
            return await _build_correction_item(work, await work.session.get_one(Correction, item_id))
        case QueueItemKind.ABUSE_REPORT:
            return await _build_abuse_item(work, await work.session.get_one(AbuseReport, item_id))
        case QueueItemKind.MEETING_PLACE:
            return MeetingPlaceItem(id=item_id, queued_at=queued_at, store=await _get_store(work, item_id))
        case QueueItemKind.STORE_LINK:
            store = await _get_store(work, item_id)
            return LinkItem(
                kind="store_link", id=item_id, queued_at=queued_at, url=store.url or "", store=store
            )
        case QueueItemKind.REPORT_LINK:
            report = await work.session.get_one(RestockReport, item_id)
            return LinkItem(
                kind="report_link",
                id=item_id,
                queued_at=queued_at,
                url=report.url or "",
                store=await _get_store(work, report.store_id),
                report=await _get_report(work, item_id),
            )


async def _get_store(work: UnitOfWork, store_id: UUID) -> ModeratedStore:
    return ModeratedStore.model_validate(await work.session.get_one(Store, store_id))


async def _get_report(work: UnitOfWork, report_id: UUID) -> ModeratedReport:
    result = await work.session.execute(select_reports().where(RestockReport.id == report_id))
    return ModeratedReport.model_validate(result.one())


async def _build_correction_item(work: UnitOfWork, correction: Correction) -> CorrectionItem:
    item = CorrectionItem(
        id=correction.id,
        queued_at=correction.created_at,
        correction=CorrectionSummary.model_validate(correction),
    )
    target: Target | None = await work.session.get(
        MODELS_BY_TARGET[correction.target_type], correction.target_id
    )
    item.current_value = None if target is None else get_current_value(target, correction.field)
    match target:
        case Store():
            item.store = ModeratedStore.model_validate(target)
            if correction.field is CorrectionField.CREATION:
                item.similar_stores = await _find_similar_stores(work, target)
        case Product():
            item.product = CatalogueProduct.model_validate(target)
        case RestockReport():
            item.report = await _get_report(work, target.id)
    return item


async def _find_similar_stores(work: UnitOfWork, store: Store) -> list[NearbyStore]:
    if store.lat is None or store.lng is None:
        return []
    position = Position(lat=store.lat, lng=store.lng)
    return [
        other
        for other in await search_stores(work, store.name, position, MAX_SIMILAR_STORE_COUNT)
        if other.distance_km is not None and other.distance_km <= SIMILAR_STORE_RADIUS_KM
    ]


async def _build_abuse_item(work: UnitOfWork, report: AbuseReport) -> AbuseReportItem:
    return AbuseReportItem(
        id=report.id,
        queued_at=report.created_at,
        target_type=report.target_type,
        reason=report.reason,
        comment=report.comment,
        user=await _get_reported_user(work, report.target_user_id) if report.target_user_id else None,
        messages=await _list_messages(work, report.message_id) if report.message_id else [],
        report=await _get_report(work, report.restock_report_id) if report.restock_report_id else None,
    )


async def _get_reported_user(work: UnitOfWork, user_id: UUID) -> ReportedUser:
    user = await work.session.get_one(User, user_id)
    actioned_count = await work.session.execute(
        select(func.count(AbuseReport.id)).filter_by(
            target_user_id=user_id, status=AbuseReportStatus.ACTIONED
        )
    )
    return ReportedUser(
        display_name=user.display_name,
        is_suspended=user.suspended_at is not None,
        actioned_report_count=actioned_count.scalar_one(),
    )


async def _list_messages(work: UnitOfWork, message_id: UUID) -> list[ReportedMessage]:
    """The reported message and the few texts before it. Nothing else of the thread is ever read."""
    reported = await work.session.get_one(Message, message_id)
    rows = await work.session.execute(
        select(
            Message.body,
            Message.sent_at,
            (Message.sender_id == reported.sender_id).label("is_by_reported_user"),
        )
        .filter_by(offer_id=reported.offer_id, kind=MessageKind.TEXT)
        .where(
            Message.sequence <= reported.sequence, or_(Message.hidden_at.is_(None), Message.id == message_id)
        )
        .order_by(Message.sequence.desc())
        .limit(CONTEXT_MESSAGE_COUNT + 1)
    )
    return [ReportedMessage.model_validate(row) for row in reversed(rows.all())]
