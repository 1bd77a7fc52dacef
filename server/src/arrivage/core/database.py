from collections.abc import Iterable
from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from typing import Annotated, Any
from uuid import UUID, uuid4

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    DateTime,
    Double,
    Enum,
    Executable,
    MetaData,
    Numeric,
    SQLColumnExpression,
    Text,
    Uuid,
    any_,
    bindparam,
    literal,
)
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, create_async_engine
from sqlalchemy.orm import DeclarativeBase, mapped_column
from sqlalchemy.types import TypeEngine

from arrivage.core.settings import Settings

CONNECTION_SETTINGS = {
    # JIT compilation takes longer than any query of this server.
    "jit": "off",
    # Without it, the requests that wait for one stuck transaction would hold every connection.
    "lock_timeout": "10s",
}
# Shorter than the app's request timeout. Migrations, commands and jobs have no limit.
API_STATEMENT_TIMEOUT = "10s"

# For `match_any`, with UUIDs that are already strings.
UUID_STRING = Uuid(as_uuid=False)

UuidPrimaryKey = Annotated[UUID, mapped_column(primary_key=True, default=uuid4)]


def list_enum_values(enum_class: type[StrEnum]) -> list[str]:
    return [member.value for member in enum_class]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "%(table_name)s_pkey",
            "fk": "%(table_name)s_%(column_0_N_name)s_fkey",
            "uq": "%(table_name)s_%(column_0_N_name)s_key",
            "ix": "%(table_name)s_%(column_0_N_name)s_idx",
            "ck": "%(table_name)s_%(constraint_name)s_check",
        }
    )
    type_annotation_map = {
        str: Text,
        float: Double,
        Decimal: Numeric(10, 2),
        datetime: DateTime(timezone=True),
        StrEnum: Enum(StrEnum, native_enum=False, length=32, values_callable=list_enum_values),
    }


def create_engine(settings: Settings, statement_timeout: str = "0") -> AsyncEngine:
    """`statement_timeout` is a PostgreSQL duration, where "0" disables the limit."""
    server_settings = CONNECTION_SETTINGS | {"statement_timeout": statement_timeout}
    return create_async_engine(
        # asyncpg parses the address itself, because the dialect refuses standard options such as sslmode.
        "postgresql+asyncpg://",
        connect_args={"dsn": settings.database_url, "timeout": 5, "server_settings": server_settings},
        pool_size=settings.database_pool_size,
        max_overflow=0,
        # The latest connection has its statements prepared and their plans cached.
        pool_use_lifo=True,
        hide_parameters=True,
    )


def match_any(
    column: SQLColumnExpression[Any],
    values: Iterable[str],
    value_type: TypeEngine[str] | type[TypeEngine[str]] = Text,
) -> ColumnElement[bool]:
    """`column = ANY(values)`, which takes one parameter where IN takes one per value."""
    return column == any_(literal(list(values), ARRAY(value_type)))


def match_any_parameter(column: SQLColumnExpression[Any], parameter_name: str) -> ColumnElement[bool]:
    """`match_any` for a statement that is built once, and receives its strings at execution."""
    return column == any_(bindparam(parameter_name, type_=ARRAY(Text)))


async def fetch_dicts(
    session: AsyncSession, statement: Executable, parameters: dict[str, Any]
) -> list[dict[str, Any]]:
    """Pydantic reads a dict several times faster than a `Row` or a `RowMapping`."""
    result = await session.execute(statement, parameters)
    column_names = list(result.keys())
    return [dict(zip(column_names, row, strict=True)) for row in result.all()]
