"""Create the initial schema."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "facilities",
        sa.Column(
            "id", mysql.CHAR(charset="ascii", collation="ascii_bin", length=36), nullable=False
        ),
        sa.Column("change_sequence", sa.BigInteger(), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=3), nullable=False),
        sa.Column("updated_at", mysql.DATETIME(fsp=3), nullable=False),
        sa.Column("field_updated_at", sa.JSON(), nullable=False),
        sa.Column("name", sa.String(80), nullable=False),
        sa.Column("place", sa.String(80), nullable=False),
        sa.Column("rate_per_kg", sa.Numeric(precision=7, scale=2), nullable=False),
        sa.Column("previous_rate_per_kg", sa.Numeric(precision=7, scale=2), nullable=True),
        sa.Column("issued_rates", sa.JSON(), nullable=False),
        sa.Column("currency", sa.String(3), nullable=False),
        sa.Column("time_zone", sa.String(64), nullable=False),
        sa.Column("channels", sa.JSON(), nullable=False),
        sa.Column("templates", sa.JSON(), nullable=False),
        sa.Column("staff_can_take_payments", sa.Boolean(), nullable=False),
        sa.Column("upi_id", sa.String(100), nullable=True),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_table(
        "gateway_health",
        sa.Column("channel", sa.String(24), nullable=False),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.Column("last_failure_reason", sa.Text(), nullable=False),
        sa.Column("last_failure_at", mysql.DATETIME(fsp=3), nullable=False),
        sa.Column("alerted_at", mysql.DATETIME(fsp=3), nullable=True),
        sa.PrimaryKeyConstraint("channel"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_table(
        "otp_challenges",
        sa.Column("phone", sa.String(16), nullable=False),
        sa.Column("code_hash", sa.String(128), nullable=False),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", mysql.DATETIME(fsp=3), nullable=False),
        sa.PrimaryKeyConstraint("phone"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_table(
        "rate_limit_counters",
        sa.Column("key", sa.String(64), nullable=False),
        sa.Column("event_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", mysql.DATETIME(fsp=3), nullable=False),
        sa.PrimaryKeyConstraint("key"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_table(
        "customers",
        sa.Column(
            "id", mysql.CHAR(charset="ascii", collation="ascii_bin", length=36), nullable=False
        ),
        sa.Column("change_sequence", sa.BigInteger(), nullable=False),
        sa.Column(
            "facility_id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.Column("created_at", mysql.DATETIME(fsp=3), nullable=False),
        sa.Column("updated_at", mysql.DATETIME(fsp=3), nullable=False),
        sa.Column("field_updated_at", sa.JSON(), nullable=False),
        sa.Column("deleted", sa.Boolean(), nullable=False),
        sa.Column("deleted_at", mysql.DATETIME(fsp=3), nullable=True),
        sa.Column("name", sa.String(80), nullable=False),
        sa.Column("phone", sa.String(16), nullable=True),
        sa.Column("preferred_channel", sa.String(24), nullable=False),
        sa.Column("language", sa.String(24), nullable=False),
        sa.Column("notes", sa.String(500), nullable=True),
        sa.Column("rate_per_kg", sa.Numeric(precision=7, scale=2), nullable=True),
        sa.Column("previous_rate_per_kg", sa.Numeric(precision=7, scale=2), nullable=True),
        sa.Column("anonymised", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["facility_id"], ["facilities.id"], name=op.f("fk_customers_facility_id")
        ),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(op.f("ix_customers_deleted_at"), "customers", ["deleted_at"], unique=False)
    op.create_index(
        op.f("ix_customers_facility_id_change_sequence"),
        "customers",
        ["facility_id", "change_sequence"],
        unique=False,
    )
    op.create_index(op.f("ix_customers_phone"), "customers", ["phone"], unique=False)
    op.create_table(
        "device_suffixes",
        sa.Column(
            "facility_id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.Column("device_id", sa.String(128), nullable=False),
        sa.Column("suffix", sa.String(4), nullable=False),
        sa.ForeignKeyConstraint(
            ["facility_id"], ["facilities.id"], name=op.f("fk_device_suffixes_facility_id")
        ),
        sa.PrimaryKeyConstraint("facility_id", "device_id"),
        sa.UniqueConstraint(
            "facility_id", "suffix", name=op.f("uq_device_suffixes_facility_id_suffix")
        ),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_table(
        "facility_counters",
        sa.Column(
            "facility_id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.Column("epoch", sa.String(12), nullable=False),
        sa.Column("change_sequence", sa.BigInteger(), nullable=False),
        sa.Column("last_lot_number", sa.Integer(), nullable=False),
        sa.Column("restored_at", mysql.DATETIME(fsp=3), nullable=True),
        sa.ForeignKeyConstraint(
            ["facility_id"], ["facilities.id"], name=op.f("fk_facility_counters_facility_id")
        ),
        sa.PrimaryKeyConstraint("facility_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_table(
        "members",
        sa.Column(
            "id", mysql.CHAR(charset="ascii", collation="ascii_bin", length=36), nullable=False
        ),
        sa.Column("change_sequence", sa.BigInteger(), nullable=False),
        sa.Column(
            "facility_id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.Column(
            "auth_user_id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=True,
        ),
        sa.Column("phone", sa.String(16), nullable=True),
        sa.Column("name", sa.String(80), nullable=False),
        sa.Column("role", sa.String(24), nullable=False),
        sa.Column(
            "customer_id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=True,
        ),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("sessions_revoked_at", mysql.DATETIME(fsp=3), nullable=True),
        sa.Column("created_at", mysql.DATETIME(fsp=3), nullable=False),
        sa.ForeignKeyConstraint(
            ["facility_id"], ["facilities.id"], name=op.f("fk_members_facility_id")
        ),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(op.f("ix_members_customer_id"), "members", ["customer_id"], unique=False)
    op.create_index(
        op.f("ix_members_facility_id_change_sequence"),
        "members",
        ["facility_id", "change_sequence"],
        unique=False,
    )
    op.create_index(op.f("ix_members_phone"), "members", ["phone"], unique=False)
    op.create_table(
        "tombstones",
        sa.Column(
            "id", mysql.CHAR(charset="ascii", collation="ascii_bin", length=36), nullable=False
        ),
        sa.Column("change_sequence", sa.BigInteger(), nullable=False),
        sa.Column(
            "facility_id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.Column("table", sa.String(24), nullable=False),
        sa.Column(
            "row_id", mysql.CHAR(charset="ascii", collation="ascii_bin", length=36), nullable=False
        ),
        sa.Column(
            "customer_id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=True,
        ),
        sa.Column("is_purged", sa.Boolean(), nullable=False),
        sa.Column("lot_code", sa.String(16), nullable=True),
        sa.ForeignKeyConstraint(
            ["facility_id"], ["facilities.id"], name=op.f("fk_tombstones_facility_id")
        ),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_tombstones_facility_id_change_sequence"),
        "tombstones",
        ["facility_id", "change_sequence"],
        unique=False,
    )
    op.create_index(
        op.f("ix_tombstones_facility_id_lot_code"),
        "tombstones",
        ["facility_id", "lot_code"],
        unique=False,
    )
    op.create_index(op.f("ix_tombstones_row_id"), "tombstones", ["row_id"], unique=False)
    op.create_table(
        "applied_items",
        sa.Column(
            "member_id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.Column("item_id", sa.String(64), nullable=False),
        sa.Column("applied_at", mysql.DATETIME(fsp=3), nullable=False),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("fk_applied_items_member_id")
        ),
        sa.PrimaryKeyConstraint("member_id", "item_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_applied_items_applied_at"), "applied_items", ["applied_at"], unique=False
    )
    op.create_table(
        "auth_sessions",
        sa.Column(
            "id", mysql.CHAR(charset="ascii", collation="ascii_bin", length=36), nullable=False
        ),
        sa.Column("phone", sa.String(16), nullable=False),
        sa.Column("device_id", sa.String(128), nullable=False),
        sa.Column(
            "member_id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=True,
        ),
        sa.Column(
            "created_owner_id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=True,
        ),
        sa.Column("authenticated_at", mysql.DATETIME(fsp=3), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=3), nullable=False),
        sa.Column("expires_at", mysql.DATETIME(fsp=3), nullable=False),
        sa.Column("revoked_at", mysql.DATETIME(fsp=3), nullable=True),
        sa.Column("last_synced_at", mysql.DATETIME(fsp=3), nullable=True),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("fk_auth_sessions_member_id")
        ),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_auth_sessions_member_id"), "auth_sessions", ["member_id"], unique=False
    )
    op.create_index(op.f("ix_auth_sessions_phone"), "auth_sessions", ["phone"], unique=False)
    op.create_table(
        "held_payments",
        sa.Column(
            "id", mysql.CHAR(charset="ascii", collation="ascii_bin", length=36), nullable=False
        ),
        sa.Column("change_sequence", sa.BigInteger(), nullable=False),
        sa.Column(
            "facility_id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.Column(
            "customer_id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.Column("amount", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("method", sa.String(24), nullable=True),
        sa.Column("note", sa.String(200), nullable=True),
        sa.Column("at", mysql.DATETIME(fsp=3), nullable=False),
        sa.Column(
            "by_member_id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.Column("status", sa.String(24), nullable=False),
        sa.ForeignKeyConstraint(
            ["by_member_id"], ["members.id"], name=op.f("fk_held_payments_by_member_id")
        ),
        sa.ForeignKeyConstraint(
            ["customer_id"], ["customers.id"], name=op.f("fk_held_payments_customer_id")
        ),
        sa.ForeignKeyConstraint(
            ["facility_id"], ["facilities.id"], name=op.f("fk_held_payments_facility_id")
        ),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_held_payments_facility_id_change_sequence"),
        "held_payments",
        ["facility_id", "change_sequence"],
        unique=False,
    )
    op.create_table(
        "lots",
        sa.Column(
            "id", mysql.CHAR(charset="ascii", collation="ascii_bin", length=36), nullable=False
        ),
        sa.Column("change_sequence", sa.BigInteger(), nullable=False),
        sa.Column(
            "facility_id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.Column("created_at", mysql.DATETIME(fsp=3), nullable=False),
        sa.Column("updated_at", mysql.DATETIME(fsp=3), nullable=False),
        sa.Column("field_updated_at", sa.JSON(), nullable=False),
        sa.Column("deleted", sa.Boolean(), nullable=False),
        sa.Column("deleted_at", mysql.DATETIME(fsp=3), nullable=True),
        sa.Column("code", sa.String(16), nullable=False),
        sa.Column("alternate_code", sa.String(16), nullable=True),
        sa.Column(
            "customer_id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.Column("raw_kg", sa.Numeric(precision=7, scale=3), nullable=False),
        sa.Column("bag_count", sa.Integer(), nullable=True),
        sa.Column("grade_note", sa.String(200), nullable=True),
        sa.Column(
            "created_by",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.Column("stage", sa.String(24), nullable=False),
        sa.Column("dry_kg", sa.Numeric(precision=7, scale=3), nullable=True),
        sa.Column("ratio", sa.Numeric(precision=9, scale=2), nullable=True),
        sa.Column("charge", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.ForeignKeyConstraint(["created_by"], ["members.id"], name=op.f("fk_lots_created_by")),
        sa.ForeignKeyConstraint(
            ["customer_id"], ["customers.id"], name=op.f("fk_lots_customer_id")
        ),
        sa.ForeignKeyConstraint(
            ["facility_id"], ["facilities.id"], name=op.f("fk_lots_facility_id")
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("facility_id", "code", name=op.f("uq_lots_facility_id_code")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_lots_customer_id_change_sequence"),
        "lots",
        ["customer_id", "change_sequence"],
        unique=False,
    )
    op.create_index(op.f("ix_lots_deleted_at"), "lots", ["deleted_at"], unique=False)
    op.create_index(
        op.f("ix_lots_facility_id_change_sequence"),
        "lots",
        ["facility_id", "change_sequence"],
        unique=False,
    )
    op.create_table(
        "ledger_entries",
        sa.Column(
            "id", mysql.CHAR(charset="ascii", collation="ascii_bin", length=36), nullable=False
        ),
        sa.Column("change_sequence", sa.BigInteger(), nullable=False),
        sa.Column(
            "facility_id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.Column(
            "customer_id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.Column("amount", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("method", sa.String(24), nullable=True),
        sa.Column("note", sa.String(200), nullable=True),
        sa.Column("at", mysql.DATETIME(fsp=3), nullable=False),
        sa.Column(
            "by_member_id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.Column("kind", sa.String(24), nullable=False),
        sa.Column("reason", sa.String(200), nullable=True),
        sa.Column(
            "reversed_entry_id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=True,
        ),
        sa.Column("is_opening_balance", sa.Boolean(), nullable=False),
        sa.Column(
            "lot_id", mysql.CHAR(charset="ascii", collation="ascii_bin", length=36), nullable=True
        ),
        sa.Column("lot_code", sa.String(16), nullable=True),
        sa.Column("raw_kg", sa.Numeric(precision=7, scale=3), nullable=True),
        sa.Column("rate_per_kg", sa.Numeric(precision=7, scale=2), nullable=True),
        sa.Column("reversal_cause", sa.String(24), nullable=True),
        sa.ForeignKeyConstraint(
            ["by_member_id"], ["members.id"], name=op.f("fk_ledger_entries_by_member_id")
        ),
        sa.ForeignKeyConstraint(
            ["customer_id"], ["customers.id"], name=op.f("fk_ledger_entries_customer_id")
        ),
        sa.ForeignKeyConstraint(
            ["facility_id"], ["facilities.id"], name=op.f("fk_ledger_entries_facility_id")
        ),
        sa.ForeignKeyConstraint(["lot_id"], ["lots.id"], name=op.f("fk_ledger_entries_lot_id")),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("reversed_entry_id", name=op.f("uq_ledger_entries_reversed_entry_id")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_ledger_entries_customer_id_change_sequence"),
        "ledger_entries",
        ["customer_id", "change_sequence"],
        unique=False,
    )
    op.create_index(
        op.f("ix_ledger_entries_facility_id_change_sequence"),
        "ledger_entries",
        ["facility_id", "change_sequence"],
        unique=False,
    )
    op.create_index(op.f("ix_ledger_entries_lot_id"), "ledger_entries", ["lot_id"], unique=False)
    op.create_table(
        "photos",
        sa.Column(
            "id", mysql.CHAR(charset="ascii", collation="ascii_bin", length=36), nullable=False
        ),
        sa.Column("change_sequence", sa.BigInteger(), nullable=False),
        sa.Column(
            "facility_id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.Column("deleted", sa.Boolean(), nullable=False),
        sa.Column("deleted_at", mysql.DATETIME(fsp=3), nullable=True),
        sa.Column(
            "lot_id", mysql.CHAR(charset="ascii", collation="ascii_bin", length=36), nullable=False
        ),
        sa.Column(
            "remote_id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.Column("taken_at", mysql.DATETIME(fsp=3), nullable=False),
        sa.ForeignKeyConstraint(
            ["facility_id"], ["facilities.id"], name=op.f("fk_photos_facility_id")
        ),
        sa.ForeignKeyConstraint(["lot_id"], ["lots.id"], name=op.f("fk_photos_lot_id")),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("remote_id", name=op.f("uq_photos_remote_id")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(op.f("ix_photos_deleted_at"), "photos", ["deleted_at"], unique=False)
    op.create_index(
        op.f("ix_photos_facility_id_change_sequence"),
        "photos",
        ["facility_id", "change_sequence"],
        unique=False,
    )
    op.create_index(op.f("ix_photos_lot_id"), "photos", ["lot_id"], unique=False)
    op.create_table(
        "push_registrations",
        sa.Column(
            "auth_session_id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.Column("token", sa.String(255), nullable=False),
        sa.ForeignKeyConstraint(
            ["auth_session_id"],
            ["auth_sessions.id"],
            name=op.f("fk_push_registrations_auth_session_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("auth_session_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_table(
        "stage_events",
        sa.Column(
            "id", mysql.CHAR(charset="ascii", collation="ascii_bin", length=36), nullable=False
        ),
        sa.Column("change_sequence", sa.BigInteger(), nullable=False),
        sa.Column(
            "facility_id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.Column(
            "lot_id", mysql.CHAR(charset="ascii", collation="ascii_bin", length=36), nullable=False
        ),
        sa.Column("kind", sa.String(24), nullable=False),
        sa.Column("stage", sa.String(24), nullable=False),
        sa.Column("weight_kg", sa.Numeric(precision=7, scale=3), nullable=True),
        sa.Column("rate_per_kg", sa.Numeric(precision=7, scale=2), nullable=True),
        sa.Column("chamber", sa.String(20), nullable=True),
        sa.Column("waives_charge", sa.Boolean(), nullable=False),
        sa.Column("undone_event_ids", sa.JSON(), nullable=False),
        sa.Column("reason", sa.String(200), nullable=True),
        sa.Column("at", mysql.DATETIME(fsp=3), nullable=False),
        sa.Column(
            "by_member_id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["by_member_id"], ["members.id"], name=op.f("fk_stage_events_by_member_id")
        ),
        sa.ForeignKeyConstraint(
            ["facility_id"], ["facilities.id"], name=op.f("fk_stage_events_facility_id")
        ),
        sa.ForeignKeyConstraint(["lot_id"], ["lots.id"], name=op.f("fk_stage_events_lot_id")),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_stage_events_facility_id_change_sequence"),
        "stage_events",
        ["facility_id", "change_sequence"],
        unique=False,
    )
    op.create_index(op.f("ix_stage_events_lot_id"), "stage_events", ["lot_id"], unique=False)
    op.create_table(
        "notification_logs",
        sa.Column(
            "id", mysql.CHAR(charset="ascii", collation="ascii_bin", length=36), nullable=False
        ),
        sa.Column("change_sequence", sa.BigInteger(), nullable=False),
        sa.Column(
            "facility_id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.Column(
            "lot_id", mysql.CHAR(charset="ascii", collation="ascii_bin", length=36), nullable=False
        ),
        sa.Column(
            "customer_id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.Column(
            "stage_event_id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.Column("stage", sa.String(24), nullable=False),
        sa.Column("message_sequence", sa.BigInteger(), nullable=False),
        sa.Column("delivery_index", sa.Integer(), nullable=False),
        sa.Column("channel", sa.String(24), nullable=False),
        sa.Column("status", sa.String(24), nullable=False),
        sa.Column("error", sa.String(24), nullable=True),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("text", sa.Text(), nullable=True),
        sa.Column("at", mysql.DATETIME(fsp=3), nullable=False),
        sa.Column("due_at", mysql.DATETIME(fsp=3), nullable=True),
        sa.Column(
            "lease_id", mysql.CHAR(charset="ascii", collation="ascii_bin", length=36), nullable=True
        ),
        sa.Column("first_attempt_at", mysql.DATETIME(fsp=3), nullable=True),
        sa.Column("is_awaiting_acknowledgement", sa.Boolean(), nullable=False),
        sa.Column("is_confirmed", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["customer_id"], ["customers.id"], name=op.f("fk_notification_logs_customer_id")
        ),
        sa.ForeignKeyConstraint(
            ["facility_id"], ["facilities.id"], name=op.f("fk_notification_logs_facility_id")
        ),
        sa.ForeignKeyConstraint(["lot_id"], ["lots.id"], name=op.f("fk_notification_logs_lot_id")),
        sa.ForeignKeyConstraint(
            ["stage_event_id"],
            ["stage_events.id"],
            name=op.f("fk_notification_logs_stage_event_id"),
        ),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_notification_logs_channel_due_at"),
        "notification_logs",
        ["channel", "due_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_notification_logs_customer_id_change_sequence"),
        "notification_logs",
        ["customer_id", "change_sequence"],
        unique=False,
    )
    op.create_index(
        op.f("ix_notification_logs_facility_id_change_sequence"),
        "notification_logs",
        ["facility_id", "change_sequence"],
        unique=False,
    )
    op.create_index(
        op.f("ix_notification_logs_facility_id_first_attempt_at_channel"),
        "notification_logs",
        ["facility_id", "first_attempt_at", "channel"],
        unique=False,
    )
    op.create_index(
        op.f("ix_notification_logs_lot_id"), "notification_logs", ["lot_id"], unique=False
    )
    op.create_table(
        "inbox_messages",
        sa.Column(
            "log_id", mysql.CHAR(charset="ascii", collation="ascii_bin", length=36), nullable=False
        ),
        sa.Column(
            "member_id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.Column("title", sa.String(80), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("expires_at", mysql.DATETIME(fsp=3), nullable=False),
        sa.ForeignKeyConstraint(
            ["log_id"],
            ["notification_logs.id"],
            name=op.f("fk_inbox_messages_log_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["member_id"],
            ["members.id"],
            name=op.f("fk_inbox_messages_member_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("log_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_inbox_messages_member_id"), "inbox_messages", ["member_id"], unique=False
    )
