import asyncio
from collections import defaultdict
from collections.abc import Iterable, Iterator
from contextlib import contextmanager

import structlog
from pydantic import TypeAdapter
from redis.exceptions import RedisError

from arrivage.core.events import EVENT_CHANNEL, CloseCode, Delivery, Disconnection
from arrivage.core.metrics import OPEN_SOCKETS
from arrivage.core.resources import Resources

MAX_QUEUED_MESSAGES = 256
RESUBSCRIBE_DELAY_SECONDS = 1
POLL_TIMEOUT_SECONDS = 30

INSTRUCTION_ADAPTER: TypeAdapter[Delivery | Disconnection] = TypeAdapter(Delivery | Disconnection)

logger = structlog.get_logger()


class SocketConnection:
    """The send queue of one socket, so that a slow reader delays nobody else."""

    def __init__(self, session_id: str) -> None:
        self.session_id = session_id
        self.queue: asyncio.Queue[str] = asyncio.Queue(MAX_QUEUED_MESSAGES)
        self.close_code: asyncio.Future[CloseCode] = asyncio.get_running_loop().create_future()

    def send_message(self, payload: str) -> None:
        try:
            self.queue.put_nowait(payload)
        except asyncio.QueueFull:
            self.close(CloseCode.EVENTS_MISSED)

    def close(self, code: CloseCode) -> None:
        if not self.close_code.done():
            self.close_code.set_result(code)


class SocketHub:
    """Relays the events that any process publishes in Redis to the sockets of this process."""

    def __init__(self, resources: Resources) -> None:
        self.resources = resources
        self.subscribed = asyncio.Event()
        self.connections_by_user: defaultdict[str, set[SocketConnection]] = defaultdict(set)

    @contextmanager
    def register_connection(self, user_id: str, session_id: str) -> Iterator[SocketConnection]:
        connection = SocketConnection(session_id)
        self.connections_by_user[user_id].add(connection)
        try:
            with OPEN_SOCKETS.track_inprogress():
                yield connection
        finally:
            self.connections_by_user[user_id].discard(connection)
            if not self.connections_by_user[user_id]:
                del self.connections_by_user[user_id]

    async def relay_events(self) -> None:
        while True:
            try:
                await self._relay_subscription()
            except (RedisError, OSError) as error:
                logger.warning("event_subscription_lost", error=type(error).__name__)
            self.subscribed.clear()
            self._close_all_connections()
            await asyncio.sleep(RESUBSCRIBE_DELAY_SECONDS)

    async def _relay_subscription(self) -> None:
        async with self.resources.redis.pubsub() as pubsub:
            await pubsub.subscribe(self.resources.build_redis_key(EVENT_CHANNEL))
            while True:
                message = await pubsub.get_message(timeout=POLL_TIMEOUT_SECONDS)
                if message is None:
                    continue
                if message["type"] == "subscribe":
                    # The client library also resubscribes by itself after a short outage.
                    self._close_all_connections()
                    self.subscribed.set()
                else:
                    self._apply_instruction(INSTRUCTION_ADAPTER.validate_json(message["data"]))

    def _apply_instruction(self, instruction: Delivery | Disconnection) -> None:
        if isinstance(instruction, Delivery):
            user_ids = self.connections_by_user if instruction.user_ids is None else instruction.user_ids
            for connection in self._list_connections(user_ids):
                connection.send_message(instruction.payload)
        else:
            for connection in self._list_connections([instruction.user_id]):
                if instruction.session_id in (None, connection.session_id):
                    connection.close(CloseCode.UNAUTHORIZED)

    def _close_all_connections(self) -> None:
        """Pub/sub keeps nothing during an outage; closing makes each client reconnect and catch up."""
        for connection in self._list_connections(self.connections_by_user):
            connection.close(CloseCode.EVENTS_MISSED)

    def _list_connections(self, user_ids: Iterable[str]) -> list[SocketConnection]:
        return [
            connection for user_id in user_ids for connection in self.connections_by_user.get(user_id, ())
        ]
