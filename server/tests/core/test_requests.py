import pytest
from redis.exceptions import ConnectionError as RedisConnectionError


async def test_unknown_path_has_error_code(client):
    response = await client.get("/unknown")

    assert (response.status_code, response.json()["code"]) == (404, "not_found")


async def test_validation_error_names_field(collector):
    response = await collector.patch("/me", json={"displayName": "x" * 31})

    assert response.json()["details"] == {"field": "body.displayName"}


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


async def test_response_is_not_cacheable(collector):
    assert (await collector.get("/me")).headers["Cache-Control"] == "no-store"
