import json

import typer
import uvicorn

from arrivage.app import create_app
from arrivage.core.database import API_STATEMENT_TIMEOUT
from arrivage.core.garbage_collection import reduce_collection_pauses
from arrivage.core.logs import configure_logging
from arrivage.core.migrations import apply_migrations
from arrivage.core.openapi import build_openapi_document
from arrivage.core.resources import create_resources
from arrivage.core.settings import Settings

MAX_SOCKET_FRAME_BYTES = 8192
SHUTDOWN_TIMEOUT_SECONDS = 20

app = typer.Typer()


@app.command("serve")
def serve_api(host: str = "127.0.0.1", port: int = 8000) -> None:
    """Run one API process."""
    settings = Settings()
    settings.get_secret_key()
    configure_logging()
    api = create_app(create_resources(settings, API_STATEMENT_TIMEOUT))
    reduce_collection_pauses()
    uvicorn.run(
        api,
        host=host,
        port=port,
        # uvicorn's own request lines contain client addresses and positions.
        access_log=False,
        log_level="warning",
        log_config=None,
        forwarded_allow_ips=settings.trusted_proxies,
        ws_max_size=MAX_SOCKET_FRAME_BYTES,
        ws_per_message_deflate=False,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
    )


@app.command("migrate")
def migrate_database() -> None:
    """Apply the pending migrations."""
    apply_migrations(Settings())


@app.command("openapi")
def print_openapi() -> None:
    """Print the OpenAPI document."""
    document = build_openapi_document(create_app(create_resources(Settings())))
    typer.echo(json.dumps(document, indent=2, ensure_ascii=False))
