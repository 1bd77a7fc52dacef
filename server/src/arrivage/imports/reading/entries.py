"""Reads what each line says, before any comparison with the catalogue."""

import re
from collections.abc import Iterator, Sequence
from decimal import Decimal
from functools import cache
from typing import NamedTuple

from arrivage.binder.models import MAX_QUANTITY, CardLanguage, Condition
from arrivage.binder.schemas import MAX_GRADE_LENGTH
from arrivage.core.text import normalize_text
from arrivage.imports.matching.cards import CardReference
from arrivage.imports.matching.names import ProductName, parse_number, parse_product_name, split_tags
from arrivage.imports.matching.variants import combine_labels
from arrivage.imports.reading import cells
from arrivage.imports.reading.formats import ImportFormat
from arrivage.imports.reading.table import Line
from arrivage.imports.schemas import ImportField, RowReason, UnreadableCell

PLAYSET_SIZE = 4
COUNT_FIELD_LABELS = {
    ImportField.NORMAL_COUNT: "",
    ImportField.FIRST_EDITION_COUNT: "1re édition",
    ImportField.HOLO_COUNT: "Holo",
    ImportField.REVERSE_COUNT: "Reverse",
    ImportField.SPECIAL_COUNT: "Spéciale",
}
FLAG_FIELD_LABELS = {ImportField.IS_REVERSE: "Reverse", ImportField.IS_FIRST_EDITION: "1st edition"}
# Japanese promos are numbered like "069/SV-P", and Dex ids start like "jpn_".
ASIAN_NUMBER_PATTERN = re.compile(r"/\s*[A-Z]+-P$")
ASIAN_ID_PATTERN = re.compile(r"(jpn|chs|cht|kor)_")
ASIAN_TAG_PATTERN = re.compile(r"jp|jap|jpn|cn|kr|(japanese|japonais|chinese|chinois|korean|coreen)(e|ne)?")
JAPANESE_SET_CODE_PATTERN = re.compile(r"S\d{1,2}|(S|SM|SV|M)\d{1,2}[A-Z]", re.IGNORECASE)
JAPANESE_SET_NAME = "pokemon card 151"
GRADE_TAG_PATTERN = re.compile(r"(PSA|PCA|BGS|CGC|CCC) ?\d", re.IGNORECASE)
# The optional fields of each kind of row, which take a default when their cell is unreadable.
OWNED_FIELDS = (
    ImportField.CONDITION,
    ImportField.LANGUAGE,
    ImportField.GRADE,
    ImportField.TRADE_QUANTITY,
    ImportField.IS_REVERSE,
    ImportField.IS_FIRST_EDITION,
    ImportField.IS_PLAYSET,
)
WANTED_FIELDS = (ImportField.LANGUAGE, ImportField.MAX_PRICE)
EMPTY_VALUES = dict.fromkeys(ImportField, "")

Values = dict[ImportField, str]


class Entry(NamedTuple):
    line: Line
    values: Values
    reference: CardReference
    # Why the entry is not imported, whichever card it names.
    exclusion: RowReason | None
    quantity: int | None
    variant_label: str
    condition: Condition
    language: CardLanguage | None
    grade: str
    is_wanted: bool
    max_price_eur: Decimal | None
    unreadable_cells: list[UnreadableCell]


