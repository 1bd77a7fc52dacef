"""Rows that a loader writes and moderators edit. An edited column keeps its value on every reload."""

from collections.abc import Mapping
from typing import Annotated

from pydantic import StringConstraints
from sqlalchemy import ARRAY, Text
from sqlalchemy.orm import Mapped, mapped_column

SingleLineText = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, max_length=200, pattern=r"^[^\x00-\x1f]*$")
]


class EditableRow:
    edited_fields: Mapped[list[str]] = mapped_column(ARRAY(Text), server_default="{}")


def apply_edited_values(row: EditableRow, values: Mapping[str, object]) -> None:
    for name, value in values.items():
        setattr(row, name, value)
    row.edited_fields = sorted({*row.edited_fields, *values})


def apply_source_values(row: EditableRow, values: Mapping[str, object]) -> bool:
    """Set the columns that no moderator has edited, and return whether any of them changed."""
    changed_names = [
        name
        for name, value in values.items()
        if name not in row.edited_fields and getattr(row, name) != value
    ]
    for name in changed_names:
        setattr(row, name, values[name])
    return bool(changed_names)
