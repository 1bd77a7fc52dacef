import asyncio
from collections.abc import AsyncIterator, Awaitable, Callable, Iterable
from contextlib import asynccontextmanager
from functools import partial
from typing import Any
from uuid import UUID

import asyncpg
import structlog
from kombu.exceptions import OperationalError as BrokerError
from redis.exceptions import RedisError
from sqlalchemy.exc import DBAPIError
from sqlalchemy.ext.asyncio import AsyncSession

from arrivage.core.errors import InvalidRequestError, UnavailableError
from arrivage.core.events import Delivery, Disconnection, Event, publish_instruction
from arrivage.core.resources import Resources

CONNECTION_WAIT_SECONDS = 10
# A referenced row deleted concurrently, a deadlock, a lock or statement timeout, and a server shutdown.
TRANSIENT_SQL_STATES = {"23503", "40P01", "55P03", "57014", "57P01", "57P02", "57P03"}
# A parameter that PostgreSQL cannot represent: NUL, a lone surrogate or an oversized number.
UNSTORABLE_VALUE_SQL_STATES = {"22000", "22003", "22021", "22P05"}

logger = structlog.get_logger()


class UnitOfWork:
    """One transaction, its time, and the events and jobs that follow its commit."""

    def __init__(self, resources: Resources, session: AsyncSession) -> None:
        self.resources = resources
        self.settings = resources.settings
        self.session = session
        self.now = resources.clock()
        self.after_commit_actions: list[Callable[[], Awaitable[None]]] = []

    def publish_event(self, event: Event, user_ids: Iterable[UUID | str]) -> None:
        self._publish(Delivery(user_ids=list(map(str, user_ids)), payload=event.model_dump_json()))

    def broadcast_event(self, event: Event) -> None:
        self._publish(Delivery(user_ids=None, payload=event.model_dump_json()))

    def disconnect_sockets(self, user_id: UUID, session_id: UUID | None = None) -> None:
        self._publish(Disconnection(user_id=str(user_id), session_id=str(session_id) if session_id else None))

    def enqueue_job(self, name: str, **arguments: Any) -> None:
        self.after_commit_actions.append(partial(self.resources.send_job, name, arguments))

    def _publish(self, instruction: Delivery | Disconnection) -> None:
        self.after_commit_actions.append(partial(publish_instruction, self.resources, instruction))


@asynccontextmanager
async def open_unit_of_work(resources: Resources) -> AsyncIterator[UnitOfWork]:
    """Commit when the block ends, or roll back when it raises. Blocks must not be nested."""
    async with _open_transaction(resources) as session:
        work = UnitOfWork(resources, session)
        yield work
    for action in work.after_commit_actions:
        try:
            await action()
        except (RedisError, BrokerError, OSError) as error:
            # The write is committed. Clients refetch on reconnection, and periodic jobs find lost work.
            logger.warning("after_commit_action_failed", error=type(error).__name__)


@asynccontextmanager
async def _open_transaction(resources: Resources) -> AsyncIterator[AsyncSession]:
    try:
        async with asyncio.timeout(CONNECTION_WAIT_SECONDS):
            await resources.connection_semaphore.acquire()
    except TimeoutError as error:
        raise UnavailableError("Every database connection is busy", retry_after_seconds=2) from error
    try:
        async with AsyncSession(resources.engine, expire_on_commit=False) as session:
            await _connect_session(session)
            yield session
            await session.commit()
    except DBAPIError as error:
        sql_state = getattr(error.orig, "sqlstate", None)
        if error.connection_invalidated or sql_state in TRANSIENT_SQL_STATES:
            logger.warning("transaction_interrupted", sql_state=sql_state)
            raise UnavailableError("The transaction was interrupted", retry_after_seconds=1) from error
        if sql_state in UNSTORABLE_VALUE_SQL_STATES:
            raise InvalidRequestError("A value has a forbidden character or is out of range") from error
        raise
    finally:
        resources.connection_semaphore.release()


async def _connect_session(session: AsyncSession) -> None:
    try:
        await session.connection()
    except (OSError, asyncpg.PostgresError, DBAPIError) as error:
        logger.error("database_unreachable", error=str(getattr(error, "orig", error)))
        raise UnavailableError(
            "Cannot connect to PostgreSQL at DATABASE_URL", retry_after_seconds=5
        ) from error
