import csv
import re
from io import StringIO

import pytest
from hypothesis import given
from hypothesis import strategies as st

from app.domain.record import export
from app.domain.record.export import escape_formulas
from tests.support.reads import store_graded_read


def parse_rows(response):
    return list(csv.DictReader(StringIO(response.content.decode("utf-8-sig"), newline="")))


def test_export_holds_what_is_needed_to_recompute_a_grade(client, session):
    title = 'Nestlé says "no", again'
    read = store_graded_read(session, -1.5, title=title)

    response = client.get("/record/stocks/export")

    assert response.headers["content-type"] == "text/csv; charset=utf-8"
    assert "heft-stocks-record-2027-01-12.csv" in response.headers["content-disposition"]
    assert parse_rows(response) == [
        {
            "read_id": str(read.id),
            "symbol": "AAPL",
            "posted_at": "2027-01-10 15:14:00+00:00",
            "direction": "bull",
            "strength": "60",
            "result": "miss",
            "move_pct": "-1.500000",
            "price_at_read": "100",
            "price_at_read_quoted_at": "2027-01-10 15:14:00+00:00",
            "price_at_24h": "98.5",
            "price_at_24h_quoted_at": "2027-01-11 15:14:00+00:00",
            "split_ratio": "1",
            "market_closed_at_read": "False",
            "market_closed_at_24h": "False",
            "is_repeat": "False",
            "trigger_type": "headline",
            "headline": title,
        }
    ]


def test_export_streams_every_matching_read_across_batches(client, session, monkeypatch):
    monkeypatch.setattr(export, "BATCH_SIZE", 2)
    miss_ids = [str(store_graded_read(session, -1).id) for _ in range(5)]
    store_graded_read(session, 1)
    store_graded_read(session, -1, symbol="SPX")

    rows = parse_rows(client.get("/record/stocks/export?result=miss"))

    assert [row["read_id"] for row in rows] == miss_ids[::-1]


@pytest.mark.parametrize(
    ("title", "expected"),
    [
        ("=1+1", "'=1+1"),
        ("+5% for Apple", "'+5% for Apple"),
        (" -2", "' -2"),
        ("@SUM(A1)", "'@SUM(A1)"),
        ("Apple;=1+1", "Apple;'=1+1"),
        ("Apple ends -2%; Tesla flat", "Apple ends -2%; Tesla flat"),
    ],
)
def test_headline_stays_text_in_a_spreadsheet(client, session, title, expected):
    store_graded_read(session, 1, title=title)

    [row] = parse_rows(client.get("/record/stocks/export"))

    assert row["headline"] == expected


@given(st.text('=+-@;\t\r\n "a1'))
def test_no_cell_of_an_escaped_text_starts_a_formula(text):
    escaped_text = escape_formulas(text)

    assert escaped_text.replace("'", "") == text
    for cell in re.split(r"[;\t\r\n]", escaped_text):
        assert not cell.lstrip(' "').startswith(("=", "+", "-", "@"))
