import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from app.core.errors import InvalidInputError
from app.features.watchlists.parser import MAX_SYMBOL_COUNT, parse_watchlist
from app.features.watchlists.service import build_watchlist
from tests.support.scenario import START_TIME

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
    "spaces": "AAPL ETHUSD  XAUUSDm",
    "single column with a heading": "Ticker\nAAPL\nETHUSD\nXAUUSDm",
    "list under a title": "My watchlist\n\nAAPL, ETHUSD, XAUUSDm",
    "list under a heading": "Symbols\nAAPL;ETHUSD;XAUUSDm",
    "bullets": "- AAPL\n- ETHUSD\n- XAUUSDm",
    "numbered list": "1. AAPL\n2. ETHUSD\n3. XAUUSDm",
    "repeated symbols": "AAPL\nETHUSD\nAAPL\nXAUUSDm",
    "table without a header": "SYM,AAPL,NASDAQ\nSYM,ETHUSD,PAXOS\nSYM,XAUUSDm,SMART",
    "symbols with names": "AAPL,Apple\nETHUSD,Ether\nXAUUSDm,Gold",
    "decimal commas": "Symbol;Bid;Ask\nAAPL;1,5;1,6\nETHUSD;2,5;2,6\nXAUUSDm;3,5;3,6",
    "quoted cells": '"Ticker","Note"\n"AAPL","a, b"\n"ETHUSD","c\nGold"\n"XAUUSDm",""',
    "aligned table": "Symbol  Last\nAAPL    189.2\nETHUSD  3300\nXAUUSDm 2650",
    "total row": "Symbol,Value\nAAPL,1\nETHUSD,2\nXAUUSDm,3\nTotal,6",
    "Excel delimiter hint": "sep=;\nAAPL;ETHUSD;XAUUSDm",
}


def list_spellings(content):
    return [listing.spelling for listing in parse_watchlist(content)]


def import_text(text):
    watchlist = build_watchlist("list.csv", text.encode(), START_TIME)
    return [match.market.symbol for match in watchlist.matches], watchlist.not_covered


@pytest.mark.parametrize("layout", LAYOUTS)
def test_layout_gives_the_same_spellings(layout):
    assert list_spellings(LAYOUTS[layout].encode()) == SPELLINGS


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

    assert list_spellings(text.encode(encoding)) == list(map(change_case, SPELLINGS))


@pytest.mark.parametrize(
    "text",
    [
        "Stock Symbol,Market,Last\nAAPL,NASDAQ,1",
        "Market,Yahoo Ticker\nNASDAQ,AAPL",
        "Holding,Market,Last\nAAPL,NASDAQ,1",
        "Exchange,Holding\nNASDAQ,AAPL",
        "Name,Exchange\nApple Inc.,Nasdaq Global Select",
        "Symbol,Market\nAAPL,Technology",
        "Symbol,Exchange\nAAPL,",
        "Symbol,Exchange\nNASDAQ:AAPL,NASDAQ",
        "AAPL,NASDAQ,1",
        "NASDAQ,AAPL\nNASDAQ,AAPL",
    ],
)
def test_exchange_is_not_imported_as_a_market(text):
    assert import_text(text) == (["AAPL"], [])


@pytest.mark.parametrize(
    "header", ["Symbol,Exchange\n", "Ticker,Market\n", "Code,MIC\n", "Symbol,Listed on\n", ""]
)
def test_exchange_column_decides_the_market(header):
    text = f"{header}BA,LSE\nCL,NYMEX\nGOLD,NYSE\nT,New York Stock Exchange\n7203,TSE\nMO,London"
    assert import_text(text) == (["WTI", "T"], ["LSE:BA", "NYSE:GOLD", "7203", "London:MO"])


def test_market_column_may_mix_exchanges_and_asset_classes():
    text = "Symbol,Market\nBA,LSE\nEURUSD,Forex\nGOLD,Commodities"
    assert import_text(text) == (["EURUSD", "XAUUSD"], ["LSE:BA"])


def test_market_column_may_hold_the_markets():
    assert import_text("Market,Last\nNASDAQ,1\nGold,2") == (["NDX", "XAUUSD"], [])


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("AAPL MSFT NVDA", (["AAPL", "MSFT", "NVDA"], [])),
        ("aapl msft\nnvda", (["AAPL", "MSFT", "NVDA"], [])),
        ("My list\nAAPL ZZZZ 7203 QQQQ MSFT", (["AAPL", "MSFT"], ["ZZZZ", "7203", "QQQQ"])),
        ("AAPL ZZZZ", (["AAPL"], ["ZZZZ"])),
        ("Gold and oil watchlist\nAAPL", (["AAPL"], [])),
        ("BA LN Equity\nAAPL\nGOLD MINERS", (["AAPL"], ["BA LN Equity", "GOLD MINERS"])),
    ],
)
def test_spaces_separate_only_a_list_of_symbols(text, expected):
    assert import_text(text) == expected


@pytest.mark.parametrize("text", ["AAPL\n7203", "AAPL,7203", "Symbol,Last\nAAPL,189\n7203,2950"])
def test_numeric_ticker_is_listed_as_not_covered(text):
    assert import_text(text) == (["AAPL"], ["7203"])


def test_reads_a_metatrader_symbol_set():
    content = "EURUSD.r\r\nUS30.cash\r\nEURUSD.£\r\n".encode("utf-16")

    assert list_spellings(content) == ["EURUSD.r", "US30.cash", "EURUSD.£"]


def test_reads_every_column_of_a_wrapped_list():
    assert list_spellings(b"EURUSD,GBPUSD\nAAPL,ETHUSD") == ["EURUSD", "GBPUSD", "AAPL", "ETHUSD"]


def test_keeps_a_first_row_that_names_a_market():
    assert list_spellings(b"Wall Street\nUS Tech 100") == ["Wall Street", "US Tech 100"]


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
        list_spellings(content)

    assert raised.value.code == code


@settings(derandomize=True)
@given(st.binary() | st.text(alphabet='AT,;\t"\n\r #').map(str.encode))
def test_any_content_is_parsed_or_rejected(content):
    try:
        spellings = list_spellings(content)
    except InvalidInputError:
        return
    assert spellings
    assert all(spelling == spelling.strip() for spelling in spellings)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("7203 6758", ([], ["7203", "6758"])),
        ("SPY QQQ AAPL\nMSFT", (["AAPL", "MSFT"], ["SPY", "QQQ"])),
        ("Symbol,Exchange\nCL,New York Mercantile Exchange", (["WTI"], [])),
    ],
)
def test_no_symbol_is_lost(text, expected):
    assert import_text(text) == expected
