"""Products."""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "products",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("source_key", sa.Text(), nullable=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "display", "etb", "box", "booster", "other", name="producttype", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("set_name", sa.Text(), nullable=True),
        sa.Column("rrp_eur", sa.Numeric(precision=10, scale=2), nullable=True),
        sa.Column("rrp_estimated", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("ean", sa.Text(), nullable=True),
        sa.Column("release_date", sa.Date(), nullable=True),
        sa.Column("listed", sa.Boolean(), server_default="true", nullable=False),
        sa.Column("edited_fields", sa.ARRAY(sa.Text()), server_default="{}", nullable=False),
        sa.CheckConstraint("rrp_eur > 0", name=op.f("products_rrp_check")),
        sa.PrimaryKeyConstraint("id", name=op.f("products_pkey")),
        sa.UniqueConstraint("source_key", name=op.f("products_source_key_key")),
    )
