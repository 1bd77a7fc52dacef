"""The short codes by which collectors name a set: "MEW", "sv03.5", "EV3.5"."""

from collections.abc import Iterator

from arrivage.cards.catalogue import CatalogueSet

# French and marketplace codes of a series, by TCGdex series id.
SERIES_CODES = {"sv": ("ev",), "swsh": ("eb", "ss"), "sm": ("sl",), "bw": ("nb",), "hgss": ("hs",)}


def list_series_codes(card_set: CatalogueSet) -> tuple[str, ...]:
    return (card_set.series_id, *SERIES_CODES.get(card_set.series_id, ()))


def list_set_codes(card_set: CatalogueSet) -> Iterator[str]:
    yield from filter(
        None, (card_set.id, card_set.abbreviation, card_set.abbreviation_fr, card_set.online_code)
    )
    if card_set.id.startswith(card_set.series_id):
        suffix = card_set.id.removeprefix(card_set.series_id)
        yield from (code + suffix for code in list_series_codes(card_set))
