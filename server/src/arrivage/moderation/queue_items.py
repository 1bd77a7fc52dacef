"""What a moderator is shown to decide an item."""

from datetime import datetime
from uuid import UUID

from arrivage.corrections.models import Correction, CorrectionField
from arrivage.corrections.schemas import CorrectionSummary
from arrivage.corrections.targets import get_current_value
from arrivage.moderation.queue_context import QueueContext
from arrivage.moderation.schemas import (
    AbuseReportItem,
    CorrectionItem,
    LinkItem,
    MeetingPlaceItem,
    ModeratedStore,
    QueueItem,
    QueueItemKind,
)
from arrivage.products.schemas import CatalogueProduct
from arrivage.safety.models import AbuseReport


def build_item(
    context: QueueContext, kind: QueueItemKind, item_id: UUID, queued_at: datetime
) -> QueueItem | None:
    """Raise KeyError, or return None, for an item whose row or link was removed concurrently."""
    match kind:
        case QueueItemKind.CORRECTION:
            return _build_correction_item(context, context.corrections[item_id])
        case QueueItemKind.ABUSE_REPORT:
            return _build_abuse_item(context, context.abuse_reports[item_id])
        case QueueItemKind.MEETING_PLACE:
            store = ModeratedStore.model_validate(context.stores[item_id])
            request_count = context.request_counts_by_store_id.get(item_id, 0)
            return MeetingPlaceItem(id=item_id, queued_at=queued_at, store=store, request_count=request_count)
        case QueueItemKind.STORE_LINK:
            store = ModeratedStore.model_validate(context.stores[item_id])
            url, report = store.url, None
        case QueueItemKind.REPORT_LINK:
            store = ModeratedStore.model_validate(context.stores[context.reports[item_id].store_id])
            report = context.report_summaries[item_id]
            url = report.url
    if url is None:
        return None
    return LinkItem(kind=kind.value, id=item_id, queued_at=queued_at, url=url, store=store, report=report)


def _build_correction_item(context: QueueContext, correction: Correction) -> CorrectionItem:
    target_id = correction.target_id
    store, product = context.stores.get(target_id), context.products.get(target_id)
    target = store or product or context.reports.get(target_id)
    return CorrectionItem(
        url=correction.proposed_value if correction.field is CorrectionField.URL else None,
        id=correction.id,
        queued_at=correction.created_at,
        correction=CorrectionSummary.model_validate(correction),
        current_value=get_current_value(target, correction.field) if target else None,
        store=ModeratedStore.model_validate(store) if store else None,
        product=CatalogueProduct.model_validate(product) if product else None,
        report=context.report_summaries.get(target_id),
        similar_stores=context.similar_stores_by_store_id.get(target_id, []),
    )


def _build_abuse_item(context: QueueContext, report: AbuseReport) -> AbuseReportItem:
    return AbuseReportItem(
        id=report.id,
        queued_at=report.created_at,
        target_type=report.target_type,
        reason=report.reason,
        comment=report.comment,
        user=context.reported_users[report.target_user_id] if report.target_user_id else None,
        messages=context.excerpts_by_message_id[report.message_id] if report.message_id else [],
        report=context.report_summaries[report.restock_report_id] if report.restock_report_id else None,
    )
