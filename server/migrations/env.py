import asyncio

from alembic import context
from sqlalchemy import Connection

from arrivage.core.database import create_engine
from arrivage.core.settings import ConfigurationError, Settings
from arrivage.models import metadata


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=metadata)
    with context.begin_transaction():
        context.run_migrations()


async def migrate_database(settings: Settings) -> None:
    engine = create_engine(settings)
    try:
        connection = await engine.connect()
    except Exception as error:
        # SQLAlchemy wraps the driver's error in `orig`.
        cause = getattr(error, "orig", error)
        raise ConfigurationError(
            f"Cannot connect to PostgreSQL at DATABASE_URL ({cause}); start it and create the database"
        ) from error
    try:
        await connection.run_sync(run_migrations)
    finally:
        await connection.close()
        await engine.dispose()


asyncio.run(migrate_database(context.config.attributes.get("settings") or Settings()))
