"""Which strong reads of scored and grouped news alert at the default level."""

import pytest


def test_a_price_recap_among_other_news_does_not_push(scenario, list_pushes, publish_title):
    user = scenario.create_user("pro", ["XAUUSD"])
    scenario.add_headline("XAUUSD", "neutral", 30)

    publish_title("Gold surges to a record high")

    assert len(scenario.list_reads("XAUUSD")) == 1
    assert list_pushes(user) == []


def test_a_read_that_old_news_leads_does_not_push(scenario, list_pushes):
    user = scenario.create_user("pro", ["WTI"])
    scenario.add_headline("WTI", "neutral", 100)
    scenario.add_headline("WTI", "bull", 60)
    scenario.advance_time(hours=5)

    scenario.add_headline("WTI", "bull", 20)

    assert len(scenario.list_reads("WTI")) == 1
    assert list_pushes(user) == []


@pytest.mark.parametrize(
    ("symbol", "title"),
    [
        ("USDCAD", "Canada manufacturing PMI 48.1 vs 51.0 expected"),
        ("AAPL", "A closer look at the weak revenue guidance from Apple"),
    ],
)
def test_a_read_that_routine_news_leads_does_not_push(
    scenario, list_pushes, publish_title, symbol, title
):
    user = scenario.create_user("pro", [symbol])
    scenario.add_headline(symbol, "neutral", 20)

    publish_title(title)

    assert len(scenario.list_reads(symbol)) == 1
    assert list_pushes(user) == []


@pytest.mark.parametrize(
    ("symbol", "title"),
    [
        ("WTI", "Drone attack shuts a major Gulf oil export terminal"),
        ("WTI", "Drone attack shuts a major Gulf oil export terminal - State Media"),
        ("AAPL", "Apple fined $12 billion in antitrust case"),
    ],
)
def test_a_read_that_heavy_unscheduled_news_leads_pushes(
    scenario, list_pushes, publish_title, symbol, title
):
    user = scenario.create_user("pro", [symbol])
    scenario.add_headline(symbol, "neutral", 20)

    publish_title(title)

    assert [push.body.splitlines()[0] for push in list_pushes(user)] == [title]
