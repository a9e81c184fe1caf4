"""Key alerts by event, and add alert preferences and each user's last alert"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0008"
down_revision = "0007"

# A pending alert keeps its id, and so its idempotency keys, and is sent at every level.
CONVERT_ALERTS = """
UPDATE alert SET
    event_id = CASE WHEN read.trigger_type = 'HEADLINE' THEN headline.event_id END,
    major_market_ids = '{}',
    read_ids = ARRAY[read.id],
    important_read_ids = ARRAY[read.id],
    raised_at = read.posted_at
FROM read JOIN headline ON headline.id = read.headline_id
WHERE read.id = alert.id
"""
# Reversals alerted, so the last alert is the latest strong read that is not still pending.
FILL_LAST_ALERTS = """
INSERT INTO last_alert (user_id, market_id, direction, raised_at)
SELECT entry.user_id, entry.market_id, latest.direction, latest.posted_at
FROM board_entry AS entry, LATERAL (
    SELECT direction, posted_at FROM read
    WHERE market_id = entry.market_id AND kind = 'STRONG' AND (
        NOT EXISTS (SELECT FROM alert WHERE id = read.id)
        OR EXISTS (SELECT FROM alert_receipt WHERE alert_id = read.id AND user_id = entry.user_id)
    )
    ORDER BY posted_at DESC, id DESC LIMIT 1
) AS latest
WHERE entry.alerts_on AND entry.added_at <= latest.posted_at + interval '1 hour'
"""


def _build_user_column() -> sa.Column[object]:
    user_key = sa.ForeignKey("account.id", ondelete="CASCADE")
    return sa.Column("user_id", sa.Uuid(), user_key, primary_key=True)


def upgrade() -> None:
    op.drop_constraint("alert_read_id_fkey", "alert")
    op.alter_column("alert", "read_id", new_column_name="id")
    op.alter_column("alert", "due_at", nullable=True)
    op.add_column("alert", sa.Column("event_id", sa.Uuid(), index=True))
    op.add_column("alert", sa.Column("major_market_ids", sa.ARRAY(sa.String())))
    op.add_column("alert", sa.Column("read_ids", sa.ARRAY(sa.Uuid())))
    op.add_column("alert", sa.Column("important_read_ids", sa.ARRAY(sa.Uuid())))
    op.add_column("alert", sa.Column("raised_at", sa.DateTime(timezone=True)))
    op.execute(CONVERT_ALERTS)
    for name in ("major_market_ids", "read_ids", "important_read_ids", "raised_at"):
        op.alter_column("alert", name, nullable=False)
    op.create_index("ix_alert_due", "alert", ["due_at"], postgresql_where="due_at IS NOT NULL")
    op.create_index(
        "ix_news_event_major",
        "news_event",
        ["major_at"],
        postgresql_where="major_at IS NOT NULL",
    )

    op.alter_column("alert_receipt", "read_id", new_column_name="alert_id")
    for table, name, default in (
        ("alert_receipt", "is_sent", "true"),
        ("bot_message", "is_silent", "false"),
    ):
        op.add_column(table, sa.Column(name, sa.Boolean(), nullable=False, server_default=default))
        op.alter_column(table, name, server_default=None)

    op.create_table(
        "last_alert",
        _build_user_column(),
        sa.Column("market_id", sa.String(), primary_key=True),
        sa.Column(
            "direction", postgresql.ENUM(name="direction", create_type=False), nullable=False
        ),
        sa.Column("raised_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.execute(FILL_LAST_ALERTS)
    op.create_table(
        "alert_preference",
        _build_user_column(),
        sa.Column(
            "level", sa.Enum("IMPORTANT", "EVERY_STRONG_READ", name="alertlevel"), nullable=False
        ),
        sa.Column("quiet_start", sa.Time()),
        sa.Column("quiet_end", sa.Time()),
        sa.Column("time_zone", sa.String()),
    )
    op.create_table("plan_upgrade", _build_user_column())


def downgrade() -> None:
    """Pending alerts are discarded, because the earlier table holds one read per row."""
    for table in ("plan_upgrade", "alert_preference", "last_alert"):
        op.drop_table(table)
    op.execute("DROP TYPE alertlevel")
    op.execute("DELETE FROM alert")
    op.drop_column("bot_message", "is_silent")
    op.drop_column("alert_receipt", "is_sent")
    op.alter_column("alert_receipt", "alert_id", new_column_name="read_id")
    op.drop_index("ix_news_event_major")
    op.drop_index("ix_alert_due")
    for name in ("event_id", "major_market_ids", "read_ids", "important_read_ids", "raised_at"):
        op.drop_column("alert", name)
    op.alter_column("alert", "due_at", nullable=False)
    op.alter_column("alert", "id", new_column_name="read_id")
    op.create_foreign_key(None, "alert", "read", ["read_id"], ["id"], ondelete="CASCADE")
