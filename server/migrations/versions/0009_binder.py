"""Binder."""

import sqlalchemy as sa
from alembic import op

revision = "0009"
down_revision = "0008"


def upgrade() -> None:
    op.create_table(
        "binder_revisions",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("binder_revisions_user_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("binder_revisions_pkey")),
    )
    op.create_table(
        "binder_items",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("card_id", sa.Text(), nullable=False),
        sa.Column("variant", sa.Text(), nullable=False),
        sa.Column(
            "condition",
            sa.Enum("NM", "EX", "GD", "PL", "PO", name="condition", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "language",
            sa.Enum(
                "fr", "en", "de", "es", "it", "pt", "other", name="cardlanguage", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("grade", sa.Text(), server_default="", nullable=False),
        sa.Column("quantity", sa.Integer(), nullable=False),
        sa.Column("trade_quantity", sa.Integer(), server_default="0", nullable=False),
        sa.Column("added_on", sa.Date(), server_default=sa.text("CURRENT_DATE"), nullable=False),
        sa.Column("revision", sa.Integer(), server_default="0", nullable=False),
        sa.CheckConstraint("quantity BETWEEN 1 AND 99999", name=op.f("binder_items_quantity_check")),
        sa.CheckConstraint(
            "trade_quantity BETWEEN 0 AND quantity", name=op.f("binder_items_trade_quantity_check")
        ),
        sa.ForeignKeyConstraint(["card_id"], ["cards.id"], name=op.f("binder_items_card_id_fkey")),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("binder_items_user_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint(
            "user_id", "card_id", "variant", "condition", "language", "grade", name=op.f("binder_items_pkey")
        ),
    )
    op.create_index(
        "binder_items_for_trade_idx",
        "binder_items",
        ["card_id"],
        unique=False,
        postgresql_include=["user_id", "language"],
        postgresql_where=sa.text("trade_quantity > 0"),
    )
    op.create_table(
        "binder_tombstones",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("card_id", sa.Text(), nullable=False),
        sa.Column("revision", sa.Integer(), server_default="0", nullable=False),
        sa.ForeignKeyConstraint(["card_id"], ["cards.id"], name=op.f("binder_tombstones_card_id_fkey")),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("binder_tombstones_user_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "card_id", name=op.f("binder_tombstones_pkey")),
    )
    op.create_table(
        "want_items",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("card_id", sa.Text(), nullable=False),
        sa.Column(
            "language",
            sa.Enum(
                "fr", "en", "de", "es", "it", "pt", "other", name="cardlanguage", native_enum=False, length=32
            ),
            nullable=True,
        ),
        sa.Column("max_price_eur", sa.Numeric(precision=10, scale=2), nullable=True),
        sa.Column("added_on", sa.Date(), server_default=sa.text("CURRENT_DATE"), nullable=False),
        sa.Column("revision", sa.Integer(), server_default="0", nullable=False),
        sa.CheckConstraint("max_price_eur > 0", name=op.f("want_items_max_price_check")),
        sa.ForeignKeyConstraint(["card_id"], ["cards.id"], name=op.f("want_items_card_id_fkey")),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("want_items_user_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "card_id", name=op.f("want_items_pkey")),
    )
    op.create_index(op.f("want_items_card_id_idx"), "want_items", ["card_id"], unique=False)
