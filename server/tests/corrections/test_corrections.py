import asyncio
from decimal import Decimal
from uuid import UUID

import pytest
from sqlalchemy import select

from arrivage.core.unit_of_work import open_unit_of_work
from arrivage.corrections.service import CorrectionDecidedError, apply_correction, reject_correction
from arrivage.products.editing import ProductExistsError
from arrivage.stores.models import Store
from tests.factories.products import build_product
from tests.factories.restocks import build_report_rows
from tests.factories.stores import build_store
from tests.factories.users import build_postcode

NEW_STORE = {
    "name": "La Guilde",
    "kind": "toy",
    "country": "FR",
    "street": "1 rue Neuve",
    "postcode": "69003",
}
NEW_PRODUCT = {"name": "Coffret Mew", "type": "box", "rrpEur": "29.99"}


@pytest.fixture
async def targets(save_rows):
    store, product = build_store(), build_product()
    report, *report_products = build_report_rows(store, product)
    await save_rows(store, product, report, *report_products, build_postcode())
    return {"store": store, "product": product, "report": report}


@pytest.fixture
def submit_correction(collector, targets):
    async def _submit_correction(target_type="store", field="name", value="Jouets Carnot"):
        body = {"targetType": target_type, "targetId": str(targets[target_type].id), "field": field}
        return (await collector.post("/corrections", json=body | {"proposedValue": value})).json()

    return _submit_correction


@pytest.fixture
def decide_correction(resources):
    """Approve, or reject when there is a reason."""

    async def _decide_correction(correction, reason=None):
        async with open_unit_of_work(resources) as work:
            correction_id = UUID(correction["id"])
            await (
                reject_correction(work, correction_id, reason)
                if reason
                else apply_correction(work, correction_id)
            )

    return _decide_correction


async def list_names(client, path):
    return [row["name"] for row in (await client.get(path)).json()]


async def test_correction_waits_for_a_moderator(submit_correction, collector):
    correction = await submit_correction()

    assert correction["status"] == "pending"
    assert await list_names(collector, "/stores/nearby") == ["Jouets Bellecour"]


@pytest.mark.parametrize(
    ("target_type", "field", "value", "expected_value"),
    [
        ("store", "name", " Jouets Carnot ", "Jouets Carnot"),
        ("store", "kind", "specialist", "specialist"),
        ("store", "status", "closed", "closed"),
        ("store", "url", "jouets.example", "https://jouets.example/"),
        ("product", "rrp_eur", "54.9", Decimal("54.90")),
        ("product", "ean", "196214143913", "0196214143913"),
        ("report", "level", "few", "few"),
    ],
)
async def test_approval_applies_the_value(
    submit_correction, decide_correction, fetch_all, targets, target_type, field, value, expected_value
):
    await decide_correction(await submit_correction(target_type, field, value))

    assert await fetch_all(select(getattr(type(targets[target_type]), field))) == [expected_value]


@pytest.mark.parametrize(
    ("target_type", "field", "value", "expected_code"),
    [
        ("store", "rrp_eur", "50", "invalid_request"),
        ("store", "creation", "x", "invalid_request"),
        ("store", "name", "Jouets Bellecour", "correction_unchanged"),
        ("store", "name", "two\nlines", "invalid_correction_value"),
        ("store", "kind", "online", "online_store_mismatch"),
        ("store", "url", "http://jouets.example", "invalid_link"),
        ("product", "rrp_eur", "50", "correction_unchanged"),
        ("product", "rrp_eur", "2500", "price_out_of_range"),
        ("product", "ean", "123", "invalid_ean"),
        ("report", "purchase_mode", "raffle", "invalid_correction_value"),
    ],
)
async def test_invalid_correction_is_refused(submit_correction, target_type, field, value, expected_code):
    assert (await submit_correction(target_type, field, value))["code"] == expected_code


async def test_approved_false_report_leaves_the_feed(submit_correction, decide_correction, collector):
    await decide_correction(await submit_correction("report", "validity", "Le rayon était vide."))

    assert (await collector.get("/restocks")).json()["items"] == []


