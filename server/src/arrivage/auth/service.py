import secrets
from datetime import timedelta

from cryptography.fernet import InvalidToken
from sqlalchemy import delete, select
from sqlalchemy.exc import IntegrityError

from arrivage.auth import apple, email_codes
from arrivage.auth.models import AppleNonce
from arrivage.auth.registration_bans import ensure_not_banned
from arrivage.auth.schemas import (
    AppleSignInRequest,
    RegistrationRequest,
    RegistrationRequired,
    SignedIn,
    VerifiedIdentity,
)
from arrivage.core.crypto import create_cipher
from arrivage.core.errors import ConflictError, InvalidRequestError
from arrivage.core.rate_limits import RateLimit, consume_rate_limit
from arrivage.core.resources import Resources
from arrivage.core.unit_of_work import UnitOfWork, open_unit_of_work
from arrivage.users.models import User
from arrivage.users.service import build_profile, create_user, find_user_by_email
from arrivage.users.sessions import create_session_token

REGISTRATION_LIFETIME = timedelta(minutes=30)
REGISTRATION_KEY_PURPOSE = "registration-token"
NONCE_LIFETIME = timedelta(minutes=10)
NONCE_LIMIT = RateLimit("Apple nonces per client address", 300, timedelta(hours=1))
# Each attempt makes the server call Apple, even with an invalid token.
APPLE_SIGN_IN_LIMIT = RateLimit("Apple sign-ins per client address", 300, timedelta(hours=1))


class RegistrationExpiredError(InvalidRequestError):
    code = "registration_expired"


class AccountExistsError(ConflictError):
    code = "account_exists"


async def sign_in_with_email(resources: Resources, email: str, code: str) -> SignedIn | RegistrationRequired:
    await email_codes.consume_code(resources, email, code)
    async with open_unit_of_work(resources) as work:
        user = await find_user_by_email(work, email)
        if user is None:
            return await _start_registration(work, VerifiedIdentity(email=email))
        return _start_session(work, user)


async def create_apple_nonce(work: UnitOfWork, client_address: str) -> str:
    await consume_rate_limit(work, NONCE_LIMIT, client_address)
    nonce = secrets.token_urlsafe(32)
    work.session.add(AppleNonce(value=nonce, expires_at=work.now + NONCE_LIFETIME))
    return nonce


async def sign_in_with_apple(
    resources: Resources, request: AppleSignInRequest, client_address: str
) -> SignedIn | RegistrationRequired:
    async with open_unit_of_work(resources) as work:
        await consume_rate_limit(work, APPLE_SIGN_IN_LIMIT, client_address)
    claims = await apple.verify_identity_token(resources, request.identity_token)
    await _consume_apple_nonce(resources, claims.nonce)
    encrypted_refresh_token = await apple.exchange_authorization_code(resources, request.authorization_code)
    email = claims.email.lower() if claims.email and claims.email_verified else None
    async with open_unit_of_work(resources) as work:
        user = await work.session.scalar(select(User).where(User.apple_subject == claims.sub))
        if user is None and email is not None:
            user = await find_user_by_email(work, email)
            if user is not None and user.apple_subject is not None:
                # The address belongs to the account of another Apple ID.
                user = email = None
        if user is None:
            identity = VerifiedIdentity(
                email=email, apple_subject=claims.sub, encrypted_apple_refresh_token=encrypted_refresh_token
            )
            return await _start_registration(work, identity)
        user.apple_subject, user.encrypted_apple_refresh_token = claims.sub, encrypted_refresh_token
        return _start_session(work, user)


async def register_user(work: UnitOfWork, request: RegistrationRequest) -> SignedIn:
    try:
        identity_json = create_cipher(work.settings, REGISTRATION_KEY_PURPOSE).decrypt_at_time(
            request.registration_token, int(REGISTRATION_LIFETIME.total_seconds()), int(work.now.timestamp())
        )
    except InvalidToken as error:
        raise RegistrationExpiredError("registrationToken is invalid or has expired") from error
    identity = VerifiedIdentity.model_validate_json(identity_json)
    await ensure_not_banned(work, identity)
    try:
        user = await create_user(work, request, email=identity.email, apple_subject=identity.apple_subject)
    except IntegrityError as error:
        raise AccountExistsError("The identity already has an account; sign in again") from error
    user.encrypted_apple_refresh_token = identity.encrypted_apple_refresh_token
    return _start_session(work, user)


async def _consume_apple_nonce(resources: Resources, nonce: str) -> None:
    async with open_unit_of_work(resources) as work:
        deleted_nonce = await work.session.scalar(
            delete(AppleNonce)
            .where(AppleNonce.value == nonce, AppleNonce.expires_at > work.now)
            .returning(AppleNonce.value)
        )
    if deleted_nonce is None:
        raise apple.InvalidAppleTokenError("The nonce of identityToken is unknown, expired or already used")


def _start_session(work: UnitOfWork, user: User) -> SignedIn:
    return SignedIn(token=create_session_token(work, user), user=build_profile(user, work.now))


async def _start_registration(work: UnitOfWork, identity: VerifiedIdentity) -> RegistrationRequired:
    """The identity travels in an encrypted token, so nothing is stored before the age check."""
    await ensure_not_banned(work, identity)
    cipher = create_cipher(work.settings, REGISTRATION_KEY_PURPOSE)
    token = cipher.encrypt_at_time(identity.model_dump_json().encode(), int(work.now.timestamp()))
    return RegistrationRequired(registration_token=token.decode())
