"""Safety."""

import sqlalchemy as sa
from alembic import op

revision = "0012"
down_revision = "0011"


def upgrade() -> None:
    op.create_table(
        "abuse_reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("reporter_id", sa.Uuid(), nullable=True),
        sa.Column(
            "target_type",
            sa.Enum(
                "user", "message", "restock_report", name="abusetargettype", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("target_user_id", sa.Uuid(), nullable=True),
        sa.Column("message_id", sa.Uuid(), nullable=True),
        sa.Column("restock_report_id", sa.Uuid(), nullable=True),
        sa.Column(
            "reason",
            sa.Enum(
                "scam",
                "harassment",
                "inappropriate",
                "spam",
                "false_information",
                "other",
                name="abusereason",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("comment", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("open", "actioned", "dismissed", name="abusereportstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(message_id IS NOT NULL) = (target_type = 'message')", name=op.f("abuse_reports_message_check")
        ),
        sa.CheckConstraint(
            "(restock_report_id IS NOT NULL) = (target_type = 'restock_report')",
            name=op.f("abuse_reports_restock_check"),
        ),
        sa.CheckConstraint(
            "target_user_id IS NOT NULL OR target_type = 'restock_report'",
            name=op.f("abuse_reports_target_user_check"),
        ),
        sa.ForeignKeyConstraint(
            ["message_id"], ["messages.id"], name=op.f("abuse_reports_message_id_fkey"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["reporter_id"], ["users.id"], name=op.f("abuse_reports_reporter_id_fkey"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["restock_report_id"],
            ["restock_reports.id"],
            name=op.f("abuse_reports_restock_report_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["target_user_id"],
            ["users.id"],
            name=op.f("abuse_reports_target_user_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("abuse_reports_pkey")),
    )
    op.create_index(op.f("abuse_reports_message_id_idx"), "abuse_reports", ["message_id"], unique=False)
    op.create_index(op.f("abuse_reports_reporter_id_idx"), "abuse_reports", ["reporter_id"], unique=False)
    op.create_index(
        op.f("abuse_reports_restock_report_id_idx"), "abuse_reports", ["restock_report_id"], unique=False
    )
    op.create_index(
        op.f("abuse_reports_status_created_at_idx"), "abuse_reports", ["status", "created_at"], unique=False
    )
    op.create_index(
        op.f("abuse_reports_target_user_id_idx"), "abuse_reports", ["target_user_id"], unique=False
    )
