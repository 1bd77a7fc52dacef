import pytest

from tests.factories.cards import build_card, build_card_set, build_variant


@pytest.fixture(autouse=True)
async def cards(save_rows):
    """The cards `a` to `e`, each with a normal variant."""
    cards = [build_card(card_id, id=card_id, variants=[build_variant(value_eur="1")]) for card_id in "abcde"]
    await save_rows(build_card_set(), *cards)
    return cards
