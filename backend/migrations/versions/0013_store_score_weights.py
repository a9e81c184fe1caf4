"""Store each score's weight"""

from alembic import op

revision = "0013"
down_revision = "0012"


def upgrade() -> None:
    op.execute("ALTER TABLE headline_score ADD COLUMN weight numeric")
    # USING rewrites the table once, where UPDATE would leave a dead copy of every row.
    op.execute("""
        ALTER TABLE headline_score
        ALTER weight TYPE numeric USING strength * CAST(CAST(relevance AS text) AS numeric),
        ALTER weight SET NOT NULL
    """)
