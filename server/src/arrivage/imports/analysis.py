"""From a file's bytes to its matched rows."""

import hashlib
from collections import Counter, defaultdict
from dataclasses import dataclass
from functools import lru_cache

from arrivage.cards.images import ImageSize, build_image_url_path
from arrivage.core.errors import InvalidRequestError
from arrivage.imports.errors import EmptyFileError
from arrivage.imports.matching.cards import CardMatcher
from arrivage.imports.matching.index import MatchingIndex
from arrivage.imports.reading.entries import Entry, EntryReader
from arrivage.imports.reading.formats import ImportFormat, can_identify_cards, detect_format, normalize_header
from arrivage.imports.reading.table import Line, Table, read_table
from arrivage.imports.rows import build_row
from arrivage.imports.schemas import (
    ColumnAssignment,
    ColumnSample,
    ImportCard,
    ImportCounts,
    ImportOptions,
    ImportPreview,
    ImportRow,
    ImportVariant,
    RowStatus,
)

SAMPLE_CELL_COUNT = 3


@dataclass(frozen=True)
class Analysis:
    table: Table
    import_format: ImportFormat
    columns: ColumnAssignment
    rows: list[ImportRow]

    @property
    def needs_columns(self) -> bool:
        return not can_identify_cards(self.columns.fields)

    @property
    def needs_language(self) -> bool:
        return any(row.card_id and row.language is None and not row.is_wanted for row in self.rows)

    def compute_content_hash(self) -> bytes:
        """Hash the cells, so that a file saved again in another encoding is still the same file."""
        lines = (self.table.first_line, *self.table.next_lines)
        return hashlib.sha256(repr([line.cells for line in lines]).encode()).digest()

    def count_rows(self) -> ImportCounts:
        status_counts = Counter(row.status for row in self.rows)
        matched_rows = [row for row in self.rows if row.card_id]
        return ImportCounts(
            matched_count=status_counts[RowStatus.MATCHED],
            unmatched_count=status_counts[RowStatus.UNMATCHED],
            skipped_count=status_counts[RowStatus.SKIPPED],
            copy_count=sum(row.quantity or 0 for row in matched_rows if not row.is_wanted),
            want_count=len({row.card_id for row in matched_rows if row.is_wanted}),
        )


def detect_columns(first_line: Line) -> tuple[ImportFormat, ColumnAssignment]:
    headers = [normalize_header(cell) for cell in first_line.cells]
    import_format = detect_format(headers)
    fields = import_format.assign_fields(headers)
    has_header = can_identify_cards(fields) or not any(header.isdigit() for header in headers)
    return import_format, ColumnAssignment(
        fields=fields if has_header else [None] * len(fields), has_header=has_header
    )


def read_entries(table: Table, import_format: ImportFormat, columns: ColumnAssignment) -> list[Entry]:
    lines = table.next_lines if columns.has_header else [table.first_line, *table.next_lines]
    if not lines:
        raise EmptyFileError("The file has a header and no rows")
    header_cells = table.first_line.cells if columns.has_header else None
    reader = EntryReader(import_format, columns.fields)
    return [
        entry for line in lines for entry in reader.read_entries(line, is_header=line.cells == header_cells)
    ]


def analyze_file(index: MatchingIndex, content: bytes, options: ImportOptions) -> Analysis:
    table = read_table(content)
    import_format, detected_columns = detect_columns(table.first_line)
    columns = options.columns or detected_columns
    if not can_identify_cards(columns.fields):
        return Analysis(table, import_format, columns, rows=[])
    entries = read_entries(table, import_format, columns)
    matcher = CardMatcher(index)
    if not any(entry.reference.set_name for entry in entries):
        set_id = matcher.infer_set_id([entry.reference for entry in entries])
        entries = [entry._replace(reference=entry.reference._replace(set_name=set_id)) for entry in entries]
    corrections = {correction.row_index: correction for correction in options.corrections}
    if max(corrections, default=0) >= len(entries):
        raise InvalidRequestError(f"rowIndex {max(corrections)} is not below the row count {len(entries)}")
    rows = [
        build_row(matcher, import_format, entry, corrections.get(row_index))
        for row_index, entry in enumerate(entries)
    ]
    return Analysis(table, import_format, columns, rows)


@lru_cache(maxsize=1024)
def describe_variant(key: str, label_fr: str, label_en: str) -> ImportVariant:
    return ImportVariant(key=key, label_fr=label_fr, label_en=label_en)


def describe_cards(index: MatchingIndex, rows: list[ImportRow]) -> list[ImportCard]:
    variant_keys = defaultdict(set)
    for row in rows:
        if row.card_id:
            variant_keys[row.card_id].add(row.variant)
    descriptions = []
    for card_id, keys in variant_keys.items():
        card = index.cards_by_id[card_id]
        card_set = index.sets[card.set_id]
        descriptions.append(
            ImportCard(
                id=card_id,
                name_fr=card.name_fr,
                name_en=card.name_en,
                number=card.number,
                set_id=card.set_id,
                set_name_fr=card_set.name_fr,
                set_name_en=card_set.name_en,
                set_official_card_count=card_set.official_card_count,
                thumbnail_path=build_image_url_path(card_id, ImageSize.THUMBNAIL) if card.has_image else None,
                variants=[
                    describe_variant(variant.key, variant.label_fr, variant.label_en)
                    for variant in index.variants_by_card_id[card_id]
                    if variant.key in keys
                ],
            )
        )
    return descriptions


def build_preview(index: MatchingIndex, analysis: Analysis) -> ImportPreview:
    sample_lines = analysis.table.next_lines[:SAMPLE_CELL_COUNT]
    return ImportPreview(
        app_name=analysis.import_format.app_name,
        needs_columns=analysis.needs_columns,
        needs_language=analysis.needs_language,
        columns=analysis.columns,
        column_samples=[
            ColumnSample(
                first_cell=cell,
                next_cells=[line.cells[column] for line in sample_lines if column < len(line.cells)],
            )
            for column, cell in enumerate(analysis.table.first_line.cells)
        ],
        counts=analysis.count_rows(),
        rows=analysis.rows,
        cards=describe_cards(index, analysis.rows),
    )
