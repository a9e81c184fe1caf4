from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from decimal import Decimal

from app.domain.headlines.models import Headline, HeadlineScore
from app.domain.prices.quotes import Quote
from app.domain.reads.models import ReadEvidence
from app.workflows.pipeline.tasks import apply_prices, evaluate_markets
from dev.scenario import store_quotes


def list_directions(scenario):
    return [read.direction for read in scenario.list_reads("XAUUSD")]


def test_a_read_carries_the_current_time_and_price(scenario):
    scenario.add_price("XAUUSD", "2684.10")
    scenario.add_headline("XAUUSD", "bull", 60)
    [read] = scenario.list_reads("XAUUSD")
    assert (read.posted_at, read.price_at_read) == (scenario.now, Decimal("2684.10"))


def test_more_news_on_the_same_side_posts_no_second_read(scenario):
    scenario.add_headline("XAUUSD", "bull", 60)
    scenario.add_headline("XAUUSD", "bull", 90)
    assert list_directions(scenario) == ["bull"]


def test_a_quiet_market_landing_at_30_posts_nothing(scenario):
    scenario.add_headline("XAUUSD", "neutral", 70)
    scenario.add_headline("XAUUSD", "bull", 30)
    assert list_directions(scenario) == []


def test_a_sign_change_through_zero_posts(scenario):
    scenario.add_headline("XAUUSD", "neutral", 70)
    scenario.add_headline("XAUUSD", "bear", 30)
    scenario.add_headline("XAUUSD", "bull", 30)
    scenario.add_headline("XAUUSD", "bull", 56)
    assert [read.net_weight for read in scenario.list_reads("XAUUSD")] == [30]


def test_turning_quiet_resets_the_previous_sign(scenario):
    scenario.add_headline("XAUUSD", "bear", 60)
    scenario.advance_time(hours=25)
    scenario.add_headline("XAUUSD", "neutral", 70)
    scenario.add_headline("XAUUSD", "bull", 30)
    assert list_directions(scenario) == ["bear"]


def test_older_news_leaving_the_window_posts_an_expiry_read(scenario):
    scenario.add_headline("XAUUSD", "bull", 60)
    scenario.advance_time(hours=1)
    scenario.add_headline("XAUUSD", "bear", 60, title="Gold slips")
    scenario.advance_time(hours=23)
    read = scenario.list_reads("XAUUSD")[-1]
    assert (read.direction, read.trigger_type, read.title) == ("bear", "expiry", "Gold slips")


def test_a_new_strong_read_supersedes_the_previous_one(scenario):
    scenario.add_headline("XAUUSD", "bull", 20)
    scenario.add_headline("XAUUSD", "bear", 90)
    first, second = scenario.list_reads("XAUUSD")
    assert (first.superseded_by_id, second.superseded_by_id) == (second.id, None)


def test_a_second_read_in_the_same_direction_is_a_repeat(scenario):
    for direction in ("bull", "bear", "bull", "bull"):
        scenario.add_headline("XAUUSD", direction, 60)
    assert [read.is_repeat for read in scenario.list_reads("XAUUSD")] == [False, True]


def test_a_strong_read_keeps_its_headlines_heaviest_first(scenario, session):
    light_id = scenario.add_headline("XAUUSD", "neutral", 10)
    heavy_id = scenario.add_headline("XAUUSD", "bull", 80)
    [read] = scenario.list_reads("XAUUSD")
    assert session.get(ReadEvidence, read.id).headline_ids == [heavy_id, light_id]


def test_a_story_needs_a_direction_and_a_weight_of_30(scenario):
    scenario.add_headline("XAUUSD", "bull", 29)
    scenario.add_headline("XAUUSD", "neutral", 90)
    story_id = scenario.add_headline("XAUUSD", "bear", 100, relevance=0.3)
    assert [read.headline_id for read in scenario.list_reads("XAUUSD", "story")] == [story_id]


def test_a_correction_supersedes_its_story(scenario, session):
    original_id = scenario.add_headline("XAUUSD", "bull", 60)
    correction_id = scenario.add_headline("XAUUSD", "bear", 60)
    session.get(Headline, original_id).corrected_by_id = correction_id
    session.get(HeadlineScore, (original_id, "XAUUSD")).corrected_at = scenario.now
    session.commit()
    scenario.add_headline("XAUUSD", "neutral", 1)
    original, correction = scenario.list_reads("XAUUSD", "story")
    assert original.superseded_by_id == correction.id


def test_parallel_evaluations_post_each_read_once(scenario, services, monkeypatch):
    monkeypatch.setattr("dev.scenario.evaluate_markets", lambda *_arguments: None)
    scenario.add_headline("XAUUSD", "bull", 60)
    with ThreadPoolExecutor(4) as executor:
        list(executor.map(lambda _: evaluate_markets(services, ["XAUUSD"]), range(4)))
    assert len(scenario.list_reads("XAUUSD")) == len(scenario.list_reads("XAUUSD", "story")) == 1


def test_a_read_on_a_stale_price_is_priced_from_history(scenario, services, session):
    scenario.add_price("XAUUSD", 2000)
    scenario.advance_time(minutes=10)
    scenario.add_headline("XAUUSD", "bull", 60)
    assert scenario.list_reads("XAUUSD")[0].price_at_read is None

    store_quotes(session, [Quote("XAUUSD", scenario.now - timedelta(minutes=1), Decimal(2010), 60)])
    session.commit()
    apply_prices(services, ["XAUUSD"])
    assert scenario.list_reads("XAUUSD")[0].price_at_read == 2010


def test_target_follows_the_mean_daily_move(scenario, session):
    prices = [Decimal(100) * Decimal("1.03") ** day for day in range(25)]
    quotes = [
        Quote("BTCUSD", scenario.now - timedelta(days=25 - day), price, 60)
        for day, price in enumerate(prices)
    ]
    store_quotes(session, quotes)
    session.commit()
    scenario.add_headline("BTCUSD", "bull", 100)
    assert scenario.list_reads("BTCUSD")[0].target_move_pct == 3


def test_a_read_outside_exchange_hours_is_marked(scenario):
    scenario.advance_time(hours=8)
    scenario.add_headline("AAPL", "bull", 60)
    assert scenario.list_reads("AAPL")[0].was_market_closed
