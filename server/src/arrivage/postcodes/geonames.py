"""Parses a GeoNames postal code archive."""

import csv
import io
import re
import zipfile
from typing import NamedTuple

from arrivage.core.errors import DataSourceError
from arrivage.core.schemas import Country
from arrivage.postcodes.service import normalize_postcode

POSTCODE_COLUMN, NAME_COLUMN, LATITUDE_COLUMN, LONGITUDE_COLUMN = 1, 2, 9, 10
NUMBERED_NAME_PATTERN = re.compile(r"(?P<city>.+) (?P<number>\d{1,2})")
CITIES_WITH_ARRONDISSEMENTS = {"Paris", "Lyon", "Marseille"}


class PostcodeRow(NamedTuple):
    code: str
    place_name: str
    lat: float
    lng: float


def format_place_name(name: str) -> str:
    """ "Lyon 03" is an arrondissement, written "Lyon 3e". "Lausanne 16" is a post office of "Lausanne"."""
    match = NUMBERED_NAME_PATTERN.fullmatch(name)
    if match is None:
        return name
    city, number = match["city"], int(match["number"])
    if city not in CITIES_WITH_ARRONDISSEMENTS:
        return city
    return f"{city} 1er" if number == 1 else f"{city} {number}e"


def parse_archive(archive: bytes, country: Country) -> list[PostcodeRow]:
    try:
        text = zipfile.ZipFile(io.BytesIO(archive)).read(f"{country}.txt").decode()
        rows = [
            PostcodeRow(
                normalize_postcode(cells[POSTCODE_COLUMN]),
                format_place_name(cells[NAME_COLUMN]),
                float(cells[LATITUDE_COLUMN]),
                float(cells[LONGITUDE_COLUMN]),
            )
            for cells in csv.reader(io.StringIO(text), delimiter="\t", quoting=csv.QUOTE_NONE)
            if cells
        ]
    except (zipfile.BadZipFile, KeyError, IndexError, ValueError) as error:
        raise DataSourceError(f"{country}.zip is not a GeoNames postal code archive: {error}") from error
    # A code with a suffix, such as "75021 CEDEX 01", is a business address and not an area.
    rows_by_key = {(row.code, row.place_name): row for row in reversed(rows) if row.code.isdigit()}
    for code, place_name in list(rows_by_key):
        city, _, arrondissement = place_name.partition(" ")
        if city in CITIES_WITH_ARRONDISSEMENTS and arrondissement:
            rows_by_key.pop((code, city), None)
    return list(rows_by_key.values())
