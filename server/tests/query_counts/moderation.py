"""The scenarios of corrections, the moderation queue and its log."""

from tests.factories.moderation import (
    add_restriction,
    decide_first_item,
    report_abuse,
    submit_correction,
    suggest_store,
)
from tests.factories.products import build_product
from tests.factories.restocks import build_report_rows, post_report
from tests.factories.stores import build_store
from tests.factories.users import build_postcode
from tests.query_counts.registry import define_scenario, send_request
from tests.query_counts.trades import create_open_offers


async def save_report(context, **fields):
    """Return a new store, product and report."""
    store, product = await context.save_rows(build_store()), await context.save_rows(build_product())
    return store, product, await context.save_rows(*build_report_rows(store, product, **fields))


async def submit_corrections(context):
    for _ in range(context.size):
        store, product, report = await save_report(context)
        await submit_correction(context.client, "store", store.id, "name", "Jouets Perrache")
        await submit_correction(context.client, "product", product.id, "name", "Coffret Dracaufeu")
        await submit_correction(context.client, "report", report.id, "level", "few")


@define_scenario("GET /corrections")
async def prepare_own_corrections(context, operation):
    await submit_corrections(context)
    return send_request(context.client, operation)


@define_scenario("GET /moderation/queue")
async def prepare_corrections_section(context, operation):
    await submit_corrections(context)
    return send_request(context.client, operation, params={"section": "corrections"})


@define_scenario("GET /moderation/queue")
async def prepare_stores_section(context, operation):
    await context.save_rows(build_postcode(), build_store(name="Pioche"))
    for index in range(context.size):
        await suggest_store(await context.create_client(), name=f"Pioche {index}")
        store = await context.save_rows(build_store(kind="specialist"))
        await context.save_rows(*build_report_rows(store, await context.save_rows(build_product())))
    return send_request(context.client, operation, params={"section": "stores"})


@define_scenario("GET /moderation/queue")
async def prepare_links_section(context, operation):
    await context.save_rows(build_postcode())
    for index in range(context.size):
        collector, url = await context.create_client(), f"https://boutique{index}.example/"
        await suggest_store(collector, name=f"Boutique {index}", kind="online", url=url)
        await decide_first_item(context.client, "stores")
        store, product = await context.save_rows(build_store()), await context.save_rows(build_product())
        await post_report(collector, store, product, url=url)
    return send_request(context.client, operation, params={"section": "links"})


@define_scenario("GET /moderation/queue")
async def prepare_abuse_section(context, operation):
    reporter = await context.create_client()
    for trade in await create_open_offers(context, reporter):
        *_, report = await save_report(context, reporter_id=trade.camille.user.id)
        await report_abuse(reporter, "restock_report", report.id)
        await report_abuse(reporter, "message", (await trade.send_message(trade.camille, "Promo"))["id"])
        await report_abuse(reporter, "user", trade.camille.user.id)
    return send_request(context.client, operation, params={"section": "abuse"})


@define_scenario("GET /moderation/log")
async def prepare_log(context, operation):
    for _ in range(context.size):
        collector = await context.create_client()
        *_, report = await save_report(context, reporter_id=collector.user.id)
        await add_restriction(context.client, "restock_report", report.id)
        await add_restriction(context.client, "account", collector.user.id)
    return send_request(context.client, operation)
