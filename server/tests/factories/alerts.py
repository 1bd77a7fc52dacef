DEFAULT_SETTINGS = {
    "radiusKm": 10,
    "productTypes": ["display", "etb", "box", "booster", "other"],
    "purchaseModes": ["in_stock", "preorder", "raffle", "invitation"],
    "quietHours": None,
    "maxGapPercent": None,
    "emailEnabled": False,
}


def put_settings(client, **fields):
    return client.put("/me/alert-settings", json=DEFAULT_SETTINGS | fields)


async def count_alerts(client):
    return len((await client.get("/alerts")).json()["items"])
