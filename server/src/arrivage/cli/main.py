import sys

import typer
from asyncpg import UndefinedTableError
from pydantic import ValidationError
from pydantic_settings import SettingsError
from sqlalchemy.exc import DBAPIError

import arrivage.models  # noqa: F401
from arrivage.cli import data, server
from arrivage.core.errors import ApiError, DataSourceError
from arrivage.core.logs import configure_logging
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


def format_settings_error(error: ValidationError) -> str:
    """Names each setting as its environment variable."""
    return "; ".join(
        " ".join(
            [*(str(name).upper() for name in problem["loc"]), problem["msg"].removeprefix("Value error, ")]
        )
        for problem in error.errors()
    )


def validate_settings() -> None:
    try:
        Settings()
    except ValidationError as error:
        raise ConfigurationError(format_settings_error(error)) from error
    except SettingsError as error:
        raise ConfigurationError(f'{error}; expected a JSON list such as ["a", "b"]') from error


def run_command() -> None:
    configure_logging()
    try:
        validate_settings()
        app()
    except (ApiError, DataSourceError, ConfigurationError) as error:
        sys.exit(f"error: {error}")
    except DBAPIError as error:
        if getattr(error.orig, "sqlstate", None) != UndefinedTableError.sqlstate:
            raise
        sys.exit("error: The database of DATABASE_URL lacks a table; run `arrivage migrate`")
