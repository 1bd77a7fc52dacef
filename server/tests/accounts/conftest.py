from uuid import uuid4

import pytest

from tests.factories.alerts import put_settings
from tests.factories.binder import build_item_change
from tests.factories.products import build_product
from tests.factories.restocks import post_report
from tests.factories.stores import build_store
from tests.factories.trades import create_trade


@pytest.fixture
async def trade(create_client, save_rows, job_queue):
    """`trade.alex` has used every feature, and has an open offer with `trade.camille`."""
    trade = await create_trade(create_client, save_rows)
    alex, camille, stranger = trade.alex, trade.camille, await create_client()
    moderator = await create_client(role="moderator")
    product, other_store = build_product(), build_store()
    await save_rows(product, other_store)
    await trade.propose(headers={"Idempotency-Key": uuid4().hex})
    await trade.send_message(alex, "Message from the first party")
    await trade.send_message(camille, "Message from the second party")
    report = (await post_report(camille, other_store, product)).json()["created"]
    await job_queue.run_pending_jobs()
    correction = {
        "targetType": "store",
        "targetId": str(other_store.id),
        "field": "name",
        "proposedValue": "Jouets",
    }
    for request in (
        post_report(alex, trade.store, product, price="55.00"),
        put_settings(alex),
        alex.post(f"/restocks/{report['id']}/votes", json={"kind": "confirmed"}),
        alex.put(f"/me/followed-stores/{other_store.id}"),
        alex.put(f"/meeting-candidates/{other_store.id}/request"),
        alex.post("/binder/changes", json={"items": [build_item_change(trade.camille_card.id)]}),
        alex.post("/corrections", json=correction),
        alex.post(
            "/abuse-reports", json={"targetType": "user", "targetId": str(camille.user.id), "reason": "spam"}
        ),
        camille.post(
            "/abuse-reports", json={"targetType": "user", "targetId": str(alex.user.id), "reason": "spam"}
        ),
        alex.put(f"/blocks/{stranger.user.id}"),
        stranger.put(f"/blocks/{alex.user.id}"),
        moderator.put(
            f"/moderation/restrictions/display_name/{alex.user.id}",
            json={"reason": f"{alex.user.display_name} is misleading"},
        ),
    ):
        (await request).raise_for_status()
    return trade
