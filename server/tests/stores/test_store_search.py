import pytest

from tests.factories.stores import build_online_store, build_store


async def search_stores(client, query, field="name"):
    return [store[field] for store in (await client.get("/stores/search", params={"query": query})).json()]


@pytest.mark.parametrize(
    ("query", "expected_name"),
    [
        ("GRANDE RECRE", "La Grande Récré"),
        ("récré la", "La Grande Récré"),
        ("carr", "Carrefour"),
        ("carfour", "Carrefour"),
        ("carrefuor", "Carrefour"),
        ("fnca", "Fnac"),
        ("joue club", "JouéClub"),
        ("super u", "Super U"),
    ],
)
async def test_search_tolerates_accents_order_and_typos(collector, save_rows, query, expected_name):
    names = ["La Grande Récré", "Carrefour", "Fnac", "JouéClub", "Super U", "Super Jouets"]
    await save_rows(*(build_store(name=name, address="Lyon") for name in names))

    assert await search_stores(collector, query) == [expected_name]


@pytest.mark.parametrize("query", ["carrefour", "carefour"])
async def test_branches_of_a_chain_are_sorted_by_distance(collector, save_rows, query):
    await save_rows(*(build_store(km, "Carrefour", f"{km} km") for km in (300, 2, 40)))

    assert await search_stores(collector, query, "address") == ["2 km", "40 km", "300 km"]


async def test_town_selects_a_distant_branch(collector, save_rows):
    await save_rows(build_store(1, "Fnac", "69002 Lyon"), build_store(550, "Fnac", "59000 Lille"))

    assert await search_stores(collector, "fnac lille", "address") == ["59000 Lille"]


@pytest.mark.parametrize("query", ["carrefour rennes", "carefour rennes"])
async def test_word_start_match_precedes_a_nearer_infix_match(collector, save_rows, query):
    await save_rows(build_store(5, "Carrefour", "Varennes"), build_store(550, "Carrefour", "Rennes"))

    assert await search_stores(collector, query, "address") == ["Rennes", "Varennes"]


async def test_name_written_as_one_word_ranks_by_distance(collector, save_rows):
    await save_rows(build_store(1, "JouéClub"), build_store(300, "Joué Club"))

    assert await search_stores(collector, "joue club") == ["JouéClub", "Joué Club"]


async def test_distant_exact_match_does_not_hide_a_nearby_close_spelling(collector, save_rows):
    await save_rows(build_store(400, "Carefour"), build_store(1, "Carrefour"))

    assert "Carrefour" in await search_stores(collector, "carefour")


async def test_online_shop_comes_between_local_and_distant_branches(collector, save_rows):
    await save_rows(build_store(2, "Fnac"), build_store(90, "Fnac"), build_online_store(name="Fnac"))

    assert await search_stores(collector, "fnac", "kind") == ["toy", "online", "toy"]


@pytest.mark.parametrize("query", ["%", "_", "\\", " "])
async def test_like_wildcards_match_nothing(collector, save_rows, query):
    await save_rows(build_store())

    assert await search_stores(collector, query) == []


async def test_typo_is_not_matched_by_fragments_of_other_words(collector, save_rows):
    await save_rows(build_store(300, "Carrefour", "Carcassonne"), build_store(1, "Carrefour", "Lyon"))
    await save_rows(build_store(2, "Fnac", "Carouge"))

    assert await search_stores(collector, "carfour", "address") == ["Lyon", "Carcassonne"]


async def test_word_with_too_many_differences_finds_nothing(collector, save_rows):
    await save_rows(build_store(name="Délicash", address="Recogne"))

    assert await search_stores(collector, "regne delta") == []


async def test_fewer_typos_rank_before_a_shorter_distance(collector, save_rows):
    await save_rows(build_store(1, "Cultira"), build_store(300, "Cultura"))

    assert await search_stores(collector, "kultura") == ["Cultura", "Cultira"]


async def test_unfinished_word_tolerates_a_typo(collector, save_rows):
    await save_rows(build_store(name="Micromania"))

    assert await search_stores(collector, "mikrom") == ["Micromania"]


async def test_postcode_tolerates_no_typo(collector, save_rows):
    await save_rows(build_store(name="Fnac", address="69002 Lyon"))

    assert await search_stores(collector, "fnac 69003") == []
