import asyncio

from sqlalchemy import Uuid, select, text

from arrivage.auth.apple import REFRESH_TOKEN_KEY_PURPOSE
from arrivage.core.crypto import create_cipher
from arrivage.models import metadata
from arrivage.prices.models import PriceSighting
from tests.factories.alerts import put_settings
from tests.support.apple import REFRESH_TOKEN, configure_apple, create_apple_app
from tests.support.fakes import START_TIME
from tests.support.servers import serve_app

# UUID columns that hold something other than a user's id, and so need no foreign key.
UNCONSTRAINED_UUID_COLUMNS = {
    "alerts.report_id",
    "audit_entries.subject_id",
    "corrections.target_id",
    "messages.client_id",
}

ALL_COLUMNS = [column for table in metadata.sorted_tables for column in table.columns]


async def list_tables_containing(fetch_all, value):
    table_names = await fetch_all(text("SELECT tablename FROM pg_tables WHERE schemaname = 'public'"))
    return [
        name
        for name in table_names
        if any(value in row for row in await fetch_all(text(f"SELECT row::text FROM {name} AS row")))
    ]


async def create_apple_client(resources, create_client):
    token = create_cipher(resources.settings, REFRESH_TOKEN_KEY_PURPOSE).encrypt(REFRESH_TOKEN.encode())
    return await create_client(apple_subject="apple-user", encrypted_apple_refresh_token=token.decode())


def test_every_reference_to_user_cascades_or_is_cleared():
    actions = {
        key.ondelete
        for column in ALL_COLUMNS
        for key in column.foreign_keys
        if key.column.table.name == "users"
    }

    assert actions == {"CASCADE", "SET NULL"}


def test_no_column_can_hold_user_id_without_foreign_key():
    unconstrained_columns = {
        str(column)
        for column in ALL_COLUMNS
        if isinstance(column.type, Uuid) and column.name != "id" and not column.foreign_keys
    }

    assert unconstrained_columns == UNCONSTRAINED_UUID_COLUMNS


async def test_no_table_refers_to_deleted_user(trade, fetch_all):
    user = trade.alex.user

    await trade.alex.delete("/me")

    for value in (str(user.id), user.email, user.display_name, "Message from the first party"):
        assert await list_tables_containing(fetch_all, value) == []


async def test_ban_stores_no_readable_identity(create_client, fetch_all):
    suspended_client = await create_client(apple_subject="apple-user", suspended_at=START_TIME)

    await suspended_client.delete("/me")

    email = suspended_client.user.email
    for value in (email, email.encode().hex(), "apple-user", b"apple-user".hex()):
        assert await list_tables_containing(fetch_all, value) == []


async def test_prices_are_kept_without_author(trade, fetch_all):
    await trade.alex.delete("/me")

    assert await fetch_all(select(PriceSighting.reporter_id)) == [None]


async def test_reports_stay_in_feed(trade):
    await trade.alex.delete("/me")

    assert len((await trade.camille.get("/restocks")).json()["items"]) == 2


async def test_open_offer_is_cancelled(trade):
    await trade.alex.delete("/me")

    assert (await trade.get_offer(trade.camille))["status"] == "cancelled"


async def test_open_socket_is_closed(collector, open_socket):
    socket = await open_socket(collector)

    await collector.delete("/me")

    assert await socket.wait_for_close_code() == 4401


async def test_apple_token_is_revoked(resources, create_client):
    apple_app = create_apple_app()
    async with serve_app(apple_app) as address:
        configure_apple(resources.settings, address)

        await (await create_apple_client(resources, create_client)).delete("/me")

    assert apple_app.state.revoked_tokens == [REFRESH_TOKEN]


async def test_failed_revocation_does_not_block_deletion(resources, create_client):
    apple_client = await create_apple_client(resources, create_client)
    async with serve_app(create_apple_app()) as address:
        configure_apple(resources.settings, f"{address}/unknown-path")

        await apple_client.delete("/me")

    assert (await apple_client.get("/me")).status_code == 401


async def test_writes_that_race_with_deletion_succeed_or_get_401(collector):
    requests = [put_settings(collector, radiusKm=radius_km) for radius_km in range(1, 9)]
    requests.insert(1, collector.delete("/me"))
    requests.insert(1, collector.delete("/me"))

    responses = await asyncio.gather(*requests)

    assert {response.status_code for response in responses} <= {200, 204, 401}
