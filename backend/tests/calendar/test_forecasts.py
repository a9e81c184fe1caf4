from datetime import timedelta

import pytest
from sqlmodel import select

from app.domain.headlines.items import build_news_item
from app.domain.headlines.models import HeadlineScore
from app.scoring.types import Direction
from app.workflows.ingest.news import ingest_items


@pytest.fixture
def score_report(calendar, session):
    """Return the direction on `symbol` of a title that is published at the entries' time."""

    def get_direction(title, symbol, entries):
        calendar.poll(entries)
        clock = calendar.services.clock
        clock.fix_time(clock.now() + timedelta(hours=2))
        item = build_news_item(title, "Wire", "https://news.example/1", clock.now())
        ingest_items(calendar.services, [item])
        query = select(HeadlineScore.direction).where(HeadlineScore.market_id == symbol)
        return session.exec(query).one()

    return get_direction


def test_hold_against_a_forecast_rise_weighs_on_the_currency(calendar, score_report):
    entry = calendar.build_entry("Official Bank Rate", "GBP", forecast="4.25%", previous="4.00%")

    assert score_report("Bank of England holds rates at 4%", "GBPUSD", [entry]) == Direction.BEAR


def test_figure_is_compared_with_the_forecast_of_its_own_measure(calendar, score_report):
    entries = [
        calendar.build_entry("CPI m/m", "GBP", forecast="0.3%"),
        calendar.build_entry("Core CPI y/y", "GBP", forecast="3.3%"),
        calendar.build_entry("CPI y/y", "GBP", forecast="3.6%"),
    ]

    assert score_report("UK inflation jumps to 3.4%", "GBPUSD", entries) == Direction.BEAR
