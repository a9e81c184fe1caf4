"""Store which notification an alert is on the device, and until when it can be reversed"""

import sqlalchemy as sa
from alembic import op

revision = "0014"
down_revision = "0013"

# An earlier alert's collapse id is unknown, so its retraction is a separate notification.
FILL_LAST_ALERTS = """
UPDATE last_alert SET collapse_id = gen_random_uuid(), expires_at = raised_at + interval '30 hours'
"""


def upgrade() -> None:
    op.add_column("last_alert", sa.Column("collapse_id", sa.Uuid()))
    op.add_column("last_alert", sa.Column("expires_at", sa.DateTime(timezone=True)))
    op.execute(FILL_LAST_ALERTS)
    for column in ("collapse_id", "expires_at"):
        op.alter_column("last_alert", column, nullable=False)
