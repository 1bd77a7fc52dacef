"""The scenarios of places, stores, products, prices, restocks and alerts."""

from arrivage.restocks.viewport import MAX_LISTED_STORES
from arrivage.stores.models import StoreFollow
from tests.factories.prices import build_sighting
from tests.factories.products import build_product
from tests.factories.restocks import build_report_rows, post_report
from tests.factories.stores import build_online_store, build_store
from tests.factories.users import build_postcode
from tests.query_counts.registry import define_scenario, send_request

LYON_BOUNDS = {"south": 45.7, "north": 45.9, "west": 4.8, "east": 4.9}


async def save_products(context):
    return await context.save_each(lambda index: build_product(name=f"Coffret {index}"))


async def save_restocked_stores(context):
    """Followed stores, each with a report and a price of its own product."""
    stores = await context.save_each(lambda index: build_store(km_north=index + 0.5, verified_public=True))
    for store, product in zip(stores, await save_products(context), strict=True):
        await context.save_rows(
            *build_report_rows(store, product),
            build_sighting(store, product),
            StoreFollow(user_id=context.client.user.id, store_id=store.id),
        )


@define_scenario("GET /places")
async def prepare_places(context, operation):
    await context.save_each(lambda index: build_postcode(place_name=f"Commune {index}"))
    return send_request(context.client, operation, params={"country": "FR", "postcode": "69003"})


@define_scenario(
    "GET /restocks",
    "GET /stores/nearby",
    "GET /stores/counts",
    "GET /me/followed-stores",
    "GET /meeting-places",
    "GET /moderation/stores",
    "GET /products",
)
async def prepare_restocked_stores(context, operation):
    await save_restocked_stores(context)
    return send_request(context.client, operation)


@define_scenario("GET /meeting-candidates")
async def prepare_unreviewed_stores(context, operation):
    await context.save_each(lambda _: build_store())
    return send_request(context.client, operation)


@define_scenario("GET /stores/online")
async def prepare_online_stores(context, operation):
    await context.save_each(lambda _: build_online_store())
    return send_request(context.client, operation)


@define_scenario("GET /stores/search", "GET /moderation/stores")
async def prepare_misspelled_search(context, operation):
    await save_restocked_stores(context)
    return send_request(context.client, operation, params={"query": "belecour"})


@define_scenario("GET /map")
async def prepare_map_pins(context, operation):
    await save_restocked_stores(context)
    return send_request(context.client, operation, params=LYON_BOUNDS)


@define_scenario("GET /map")
async def prepare_map_clusters(context, operation):
    await context.save_rows(
        *(build_store(km_north=4 * (index % context.size)) for index in range(MAX_LISTED_STORES + 1))
    )
    return send_request(context.client, operation, params=LYON_BOUNDS)


@define_scenario(
    "GET /stores/{store_id}/restocks", "GET /stores/{store_id}/prices", "GET /moderation/stores/{store_id}"
)
async def prepare_store_history(context, operation):
    store = await context.save_rows(build_store())
    for product in await save_products(context):
        await context.save_rows(*build_report_rows(store, product), build_sighting(store, product))
    return send_request(context.client, operation, path_values={"store_id": store.id})


@define_scenario("GET /products/{product_id}")
async def prepare_product_prices(context, operation):
    product = await context.save_rows(build_product())
    for index in range(context.size):
        for store in (build_store(), build_online_store()):
            await context.save_rows(store, build_sighting(store, product, days_ago=index))
    return send_request(context.client, operation, path_values={"product_id": product.id})


@define_scenario("GET /restocks/{report_id}", "POST /restocks/{report_id}/votes")
async def prepare_report_products(context, operation):
    report = await context.save_rows(
        *build_report_rows(await context.save_rows(build_store()), *await save_products(context))
    )
    return send_request(
        context.client, operation, path_values={"report_id": report.id}, json={"kind": "confirmed"}
    )


@define_scenario("POST /restocks")
async def prepare_new_report(context, _operation):
    store = await context.save_rows(build_store())
    return post_report(context.client, store, *await save_products(context), price="59.99")


@define_scenario("POST /restocks")
async def prepare_duplicate_reports(context, _operation):
    store = await context.save_rows(build_store())
    products = await save_products(context)
    for product in products:
        await context.save_rows(*build_report_rows(store, product))
    return post_report(context.client, store, *products)


@define_scenario("GET /alerts", "POST /alerts/read")
async def prepare_alerts(context, operation):
    reporter = await context.create_client()
    for product in await save_products(context):
        await post_report(reporter, await context.save_rows(build_store()), product, price="59.99")
    return send_request(context.client, operation, json={})
