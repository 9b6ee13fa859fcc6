"""Create the schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "buying_halts",
        sa.Column("id", sa.Integer(), autoincrement=False, nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_buying_halts")),
    )
    op.create_table(
        "candidates",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("symbol", sa.Text(), nullable=False),
        sa.Column(
            "setup",
            sa.Enum(
                "pullback",
                "gap_up",
                "opening_volume",
                "twenty_day_high",
                name="setup",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("entry_price", sa.Numeric(precision=20, scale=6), nullable=False),
        sa.Column("stop_price", sa.Numeric(precision=20, scale=6), nullable=False),
        sa.Column("confidence", sa.Double(), nullable=False),
        sa.Column("headline", sa.Text(), nullable=False),
        sa.Column("reasoning", sa.Text(), nullable=False),
        sa.Column("features", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("factors", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("chart_points", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("model_version", sa.Text(), nullable=False),
        sa.Column("is_recheck", sa.Boolean(), nullable=False),
        sa.Column("trading_date", sa.Date(), nullable=False),
        sa.Column("triggered_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_candidates")),
        sa.UniqueConstraint(
            "symbol", "triggered_at", name=op.f("uq_candidates_symbol_triggered_at")
        ),
    )
    op.create_index(op.f("ix_candidates_created_at"), "candidates", ["created_at"], unique=False)
    op.create_index(
        op.f("ix_candidates_trading_date_symbol"),
        "candidates",
        ["trading_date", "symbol"],
        unique=True,
        postgresql_where=sa.text("NOT is_recheck"),
    )
    op.create_table(
        "fan_out_batches",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("triggered_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("start_user_id", sa.Uuid(), nullable=False),
        sa.Column("end_user_id", sa.Uuid(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_fan_out_batches")),
    )
    op.create_table(
        "scans",
        sa.Column("minute", sa.DateTime(timezone=True), nullable=False),
        sa.Column("finished_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("symbol_count", sa.Integer(), server_default="0", nullable=False),
        sa.PrimaryKeyConstraint("minute", name=op.f("pk_scans")),
    )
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
        "applied_plans",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "plan",
            sa.Enum(
                "none", "signals", "trader", "traderPro", name="plan", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_applied_plans_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_applied_plans")),
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("push_token", sa.Text(), nullable=True),
        sa.Column(
            "push_platform",
            sa.Enum("ios", "android", name="pushplatform", native_enum=False, length=40),
            nullable=True,
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
        sa.UniqueConstraint("push_token", name=op.f("uq_auth_sessions_push_token")),
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "broker_authorizations",
        sa.Column("state", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "mode",
            sa.Enum("paper", "live", name="tradingmode", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("return_url", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_broker_authorizations_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("state", name=op.f("pk_broker_authorizations")),
    )
    op.create_index(
        op.f("ix_broker_authorizations_user_id"), "broker_authorizations", ["user_id"], unique=False
    )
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
        sa.Column("account_number_suffix", sa.Text(), server_default="", nullable=False),
        sa.Column("connected_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_reachable", sa.Boolean(), server_default=sa.text("true"), nullable=False),
        sa.Column("next_reconcile_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("equity", sa.Numeric(precision=20, scale=6), nullable=False),
        sa.Column("last_equity", sa.Numeric(precision=20, scale=6), nullable=False),
        sa.Column("buying_power", sa.Numeric(precision=20, scale=6), nullable=False),
        sa.Column("occupied_symbols", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("account_synced_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("next_refresh_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_broker_connections_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_broker_connections")),
        sa.UniqueConstraint(
            "user_id",
            "mode",
            "account_id",
            name=op.f("uq_broker_connections_user_id_mode_account_id"),
        ),
    )
    op.create_index(
        op.f("ix_broker_connections_account_id_mode"),
        "broker_connections",
        ["account_id", "mode"],
        unique=True,
        postgresql_where=sa.text("status <> 'revoked'"),
    )
    op.create_index(
        op.f("ix_broker_connections_next_reconcile_at"),
        "broker_connections",
        ["next_reconcile_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_broker_connections_next_refresh_at"),
        "broker_connections",
        ["next_refresh_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_broker_connections_user_id_mode"),
        "broker_connections",
        ["user_id", "mode"],
        unique=True,
        postgresql_where=sa.text("status <> 'revoked'"),
    )
    op.create_table(
        "candidate_outcomes",
        sa.Column("candidate_id", sa.Uuid(), nullable=False),
        sa.Column(
            "setup",
            sa.Enum(
                "pullback",
                "gap_up",
                "opening_volume",
                "twenty_day_high",
                name="setup",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("confidence", sa.Double(), nullable=False),
        sa.Column("is_recheck", sa.Boolean(), nullable=False),
        sa.Column("next_bar_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("fill_price", sa.Double(), nullable=True),
        sa.Column("last_price", sa.Double(), nullable=True),
        sa.Column(
            "reason",
            sa.Enum(
                "stop",
                "gap_through_stop",
                "fifth_close",
                name="outcomereason",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("exit_price", sa.Double(), nullable=True),
        sa.Column("exited_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("net_r", sa.Double(), nullable=True),
        sa.ForeignKeyConstraint(
            ["candidate_id"],
            ["candidates.id"],
            name=op.f("fk_candidate_outcomes_candidate_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("candidate_id", name=op.f("pk_candidate_outcomes")),
    )
    op.create_table(
        "entitlements",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "store",
            sa.Enum("app_store", "play_store", name="store", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("subscription_key", sa.Text(), nullable=False),
        sa.Column("is_sandbox", sa.Boolean(), nullable=False),
        sa.Column("product_id", sa.Text(), nullable=False),
        sa.Column(
            "plan",
            sa.Enum(
                "none", "signals", "trader", "traderPro", name="plan", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column(
            "renewal_plan",
            sa.Enum(
                "none", "signals", "trader", "traderPro", name="plan", native_enum=False, length=40
            ),
            nullable=True,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "active",
                "grace_period",
                "on_hold",
                "pending",
                "expired",
                "revoked",
                "replaced",
                name="subscriptionstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("access_ends_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("verified_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("next_refresh_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_entitlements_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_entitlements")),
        sa.UniqueConstraint(
            "store", "subscription_key", name=op.f("uq_entitlements_store_subscription_key")
        ),
    )
    op.create_index(
        op.f("ix_entitlements_next_refresh_at"), "entitlements", ["next_refresh_at"], unique=False
    )
    op.create_index(op.f("ix_entitlements_user_id"), "entitlements", ["user_id"], unique=False)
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
        "mailed_codes",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "purpose",
            sa.Enum(
                "email_verification",
                "password_reset",
                name="codepurpose",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_mailed_codes_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "purpose", name=op.f("pk_mailed_codes")),
    )
    op.create_table(
        "outbox_code_mails",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "purpose",
            sa.Enum(
                "email_verification",
                "password_reset",
                name="codepurpose",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("attempt_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_outbox_code_mails_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_outbox_code_mails")),
    )
    op.create_index(
        op.f("ix_outbox_code_mails_user_id"), "outbox_code_mails", ["user_id"], unique=False
    )
    op.create_table(
        "outbox_mails",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("recipient", sa.Text(), nullable=True),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("attachment_path", sa.Text(), nullable=True),
        sa.Column("attempt_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_outbox_mails_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_outbox_mails")),
    )
    op.create_index(op.f("ix_outbox_mails_user_id"), "outbox_mails", ["user_id"], unique=False)
    op.create_table(
        "outbox_pushes",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("priority", sa.Integer(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "proposal", "trade", "protection", name="pushcategory", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column(
            "type",
            sa.Enum(
                "signal",
                "fill",
                "exit",
                "position",
                "connection",
                "plan",
                name="pushtype",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("ref_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column(
            "delivered_push_tokens",
            postgresql.ARRAY(sa.Text()),
            server_default="{}",
            nullable=False,
        ),
        sa.Column("attempt_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_outbox_pushes_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_outbox_pushes")),
    )
    op.create_index(
        op.f("ix_outbox_pushes_priority_id"), "outbox_pushes", ["priority", "id"], unique=False
    )
    op.create_index(op.f("ix_outbox_pushes_user_id"), "outbox_pushes", ["user_id"], unique=False)
    op.create_table(
        "outbox_socket_events",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("event_name", sa.Text(), nullable=False),
        sa.Column("payload", sa.JSON(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_outbox_socket_events_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_outbox_socket_events")),
    )
    op.create_index(
        op.f("ix_outbox_socket_events_user_id"), "outbox_socket_events", ["user_id"], unique=False
    )
    op.create_table(
        "problem_reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("event_id", sa.BigInteger(), nullable=False),
        sa.Column("message", sa.Text(), nullable=False),
        sa.Column("screenshot_path", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_problem_reports_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_problem_reports")),
    )
    op.create_index(
        op.f("ix_problem_reports_user_id"), "problem_reports", ["user_id"], unique=False
    )
    op.create_table(
        "season_scores",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("season_id", sa.Text(), nullable=False),
        sa.Column("xp", sa.Integer(), nullable=False),
        sa.Column("attained_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_season_scores_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "season_id", name=op.f("pk_season_scores")),
    )
    op.create_index(
        "ix_season_scores_ranking",
        "season_scores",
        ["season_id", sa.literal_column("xp DESC"), "attained_at", "user_id"],
        unique=False,
    )
    op.create_table(
        "trading_limits",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("is_paused", sa.Boolean(), nullable=False),
        sa.Column("max_open_positions", sa.Integer(), nullable=False),
        sa.Column("daily_loss_fraction", sa.Numeric(precision=20, scale=6), nullable=False),
        sa.Column("schedule_start_minute", sa.Integer(), nullable=True),
        sa.Column("schedule_end_minute", sa.Integer(), nullable=True),
        sa.Column("schedule_time_zone", sa.Text(), nullable=True),
        sa.Column("muted_symbols", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.CheckConstraint(
            "num_nulls(schedule_start_minute, schedule_end_minute, schedule_time_zone) IN (0, 3)",
            name=op.f("ck_trading_limits_schedule_complete"),
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_trading_limits_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_trading_limits")),
    )
    op.create_table(
        "xp_entries",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "cause",
            sa.Enum(
                "decision", "daily_task", "first_open", name="xpcause", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("cause_key", sa.Text(), nullable=False),
        sa.Column("xp", sa.Integer(), nullable=False),
        sa.Column("day", sa.Date(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_xp_entries_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "cause", "cause_key", name=op.f("pk_xp_entries")),
    )
    op.create_index(
        op.f("ix_xp_entries_user_id_day"), "xp_entries", ["user_id", "day"], unique=False
    )
    op.create_table(
        "signals",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("candidate_id", sa.Uuid(), nullable=False),
        sa.Column("connection_id", sa.Uuid(), nullable=True),
        sa.Column("source_signal_id", sa.Uuid(), nullable=True),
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
        sa.UniqueConstraint(
            "connection_id",
            "user_id",
            "candidate_id",
            "source_signal_id",
            name=op.f("uq_signals_connection_id_user_id_candidate_id_source_signal_id"),
            postgresql_nulls_not_distinct=True,
        ),
    )
    op.create_index(
        op.f("ix_signals_expires_at"),
        "signals",
        ["expires_at"],
        unique=False,
        postgresql_where=sa.text("state = 'pending' AND decided_at IS NULL"),
    )
    op.create_index(
        op.f("ix_signals_user_id_trading_date"),
        "signals",
        ["user_id", "trading_date"],
        unique=False,
    )
    op.create_table(
        "orders",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("connection_id", sa.Uuid(), nullable=False),
        sa.Column("signal_id", sa.Uuid(), nullable=False),
        sa.Column(
            "mode",
            sa.Enum("paper", "live", name="tradingmode", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column(
            "role",
            sa.Enum(
                "entry",
                "attached_stop",
                "standalone_stop",
                "replacement_stop",
                "market_sell",
                name="orderrole",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("symbol", sa.Text(), nullable=False),
        sa.Column("qty", sa.Integer(), nullable=False),
        sa.Column("stop_price", sa.Numeric(precision=20, scale=6), nullable=True),
        sa.Column("quoted_price", sa.Numeric(precision=20, scale=6), nullable=True),
        sa.Column(
            "exit_reason",
            sa.Enum(
                "stop_triggered",
                "closed_by_user",
                "stop_not_attached",
                "price_below_stop",
                "sold_elsewhere",
                "released",
                name="exitreason",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("client_order_id", sa.Text(), nullable=False),
        sa.Column("submitted_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending_submit",
                "submitted",
                "partially_filled",
                "filled",
                "canceled",
                "rejected",
                "replaced",
                "not_placed",
                name="orderstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("broker_order_id", sa.Text(), nullable=True),
        sa.Column("broker_status", sa.Text(), nullable=True),
        sa.Column(
            "refusal_reason",
            sa.Enum(
                "insufficient_buying_power",
                "insufficient_quantity",
                "wash_trade",
                "account_blocked",
                "duplicate_client_order_id",
                "asset_not_tradable",
                "trading_halted",
                "stop_not_below_price",
                "invalid_price_increment",
                "order_already_terminal",
                "order_change_pending",
                "order_unchanged",
                "replace_unsupported",
                "other",
                name="refusalreason",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("has_stop_leg", sa.Boolean(), nullable=False),
        sa.Column("filled_qty", sa.Integer(), nullable=False),
        sa.Column("filled_avg_price", sa.Numeric(precision=20, scale=6), nullable=True),
        sa.Column("filled_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_tracked", sa.Boolean(), nullable=False),
        sa.Column("cancel_requested_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("resent_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("missing_since", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_obsolete", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["connection_id"],
            ["broker_connections.id"],
            name=op.f("fk_orders_connection_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["signal_id"], ["signals.id"], name=op.f("fk_orders_signal_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_orders_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_orders")),
    )
    op.create_index(
        op.f("ix_orders_connection_id_client_order_id"),
        "orders",
        ["connection_id", "client_order_id"],
        unique=True,
    )
    op.create_index(op.f("ix_orders_signal_id"), "orders", ["signal_id"], unique=False)
    op.create_index(
        "ix_orders_tracked",
        "orders",
        ["connection_id"],
        unique=False,
        postgresql_where=sa.text("is_tracked"),
    )
    op.create_index(op.f("ix_orders_user_id"), "orders", ["user_id"], unique=False)
    op.create_index(
        "uq_orders_entry",
        "orders",
        ["signal_id"],
        unique=True,
        postgresql_where=sa.text("role = 'entry'"),
    )
    op.create_table(
        "positions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("connection_id", sa.Uuid(), nullable=False),
        sa.Column("signal_id", sa.Uuid(), nullable=False),
        sa.Column(
            "mode",
            sa.Enum("paper", "live", name="tradingmode", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("symbol", sa.Text(), nullable=False),
        sa.Column("asset_id", sa.Text(), nullable=False),
        sa.Column(
            "state",
            sa.Enum("open", "closed", name="positionstate", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("qty", sa.Integer(), nullable=False),
        sa.Column("avg_entry", sa.Numeric(precision=20, scale=6), nullable=False),
        sa.Column("opened_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_price", sa.Numeric(precision=20, scale=6), nullable=False),
        sa.Column("last_price_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("split_adjusted_through", sa.Date(), nullable=False),
        sa.Column("review_reminded_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("stop_price", sa.Numeric(precision=20, scale=6), nullable=False),
        sa.Column("initial_stop_price", sa.Numeric(precision=20, scale=6), nullable=False),
        sa.Column("previous_stop_price", sa.Numeric(precision=20, scale=6), nullable=True),
        sa.Column("stop_raised_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("protective_exit_on", sa.Boolean(), nullable=False),
        sa.Column("highest_close", sa.Numeric(precision=20, scale=6), nullable=False),
        sa.Column(
            "protection_state",
            sa.Enum(
                "pending",
                "protected",
                "closing",
                "unprotected",
                "unmonitored",
                name="protectionstate",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("stop_order_id", sa.Text(), nullable=True),
        sa.Column("stop_confirmed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("unprotected_since", sa.DateTime(timezone=True), nullable=True),
        sa.Column("stop_lost_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("shortfall_since", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "alert",
            sa.Enum(
                "stop_rejected",
                "stop_unconfirmed",
                "stop_lowered",
                "sale_delayed",
                "conflicting_buy_order",
                "shares_reserved",
                "shares_missing",
                "split_suspected",
                "split_shares_remain",
                name="positionalert",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("notified_alerts", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("close_requested_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "close_reason",
            sa.Enum(
                "stop_triggered",
                "closed_by_user",
                "stop_not_attached",
                "price_below_stop",
                "sold_elsewhere",
                "released",
                name="exitreason",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("target_stop_price", sa.Numeric(precision=20, scale=6), nullable=True),
        sa.Column("stop_change_message", sa.Text(), nullable=True),
        sa.Column("sold_qty", sa.Integer(), nullable=False),
        sa.Column("sold_elsewhere_qty", sa.Integer(), nullable=False),
        sa.Column("exit_price", sa.Numeric(precision=20, scale=6), nullable=True),
        sa.Column("realized_pl", sa.Numeric(precision=20, scale=6), nullable=True),
        sa.Column(
            "exit_reason",
            sa.Enum(
                "stop_triggered",
                "closed_by_user",
                "stop_not_attached",
                "price_below_stop",
                "sold_elsewhere",
                "released",
                name="exitreason",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("qty >= 0", name=op.f("ck_positions_qty_not_negative")),
        sa.ForeignKeyConstraint(
            ["connection_id"],
            ["broker_connections.id"],
            name=op.f("fk_positions_connection_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["signal_id"], ["signals.id"], name=op.f("fk_positions_signal_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_positions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_positions")),
        sa.UniqueConstraint("signal_id", name=op.f("uq_positions_signal_id")),
    )
    op.create_index(
        op.f("ix_positions_connection_id_state_closed_at"),
        "positions",
        ["connection_id", "state", "closed_at"],
        unique=False,
    )
    op.create_index(
        "ix_positions_open_symbol",
        "positions",
        ["symbol"],
        unique=False,
        postgresql_where=sa.text("state = 'open'"),
    )
    op.create_index(
        op.f("ix_positions_user_id_state_mode"),
        "positions",
        ["user_id", "state", "mode"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_positions_user_id_state_mode"), table_name="positions")
    op.drop_index(
        "ix_positions_open_symbol",
        table_name="positions",
        postgresql_where=sa.text("state = 'open'"),
    )
    op.drop_index(op.f("ix_positions_connection_id_state_closed_at"), table_name="positions")
    op.drop_table("positions")
    op.drop_index(
        "uq_orders_entry", table_name="orders", postgresql_where=sa.text("role = 'entry'")
    )
    op.drop_index(op.f("ix_orders_user_id"), table_name="orders")
    op.drop_index("ix_orders_tracked", table_name="orders", postgresql_where=sa.text("is_tracked"))
    op.drop_index(op.f("ix_orders_signal_id"), table_name="orders")
    op.drop_index(op.f("ix_orders_connection_id_client_order_id"), table_name="orders")
    op.drop_table("orders")
    op.drop_index(op.f("ix_signals_user_id_trading_date"), table_name="signals")
    op.drop_index(
        op.f("ix_signals_expires_at"),
        table_name="signals",
        postgresql_where=sa.text("state = 'pending' AND decided_at IS NULL"),
    )
    op.drop_table("signals")
    op.drop_index(op.f("ix_xp_entries_user_id_day"), table_name="xp_entries")
    op.drop_table("xp_entries")
    op.drop_table("trading_limits")
    op.drop_index("ix_season_scores_ranking", table_name="season_scores")
    op.drop_table("season_scores")
    op.drop_index(op.f("ix_problem_reports_user_id"), table_name="problem_reports")
    op.drop_table("problem_reports")
    op.drop_index(op.f("ix_outbox_socket_events_user_id"), table_name="outbox_socket_events")
    op.drop_table("outbox_socket_events")
    op.drop_index(op.f("ix_outbox_pushes_user_id"), table_name="outbox_pushes")
    op.drop_index(op.f("ix_outbox_pushes_priority_id"), table_name="outbox_pushes")
    op.drop_table("outbox_pushes")
    op.drop_index(op.f("ix_outbox_mails_user_id"), table_name="outbox_mails")
    op.drop_table("outbox_mails")
    op.drop_index(op.f("ix_outbox_code_mails_user_id"), table_name="outbox_code_mails")
    op.drop_table("outbox_code_mails")
    op.drop_table("mailed_codes")
    op.drop_index(op.f("ix_log_events_user_id_mode_type_at_id"), table_name="log_events")
    op.drop_index(op.f("ix_log_events_user_id_mode_at_id"), table_name="log_events")
    op.drop_index(op.f("ix_log_events_signal_id"), table_name="log_events")
    op.drop_index(
        op.f("ix_log_events_idempotency_key"),
        table_name="log_events",
        postgresql_where=sa.text("idempotency_key IS NOT NULL"),
    )
    op.drop_table("log_events")
    op.drop_index(op.f("ix_entitlements_user_id"), table_name="entitlements")
    op.drop_index(op.f("ix_entitlements_next_refresh_at"), table_name="entitlements")
    op.drop_table("entitlements")
    op.drop_table("candidate_outcomes")
    op.drop_index(
        op.f("ix_broker_connections_user_id_mode"),
        table_name="broker_connections",
        postgresql_where=sa.text("status <> 'revoked'"),
    )
    op.drop_index(op.f("ix_broker_connections_next_refresh_at"), table_name="broker_connections")
    op.drop_index(op.f("ix_broker_connections_next_reconcile_at"), table_name="broker_connections")
    op.drop_index(
        op.f("ix_broker_connections_account_id_mode"),
        table_name="broker_connections",
        postgresql_where=sa.text("status <> 'revoked'"),
    )
    op.drop_table("broker_connections")
    op.drop_index(op.f("ix_broker_authorizations_user_id"), table_name="broker_authorizations")
    op.drop_table("broker_authorizations")
    op.drop_index(op.f("ix_auth_sessions_user_id"), table_name="auth_sessions")
    op.drop_table("auth_sessions")
    op.drop_table("applied_plans")
    op.drop_table("users")
    op.drop_table("scans")
    op.drop_table("fan_out_batches")
    op.drop_index(
        op.f("ix_candidates_trading_date_symbol"),
        table_name="candidates",
        postgresql_where=sa.text("NOT is_recheck"),
    )
    op.drop_index(op.f("ix_candidates_created_at"), table_name="candidates")
    op.drop_table("candidates")
    op.drop_table("buying_halts")
