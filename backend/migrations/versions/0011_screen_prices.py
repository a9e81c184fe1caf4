"""Hold unconfirmed quotes, record futures rolls, and log where prices arrive"""

import sqlalchemy as sa
from alembic import op

revision = "0011"
down_revision = "0010"

TIMESTAMP = sa.DateTime(timezone=True)
ADD_PENDING_GRADE = """
CREATE OR REPLACE FUNCTION add_pending_grade() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO pending_grade (read_id, desk, posted_at, is_price_missing)
    VALUES (NEW.id, NEW.desk, NEW.posted_at, NEW.price_at_read IS NULL);
    RETURN NULL;
END $$
"""


def upgrade() -> None:
    op.create_table(
        "held_quote",
        sa.Column("market_id", sa.String(), sa.ForeignKey("market.id"), primary_key=True),
        sa.Column("quoted_at", TIMESTAMP, primary_key=True),
        sa.Column("price", sa.Numeric(), nullable=False),
        sa.Column("interval_seconds", sa.Integer(), nullable=False),
        sa.Column("confirmed_until", TIMESTAMP),
    )
    op.create_table(
        "price_update",
        sa.Column("id", sa.BigInteger(), primary_key=True),
        sa.Column("market_id", sa.String(), nullable=False),
        sa.Column("starts_at", TIMESTAMP, nullable=False),
    )
    # The first sweep prices the unpriced reads that stored quotes cover.
    op.execute("""
        INSERT INTO price_update (market_id, starts_at)
        SELECT market_id, min(posted_at) FROM read WHERE price_at_read IS NULL GROUP BY market_id
    """)
    op.add_column("price_gap", sa.Column("split_check_until", TIMESTAMP))
    op.add_column("stock_split", sa.Column("contract", sa.String()))
    op.add_column(
        "pending_grade",
        sa.Column("is_price_missing", sa.Boolean(), server_default=sa.false(), nullable=False),
    )
    op.execute(ADD_PENDING_GRADE)
    op.execute("""
        UPDATE pending_grade SET is_price_missing = true
        FROM read WHERE read.id = read_id AND price_at_read IS NULL
    """)
    op.create_index(
        "ix_pending_grade_due",
        "pending_grade",
        ["desk", "posted_at", "read_id"],
        postgresql_where=sa.text("NOT is_price_missing"),
    )
    op.drop_index("ix_read_unpriced", "read")
    op.create_index(
        "ix_read_unpriced",
        "read",
        ["market_id", "posted_at"],
        postgresql_where=sa.text("price_at_read IS NULL"),
    )
