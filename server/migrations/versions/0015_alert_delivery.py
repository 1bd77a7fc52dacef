"""Alerts are keyed by report first, and record a due email."""

import sqlalchemy as sa
from alembic import op

revision = "0015"
down_revision = "0014"


def upgrade() -> None:
    op.drop_constraint("alerts_report_id_fkey", "alerts")
    op.drop_index("alerts_report_id_idx", "alerts")
    op.drop_constraint("alerts_pkey", "alerts")
    op.create_primary_key(op.f("alerts_pkey"), "alerts", ["report_id", "user_id"])
    op.create_index(op.f("alerts_user_id_idx"), "alerts", ["user_id"])
    op.add_column("alerts", sa.Column("is_email_due", sa.Boolean(), server_default="false", nullable=False))
    op.create_index(
        "alerts_email_due_idx", "alerts", ["created_at"], postgresql_where=sa.text("is_email_due")
    )
