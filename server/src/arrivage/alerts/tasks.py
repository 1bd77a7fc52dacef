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


@define_job("alerts.send_due_emails", schedule=timedelta(seconds=30))
async def send_due_emails(resources: Resources) -> None:
    await emails.send_due_emails(resources)


@define_job("alerts.delete_old_alerts", schedule=crontab(hour=4, minute=30))
async def delete_old_alerts(resources: Resources) -> None:
    async with open_unit_of_work(resources) as work:
        await inbox.delete_old_alerts(work)
