import pytest
from pydantic import SecretStr

from tests.factories.products import build_product
from tests.factories.restocks import build_report_rows
from tests.factories.stores import build_store


@pytest.fixture
def metrics_headers(resources):
    resources.settings.metrics_token = SecretStr("metrics-token")
    return {"Authorization": "Bearer metrics-token"}


async def test_metrics_are_absent_without_configured_token(client):
    assert (await client.get("/metrics", headers={"Authorization": "Bearer x"})).status_code == 404


async def test_session_token_does_not_open_metrics(collector, metrics_headers):
    assert (await collector.get("/metrics")).status_code == 404


async def test_metrics_report_alert_delay(client, metrics_headers, save_rows, clock):
    store, product = build_store(), build_product()
    await save_rows(
        store, product, *build_report_rows(store, product, minutes_ago=1, alerts_dispatched_at=clock.now)
    )

    response = await client.get("/metrics", headers=metrics_headers)

    assert 'arrivage_alert_delay_seconds{statistic="max"} 60.0' in response.text
