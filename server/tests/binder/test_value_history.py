from sqlalchemy import select

from arrivage.binder.tasks import record_held_card_values
from arrivage.cards.models import CardValuePoint
from tests.factories.binder import build_binder_item, build_want_item


async def test_history_is_kept_for_owned_and_wanted_cards_only(
    collector, cards, resources, save_rows, fetch_all
):
    await save_rows(build_binder_item(collector.user, cards[0]), build_want_item(collector.user, cards[1]))

    await record_held_card_values(resources)

    assert sorted(await fetch_all(select(CardValuePoint.card_id))) == ["a", "b"]