class EntryReader:
    """Reads the lines of one file, whose cells repeat a few values that are parsed once."""

    def __init__(self, import_format: ImportFormat, fields: Sequence[ImportField | None]) -> None:
        self.format = import_format
        self.fields = fields
        self.count_fields = [field for field in COUNT_FIELD_LABELS if field in fields]
        self.normalize_text = cache(normalize_text)
        self.parse_name = cache(parse_product_name)
        self.parse_number = cache(parse_number)
        self.parse_language = cache(cells.parse_language)
        self.is_asian_language = cache(cells.is_asian_language)
        self.is_wishlist = cache(cells.is_wishlist)
        self.is_asian_set = cache(self._is_asian_set)
        self.is_unreadable = cache(self._is_unreadable)

    def read_entries(self, line: Line, *, is_header: bool) -> Iterator[Entry]:
        values = EMPTY_VALUES | {
            field: cell for field, cell in zip(self.fields, line.cells, strict=False) if field
        }
        name = self.parse_name(values[ImportField.NAME])
        values[ImportField.NUMBER] = values[ImportField.NUMBER] or name.number
        is_wanted = self.is_wishlist(values[ImportField.WISHLIST])
        grade = values[ImportField.GRADE] or next(filter(GRADE_TAG_PATTERN.match, name.tags), "")
        unreadable_cells = [
            UnreadableCell(field=field, text=values[field])
            for field in (WANTED_FIELDS if is_wanted else OWNED_FIELDS)
            if values[field] and self.is_unreadable(field, values[field])
        ]
        for label, quantity in self._read_quantities(values, is_wanted):
            yield Entry(
                line=line,
                values=values,
                reference=self._read_reference(values, name),
                exclusion=RowReason.REPEATED_HEADER
                if is_header
                else self._find_exclusion(values, name, quantity, is_wanted),
                quantity=quantity,
                variant_label=self._read_variant_label(label, values, name),
                condition=self._read_condition(values[ImportField.CONDITION]) or Condition.NM,
                language=self.parse_language(values[ImportField.LANGUAGE]),
                grade=self._read_grade(grade) or "",
                is_wanted=is_wanted,
                max_price_eur=cells.parse_price(values[ImportField.MAX_PRICE]) if is_wanted else None,
                unreadable_cells=unreadable_cells,
            )

    def _is_unreadable(self, field: ImportField, text: str) -> bool:
        match field:
            case ImportField.CONDITION:
                return self._read_condition(text) is None
            case ImportField.LANGUAGE:
                return self.parse_language(text) is not None and not cells.is_known_language(text)
            case ImportField.GRADE:
                return self._read_grade(text) is None
            case ImportField.TRADE_QUANTITY:
                return cells.parse_count(text) is None
            case ImportField.MAX_PRICE:
                return cells.parse_price(text) is None and cells.parse_flag(text) is not False
            case _:
                return self._read_flag(field, text) is None

    def _read_grade(self, text: str) -> str | None:
        return text[:MAX_GRADE_LENGTH] if self.format.is_verbatim else cells.parse_grade(text)

    def _read_flag(self, field: ImportField, text: str) -> bool | None:
        """A "Reverse" column can hold the word "Reverse"."""
        return text.lower() == FLAG_FIELD_LABELS.get(field, "").lower() or cells.parse_flag(text)

    def _read_reference(self, values: Values, name: ProductName) -> CardReference:
        cardmarket_id = values[ImportField.CARDMARKET_ID]
        return CardReference(
            card_id=values[ImportField.CARD_ID],
            cardmarket_id=int(cardmarket_id) if cardmarket_id.isdecimal() else None,
            # Set codes are proprietary and collide, so a code never overrides a name.
            set_name=values[ImportField.SET] or values[ImportField.SET_CODE],
            number=self.parse_number(values[ImportField.NUMBER]),
            name_key=name.key,
        )

    def _read_quantities(self, values: Values, is_wanted: bool) -> list[tuple[str, int | None]]:
        """Return a variant label and a quantity, or one pair per non-zero column of counts."""
        if self.count_fields and not is_wanted:
            counts = [
                (COUNT_FIELD_LABELS[field], cells.parse_count(values[field])) for field in self.count_fields
            ]
            total = values[ImportField.QUANTITY]
            if total and cells.parse_count(total) != sum(count or 0 for _, count in counts):
                return [("", None)]
            return [count for count in counts if count[1] != 0] or [("", 0)]
        has_quantity = ImportField.QUANTITY in self.fields and not is_wanted
        text = values[ImportField.QUANTITY] if has_quantity else "1"
        quantity = cells.parse_count(text) if any(map(str.isalnum, text)) or cells.parse_flag(text) else None
        if quantity and values[ImportField.IS_PLAYSET] and cells.parse_flag(values[ImportField.IS_PLAYSET]):
            quantity = quantity * PLAYSET_SIZE if quantity * PLAYSET_SIZE <= MAX_QUANTITY else None
        return [(values[ImportField.VARIANT], quantity)]

    def _read_variant_label(self, label: str, values: Values, name: ProductName) -> str:
        if self.format.is_verbatim:
            return label
        flags = [
            text
            for field, text in FLAG_FIELD_LABELS.items()
            if values[field] and self._read_flag(field, values[field])
        ]
        return combine_labels(label, (*flags, *name.tags))

    def _read_condition(self, text: str) -> Condition | None:
        # "Near Mint (NM)" and "NM/M" state it twice.
        first_label = text.partition("(")[0].replace("NM/M", "NM") or text
        label = self.normalize_text(first_label).replace("etat", "").replace(" ", "")
        return self.format.conditions.get(label) if label else Condition.NM

    def _find_exclusion(
        self, values: Values, name: ProductName, quantity: int | None, is_wanted: bool
    ) -> RowReason | None:
        if quantity == 0:
            return RowReason.NOT_OWNED
        list_type = values[ImportField.LIST_TYPE].lower()
        if (
            self.format.owned_list_type
            and list_type not in ("", self.format.owned_list_type)
            and not is_wanted
        ):
            return RowReason.OTHER_LIST
        game = values[ImportField.SET if self.format.is_game_in_set_name else ImportField.GAME]
        if game and "pok" not in self.normalize_text(game):
            return RowReason.OTHER_GAME
        return RowReason.ASIAN_CARD if self._is_asian(values, name) else None

    def _is_asian(self, values: Values, name: ProductName) -> bool:
        return bool(
            self.is_asian_language(values[ImportField.LANGUAGE])
            or self.is_asian_language(values[ImportField.REGION])
            or self._has_asian_tag(name.tags)
            or self.is_asian_set(values[ImportField.SET])
            or ASIAN_NUMBER_PATTERN.search(values[ImportField.NUMBER])
            or ASIAN_ID_PATTERN.match(values[ImportField.CARD_ID])
        )

    def _has_asian_tag(self, tags: Sequence[str]) -> bool:
        return any(ASIAN_TAG_PATTERN.fullmatch(self.normalize_text(tag)) for tag in tags)

    def _is_asian_set(self, text: str) -> bool:
        """Detect "151 (JP)", "SV11B: Black Bolt" and "Pokemon Japanese Jungle"."""
        set_name = normalize_text(text)
        _, tags = split_tags(text)
        codes = (set_name.partition(" ")[0], *tags)
        return bool(
            cells.ASIAN_WORD_PATTERN.search(set_name)
            or set_name in (JAPANESE_SET_NAME, *self.format.asian_set_names)
            or self._has_asian_tag(tags)
            or any(map(JAPANESE_SET_CODE_PATTERN.fullmatch, codes))
        )
