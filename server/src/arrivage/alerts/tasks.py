from datetime import timedelta
from uuid import UUID

from celery.schedules import crontab

from arrivage.alerts import dispatch, emails, inbox
from arrivage.core.jobs import define_job
from arrivage.core.resources import Resources
from arrivage.core.unit_of_work import open_unit_of_work


@define_job("alerts.dispatch_report")
async def dispatch_report(resources: Resources, report_id: str) -> None:
    await dispatch.dispatch_report(resources, UUID(report_id))


@define_job("alerts.enqueue_undispatched_reports", schedule=timedelta(seconds=15))
async def enqueue_undispatched_reports(resources: Resources) -> None:
    async with open_unit_of_work(resources) as work:
        await dispatch.enqueue_undispatched_reports(work)


@define_job("alerts.send_emails")
async def send_emails(resources: Resources, report_id: str, user_ids: list[str]) -> None:
    await emails.send_alert_emails(resources, UUID(report_id), [UUID(user_id) for user_id in user_ids])


@define_job("alerts.delete_old_alerts", schedule=crontab(hour=4, minute=30))
async def delete_old_alerts(resources: Resources) -> None:
    async with open_unit_of_work(resources) as work:
        await inbox.delete_old_alerts(work)
