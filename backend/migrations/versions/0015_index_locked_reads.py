"""Index the outbox's locked reads"""

import sqlalchemy as sa
from alembic import op

revision = "0015"
down_revision = "0014"


def upgrade() -> None:
    op.create_index(
        "ix_outbox_message_locked",
        "outbox_message",
        ["locked_read_id"],
        postgresql_where=sa.text("locked_read_id IS NOT NULL"),
    )
