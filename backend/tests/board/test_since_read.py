from decimal import Decimal

import pytest

from app.domain.prices.models import StockSplit


@pytest.fixture
def user(scenario):
    """A Pro user whose gold row has a bullish read at 2000 with a target of 1%."""
    scenario.add_price("XAUUSD", 2000)
    scenario.add_headline("XAUUSD", "bull", 100)
    return scenario.create_user("pro", ["XAUUSD", "NVDA"])


@pytest.mark.parametrize(
    ("price", "expected"),
    [("2014.99", None), ("2015", "stretched"), ("2019.99", "stretched"), ("2020", "no_chase")],
)
def test_badge_changes_at_75_and_100_percent(scenario, user, get_row, price, expected):
    scenario.add_price("XAUUSD", price)
    assert get_row(user, "XAUUSD")["chaseStatus"] == expected


def test_badge_follows_the_price_back(scenario, user, get_row):
    scenario.add_price("XAUUSD", 2030)
    assert get_row(user, "XAUUSD")["chaseStatus"] == "no_chase"
    scenario.add_price("XAUUSD", 2005)
    assert get_row(user, "XAUUSD")["chaseStatus"] is None


def test_a_stale_price_shows_no_badge(scenario, user, get_row):
    scenario.add_price("XAUUSD", 2030)
    scenario.advance_time(minutes=3, seconds=1)
    row = get_row(user, "XAUUSD")
    assert (row["isPriceStale"], row["chaseStatus"]) == (True, None)


def test_a_read_older_than_24_hours_shows_no_change(scenario, user, get_row):
    scenario.advance_time(hours=24, seconds=1)
    scenario.add_price("XAUUSD", 2030)
    row = get_row(user, "XAUUSD")
    assert (row["changePct"], row["chaseStatus"]) == (None, None)


def test_a_repeat_keeps_the_badge(scenario, user, get_row):
    scenario.add_price("XAUUSD", 2030)
    scenario.add_headline("XAUUSD", "bear", 60)
    scenario.add_headline("XAUUSD", "bull", 100)
    row = get_row(user, "XAUUSD")
    assert (row["changePct"], row["chaseStatus"]) == (0, "no_chase")


def test_a_reversal_clears_the_badge(scenario, user, get_row):
    scenario.add_price("XAUUSD", 2030)
    for _ in range(3):
        scenario.add_headline("XAUUSD", "bear", 100)
    assert get_row(user, "XAUUSD")["chaseStatus"] is None


def test_change_keeps_the_sign_of_the_price_move(scenario, user, get_row):
    scenario.add_price("NVDA", 100)
    scenario.add_headline("NVDA", "bear", 60)
    scenario.add_price("NVDA", 98)
    assert get_row(user, "NVDA")["changePct"] == -2


def test_a_split_is_no_price_change(scenario, session, user, get_row):
    scenario.add_price("NVDA", 1000)
    scenario.add_headline("NVDA", "bear", 60)
    scenario.advance_time(hours=1)
    session.add(StockSplit(market_id="NVDA", effective_at=scenario.now, ratio=Decimal(10)))
    session.commit()
    scenario.add_price("NVDA", 101)
    assert get_row(user, "NVDA")["changePct"] == 1


def test_free_row_uses_the_latest_story_until_exactly_60_minutes(scenario, user, get_row):
    scenario.set_plan(user, "free")
    scenario.add_price("XAUUSD", 2500)
    scenario.add_headline("XAUUSD", "bull", 40)
    scenario.advance_time(minutes=59, seconds=59)
    assert get_row(user, "XAUUSD")["changePct"] == 0
    scenario.advance_time(seconds=1)
    assert get_row(user, "XAUUSD")["changePct"] == 25


def test_row_names_the_read_that_its_change_is_measured_from(scenario, user, get_row):
    [read] = scenario.list_reads("XAUUSD")
    assert get_row(user, "XAUUSD")["sinceRead"]["id"] == str(read.id)


def test_free_row_drops_the_badge_of_a_read_that_opposes_the_lean(scenario, user, get_row):
    scenario.set_plan(user, "free")
    scenario.advance_time(hours=1)
    scenario.add_price("XAUUSD", 2022)
    assert get_row(user, "XAUUSD")["chaseStatus"] == "no_chase"

    # Too light for story reads, so the bullish reads stay the only visible ones.
    for _ in range(8):
        scenario.add_headline("XAUUSD", "bear", 25)

    row = get_row(user, "XAUUSD")
    assert (row["lean"], row["chaseStatus"]) == ("bearish", None)


def test_free_row_prefers_a_story_that_agrees_with_the_lean(scenario, user, get_row):
    scenario.set_plan(user, "free")
    scenario.advance_time(hours=1)
    scenario.add_price("XAUUSD", 2022)
    scenario.add_headline("XAUUSD", "bear", 100)
    scenario.add_headline("XAUUSD", "bear", 100)

    row = get_row(user, "XAUUSD")
    assert (row["sinceRead"]["kind"], row["changePct"], row["chaseStatus"]) == ("story", 0, None)


def test_a_cached_row_changes_on_the_second_that_its_read_unlocks(scenario, user, get_row):
    scenario.set_plan(user, "free")
    scenario.advance_time(minutes=59, seconds=57, run_tasks=False)
    kinds = []
    for _ in range(4):
        kinds.append(get_row(user, "XAUUSD")["sinceRead"]["kind"])
        scenario.advance_time(seconds=1, run_tasks=False)
    assert kinds == ["story", "story", "story", "strong"]
