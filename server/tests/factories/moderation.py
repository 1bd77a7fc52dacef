"""Requests that submit queue items and decide them."""


async def list_queue(moderator, section, **parameters):
    response = await moderator.get("/moderation/queue", params={"section": section, **parameters})
    return response.raise_for_status().json()["items"]


def decide_item(moderator, item, approved=True, **fields):
    body = {"approved": approved, "url": item.get("url"), "reason": None if approved else "Incorrect"}
    return moderator.post(f"/moderation/queue/{item['kind']}/{item['id']}", json=body | fields)


async def decide_first_item(moderator, section, approved=True, **fields):
    item, *_ = await list_queue(moderator, section)
    (await decide_item(moderator, item, approved, **fields)).raise_for_status()


def add_restriction(moderator, restriction_type, target_id, reason="Against the rules"):
    return moderator.put(f"/moderation/restrictions/{restriction_type}/{target_id}", json={"reason": reason})


def remove_restriction(moderator, restriction_type, target_id):
    return moderator.delete(f"/moderation/restrictions/{restriction_type}/{target_id}")


async def list_log(moderator, **parameters):
    return (await moderator.get("/moderation/log", params=parameters)).raise_for_status().json()["items"]


async def submit_correction(client, target_type, target_id, field, value):
    body = {"targetType": target_type, "targetId": str(target_id), "field": field, "proposedValue": value}
    (await client.post("/corrections", json=body)).raise_for_status()


async def suggest_store(client, **fields):
    """Return the id of the pending store."""
    body = {
        "name": "Pioche",
        "kind": "specialist",
        "country": "FR",
        "street": "1 rue Neuve",
        "postcode": "69003",
    }
    return (
        (await client.post("/corrections/stores", json=body | fields)).raise_for_status().json()["targetId"]
    )


async def report_abuse(client, target_type, target_id):
    body = {"targetType": target_type, "targetId": str(target_id), "reason": "spam"}
    (await client.post("/abuse-reports", json=body)).raise_for_status()
