from datetime import datetime
from decimal import Decimal
from enum import StrEnum

from pydantic import Field

from arrivage.binder.models import MAX_QUANTITY, CardLanguage, Condition
from arrivage.cards.schemas import CardId, MediaPath
from arrivage.core.schemas import ApiModel

MAX_FILE_MEGABYTES = 10
MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024
MAX_ROW_COUNT = 50_000
MAX_COLUMN_COUNT = 200
MAX_CORRECTION_COUNT = 5_000


class ImportField(StrEnum):
    CARD_ID = "card_id"
    CARDMARKET_ID = "cardmarket_id"
    SET = "set"
    SET_CODE = "set_code"
    NUMBER = "number"
    NAME = "name"
    QUANTITY = "quantity"
    TRADE_QUANTITY = "trade_quantity"
    VARIANT = "variant"
    CONDITION = "condition"
    LANGUAGE = "language"
    GRADE = "grade"
    WISHLIST = "wishlist"
    MAX_PRICE = "max_price"
    GAME = "game"
    REGION = "region"
    LIST_TYPE = "list_type"
    IS_REVERSE = "is_reverse"
    IS_FIRST_EDITION = "is_first_edition"
    IS_PLAYSET = "is_playset"
    NORMAL_COUNT = "normal_count"
    FIRST_EDITION_COUNT = "first_edition_count"
    HOLO_COUNT = "holo_count"
    REVERSE_COUNT = "reverse_count"
    SPECIAL_COUNT = "special_count"


class RowStatus(StrEnum):
    MATCHED = "matched"
    UNMATCHED = "unmatched"
    SKIPPED = "skipped"


class RowReason(StrEnum):
    UNKNOWN_SET = "unknown_set"
    UNKNOWN_CARD = "unknown_card"
    NAME_MISMATCH = "name_mismatch"
    MISSING_NUMBER = "missing_number"
    NUMBER_IS_DATE = "number_is_date"
    AMBIGUOUS = "ambiguous"
    ASIAN_CARD = "asian_card"
    SEALED_PRODUCT = "sealed_product"
    OTHER_GAME = "other_game"
    INVALID_QUANTITY = "invalid_quantity"
    NOT_OWNED = "not_owned"
    OTHER_LIST = "other_list"
    REPEATED_HEADER = "repeated_header"


class ColumnAssignment(ApiModel):
    fields: list[ImportField | None] = Field(max_length=MAX_COLUMN_COUNT, description="One per column.")
    has_header: bool = Field(description="False when the first row is a card.")


class RowCorrection(ApiModel):
    row_index: int = Field(ge=0)
    card_id: CardId
    quantity: int = Field(ge=1, le=MAX_QUANTITY)


class ImportOptions(ApiModel):
    columns: ColumnAssignment | None = Field(None, description="Replaces the detected columns.")
    language: CardLanguage | None = Field(None, description="For the rows that state none.")
    corrections: list[RowCorrection] = Field([], max_length=MAX_CORRECTION_COUNT)


class UnreadableCell(ApiModel):
    field: ImportField
    text: str


class ImportRow(ApiModel):
    line_number: int
    status: RowStatus
    reason: RowReason | None
    name: str = Field(description="As written in the file, like setName and number.")
    set_name: str
    number: str
    card_id: str | None
    suggested_card_ids: list[str]
    quantity: int | None = Field(description="Null when it is unreadable.")
    trade_quantity: int
    variant: str = Field(description="A variant key of the card, or the file's text.")
    condition: Condition
    language: CardLanguage | None
    grade: str
    is_wanted: bool
    max_price_eur: Decimal | None
    unreadable_cells: list[UnreadableCell] = Field(description="Their fields take the default value.")


class ImportVariant(ApiModel):
    key: str
    label_fr: str
    label_en: str


class ImportCard(ApiModel):
    """The part of `CardSummary` that a preview shows, with only the variants that the file has."""

    id: str
    name_fr: str
    name_en: str
    number: str
    set_id: str
    set_name_fr: str
    set_name_en: str
    set_official_card_count: int
    thumbnail_path: MediaPath
    variants: list[ImportVariant]


class ImportCounts(ApiModel):
    matched_count: int
    unmatched_count: int
    skipped_count: int
    copy_count: int = Field(description="The sum of the quantities of the matched, owned rows.")
    want_count: int


class ColumnSample(ApiModel):
    first_cell: str
    next_cells: list[str]


class ImportPreview(ApiModel):
    app_name: str | None = Field(description="Null for a generic CSV file.")
    needs_columns: bool = Field(description="The columns cannot identify cards, so there are no rows.")
    needs_language: bool
    previously_imported_at: datetime | None = None
    columns: ColumnAssignment
    column_samples: list[ColumnSample]
    counts: ImportCounts
    rows: list[ImportRow] = Field(description="In file order.")
    cards: list[ImportCard]


class CsvFile(ApiModel):
    content: str


class ImportResult(ApiModel):
    counts: ImportCounts
    unmatched_rows: list[ImportRow]
    unmatched_file: CsvFile = Field(description="The header and the unmatched rows, to correct and import.")
