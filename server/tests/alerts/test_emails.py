from unittest.mock import AsyncMock

import pytest

from arrivage.core.mail import MailUnavailableError, MessageRefusedError
from tests.factories.alerts import put_settings
from tests.factories.stores import build_online_store


@pytest.fixture
async def subscriber(collector):
    await put_settings(collector, emailEnabled=True)
    return collector


@pytest.fixture
async def unsubscribe_url(subscriber, report_restock, mailbox):
    await report_restock()
    return mailbox.messages[0]["List-Unsubscribe"].strip("<>")


async def is_subscribed(client):
    return (await client.get("/me/alert-settings")).json()["emailEnabled"]


async def test_email_is_opt_in(collector, report_restock, mailbox):
    await report_restock()

    assert mailbox.messages == []


async def test_online_email_states_purchase_mode(subscriber, report_restock, mailbox):
    await report_restock(store=build_online_store(), purchaseMode="preorder")

    assert [message["Subject"] for message in mailbox.messages] == ["Précommande : Cartes Express"]


async def test_user_with_live_socket_gets_no_email(subscriber, open_socket, report_restock, mailbox):
    await open_socket(subscriber)

    await report_restock()

    assert mailbox.messages == []


async def test_email_obeys_alert_rules(collector, report_restock, mailbox):
    await put_settings(collector, emailEnabled=True, productTypes=["booster"])

    await report_restock()

    assert mailbox.messages == []


async def test_email_links_into_app(subscriber, client, report_restock, mailbox):
    report = await report_restock()
    [link] = [word for word in mailbox.messages[0].get_content().split() if "/links/" in word]

    assert (await client.get(link)).headers["Location"] == f"arrivage://restocks/{report['id']}"


async def test_unsubscribe_header_is_not_folded(unsubscribe_url, mailbox):
    assert f"List-Unsubscribe: <{unsubscribe_url}>" in mailbox.messages[0].as_bytes().decode()


async def test_one_click_unsubscribes(subscriber, client, unsubscribe_url):
    await client.post(unsubscribe_url, data={"List-Unsubscribe": "One-Click"})

    assert not await is_subscribed(subscriber)


async def test_opening_unsubscribe_link_changes_nothing(subscriber, client, unsubscribe_url):
    await client.get(unsubscribe_url)

    assert await is_subscribed(subscriber)


async def test_altered_unsubscribe_link_is_refused(client, unsubscribe_url):
    assert (await client.post(unsubscribe_url.replace("?", "0?"))).status_code == 404


async def test_email_is_dropped_once_report_has_expired(
    subscriber, report_restock, job_queue, clock, mailbox
):
    report = await report_restock(dispatch=False)
    job_queue.pending_jobs.clear()
    await job_queue.run_job("alerts.dispatch_report", report_id=report["id"])
    clock.advance(hours=6)

    await job_queue.run_pending_jobs()

    assert mailbox.messages == []


async def test_email_is_sent_once_after_smtp_outage(
    subscriber, report_restock, resources, job_queue, mailbox
):
    resources.send_mail = AsyncMock(side_effect=MailUnavailableError("", retry_after_seconds=30))
    await report_restock()
    resources.send_mail = mailbox

    await job_queue.run_job("alerts.send_due_emails")
    await job_queue.run_job("alerts.send_due_emails")

    assert len(mailbox.messages) == 1


async def test_refused_address_does_not_block_next_email(
    subscriber, create_client, report_restock, resources
):
    await put_settings(await create_client(), emailEnabled=True)
    resources.send_mail = AsyncMock(side_effect=[MessageRefusedError("", retry_after_seconds=30), None])

    await report_restock()

    assert len({call.args[0]["To"] for call in resources.send_mail.await_args_list}) == 2


async def test_job_sends_one_email(subscriber, create_client, report_restock, job_queue, mailbox):
    await put_settings(await create_client(), emailEnabled=True)
    report = await report_restock(dispatch=False)
    await job_queue.run_job("alerts.dispatch_report", report_id=report["id"])

    await job_queue.run_job("alerts.send_due_emails")

    assert len(mailbox.messages) == 1


async def test_emails_beyond_one_job_are_sent(subscriber, create_client, report_restock, mailbox):
    await put_settings(await create_client(), emailEnabled=True)

    await report_restock()

    assert len(mailbox.messages) == 2
