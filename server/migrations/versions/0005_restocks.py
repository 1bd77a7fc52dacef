"""Restocks."""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.create_table(
        "restock_reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("reporter_id", sa.Uuid(), nullable=True),
        sa.Column(
            "level", sa.Enum("few", "many", name="stocklevel", native_enum=False, length=32), nullable=False
        ),
        sa.Column(
            "purchase_mode",
            sa.Enum(
                "in_stock",
                "preorder",
                "raffle",
                "invitation",
                name="purchasemode",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("url", sa.Text(), nullable=True),
        sa.Column(
            "url_status",
            sa.Enum(
                "store_domain",
                "pending",
                "approved",
                "rejected",
                name="urlstatus",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expired", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("confirmation_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("last_confirmed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("sold_out", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("hidden_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("alerts_dispatched_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "(url IS NULL) = (url_status IS NULL)", name=op.f("restock_reports_url_status_check")
        ),
        sa.ForeignKeyConstraint(
            ["reporter_id"], ["users.id"], name=op.f("restock_reports_reporter_id_fkey"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["store_id"], ["stores.id"], name=op.f("restock_reports_store_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("restock_reports_pkey")),
    )
    op.create_index(
        "restock_reports_pending_url_idx",
        "restock_reports",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("url_status = 'pending'"),
    )
    op.create_index(op.f("restock_reports_reporter_id_idx"), "restock_reports", ["reporter_id"], unique=False)
    op.create_index(
        op.f("restock_reports_store_id_created_at_idx"),
        "restock_reports",
        ["store_id", "created_at"],
        unique=False,
    )
    op.create_index(
        "restock_reports_undispatched_idx",
        "restock_reports",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("alerts_dispatched_at IS NULL"),
    )
    op.create_index(
        "restock_reports_unexpired_idx",
        "restock_reports",
        ["store_id"],
        unique=False,
        postgresql_where=sa.text("NOT expired"),
    )
    op.create_table(
        "restock_products",
        sa.Column("report_id", sa.Uuid(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("sort_index", sa.Integer(), server_default="0", nullable=False),
        sa.ForeignKeyConstraint(
            ["product_id"], ["products.id"], name=op.f("restock_products_product_id_fkey"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["report_id"],
            ["restock_reports.id"],
            name=op.f("restock_products_report_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("report_id", "product_id", name=op.f("restock_products_pkey")),
    )
    op.create_index(op.f("restock_products_product_id_idx"), "restock_products", ["product_id"], unique=False)
    op.create_table(
        "restock_votes",
        sa.Column("report_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("confirmed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("sold_out_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["report_id"],
            ["restock_reports.id"],
            name=op.f("restock_votes_report_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("restock_votes_user_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("report_id", "user_id", name=op.f("restock_votes_pkey")),
    )
    op.create_index(op.f("restock_votes_user_id_idx"), "restock_votes", ["user_id"], unique=False)
