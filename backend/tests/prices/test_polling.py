from datetime import UTC, datetime, timedelta
from decimal import Decimal

from sqlmodel import select
from typer.testing import CliRunner

from app.cli import create_cli
from app.domain.prices.models import PriceGap, PriceQuote
from app.domain.prices.moves import calculate_mean_daily_moves
from app.domain.prices.staleness import find_usable_quotes
from tests.prices.exchange import SPLIT
from tests.support.scenario import START_TIME
from tests.support.sources import Reply, load_health

CLOSE_TIME = datetime(2027, 1, 12, 21, tzinfo=UTC)
EVENING_TIME = CLOSE_TIME + timedelta(hours=2)
NEXT_DAY_TIME = START_TIME + timedelta(days=1)


def list_prices(session):
    return session.exec(select(PriceQuote.price).order_by(PriceQuote.quoted_at)).all()


def find_usable_price(session, time):
    [quote] = find_usable_quotes(session, [("AAPL", time)])
    return quote and quote.price


def test_quote_reaches_the_board(exchange, scenario, client):
    user = scenario.create_user(pins=["AAPL"])
    exchange.poll(START_TIME, 250)
    assert client.get("/board", headers=user.headers).json()["entries"][0]["price"] == 250


def test_failing_symbol_does_not_affect_the_others(exchange, services, session):
    exchange.poll(START_TIME, 250, symbols=["MSFT", "AAPL"])
    health = load_health(services, "Quotes")
    assert list_prices(session) == [250]
    assert (health.failure_count, health.last_error) == (0, "1 markets failed; MSFT: HTTP 404")


def test_html_with_status_200_is_a_failure(exchange, services, source_server):
    source_server.replies["/latest/AAPL"] = Reply(b"<html>Checking your browser</html>")
    exchange.poll(START_TIME)
    assert load_health(services, "Quotes").last_error == "response is not JSON"


def test_rate_limit_ends_the_poll(exchange, source_server):
    source_server.replies["/latest/MSFT"] = Reply(status=429)
    exchange.poll(START_TIME, 250, symbols=["MSFT", "AAPL"])
    assert len(source_server.requests) == 1


def test_first_start_loads_daily_closes(exchange, session):
    opens = [START_TIME.replace(minute=0) - timedelta(days=offset) for offset in range(34, 5, -1)]
    weekday_opens = [time for time in opens if time.weekday() < 5]
    exchange.set_prices(
        "daily", {time: 100 + index % 2 for index, time in enumerate(weekday_opens)}
    )
    exchange.poll(START_TIME, 100)
    assert 0.5 < calculate_mean_daily_moves(session, ["AAPL"], START_TIME)["AAPL"] <= 1


def test_regular_poll_requests_no_history(exchange, source_server):
    exchange.poll(START_TIME, 250)
    source_server.requests.clear()
    exchange.poll(START_TIME + timedelta(minutes=1), 251)
    assert len(source_server.requests) == 1


def test_read_posted_in_an_outage_is_priced_from_history(exchange, scenario):
    exchange.poll(START_TIME, 250)
    scenario.advance_time(run_tasks=False, hours=1)
    scenario.add_headline("AAPL")
    assert scenario.list_reads("AAPL")[0].price_at_read is None
    exchange.set_prices("history", {scenario.now - timedelta(minutes=1): 252})
    exchange.poll(START_TIME + timedelta(hours=3), 255)
    assert scenario.list_reads("AAPL")[0].price_at_read == 252


def test_failed_backfill_is_retried(exchange, session, source_server):
    exchange.poll(START_TIME, 250)
    source_server.replies["/history/AAPL"] = Reply(status=500)
    exchange.poll(START_TIME + timedelta(minutes=60), 255)
    exchange.set_prices("history", {START_TIME + timedelta(minutes=30): 252})
    exchange.poll(START_TIME + timedelta(minutes=65), 256)
    assert list_prices(session) == [250, 252, 255, 256]
    assert session.exec(select(PriceGap)).all() == []


def test_history_never_changes_a_stored_price(exchange, session):
    exchange.poll(START_TIME, 250)
    exchange.set_prices("history", {START_TIME: 249})
    exchange.poll(START_TIME + timedelta(hours=1), 255)
    assert list_prices(session) == [250, 255]


def test_outage_over_the_close_gives_no_price_until_history_arrives(exchange, session):
    exchange.poll(START_TIME, 250)
    exchange.set_prices("history", {CLOSE_TIME: 260})
    assert find_usable_price(session, EVENING_TIME) is None
    exchange.poll(NEXT_DAY_TIME, 261)
    assert find_usable_price(session, EVENING_TIME) == 260


def test_recovery_on_the_next_day_does_not_confirm_the_old_quote(exchange, session):
    exchange.poll(START_TIME, 250)
    exchange.poll(NEXT_DAY_TIME, 261)
    assert find_usable_price(session, EVENING_TIME) is None


def test_last_trade_before_a_halt_counts_once_history_confirms_it(exchange, session):
    exchange.poll(START_TIME, 250)
    exchange.set_prices("history", {START_TIME: 250, NEXT_DAY_TIME: 251})
    exchange.poll(NEXT_DAY_TIME, 251)
    assert find_usable_price(session, EVENING_TIME) == 250


def test_repeated_timestamp_is_not_taken_for_the_close(exchange, session):
    exchange.poll(START_TIME, 250)
    exchange.poll(EVENING_TIME)
    assert find_usable_price(session, EVENING_TIME) is None


def test_quote_without_a_source_is_usable_whenever_the_market_is_closed(scenario, session):
    scenario.add_price("AAPL", 250)
    assert find_usable_price(session, EVENING_TIME) == 250


def test_back_adjusted_history_is_restored_to_traded_prices(exchange, session):
    exchange.poll(START_TIME, 250)
    exchange.set_prices("history", {START_TIME: 25, CLOSE_TIME: 26, NEXT_DAY_TIME: 27}, [SPLIT])
    exchange.poll(NEXT_DAY_TIME, 27)
    assert list_prices(session) == [250, 260, 27]


def test_unreported_split_holds_prices_until_the_operator_records_it(
    exchange, services, session, settings
):
    exchange.poll(START_TIME, 250)
    exchange.set_prices("history", {START_TIME: 25, CLOSE_TIME: 26})
    exchange.poll(NEXT_DAY_TIME, 27)
    assert list_prices(session) == [250]
    assert "record the split" in load_health(services, "Quotes").last_error

    arguments = ["split", "AAPL", "2027-01-13", "10"]
    assert (
        CliRunner()
        .invoke(create_cli(), arguments, env={"DATABASE_URL": settings.database_url})
        .exit_code
        == 0
    )
    exchange.poll(NEXT_DAY_TIME + timedelta(minutes=5), 27.5)
    assert list_prices(session) == [250, 260, 27, Decimal("27.5")]
