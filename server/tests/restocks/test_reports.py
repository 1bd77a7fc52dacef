import asyncio
from collections import Counter
from datetime import datetime, timedelta
from uuid import uuid4

import pytest
from sqlalchemy import select

from arrivage.prices.models import PriceSighting
from arrivage.restocks.models import RestockReport
from tests.factories.restocks import post_report
from tests.factories.stores import build_store


async def test_feed_item_has_price_and_gap(collector, store, etb, get_feed):
    await post_report(collector, store, etb, price="60")

    [product] = (await get_feed())[0]["products"]

    assert (product["priceEur"], product["gapPercent"]) == ("60.00", 20)


async def test_feed_item_has_distance_from_home(collector, store, etb, get_feed):
    await post_report(collector, store, etb)

    assert (await get_feed())[0]["store"]["distanceKm"] == pytest.approx(1)


async def test_report_keeps_product_order(collector, store, etb, booster):
    response = await post_report(collector, store, booster, etb)

    assert [product["type"] for product in response.json()["created"]["products"]] == ["booster", "etb"]


async def test_report_does_not_identify_reporter(create_client, collector, store, etb):
    reporter = await create_client(display_name="Camille")
    await post_report(reporter, store, etb, price="60")

    response = await collector.get("/restocks")

    assert response.json()["items"][0]["isOwn"] is False
    assert str(reporter.user.id) not in response.text
    assert "Camille" not in response.text


async def test_report_enqueues_alert_dispatch(collector, store, etb, job_queue):
    report_id = (await post_report(collector, store, etb)).json()["created"]["id"]

    assert job_queue.pending_jobs == [("alerts.dispatch_report", {"report_id": report_id})]


@pytest.mark.parametrize(("delay_seconds", "sends_alerts"), [(3600, True), (3601, False)])
async def test_report_over_1_hour_late_sends_no_alert(
    collector, store, etb, clock, job_queue, fetch_all, delay_seconds, sends_alerts
):
    created_at = clock.now - timedelta(seconds=delay_seconds)

    await post_report(collector, store, etb, createdAt=created_at.isoformat())

    [report] = await fetch_all(select(RestockReport))
    assert report.created_at == created_at
    assert (bool(job_queue.pending_jobs), report.alerts_dispatched_at is None) == (sends_alerts, sends_alerts)


@pytest.mark.parametrize(("delay_seconds", "code"), [(21600, None), (21601, "report_too_late")])
async def test_report_over_6_hours_late_is_refused(collector, store, etb, clock, delay_seconds, code):
    created_at = clock.now - timedelta(seconds=delay_seconds)

    response = await post_report(collector, store, etb, createdAt=created_at.isoformat())

    assert response.json().get("code") == code


@pytest.mark.parametrize("created_at", ["2027-01-10T12:00:01Z", "9999-12-31T23:59:59-23:00"])
async def test_future_time_is_clamped(collector, store, etb, clock, created_at):
    response = await post_report(collector, store, etb, createdAt=created_at)

    assert datetime.fromisoformat(response.json()["created"]["createdAt"]) == clock.now


async def test_online_report_requires_purchase_mode(collector, online_store, etb):
    response = await post_report(collector, online_store, etb)

    assert (response.status_code, response.json()["code"]) == (422, "purchase_mode_required")


async def test_in_store_report_refuses_purchase_mode(collector, store, etb):
    response = await post_report(collector, store, etb, purchaseMode="raffle")

    assert (response.status_code, response.json()["code"]) == (422, "purchase_mode_not_allowed")


@pytest.mark.parametrize(("status", "code"), [("closed", "store_closed"), ("pending", "store_not_found")])
async def test_inactive_store_is_refused(collector, save_rows, etb, status, code):
    response = await post_report(collector, await save_rows(build_store(status=status)), etb)

    assert response.json()["code"] == code


async def test_unknown_product_is_refused(collector, store):
    response = await post_report(collector, store, products=[{"productId": str(uuid4())}])

    assert response.json()["code"] == "product_not_found"


@pytest.mark.parametrize("product_ids", [[], [uuid4()] * 2, [uuid4() for _ in range(21)]], ids=len)
async def test_empty_repeated_or_oversized_product_list_is_refused(collector, store, product_ids):
    response = await post_report(collector, store, products=[{"productId": str(id_)} for id_ in product_ids])

    assert response.json()["code"] == "invalid_request"


async def test_price_out_of_range_stores_nothing(collector, store, etb, get_feed):
    response = await post_report(collector, store, etb, price="0.49")

    assert response.json()["code"] == "price_out_of_range"
    assert await get_feed() == []


async def test_replayed_report_changes_nothing(collector, store, etb, get_feed, fetch_all):
    headers = {"Idempotency-Key": str(uuid4())}

    first, second = [await post_report(collector, store, etb, price="60", headers=headers) for _ in range(2)]

    assert first.json() == second.json()
    assert [restock["confirmationCount"] for restock in await get_feed()] == [0]
    assert len(await fetch_all(select(PriceSighting))) == 1


async def test_id_of_existing_report_is_refused(collector, store, booster, save_report):
    report = await save_report(store)

    response = await post_report(collector, store, booster, id=str(report.id))

    assert response.status_code == 409


async def test_rate_limit_holds_under_concurrent_reports(collector, store, etb):
    responses = await asyncio.gather(*(post_report(collector, store, etb, price="60") for _ in range(22)))

    assert Counter(response.status_code for response in responses) == {200: 20, 429: 2}
    assert {response.headers.get("Retry-After") for response in responses} == {None, "3600"}


async def test_new_report_is_broadcast_without_author_fields(
    create_client, collector, store, etb, open_socket
):
    socket = await open_socket(collector)

    await post_report(await create_client(), store, etb, price="60")

    restock = (await socket.receive_event("feed:added"))["restock"]
    assert restock["products"][0]["gapPercent"] == 20
    assert (restock["isOwn"], restock["store"]["distanceKm"]) == (False, None)
