import io

from alembic import command

from arrivage.core.migrations import create_alembic_config
from arrivage.core.settings import Settings


def test_migrations_match_models(database_url):
    output = io.StringIO()
    config = create_alembic_config(Settings(database_url=database_url))
    config.stdout = output

    command.check(config)

    assert output.getvalue() == "No new upgrade operations detected.\n"
