"""The two sources of products: the shipped list, and an operator's CSV files."""

import re
import tomllib
from datetime import date
from decimal import Decimal
from functools import cache
from pathlib import Path
from typing import Annotated, Any

from pydantic import BaseModel, BeforeValidator, Field

from arrivage.core.edited_fields import SingleLineText
from arrivage.core.operator_csv import read_operator_csv
from arrivage.products.models import ProductType
from arrivage.products.money import MAX_PRICE_EUR, MIN_PRICE_EUR
from arrivage.products.schemas import Ean

RECOMMENDED = "recommended"
SUBTYPE_PRICES_FILE_NAME = "rrp_by_type.csv"


def convert_spreadsheet_price(value: object) -> str:
    return re.sub(r"[\s€]", "", str(value)).replace(",", ".")


def convert_spreadsheet_date(value: object) -> str:
    return re.sub(r"^(\d\d)[/.](\d\d)[/.](\d{4})$", r"\3-\2-\1", str(value))


Price = Annotated[
    Decimal,
    Field(ge=MIN_PRICE_EUR, le=MAX_PRICE_EUR, decimal_places=2),
    BeforeValidator(convert_spreadsheet_price),
]
LowerCase = BeforeValidator(str.lower)


class ProductRow(BaseModel):
    name: SingleLineText
    type: Annotated[ProductType, LowerCase]
    set: SingleLineText | None = None
    subtype: Annotated[str, LowerCase] = ""
    rrp_eur: Price | None = None
    price_kind: Annotated[str, LowerCase] = RECOMMENDED
    ean: Ean | None = None
    release_date: Annotated[date, BeforeValidator(convert_spreadsheet_date)] | None = None


class SubtypePriceRow(BaseModel):
    subtype: Annotated[str, LowerCase]
    price_eur: Price
    price_kind: Annotated[str, LowerCase] = RECOMMENDED


@cache
def read_shipped_list() -> dict[str, Any]:
    return tomllib.loads(Path(__file__).with_name("products.toml").read_text("utf-8"), parse_float=Decimal)


def build_shipped_row(entry: dict[str, Any], card_set: dict[str, Any]) -> ProductRow:
    subtype = read_shipped_list()["subtypes"][entry["subtype"]]
    values = {
        "name": " ".join(filter(None, (subtype.get("label"), entry.get("name"), card_set.get("name")))),
        "type": subtype["type"],
        "set": card_set.get("name"),
        "subtype": entry["subtype"],
        "rrp_eur": entry.get("rrp", entry.get("launch_price")),
        "price_kind": RECOMMENDED if "rrp" in entry else "observed",
        "ean": entry.get("ean"),
        "release_date": entry.get("released", card_set.get("released")),
    }
    return ProductRow.model_validate(values)


def read_product_rows(source_directory: Path | None) -> list[ProductRow]:
    """The operator's lists when `source_directory` has any, or else the shipped list."""
    paths = sorted(source_directory.glob("sealed/*.csv")) if source_directory else []
    rows = [
        row
        for path in paths
        if path.name != SUBTYPE_PRICES_FILE_NAME
        for row in read_operator_csv(path, ProductRow)
    ]
    return rows or [
        build_shipped_row({"subtype": entry} if isinstance(entry, str) else entry, card_set)
        for card_set in read_shipped_list()["sets"]
        for entry in card_set["products"]
    ]


def read_recommended_prices(source_directory: Path | None) -> dict[str, Decimal]:
    """By subtype. An observed price of a subtype says too little about a given product."""
    if source_directory and (path := source_directory / "sealed" / SUBTYPE_PRICES_FILE_NAME).exists():
        rows = read_operator_csv(path, SubtypePriceRow)
        return {row.subtype: row.price_eur for row in rows if row.price_kind == RECOMMENDED}
    return {
        name: subtype["rrp"] for name, subtype in read_shipped_list()["subtypes"].items() if "rrp" in subtype
    }


def find_shipped_set(id_or_name: str | None) -> dict[str, Any]:
    """An operator's list may name a set by its TCGdex id. An unknown set has only its given name."""
    card_sets = read_shipped_list()["sets"] if id_or_name else []
    matches = (card_set for card_set in card_sets if id_or_name in (card_set.get("id"), card_set.get("name")))
    return next(matches, {"name": id_or_name})
