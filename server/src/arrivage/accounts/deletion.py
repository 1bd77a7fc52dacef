from sqlalchemy import delete

from arrivage.auth.email_codes import hash_email
from arrivage.auth.models import SignInCode
from arrivage.auth.registration_bans import ban_registration
from arrivage.core.unit_of_work import UnitOfWork
from arrivage.moderation.audit import clear_reasons
from arrivage.trades.withdrawal import prepare_offers_for_account_deletion
from arrivage.users.models import User


async def delete_account(work: UnitOfWork, user: User) -> None:
    """The foreign keys do the rest: personal data cascades, and contributions lose their author."""
    await prepare_offers_for_account_deletion(work, user.id)
    await clear_reasons(work, user.id)
    if user.suspended_at is not None:
        await ban_registration(work, user)
    if user.email is not None:
        await work.session.execute(
            delete(SignInCode).filter_by(email_hash=hash_email(work.settings, user.email))
        )
    await work.session.execute(delete(User).filter_by(id=user.id))
    work.disconnect_sockets(user.id)
