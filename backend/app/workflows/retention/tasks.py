"""Thins and deletes old quotes and state changes, except the evidence of strong reads."""

from datetime import timedelta

from sqlalchemy import text

from app.domain.reads.rules import READ_LIFETIME
from app.services.container import Services
from app.services.task_queue import MAINTENANCE_QUEUE
from app.services.tasks import Schedule

# Every quote stays this long; after that, the last one of each hour.
FULL_RESOLUTION_DURATION = timedelta(days=7)
# Longer than the lookback of the mean daily move.
RETENTION_DURATION = timedelta(days=45)
# Older rows are evidence that earlier runs kept, so skipping them keeps each run's work constant.
SCAN_DURATION = timedelta(days=135)

# A quote is in force from `quoted_at` until `next_quoted_at`. The newest one before the cutoff
# has no successor here, so it always stays.
_PRUNE_QUOTES_STATEMENT = text("""
    DELETE FROM price_quote USING (
        SELECT series.* FROM market, LATERAL (
            SELECT market_id, quoted_at, lead(quoted_at) OVER (ORDER BY quoted_at) AS next_quoted_at
            FROM price_quote
            WHERE market_id = market.id AND quoted_at BETWEEN :scan_start AND :thinning_cutoff
        ) AS series
    ) AS old
    WHERE price_quote.market_id = old.market_id AND price_quote.quoted_at = old.quoted_at
        AND (
            -- Not in force at a full hour.
            old.next_quoted_at
                <= date_trunc('hour', old.quoted_at - interval '1 microsecond') + interval '1 hour'
            -- Expired, and outside the 24 hours of every strong read.
            OR old.next_quoted_at < :expiry_cutoff AND NOT EXISTS (
                SELECT FROM read WHERE market_id = old.market_id AND kind = 'STRONG'
                    AND posted_at >= old.quoted_at - :lifetime
                    AND posted_at < greatest(old.next_quoted_at, old.quoted_at + interval '1 hour')
            )
        )
        -- A grade copies the prices that it uses; until then, the read keeps all of its quotes.
        AND NOT EXISTS (
            SELECT FROM pending_grade JOIN read ON read.id = pending_grade.read_id
            WHERE read.market_id = old.market_id AND read.kind = 'STRONG'
                AND read.posted_at >= old.quoted_at - :lifetime
                AND read.posted_at < old.next_quoted_at
        )
""")
# The last change before the cutoff stays, because it may still be the market's state.
_PRUNE_STATE_CHANGES_STATEMENT = text("""
    DELETE FROM state_change WHERE id IN (
        SELECT old.id FROM market, LATERAL (
            SELECT id, changed_at FROM state_change
            WHERE market_id = market.id AND changed_at BETWEEN :scan_start AND :expiry_cutoff
            ORDER BY changed_at DESC, id DESC OFFSET 1
        ) AS old
        WHERE NOT EXISTS (
            SELECT FROM read
            WHERE market_id = market.id AND kind = 'STRONG' AND posted_at = old.changed_at
        )
    )
""")


def prune_history(services: Services) -> None:
    now = services.clock.now()
    parameters = {
        "scan_start": now - SCAN_DURATION,
        "expiry_cutoff": now - RETENTION_DURATION,
        "thinning_cutoff": now - FULL_RESOLUTION_DURATION,
        "lifetime": READ_LIFETIME,
    }
    with services.engine.begin() as connection:
        connection.execute(_PRUNE_QUOTES_STATEMENT, parameters)
        connection.execute(_PRUNE_STATE_CHANGES_STATEMENT, parameters)


SCHEDULES = [Schedule(prune_history, timedelta(hours=1), MAINTENANCE_QUEUE)]
