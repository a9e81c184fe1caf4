from datetime import UTC, datetime
from decimal import Decimal
from zoneinfo import ZoneInfo

import pytest

from app.workflows.replay.inputs import InputReader
from app.workflows.replay.tables import InputError, TimeFormat

HEADER = "quoted_at,symbol,price\n"
PRICES = f"{HEADER}2027-01-12T14:00:00Z,XAUUSD,1850.25\n"
EXPECTED = [("XAUUSD", datetime(2027, 1, 12, 14, tzinfo=UTC), Decimal("1850.25"))]


def read_prices(path, time_format):
    return InputReader(time_format).read_prices(path)


@pytest.fixture
def reader():
    return InputReader(TimeFormat())


@pytest.fixture
def write_file(tmp_path):
    def write_input(content, name="input.csv"):
        path = tmp_path / name
        path.write_bytes(content if isinstance(content, bytes) else content.encode())
        return path

    return write_input


@pytest.mark.parametrize(
    "content",
    [
        PRICES,
        PRICES.replace("\n", "\r\n").encode("utf-8-sig"),
        PRICES.replace(",", "\t").encode("utf-16"),
        f"Exported prices\n\n{PRICES},,\n\n",
        "sep=;\nQuoted At;Symbol;Price\n2027-01-12 14:00;XAUUSD;1.850,25\n",
        'price, note, symbol, quoted_at\n"1,850.25", x, xau/usd, 2027/1/12 9:00:00 -05:00\n',
        PRICES + PRICES,
        PRICES.replace("XAU", "\uff38AU").replace("1850", "\uff11850"),
        PRICES.replace("1850.25", "1.85025E+03"),
    ],
)
def test_saved_variants_give_the_same_quotes(write_file, content):
    assert [quote[:3] for quote in read_prices(write_file(content), TimeFormat())] == EXPECTED


def test_other_time_layout_and_zone_can_be_stated(write_file):
    path = write_file(f"{HEADER}12/01/2027 09:00,XAUUSD,1850.25\n")
    time_format = TimeFormat("%d/%m/%Y %H:%M", ZoneInfo("America/New_York"))
    assert [quote[:3] for quote in read_prices(path, time_format)] == EXPECTED


@pytest.mark.parametrize(
    ("content", "expected"),
    [
        ("", "found no header row"),
        (f"{HEADER}12/01/2027 14:00,XAUUSD,1\n", "line 2: quoted_at is '12/01/2027 14:00'"),
        (f"{HEADER}2027-01-12,XAUUSD,1\n", "expected a date and time"),
        (PRICES.replace("XAUUSD", "DOGE"), "line 2: symbol is 'DOGE'"),
        (PRICES.replace("1850.25", "-1"), "expected a positive number"),
        (PRICES.replace("1850.25", '"1,850"'), "ambiguous"),
        (PRICES.replace("1850.25", "1850,25"), "4 cells for 3 columns"),
        (PRICES + "2027-01-12T14:00:00Z,XAUUSD,1851\n", "another price for the same time"),
        (PRICES.replace("XAUUSD", '"XAUUSD'), "unexpected end of data"),
        (f"Café\n{PRICES}".encode("cp1252"), "save the file as CSV UTF-8"),
    ],
)
def test_unreadable_file_names_the_cause(write_file, content, expected):
    with pytest.raises(InputError, match=expected):
        read_prices(write_file(content), TimeFormat())


def test_interval_is_the_usual_gap_between_quotes(write_file):
    rows = "".join(f"2027-01-12T{hour}:00:00Z,XAUUSD,1\n" for hour in (10, 11, 12, 20))
    quotes = read_prices(write_file(HEADER + rows), TimeFormat())
    assert {quote.interval_seconds for quote in quotes} == {3600}


def test_headlines_need_only_a_time_and_a_title(write_file, reader):
    path = write_file('published_at,title\n2027-01-12T14:00:00Z,"Gold rises,\n""again"""\n')
    assert [item.title for item in reader.read_headlines([path])] == ['Gold rises, "again"']


@pytest.mark.parametrize(
    "row",
    [
        *(f"2027-01-12T13:00:00Z,XAUUSD,{price}" for price in ("", "NaN", "#N/A", "null", "0")),
        "2027-01-12T13:00:00Z,XAUUSD",
        "2027-01-12T13:00:00Z,DOGE,1",
        ",XAUUSD,1",
    ],
)
def test_unusable_price_row_is_skipped_and_counted(write_file, reader, row):
    quotes = reader.read_prices(write_file(PRICES.replace(HEADER, f"{HEADER}{row}\n")))
    assert [(quote.market_id, quote.quoted_at, quote.price) for quote in quotes] == EXPECTED
    [message] = reader.skipped_cells
    assert "line 2" in message


@pytest.mark.parametrize(("url", "expected_count"), [("/gold", 1), ("javascript:0", 1), ("", 0)])
def test_headline_is_kept_without_its_unusable_link(write_file, reader, url, expected_count):
    path = write_file(f"id,published_at,title,url\n7,2027-01-12T14:00:00Z,Gold rises,{url}\n")
    [item] = reader.read_headlines([path])
    assert (item.title, item.url, len(reader.skipped_cells)) == ("Gold rises", "", expected_count)


def test_several_headline_files_are_joined(write_file, reader):
    paths = [
        write_file("published_at,title\n2027-01-12T14:00:00Z,Gold rises\n", "first.csv"),
        write_file("Title;Published at\nOil falls;2027-01-12 15:00\n", "second.csv"),
    ]
    assert [item.title for item in reader.read_headlines(paths)] == ["Gold rises", "Oil falls"]
