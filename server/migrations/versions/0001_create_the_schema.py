"""Create the schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "candidates",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("symbol", sa.Text(), nullable=False),
        sa.Column("setup", sa.Text(), nullable=False),
        sa.Column("entry_price", sa.Numeric(precision=20, scale=6), nullable=False),
        sa.Column("stop_price", sa.Numeric(precision=20, scale=6), nullable=False),
        sa.Column("confidence", sa.Double(), nullable=False),
        sa.Column("reasoning", sa.Text(), nullable=False),
        sa.Column("features", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("model_version", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_candidates")),
    )
    op.create_index(op.f("ix_candidates_created_at"), "candidates", ["created_at"], unique=False)
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("display_name_key", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("disclosure_accepted_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("email_verified_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "active_mode",
            sa.Enum("paper", "live", name="tradingmode", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("notifications_on", sa.Boolean(), nullable=False),
        sa.Column("trade_alerts_on", sa.Boolean(), nullable=False),
        sa.Column("default_protective_exits", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("display_name_key", name=op.f("uq_users_display_name_key")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "broker_connections",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "mode",
            sa.Enum("paper", "live", name="tradingmode", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "connected",
                "revoked",
                "error",
                name="connectionstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("encrypted_access_token", sa.Text(), nullable=True),
        sa.Column("account_id", sa.Text(), nullable=False),
        sa.Column("connected_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("next_reconcile_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("equity", sa.Numeric(precision=20, scale=6), nullable=False),
        sa.Column("last_equity", sa.Numeric(precision=20, scale=6), nullable=False),
        sa.Column("buying_power", sa.Numeric(precision=20, scale=6), nullable=False),
        sa.Column("occupied_symbols", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("account_synced_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_broker_connections_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_broker_connections")),
    )
    op.create_index(
        op.f("ix_broker_connections_next_reconcile_at"),
        "broker_connections",
        ["next_reconcile_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_broker_connections_user_id"), "broker_connections", ["user_id"], unique=False
    )
    op.create_table(
        "log_events",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "mode",
            sa.Enum("paper", "live", name="tradingmode", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("connection_id", sa.Uuid(), nullable=True),
        sa.Column(
            "type",
            sa.Enum(
                "signal",
                "decision",
                "order",
                "fill",
                "exit",
                "stop_change",
                "disconnect",
                name="logeventtype",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "kind",
            sa.Enum(
                "proposed",
                "expired",
                "approved",
                "skipped",
                "order_submitted",
                "order_rejected",
                "order_canceled",
                "bought",
                "sold",
                "released",
                "stop_raised",
                "stop_restored",
                "split_adjusted",
                "protection_alert",
                "disconnected",
                name="logeventkind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("ref_id", sa.Uuid(), nullable=False),
        sa.Column("signal_id", sa.Uuid(), nullable=True),
        sa.Column("summary", sa.Text(), nullable=False),
        sa.Column("detail", sa.Text(), nullable=False),
        sa.Column("symbol", sa.Text(), nullable=True),
        sa.Column("qty", sa.Integer(), nullable=True),
        sa.Column("price", sa.Numeric(precision=20, scale=6), nullable=True),
        sa.Column("realized_pl", sa.Numeric(precision=20, scale=6), nullable=True),
        sa.Column("idempotency_key", sa.Text(), nullable=True),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_log_events_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_log_events")),
    )
    op.create_index(
        op.f("ix_log_events_idempotency_key"),
        "log_events",
        ["idempotency_key"],
        unique=True,
        postgresql_where=sa.text("idempotency_key IS NOT NULL"),
    )
    op.create_index(op.f("ix_log_events_signal_id"), "log_events", ["signal_id"], unique=False)
    op.create_index(
        op.f("ix_log_events_user_id_mode_at_id"),
        "log_events",
        ["user_id", "mode", "at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_log_events_user_id_mode_type_at_id"),
        "log_events",
        ["user_id", "mode", "type", "at", "id"],
        unique=False,
    )
    op.create_table(
        "signals",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("candidate_id", sa.Uuid(), nullable=False),
        sa.Column("connection_id", sa.Uuid(), nullable=True),
        sa.Column(
            "mode",
            sa.Enum("paper", "live", name="tradingmode", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("symbol", sa.Text(), nullable=False),
        sa.Column("qty", sa.Integer(), nullable=False),
        sa.Column("entry_price", sa.Numeric(precision=20, scale=6), nullable=False),
        sa.Column("stop_price", sa.Numeric(precision=20, scale=6), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "pending",
                "approved",
                "skipped",
                "expired",
                "rejected",
                "filled",
                name="signalstate",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("reason", sa.Text(), nullable=True),
        sa.Column("trading_date", sa.Date(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("decided_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("qty >= 1", name=op.f("ck_signals_qty_positive")),
        sa.CheckConstraint("stop_price < entry_price", name=op.f("ck_signals_stop_below_entry")),
        sa.ForeignKeyConstraint(
            ["candidate_id"], ["candidates.id"], name=op.f("fk_signals_candidate_id")
        ),
        sa.ForeignKeyConstraint(
            ["connection_id"],
            ["broker_connections.id"],
            name=op.f("fk_signals_connection_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_signals_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_signals")),
    )


def downgrade() -> None:
    op.drop_table("signals")
    op.drop_index(op.f("ix_log_events_user_id_mode_type_at_id"), table_name="log_events")
    op.drop_index(op.f("ix_log_events_user_id_mode_at_id"), table_name="log_events")
    op.drop_index(op.f("ix_log_events_signal_id"), table_name="log_events")
    op.drop_index(
        op.f("ix_log_events_idempotency_key"),
        table_name="log_events",
        postgresql_where=sa.text("idempotency_key IS NOT NULL"),
    )
    op.drop_table("log_events")
    op.drop_index(op.f("ix_broker_connections_user_id"), table_name="broker_connections")
    op.drop_index(op.f("ix_broker_connections_next_reconcile_at"), table_name="broker_connections")
    op.drop_table("broker_connections")
    op.drop_index(op.f("ix_auth_sessions_user_id"), table_name="auth_sessions")
    op.drop_table("auth_sessions")
    op.drop_table("users")
    op.drop_index(op.f("ix_candidates_created_at"), table_name="candidates")
    op.drop_table("candidates")
