"""The opt-in email for an alert that finds the app closed."""

from email.message import EmailMessage
from uuid import UUID

import structlog
from sqlalchemy import Select, select

from arrivage.alerts.email_texts import EMAIL_TEXTS, format_product_line
from arrivage.alerts.models import Alert, AlertPreference
from arrivage.alerts.unsubscribe import build_unsubscribe_url
from arrivage.core.mail import MailUnavailableError, build_email
from arrivage.core.resources import Resources
from arrivage.core.settings import Settings
from arrivage.core.unit_of_work import UnitOfWork, open_unit_of_work
from arrivage.restocks.items import get_restocks
from arrivage.restocks.schemas import Restock
from arrivage.users.models import User

# Small, so that a worker is soon free for the next dispatch.
EMAILS_PER_JOB = 20

logger = structlog.get_logger()


def _select_subscribers(report_id: UUID) -> Select[User]:
    return (
        select(User)
        .join(Alert)
        .join(AlertPreference)
        .where(Alert.report_id == report_id, ~Alert.is_read, AlertPreference.email_enabled)
    )


async def enqueue_alert_emails(work: UnitOfWork, report_id: UUID, present_user_ids: set[str]) -> None:
    subscriber_ids = await work.session.scalars(_select_subscribers(report_id).with_only_columns(User.id))
    user_ids = sorted(set(map(str, subscriber_ids)) - present_user_ids)
    for start in range(0, len(user_ids), EMAILS_PER_JOB):
        batch = user_ids[start : start + EMAILS_PER_JOB]
        work.enqueue_job("alerts.send_emails", report_id=str(report_id), user_ids=batch)


async def send_alert_emails(resources: Resources, report_id: UUID, user_ids: list[UUID]) -> None:
    async with open_unit_of_work(resources) as work:
        restock = (await get_restocks(work, [report_id])).get(report_id)
        users = (
            await work.session.scalars(_select_subscribers(report_id).where(User.id.in_(user_ids)))
        ).all()
    if restock is None or restock.sold_out or restock.expires_at <= work.now:
        return
    for user in users:
        if user.email is not None:
            try:
                await resources.send_mail(_build_alert_email(resources.settings, user, user.email, restock))
            except MailUnavailableError as error:
                # One refused address must not cancel the others. The alert remains in the inbox.
                logger.warning("alert_email_failed", error=error.message)


def _build_alert_email(settings: Settings, user: User, recipient: str, restock: Restock) -> EmailMessage:
    texts = EMAIL_TEXTS[user.language]
    heading = texts.purchase_modes[restock.purchase_mode] if restock.purchase_mode else texts.in_store
    subject = texts.subject.format(heading=heading, store=restock.store.name)
    unsubscribe_url = build_unsubscribe_url(settings, user)
    body = texts.body.format(
        subject=subject,
        products="\n".join(format_product_line(product, user.language) for product in restock.products),
        report_url=f"{settings.public_url}/links/restocks/{restock.id}",
        unsubscribe_url=unsubscribe_url,
    )
    message = build_email(settings, recipient=recipient, subject=subject, body=body)
    # RFC 8058: mail clients show their own one-click button.
    message["List-Unsubscribe"] = f"<{unsubscribe_url}>"
    message["List-Unsubscribe-Post"] = "List-Unsubscribe=One-Click"
    return message
