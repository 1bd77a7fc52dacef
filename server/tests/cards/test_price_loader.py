import pytest

from arrivage.cards.loader import load_cards
from arrivage.cards.price_loader import load_prices
from arrivage.core.errors import DataSourceError
from tests.factories.binder import build_binder_item
from tests.factories.cards import build_card
from tests.support.card_sources import build_source_variant

GUIDE_PATH = "priceGuide/price_guide_6.json"
OTHER_PRICES = {product_id: {"trend": 1} for product_id in (101, 102, 103)}


@pytest.fixture
def load_values(resources, sources, collector):
    """Load the card sv01-1 and three others, then return its values by variant key."""

    async def _load_values(variants, prices_by_product, **fields):
        sources.add_card("sv01", "1", variants, **fields)
        for product_id in OTHER_PRICES:
            sources.add_card("sv01", str(product_id), [build_source_variant("normal", product_id)])
        sources.publish_guide(OTHER_PRICES | prices_by_product)
        await load_cards(resources, None)
        await load_prices(resources, None)
        return {item["key"]: item["valueEur"] for item in await fetch_variants(collector)}

    return _load_values


async def fetch_variants(collector):
    return (await collector.get("/cards/sv01-1")).json()["card"]["variants"]


async def test_holo_fields_value_reverse_variants_only(load_values):
    values = await load_values(
        [build_source_variant("holo", 1), build_source_variant("reverse", 1)],
        {1: {"trend": 0.18, "trend-holo": 1.04}},
    )

    assert values == {"holo": "0.18", "reverse": "1.04"}


@pytest.mark.parametrize("trend", [{"trend": None}, {"trend": 0}, {}])
async def test_unknown_trend_falls_back_to_the_30_day_average(load_values, trend):
    assert await load_values([build_source_variant("normal", 1)], {1: {"avg30": 2.5, **trend}}) == {
        "normal": "2.50"
    }


async def test_reverse_without_holo_prices_has_no_value(load_values):
    values = await load_values(
        [build_source_variant("normal", 1), build_source_variant("reverse", 1)],
        {1: {"trend": 3, "trend-holo": 0}},
    )

    assert values["reverse"] is None


async def test_special_reverses_use_their_own_products(load_values):
    variants = [
        build_source_variant("reverse", 2, foil="pokeball"),
        build_source_variant("reverse", 3, foil="cosmos"),
    ]

    values = await load_values(variants, {2: {"trend": 3.6, "trend-holo": 4.26}, 3: {"trend": 15}})

    assert values == {"reverse+pokeball": "4.26", "reverse+cosmos": "15.00"}


@pytest.mark.parametrize("stamp", ["1st-edition", "staff"])
async def test_stamped_print_without_its_own_product_has_no_value(load_values, stamp):
    values = await load_values(
        [build_source_variant("holo", 1), build_source_variant("holo", 1, stamp=[stamp])], {1: {"trend": 40}}
    )

    assert values == {"holo": "40.00", f"holo+{stamp}": None}


async def test_product_id_of_the_card_values_its_plain_variants(load_values):
    variants = [build_source_variant("normal"), build_source_variant("normal", stamp=["1st-edition"])]

    values = await load_values(variants, {1: {"trend": 7}}, thirdParty={"cardmarket": 1})

    assert values == {"normal": "7.00", "normal+1st-edition": None}


async def test_product_shared_by_two_cards_values_neither(load_values, sources):
    sources.add_card("sv01", "2", [build_source_variant("normal", 1)])

    assert await load_values([build_source_variant("normal", 1)], {1: {"trend": 900}}) == {"normal": None}


@pytest.mark.parametrize(
    ("product_name", "expansion_id", "rival_name", "expected_value"),
    [
        pytest.param("Charizard Lv.76 [Fire Spin]", 7, "Charizard EX", "900.00", id="own name"),
        pytest.param("Charizard EX [Fire Spin]", 7, "Charizard EX", None, id="rival's name"),
        pytest.param("Charizard [Fire Spin]", 7, "Charizard", None, id="same names"),
        pytest.param("Charizard [Fire Spin]", 8, "Charizard EX", None, id="other expansion"),
    ],
)
async def test_shared_product_values_only_the_card_that_it_describes(
    load_values, sources, product_name, expansion_id, rival_name, expected_value
):
    sources.add_card("sv01", "2", [build_source_variant("normal", 1)], names={"en": rival_name})
    sources.publish_products(dict.fromkeys(OTHER_PRICES, ("Other", 7)) | {1: (product_name, expansion_id)})

    assert await load_values([build_source_variant("normal", 1)], {1: {"trend": 900}}) == {
        "normal": expected_value
    }


