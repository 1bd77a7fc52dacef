"""The opt-in email for an alert that finds the app closed."""

from email.message import EmailMessage
from uuid import UUID

import structlog
from sqlalchemy import not_, select, update

from arrivage.alerts.email_texts import EMAIL_TEXTS, format_product_line
from arrivage.alerts.models import Alert, AlertPreference
from arrivage.alerts.unsubscribe import build_unsubscribe_url
from arrivage.core.database import UUID_STRING, match_any
from arrivage.core.mail import MailUnavailableError, MessageRefusedError, build_email
from arrivage.core.resources import Resources
from arrivage.core.settings import Settings
from arrivage.core.unit_of_work import UnitOfWork, open_unit_of_work
from arrivage.restocks.items import get_restocks
from arrivage.restocks.schemas import Restock
from arrivage.users.models import User

SELECT_NEXT_DUE_ALERT = (
    select(Alert)
    .where(Alert.is_email_due)
    .order_by(Alert.created_at)
    .limit(1)
    .with_for_update(skip_locked=True)
)

logger = structlog.get_logger()


async def enqueue_alert_emails(work: UnitOfWork, report_id: UUID, present_user_ids: set[str]) -> None:
    """A due email is marked on its alert, so that it survives an outage of Redis or SMTP."""
    subscriber_ids = select(AlertPreference.user_id).where(AlertPreference.email_enabled)
    is_present = match_any(Alert.user_id, present_user_ids, UUID_STRING)
    user_ids = await work.session.scalars(
        update(Alert)
        .where(Alert.report_id == report_id, Alert.user_id.in_(subscriber_ids), not_(is_present))
        .values(is_email_due=True)
        .returning(Alert.user_id)
        .execution_options(synchronize_session=False)
    )
    if user_ids.first() is not None:
        work.enqueue_job("alerts.send_due_emails")


async def send_due_emails(resources: Resources) -> None:
    """Send one email and enqueue this job again, so that a dispatch does not wait behind a batch."""
    try:
        async with open_unit_of_work(resources) as work:
            if alert := await work.session.scalar(SELECT_NEXT_DUE_ALERT):
                await _send_alert_email(work, alert)
                alert.is_email_due = False
                work.enqueue_job("alerts.send_due_emails")
    except MailUnavailableError as error:
        # The email stays due, and the next periodic run tries again.
        logger.warning("alert_emails_postponed", error=error.message)


async def _send_alert_email(work: UnitOfWork, alert: Alert) -> None:
    """Send nothing if the email has become obsolete, or the user has unsubscribed, since the dispatch."""
    user = await work.session.scalar(
        select(User).join(AlertPreference).where(User.id == alert.user_id, AlertPreference.email_enabled)
    )
    if user is None or user.email is None or alert.is_read:
        return
    restock = (await get_restocks(work, [alert.report_id])).get(alert.report_id)
    if restock is None or restock.sold_out or restock.expires_at <= work.now:
        return
    try:
        await work.resources.send_mail(_build_alert_email(work.settings, user, user.email, restock))
    except MessageRefusedError as error:
        # One refused address must not block the others. The alert remains in the inbox.
        logger.warning("alert_email_refused", error=error.message)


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
