"""Pages through the users who have an alert's markets on their board, and records what they got."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass, field
from datetime import datetime
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import Row, text
from sqlmodel import Session

from app.core.database import encode_uuid_array
from app.delivery.alerts.major_events import MAX_ALERT_LEAD, MAX_REPORT_AGE
from app.delivery.alerts.models import Alert, AlertLevel
from app.delivery.alerts.preferences import is_quiet_time
from app.domain.accounts.plans import PLAN_LIMITS, Plan, get_current_plan
from app.domain.market_state.window import WINDOW_DURATION
from app.scoring.types import Direction

_NEXT_USERS_QUERY = text("""
    SELECT DISTINCT entry.user_id
    FROM unnest(CAST(:market_ids AS text[])) AS market (id), LATERAL (
        SELECT user_id FROM board_entry WHERE market_id = market.id AND user_id > :last_user_id
        ORDER BY user_id LIMIT :limit
    ) AS entry
    ORDER BY entry.user_id LIMIT :limit
""")
# An account deleted before this batch commits would fail its receipt's foreign key.
_USERS_QUERY = text("""
    SELECT account.id, account.plan, account.plan_expires_at,
        preference.level, preference.quiet_start, preference.quiet_end, preference.time_zone,
        EXISTS (
            SELECT FROM alert_receipt
            WHERE alert_id = ANY (CAST(:event_alert_ids AS uuid[])) AND user_id = account.id
                AND is_sent
        ) AS has_event_alert
    FROM account LEFT JOIN alert_preference AS preference ON preference.user_id = account.id
    WHERE account.id = ANY (CAST(:user_ids AS uuid[])) AND NOT EXISTS (
        SELECT FROM alert_receipt WHERE alert_id = :alert_id AND user_id = account.id
            AND user_id = ANY (CAST(:user_ids AS uuid[]))
    )
    ORDER BY account.id FOR KEY SHARE OF account
""")
_EVENT_ALERTS_QUERY = text("""
    SELECT alert.id FROM alert JOIN news_event AS event ON event.id = event_id
    WHERE event_id = :event_id AND alert.id <> :alert_id
        AND raised_at >= :start
        AND (subject IS NULL OR raised_at >= first_published_at - :max_alert_lead)
""")
_ENTRIES_QUERY = text("""
    SELECT user_id, market_id, position, added_at, standing.*
    FROM board_entry LEFT JOIN LATERAL (
        SELECT direction, raised_at, collapse_id FROM last_alert
        WHERE user_id = board_entry.user_id AND market_id = board_entry.market_id
            AND expires_at > :raised_at AND direction <> 'NEUTRAL'
        LIMIT 1
    ) AS standing ON true
    WHERE user_id = ANY (CAST(:user_ids AS uuid[])) AND market_id = ANY (:market_ids)
        AND alerts_on
""")
_ADD_RECEIPTS_STATEMENT = text("""
    INSERT INTO alert_receipt (alert_id, user_id, is_sent)
    SELECT :alert_id, * FROM unnest(CAST(:user_ids AS uuid[]), CAST(:sent_flags AS boolean[]))
""")
_STORE_DIRECTIONS_STATEMENT = text("""
    INSERT INTO last_alert (user_id, market_id, direction, raised_at, expires_at, collapse_id)
    SELECT unnest(CAST(:user_ids AS uuid[])), :market_id, CAST(:direction AS direction),
        :raised_at, :expires_at, :collapse_id
    ON CONFLICT (user_id, market_id)
    DO UPDATE SET direction = excluded.direction, raised_at = excluded.raised_at,
        expires_at = excluded.expires_at, collapse_id = excluded.collapse_id
