from collections.abc import Awaitable, Callable
from email import policy
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr

import aiosmtplib

from arrivage.core.errors import UnavailableError
from arrivage.core.settings import Settings

MailSender = Callable[[EmailMessage], Awaitable[None]]

SMTP_TIMEOUT_SECONDS = 10
FIRST_PERMANENT_REPLY_CODE = 500


class MailUnavailableError(UnavailableError):
    code = "mail_unavailable"


class MessageRefusedError(MailUnavailableError):
    """The server works, and refuses this recipient or content."""


def build_email(settings: Settings, *, recipient: str, subject: str, body: str) -> EmailMessage:
    # Folding a header at the default 78 characters would encode the URL of List-Unsubscribe.
    message = EmailMessage(policy.default.clone(max_line_length=998))
    message["From"] = settings.mail_from
    message["To"] = recipient
    # The header would decode an RFC 2047 encoded word, which can hold a line break.
    message["Subject"] = " ".join(subject.replace("=?", "= ?").split())
    message["Date"] = formatdate(usegmt=True)
    message["Message-ID"] = make_msgid(domain=parseaddr(settings.mail_from)[1].partition("@")[2])
    message.set_content(body)
    return message


async def send_smtp_message(settings: Settings, message: EmailMessage) -> None:
    """The credentials are sent over TLS only."""
    try:
        await aiosmtplib.send(
            message,
            hostname=settings.smtp_host,
            port=settings.smtp_port,
            username=None if settings.smtp_security == "none" else settings.smtp_username,
            password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
            use_tls=settings.smtp_security == "tls",
            start_tls=settings.smtp_security == "starttls",
            timeout=SMTP_TIMEOUT_SECONDS,
        )
    except (aiosmtplib.SMTPException, OSError) as error:
        reason = f"The SMTP server did not accept the message: {type(error).__name__}"
        if _is_message_refusal(error):
            raise MessageRefusedError(reason, retry_after_seconds=30) from error
        raise MailUnavailableError(reason, retry_after_seconds=30) from error


def _is_message_refusal(error: Exception) -> bool:
    if isinstance(error, aiosmtplib.SMTPDataError):
        # A relay throttles its sender with a 4xx reply, which applies to every message.
        return error.code >= FIRST_PERMANENT_REPLY_CODE
    return isinstance(error, aiosmtplib.SMTPRecipientsRefused | aiosmtplib.SMTPNotSupported)
