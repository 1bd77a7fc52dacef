"""Indexes for the feed, and covering ones for the reads that visit thousands of rows."""

import sqlalchemy as sa
from alembic import op

revision = "0016"
down_revision = "0015"

# The table, the key columns and the included columns.
COVERING_INDEXES = (
    ("stores", ["lat", "lng"], ["id", "kind", "status"]),
    ("users", ["home_lat", "home_lng"], ["id", "birth_year", "birthday_confirmed_year", "suspended_at"]),
    ("price_sightings", ["store_id", "product_id", "created_at"], ["price_eur", "hidden_at"]),
    ("price_sightings", ["product_id", "created_at"], ["price_eur", "hidden_at"]),
)


def upgrade() -> None:
    for table, key_columns, included_columns in COVERING_INDEXES:
        name = op.f("_".join([table, *key_columns, "idx"]))
        op.drop_index(name, table)
        op.create_index(name, table, key_columns, postgresql_include=included_columns)
    op.create_index(
        "restock_reports_feed_idx",
        "restock_reports",
        ["created_at", "id"],
        postgresql_where=sa.text("NOT expired"),
    )
