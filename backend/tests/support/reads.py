"""Stores reads and grades directly, for tests that need many or specific ones."""

from datetime import timedelta
from decimal import Decimal

from app.domain.headlines.models import Headline
from app.domain.reads.models import Read, ReadKind, TriggerType
from app.domain.record.models import Grade
from app.domain.record.rules import find_grade_result
from app.domain.record.totals import store_grades
from app.markets.catalog import get_catalog
from app.scoring.types import Direction
from tests.support.scenario import START_TIME

DAY = timedelta(days=1)


def store_read(session, symbol="AAPL", posted_at=START_TIME - 2 * DAY, **fields):
    """Store a bullish strong read at a price of 100, with `fields` replaced. The caller commits."""
    title = fields.pop("title", "A sample headline")
    headline = Headline(
        title=title,
        source="Sample Wire",
        url="https://news.example/sample",
        published_at=posted_at,
        fetched_at=posted_at,
    )
    session.add(headline)
    session.flush()
    defaults = {
        "market_id": symbol,
        "desk": get_catalog()[symbol].desk,
        "kind": ReadKind.STRONG,
        "direction": Direction.BULL,
        "strength": 60,
        "net_weight": 100,
        "total_weight": 60,
        "trigger_type": TriggerType.HEADLINE,
        "headline_id": headline.id,
        "title": title,
        "price_at_read": Decimal(100),
        "price_quoted_at": posted_at,
        "target_move_pct": Decimal(1),
        "posted_at": posted_at,
    }
    read = Read(**defaults | fields)
    session.add(read)
    session.flush()
    return read


def store_graded_read(session, move_pct, was_market_closed_at_24h=False, **read_fields):
    """Store and commit a read whose price moved by `move_pct`."""
    read = store_read(session, **read_fields)
    move_pct = Decimal(str(move_pct))
    grade = Grade(
        read_id=read.id,
        desk=read.desk,
        market_id=read.market_id,
        posted_at=read.posted_at,
        price_at_24h=100 + move_pct,
        price_quoted_at=read.posted_at + DAY,
        move_pct=move_pct,
        result=find_grade_result(read.direction, move_pct),
        was_market_closed_at_24h=was_market_closed_at_24h,
        graded_at=read.posted_at + DAY,
    )
    store_grades(session, [grade])
    session.commit()
    return read
