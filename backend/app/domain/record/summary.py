"""A desk's figures, read from the totals, so that their cost does not depend on the grade count."""

from collections import defaultdict
from collections.abc import Collection
from datetime import date, datetime, timedelta
from math import ceil
from typing import TypeVar

from sqlalchemy import Integer, func, select
from sqlmodel import Session, col

from app.domain.record.models import (
    DailyGradeTotal,
    Dimension,
    GradeCounts,
    GradeTotal,
    PendingGrade,
)
from app.domain.record.periods import Period, find_first_day, find_start_time, get_record_day
from app.domain.record.rules import (
    MIN_JUDGED_COUNT,
    STRENGTH_BANDS,
    calculate_wilson_interval,
    find_verdict,
)
from app.domain.record.schemas import (
    ChartBucket,
    DeskSummary,
    MarketStats,
    RateInterval,
    RecordBreakdown,
    RecordStats,
    StrengthStats,
)
from app.markets.catalog import get_catalog, list_desk_symbols
from app.markets.types import Desk
from app.scoring.types import Direction

MIN_BUCKET_COUNT = 7
MAX_BUCKET_COUNT = 30

Stats = TypeVar("Stats", bound=RecordStats)
# A group without grades maps to zero counts.
GroupCounts = defaultdict[tuple[Dimension, str], GradeCounts]


def load_desk_summary(session: Session, desk: Desk, period: Period, now: datetime) -> DeskSummary:
    first_day = find_first_day(period, now)
    counts = _load_group_counts(session, desk, [Dimension.OVERALL], first_day)
    return _build_stats(
        DeskSummary,
        counts[Dimension.OVERALL, ""],
        desk=desk,
        period=period,
        market_count=len(list_desk_symbols(desk)),
        pending_count=_count_pending_reads(session, desk, find_start_time(period, now)),
        min_judged_count=MIN_JUDGED_COUNT,
        chart=_load_chart(session, desk, first_day, get_record_day(now)),
    )


def load_breakdown(session: Session, desk: Desk, period: Period, now: datetime) -> RecordBreakdown:
    counts = _load_group_counts(session, desk, list(Dimension), find_first_day(period, now))
    by_market = [
        _build_stats(MarketStats, market_counts, symbol=symbol, name=get_catalog()[symbol].name)
        for (dimension, symbol), market_counts in counts.items()
        if dimension == Dimension.MARKET
    ]
    by_market.sort(
        key=lambda stats: (-(stats.hit_count + stats.miss_count + stats.flat_count), stats.symbol)
    )
    return RecordBreakdown(
        by_market=by_market,
        by_strength=[
            _build_stats(
                StrengthStats, counts[Dimension.STRENGTH, str(band.min_strength)], **band._asdict()
            )
            for band in STRENGTH_BANDS
        ],
        bullish=_build_stats(RecordStats, counts[Dimension.DIRECTION, Direction.BULL.name]),
        bearish=_build_stats(RecordStats, counts[Dimension.DIRECTION, Direction.BEAR.name]),
        market_open=_build_stats(RecordStats, counts[Dimension.MARKET_CLOSED, "false"]),
        market_closed=_build_stats(RecordStats, counts[Dimension.MARKET_CLOSED, "true"]),
        first_reads=_build_stats(RecordStats, counts[Dimension.REPEAT, "false"]),
        repeats=_build_stats(RecordStats, counts[Dimension.REPEAT, "true"]),
    )


def _build_stats(schema: type[Stats], counts: GradeCounts, **other_fields: object) -> Stats:
    judged_count = counts.hit_count + counts.miss_count
    graded_count = judged_count + counts.flat_count
    interval = None
    if judged_count:
        low, high = calculate_wilson_interval(counts.hit_count, judged_count)
        interval = RateInterval(low=low, high=high)
    return schema(
        hit_count=counts.hit_count,
        miss_count=counts.miss_count,
        flat_count=counts.flat_count,
        hit_rate=counts.hit_count / judged_count if judged_count else None,
        interval=interval,
        always_bullish_rate=counts.rise_count / judged_count if judged_count else None,
        average_move_pct=counts.directional_move_pct_sum / graded_count if graded_count else None,
        verdict=find_verdict(counts.hit_count, judged_count),
        **other_fields,
    )


def _load_group_counts(
    session: Session, desk: Desk, dimensions: Collection[Dimension], first_day: date | None
) -> GroupCounts:
    table = DailyGradeTotal if first_day else GradeTotal
    sums = [func.sum(getattr(table, name)).label(name) for name in GradeCounts.model_fields]
    query = (
        select(col(table.dimension), col(table.key), *sums)
        .where(col(table.desk) == desk, col(table.dimension).in_(dimensions))
        .group_by(col(table.dimension), col(table.key))
    )
    if first_day:
        query = query.where(col(DailyGradeTotal.day) >= first_day)
    counts: GroupCounts = defaultdict(GradeCounts)
    for row in session.connection().execute(query).mappings():
        counts[row["dimension"], row["key"]] = GradeCounts(**row)
    return counts


def _count_pending_reads(session: Session, desk: Desk, start_time: datetime | None) -> int:
    query = select(func.count()).where(col(PendingGrade.desk) == desk)
    if start_time:
        query = query.where(col(PendingGrade.posted_at) >= start_time)
    return session.connection().execute(query).scalar_one()


def _load_chart(
    session: Session, desk: Desk, first_day: date | None, today: date
) -> list[ChartBucket]:
    """Split the days before `today` into equal buckets, counted back from yesterday."""
    day = col(DailyGradeTotal.day)
    conditions = (
        col(DailyGradeTotal.desk) == desk,
        col(DailyGradeTotal.dimension) == Dimension.OVERALL,
    )
    connection = session.connection()
    first_day = first_day or connection.scalar(select(func.min(day)).where(*conditions)) or today
    day_count = max((today - first_day).days, MIN_BUCKET_COUNT)
    days_per_bucket = ceil(day_count / MAX_BUCKET_COUNT)
    yesterday = today - timedelta(days=1)

    # On the 25-hour day a read can be graded on the day of its posting: it joins yesterday's.
    bucket_index = (func.greatest(yesterday - day, 0, type_=Integer) // days_per_bucket).label(
        "bucket_index"
    )
    rows = connection.execute(
        select(
            bucket_index,
            func.sum(DailyGradeTotal.hit_count).label("hit_count"),
            func.sum(DailyGradeTotal.miss_count).label("miss_count"),
            func.sum(DailyGradeTotal.flat_count).label("flat_count"),
        )
        .where(*conditions, day >= first_day)
        .group_by(bucket_index)
    )
    counts_by_index = {row["bucket_index"]: GradeCounts(**row) for row in rows.mappings()}

    buckets = []
    for index in reversed(range(ceil(day_count / days_per_bucket))):
        counts = counts_by_index.get(index) or GradeCounts()
        last_day = yesterday - timedelta(days=index * days_per_bucket)
        buckets.append(
            ChartBucket(
                first_day=last_day - timedelta(days=days_per_bucket - 1),
                last_day=last_day,
                hit_count=counts.hit_count,
                miss_count=counts.miss_count,
                flat_count=counts.flat_count,
            )
        )
    return buckets
