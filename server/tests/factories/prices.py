from datetime import timedelta
from decimal import Decimal
from uuid import uuid4

from arrivage.prices.models import PriceSighting
from tests.support.fakes import START_TIME


def build_sighting(store, product, price="60.00", days_ago=0, **fields):
    defaults = {
        "id": uuid4(),
        "store_id": store.id,
        "product_id": product.id,
        "price_eur": Decimal(price),
        "created_at": START_TIME - timedelta(days=days_ago),
    }
    return PriceSighting(**defaults | fields)
