from enum import IntEnum

from pydantic import BaseModel

from arrivage.core.resources import Resources
from arrivage.core.schemas import ApiModel

EVENT_CHANNEL = "events"


class Event(ApiModel):
    """A socket message from the server. Each subclass has a literal `type` and joins `ServerEvent`."""


class CloseCode(IntEnum):
    EVENTS_MISSED = 1012
    TRY_AGAIN_LATER = 1013
    MALFORMED_MESSAGE = 4400
    UNAUTHORIZED = 4401


class Delivery(BaseModel):
    """Sends `payload` to the sockets of `user_ids`, or to every socket when it is None."""

    user_ids: list[str] | None
    payload: str


class Disconnection(BaseModel):
    """Closes the sockets of `session_id`, or all those of the user when it is None."""

    user_id: str
    session_id: str | None


async def publish_instruction(resources: Resources, instruction: Delivery | Disconnection) -> None:
    await resources.redis.publish(resources.build_redis_key(EVENT_CHANNEL), instruction.model_dump_json())
