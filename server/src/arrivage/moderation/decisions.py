"""Deciding a queue item. Each item is locked, then checked, so the second of two moderators is refused."""

from uuid import UUID

from sqlalchemy import ColumnElement, exists, select

from arrivage.core.errors import ConflictError, InvalidRequestError, NotFoundError
from arrivage.core.unit_of_work import UnitOfWork
from arrivage.corrections.models import Correction, CorrectionField, CorrectionStatus
from arrivage.corrections.service import apply_correction, reject_correction
from arrivage.corrections.targets import MODELS_BY_TARGET, Target, get_current_value
from arrivage.moderation.audit import AuditTarget, list_changes, read_values, record_action
from arrivage.moderation.models import AuditAction, AuditSubject
from arrivage.moderation.queue import HAS_PENDING_LINK, IS_MEETING_CANDIDATE
from arrivage.moderation.restrictions import lock_row, set_report_and_prices_hidden, set_restriction
from arrivage.moderation.schemas import ChangedField, Decision, FieldChange, QueueItemKind, RestrictionType
from arrivage.restocks.models import RestockReport, UrlStatus
from arrivage.safety.models import AbuseReport, AbuseReportStatus
from arrivage.stores.editing import update_store
from arrivage.stores.models import Store, StoreKind, StoreStatus
from arrivage.stores.schemas import StoreChanges
from arrivage.users.models import User


class AlreadyDecidedError(ConflictError):
    code = "already_decided"


async def decide_item(
    work: UnitOfWork, moderator: User, kind: QueueItemKind, item_id: UUID, decision: Decision
) -> None:
    match kind:
        case QueueItemKind.CORRECTION:
            target = await _decide_correction(work, moderator, item_id, decision)
        case QueueItemKind.ABUSE_REPORT:
            target = await _decide_abuse_report(work, moderator, item_id, decision)
        case QueueItemKind.REPORT_LINK:
            target = await _decide_report_link(work, item_id, decision)
        case QueueItemKind.STORE_LINK:
            target = await _decide_store_link(work, item_id, decision)
        case QueueItemKind.MEETING_PLACE:
            store = await _lock_queued_store(work, item_id, IS_MEETING_CANDIDATE)
            await update_store(work, store.id, StoreChanges(verified_public=decision.approved))
            target = AuditTarget(AuditSubject.MEETING_PLACE, store.id, store.name)
    action = AuditAction.APPROVED if decision.approved else AuditAction.REJECTED
    record_action(work, moderator, action, target, decision.reason)


async def _decide_correction(
    work: UnitOfWork, moderator: User, correction_id: UUID, decision: Decision
) -> AuditTarget:
    correction = await lock_row(work, Correction, correction_id)
    if correction.status is not CorrectionStatus.PENDING:
        raise AlreadyDecidedError(f"Correction {correction_id} is already {correction.status}")
    target: Target | None = await work.session.get(
        MODELS_BY_TARGET[correction.target_type], correction.target_id
    )
    changes = []
    if target is not None and correction.field not in (CorrectionField.CREATION, CorrectionField.VALIDITY):
        changes.append(
            FieldChange(
                field=ChangedField(correction.field),
                previous_value=get_current_value(target, correction.field),
                value=correction.proposed_value,
            )
        )
    if decision.approved:
        if correction.field is CorrectionField.VALIDITY:
            report = await lock_row(work, RestockReport, correction.target_id)
            hidden_report = await set_report_and_prices_hidden(work, report, is_hidden=True)
            record_action(work, moderator, AuditAction.HIDDEN, hidden_report)
        await apply_correction(work, correction_id)
        # A decision that does not name the link leaves it unverified, in the links section.
        if isinstance(target, Store) and correction.field is CorrectionField.URL and decision.url is not None:
            _ensure_same_url(correction.proposed_value, decision)
            await update_store(work, target.id, StoreChanges(url_verified=True))
    else:
        await reject_correction(work, correction_id, decision.reason or "")
    is_creation = correction.field is CorrectionField.CREATION
    subject = AuditSubject(correction.target_type) if is_creation else AuditSubject.CORRECTION
    return AuditTarget(subject, correction.target_id, correction.target_name, correction.author_id, changes)


