from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import datetime
from typing import TypeVar
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import ForeignKey, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Mapped, mapped_column

from arrivage.core.database import Base
from arrivage.core.errors import InvalidRequestError
from arrivage.core.unit_of_work import UnitOfWork

ResponseT = TypeVar("ResponseT", bound=BaseModel)


class IdempotencyKeyReusedError(InvalidRequestError):
    code = "idempotency_key_reused"


class IdempotencyRecord(Base):
    __tablename__ = "idempotency_records"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True)
    key: Mapped[str] = mapped_column(primary_key=True)
    request_path: Mapped[str]
    response_json: Mapped[str] = mapped_column(default="")
    created_at: Mapped[datetime] = mapped_column(index=True)


@dataclass(frozen=True)
class IdempotentRequest:
    work: UnitOfWork
    user_id: UUID
    key: str | None
    request_path: str

    async def run_once(
        self, response_class: type[ResponseT], operation: Callable[[], Awaitable[ResponseT]]
    ) -> ResponseT:
        """Run `operation`, or return its stored response when the key has been used."""
        if self.key is None:
            return await operation()
        session = self.work.session
        # A concurrent request with the same key waits here until the first one commits or rolls back.
        inserted_key = await session.scalar(
            insert(IdempotencyRecord)
            .values(
                user_id=self.user_id, key=self.key, request_path=self.request_path, created_at=self.work.now
            )
            .on_conflict_do_nothing()
            .returning(IdempotencyRecord.key)
        )
        if inserted_key is None:
            record = await session.get_one(IdempotencyRecord, (self.user_id, self.key))
            if record.request_path != self.request_path:
                raise IdempotencyKeyReusedError(f"Idempotency-Key {self.key!r} was used for another request")
            return response_class.model_validate_json(record.response_json)
        response = await operation()
        await session.execute(
            update(IdempotencyRecord)
            .filter_by(user_id=self.user_id, key=self.key)
            .values(response_json=response.model_dump_json())
        )
        return response
