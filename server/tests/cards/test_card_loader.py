import pytest
from sqlalchemy import select

from arrivage.cards.catalogue import get_catalogue_version, select_changed_card_ids
from arrivage.cards.loader import load_cards
from arrivage.cards.models import Card, CardSet
from arrivage.core.errors import DataSourceError
from arrivage.core.unit_of_work import open_unit_of_work
from tests.support.card_sources import build_source_variant


@pytest.fixture(params=["http", "directory"])
def run_loader(request, resources, sources, tmp_path):
    return lambda: load_cards(
        resources, sources.write_dumps(tmp_path) if request.param == "directory" else None
    )


async def read_version(resources):
    async with open_unit_of_work(resources) as work:
        return await get_catalogue_version(work)


async def test_card_has_both_names(run_loader, sources, collector):
    sources.add_card("sv01", "006")

    await run_loader()

    card = (await collector.get("/cards/sv01-006")).json()["card"]
    assert (card["nameFr"], card["nameEn"], card["setNameFr"]) == ("Dracaufeu", "Charizard", "Set fr")


async def test_card_of_one_language_uses_its_name_for_both(run_loader, sources, fetch_all):
    sources.add_card("sv01", "1", names={"fr": "Évoli"})

    await run_loader()

    assert await fetch_all(select(Card.name_en)) == ["Évoli"]


async def test_french_card_without_french_set_keeps_its_name(run_loader, sources, fetch_all):
    sources.add_set("pl4", languages=["en"])
    sources.add_card("pl4", "AR1")
    sources.sets["fr"]["sv01"]["cards"].append({"id": "pl4-AR1"})

    await run_loader()

    assert await fetch_all(select(Card.set_id + " " + Card.name_fr)) == ["pl4 Dracaufeu"]


async def test_empty_and_digital_sets_are_left_out(run_loader, sources, fetch_all):
    sources.add_set("A1", series_id="tcgp")
    sources.add_card("A1", "001")

    await run_loader()

    assert await fetch_all(select(CardSet.id)) == []


async def test_cards_are_ordered_by_number(run_loader, sources, collector):
    for number in ("TG01", "10", "9a", "9", "%3F"):
        sources.add_card("sv01", number)

    await run_loader()

    cards = (await collector.get("/sets/sv01")).json()["cards"]
    assert [card["number"] for card in cards] == ["9", "9a", "10", "?", "TG01"]


async def test_plain_print_is_the_default_variant(run_loader, sources, collector):
    variants = [
        build_source_variant("holo", stamp=["1st-edition"]),
        build_source_variant("reverse"),
        build_source_variant("holo", subtype="unlimited"),
        build_source_variant("reverse"),
    ]
    sources.add_card("sv01", "1", variants)

    await run_loader()

    card = (await collector.get("/cards/sv01-1")).json()["card"]
    assert [variant["key"] for variant in card["variants"]] == ["holo", "reverse", "holo+1st-edition"]


async def test_second_load_changes_nothing(run_loader, sources, resources):
    sources.add_card("sv01", "1")
    await run_loader()
    version = await read_version(resources)

    summary = await run_loader()

    assert summary.endswith(" 0 rows changed")
    assert await read_version(resources) == version


async def test_card_added_to_a_loaded_set_is_loaded(run_loader, sources, fetch_all):
    sources.add_card("sv01", "1")
    await run_loader()
    sources.add_card("sv01", "2")

    await run_loader()

    assert await fetch_all(select(CardSet.card_count)) == [2]


async def test_new_variant_marks_its_card_as_changed(resources, sources, tmp_path, fetch_all):
    for number in "12":
        sources.add_card("sv01", number)
    await load_cards(resources, sources.write_dumps(tmp_path))
    version = await read_version(resources)
    sources.add_card("sv01", "2", [build_source_variant(), build_source_variant("reverse")])

    await load_cards(resources, sources.write_dumps(tmp_path))

    assert await fetch_all(select_changed_card_ids(version)) == ["sv01-2"]


async def test_later_load_downloads_only_new_sets(resources, sources):
    sources.add_card("sv01", "1")
    await load_cards(resources, None)
    sources.add_set("sv02")
    sources.add_card("sv02", "1")
    sources.requested_paths.clear()

    await load_cards(resources, None)

    assert [path for path in sources.requested_paths if "sv0" in path] == [
        "fr/sets/sv02",
        "en/sets/sv02",
        "fr/cards/sv02-1",
        "en/cards/sv02-1",
    ]


async def test_server_error_is_retried(resources, sources, fetch_all):
    sources.add_card("sv01", "1")
    sources.failure_counts["en/cards/sv01-1"] = 1

    await load_cards(resources, None)

    assert await fetch_all(select(Card.name_en)) == ["Charizard"]


async def test_failed_load_keeps_the_completed_sets(resources, sources, fetch_all):
    sources.add_card("sv01", "1")
    sources.add_set("sv02")
    sources.add_card("sv02", "1", localId=None)

    with pytest.raises(DataSourceError, match="sv02-1 is malformed"):
        await load_cards(resources, None)

    assert await fetch_all(select(Card.id)) == ["sv01-1"]


async def test_truncated_dump_is_refused(resources, sources, tmp_path):
    sources.add_card("sv01", "1")
    path = sources.write_dumps(tmp_path) / "tcgdex" / "cards_en.jsonl.gz"
    path.write_bytes(path.read_bytes()[:-20])

    with pytest.raises(DataSourceError, match="not a complete gzip file"):
        await load_cards(resources, tmp_path)