async def _decide_abuse_report(
    work: UnitOfWork, moderator: User, report_id: UUID, decision: Decision
) -> AuditTarget:
    if decision.approved != (decision.hide_content or decision.suspend_user):
        raise InvalidRequestError("hideContent or suspendUser is required to approve, and only then")
    report = await work.session.get(AbuseReport, report_id)
    if report is None or report.target_user_id == moderator.id:
        raise NotFoundError(f"Abuse report {report_id} is not in the caller's queue")
    open_reports = await _lock_open_reports(work, report)
    if report not in open_reports:
        raise AlreadyDecidedError(f"Abuse report {report_id} is no longer open")

    if decision.suspend_user and report.target_user_id is not None:
        await set_restriction(
            work, moderator, RestrictionType.ACCOUNT, report.target_user_id, decision.reason
        )
    if decision.hide_content:
        await set_restriction(work, moderator, *_get_reported_content(report), decision.reason)
    # Reports about a user can concern different conduct; those about one piece of content are one case.
    is_about_content = report.message_id or report.restock_report_id
    for closed_report in open_reports if decision.approved and is_about_content else [report]:
        closed_report.status = (
            AbuseReportStatus.ACTIONED if decision.approved else AbuseReportStatus.DISMISSED
        )
    return AuditTarget(AuditSubject.ABUSE_REPORT, report.id, user_id=report.target_user_id)


async def _lock_open_reports(work: UnitOfWork, report: AbuseReport) -> list[AbuseReport]:
    """The open reports of the same target, locked in one order so that two moderators cannot deadlock."""
    reports = await work.session.scalars(
        select(AbuseReport)
        .filter_by(
            status=AbuseReportStatus.OPEN,
            target_user_id=report.target_user_id,
            message_id=report.message_id,
            restock_report_id=report.restock_report_id,
        )
        .order_by(AbuseReport.id)
        .with_for_update()
    )
    return list(reports)


def _get_reported_content(report: AbuseReport) -> tuple[RestrictionType, UUID]:
    candidates = (
        (RestrictionType.MESSAGE, report.message_id),
        (RestrictionType.RESTOCK_REPORT, report.restock_report_id),
        (RestrictionType.DISPLAY_NAME, report.target_user_id),
    )
    return next((restriction_type, row_id) for restriction_type, row_id in candidates if row_id is not None)


def _ensure_same_url(url: str | None, decision: Decision) -> None:
    if decision.url is None:
        raise InvalidRequestError("url is required to decide a link", field="body.url")
    if decision.url != url:
        raise AlreadyDecidedError("The link has changed since url was read")


async def _decide_report_link(work: UnitOfWork, report_id: UUID, decision: Decision) -> AuditTarget:
    report = await lock_row(work, RestockReport, report_id)
    if report.url_status is not UrlStatus.PENDING:
        raise AlreadyDecidedError(f"Report {report_id} has no pending link")
    _ensure_same_url(report.url, decision)
    report.url_status = UrlStatus.APPROVED if decision.approved else UrlStatus.REJECTED
    store = await work.session.get_one(Store, report.store_id)
    link = FieldChange(field=ChangedField.URL, value=report.url)
    return AuditTarget(AuditSubject.REPORT_LINK, report.id, store.name, report.reporter_id, [link])


async def _decide_store_link(work: UnitOfWork, store_id: UUID, decision: Decision) -> AuditTarget:
    store = await _lock_queued_store(work, store_id, HAS_PENDING_LINK)
    _ensure_same_url(store.url, decision)
    if decision.approved:
        changes = StoreChanges(url_verified=True)
    elif store.kind is StoreKind.ONLINE:
        # An online retailer cannot exist without a link.
        changes = StoreChanges(status=StoreStatus.CLOSED)
    else:
        changes = StoreChanges(url=None)
    previous_values = read_values(store)
    await update_store(work, store_id, changes)
    if decision.approved:
        logged_changes = [FieldChange(field=ChangedField.URL, value=store.url)]
    else:
        logged_changes = list_changes(previous_values, store)
    return AuditTarget(AuditSubject.STORE_LINK, store_id, store.name, changes=logged_changes)


async def _lock_queued_store(work: UnitOfWork, store_id: UUID, is_queued: ColumnElement[bool]) -> Store:
    store = await lock_row(work, Store, store_id)
    if not await work.session.scalar(select(exists().where(Store.id == store_id, is_queued))):
        raise AlreadyDecidedError(f"Store {store_id} is not in the queue")
    return store
