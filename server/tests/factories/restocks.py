from datetime import timedelta
from uuid import uuid4

from arrivage.restocks.models import REPORT_LIFETIME, RestockProduct, RestockReport, StockLevel
from tests.support.fakes import START_TIME


def build_report_rows(store, *products, minutes_ago=0, **fields):
    """A report, then its product rows: `report = await save_rows(*build_report_rows(store, product))`."""
    created_at = START_TIME - timedelta(minutes=minutes_ago)
    defaults = {
        "id": uuid4(),
        "store_id": store.id,
        "level": StockLevel.MANY,
        "created_at": created_at,
        "expires_at": created_at + REPORT_LIFETIME,
        "alerts_dispatched_at": created_at,
    }
    report = RestockReport(**defaults | fields)
    return report, *(
        RestockProduct(report_id=report.id, product_id=product.id, sort_index=index)
        for index, product in enumerate(products)
    )


def post_report(client, store, *products, price=None, headers=None, **fields):
    """Submit a report through the API; `fields` are camelCase."""
    body = {
        "storeId": str(store.id),
        "products": [{"productId": str(product.id), "priceEur": price} for product in products],
        "level": "many",
    }
    return client.post("/restocks", json=body | fields, headers=headers)
