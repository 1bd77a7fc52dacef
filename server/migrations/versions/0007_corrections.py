"""Corrections."""

import sqlalchemy as sa
from alembic import op

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    op.create_table(
        "corrections",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "target_type",
            sa.Enum("store", "product", "report", name="correctiontarget", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column("target_name", sa.Text(), nullable=False),
        sa.Column(
            "field",
            sa.Enum(
                "name",
                "address",
                "kind",
                "url",
                "status",
                "type",
                "rrp_eur",
                "ean",
                "level",
                "purchase_mode",
                "validity",
                "creation",
                name="correctionfield",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("proposed_value", sa.Text(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=True),
        sa.Column(
            "status",
            sa.Enum("pending", "approved", "rejected", name="correctionstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("rejection_reason", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("decided_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "(status = 'pending') = (decided_at IS NULL)", name=op.f("corrections_decision_check")
        ),
        sa.CheckConstraint(
            "(status = 'rejected') = (rejection_reason IS NOT NULL)",
            name=op.f("corrections_rejection_reason_check"),
        ),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("corrections_author_id_fkey"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("corrections_pkey")),
    )
    op.create_index(
        op.f("corrections_author_id_created_at_idx"), "corrections", ["author_id", "created_at"], unique=False
    )
    op.create_index(
        "corrections_pending_idx",
        "corrections",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("status = 'pending'"),
    )
