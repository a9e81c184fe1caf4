"""Create tables"""

import sqlalchemy as sa
import sqlmodel.sql.sqltypes
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "account",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("plan", sa.Enum("FREE", "PRO", name="plan"), nullable=False),
        sa.Column("plan_expires_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("trial_ends_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("time_zone", sa.Enum("ET", "LOCAL", name="timezonechoice"), nullable=False),
        sa.Column("tour_seen", sa.Boolean(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_table(
        "brief",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("starts_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("ends_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("ends_at"),
    )
    op.create_table(
        "daily_grade_total",
        sa.Column("hit_count", sa.Integer(), nullable=False),
        sa.Column("miss_count", sa.Integer(), nullable=False),
        sa.Column("flat_count", sa.Integer(), nullable=False),
        sa.Column("rise_count", sa.Integer(), nullable=False),
        sa.Column("directional_move_pct_sum", sa.Float(), nullable=False),
        sa.Column("desk", sa.Enum("MACRO", "STOCKS", "INDICES", name="desk"), nullable=False),
        sa.Column(
            "dimension",
            sa.Enum(
                "OVERALL",
                "MARKET",
                "STRENGTH",
                "DIRECTION",
                "MARKET_CLOSED",
                "REPEAT",
                name="dimension",
            ),
            nullable=False,
        ),
        sa.Column("day", sa.Date(), nullable=False),
        sa.Column("key", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.PrimaryKeyConstraint("desk", "dimension", "day", "key"),
    )
    op.create_table(
        "grade_total",
        sa.Column("hit_count", sa.Integer(), nullable=False),
        sa.Column("miss_count", sa.Integer(), nullable=False),
        sa.Column("flat_count", sa.Integer(), nullable=False),
        sa.Column("rise_count", sa.Integer(), nullable=False),
        sa.Column("directional_move_pct_sum", sa.Float(), nullable=False),
        sa.Column("desk", sa.Enum("MACRO", "STOCKS", "INDICES", name="desk"), nullable=False),
        sa.Column(
            "dimension",
            sa.Enum(
                "OVERALL",
                "MARKET",
                "STRENGTH",
                "DIRECTION",
                "MARKET_CLOSED",
                "REPEAT",
                name="dimension",
            ),
            nullable=False,
        ),
        sa.Column("key", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.PrimaryKeyConstraint("desk", "dimension", "key"),
    )
    op.create_table(
        "headline",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("title", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("source", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("url", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("published_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("fetched_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("source_count", sa.Integer(), nullable=False),
        sa.Column("other_sources", sa.ARRAY(sa.String()), server_default="{}", nullable=False),
        sa.Column("corrected_by_id", sa.Uuid(), nullable=True),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(op.f("ix_headline_published_at"), "headline", ["published_at"], unique=False)
    op.create_table(
        "headline_key",
        sa.Column("key", sa.Uuid(), nullable=False),
        sa.Column("published_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("headline_id", sa.Uuid(), nullable=False),
        sa.PrimaryKeyConstraint("key", "published_at", "headline_id"),
    )
    op.create_table(
        "market",
        sa.Column("id", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column(
            "asset_class",
            sa.Enum("FX", "METALS", "ENERGY", "CRYPTO", "INDICES", "STOCKS", name="assetclass"),
            nullable=False,
        ),
        sa.Column("desk", sa.Enum("MACRO", "STOCKS", "INDICES", name="desk"), nullable=False),
        sa.Column("aliases", sa.ARRAY(sa.String()), nullable=False),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_table(
        "pending_revocation",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "provider", sa.Enum("APPLE", "GOOGLE", "TELEGRAM", name="provider"), nullable=False
        ),
        sa.Column("refresh_token", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_table(
        "source_health",
        sa.Column("name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("desks", sa.ARRAY(sa.String()), nullable=False),
        sa.Column("last_success_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("delayed_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("next_fetch_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("is_fetching", sa.Boolean(), nullable=False),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.Column("last_error", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("etag", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("last_modified", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("newest_item_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.PrimaryKeyConstraint("name"),
    )
    op.create_table(
        "telegram_update",
        sa.Column("update_id", sa.BigInteger(), nullable=False),
        sa.Column("received_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.PrimaryKeyConstraint("update_id"),
    )
    op.create_index(
        op.f("ix_telegram_update_received_at"), "telegram_update", ["received_at"], unique=False
    )
    op.create_table(
        "board_entry",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("market_id", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("weigh_in_rank", sa.Integer(), nullable=True),
        sa.Column("alerts_on", sa.Boolean(), nullable=False),
        sa.Column("added_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["market_id"],
            ["market.id"],
        ),
        sa.ForeignKeyConstraint(["user_id"], ["account.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("user_id", "market_id"),
    )
    op.create_index("ix_board_entry_market", "board_entry", ["market_id", "user_id"], unique=False)
    op.create_table(
        "bot_message",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("chat_id", sa.BigInteger(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("html", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("is_alert", sa.Boolean(), nullable=False),
        sa.Column("expires_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("retry_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.ForeignKeyConstraint(["user_id"], ["account.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(op.f("ix_bot_message_chat_id"), "bot_message", ["chat_id"], unique=False)
    op.create_index("ix_bot_message_order", "bot_message", ["is_alert", "id"], unique=False)
    op.create_index(
        "ix_bot_message_retry",
        "bot_message",
        ["retry_at"],
        unique=False,
        postgresql_where=sa.text("retry_at IS NOT NULL"),
    )
    op.create_index(op.f("ix_bot_message_user_id"), "bot_message", ["user_id"], unique=False)
    op.create_table(
        "headline_score",
        sa.Column("headline_id", sa.Uuid(), nullable=False),
        sa.Column("market_id", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("published_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("scored_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("corrected_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column(
            "direction", sa.Enum("BULL", "BEAR", "NEUTRAL", name="direction"), nullable=False
        ),
        sa.Column("strength", sa.Integer(), nullable=False),
        sa.Column("relevance", sa.Float(), nullable=False),
        sa.Column("driver", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("explanation", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("phrases", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("scorer_version", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("is_evaluated", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["headline_id"],
            ["headline.id"],
        ),
        sa.ForeignKeyConstraint(
            ["market_id"],
            ["market.id"],
        ),
        sa.PrimaryKeyConstraint("headline_id", "market_id"),
    )
    op.create_index(
        "ix_headline_score_window", "headline_score", ["market_id", "published_at"], unique=False
    )
    op.create_table(
        "identity",
        sa.Column(
            "provider", sa.Enum("APPLE", "GOOGLE", "TELEGRAM", name="provider"), nullable=False
        ),
        sa.Column("subject", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("email", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("telegram_user_id", sa.BigInteger(), nullable=True),
        sa.Column("refresh_token", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["account.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("provider", "subject"),
        sa.UniqueConstraint("user_id", "provider"),
    )
    op.create_index(
        op.f("ix_identity_telegram_user_id"), "identity", ["telegram_user_id"], unique=False
    )
    op.create_table(
        "market_state",
        sa.Column("market_id", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column(
            "lean", sa.Enum("BULLISH", "BEARISH", "MIXED", "QUIET", name="lean"), nullable=False
        ),
        sa.Column("net_weight", sa.Integer(), nullable=False),
        sa.Column("strength", sa.Integer(), nullable=False),
        sa.Column("total_weight", sa.Float(), nullable=False),
        sa.Column("headline_count", sa.Integer(), nullable=False),
        sa.Column("last_nonzero_net", sa.Integer(), nullable=False),
        sa.Column("updated_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("revision", sa.Uuid(), nullable=False),
        sa.Column("announced_status", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("is_announcement_pending", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["market_id"],
            ["market.id"],
        ),
        sa.PrimaryKeyConstraint("market_id"),
    )
    op.create_table(
        "note",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("market_id", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("kind", sa.Enum("ANALYSIS", "BRIEF", name="notekind"), nullable=False),
        sa.Column("brief_id", sa.Uuid(), nullable=True),
        sa.Column("body", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("preview", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("posted_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column(
            "lean", sa.Enum("BULLISH", "BEARISH", "MIXED", "QUIET", name="lean"), nullable=False
        ),
        sa.Column("net_weight", sa.Integer(), nullable=False),
        sa.Column("strength", sa.Integer(), nullable=False),
        sa.Column("previous_net_weight", sa.Integer(), nullable=False),
        sa.Column("strength_change", sa.Integer(), nullable=False),
        sa.Column("headline_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(["brief_id"], ["brief.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(
            ["market_id"],
            ["market.id"],
        ),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index("ux_note_brief", "note", ["brief_id", "market_id"], unique=True)
    op.create_index(
        "ux_note_desk",
        "note",
        ["market_id"],
        unique=True,
        postgresql_where=sa.text("kind = 'ANALYSIS'"),
    )
    op.create_table(
        "outgoing_mail",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column(
            "kind",
            sa.Enum("TRIAL_STARTED", "TRIAL_ENDING", "ACCOUNT_DELETED", name="mailkind"),
            nullable=False,
        ),
        sa.Column("recipient", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("variables", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("next_attempt_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["account.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_outgoing_mail_next_attempt_at"), "outgoing_mail", ["next_attempt_at"], unique=False
    )
    op.create_index(op.f("ix_outgoing_mail_user_id"), "outgoing_mail", ["user_id"], unique=False)
    op.create_table(
        "price_gap",
        sa.Column("market_id", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("starts_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("retry_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["market_id"],
            ["market.id"],
        ),
        sa.PrimaryKeyConstraint("market_id"),
    )
    op.create_table(
        "price_quote",
        sa.Column("market_id", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("quoted_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("price", sa.Numeric(), nullable=False),
        sa.Column("interval_seconds", sa.Integer(), nullable=False),
        sa.Column("confirmed_until", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.ForeignKeyConstraint(
            ["market_id"],
            ["market.id"],
        ),
        sa.PrimaryKeyConstraint("market_id", "quoted_at"),
    )
    op.create_table(
        "pro_grant",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.ForeignKeyConstraint(["user_id"], ["account.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("user_id"),
    )
    op.create_table(
        "read",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("market_id", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("desk", sa.Enum("MACRO", "STOCKS", "INDICES", name="desk"), nullable=False),
        sa.Column("kind", sa.Enum("STORY", "STRONG", name="readkind"), nullable=False),
        sa.Column(
            "direction", sa.Enum("BULL", "BEAR", "NEUTRAL", name="direction"), nullable=False
        ),
        sa.Column("strength", sa.Integer(), nullable=False),
        sa.Column("net_weight", sa.Integer(), nullable=False),
        sa.Column("total_weight", sa.Float(), nullable=False),
        sa.Column(
            "trigger_type", sa.Enum("HEADLINE", "EXPIRY", name="triggertype"), nullable=False
        ),
        sa.Column("headline_id", sa.Uuid(), nullable=False),
        sa.Column("title", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("price_at_read", sa.Numeric(), nullable=True),
        sa.Column("price_quoted_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("target_move_pct", sa.Numeric(), nullable=False),
        sa.Column("posted_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("is_repeat", sa.Boolean(), nullable=False),
        sa.Column("was_market_closed", sa.Boolean(), nullable=False),
        sa.Column("is_unlock_pending", sa.Boolean(), nullable=False),
        sa.Column("superseded_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("superseded_by_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["headline_id"],
            ["headline.id"],
        ),
        sa.ForeignKeyConstraint(
            ["market_id"],
            ["market.id"],
        ),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        "ix_read_market", "read", ["market_id", "kind", "posted_at", "id"], unique=False
    )
    op.create_index(
        "ix_read_superseded",
        "read",
        ["market_id", "kind", "posted_at", "id"],
        unique=False,
        postgresql_where=sa.text("superseded_at IS NOT NULL"),
    )
    op.create_index(
        "ix_read_unlock_pending",
        "read",
        ["desk"],
        unique=False,
        postgresql_where=sa.text("is_unlock_pending"),
    )
    op.create_index(
        "ix_read_unpriced",
        "read",
        ["market_id"],
        unique=False,
        postgresql_where=sa.text("price_at_read IS NULL"),
    )
    op.create_index(
        "ux_read_story",
        "read",
        ["headline_id", "market_id"],
        unique=True,
        postgresql_where=sa.text("kind = 'STORY'"),
    )
    op.create_table(
        "state_change",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("market_id", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("changed_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column(
            "lean", sa.Enum("BULLISH", "BEARISH", "MIXED", "QUIET", name="lean"), nullable=False
        ),
        sa.Column("net_weight", sa.Integer(), nullable=False),
        sa.Column("strength", sa.Integer(), nullable=False),
        sa.Column("headline_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["market_id"],
            ["market.id"],
        ),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        "ix_state_change_history", "state_change", ["market_id", "changed_at", "id"], unique=False
    )
    op.create_table(
        "stock_split",
        sa.Column("market_id", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("effective_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("ratio", sa.Numeric(), nullable=False),
        sa.ForeignKeyConstraint(
            ["market_id"],
            ["market.id"],
        ),
        sa.PrimaryKeyConstraint("market_id", "effective_at"),
    )
    op.create_table(
        "subscription",
        sa.Column("id", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("receipt", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("expires_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("is_trial", sa.Boolean(), nullable=False),
        sa.Column("will_renew", sa.Boolean(), nullable=False),
        sa.Column("revoked_until", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("next_check_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("reminder_due_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.ForeignKeyConstraint(["user_id"], ["account.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_subscription_next_check_at"), "subscription", ["next_check_at"], unique=False
    )
    op.create_index(
        op.f("ix_subscription_reminder_due_at"), "subscription", ["reminder_due_at"], unique=False
    )
    op.create_index(op.f("ix_subscription_user_id"), "subscription", ["user_id"], unique=False)
    op.create_table(
        "telegram_chat",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("chat_id", sa.BigInteger(), nullable=False),
        sa.Column("alerts_on", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["account.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("user_id"),
        sa.UniqueConstraint("chat_id"),
    )
    op.create_table(
        "telegram_link_code",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("code_hash", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("expires_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["account.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("user_id"),
        sa.UniqueConstraint("code_hash"),
    )
    op.create_table(
        "user_session",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["account.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_user_session_expires_at"), "user_session", ["expires_at"], unique=False
    )
    op.create_index(op.f("ix_user_session_user_id"), "user_session", ["user_id"], unique=False)
    op.create_table(
        "alert",
        sa.Column("read_id", sa.Uuid(), nullable=False),
        sa.Column("is_unlock_pass", sa.Boolean(), nullable=False),
        sa.Column("due_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("last_user_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(["read_id"], ["read.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("read_id"),
    )
    op.create_table(
        "device_token",
        sa.Column("token", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("platform", sa.Enum("IOS", "ANDROID", name="deviceplatform"), nullable=False),
        sa.ForeignKeyConstraint(["session_id"], ["user_session.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["user_id"], ["account.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("token"),
        sa.UniqueConstraint("session_id"),
    )
    op.create_index(op.f("ix_device_token_user_id"), "device_token", ["user_id"], unique=False)
    op.create_table(
        "grade",
        sa.Column("read_id", sa.Uuid(), nullable=False),
        sa.Column("desk", sa.Enum("MACRO", "STOCKS", "INDICES", name="desk"), nullable=False),
        sa.Column("market_id", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("posted_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("price_at_24h", sa.Numeric(), nullable=False),
        sa.Column("price_quoted_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("split_ratio", sa.Numeric(), nullable=False),
        sa.Column("move_pct", sa.Numeric(), nullable=False),
        sa.Column("result", sa.Enum("HIT", "MISS", "FLAT", name="graderesult"), nullable=False),
        sa.Column("was_market_closed_at_24h", sa.Boolean(), nullable=False),
        sa.Column("price_path", sa.ARRAY(sa.Float()), server_default="{}", nullable=False),
        sa.Column("graded_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["market_id"],
            ["market.id"],
        ),
        sa.ForeignKeyConstraint(
            ["read_id"],
            ["read.id"],
        ),
        sa.PrimaryKeyConstraint("read_id"),
    )
    op.create_index("ix_grade_desk", "grade", ["desk", "posted_at", "read_id"], unique=False)
    op.create_index("ix_grade_market", "grade", ["market_id", "posted_at", "read_id"], unique=False)
    op.create_index(
        "ix_grade_result", "grade", ["desk", "result", "posted_at", "read_id"], unique=False
    )
    op.create_table(
        "pending_grade",
        sa.Column("read_id", sa.Uuid(), nullable=False),
        sa.Column("desk", sa.Enum("MACRO", "STOCKS", "INDICES", name="desk"), nullable=False),
        sa.Column("posted_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(["read_id"], ["read.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("read_id"),
    )
    op.create_index(
        "ix_pending_grade_desk", "pending_grade", ["desk", "posted_at", "read_id"], unique=False
    )
    op.create_table(
        "read_evidence",
        sa.Column("read_id", sa.Uuid(), nullable=False),
        sa.Column("headline_ids", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.ForeignKeyConstraint(
            ["read_id"],
            ["read.id"],
        ),
        sa.PrimaryKeyConstraint("read_id"),
    )
    op.create_table(
        "alert_receipt",
        sa.Column("read_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(["read_id"], ["alert.read_id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["user_id"], ["account.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("read_id", "user_id"),
    )
    op.create_index(op.f("ix_alert_receipt_user_id"), "alert_receipt", ["user_id"], unique=False)
