"""Mark the jumps that may be splits"""

import sqlalchemy as sa
from alembic import op

revision = "0012"
down_revision = "0011"


def upgrade() -> None:
    op.add_column(
        "stock_split",
        sa.Column("is_suspected", sa.Boolean(), server_default=sa.false(), nullable=False),
    )
