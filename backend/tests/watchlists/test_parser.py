import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from app.core.errors import InvalidInputError
from app.features.watchlists.parser import MAX_SYMBOL_COUNT, parse_watchlist

SPELLINGS = ["AAPL", "ETHUSD", "XAUUSDm"]
TABLE = [
    ["Name", "Symbol", "Last", "Rating"],
    ["Apple", "AAPL", "189.25", "C"],
    ["Ether", "ETHUSD", "3300.5", "F"],
    ["Gold", "XAUUSDm", "2650.1", "V"],
]
LAYOUTS = {
    "TradingView sections": "###GOLD,AAPL,###CRYPTO,ETHUSD,XAUUSDm",
    "one symbol per line": "AAPL\nETHUSD\nXAUUSDm\n",
    "single column with a heading": "Ticker\nAAPL\nETHUSD\nXAUUSDm",
    "list under a title": "My watchlist\n\nAAPL, ETHUSD, XAUUSDm",
    "list under a heading": "Symbols\nAAPL;ETHUSD;XAUUSDm",
    "repeated symbols": "AAPL\nETHUSD\nAAPL\nXAUUSDm",
    "table without a header": "SYM,AAPL,NASDAQ\nSYM,ETHUSD,PAXOS\nSYM,XAUUSDm,SMART",
    "symbols with names": "AAPL,Apple\nETHUSD,Ether\nXAUUSDm,Gold",
    "decimal commas": "Symbol;Bid;Ask\nAAPL;1,5;1,6\nETHUSD;2,5;2,6\nXAUUSDm;3,5;3,6",
    "quoted cells": '"Ticker","Note"\n"AAPL","a, b"\n"ETHUSD","c\nGold"\n"XAUUSDm",""',
    "Excel delimiter hint": "sep=;\nAAPL;ETHUSD;XAUUSDm",
}


@pytest.mark.parametrize("layout", LAYOUTS)
def test_layout_gives_the_same_spellings(layout):
    assert parse_watchlist(LAYOUTS[layout].encode()) == SPELLINGS


@settings(derandomize=True)
@given(
    delimiter=st.sampled_from([",", ";", "\t", "|", ", "]),
    line_end=st.sampled_from(["\n", "\r\n", "\r", "\n\n"]),
    encoding=st.sampled_from(["utf-8", "utf-8-sig", "utf-16", "cp1252"]),
    title_rows=st.sampled_from([[], [["Marché, janvier"]], [["Symbols", "", "", ""], [""] * 4]]),
    change_case=st.sampled_from([str, str.upper, str.lower]),
    column_order=st.permutations(range(4)),
)
def test_table_gives_the_same_spellings_however_it_is_saved(
    delimiter, line_end, encoding, title_rows, change_case, column_order
):
    rows = [*title_rows, *([row[index] for index in column_order] for row in TABLE)]
    text = change_case(line_end.join(delimiter.join(row) for row in rows))

    assert parse_watchlist(text.encode(encoding)) == list(map(change_case, SPELLINGS))


def test_reads_a_metatrader_symbol_set():
    content = "EURUSD.r\r\nUS30.cash\r\nEURUSD.£\r\n".encode("utf-16")

    assert parse_watchlist(content) == ["EURUSD.r", "US30.cash", "EURUSD.£"]


def test_reads_every_column_of_a_wrapped_list():
    assert parse_watchlist(b"EURUSD,GBPUSD\nAAPL,ETHUSD") == ["EURUSD", "GBPUSD", "AAPL", "ETHUSD"]


def test_keeps_a_first_row_that_names_a_market():
    assert parse_watchlist(b"Wall Street\nUS Tech 100") == ["Wall Street", "US Tech 100"]


@pytest.mark.parametrize(
    ("content", "code"),
    [
        pytest.param(b"", "watchlist_empty", id="empty"),
        pytest.param(b"Symbol,Name\n", "watchlist_empty", id="header only"),
        pytest.param(b"PK\x03\x04\x14\x00", "watchlist_not_text", id="workbook"),
        pytest.param(b'AAPL\n"MSFT\nNVDA', "watchlist_malformed", id="unclosed quote"),
        pytest.param(b"A" * 200_000, "watchlist_malformed", id="oversized cell"),
        pytest.param(
            ",".join(f"S{index}" for index in range(MAX_SYMBOL_COUNT + 1)).encode(),
            "watchlist_too_many_symbols",
            id="too many symbols",
        ),
    ],
)
def test_rejection_names_the_cause(content, code):
    with pytest.raises(InvalidInputError) as raised:
        parse_watchlist(content)

    assert raised.value.code == code


@settings(derandomize=True)
@given(st.binary() | st.text(alphabet='AT,;\t"\n\r #').map(str.encode))
def test_any_content_is_parsed_or_rejected(content):
    try:
        spellings = parse_watchlist(content)
    except InvalidInputError:
        return
    assert spellings
    assert all(spelling == spelling.strip() for spelling in spellings)
