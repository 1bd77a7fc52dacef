import asyncio
from dataclasses import replace

import pytest

from tests.factories.trades import build_line


@pytest.fixture
def propose_copies(trade, create_client):
    """Alex, who has two copies for trade, offers `quantity` of them to a new collector."""

    async def _propose_copies(quantity):
        other_trade = replace(trade, camille=await create_client())
        give = [build_line(trade.alex_card, quantity)]
        (await other_trade.propose(give=give, receive=[])).raise_for_status()
        return other_trade

    return _propose_copies


def accept_offer(trade):
    return trade.perform_action(trade.camille, "accept")


async def test_copy_in_another_accepted_offer_is_refused(trade, propose_copies):
    await trade.reach_status("accepted")

    error = (await accept_offer(await propose_copies(2))).json()

    assert (error["code"], error["details"]) == ("offer_copy_reserved", {"cardId": trade.alex_card.id})


async def test_remaining_copy_can_be_accepted(trade, propose_copies):
    await trade.reach_status("accepted")

    assert (await accept_offer(await propose_copies(1))).status_code == 200


async def test_cancellation_releases_copies(trade, propose_copies):
    await trade.reach_status("accepted")
    await trade.perform_action(trade.alex, "cancel")

    assert (await accept_offer(await propose_copies(2))).status_code == 200


async def test_earlier_revision_reserves_nothing(trade, propose_copies):
    await trade.reach_status("countered")
    (await trade.perform_action(trade.alex, "accept", revision_number=2)).raise_for_status()

    assert (await accept_offer(await propose_copies(2))).status_code == 200


async def test_concurrent_acceptances_reserve_each_copy_once(propose_copies):
    trades = [await propose_copies(1) for _ in range(5)]

    responses = await asyncio.gather(*map(accept_offer, trades))

    assert sorted(response.status_code for response in responses) == [200, 200, 409, 409, 409]
