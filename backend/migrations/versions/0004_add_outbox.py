"""Replace the announcement flags with an outbox"""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"

# A graded read can still be superseded. The foreign key refuses its deletion.
PROTECT_GRADED_READ = """
CREATE OR REPLACE TRIGGER protect_graded_read AFTER UPDATE ON read FOR EACH ROW
    WHEN (
        OLD.kind = 'STRONG'
        AND to_jsonb(OLD) - '{columns}'::text[] <> to_jsonb(NEW) - '{columns}'::text[]
    )
    EXECUTE FUNCTION refuse_graded_read_change('id')
"""


def upgrade() -> None:
    op.create_table(
        "outbox_message",
        sa.Column("id", sa.BigInteger(), sa.Identity(), primary_key=True),
        sa.Column("topic", sa.String(), nullable=False),
        sa.Column("payload", sa.String()),
        sa.Column("locked_read_id", sa.Uuid(), sa.ForeignKey("read.id", ondelete="CASCADE")),
    )
    op.create_index(
        "ix_outbox_message_ready",
        "outbox_message",
        ["topic"],
        postgresql_where=sa.text("payload IS NOT NULL"),
    )
    op.execute("""
        INSERT INTO outbox_message (topic, locked_read_id)
        SELECT 'market:' || market_id || ':' || 'free', id FROM read WHERE is_unlock_pending
    """)
    op.drop_column("read", "is_unlock_pending")
    op.execute(PROTECT_GRADED_READ.format(columns="{superseded_at,superseded_by_id}"))

    op.drop_column("market_state", "is_announcement_pending")
    op.alter_column(
        "market_state",
        "announced_status",
        new_column_name="status_flags",
        type_=sa.ARRAY(sa.String()),
        postgresql_using="string_to_array(coalesce(announced_status, ''), ',')",
        nullable=False,
    )


def downgrade() -> None:
    op.alter_column("market_state", "status_flags", nullable=True)
    op.alter_column(
        "market_state",
        "status_flags",
        new_column_name="announced_status",
        type_=sa.String(),
        postgresql_using="array_to_string(status_flags, ',')",
    )
    for table, column in [
        ("market_state", "is_announcement_pending"),
        ("read", "is_unlock_pending"),
    ]:
        op.add_column(table, sa.Column(column, sa.Boolean(), nullable=False, server_default="f"))
    columns = "{superseded_at,superseded_by_id,is_unlock_pending}"
    op.execute(PROTECT_GRADED_READ.format(columns=columns))
    op.execute("""
        UPDATE read SET is_unlock_pending = true
        WHERE id IN (SELECT locked_read_id FROM outbox_message)
    """)
    op.create_index(
        "ix_read_unlock_pending", "read", ["desk"], postgresql_where=sa.text("is_unlock_pending")
    )
    op.drop_table("outbox_message")
