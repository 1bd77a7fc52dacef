"""Reads a list that the operator maintains in a spreadsheet."""

import codecs
import csv
import io
from pathlib import Path
from typing import TypeVar

from pydantic import BaseModel, ValidationError

from arrivage.core.downloads import read_source_file
from arrivage.core.errors import DataSourceError
from arrivage.core.text import normalize_text

DELIMITERS = (",", ";", "\t")

RowT = TypeVar("RowT", bound=BaseModel)


def decode_csv(content: bytes) -> str:
    if content.startswith((codecs.BOM_UTF16_LE, codecs.BOM_UTF16_BE)):
        return content.decode("utf-16", errors="replace")
    try:
        return content.decode("utf-8-sig")
    except UnicodeDecodeError:
        # What Excel writes for "CSV" on a Western European Windows.
        return content.decode("cp1252", errors="replace")


def read_operator_csv(path: Path, row_class: type[RowT]) -> list[RowT]:
    """Validate every row. The header names the fields of `row_class`; an empty cell is an absent value."""
    lines = io.StringIO(decode_csv(read_source_file(path)), newline="").readlines()
    if lines and lines[0].lower().startswith("sep="):
        lines.pop(0)
    reader = csv.reader(lines, delimiter=max(DELIMITERS, key=lines[0].count) if lines else ",")
    try:
        header, *records = list(reader) or [[]]
    except csv.Error as error:
        raise DataSourceError(f"{path}, line {reader.line_num}: {error}") from error
    column_names = [normalize_text(cell).replace(" ", "_") for cell in header]
    rows = []
    for row_number, cells in enumerate(records, start=2):
        if any(cell.strip() for cell in cells[len(column_names) :]):
            raise DataSourceError(f"{path}, row {row_number}: more cells than the header has columns")
        values = {
            name: " ".join(cell.split())
            for name, cell in zip(column_names, cells, strict=False)
            if cell.strip()
        }
        if not values:
            continue
        try:
            rows.append(row_class.model_validate(values))
        except ValidationError as error:
            problem = error.errors()[0]
            raise DataSourceError(
                f"{path}, row {row_number}, column {problem['loc'][0]}: {problem['msg']}"
            ) from error
    if not rows:
        raise DataSourceError(f"{path} has no rows")
    return rows
