"""Drop the trigger that maintained the record's totals"""

from alembic import context, op

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.execute("DROP FUNCTION count_new_grades CASCADE")


def downgrade() -> None:
    original = context.script.get_revision("0002").module
    additions = ", ".join(
        f"{name} = total.{name} + excluded.{name}" for name in original.TOTAL_COLUMNS
    )
    op.execute(original.COUNT_NEW_GRADES.format(additions=additions))
