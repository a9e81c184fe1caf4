from datetime import UTC, datetime, timedelta
from decimal import Decimal
from types import SimpleNamespace

import pytest

from app.domain.market_state.expiry import list_expiries
from app.markets.catalog import get_catalog
from app.scoring.types import Direction

# 10:00 in New York.
FRIDAY = datetime(2027, 1, 15, 15, tzinfo=UTC)
PAUSE_END = datetime(2027, 1, 17, 22, tzinfo=UTC)
DAY = timedelta(days=1)
HOUR = timedelta(hours=1)
WINDOW = [
    SimpleNamespace(published_at=FRIDAY, direction=Direction.BULL, weight=Decimal(80)),
    SimpleNamespace(published_at=FRIDAY + 5 * HOUR, direction=Direction.BEAR, weight=Decimal(30)),
]


@pytest.mark.parametrize(
    ("symbol", "expected"),
    [
        ("XAUUSD", [(PAUSE_END, "quiet")]),
        ("AAPL", [(FRIDAY + DAY, "bearish"), (FRIDAY + DAY + 5 * HOUR, "quiet")]),
    ],
)
def test_only_a_paused_desk_delays_expiries(symbol, expected):
    expiries = list_expiries(get_catalog()[symbol], WINDOW)
    assert [(expiry.time, expiry.remaining_balance.lean) for expiry in expiries] == expected
