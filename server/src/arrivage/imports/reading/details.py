"""Reads the cells of a line that describe its copies rather than identify its card."""

import re
from collections.abc import Iterable, Sequence
from decimal import Decimal
from typing import NamedTuple

from arrivage.binder.models import MAX_QUANTITY, CardLanguage, Condition
from arrivage.binder.schemas import MAX_GRADE_LENGTH
from arrivage.core.text import normalize_text
from arrivage.imports.matching.variants import combine_labels
from arrivage.imports.reading import cells
from arrivage.imports.reading.formats import ImportFormat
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


class CopyDetails(NamedTuple):
    # Why the copies are not imported, whichever card the line names.
    exclusion: RowReason | None
    quantity: int | None
    # Text, because a yes offers every copy and the user can correct the quantity.
    trade_text: str
    variant_label: str
    condition: Condition
    language: CardLanguage | None
    grade: str
    is_wanted: bool
    max_price_eur: Decimal | None
    unreadable_cells: list[UnreadableCell]


class DetailsReader:
    def __init__(self, import_format: ImportFormat, fields: Sequence[ImportField]) -> None:
        self.format = import_format
        self.fields = fields
        self.count_fields = [field for field in COUNT_FIELD_LABELS if field in fields]

    def read_details(self, texts: Iterable[str], name_tags: Sequence[str]) -> list[CopyDetails]:
        """Return one item per owned variant. `texts` has the cell of each of `fields`."""
        values = EMPTY_VALUES | dict(zip(self.fields, texts, strict=True))
        is_wanted = cells.is_wishlist(values[ImportField.WISHLIST])
        grade = values[ImportField.GRADE] or next(filter(GRADE_TAG_PATTERN.match, name_tags), "")
        unreadable_cells = [
            UnreadableCell(field=field, text=values[field])
            for field in (WANTED_FIELDS if is_wanted else OWNED_FIELDS)
            if values[field] and self._is_unreadable(field, values[field])
        ]
        return [
            CopyDetails(
                exclusion=self._find_exclusion(values, quantity, is_wanted),
                quantity=quantity,
                trade_text=values[ImportField.TRADE_QUANTITY],
                variant_label=self._read_variant_label(label, values, name_tags),
                condition=self._read_condition(values[ImportField.CONDITION]) or Condition.NM,
                language=cells.parse_language(values[ImportField.LANGUAGE]),
                grade=self._read_grade(grade) or "",
                is_wanted=is_wanted,
                max_price_eur=cells.parse_price(values[ImportField.MAX_PRICE]) if is_wanted else None,
                unreadable_cells=unreadable_cells,
            )
            for label, quantity in self._read_quantities(values, is_wanted)
        ]

    def _is_unreadable(self, field: ImportField, text: str) -> bool:
        match field:
            case ImportField.CONDITION:
                return self._read_condition(text) is None
            case ImportField.LANGUAGE:
                return cells.parse_language(text) is not None and not cells.is_known_language(text)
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

    def _read_quantities(self, values: Values, is_wanted: bool) -> list[tuple[str, int | None]]:
        """Return a variant label and a quantity, or one pair per non-zero column of counts."""
        text = values[ImportField.QUANTITY]
        if self.count_fields and not is_wanted:
            counts = [
                (COUNT_FIELD_LABELS[field], cells.parse_count(values[field])) for field in self.count_fields
            ]
            if text and cells.parse_count(text) != sum(count or 0 for _, count in counts):
                return [("", None)]
            return [count for count in counts if count[1] != 0] or [("", 0)]
        if is_wanted or ImportField.QUANTITY not in self.fields:
            text = "1"
        is_blank = not any(map(str.isalnum, text)) and not cells.parse_flag(text)
        quantity = None if is_blank else cells.parse_count(text)
        if quantity and cells.parse_flag(values[ImportField.IS_PLAYSET]):
            quantity = quantity * PLAYSET_SIZE if quantity * PLAYSET_SIZE <= MAX_QUANTITY else None
        return [(values[ImportField.VARIANT], quantity)]

    def _read_variant_label(self, label: str, values: Values, name_tags: Sequence[str]) -> str:
        if self.format.is_verbatim:
            return label
        flags = [text for field, text in FLAG_FIELD_LABELS.items() if self._read_flag(field, values[field])]
        return combine_labels(label, (*flags, *name_tags))

    def _read_condition(self, text: str) -> Condition | None:
        # "Near Mint (NM)" and "NM/M" state it twice.
        first_label = text.partition("(")[0].replace("NM/M", "NM") or text
        label = normalize_text(first_label).replace("etat", "").replace(" ", "")
        return self.format.conditions.get(label) if label else Condition.NM

    def _find_exclusion(self, values: Values, quantity: int | None, is_wanted: bool) -> RowReason | None:
        if quantity == 0:
            return RowReason.NOT_OWNED
        owned_list_type, list_type = self.format.owned_list_type, values[ImportField.LIST_TYPE].lower()
        if owned_list_type and list_type not in ("", owned_list_type) and not is_wanted:
            return RowReason.OTHER_LIST
        if cells.is_other_game(values[ImportField.GAME]):
            return RowReason.OTHER_GAME
        if any(
            cells.is_asian_language(values[field]) for field in (ImportField.LANGUAGE, ImportField.REGION)
        ):
            return RowReason.ASIAN_CARD
        return None
