"""Track the stocks of `{symbol}` feeds, and drop source_health.is_fetching"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    op.drop_column("source_health", "is_fetching")
    op.add_column("source_health", sa.Column("reached_symbols", sa.ARRAY(sa.String())))
    op.add_column(
        "source_health",
        sa.Column("symbol_request_times", postgresql.JSONB(), server_default="{}", nullable=False),
    )
