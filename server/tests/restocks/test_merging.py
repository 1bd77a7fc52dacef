import asyncio
from datetime import timedelta

import pytest

from tests.factories.restocks import post_report


def list_confirmation_counts(restocks):
    return [restock["confirmationCount"] for restock in restocks]


@pytest.mark.parametrize(("elapsed_seconds", "expected_counts"), [(1200, [1]), (1800, [1]), (1801, [0, 0])])
async def test_duplicate_within_30_minutes_adds_confirmation(
    create_client, collector, store, etb, clock, get_feed, elapsed_seconds, expected_counts
):
    await post_report(await create_client(), store, etb)
    clock.advance(seconds=elapsed_seconds)

    await post_report(collector, store, etb)

    assert list_confirmation_counts(await get_feed()) == expected_counts


async def test_duplicates_of_author_count_once(collector, store, etb, get_feed):
    for _ in range(3):
        await post_report(collector, store, etb)

    assert list_confirmation_counts(await get_feed()) == [1]


async def test_remaining_products_form_new_report(collector, store, etb, booster, save_report):
    report = await save_report(store, etb)

    result = (await post_report(collector, store, etb, booster)).json()

    assert [restock["id"] for restock in result["confirmed"]] == [str(report.id)]
    assert [product["id"] for product in result["created"]["products"]] == [str(booster.id)]


async def test_duplicate_of_two_products_adds_one_confirmation(collector, store, etb, booster, save_report):
    await save_report(store, etb, booster)

    result = (await post_report(collector, store, etb, booster)).json()

    assert (result["created"], list_confirmation_counts(result["confirmed"])) == (None, [1])


async def test_duplicate_sends_no_alert(collector, store, etb, save_report, job_queue):
    await save_report(store)

    await post_report(collector, store, etb)

    assert job_queue.pending_jobs == []


async def test_price_of_duplicate_shows_on_confirmed_report(collector, store, etb, save_report, get_feed):
    await save_report(store, minutes_ago=5)

    await post_report(collector, store, etb, price="55")

    assert (await get_feed())[0]["products"][0]["gapPercent"] == 10


@pytest.mark.parametrize(("purchase_mode", "expected_counts"), [("raffle", [1]), ("in_stock", [0, 0])])
async def test_online_duplicate_needs_same_purchase_mode(
    collector, online_store, etb, save_report, get_feed, purchase_mode, expected_counts
):
    await save_report(online_store, purchase_mode="raffle")

    await post_report(collector, online_store, etb, purchaseMode=purchase_mode)

    assert list_confirmation_counts(await get_feed()) == expected_counts


@pytest.mark.parametrize(("minutes_late", "is_merged"), [(120, True), (200, False)])
async def test_queued_report_merges_by_its_submission_time(
    collector, store, etb, save_report, clock, minutes_late, is_merged
):
    await save_report(store, minutes_ago=130)
    created_at = clock.now - timedelta(minutes=minutes_late)

    response = await post_report(collector, store, etb, createdAt=created_at.isoformat())

    assert (response.json()["created"] is None) == is_merged


async def test_sold_out_report_takes_no_duplicate(collector, store, etb, save_report):
    await save_report(store, sold_out=True)

    assert (await post_report(collector, store, etb)).json()["confirmed"] == []


async def test_hidden_report_takes_no_duplicate(collector, store, etb, save_report, clock):
    await save_report(store, hidden_at=clock.now)

    assert (await post_report(collector, store, etb)).json()["created"] is not None


async def test_20_concurrent_duplicates_produce_one_report(create_client, store, etb, get_feed, job_queue):
    clients = [await create_client() for _ in range(20)]

    await asyncio.gather(*(post_report(client, store, etb, price="60") for client in clients))

    assert list_confirmation_counts(await get_feed()) == [19]
    assert len(job_queue.pending_jobs) == 1
