"""Keeps a suspended user from ending the suspension by deleting the account and registering again."""

from datetime import timedelta

from sqlalchemy import select

from arrivage.auth.models import RegistrationBan
from arrivage.auth.schemas import VerifiedIdentity
from arrivage.core.crypto import compute_keyed_hash
from arrivage.core.errors import ForbiddenError
from arrivage.core.unit_of_work import UnitOfWork
from arrivage.users.models import User

BAN_DURATION = timedelta(days=365)


class RegistrationBannedError(ForbiddenError):
    code = "registration_banned"


async def ban_registration(work: UnitOfWork, user: User) -> None:
    for identity_hash in _hash_identity(work, user):
        await work.session.merge(
            RegistrationBan(identity_hash=identity_hash, expires_at=work.now + BAN_DURATION)
        )


async def ensure_not_banned(work: UnitOfWork, identity: VerifiedIdentity) -> None:
    """The identity is verified, so only its owner can learn of a ban."""
    bans = select(RegistrationBan).where(
        RegistrationBan.identity_hash.in_(_hash_identity(work, identity)),
        RegistrationBan.expires_at > work.now,
    )
    if await work.session.scalar(select(bans.exists())):
        raise RegistrationBannedError("The identity's account was deleted while suspended")


def _hash_identity(work: UnitOfWork, identity: User | VerifiedIdentity) -> list[bytes]:
    values_by_purpose = {"banned-email": identity.email, "banned-apple-subject": identity.apple_subject}
    return [
        compute_keyed_hash(work.settings, purpose, value)
        for purpose, value in values_by_purpose.items()
        if value is not None
    ]
