import asyncio
from email import message_from_bytes, policy

import pytest
from aiosmtpd.smtp import SMTP

from arrivage.core.mail import MailUnavailableError, MessageRefusedError, build_email, send_smtp_message
from arrivage.core.settings import Settings


class RecordingHandler:
    def __init__(self):
        self.messages = []
        self.reply = "250 OK"

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return self.reply


@pytest.fixture
async def smtp_server():
    handler = RecordingHandler()
    loop = asyncio.get_running_loop()
    async with await loop.create_server(lambda: SMTP(handler, hostname="test"), "127.0.0.1", 0) as server:
        handler.port = server.sockets[0].getsockname()[1]
        yield handler


async def send_test_message(port, security, subject="Été"):
    settings = Settings(smtp_host="127.0.0.1", smtp_port=port, smtp_security=security)
    await send_smtp_message(
        settings, build_email(settings, recipient="a@example.com", subject=subject, body=".")
    )


async def test_message_is_delivered_over_smtp(smtp_server):
    await send_test_message(smtp_server.port, "none")

    assert [message["Subject"] for message in smtp_server.messages] == ["Été"]


@pytest.mark.parametrize(
    "subject", ["Store\r\nBcc: b@example.com", "Store =?utf-8?q?=0D=0ABcc:_b@example.com?="]
)
async def test_line_break_in_subject_adds_no_header(smtp_server, subject):
    await send_test_message(smtp_server.port, "none", subject=subject)

    assert smtp_server.messages[0]["Bcc"] is None


async def test_server_without_starttls_is_refused(smtp_server):
    with pytest.raises(MailUnavailableError) as failure:
        await send_test_message(smtp_server.port, "starttls")

    assert failure.type is MailUnavailableError


async def test_refusal_of_one_message_differs_from_an_outage(smtp_server):
    smtp_server.reply = "550 Mailbox unavailable"

    with pytest.raises(MessageRefusedError):
        await send_test_message(smtp_server.port, "none")


async def test_throttling_is_an_outage(smtp_server):
    smtp_server.reply = "454 Maximum sending rate exceeded"

    with pytest.raises(MailUnavailableError) as failure:
        await send_test_message(smtp_server.port, "none")

    assert failure.type is MailUnavailableError
