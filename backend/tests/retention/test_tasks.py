from datetime import timedelta
from decimal import Decimal

from sqlmodel import select

from app.domain.market_state.models import StateChange
from app.domain.prices.models import PriceQuote
from app.domain.prices.quotes import Quote
from app.workflows.retention.tasks import prune_history
from dev.scenario import store_quotes
from tests.support.scenario import START_TIME

FIRST_HOUR = START_TIME.replace(minute=0)


def store_series(session, minutes):
    times = (FIRST_HOUR + timedelta(minutes=minute) for minute in minutes)
    store_quotes(session, [Quote("BTCUSD", time, Decimal(100), 600) for time in times])
    session.commit()


def prune_after(scenario, days):
    scenario.advance_time(run_tasks=False, days=days)
    prune_history(scenario.services)


def list_minutes(session):
    times = session.exec(select(PriceQuote.quoted_at).order_by(PriceQuote.quoted_at))
    return [(time - FIRST_HOUR) // timedelta(minutes=1) for time in times]


def test_recent_quotes_all_stay(scenario, session):
    store_series(session, [0, 10, 20])
    prune_after(scenario, days=6)
    assert list_minutes(session) == [0, 10, 20]


def test_quotes_older_than_a_week_are_thinned_to_hourly(scenario, session):
    store_series(session, [0, 10, 60, 70, 110, 130, 140])
    prune_after(scenario, days=8)
    assert list_minutes(session) == [0, 60, 110, 140]


def test_expired_quotes_are_deleted_except_the_latest(scenario, session):
    store_series(session, [0, 60, 120])
    prune_after(scenario, days=46)
    assert list_minutes(session) == [120]


def test_graded_read_keeps_its_hourly_price_path(scenario, session):
    store_series(session, range(-120, 30 * 60, 10))
    scenario.add_headline("BTCUSD")
    scenario.advance_time(hours=24)
    prune_after(scenario, days=50)
    assert list_minutes(session)[:-1] == list(range(0, 25 * 60, 60))


def test_pending_read_keeps_every_quote_of_its_day(scenario, session):
    store_series(session, [-60, 10, 20, 30, 2000])
    scenario.add_headline("BTCUSD")
    prune_after(scenario, days=50)
    assert list_minutes(session) == [10, 20, 30, 2000]


def test_state_changes_expire_except_the_latest_and_those_of_strong_reads(scenario, session):
    for strength in (60, 10, 20):
        scenario.add_headline("BTCUSD", strength=strength)
        scenario.advance_time(run_tasks=False, minutes=1)
    prune_after(scenario, days=46)
    strengths = session.exec(select(StateChange.strength).order_by(StateChange.changed_at)).all()
    assert strengths == [60, 90]
