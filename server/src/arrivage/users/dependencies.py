from typing import Annotated

from fastapi import Depends, Header, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from arrivage.core.dependencies import Work
from arrivage.core.errors import ForbiddenError, UnauthorizedError
from arrivage.core.idempotency import IdempotentRequest
from arrivage.users.account_lock import lock_account
from arrivage.users.age import is_minor
from arrivage.users.models import Role, User
from arrivage.users.sessions import SessionClaims, decode_token, get_session_user

BEARER_SCHEME = HTTPBearer(auto_error=False)

BearerCredentials = Annotated[HTTPAuthorizationCredentials | None, Depends(BEARER_SCHEME)]


class AccountSuspendedError(ForbiddenError):
    code = "account_suspended"


class AdultsOnlyError(ForbiddenError):
    code = "adults_only"


async def get_session_claims(request: Request, credentials: BearerCredentials) -> SessionClaims:
    if credentials is None:
        raise UnauthorizedError("The Authorization header has no bearer token")
    return decode_token(request.app.state.resources.settings, credentials.credentials)


CurrentSession = Annotated[SessionClaims, Depends(get_session_claims)]


async def get_account_holder(request: Request, claims: CurrentSession, work: Work) -> User:
    if request.method != "GET":
        await lock_account(work, claims.user_id, is_exclusive=False)
    return await get_session_user(work, claims)


# Includes suspended users, who can still read their profile, export it and delete it.
AccountHolder = Annotated[User, Depends(get_account_holder)]


def ensure_not_suspended(user: User) -> None:
    if user.suspended_at is not None:
        raise AccountSuspendedError("The account is suspended")


async def get_current_user(request: Request, claims: CurrentSession, work: Work) -> User:
    user = await get_account_holder(request, claims, work)
    ensure_not_suspended(user)
    return user


CurrentUser = Annotated[User, Depends(get_current_user)]


async def get_current_adult(user: CurrentUser, work: Work) -> User:
    if is_minor(user, work.now):
        raise AdultsOnlyError("Trading and chat are for users aged 18 or over")
    return user


async def get_current_moderator(user: CurrentUser) -> User:
    if user.role is not Role.MODERATOR:
        raise ForbiddenError("The moderator role is required")
    return user


CurrentAdult = Annotated[User, Depends(get_current_adult)]
CurrentModerator = Annotated[User, Depends(get_current_moderator)]


IdempotencyKey = Annotated[str | None, Header(alias="Idempotency-Key", min_length=8, max_length=100)]


async def get_idempotent_request(
    request: Request, claims: CurrentSession, work: Work, key: IdempotencyKey = None
) -> IdempotentRequest:
    return IdempotentRequest(work, claims.user_id, key, f"{request.method} {request.scope['path']}")


Idempotency = Annotated[IdempotentRequest, Depends(get_idempotent_request)]
