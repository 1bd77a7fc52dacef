import pytest

from tests.factories.cards import build_card, build_card_set, build_card_variant


@pytest.fixture(autouse=True)
async def cards(save_rows):
    """The cards `a` to `e`, each with a normal variant."""
    card_set = await save_rows(build_card_set())
    cards = [build_card(card_set, id=card_id, number=card_id) for card_id in "abcde"]
    await save_rows(*cards, *map(build_card_variant, cards))
    return cards
