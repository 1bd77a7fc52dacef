import sys

import typer
from pydantic import ValidationError

import arrivage.models  # noqa: F401
from arrivage.cli import data, server
from arrivage.core.errors import ApiError, DataSourceError
from arrivage.core.settings import ConfigurationError, Settings
from arrivage.imports import commands as import_commands
from arrivage.scans import commands as scan_commands
from arrivage.users import commands as user_commands

app = typer.Typer(
    help="Run and administer the Arrivage server.", no_args_is_help=True, pretty_exceptions_enable=False
)
app.add_typer(server.app)
app.add_typer(data.app, name="data")
app.add_typer(user_commands.app, name="users")
app.add_typer(import_commands.app, name="imports")
app.add_typer(scan_commands.app, name="scans")


def run_command() -> None:
    try:
        Settings()
    except ValidationError as error:
        sys.exit(f"error: {error}")
    try:
        app()
    except (ApiError, DataSourceError, ConfigurationError) as error:
        sys.exit(f"error: {error}")
