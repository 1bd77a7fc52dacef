from datetime import date
from decimal import Decimal
from uuid import UUID

from arrivage.core.schemas import ApiModel
from arrivage.products.models import ProductType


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
