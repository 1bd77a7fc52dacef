import pytest
from sqlalchemy import delete, update

from arrivage.restocks.models import RestockReport
from tests.factories.alerts import count_alerts


@pytest.fixture
async def reports(collector, report_restock, clock):
    """Three alerted reports, one minute apart, the oldest first."""
    created_reports = []
    for _ in range(3):
        clock.advance(minutes=1)
        created_reports.append(await report_restock())
    return created_reports


async def test_inbox_pages_newest_first(collector, reports):
    first_page = (await collector.get("/alerts", params={"limit": 2})).json()
    second_page = (await collector.get("/alerts", params={"cursor": first_page["nextCursor"]})).json()

    report_ids = [alert["restock"]["id"] for alert in first_page["items"] + second_page["items"]]
    assert report_ids == [report["id"] for report in reversed(reports)]


async def test_one_alert_is_marked_read(collector, reports):
    response = await collector.post("/alerts/read", json={"reportId": reports[0]["id"]})

    assert response.json() == {"unreadCount": 2}


async def test_alert_newer_than_until_stays_unread(collector, reports):
    response = await collector.post("/alerts/read", json={"until": reports[1]["createdAt"]})

    assert response.json() == {"unreadCount": 1}


async def test_hidden_report_leaves_inbox(collector, reports, fetch_all, clock):
    await fetch_all(update(RestockReport).values(hidden_at=clock.now).returning(RestockReport.id))

    assert (await collector.get("/alerts")).json() == {"items": [], "nextCursor": None, "unreadCount": 0}


async def test_alerts_are_deleted_after_14_days(collector, reports, clock, job_queue):
    clock.advance(days=14)

    await job_queue.run_job("alerts.delete_old_alerts")

    assert await count_alerts(collector) == 1


async def test_alert_of_deleted_report_is_not_counted(collector, report_restock, fetch_all):
    await report_restock()
    await fetch_all(delete(RestockReport).returning(RestockReport.id))

    inbox = (await collector.get("/alerts")).json()

    assert (inbox["items"], inbox["unreadCount"]) == ([], 0)
