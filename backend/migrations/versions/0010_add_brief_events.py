"""Add a brief's events, and each section's previous lean and cause"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0010"
down_revision = "0009"

# Every note compares with the start of its brief, or with 4 hours before a desk note.
FILL_NOTES = """
UPDATE note SET
    cause = CAST(CASE WHEN headline_id IS NULL THEN 'EXPIRY' ELSE 'HEADLINE' END AS triggertype),
    previous_lean = coalesce(
        (
            SELECT lean FROM state_change
            WHERE market_id = note.market_id AND changed_at <= coalesce(
                (SELECT starts_at FROM brief WHERE id = note.brief_id),
                note.posted_at - interval '4 hours'
            )
            ORDER BY changed_at DESC, id DESC LIMIT 1
        ),
        'QUIET'
    )
"""


def upgrade() -> None:
    op.drop_index("ux_note_desk", "note")
    for name, type_name in (("previous_lean", "lean"), ("cause", "triggertype")):
        op.add_column("note", sa.Column(name, postgresql.ENUM(name=type_name, create_type=False)))
    op.execute(FILL_NOTES)
    op.alter_column("note", "previous_lean", nullable=False)
    op.alter_column("note", "cause", nullable=False)
    op.create_table(
        "brief_event",
        sa.Column(
            "brief_id", sa.Uuid(), sa.ForeignKey("brief.id", ondelete="CASCADE"), primary_key=True
        ),
        sa.Column("event_id", sa.Uuid(), sa.ForeignKey("news_event.id"), primary_key=True),
        sa.Column("market_id", sa.String(), sa.ForeignKey("market.id"), primary_key=True),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column(
            "direction", postgresql.ENUM(name="direction", create_type=False), nullable=False
        ),
        sa.Column("change_pct", sa.Float()),
    )


def downgrade() -> None:
    op.drop_table("brief_event")
    op.drop_column("note", "cause")
    op.drop_column("note", "previous_lean")
    op.create_index(
        "ux_note_desk",
        "note",
        ["market_id"],
        unique=True,
        postgresql_where=sa.text("kind = 'ANALYSIS'"),
    )