@pytest.mark.parametrize(
    ("product_name", "rival_expansion_id", "expected_value"),
    [
        pytest.param("Snorlax [Block]", 7, None, id="card of the same expansion"),
        pytest.param("Snorlax [Block]", 8, "900.00", id="card of another expansion"),
        pytest.param("Charizard [F] [Fire Spin]", 7, "900.00", id="other spelling"),
    ],
)
async def test_product_named_after_another_card_gives_no_value(
    load_values, sources, product_name, rival_expansion_id, expected_value
):
    sources.add_card("sv01", "2", [build_source_variant("normal", 2)], names={"en": "Snorlax"})
    sources.publish_products({1: (product_name, 7), 2: ("Snorlax [Block]", rival_expansion_id)})

    assert await load_values([build_source_variant("normal", 1)], {1: {"trend": 900}}) == {
        "normal": expected_value
    }


async def test_basic_prefix_of_an_energy_is_not_another_name(load_values, sources):
    sources.add_card("sv01", "2", [build_source_variant("normal", 2)], names={"en": "Basic Fire Energy"})
    sources.publish_products(dict.fromkeys((1, 2), ("Basic Fire Energy", 7)))

    values = await load_values(
        [build_source_variant("normal", 1)], {1: {"trend": 1}}, names={"en": "Fire Energy"}
    )

    assert values == {"normal": "1.00"}


async def test_value_is_dated_in_the_guide_time_zone(load_values, collector):
    await load_values([build_source_variant("normal", 1)], {1: {"trend": 1}})

    assert (await fetch_variants(collector))[0]["valueDate"] == "2027-01-01"


async def test_same_guide_from_a_directory_changes_nothing(load_values, resources, sources, tmp_path):
    await load_values([build_source_variant("normal", 1)], {1: {"trend": 1}})

    assert (await load_prices(resources, sources.write_dumps(tmp_path))).endswith(" 0 changed")


@pytest.mark.parametrize(
    "damage_guide",
    [
        pytest.param(lambda sources: sources.files.clear(), id="missing"),
        pytest.param(
            lambda sources: sources.files.update({GUIDE_PATH: sources.files[GUIDE_PATH][:-9]}), id="truncated"
        ),
        pytest.param(lambda sources: sources.publish_guide({1: {"trend": 9}}, day=2), id="too small"),
    ],
)
async def test_bad_guide_keeps_the_previous_values(load_values, sources, job_queue, collector, damage_guide):
    await load_values([build_source_variant("normal", 1)], {1: {"trend": 5}})
    previous_variants = await fetch_variants(collector)
    sources.publish_guide(OTHER_PRICES | {1: {"trend": 9}}, day=2)
    damage_guide(sources)

    with pytest.raises(DataSourceError):
        await job_queue.run_job("cards.refresh_values")

    assert await fetch_variants(collector) == previous_variants


async def test_older_guide_is_refused(load_values, resources, sources):
    await load_values([build_source_variant("normal", 1)], {1: {"trend": 5}})
    sources.files[GUIDE_PATH] = sources.files[GUIDE_PATH].replace(b"2027", b"2026")

    with pytest.raises(DataSourceError, match="older"):
        await load_prices(resources, None)


async def test_daily_job_keeps_a_history_of_owned_cards_only(
    load_values, sources, job_queue, collector, save_rows
):
    await load_values([build_source_variant("normal", 1)], {1: {"trend": 5}})
    await save_rows(build_binder_item(collector.user, build_card("1", "sv01")))

    for day, trend in ((2, 6), (3, 7), (3, 7)):
        sources.publish_guide(OTHER_PRICES | {1: {"trend": trend}}, day=day)
        await job_queue.run_job("cards.refresh_values")
        await job_queue.run_pending_jobs()

    history = (await collector.get("/cards/sv01-1")).json()["history"]
    assert [(point["valueDate"], point["valueEur"]) for point in history] == [
        ("2027-01-02", "6.00"),
        ("2027-01-03", "7.00"),
    ]
    assert (await collector.get("/cards/sv01-101")).json()["history"] == []
