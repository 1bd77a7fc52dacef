import pytest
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

    assert response.status_code == 413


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
    monkeypatch.setattr(logs, "logger", logs.structlog.get_logger())
    with capture_logs() as entries:
        await client.get("/places/nearest", params={"lat": 45.7612, "lng": 4.8518})

    assert [sorted(entry) for entry in entries] == [["duration_ms", "event", "log_level", "route", "status"]]


def test_logged_exception_has_no_email_or_coordinates():
    event = logs.redact_exception(None, "error", {"exception": "Key (a.b@example.com, 45.7612) exists"})

    assert event["exception"] == "Key ([redacted], [redacted]) exists"


async def test_readiness_reports_redis(client):
    assert (await client.get("/health/ready")).json() == {"isRedisReachable": True}
