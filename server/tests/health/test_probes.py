from unittest.mock import AsyncMock

import pytest
from redis.exceptions import ConnectionError as RedisConnectionError

from arrivage.core.database import create_engine


async def test_readiness_reports_redis(client):
    assert (await client.get("/health/ready")).json() == {"isRedisReachable": True}


async def test_process_stays_ready_without_redis(client, resources, monkeypatch):
    monkeypatch.setattr(resources.redis, "ping", AsyncMock(side_effect=RedisConnectionError))

    response = await client.get("/health/ready")

    assert (response.status_code, response.json()) == (200, {"isRedisReachable": False})


@pytest.mark.parametrize(("path", "expected_status"), [("/health/live", 204), ("/health/ready", 503)])
async def test_only_readiness_needs_the_database(client, resources, monkeypatch, path, expected_status):
    resources.settings.database_url += "_missing"
    monkeypatch.setattr(resources, "engine", create_engine(resources.settings))

    assert (await client.get(path)).status_code == expected_status
