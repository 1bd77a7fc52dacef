from datetime import date

import pytest

from arrivage.core.unit_of_work import open_unit_of_work
from arrivage.scans.loader import list_sibling_groups
from tests.factories.cards import build_card, build_card_set


@pytest.fixture
def list_groups_with_kit(resources, save_rows):
    """Save two cards of one name by different illustrators, and a kit's card of that name without one."""

    async def list_groups(kit_release_date, **kit_card_fields):
        await save_rows(
            build_card_set(id="xy1", release_date=date(2014, 2, 5)),
            build_card_set(id="kit", release_date=kit_release_date),
            build_card("1", "xy1", illustrator="Aya Ito", has_image=True),
            build_card("2", "xy1", illustrator="Ken Abe", has_image=True),
            build_card("1", "kit", **kit_card_fields),
        )
        async with open_unit_of_work(resources) as work:
            return await list_sibling_groups(work)

    return list_groups


@pytest.mark.parametrize("kit_release_date", [date(2013, 11, 8), date(2015, 4, 29)])
async def test_card_without_illustrator_or_image_is_paired_with_each_possible_original(
    list_groups_with_kit, kit_release_date
):
    assert await list_groups_with_kit(kit_release_date) == [["kit-1", "xy1-1"], ["kit-1", "xy1-2"]]


@pytest.mark.parametrize("kit_release_date", [date(2011, 9, 1), date(2017, 4, 21)])
async def test_card_of_another_period_is_not_paired(list_groups_with_kit, kit_release_date):
    assert await list_groups_with_kit(kit_release_date) == []


async def test_card_with_an_image_is_not_paired(list_groups_with_kit):
    assert await list_groups_with_kit(date(2014, 3, 12), has_image=True) == []
