"""Turns the bytes of a CSV file into a first row and the rows under it."""

import csv
import io
import re
from collections import Counter
from collections.abc import Iterator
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
from arrivage.imports.reading.formats import KNOWN_HEADERS, normalize_header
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


class Table(NamedTuple):
    first_line: Line
    next_lines: list[Line]


def decode_content(content: bytes) -> str:
    if len(content) > MAX_FILE_BYTES:
        raise FileTooLargeError(f"The file exceeds {MAX_FILE_MEGABYTES} MB", max_megabytes=MAX_FILE_MEGABYTES)
    if content.startswith(WORKBOOK_SIGNATURES):
        raise WorkbookError("The file is a workbook or an archive; save or extract it as CSV")
    match = charset_normalizer.from_bytes(content, cp_isolation=ENCODINGS, threshold=1).best()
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
    try:
        for cells in reader:
            if "".join(cells).strip(" \t\xa0\x1a"):
                yield Line(line_number, [clean_cell(cell) for cell in cells[:MAX_COLUMN_COUNT]])
            line_number = reader.line_num + 1
    except csv.Error as error:
        raise MalformedCsvError(
            f"Line {line_number} has a misplaced quote: {error}", line=line_number
        ) from error


def find_header(text: str, delimiter: str) -> tuple[tuple[int, int], int]:
    """Return how well `delimiter` splits the first rows, and the index of the header among them."""
    # The slice stays under the csv module's field size limit, whatever a wrong delimiter makes of quotes.
    lines = list(islice(read_lines(text[:100_000], delimiter, is_strict=False), HEADER_SEARCH_ROW_COUNT))
    known_counts = [len(KNOWN_HEADERS.intersection(map(normalize_header, line.cells))) for line in lines]
    widths = [len(line.cells) for line in lines]
    usual_width, row_count = Counter(reversed(widths)).most_common(1)[0] if lines else (0, 0)
    regularity = row_count * MAX_COLUMN_COUNT + usual_width if usual_width > 1 else 0
    if max(known_counts, default=0) >= 2:
        return (max(known_counts), regularity), known_counts.index(max(known_counts))
    # A title above the table fills a single cell.
    index = next((index for index, line in enumerate(lines) if sum(map(bool, line.cells)) > 1), 0)
    return (0, regularity), index if regularity else 0


def read_table(content: bytes) -> Table:
    text = decode_content(content)
    if separator_line := SEPARATOR_LINE_PATTERN.match(text):
        text = text[separator_line.end() :]
    headers = {delimiter: find_header(text, delimiter) for delimiter in DELIMITERS}
    delimiter = max(headers, key=lambda candidate: headers[candidate][0])
    header_index = headers[delimiter][1]
    lines = list(
        islice(read_lines(text, delimiter, is_strict=True), header_index, header_index + MAX_ROW_COUNT + 2)
    )
    if not lines:
        raise EmptyFileError("The file is empty")
    if len(lines) > MAX_ROW_COUNT + 1:
        raise TooManyRowsError(f"The file has more than {MAX_ROW_COUNT} rows", max_rows=MAX_ROW_COUNT)
    return Table(lines[0], lines[1:])
