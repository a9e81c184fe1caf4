import csv
import re
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from io import StringIO

import pytest
from httpx2 import DecodingError
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st
from sqlalchemy import literal, select

from app.domain.record import export, export_limits
from app.domain.record.export import escape_formulas
from app.domain.record.export_limits import MAX_CONCURRENT_EXPORT_COUNT
from tests.support.processes import wait_until
from tests.support.reads import store_graded_read
from tests.support.scenario import START_TIME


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


@settings(suppress_health_check=[HealthCheck.function_scoped_fixture])
@given(st.text('=+-@\uff1d;\t\r\n "a1'))
def test_no_cell_of_an_escaped_text_starts_a_formula(session, text):
    escaped_text = session.scalar(select(escape_formulas(literal(text))))

    assert escaped_text.replace("'", "") == text
    for cell in re.split(r"[;\t\r\n]", escaped_text):
        assert not cell.lstrip(' "').startswith(("=", "+", "-", "@", "\uff1d"))


@pytest.mark.parametrize("title", ["a, b", '"a" b', "a\nb", "a\rb", "100%s é"])
def test_headline_survives_csv_quoting(client, session, title):
    store_graded_read(session, 1, title=title)

    [row] = parse_rows(client.get("/record/stocks/export"))

    assert row["headline"] == title


def test_export_applies_the_period_and_the_market(client, session):
    expected = store_graded_read(session, 1, symbol="MSFT")
    store_graded_read(session, 1, symbol="AAPL")
    store_graded_read(session, 1, symbol="MSFT", posted_at=expected.posted_at - timedelta(days=30))

    rows = parse_rows(client.get("/record/stocks/export?period=7d&symbol=MSFT"))

    assert [row["read_id"] for row in rows] == [str(expected.id)]


def test_a_batch_may_end_on_a_multiline_headline_with_fractional_seconds(
    client, session, monkeypatch
):
    monkeypatch.setattr(export, "BATCH_SIZE", 1)
    title = 'A "quoted",\r\nsecond line at 100%'
    for microsecond in (120_000, 123_456):
        posted_at = START_TIME.replace(day=9, microsecond=microsecond)
        store_graded_read(session, 1, title=title, posted_at=posted_at)

    rows = parse_rows(client.get("/record/stocks/export"))

    assert [row["headline"] for row in rows] == [title, title]


def test_an_export_past_the_concurrency_limit_is_refused_until_one_ends(client):
    state = client.app.state
    client.portal.call(state.export_batch_lock.acquire)
    with ThreadPoolExecutor(MAX_CONCURRENT_EXPORT_COUNT) as executor:
        paths = ["/record/stocks/export"] * MAX_CONCURRENT_EXPORT_COUNT
        running_exports = executor.map(client.get, paths)
        wait_until(state.export_semaphore.locked)
        refusal = client.get("/record/stocks/export")
        client.portal.call(state.export_batch_lock.release)

    assert (refusal.status_code, refusal.json()["code"]) == (429, "export_busy")
    assert "Retry-After" in refusal.headers
    assert {response.status_code for response in running_exports} == {200}
    assert client.get("/record/stocks/export").status_code == 200


def test_an_export_that_times_out_is_incomplete_and_releases_its_permit(client, monkeypatch):
    monkeypatch.setattr(export_limits, "EXPORT_TIMEOUT_SECONDS", 0.1)
    client.portal.call(client.app.state.export_batch_lock.acquire)

    for _ in range(MAX_CONCURRENT_EXPORT_COUNT + 1):
        with pytest.raises(DecodingError, match="incomplete"):
            client.get("/record/stocks/export")
