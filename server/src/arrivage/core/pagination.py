from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Callable, Sequence
from typing import Annotated, Any, Generic, TypeVar
from uuid import UUID

from fastapi import Query
from pydantic import AwareDatetime, TypeAdapter
from pydantic_core import to_json

from arrivage.core.errors import InvalidRequestError
from arrivage.core.schemas import ApiModel

MAX_PAGE_SIZE = 100
TIME_AND_ID_ADAPTER = TypeAdapter(tuple[AwareDatetime, UUID])

ItemT = TypeVar("ItemT")
KeyT = TypeVar("KeyT")

PageSize = Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)]
Cursor = Annotated[str | None, Query(max_length=400)]


class Page(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


def decode_cursor(cursor: str, key_adapter: TypeAdapter[KeyT]) -> KeyT:
    try:
        return key_adapter.validate_json(urlsafe_b64decode(cursor))
    except ValueError as error:
        raise InvalidRequestError("cursor is not a value of nextCursor", field="query.cursor") from error


def split_page(
    rows: Sequence[ItemT], limit: int, get_sort_key: Callable[[ItemT], Any]
) -> tuple[Sequence[ItemT], str | None]:
    """Split the result of a query limited to `limit + 1` rows into the page and the next cursor."""
    if len(rows) <= limit:
        return rows, None
    return rows[:limit], urlsafe_b64encode(to_json(get_sort_key(rows[limit - 1]))).decode()
