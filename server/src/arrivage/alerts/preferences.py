from datetime import time
from uuid import UUID

from sqlalchemy import update
from sqlalchemy.dialects.postgresql import insert

from arrivage.alerts.models import AlertPreference
from arrivage.alerts.schemas import AlertSettings, QuietHours
from arrivage.core.errors import ConflictError
from arrivage.core.unit_of_work import UnitOfWork
from arrivage.products.models import ProductType
from arrivage.restocks.models import PurchaseMode
from arrivage.users.models import User


class EmailAddressMissingError(ConflictError):
    code = "email_address_missing"


async def get_settings(work: UnitOfWork, user: User) -> AlertSettings:
    preference = await work.session.get(AlertPreference, user.id) or AlertPreference(
        product_types=list(ProductType), purchase_modes=list(PurchaseMode), email_enabled=False
    )
    quiet_hours = None
    if preference.quiet_start is not None and preference.quiet_end is not None:
        quiet_hours = QuietHours(start=f"{preference.quiet_start:%H:%M}", end=f"{preference.quiet_end:%H:%M}")
    return AlertSettings(
        radius_km=user.alert_radius_km,
        product_types=preference.product_types,
        purchase_modes=preference.purchase_modes,
        quiet_hours=quiet_hours,
        max_gap_percent=preference.max_gap_percent,
        email_enabled=preference.email_enabled,
    )


async def save_settings(work: UnitOfWork, user: User, settings: AlertSettings) -> None:
    if settings.email_enabled and user.email is None:
        raise EmailAddressMissingError("emailEnabled requires an account with an email address")
    user.alert_radius_km = settings.radius_km
    quiet_hours = settings.quiet_hours
    values = {
        "product_types": settings.product_types,
        "purchase_modes": settings.purchase_modes,
        "quiet_start": quiet_hours and time.fromisoformat(quiet_hours.start),
        "quiet_end": quiet_hours and time.fromisoformat(quiet_hours.end),
        "max_gap_percent": settings.max_gap_percent,
        "email_enabled": settings.email_enabled,
    }
    await work.session.execute(
        insert(AlertPreference)
        .values(user_id=user.id, **values)
        .on_conflict_do_update(index_elements=[AlertPreference.user_id], set_=values)
    )


async def disable_emails(work: UnitOfWork, user_id: UUID) -> None:
    await work.session.execute(update(AlertPreference).filter_by(user_id=user_id).values(email_enabled=False))