async def test_approval_validates_against_the_present_state(submit_correction, decide_correction, save_rows):
    correction = await submit_correction("product", "name", "ETB Nuit Noire")
    await save_rows(build_product(name="ETB nuit noire"))

    with pytest.raises(ProductExistsError):
        await decide_correction(correction)


async def test_repeated_correction_is_queued_once(submit_correction):
    first, second = await asyncio.gather(submit_correction(), submit_correction())

    assert first["id"] == second["id"]


async def test_two_moderators_cannot_both_decide(submit_correction, decide_correction):
    correction = await submit_correction()

    results = await asyncio.gather(
        decide_correction(correction), decide_correction(correction, "Non."), return_exceptions=True
    )

    assert {type(result) for result in results} == {type(None), CorrectionDecidedError}


async def test_author_sees_the_rejection_reason(submit_correction, decide_correction, collector):
    await decide_correction(await submit_correction(), "Le nom est correct.")

    (correction,) = (await collector.get("/corrections")).json()["items"]

    assert (correction["status"], correction["rejectionReason"]) == ("rejected", "Le nom est correct.")


async def test_another_user_sees_no_correction(submit_correction, create_client):
    await submit_correction()

    assert (await (await create_client()).get("/corrections")).json()["items"] == []


async def test_corrections_are_paged_newest_first(submit_correction, collector, clock):
    for name in "ABC":
        await submit_correction(value=name)
        clock.advance(minutes=1)

    first = (await collector.get("/corrections", params={"limit": 2})).json()
    second = (await collector.get("/corrections", params={"cursor": first["nextCursor"]})).json()

    assert [item["proposedValue"] for item in first["items"] + second["items"]] == list("CBA")


parametrize_suggestions = pytest.mark.parametrize(
    ("path", "body", "list_path"),
    [
        ("/corrections/stores", NEW_STORE, "/stores/nearby"),
        ("/corrections/products", NEW_PRODUCT, "/products"),
    ],
)


@pytest.mark.usefixtures("targets")
@parametrize_suggestions
async def test_pending_suggestion_is_not_listed(collector, path, body, list_path):
    (await collector.post(path, json=body)).raise_for_status()

    assert body["name"] not in await list_names(collector, list_path)


@pytest.mark.usefixtures("targets")
@parametrize_suggestions
async def test_approved_suggestion_is_listed(collector, decide_correction, path, body, list_path):
    await decide_correction((await collector.post(path, json=body)).json())

    assert body["name"] in await list_names(collector, list_path)


@pytest.mark.parametrize("path", ["/restocks", "/prices"])
async def test_suggested_product_cannot_be_published_before_approval(collector, targets, path):
    correction = (await collector.post("/corrections/products", json=NEW_PRODUCT)).json()
    price = {"productId": correction["targetId"], "priceEur": "30"}
    fields = price if path == "/prices" else {"products": [price], "level": "few"}

    response = await collector.post(path, json={"storeId": str(targets["store"].id), **fields})

    assert response.json()["code"] == "product_not_found"


@pytest.mark.usefixtures("targets")
async def test_rejected_store_is_deleted(collector, decide_correction, fetch_all):
    await decide_correction(
        (await collector.post("/corrections/stores", json=NEW_STORE)).json(), "Introuvable."
    )

    assert await fetch_all(select(Store.name)) == ["Jouets Bellecour"]


@pytest.mark.usefixtures("targets")
@pytest.mark.parametrize(
    ("path", "body", "expected_code"),
    [
        ("/corrections/stores", NEW_STORE | {"postcode": "00000"}, "postcode_not_found"),
        ("/corrections/stores", NEW_STORE | {"street": None}, "store_address_required"),
        ("/corrections/stores", NEW_STORE | {"kind": "online"}, "store_link_required"),
        ("/corrections/products", NEW_PRODUCT | {"name": "etb evolutions prismatiques"}, "product_exists"),
        ("/corrections/products", NEW_PRODUCT | {"rrpEur": "0"}, "price_out_of_range"),
    ],
)
async def test_invalid_suggestion_is_refused(collector, path, body, expected_code):
    assert (await collector.post(path, json=body)).json()["code"] == expected_code
