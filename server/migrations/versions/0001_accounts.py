"""Accounts, postcodes and the shared infrastructure."""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    # The haversine formula. PostgreSQL inlines the function, so it costs no more than the expression.
    # The factor keeps the argument of asin within its domain for antipodes; least() would turn NULL into 1.
    op.execute("""
        CREATE FUNCTION distance_km(lat1 float8, lng1 float8, lat2 float8, lng2 float8) RETURNS float8
        LANGUAGE sql IMMUTABLE PARALLEL SAFE
        RETURN 2 * 6371.0088 * asin(0.999999999999 * sqrt(
            sind((lat2 - lat1) / 2) ^ 2 + cosd(lat1) * cosd(lat2) * sind((lng2 - lng1) / 2) ^ 2
        ))
    """)
    op.create_table(
        "apple_nonces",
        sa.Column("value", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("value", name=op.f("apple_nonces_pkey")),
    )
    op.create_table(
        "postcodes",
        sa.Column(
            "country",
            sa.Enum("FR", "BE", "CH", "LU", name="country", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("place_name", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.PrimaryKeyConstraint("country", "code", "place_name", name=op.f("postcodes_pkey")),
    )
    op.create_index(op.f("postcodes_lat_lng_idx"), "postcodes", ["lat", "lng"], unique=False)
    op.create_table(
        "rate_limit_usages",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("subject_hash", sa.LargeBinary(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("rate_limit_usages_pkey")),
    )
    op.create_index(
        op.f("rate_limit_usages_subject_hash_expires_at_idx"),
        "rate_limit_usages",
        ["subject_hash", "expires_at"],
        unique=False,
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("email_hash", sa.LargeBinary(), nullable=False),
        sa.Column("code_hash", sa.LargeBinary(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("email_hash", name=op.f("sign_in_codes_pkey")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("apple_subject", sa.Text(), nullable=True),
        sa.Column("encrypted_apple_refresh_token", sa.Text(), nullable=True),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column(
            "language", sa.Enum("fr", "en", name="language", native_enum=False, length=32), nullable=False
        ),
        sa.Column(
            "role",
            sa.Enum("collector", "moderator", name="role", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("birth_year", sa.Integer(), nullable=False),
        sa.Column("birthday_confirmed_year", sa.Integer(), nullable=True),
        sa.Column("home_lat", sa.Double(), nullable=False),
        sa.Column("home_lng", sa.Double(), nullable=False),
        sa.Column("home_cell_id", sa.Text(), nullable=False),
        sa.Column("home_area_name", sa.Text(), nullable=False),
        sa.Column(
            "home_country",
            sa.Enum("FR", "BE", "CH", "LU", name="country", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("offset_north_km", sa.Double(), nullable=False),
        sa.Column("offset_east_km", sa.Double(), nullable=False),
        sa.Column("alert_radius_km", sa.Integer(), nullable=False),
        sa.Column("completed_trade_count", sa.Integer(), nullable=False),
        sa.Column("suspended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("suspension_reason", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("alert_radius_km BETWEEN 1 AND 50", name=op.f("users_alert_radius_check")),
        sa.CheckConstraint("email = lower(email)", name=op.f("users_email_lowercase_check")),
        sa.CheckConstraint(
            "email IS NOT NULL OR apple_subject IS NOT NULL", name=op.f("users_identity_check")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("users_pkey")),
        sa.UniqueConstraint("apple_subject", name=op.f("users_apple_subject_key")),
        sa.UniqueConstraint("email", name=op.f("users_email_key")),
    )
    op.create_index(op.f("users_home_lat_home_lng_idx"), "users", ["home_lat", "home_lng"], unique=False)
    op.create_table(
        "idempotency_records",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("request_path", sa.Text(), nullable=False),
        sa.Column("response_json", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("idempotency_records_user_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "key", name=op.f("idempotency_records_pkey")),
    )
    op.create_index(
        op.f("idempotency_records_created_at_idx"), "idempotency_records", ["created_at"], unique=False
    )
    op.create_table(
        "user_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("user_sessions_user_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("user_sessions_pkey")),
    )
    op.create_index(op.f("user_sessions_user_id_idx"), "user_sessions", ["user_id"], unique=False)
