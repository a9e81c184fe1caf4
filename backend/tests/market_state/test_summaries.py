from random import Random

from app.domain.market_state.summaries import load_window_summaries
from app.domain.market_state.weights import calculate_balance
from app.domain.market_state.window import load_windows
from tests.support.scenario import START_TIME


def test_database_sums_equal_the_weight_formula(scenario, session):
    random = Random(1)
    for _ in range(12):
        direction = random.choice(["bull", "bear", "neutral"])
        scenario.add_headline("AAPL", direction, random.randint(0, 100), random.random())

    summaries = load_window_summaries(session, ["AAPL", "MSFT"], START_TIME)

    for market_id, window in load_windows(session, ["AAPL", "MSFT"], START_TIME).items():
        assert summaries[market_id].balance == calculate_balance(window)
