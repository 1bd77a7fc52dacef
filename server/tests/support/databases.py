import asyncio
from contextlib import contextmanager
from urllib.parse import urlsplit
from uuid import uuid4

import asyncpg
from sqlalchemy import text

from arrivage.core.settings import Settings
from arrivage.models import metadata

SERVER_URL = Settings().database_url
DELETE_ALL_ROWS = "DO $$ BEGIN {} END $$".format(
    " ".join(f'DELETE FROM "{table.name}";' for table in reversed(metadata.sorted_tables))
)


def build_database_url(name):
    return urlsplit(SERVER_URL)._replace(path=f"/{name}").geturl()


async def execute_on_server(statement):
    connection = await asyncpg.connect(SERVER_URL, database="postgres")
    try:
        await connection.execute(statement)
    finally:
        await connection.close()


async def delete_all_rows(engine):
    async with engine.begin() as connection:
        await connection.execute(text(DELETE_ALL_ROWS))


@contextmanager
def create_temporary_database():
    name = f"arrivage_test_{uuid4().hex[:12]}"
    asyncio.run(execute_on_server(f"CREATE DATABASE {name}"))
    asyncio.run(execute_on_server(f"ALTER DATABASE {name} SET synchronous_commit = off"))
    try:
        yield build_database_url(name)
    finally:
        asyncio.run(execute_on_server(f"DROP DATABASE {name} WITH (FORCE)"))
