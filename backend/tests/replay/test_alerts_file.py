import json

from app.domain.calendar.models import Impact
from app.workflows.replay.inputs import InputReader
from app.workflows.replay.tables import TimeFormat
from tests.replay.test_replay import run_replay

CALENDAR = """scheduled_at,currency,title,impact,actual,forecast,previous
2027-01-12T13:30:00Z,USD,Inflation Rate YoY,high,3.4%,3.1,
2027-01-12T15:00:00Z,USD,,low,,,
"""


def test_alerts_file_lists_the_pushes_to_the_board(tmp_path, database_url):
    alerts_path, calendar_path = tmp_path / "alerts.jsonl", tmp_path / "calendar.csv"
    calendar_path.write_text(CALENDAR)
    options = [
        "--board",
        "btcusd.m, WTI",
        "--alerts-file",
        alerts_path,
        "--calendar",
        calendar_path,
    ]

    run_replay(tmp_path, database_url, *map(str, options))

    lines = [json.loads(line) for line in alerts_path.read_text().splitlines()]
    assert [(line["sentAt"], line["symbols"], line["title"]) for line in lines] == [
        ("2027-01-12T10:30:00Z", ["BTCUSD"], "Bitcoin: strong bullish read"),
        ("2027-01-14T10:30:00Z", ["BTCUSD"], "Bitcoin: strong bearish read"),
    ]
    assert "Bitcoin ETFs post record outflows" in lines[1]["body"]


def test_an_unknown_board_market_is_named(tmp_path, database_url):
    options = ["--board", "WTI,NOPE", "--alerts-file", f"{tmp_path}/alerts.jsonl"]

    result = run_replay(tmp_path, database_url, *options)

    assert result.exit_code == 1
    assert "'NOPE' is not a market" in result.stderr


def test_a_calendar_row_without_a_title_is_skipped(tmp_path):
    (tmp_path / "calendar.csv").write_text(CALENDAR)
    reader = InputReader(TimeFormat())

    [listing] = reader.read_calendar(tmp_path / "calendar.csv")

    assert (listing.impact, listing.forecast, listing.previous) == (Impact.HIGH, "3.1", None)
    assert "line 3: title" in reader.skipped_cells[0]
