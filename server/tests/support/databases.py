import asyncio
from contextlib import contextmanager
from urllib.parse import urlsplit
from uuid import uuid4

import asyncpg

from arrivage.core.settings import Settings

SERVER_URL = Settings().database_url


def build_database_url(name):
    return urlsplit(SERVER_URL)._replace(path=f"/{name}").geturl()


async def execute_on_server(statement):
    connection = await asyncpg.connect(SERVER_URL, database="postgres")
    try:
        await connection.execute(statement)
    finally:
        await connection.close()


@contextmanager
def create_temporary_database():
    name = f"arrivage_test_{uuid4().hex[:12]}"
    asyncio.run(execute_on_server(f"CREATE DATABASE {name}"))
    asyncio.run(execute_on_server(f"ALTER DATABASE {name} SET synchronous_commit = off"))
    try:
        yield build_database_url(name)
    finally:
        asyncio.run(execute_on_server(f"DROP DATABASE {name} WITH (FORCE)"))
