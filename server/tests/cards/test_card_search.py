import pytest
from hypothesis import given
from hypothesis import strategies as st

from arrivage.cards.search import SearchIndex
from tests.factories.cards import build_card, build_card_set
from tests.factories.catalogue import build_catalogue

CATALOGUE = build_catalogue()
INDEX = SearchIndex(CATALOGUE)


@pytest.mark.parametrize(
    ("query", "expected_ids"),
    [
        ("dracaufeu 151", ["sv03.5-199"]),
        ("199/165", ["sv03.5-199"]),
        ("eleveur de pokemon", ["base1-76"]),
        ("TG05", ["swsh9tg-TG05"]),
        ("tg5", ["swsh9tg-TG05"]),
        ("umbreon", ["sv08.5-059"]),
        ("nocta", ["sv08.5-059"]),
        ("MEW 25", ["sv03.5-025"]),
        ("EV3.5 25", ["sv03.5-025"]),
        ("pikachu celebrations", ["cel25-5"]),
        ("dracofeu 151", ["sv03.5-199"]),
        ("ronfelx", ["swshp-SWSH068"]),
        ("pikachu jungle", []),
        ("%", []),
    ],
)
def test_query_finds_its_cards(query, expected_ids):
    assert INDEX.find_card_ids(query, 10) == expected_ids


def test_exact_name_precedes_longer_names():
    assert INDEX.find_card_ids("dracaufeu", 10) == ["base1-4", "sv03.5-199", "svp-056"]


def test_correct_word_does_not_match_similar_names():
    assert INDEX.find_card_ids("nidorino", 10) == ["base1-37"]


@given(st.sampled_from(CATALOGUE.cards))
def test_every_card_is_found_by_name_and_number(card):
    assert card.id in INDEX.find_card_ids(f"{card.name_en} {card.number}", 3)


@given(st.text(max_size=100))
def test_any_query_respects_the_limit(query):
    assert len(INDEX.find_card_ids(query, 2)) <= 2


async def test_search_sees_a_card_added_after_its_index_was_built(collector, save_rows):
    await save_rows(build_card_set(), build_card("025"))
    await collector.get("/cards", params={"query": "pikachu"})
    await save_rows(build_card("173"))

    response = await collector.get("/cards", params={"query": "pikachu"})

    assert [card["id"] for card in response.json()] == ["sv03.5-025", "sv03.5-173"]


async def test_search_of_an_empty_catalogue_finds_nothing(collector):
    assert (await collector.get("/cards", params={"query": "pikachu 25/165"})).json() == []
