"""Prices."""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "price_sightings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("price_eur", sa.Numeric(precision=10, scale=2), nullable=False),
        sa.Column("reporter_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("hidden_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("price_eur BETWEEN 0.50 AND 2000.00", name=op.f("price_sightings_price_check")),
        sa.ForeignKeyConstraint(
            ["product_id"], ["products.id"], name=op.f("price_sightings_product_id_fkey"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["reporter_id"], ["users.id"], name=op.f("price_sightings_reporter_id_fkey"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["store_id"], ["stores.id"], name=op.f("price_sightings_store_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("price_sightings_pkey")),
    )
    op.create_index(
        op.f("price_sightings_product_id_created_at_idx"),
        "price_sightings",
        ["product_id", "created_at"],
        unique=False,
    )
    op.create_index(op.f("price_sightings_reporter_id_idx"), "price_sightings", ["reporter_id"], unique=False)
    op.create_index(
        op.f("price_sightings_store_id_product_id_created_at_idx"),
        "price_sightings",
        ["store_id", "product_id", "created_at"],
        unique=False,
    )
