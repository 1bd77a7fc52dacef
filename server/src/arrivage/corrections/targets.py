"""Reads, validates and changes the row that a correction refers to."""

from typing import TypeVar
from uuid import UUID

from pydantic import BaseModel, ValidationError

from arrivage.core.errors import InvalidRequestError, NotFoundError
from arrivage.core.unit_of_work import UnitOfWork
from arrivage.corrections.models import CorrectionField, CorrectionTarget
from arrivage.products.editing import update_product, validate_product_changes
from arrivage.products.models import Product
from arrivage.products.schemas import ProductChanges
from arrivage.restocks.models import RestockReport
from arrivage.restocks.schemas import ReportUpdate
from arrivage.restocks.service import set_report_hidden, update_report
from arrivage.stores.editing import update_store, validate_store_changes
from arrivage.stores.models import Store, StoreStatus
from arrivage.stores.schemas import StoreChanges

Target = Store | Product | RestockReport
ChangesT = TypeVar("ChangesT", bound=BaseModel)

MODELS_BY_TARGET: dict[CorrectionTarget, type[Target]] = {
    CorrectionTarget.STORE: Store,
    CorrectionTarget.PRODUCT: Product,
    CorrectionTarget.REPORT: RestockReport,
}
FIELDS_BY_TARGET = {
    CorrectionTarget.STORE: {"name", "address", "kind", "url", "status"},
    CorrectionTarget.PRODUCT: {"name", "type", "rrp_eur", "ean"},
    CorrectionTarget.REPORT: {"level", "purchase_mode", "url", "validity"},
}


class InvalidCorrectionValueError(InvalidRequestError):
    code = "invalid_correction_value"


class InvalidLinkError(InvalidRequestError):
    code = "invalid_link"


class InvalidEanError(InvalidRequestError):
    code = "invalid_ean"


ERRORS_BY_FIELD = {CorrectionField.URL: InvalidLinkError, CorrectionField.EAN: InvalidEanError}


async def get_target(work: UnitOfWork, target_type: CorrectionTarget, target_id: UUID) -> Target:
    """The row whatever its status."""
    target: Target | None = await work.session.get(MODELS_BY_TARGET[target_type], target_id)
    if target is None:
        raise NotFoundError(f"The {target_type} {target_id} does not exist")
    return target


def is_published(target: Target) -> bool:
    match target:
        case Store():
            return target.status is not StoreStatus.PENDING
        case Product():
            return target.is_published
        case RestockReport():
            return target.hidden_at is None


async def get_target_name(work: UnitOfWork, target: Target) -> str:
    if isinstance(target, RestockReport):
        return (await work.session.get_one(Store, target.store_id)).name
    return target.name


def get_current_value(target: Target, field: CorrectionField) -> str | None:
    """In the format of `proposed_value`."""
    if field in (CorrectionField.CREATION, CorrectionField.VALIDITY):
        return None
    value = getattr(target, field)
    return None if value is None else str(value)


def parse_changes(changes_class: type[ChangesT], field: CorrectionField, value: str) -> ChangesT:
    try:
        return changes_class.model_validate({field.value: value})
    except ValidationError as error:
        error_class = ERRORS_BY_FIELD.get(field, InvalidCorrectionValueError)
        raise error_class(f"proposedValue is not a valid {field}: {error.errors()[0]['msg']}") from error


async def validate_value(work: UnitOfWork, target: Target, field: CorrectionField, value: str) -> str:
    """Return `value` as it would be stored in `target`, or raise."""
    match target:
        case Store():
            return str(validate_store_changes(target, parse_changes(StoreChanges, field, value))[field])
        case Product():
            values = await validate_product_changes(work, target, parse_changes(ProductChanges, field, value))
            return str(values[field])
        case RestockReport():
            if field is CorrectionField.VALIDITY:
                return value
            if field is CorrectionField.PURCHASE_MODE and target.purchase_mode is None:
                raise InvalidCorrectionValueError("An in-store report has no purchase_mode")
            return str(getattr(parse_changes(ReportUpdate, field, value), field))


async def apply_value(work: UnitOfWork, target: Target, field: CorrectionField, value: str) -> None:
    match target, field:
        case Store(), CorrectionField.CREATION:
            await update_store(work, target.id, StoreChanges(status=StoreStatus.ACTIVE))
        case Store(), _:
            await update_store(work, target.id, parse_changes(StoreChanges, field, value))
        case Product(), CorrectionField.CREATION:
            await update_product(work, target.id, ProductChanges(listed=True))
        case Product(), _:
            await update_product(work, target.id, parse_changes(ProductChanges, field, value))
        case RestockReport() as report, CorrectionField.VALIDITY:
            await set_report_hidden(work, report, hidden=True)
        case RestockReport() as report, _:
            await update_report(work, report, parse_changes(ReportUpdate, field, value))
