"""Reads what each line says, before any comparison with the catalogue."""

import re
from collections.abc import Iterator, Sequence
from functools import cache
from typing import NamedTuple

from arrivage.core.text import normalize_text
from arrivage.imports.matching.cards import CardReference
from arrivage.imports.matching.names import parse_number, parse_product_name, split_tags
from arrivage.imports.reading import cells
from arrivage.imports.reading.details import CopyDetails, DetailsReader
from arrivage.imports.reading.formats import ImportFormat
from arrivage.imports.reading.table import Line
from arrivage.imports.schemas import ImportField, RowReason

# Japanese promos are numbered like "069/SV-P", and Dex ids start like "jpn_".
ASIAN_NUMBER_PATTERN = re.compile(r"/\s*[A-Z]+-P$")
ASIAN_ID_PREFIXES = ("jpn_", "chs_", "cht_", "kor_")
ASIAN_TAG_PATTERN = re.compile(r"jp|jap|jpn|cn|kr|(japanese|japonais|chinese|chinois|korean|coreen)(e|ne)?")
JAPANESE_SET_CODE_PATTERN = re.compile(r"S\d{1,2}|(S|SM|SV|M)\d{1,2}[A-Z]", re.IGNORECASE)
JAPANESE_SET_NAME = "pokemon card 151"


class CardCells(NamedTuple):
    """The cells that identify a card, named after their `ImportField`."""

    card_id: str
    cardmarket_id: str
    set: str
    set_code: str
    number: str
    name: str
    game: str


class Entry(NamedTuple):
    line_number: int
    cells: CardCells
    reference: CardReference
    # Why the entry is not imported, whichever card it names.
    exclusion: RowReason | None
    details: CopyDetails


def has_asian_tag(tags: Sequence[str]) -> bool:
    return any(ASIAN_TAG_PATTERN.fullmatch(normalize_text(tag)) for tag in tags)


class EntryReader:
    """Reads the lines of one file, whose cells repeat a few values that are parsed once."""

    def __init__(self, import_format: ImportFormat, fields: Sequence[ImportField | None]) -> None:
        self.format = import_format
        self.column_count = len(fields)
        columns = {field: column for column, field in enumerate(fields) if field}
        # Column -1 is the empty cell that `read_entries` appends.
        self.card_columns = [columns.get(ImportField(name), -1) for name in CardCells._fields]
        detail_fields = [
            field for field in columns if field not in CardCells._fields or field is ImportField.GAME
        ]
        self.detail_columns = [columns[field] for field in detail_fields]
        self.read_details = cache(DetailsReader(import_format, detail_fields).read_details)
        self.parse_name = cache(parse_product_name)
        self.find_set_exclusion = cache(self._find_set_exclusion)

    def read_entries(self, line: Line, *, is_header: bool) -> Iterator[Entry]:
        padded_cells = line.cells + [""] * max(self.column_count + 1 - len(line.cells), 1)
        card_cells = CardCells._make([padded_cells[column] for column in self.card_columns])
        name = self.parse_name(card_cells.name)
        if not card_cells.number:
            card_cells = card_cells._replace(number=name.number)
        reference = CardReference(
            card_id=card_cells.card_id,
            cardmarket_id=int(card_cells.cardmarket_id) if card_cells.cardmarket_id.isdecimal() else None,
            # Set codes are proprietary and collide, so a code never overrides a name.
            set_name=card_cells.set or card_cells.set_code,
            number=parse_number(card_cells.number),
            name_key=name.key,
        )
        card_exclusion = self._find_card_exclusion(card_cells, name.tags)
        detail_texts = tuple([padded_cells[column] for column in self.detail_columns])
        for details in self.read_details(detail_texts, name.tags):
            exclusion = RowReason.REPEATED_HEADER if is_header else details.exclusion or card_exclusion
            yield Entry(line.number, card_cells, reference, exclusion, details)

    def _find_card_exclusion(self, card_cells: CardCells, name_tags: Sequence[str]) -> RowReason | None:
        if reason := self.find_set_exclusion(card_cells.set):
            return reason
        is_asian = (
            (name_tags and has_asian_tag(name_tags))
            or ASIAN_NUMBER_PATTERN.search(card_cells.number)
            or card_cells.card_id.startswith(ASIAN_ID_PREFIXES)
        )
        return RowReason.ASIAN_CARD if is_asian else None

    def _find_set_exclusion(self, text: str) -> RowReason | None:
        """Detect "YuGiOh Jungle", "151 (JP)", "SV11B: Black Bolt" and "Pokemon Japanese Jungle"."""
        if self.format.is_game_in_set_name and cells.is_other_game(text):
            return RowReason.OTHER_GAME
        set_name = normalize_text(text)
        _, tags = split_tags(text)
        is_asian = (
            cells.ASIAN_WORD_PATTERN.search(set_name)
            or set_name in (JAPANESE_SET_NAME, *self.format.asian_set_names)
            or has_asian_tag(tags)
            or any(map(JAPANESE_SET_CODE_PATTERN.fullmatch, (set_name.partition(" ")[0], *tags)))
        )
        return RowReason.ASIAN_CARD if is_asian else None
