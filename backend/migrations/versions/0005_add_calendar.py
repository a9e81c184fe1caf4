"""Add calendar entries"""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.create_table(
        "calendar_entry",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column(
            "source_name", sa.String(), sa.ForeignKey("source_health.name", ondelete="CASCADE")
        ),
        sa.Column("scheduled_at", sa.DateTime(timezone=True), nullable=False, index=True),
        sa.Column("currency", sa.String()),
        sa.Column("market_ids", sa.ARRAY(sa.String()), nullable=False),
        sa.Column("title", sa.String(), nullable=False),
        sa.Column("release_key", sa.String(), nullable=False),
        sa.Column("subject", sa.String()),
        sa.Column(
            "impact", sa.Enum("LOW", "MEDIUM", "HOLIDAY", "HIGH", name="impact"), nullable=False
        ),
        sa.Column("forecast", sa.String()),
        sa.Column("previous", sa.String()),
        sa.Column("actual", sa.String()),
    )


def downgrade() -> None:
    op.drop_table("calendar_entry")
    op.execute("DROP TYPE impact")
