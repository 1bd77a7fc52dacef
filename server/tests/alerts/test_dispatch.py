import asyncio
from uuid import UUID

from sqlalchemy import select, update

from arrivage.alerts.models import Alert
from arrivage.restocks.models import RestockReport
from tests.factories.alerts import count_alerts
from tests.factories.stores import build_online_store, build_store
from tests.factories.users import build_user


async def test_alert_reaches_socket_with_purchase_mode(collector, open_socket, report_restock):
    socket = await open_socket(collector)

    await report_restock(store=build_online_store(), purchaseMode="raffle")

    assert (await socket.receive_event("restock:new"))["alert"]["restock"]["purchaseMode"] == "raffle"


async def test_online_report_reaches_every_range_of_user_ids(save_rows, fetch_all, report_restock):
    user_ids = {UUID(int=value) for value in (0, 2**126 - 1, 2**126, 2**127, 2**128 - 1)}
    await save_rows(*(build_user(id=user_id) for user_id in user_ids))

    await report_restock(store=build_online_store(), purchaseMode="in_stock")

    assert set(await fetch_all(select(Alert.user_id))) == user_ids


async def test_store_limit_holds_under_concurrent_workers(collector, report_restock, job_queue):
    store = build_store()
    reports = [await report_restock(store=store, dispatch=False) for _ in range(4)]

    await asyncio.gather(
        *(job_queue.run_job("alerts.dispatch_report", report_id=report["id"]) for report in reports)
    )

    assert await count_alerts(collector) == 1


async def test_lost_job_is_recovered(collector, report_restock, job_queue):
    await report_restock(dispatch=False)
    job_queue.pending_jobs.clear()

    await job_queue.run_job("alerts.enqueue_undispatched_reports")
    await job_queue.run_pending_jobs()

    assert await count_alerts(collector) == 1


async def test_interrupted_dispatch_publishes_stored_alerts(
    collector, report_restock, open_socket, job_queue, fetch_all
):
    report = await report_restock()
    await fetch_all(update(RestockReport).values(alerts_dispatched_at=None).returning(RestockReport.id))
    socket = await open_socket(collector)

    await job_queue.run_job("alerts.dispatch_report", report_id=report["id"])

    assert (await socket.receive_event("restock:new"))["alert"]["restock"]["id"] == report["id"]


async def test_completed_dispatch_is_not_repeated(create_client, report_restock, job_queue):
    report = await report_restock()
    newcomer = await create_client()

    await job_queue.run_job("alerts.dispatch_report", report_id=report["id"])

    assert await count_alerts(newcomer) == 0
