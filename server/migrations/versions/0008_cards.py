"""Cards."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0008"
down_revision = "0007"


def upgrade() -> None:
    op.create_table(
        "card_sets",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("name_fr", sa.Text(), nullable=False),
        sa.Column("name_en", sa.Text(), nullable=False),
        sa.Column("series_id", sa.Text(), nullable=False),
        sa.Column("series_name_fr", sa.Text(), nullable=False),
        sa.Column("series_name_en", sa.Text(), nullable=False),
        sa.Column("abbreviation", sa.Text(), nullable=True),
        sa.Column("abbreviation_fr", sa.Text(), nullable=True),
        sa.Column("online_code", sa.Text(), nullable=True),
        sa.Column("official_card_count", sa.Integer(), nullable=False),
        sa.Column("card_count", sa.Integer(), nullable=False),
        sa.Column("release_date", sa.Date(), nullable=False),
        sa.Column("revision", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("card_sets_pkey")),
    )
    op.create_index(op.f("card_sets_revision_idx"), "card_sets", ["revision"], unique=False)
    op.create_table(
        "cards",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("serial_number", sa.Integer(), sa.Identity(always=False), nullable=False),
        sa.Column("set_id", sa.Text(), nullable=False),
        sa.Column("number", sa.Text(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("name_fr", sa.Text(), nullable=False),
        sa.Column("name_en", sa.Text(), nullable=False),
        sa.Column("rarity_fr", sa.Text(), nullable=True),
        sa.Column("rarity_en", sa.Text(), nullable=True),
        sa.Column("illustrator", sa.Text(), nullable=True),
        sa.Column("source_image_urls", postgresql.ARRAY(sa.Text()), server_default="{}", nullable=False),
        sa.Column("has_image", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("revision", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.ForeignKeyConstraint(["set_id"], ["card_sets.id"], name=op.f("cards_set_id_fkey")),
        sa.PrimaryKeyConstraint("id", name=op.f("cards_pkey")),
        sa.UniqueConstraint("serial_number", name=op.f("cards_serial_number_key")),
    )
    op.create_index(op.f("cards_revision_idx"), "cards", ["revision"], unique=False)
    op.create_index(op.f("cards_set_id_position_idx"), "cards", ["set_id", "position"], unique=False)
    op.create_table(
        "card_variants",
        sa.Column("card_id", sa.Text(), nullable=False),
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("label_fr", sa.Text(), nullable=False),
        sa.Column("label_en", sa.Text(), nullable=False),
        sa.Column("cardmarket_id", sa.Integer(), nullable=True),
        sa.Column(
            "price_series",
            sa.Enum(
                "regular", "reverse", "reverse_or_regular", name="priceseries", native_enum=False, length=32
            ),
            nullable=True,
        ),
        sa.Column("value_eur", sa.Numeric(precision=10, scale=2), nullable=True),
        sa.Column("value_date", sa.Date(), nullable=True),
        sa.Column("revision", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.CheckConstraint(
            "(value_eur IS NULL) = (value_date IS NULL)", name=op.f("card_variants_value_dated_check")
        ),
        sa.CheckConstraint("value_eur > 0", name=op.f("card_variants_value_positive_check")),
        sa.ForeignKeyConstraint(["card_id"], ["cards.id"], name=op.f("card_variants_card_id_fkey")),
        sa.PrimaryKeyConstraint("card_id", "key", name=op.f("card_variants_pkey")),
    )
    op.create_index(op.f("card_variants_revision_idx"), "card_variants", ["revision"], unique=False)
    op.create_table(
        "card_value_history",
        sa.Column("card_id", sa.Text(), nullable=False),
        sa.Column("variant_key", sa.Text(), nullable=False),
        sa.Column("value_date", sa.Date(), nullable=False),
        sa.Column("value_eur", sa.Numeric(precision=10, scale=2), nullable=False),
        sa.ForeignKeyConstraint(
            ["card_id", "variant_key"],
            ["card_variants.card_id", "card_variants.key"],
            name=op.f("card_value_history_card_id_variant_key_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("card_id", "variant_key", "value_date", name=op.f("card_value_history_pkey")),
    )
