"""Stores."""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.create_table(
        "stores",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("source_key", sa.Text(), nullable=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "specialist", "supermarket", "toy", "online", name="storekind", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column(
            "country",
            sa.Enum("FR", "BE", "CH", "LU", name="country", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("url", sa.Text(), nullable=True),
        sa.Column("url_verified", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("verified_public", sa.Boolean(), server_default="false", nullable=False),
        sa.Column(
            "status",
            sa.Enum("pending", "active", "closed", name="storestatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.Column("edited_fields", sa.ARRAY(sa.Text()), server_default="{}", nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False),
        sa.CheckConstraint(
            "kind <> 'online' OR NOT verified_public", name=op.f("stores_meeting_place_check")
        ),
        sa.CheckConstraint(
            "num_nulls(lat, lng) = CASE WHEN kind = 'online' THEN 2 ELSE 0 END",
            name=op.f("stores_position_check"),
        ),
        sa.CheckConstraint("url IS NOT NULL OR NOT url_verified", name=op.f("stores_verified_url_check")),
        sa.PrimaryKeyConstraint("id", name=op.f("stores_pkey")),
        sa.UniqueConstraint("source_key", name=op.f("stores_source_key_key")),
    )
    op.create_index(op.f("stores_kind_idx"), "stores", ["kind"], unique=False)
    op.create_index(op.f("stores_lat_lng_idx"), "stores", ["lat", "lng"], unique=False)
    op.create_index(
        op.f("stores_search_text_idx"),
        "stores",
        ["search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.create_table(
        "store_follows",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["store_id"], ["stores.id"], name=op.f("store_follows_store_id_fkey"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("store_follows_user_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "store_id", name=op.f("store_follows_pkey")),
    )
    op.create_index(op.f("store_follows_store_id_idx"), "store_follows", ["store_id"], unique=False)
