"""Offers, threads, blocks, and the match profiles with their triggers."""

import sqlalchemy as sa
from alembic import op

revision = "0011"
down_revision = "0010"

# The layout is `ranking.ENTRY_TYPE`. A user's binder writes are serialised by their row of
# binder_revisions, so each refresh sees every earlier write.
REFRESH_FUNCTION = """
    CREATE FUNCTION refresh_match_profiles() RETURNS trigger LANGUAGE plpgsql AS $$
    DECLARE
        languages CONSTANT varchar[] := ARRAY['fr', 'en', 'de', 'es', 'it', 'pt', 'other'];
    BEGIN
        UPDATE match_profiles SET
            offered_cards = (
                SELECT coalesce(string_agg(entry, ''), '')
                FROM (
                    SELECT pack_match_entry(card_id, bit_or(1 << array_position(languages, language)))
                    FROM binder_items
                    WHERE user_id = match_profiles.user_id AND trade_quantity > 0
                    GROUP BY card_id
                ) AS offered (entry)
            ),
            wanted_cards = (
                SELECT coalesce(string_agg(entry, ''), '')
                FROM (
                    -- A want without a language sets every bit.
                    SELECT pack_match_entry(card_id, coalesce(1 << array_position(languages, language), -1))
                    FROM want_items
                    WHERE user_id = match_profiles.user_id
                ) AS wanted (entry)
            )
        WHERE user_id = ANY (ARRAY(SELECT DISTINCT user_id FROM changed_rows));
        RETURN NULL;
    END
    $$
"""
COPY_HOME_FUNCTION = """
    CREATE FUNCTION copy_home_to_match_profile() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
        INSERT INTO match_profiles (user_id, home_lat, home_lng, offered_cards, wanted_cards)
        VALUES (NEW.id, NEW.home_lat, NEW.home_lng, '', '')
        ON CONFLICT (user_id) DO UPDATE SET home_lat = excluded.home_lat, home_lng = excluded.home_lng;
        RETURN NULL;
    END
    $$
"""
PACK_FUNCTION = """
    CREATE FUNCTION pack_match_entry(card_id text, language_bits int) RETURNS bytea LANGUAGE sql STABLE
    RETURN (SELECT int4send(serial_number) FROM cards WHERE id = card_id) || int2send(language_bits::int2)
"""


def upgrade() -> None:
    create_tables()
    op.execute(COPY_HOME_FUNCTION)
    op.execute("""
        CREATE TRIGGER copy_home_to_match_profile AFTER INSERT OR UPDATE OF home_lat, home_lng ON users
        FOR EACH ROW EXECUTE FUNCTION copy_home_to_match_profile()
    """)
    op.execute(PACK_FUNCTION)
    op.execute(REFRESH_FUNCTION)
    for table in ("binder_items", "want_items"):
        for operation, row_version in (("insert", "NEW"), ("update", "NEW"), ("delete", "OLD")):
            op.execute(f"""
                CREATE TRIGGER refresh_match_profiles_on_{operation} AFTER {operation} ON {table}
                REFERENCING {row_version} TABLE AS changed_rows
                FOR EACH STATEMENT EXECUTE FUNCTION refresh_match_profiles()
            """)


