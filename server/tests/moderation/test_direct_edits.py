from tests.factories.moderation import add_restriction, list_log
from tests.factories.prices import build_sighting
from tests.factories.restocks import build_report_rows
from tests.factories.stores import build_store


async def test_search_includes_closed_stores(moderator, save_rows):
    await save_rows(build_store(status="closed"))

    results = (await moderator.get("/moderation/stores?query=bellecour")).json()

    assert [store["status"] for store in results] == ["closed"]


async def test_blank_search_lists_nearest_stores(moderator, store):
    assert [result["id"] for result in (await moderator.get("/moderation/stores")).json()] == [str(store.id)]


async def test_store_content_includes_hidden_rows(moderator, store, product, save_rows):
    report = await save_rows(*build_report_rows(store, product), build_sighting(store, product))
    await add_restriction(moderator, "restock_report", report.id)

    content = (await moderator.get(f"/moderation/stores/{store.id}")).json()

    assert [row["hiddenAt"] is not None for row in content["reports"] + content["prices"]] == [True, True]


async def test_store_is_marked_as_meeting_place_directly(moderator, collector, store):
    await moderator.patch(f"/moderation/stores/{store.id}", json={"verifiedPublic": True})

    assert [place["id"] for place in (await collector.get("/meeting-places")).json()] == [str(store.id)]


async def test_changed_url_loses_verification_and_is_logged(moderator, save_rows):
    store = await save_rows(build_store(url="https://old.example/", url_verified=True))

    await moderator.patch(f"/moderation/stores/{store.id}", json={"url": "new.example"})

    (entry,) = await list_log(moderator)
    assert entry["changes"] == [
        {"field": "url", "previousValue": "https://old.example/", "value": "https://new.example/"},
        {"field": "url_verified", "previousValue": "true", "value": "false"},
    ]


async def test_added_product_joins_catalogue(moderator, collector):
    await moderator.post("/moderation/products", json={"name": "ETB Nuit Noire", "type": "etb"})

    assert [product["name"] for product in (await collector.get("/products")).json()] == ["ETB Nuit Noire"]


async def test_rrp_change_is_logged_with_its_moderator(moderator, product):
    await moderator.patch(f"/moderation/products/{product.id}", json={"rrpEur": "55.99"})

    (entry,) = await list_log(moderator)
    assert entry["moderatorName"] == "Inès"
    assert entry["changes"] == [{"field": "rrp_eur", "previousValue": "50.00", "value": "55.99"}]


async def test_refused_change_is_not_logged(moderator, product):
    response = await moderator.patch(f"/moderation/products/{product.id}", json={"rrpEur": "0.10"})

    assert (response.status_code, await list_log(moderator)) == (422, [])


async def test_log_pages_newest_first(moderator, store, clock):
    for name in ("Premier", "Second"):
        await moderator.patch(f"/moderation/stores/{store.id}", json={"name": name})
        clock.advance(minutes=1)

    first_page = (await moderator.get("/moderation/log?limit=1")).json()
    entries = first_page["items"] + await list_log(moderator, cursor=first_page["nextCursor"])

    assert [entry["subjectName"] for entry in entries] == ["Second", "Premier"]
