"""Add events, with one for each stored headline, and the correction trigger"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0003"
down_revision = "0002"

FILL_EVENTS = """
INSERT INTO news_event (
    id, kind, headline_id, title, first_published_at, report_count, publishers, is_withdrawn
)
SELECT
    id, 'OTHER', id, title, published_at, source_count, array_prepend(source, other_sources),
    corrected_by_id IS NOT NULL
FROM headline;

INSERT INTO event_market (
    event_id, market_id, first_published_at, direction, weight, driver, relevance
)
SELECT headline_id, market_id, published_at, direction, strength * relevance, driver, relevance
FROM headline_score;
"""


def upgrade() -> None:
    op.execute("ALTER TYPE triggertype ADD VALUE IF NOT EXISTS 'CORRECTION'")
    op.add_column("headline", sa.Column("event_id", sa.Uuid()))
    op.execute("UPDATE headline SET event_id = id")
    op.alter_column("headline", "event_id", nullable=False)
    op.create_index("ix_headline_event_id", "headline", ["event_id"])
    op.create_table(
        "news_event",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column(
            "kind",
            sa.Enum("RATE_DECISION", "DATA_RELEASE", "EARNINGS", "OTHER", name="eventkind"),
            nullable=False,
        ),
        sa.Column("subject", sa.String()),
        sa.Column("headline_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.String(), nullable=False),
        sa.Column("first_published_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("major_at", sa.DateTime(timezone=True)),
        sa.Column("report_count", sa.Integer(), nullable=False),
        sa.Column("publishers", sa.ARRAY(sa.String()), nullable=False),
        sa.Column("is_withdrawn", sa.Boolean(), nullable=False),
    )
    op.create_table(
        "event_market",
        sa.Column("event_id", sa.Uuid(), sa.ForeignKey("news_event.id"), primary_key=True),
        sa.Column("market_id", sa.String(), sa.ForeignKey("market.id"), primary_key=True),
        sa.Column("first_published_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "direction", postgresql.ENUM(name="direction", create_type=False), nullable=False
        ),
        sa.Column("weight", sa.Float(), nullable=False),
        sa.Column("driver", sa.String()),
        sa.Column("relevance", sa.Float(), nullable=False),
    )
    op.execute(FILL_EVENTS)
    op.create_index(
        "ix_event_market_history", "event_market", ["market_id", "first_published_at", "event_id"]
    )


def downgrade() -> None:
    op.drop_table("event_market")
    op.drop_table("news_event")
    op.execute("DROP TYPE eventkind")
    op.drop_column("headline", "event_id")