def create_tables() -> None:
    op.create_table(
        "blocks",
        sa.Column("blocker_id", sa.Uuid(), nullable=False),
        sa.Column("blocked_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("blocker_id <> blocked_id", name=op.f("blocks_distinct_users_check")),
        sa.ForeignKeyConstraint(
            ["blocked_id"], ["users.id"], name=op.f("blocks_blocked_id_fkey"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["blocker_id"], ["users.id"], name=op.f("blocks_blocker_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("blocker_id", "blocked_id", name=op.f("blocks_pkey")),
    )
    op.create_index(op.f("blocks_blocked_id_idx"), "blocks", ["blocked_id"], unique=False)
    op.create_table(
        "match_profiles",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("home_lat", sa.Double(), nullable=False),
        sa.Column("home_lng", sa.Double(), nullable=False),
        sa.Column("offered_cards", sa.LargeBinary(), nullable=False),
        sa.Column("wanted_cards", sa.LargeBinary(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("match_profiles_user_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("match_profiles_pkey")),
    )
    op.create_index(op.f("match_profiles_home_lat_home_lng_idx"), "match_profiles", ["home_lat", "home_lng"])
    op.create_table(
        "offers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "proposed",
                "countered",
                "accepted",
                "declined",
                "cancelled",
                "completed",
                name="offerstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("revision_number", sa.Integer(), nullable=False),
        sa.Column(
            "sender_side",
            sa.Enum("initiator", "responder", name="side", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("meeting_store_id", sa.Uuid(), nullable=True),
        sa.Column("meeting_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_sequence", sa.Integer(), nullable=False),
        sa.Column("thread_version", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["meeting_store_id"],
            ["stores.id"],
            name=op.f("offers_meeting_store_id_fkey"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("offers_pkey")),
    )
    op.create_index(op.f("offers_meeting_store_id_idx"), "offers", ["meeting_store_id"], unique=False)
    op.create_table(
        "messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("offer_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.Integer(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "text",
                "revision",
                "accepted",
                "declined",
                "cancelled",
                "meeting",
                "completed",
                "unavailable",
                name="messagekind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "author_side",
            sa.Enum("initiator", "responder", name="side", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("sender_id", sa.Uuid(), nullable=True),
        sa.Column("body", sa.Text(), nullable=True),
        sa.Column("client_id", sa.Uuid(), nullable=True),
        sa.Column("revision_number", sa.Integer(), nullable=True),
        sa.Column("meeting_store_id", sa.Uuid(), nullable=True),
        sa.Column("meeting_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("hidden_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "num_nonnulls(sender_id, body) = CASE WHEN kind = 'text' THEN 2 ELSE 0 END",
            name=op.f("messages_text_check"),
        ),
        sa.ForeignKeyConstraint(
            ["meeting_store_id"],
            ["stores.id"],
            name=op.f("messages_meeting_store_id_fkey"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["offer_id"], ["offers.id"], name=op.f("messages_offer_id_fkey"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["sender_id"], ["users.id"], name=op.f("messages_sender_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("messages_pkey")),
        sa.UniqueConstraint("offer_id", "sequence", name=op.f("messages_offer_id_sequence_key")),
    )
    op.create_index(op.f("messages_meeting_store_id_idx"), "messages", ["meeting_store_id"], unique=False)
    op.create_index(op.f("messages_sender_id_idx"), "messages", ["sender_id"], unique=False)
    op.create_table(
        "offer_parties",
        sa.Column("offer_id", sa.Uuid(), nullable=False),
        sa.Column(
            "side",
            sa.Enum("initiator", "responder", name="side", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("last_read_sequence", sa.Integer(), nullable=False),
        sa.Column("has_answered_binder_update", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["offer_id"], ["offers.id"], name=op.f("offer_parties_offer_id_fkey"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("offer_parties_user_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("offer_id", "side", name=op.f("offer_parties_pkey")),
    )
    op.create_index(op.f("offer_parties_user_id_idx"), "offer_parties", ["user_id"], unique=False)
    op.create_table(
        "offer_revisions",
        sa.Column("offer_id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.Integer(), nullable=False),
        sa.Column("initiator_cash_eur", sa.Numeric(precision=10, scale=2), nullable=False),
        sa.ForeignKeyConstraint(
            ["offer_id"], ["offers.id"], name=op.f("offer_revisions_offer_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("offer_id", "number", name=op.f("offer_revisions_pkey")),
    )
    op.create_table(
        "offer_lines",
        sa.Column("offer_id", sa.Uuid(), nullable=False),
        sa.Column("revision_number", sa.Integer(), nullable=False),
        sa.Column(
            "owner_side",
            sa.Enum("initiator", "responder", name="side", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("position", sa.Integer(), nullable=False),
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
        sa.Column("grade", sa.Text(), nullable=False),
        sa.Column("quantity", sa.Integer(), nullable=False),
        sa.CheckConstraint("quantity > 0", name=op.f("offer_lines_quantity_check")),
        sa.ForeignKeyConstraint(["card_id"], ["cards.id"], name=op.f("offer_lines_card_id_fkey")),
        sa.ForeignKeyConstraint(
            ["offer_id", "revision_number"],
            ["offer_revisions.offer_id", "offer_revisions.number"],
            name=op.f("offer_lines_offer_id_revision_number_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "offer_id", "revision_number", "owner_side", "position", name=op.f("offer_lines_pkey")
        ),
    )
