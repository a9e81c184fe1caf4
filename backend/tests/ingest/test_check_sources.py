import json

import pytest
from typer.testing import CliRunner

from app.cli import create_cli
from tests.support.scenario import START_TIME
from tests.support.sources import Reply, build_feed_reply, build_json_reply

FEED = '[[feeds]]\nname = "Wire"\nurl = "URL/feed?key=SECRET"\n'
MISSING_FEED = '[[feeds]]\nname = "Gone"\nurl = "URL/gone?key=SECRET"\n'
CALENDAR = """[[calendars]]
name = "Calendar"
url = "URL/calendar"
time = "date"
currency = "country"
title = "title"
impact = "impact"
"""
PRICES = """[[prices]]
name = "Quotes"
symbols = { XAUUSD = "gold", WTI = "oil" }
latest = { url = "URL/quotes", prices = "{symbol}", batch_size = 2 }
"""


@pytest.fixture
def check_sources(tmp_path, source_server):
    def run_command(source_list, *options):
        path = tmp_path / "sources.toml"
        path.write_text(source_list.replace("URL", source_server.url))
        arguments = ["check-sources", str(path), *options]
        return CliRunner().invoke(create_cli("check-sources"), arguments, env={"DATABASE_URL": "-"})

    source_server.replies["/feed"] = build_feed_reply(["Gold rises"], START_TIME)
    return run_command


def test_feed_is_fetched_once_and_its_items_are_printed(check_sources, source_server):
    result = check_sources(FEED)
    assert (result.exit_code, len(source_server.requests)) == (0, 1)
    assert f"{START_TIME:%Y-%m-%d %H:%M} UTC  Gold rises" in result.stdout


def test_json_output_holds_only_feed_items(check_sources):
    result = check_sources(MISSING_FEED + FEED, "--json")
    item = json.loads(result.stdout)
    assert item.pop("url").startswith("https://wire.example/")
    assert item == {
        "sourceName": "Wire",
        "title": "Gold rises",
        "publishedAt": f"{START_TIME:%Y-%m-%dT%H:%M:%SZ}",
    }
    assert "HTTP 404" in result.stderr


def test_failure_is_reported_without_the_api_key(check_sources):
    result = check_sources(MISSING_FEED + FEED)
    assert result.exit_code == 1
    assert "Gone: FAILED, 0 read\n  error: HTTP 404\nWire: ok" in result.stdout
    assert "SECRET" not in result.output


def test_skipped_items_are_counted_by_reason(check_sources, source_server):
    source_server.replies["/feed"] = Reply(b"<rss><item><pubDate>soon</pubDate></item></rss>")
    assert "1 skipped: no readable date" in check_sources(FEED).stdout


def test_symbol_feed_is_requested_for_one_stock(check_sources, source_server):
    check_sources(FEED.replace("SECRET", "{symbol}"))
    assert [request.path for request in source_server.requests] == ["/feed?key=AAPL"]


def test_each_market_of_a_price_source_is_reported(check_sources, source_server):
    source_server.replies["/quotes"] = build_json_reply({"gold": 2650.5})
    output = check_sources(PRICES).stdout
    assert "latest XAUUSD: 2650.5 at" in output
    assert "error: latest WTI: no valid price" in output


def test_calendar_entries_are_printed(check_sources, source_server):
    entry = {"title": "Jobs", "country": "USD", "date": "2027-01-08T08:30-05:00", "impact": "High"}
    source_server.replies["/calendar"] = build_json_reply([entry])
    assert "2027-01-08 13:30 UTC  USD  Jobs (high)" in check_sources(CALENDAR).stdout


def test_invalid_list_names_the_key(check_sources):
    result = check_sources(FEED + "max_requests_per_minute = 5")
    assert result.exit_code == 1
    assert "max_requests_per_minute" in result.stderr
