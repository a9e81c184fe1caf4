import csv
import string
from itertools import product
from pathlib import Path

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st
from typer.testing import CliRunner

from app.markets.catalog import get_catalog, list_desk_symbols
from app.markets.commands import commands
from app.markets.resolver import resolve_symbol
from app.markets.types import Desk

# Model-labelled spellings; an empty `expected` must not resolve.
SPELLINGS_PATH = Path(__file__).parent / "spellings.csv"


def resolve_to_symbol(query):
    market = resolve_symbol(query)
    return market.symbol if market else ""


def test_resolves_every_labelled_spelling():
    with SPELLINGS_PATH.open(encoding="utf-8") as file:
        expected = {row["query"]: row["expected"] for row in csv.DictReader(file)}

    assert {query: resolve_to_symbol(query) for query in expected} == expected


def test_every_symbol_name_and_alias_resolves_to_its_own_market():
    for market in get_catalog().values():
        for spelling in (market.symbol, market.name, *market.aliases):
            assert resolve_symbol(spelling) == market, spelling
            assert resolve_symbol(spelling.lower()) == market, spelling


@pytest.mark.parametrize("suffix", ["m", ".m", ".i", "_i", ".r", ".pro", "-ECN", "#", "+", ".a#"])
def test_broker_suffix_is_removed_from_every_symbol(suffix):
    symbols = set(get_catalog()) - {"CL", "BRK.B"}

    assert {symbol for symbol in symbols if resolve_to_symbol(symbol + suffix) != symbol} == set()


@pytest.mark.parametrize("suffix", ["m", ".i", ".cash", "Cash#", "_SB", "Z26"])
@pytest.mark.parametrize(("alias", "symbol"), [("US30", "DJI"), ("USOIL", "WTI"), ("GER40", "DAX")])
def test_broker_suffix_is_removed_from_an_alias(alias, symbol, suffix):
    assert resolve_to_symbol(alias + suffix) == symbol


@pytest.mark.parametrize(
    ("query", "expected"), [("CL", "CL"), ("CL=F", "WTI"), ("CLZ26", "WTI"), ("CL.c", "")]
)
def test_cl_is_oil_only_as_a_futures_contract(query, expected):
    assert resolve_to_symbol(query) == expected


@pytest.mark.parametrize(
    "template", ["{}.L", "{}.TO", "{}.PA", "{}.AX", "LSE:{}", "BINANCE:{}USDT"]
)
def test_no_stock_resolves_on_a_foreign_or_crypto_exchange(template):
    stocks = [market.symbol for market in get_catalog().values() if market.desk == "stocks"]

    assert [symbol for symbol in stocks if resolve_symbol(template.format(symbol))] == []


def test_a_short_ticker_is_never_shortened_into_another():
    tickers = (
        "".join(letters)
        for length in (1, 2, 3)
        for letters in product(string.ascii_uppercase, repeat=length)
    )

    for ticker in tickers:
        market = resolve_symbol(ticker)
        assert market is None or ticker in (market.symbol, *map(str.upper, market.aliases))


@pytest.mark.parametrize("template", ["NYSE:{}", "NASDAQ:{}", "{}.O", "{}.US", "{} US Equity"])
def test_exchange_ticker_is_never_another_stock(template):
    stocks = list_desk_symbols(Desk.STOCKS)
    extended = {symbol + suffix for symbol in stocks for suffix in ("M", "R", ".M", "/PA")}
    tickers = extended - set(stocks) | {
        "FORD",
        "CITI",
        "COMM",
        "NQ",
        "COM",
        "IND",
        "CUR",
        "US",
        "CASH",
    }

    assert [ticker for ticker in tickers if resolve_symbol(template.format(ticker))] == []


@pytest.mark.parametrize(
    "template", ["OANDA:{}CFD.US", "GBEBROKERS:{}", "THINKMARKETS:{}", "FXOPEN:{}", "BATS:{}"]
)
def test_every_stock_resolves_at_a_share_broker(template):
    stocks = list_desk_symbols(Desk.STOCKS)

    assert [resolve_to_symbol(template.format(symbol)) for symbol in stocks] == stocks


@pytest.mark.parametrize(
    ("query", "expected"),
    [
        ("@GCE", "XAUUSD"),
        ("F.US.CLEZ26", "WTI"),
        ("GCE", ""),
        ("UNLISTED:NVDA", "NVDA"),
        ("UNLISTED:BA", ""),
        ("NYSE:Ford", "F"),
        ("NASDAQ:GOOG", "GOOGL"),
    ],
)
def test_venue_decides_what_a_code_means(query, expected):
    assert resolve_to_symbol(query) == expected


def test_only_covered_currency_pairs_resolve():
    currencies = ["EUR", "USD", "GBP", "JPY", "CHF", "AUD", "CAD", "NZD", "XAU", "XAG", "BTC"]

    for base, quote in product(currencies, repeat=2):
        expected = base + quote if base + quote in get_catalog() else ""
        for template in ("{}{}", "{}/{}", "{}_{}", "{}{}m", "{}{}.pro", "FX:{}{}", "{}{}=X"):
            assert resolve_to_symbol(template.format(base, quote)) == expected


@settings(derandomize=True)
@given(st.text(max_size=100))
def test_surrounding_whitespace_never_changes_the_result(query):
    assert resolve_symbol(f" \t{query}\r\n") == resolve_symbol(query)


def test_resolve_command_prints_one_line_per_query():
    result = CliRunner().invoke(commands, input="XAUUSDm\nETHUSD\n\nUS30.cash\r\n")

    assert result.stdout == "XAUUSD\n\n\nDJI\n"
