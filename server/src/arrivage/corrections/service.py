from datetime import timedelta
from uuid import UUID

from sqlalchemy import select, tuple_

from arrivage.core.errors import ConflictError, InvalidRequestError, NotFoundError
from arrivage.core.pagination import TIME_AND_ID_ADAPTER, Page, decode_cursor, split_page
from arrivage.core.rate_limits import RateLimit, consume_rate_limit
from arrivage.core.unit_of_work import UnitOfWork
from arrivage.corrections import targets
from arrivage.corrections.models import Correction, CorrectionField, CorrectionStatus, CorrectionTarget
from arrivage.corrections.schemas import CorrectionSummary, NewCorrection
from arrivage.products.editing import create_product
from arrivage.products.models import Product
from arrivage.products.schemas import NewProduct
from arrivage.stores.editing import create_pending_store
from arrivage.stores.models import Store
from arrivage.stores.schemas import NewStore

CORRECTION_RATE_LIMIT = RateLimit("corrections", 20, timedelta(hours=1))


class CorrectionUnchangedError(InvalidRequestError):
    code = "correction_unchanged"


class CorrectionDecidedError(ConflictError):
    code = "correction_decided"


async def submit_correction(work: UnitOfWork, author_id: UUID, body: NewCorrection) -> CorrectionSummary:
    """Queue a change for a moderator. The author's identical pending correction is returned as it is."""
    if body.field not in targets.FIELDS_BY_TARGET[body.target_type]:
        raise InvalidRequestError(f"A {body.target_type} has no field {body.field}", field="body.field")
    await consume_rate_limit(work, CORRECTION_RATE_LIMIT, author_id)
    target = await targets.get_target(work, body.target_type, body.target_id)
    if not targets.is_published(target):
        raise NotFoundError(f"The {body.target_type} {body.target_id} does not exist")
    value = await targets.validate_value(work, target, body.field, body.proposed_value)
    if value == targets.get_current_value(target, body.field) and not _confirms_value(target, body.field):
        raise CorrectionUnchangedError(f"proposedValue is the current {body.field}")
    columns = {
        **dict(body),
        "proposed_value": value,
        "author_id": author_id,
        "status": CorrectionStatus.PENDING,
    }
    correction = await work.session.scalar(select(Correction).filter_by(**columns)) or Correction(
        **columns, target_name=await targets.get_target_name(work, target), created_at=work.now
    )
    return await _save_correction(work, correction)


async def suggest_store(work: UnitOfWork, author_id: UUID, new_store: NewStore) -> CorrectionSummary:
    await consume_rate_limit(work, CORRECTION_RATE_LIMIT, author_id)
    store = await create_pending_store(work, new_store)
    return await _queue_creation(
        work, author_id, CorrectionTarget.STORE, store, store.address or str(store.url)
    )


async def suggest_product(work: UnitOfWork, author_id: UUID, new_product: NewProduct) -> CorrectionSummary:
    await consume_rate_limit(work, CORRECTION_RATE_LIMIT, author_id)
    product = await create_product(work, new_product, listed=False)
    return await _queue_creation(work, author_id, CorrectionTarget.PRODUCT, product, product.type)


async def list_corrections(
    work: UnitOfWork, author_id: UUID, limit: int, cursor: str | None
) -> Page[CorrectionSummary]:
    statement = (
        select(Correction)
        .filter_by(author_id=author_id)
        .order_by(Correction.created_at.desc(), Correction.id.desc())
        .limit(limit + 1)
    )
    if cursor is not None:
        statement = statement.where(
            tuple_(Correction.created_at, Correction.id) < decode_cursor(cursor, TIME_AND_ID_ADAPTER)
        )
    rows, next_cursor = split_page(
        (await work.session.scalars(statement)).all(), limit, lambda row: (row.created_at, row.id)
    )
    return Page(items=[CorrectionSummary.model_validate(row) for row in rows], next_cursor=next_cursor)


async def apply_correction(work: UnitOfWork, correction_id: UUID) -> Correction:
    """Approve a pending correction. Its value is validated again, against the target's present state."""
    correction = await _lock_pending_correction(work, correction_id)
    target = await targets.get_target(work, correction.target_type, correction.target_id)
    await targets.apply_value(work, target, correction.field, correction.proposed_value)
    correction.status, correction.decided_at = CorrectionStatus.APPROVED, work.now
    return correction


async def reject_correction(work: UnitOfWork, correction_id: UUID, reason: str) -> Correction:
    """The author sees `reason`. A suggested store or product that was never published is deleted."""
    correction = await _lock_pending_correction(work, correction_id)
    if correction.field is CorrectionField.CREATION:
        target = await targets.get_target(work, correction.target_type, correction.target_id)
        if not targets.is_published(target):
            await work.session.delete(target)
    correction.status, correction.decided_at = CorrectionStatus.REJECTED, work.now
    correction.rejection_reason = reason
    return correction


def _confirms_value(target: targets.Target, field: CorrectionField) -> bool:
    """An unverified link and an estimated RRP are worth proposing again: approval makes them count."""
    if isinstance(target, Product):
        return field is CorrectionField.RRP_EUR and target.rrp_estimated
    return field is CorrectionField.URL and not (isinstance(target, Store) and target.url_verified)


async def _queue_creation(
    work: UnitOfWork,
    author_id: UUID,
    target_type: CorrectionTarget,
    target: Store | Product,
    description: str,
) -> CorrectionSummary:
    correction = Correction(
        target_type=target_type,
        target_id=target.id,
        target_name=target.name,
        field=CorrectionField.CREATION,
        proposed_value=description,
        author_id=author_id,
        created_at=work.now,
    )
    return await _save_correction(work, correction)


async def _save_correction(work: UnitOfWork, correction: Correction) -> CorrectionSummary:
    work.session.add(correction)
    await work.session.flush()
    return CorrectionSummary.model_validate(correction)


async def _lock_pending_correction(work: UnitOfWork, correction_id: UUID) -> Correction:
    correction = await work.session.get(
        Correction, correction_id, with_for_update=True, populate_existing=True
    )
    if correction is None:
        raise NotFoundError(f"Correction {correction_id} does not exist")
    if correction.status is not CorrectionStatus.PENDING:
        raise CorrectionDecidedError(f"Correction {correction_id} is already {correction.status}")
    return correction