""")


class StandingAlert(NamedTuple):
    """A user's last alert of a market's lean, while a read can still reverse it."""

    direction: Direction
    raised_at: datetime
    collapse_id: UUID


@dataclass(slots=True)
class Recipient:
    user_id: UUID
    plan: Plan
    level: AlertLevel
    is_quiet: bool
    # A recent alert of the same event was sent.
    has_event_alert: bool
    # The subscribed markets, each with its standing alert if it has one.
    standing_alerts: dict[str, StandingAlert | None] = field(default_factory=dict)


def list_next_user_ids(
    session: Session, market_ids: Collection[str], last_user_id: UUID | None, limit: int
) -> list[UUID]:
    """Return the next `limit` users with any of `market_ids` on their board, in id order."""
    parameters = {
        "market_ids": list(market_ids),
        "last_user_id": last_user_id or UUID(int=0),
        "limit": limit,
    }
    return list(session.connection().scalars(_NEXT_USERS_QUERY, parameters).all())


def load_recipients(
    session: Session,
    alert: Alert,
    market_ids: Collection[str],
    user_ids: list[UUID],
    now: datetime,
    *,
    has_upgraded: bool = False,
) -> list[Recipient]:
    """Return those of `user_ids` whom `alert` has not handled, in id order.

    A market is subscribed when it is active, has alerts on, and was pinned by the time that the
    plan could see the alert. For a user who `has_upgraded`, that time is now.
    """
    connection = session.connection()
    # An event is announced once, but a read that it leads hours later may alert again.
    lookback = WINDOW_DURATION if alert.major_market_ids else MAX_REPORT_AGE
    alert_keys = {
        "alert_id": alert.id,
        "event_id": alert.event_id,
        "start": alert.raised_at - lookback,
        "max_alert_lead": MAX_ALERT_LEAD,
    }
    parameters = {
        "alert_id": alert.id,
        "event_alert_ids": list(connection.scalars(_EVENT_ALERTS_QUERY, alert_keys)),
        "raised_at": alert.raised_at,
        "user_ids": encode_uuid_array(user_ids),
        "market_ids": list(market_ids),
    }
    recipients = {
        row.id: _build_recipient(row, now)
        for row in connection.execute(_USERS_QUERY, parameters).all()
    }
    for entry in connection.execute(_ENTRIES_QUERY, parameters).all():
        if (recipient := recipients.get(entry.user_id)) is None:
            continue
        limits = PLAN_LIMITS[recipient.plan]
        visible_at = now if has_upgraded else alert.raised_at + limits.strong_read_delay
        if entry.position < limits.board_limit and entry.added_at <= visible_at:
            recipient.standing_alerts[entry.market_id] = entry.direction and StandingAlert(
                Direction[entry.direction], entry.raised_at, entry.collapse_id
            )
    return list(recipients.values())


def _build_recipient(row: Row[Any], now: datetime) -> Recipient:
    return Recipient(
        user_id=row.id,
        plan=get_current_plan(Plan[row.plan], row.plan_expires_at, now),
        level=AlertLevel[row.level] if row.level else AlertLevel.IMPORTANT,
        is_quiet=is_quiet_time(row, now),
        has_event_alert=row.has_event_alert,
    )


def add_receipts(session: Session, alert_id: UUID, sent_flags: dict[UUID, bool]) -> None:
    if sent_flags:
        parameters = {
            "user_ids": encode_uuid_array(sent_flags),
            "sent_flags": list(sent_flags.values()),
        }
        session.connection().execute(_ADD_RECEIPTS_STATEMENT, parameters | {"alert_id": alert_id})


def store_last_direction(
    session: Session,
    alert: Alert,
    user_ids: Sequence[UUID],
    market_id: str,
    direction: Direction,
    expires_at: datetime,
) -> None:
    parameters = {
        "user_ids": encode_uuid_array(user_ids),
        "market_id": market_id,
        "direction": direction.name,
        "expires_at": expires_at,
        "collapse_id": alert.collapse_id,
        "raised_at": alert.raised_at,
    }
    session.connection().execute(_STORE_DIRECTIONS_STATEMENT, parameters)
