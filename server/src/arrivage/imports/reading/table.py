"""Turns the bytes of a CSV file into a first row and the rows under it."""

import csv
import io
import math
import re
from collections import Counter
from collections.abc import Iterator
from functools import cache
from itertools import islice
from typing import NamedTuple

import charset_normalizer

from arrivage.imports.errors import (
    EmptyFileError,
    FileTooLargeError,
    MalformedCsvError,
    NotCsvError,
    TooManyRowsError,
    WorkbookError,
)
from arrivage.imports.reading.formats import can_identify_cards, detect_format, normalize_header
from arrivage.imports.schemas import MAX_COLUMN_COUNT, MAX_FILE_BYTES, MAX_FILE_MEGABYTES, MAX_ROW_COUNT

ENCODINGS = ["utf_8", "utf_16", "cp1252"]
DELIMITERS = ";,\t|"
HEADER_SEARCH_ROW_COUNT = 20
MAX_CELL_LENGTH = 200
# ZIP, which includes .xlsx, .ods and .numbers; the older .xls; gzip.
WORKBOOK_SIGNATURES = (b"PK\x03\x04", b"\xd0\xcf\x11\xe0", b"\x1f\x8b")
OTHER_TEXT_FORMAT_PATTERN = re.compile(r'\s*(%PDF|<[?!a-zA-Z]|\{\s*["\\]|\[\s*[{\["])')
BINARY_CHARACTER_PATTERN = re.compile(r"[\x00-\x08\x0e-\x19]")
SEPARATOR_LINE_PATTERN = re.compile(r'"?sep=.?"?[;,\t]*(?=[\r\n])', re.IGNORECASE)


class Line(NamedTuple):
    number: int
    cells: list[str]


class Layout(NamedTuple):
    """How a delimiter splits the first rows. The best layout compares greatest."""

    has_known_header: bool
    regular_row_count: int
    width: int
    delimiter: str
    header_index: int


class Table(NamedTuple):
    first_line: Line
    next_lines: list[Line]


def validate_file_size(byte_count: int) -> None:
    if byte_count > MAX_FILE_BYTES:
        raise FileTooLargeError(f"The file exceeds {MAX_FILE_MEGABYTES} MB", max_megabytes=MAX_FILE_MEGABYTES)


def decode_content(content: bytes) -> str:
    validate_file_size(len(content))
    if content.startswith(WORKBOOK_SIGNATURES):
        raise WorkbookError("The file is a workbook or an archive; save or extract it as CSV")
    matches = charset_normalizer.from_bytes(content, cp_isolation=ENCODINGS, threshold=math.inf)
    # The library's own ranking takes a short UTF-8 file with "€" or "♀" for Windows-1252.
    match = min(matches, key=lambda candidate: ENCODINGS.index(candidate.encoding), default=None)
    text = str(match)
    if match is None or BINARY_CHARACTER_PATTERN.search(text) or OTHER_TEXT_FORMAT_PATTERN.match(text):
        raise NotCsvError("The file is not CSV text in UTF-8, UTF-16 or Windows-1252")
    return text


def clean_cell(cell: str) -> str:
    """Remove what makes a spreadsheet keep a cell as text: ="025" or '025."""
    cell = cell.strip()
    if cell.startswith('="') and cell.endswith('"'):
        cell = cell[2:-1]
    return cell.removeprefix("'")[:MAX_CELL_LENGTH]


def read_lines(text: str, delimiter: str, *, is_strict: bool) -> Iterator[Line]:
    """Yield the rows that are not blank."""
    reader = csv.reader(
        io.StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True, strict=is_strict
    )
    line_number = 1
    clean_repeated_cell = cache(clean_cell)
    try:
        for cells in reader:
            if "".join(cells).strip(" \t\xa0\x1a"):
                yield Line(line_number, list(map(clean_repeated_cell, cells[:MAX_COLUMN_COUNT])))
            line_number = reader.line_num + 1
    except csv.Error as error:
        raise MalformedCsvError(
            f"Line {line_number} has a misplaced quote: {error}", line=line_number
        ) from error


def is_known_header(line: Line) -> bool:
    headers = [normalize_header(cell) for cell in line.cells]
    return can_identify_cards(detect_format(headers).assign_fields(headers))


def find_layout(text: str, delimiter: str) -> Layout:
    # The slice stays under the csv module's field size limit, whatever a wrong delimiter makes of quotes.
    lines = list(islice(read_lines(text[:100_000], delimiter, is_strict=False), HEADER_SEARCH_ROW_COUNT))
    width_counts = Counter(len(line.cells) for line in lines if len(line.cells) > 1)
    regular_row_count, width = max(((count, width) for width, count in width_counts.items()), default=(0, 1))
    known_index = next((index for index, line in enumerate(lines) if is_known_header(line)), None)
    # A title above the table fills a single cell.
    first_index = next((index for index, line in enumerate(lines) if sum(map(bool, line.cells)) > 1), 0)
    header_index = first_index if known_index is None else known_index
    return Layout(known_index is not None, regular_row_count, width, delimiter, header_index)


def read_table(content: bytes) -> Table:
    text = decode_content(content)
    if separator_line := SEPARATOR_LINE_PATTERN.match(text):
        text = text[separator_line.end() :]
    layout = max(find_layout(text, delimiter) for delimiter in DELIMITERS)
    all_lines = read_lines(text, layout.delimiter, is_strict=True)
    lines = list(islice(all_lines, layout.header_index, layout.header_index + MAX_ROW_COUNT + 2))
    if not lines:
        raise EmptyFileError("The file is empty")
    if len(lines) > MAX_ROW_COUNT + 1:
        raise TooManyRowsError(f"The file has more than {MAX_ROW_COUNT} rows", max_rows=MAX_ROW_COUNT)
    if not layout.has_known_header:
        if layout.width == 1:
            raise NotCsvError("The file is text without columns")
        # The user can assign only the columns that the first line has.
        lines[0].cells.extend([""] * (layout.width - len(lines[0].cells)))
    return Table(lines[0], lines[1:])
