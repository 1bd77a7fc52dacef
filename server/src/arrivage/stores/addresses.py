"""Completes the addresses of OpenStreetMap, where most stores have no street and many have no town."""

import math
from collections import defaultdict
from collections.abc import Iterable
from itertools import product

from arrivage.core.schemas import Country
from arrivage.core.text import normalize_text
from arrivage.postcodes.models import Postcode

CELL_DEGREES = 0.1


def format_address(street: str, postcode: str, town: str) -> str:
    return ", ".join(filter(None, (street, f"{postcode} {town}".strip())))


def format_street(country: Country, street: str, house_number: str) -> str:
    if not street:
        return ""
    parts = (street, house_number) if country in (Country.BE, Country.CH) else (house_number, street)
    return " ".join(filter(None, parts))


def choose_town(tagged_town: str, nearest_place: Postcode | None) -> str:
    """The tagged town, unless the nearest place is one of its districts ("Lyon 3e" for "Lyon")."""
    if nearest_place is None:
        return tagged_town
    is_district = normalize_text(nearest_place.place_name).startswith(f"{normalize_text(tagged_town)} ")
    has_number = any(character.isdigit() for character in nearest_place.place_name)
    return nearest_place.place_name if not tagged_town or (is_district and has_number) else tagged_town


def get_cell(lat: float, lng: float) -> tuple[int, int]:
    return math.floor(lat / CELL_DEGREES), math.floor(lng / CELL_DEGREES)


class PlaceIndex:
    """An in-memory grid, because a load looks up ten thousand positions."""

    def __init__(self, places: Iterable[Postcode]) -> None:
        self.entries_by_cell: dict[tuple[int, int], list[tuple[float, float, Country, Postcode]]] = (
            defaultdict(list)
        )
        for place in places:
            self.entries_by_cell[get_cell(place.lat, place.lng)].append(
                (place.lat, place.lng, place.country, place)
            )

    def find_nearest(self, lat: float, lng: float, country: Country | None) -> Postcode | None:
        row, column = get_cell(lat, lng)
        lng_scale = math.cos(math.radians(lat))
        candidates = [
            (math.hypot(place_lat - lat, (place_lng - lng) * lng_scale), place)
            for cell in product(range(row - 1, row + 2), range(column - 1, column + 2))
            for place_lat, place_lng, place_country, place in self.entries_by_cell.get(cell, ())
            if country in (None, place_country)
        ]
        return min(candidates, key=lambda candidate: candidate[0])[1] if candidates else None
