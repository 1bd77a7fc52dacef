import json
import logging

import pytest
import structlog
from redis.exceptions import ConnectionError as RedisConnectionError
from structlog.testing import capture_logs

from arrivage.core import logs


async def test_unknown_path_has_error_code(client):
    response = await client.get("/unknown")

    assert (response.status_code, response.json()["code"]) == (404, "not_found")


async def test_validation_error_names_field(collector):
    response = await collector.patch("/me", json={"displayName": "x" * 31})

    assert response.json()["details"] == {"field": "body.displayName"}


async def test_json_body_over_256_kb_is_refused(collector):
    response = await collector.patch("/me", json={"displayName": "x" * 256 * 1024})

    assert (response.status_code, response.json()["code"]) == (413, "payload_too_large")


async def test_chunked_body_over_256_kb_is_refused(collector):
    async def generate_chunks():
        for _ in range(300):
            yield b" " * 1024

    response = await collector.patch("/me", content=generate_chunks())

    assert (response.status_code, response.json()["code"]) == (413, "payload_too_large")


async def test_route_can_raise_body_limit(collector):
    response = await collector.post("/scans", files={"photo": b"x" * 300 * 1024})

    assert response.status_code != 413


@pytest.mark.parametrize(
    "body",
    [b"[" * 100_000, b'{"position": {"lat": NaN, "lng": 1e999}}', b"\xff\xfe", b'{"place": "\\ud800"}'],
    ids=["deep", "non-finite", "not-utf-8", "surrogate"],
)
async def test_malformed_json_is_refused(collector, body):
    response = await collector.put("/me/home", content=body, headers={"Content-Type": "application/json"})

    assert response.json()["code"] == "invalid_request"


async def test_nul_character_is_refused(client):
    response = await client.get("/places", params={"country": "FR", "postcode": "69\x0003"})

    assert (response.status_code, response.json()["code"]) == (422, "invalid_request")


async def test_committed_write_succeeds_while_redis_is_down(resources, collector, monkeypatch):
    async def refuse_connection(*args):
        raise RedisConnectionError

    monkeypatch.setattr(resources.redis, "publish", refuse_connection)

    assert (await collector.delete("/auth/session")).status_code == 204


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


async def test_readiness_reports_redis(client):
    assert (await client.get("/health/ready")).json() == {"isRedisReachable": True}


async def test_response_is_not_cacheable(collector):
    assert (await collector.get("/me")).headers["Cache-Control"] == "no-store"
