from datetime import date

import pytest

from arrivage.cards.models import CardValuePoint
from tests.factories.cards import build_card, build_card_set


async def test_sets_are_listed_newest_first(collector, save_rows):
    await save_rows(build_card_set(id="base1", release_date=date(1999, 1, 9)), build_card_set())

    assert [card_set["id"] for card_set in (await collector.get("/sets")).json()] == ["sv03.5", "base1"]


async def test_history_covers_the_last_year(collector, save_rows):
    card = build_card()
    points = [
        CardValuePoint(card_id=card.id, variant_key="normal", value_date=date(year, 6, 1), value_eur=1)
        for year in (2025, 2026)
    ]
    await save_rows(build_card_set(), card, *points)

    history = (await collector.get(f"/cards/{card.id}")).json()["history"]

    assert [point["valueDate"] for point in history] == ["2026-06-01"]


@pytest.mark.parametrize("path", ["/cards/unknown", "/sets/unknown"])
async def test_unknown_id_is_not_found(collector, path):
    assert (await collector.get(path)).json()["code"] == "not_found"
