"""Add the terms that group reports, and mark changes that a correction caused"""

import sqlalchemy as sa
from alembic import op

revision = "0009"
down_revision = "0008"


def upgrade() -> None:
    op.add_column(
        "headline",
        sa.Column("event_terms", sa.ARRAY(sa.String()), nullable=False, server_default="{}"),
    )
    op.add_column(
        "market_state",
        sa.Column("correction_ids", sa.ARRAY(sa.Uuid()), nullable=False, server_default="{}"),
    )
    op.add_column(
        "state_change",
        sa.Column("is_correction", sa.Boolean(), nullable=False, server_default="false"),
    )
    op.create_index("ix_news_event_subject", "news_event", ["subject", "first_published_at"])


def downgrade() -> None:
    op.drop_index("ix_news_event_subject")
    op.drop_column("state_change", "is_correction")
    op.drop_column("market_state", "correction_ids")
    op.drop_column("headline", "event_terms")
