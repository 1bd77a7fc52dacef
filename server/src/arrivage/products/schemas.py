import re
from datetime import date
from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from arrivage.core.edited_fields import SingleLineText
from arrivage.core.schemas import ApiModel
from arrivage.products.models import ProductType
from arrivage.products.money import PriceInput

EAN_LENGTH = 13


def normalize_ean(text: str) -> str:
    """Restore the leading zeros that a UPC code or a spreadsheet omits, and verify the check digit."""
    digits = text.replace(" ", "")
    if not re.fullmatch(r"[0-9]{11,13}", digits):
        raise ValueError(f"An EAN has {EAN_LENGTH} digits; in a spreadsheet, format its column as text")
    ean = digits.zfill(EAN_LENGTH)
    if sum(int(digit) * (3 if index % 2 else 1) for index, digit in enumerate(ean)) % 10:
        raise ValueError("The check digit of the EAN is wrong")
    return ean


Ean = Annotated[str, Field(max_length=20), AfterValidator(normalize_ean)]


class ProductSummary(ApiModel):
    """Every field is a column of `Product`."""

    id: UUID
    name: str
    type: ProductType
    set_name: str | None
    rrp_eur: Decimal | None
    rrp_estimated: bool


class CatalogueProduct(ProductSummary):
    ean: str | None
    release_date: date | None


class NewProduct(ApiModel):
    name: SingleLineText
    type: ProductType
    set_name: SingleLineText | None = None
    rrp_eur: PriceInput | None = None
    ean: Ean | None = None


class ProductChanges(ApiModel):
    """An absent field is left unchanged. Null clears `setName`, `rrpEur` or `ean`."""

    name: SingleLineText | None = None
    type: ProductType | None = None
    set_name: SingleLineText | None = None
    rrp_eur: PriceInput | None = None
    ean: Ean | None = None
    listed: bool | None = None
