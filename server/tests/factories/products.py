from decimal import Decimal
from uuid import uuid4

from arrivage.products.models import Product, ProductType


def build_product(**fields):
    defaults = {
        "id": uuid4(),
        "name": "ETB Évolutions Prismatiques",
        "type": ProductType.ETB,
        "set_name": "Évolutions Prismatiques",
        "rrp_eur": Decimal("50.00"),
    }
    return Product(**defaults | fields)
