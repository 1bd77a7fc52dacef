from uuid import uuid4

from arrivage.accounts.export import build_ownership_conditions
from arrivage.models import metadata

# Derived data and the server's own bookkeeping.
UNEXPORTED_TABLES = {
    "binder_revisions",
    "binder_tombstones",
    "idempotency_records",
    "imported_files",
    "match_profiles",
}


def test_every_table_that_refers_to_users_is_exported_or_exempt():
    exported_tables = {model.__tablename__ for model in build_ownership_conditions(uuid4())}
    user_tables = {
        table.name
        for table in metadata.sorted_tables
        if any(key.column.table.name == "users" for key in table.foreign_keys)
    }

    assert user_tables - exported_tables == UNEXPORTED_TABLES


async def test_export_has_rows_of_every_feature(trade):
    tables = (await trade.alex.get("/me/export")).json()["tables"]

    assert [name for name, rows in tables.items() if not rows] == []


async def test_export_names_stores(trade):
    export = (await trade.alex.get("/me/export")).json()

    assert export["storeNames"][str(trade.store.id)] == trade.store.name


async def test_export_has_nothing_of_other_party(trade):
    other_user = trade.camille.user

    export_text = (await trade.alex.get("/me/export")).text

    values = (str(other_user.id), other_user.email, other_user.display_name, "Message from the second party")
    assert [value for value in values if value in export_text] == []
