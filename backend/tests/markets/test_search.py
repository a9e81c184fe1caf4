import pytest

from app.markets.search import MAX_RESULT_COUNT, search_markets


def search_symbols(query):
    return [market.symbol for market in search_markets(query)]


@pytest.mark.parametrize(
    ("query", "expected"),
    [
        ("gold", "XAUUSD"),
        ("nasdaq", "NDX"),
        ("apple", "AAPL"),
        ("XAUUSDm", "XAUUSD"),
        ("dow", "DJI"),
        ("s&p", "SPX"),
        ("nvid", "NVDA"),
        ("eur/u", "EURUSD"),
        ("mcdonald's", "MCD"),
        ("faceb", "META"),
        ("ma", "MA"),
    ],
)
def test_best_match_comes_first(query, expected):
    assert search_symbols(query)[0] == expected


def test_resolved_market_precedes_name_matches():
    assert search_symbols("gold") == ["XAUUSD", "GS"]


def test_matches_a_later_word_of_the_name():
    assert search_symbols("oil") == ["WTI", "BRENT"]


def test_matches_the_quote_currency():
    assert search_symbols("jpy")[:4] == ["USDJPY", "EURJPY", "GBPJPY", "AUDJPY"]


@pytest.mark.parametrize("query", ["", "  ", "./", "ETH", "XAUEUR", "SPY"])
def test_uncovered_or_blank_query_has_no_results(query):
    assert search_symbols(query) == []


def test_result_count_is_bounded():
    assert max(len(search_symbols(letter)) for letter in "acmu") <= MAX_RESULT_COUNT
