"""A session token is a JWT that names a session row, so deleting the row revokes it at once."""

from datetime import timedelta
from functools import lru_cache
from typing import NamedTuple
from uuid import UUID, uuid4

import jwt
from sqlalchemy import bindparam, delete, select

from arrivage.core.crypto import derive_key
from arrivage.core.errors import UnauthorizedError
from arrivage.core.settings import Settings
from arrivage.core.unit_of_work import UnitOfWork
from arrivage.users.models import User, UserSession

SESSION_LIFETIME = timedelta(days=180)
TOKEN_ALGORITHM = "HS256"
KEY_PURPOSE = "session-token"

# Built once, because every request runs it.
SELECT_SESSION_USER = (
    select(User)
    .join(UserSession)
    .where(UserSession.id == bindparam("session_id"), UserSession.expires_at > bindparam("now"))
)


class SessionClaims(NamedTuple):
    user_id: UUID
    session_id: UUID


# Loading validates the key, which takes as long as verifying a token.
_load_key = lru_cache(maxsize=1)(jwt.Key.load)


def _load_signing_key(settings: Settings) -> jwt.Key:
    return _load_key(derive_key(settings, KEY_PURPOSE), TOKEN_ALGORITHM)


def encode_token(settings: Settings, claims: SessionClaims) -> str:
    payload = {"sub": str(claims.user_id), "sid": str(claims.session_id)}
    return jwt.encode(payload, _load_signing_key(settings), TOKEN_ALGORITHM)


def decode_token(settings: Settings, token: str) -> SessionClaims:
    try:
        payload = jwt.decode(token, _load_signing_key(settings), [TOKEN_ALGORITHM])
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError("The session token is invalid") from error
    return SessionClaims(UUID(payload["sub"]), UUID(payload["sid"]))


def create_session_token(work: UnitOfWork, user: User) -> str:
    session_id = uuid4()
    work.session.add(
        UserSession(
            id=session_id, user_id=user.id, created_at=work.now, expires_at=work.now + SESSION_LIFETIME
        )
    )
    return encode_token(work.settings, SessionClaims(user.id, session_id))


async def get_session_user(work: UnitOfWork, claims: SessionClaims) -> User:
    user = await work.session.scalar(SELECT_SESSION_USER, {"session_id": claims.session_id, "now": work.now})
    if user is None:
        raise UnauthorizedError("The session has expired or was revoked")
    return user


async def revoke_session(work: UnitOfWork, claims: SessionClaims) -> None:
    await work.session.execute(delete(UserSession).filter_by(id=claims.session_id))
    work.disconnect_sockets(claims.user_id, claims.session_id)


async def revoke_all_sessions(work: UnitOfWork, user_id: UUID) -> None:
    await work.session.execute(delete(UserSession).filter_by(user_id=user_id))
    work.disconnect_sockets(user_id)
