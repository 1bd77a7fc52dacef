import json
import logging

import pytest
import structlog
from structlog.testing import capture_logs

from arrivage.core import logs


async def test_request_log_has_no_position(client, monkeypatch):
    monkeypatch.setattr(logs, "logger", structlog.get_logger())
    with capture_logs() as entries:
        await client.get("/places/nearest", params={"lat": 45.7612, "lng": 4.8518})

    assert [sorted(entry) for entry in entries] == [["duration_ms", "event", "log_level", "route", "status"]]


@pytest.fixture
def restore_logging(monkeypatch):
    configuration = structlog.get_config()
    monkeypatch.setattr(logging.root, "handlers", [])
    yield
    structlog.configure(**configuration)


def test_exception_logged_by_library_has_no_email_or_coordinates(restore_logging, capsys):
    error = ValueError("Key (a.b@example.com, 45.7612) exists")
    logs.configure_logging()

    logging.getLogger("celery").error("Task raised %s", error, exc_info=error)

    entry = json.loads(capsys.readouterr().err)
    assert entry["event"] == "Task raised Key ([redacted], [redacted]) exists"
    assert entry["exception"] == "ValueError: Key ([redacted], [redacted]) exists"
