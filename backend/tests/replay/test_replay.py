import json
from datetime import UTC, datetime, timedelta
from decimal import Decimal

from sqlmodel import select
from typer.testing import CliRunner

from app.cli import create_cli
from app.domain.headlines.items import build_news_item
from app.domain.prices.gaps import INITIAL_HISTORY
from app.domain.prices.models import PriceQuote
from app.domain.prices.quotes import build_quote_series
from app.workflows.ingest.analysis import analyze_item
from app.workflows.replay.service import replay_history

HEADLINES = """published_at,title,source,url
2027-01-12T10:30:00Z,Apple surges on record sales,Wire,https://wire.example/1
2027-01-12T10:30:00Z,Bitcoin ETFs draw record inflows,Wire,https://wire.example/2
2027-01-12T10:35:00Z,Bitcoin ETFs draw record inflows,Other,https://other.example/1
2027-01-14T10:30:00Z,Bitcoin ETFs post record outflows,Wire,https://wire.example/3
"""


def run_replay(directory, database_url, *options):
    start = datetime(2027, 1, 12, tzinfo=UTC)
    rows = [f"{start + timedelta(hours=hour)},BTCUSD,{1000 + hour}" for hour in range(96)]
    (directory / "prices.csv").write_text("\n".join(["quoted_at,symbol,price", *rows]))
    (directory / "headlines.csv").write_text(HEADLINES)
    paths = ["--headlines", f"{directory}/headlines.csv", "--prices", f"{directory}/prices.csv"]
    return CliRunner().invoke(
        create_cli(), ["replay", *paths, *options], env={"DATABASE_URL": database_url}
    )


def replay_titles(services, titles_by_time):
    items = [build_news_item(title, "Wire", "", time) for time, title in titles_by_time.items()]
    replay_history(services.engine, list(map(analyze_item, items)), [])


def test_command_prints_the_graded_result(tmp_path, database_url):
    assert json.loads(run_replay(tmp_path, database_url).stdout) == {
        "headlineCount": 4,
        "storyCount": 3,
        "storyReadCount": 3,
        "strongReadCount": 3,
        "hitCount": 1,
        "missCount": 1,
        "flatCount": 0,
        "pendingCount": 1,
        "skippedCellCount": 0,
    }


def test_command_joins_headline_files_and_counts_skipped_cells(tmp_path, database_url):
    path = tmp_path / "more.csv"
    path.write_text("published_at,title,url\n2027-01-12T11:00:00Z,Town fair opens,/fair\n")
    result = run_replay(tmp_path, database_url, "--headlines", str(path))
    counts = json.loads(result.stdout)
    assert (counts["headlineCount"], counts["skippedCellCount"]) == (5, 1)
    assert "line 2: url is '/fair'" in result.stderr


def test_keep_refuses_a_database_that_has_tables(tmp_path, services):
    result = run_replay(tmp_path, services.settings.database_url, "--keep")
    assert result.exit_code == 1
    assert "needs an empty database" in result.stderr


def test_weekend_news_posts_when_the_pause_ends(services, scenario):
    replay_titles(services, {datetime(2027, 1, 17, 12, tzinfo=UTC): "Bitcoin surges to a record"})
    [read] = scenario.list_reads("BTCUSD")
    assert read.posted_at == datetime(2027, 1, 17, 22, tzinfo=UTC)


def test_expiry_posts_a_read_at_the_24_hour_mark(services, scenario):
    time = datetime(2027, 1, 12, 12, tzinfo=UTC)
    replay_titles(
        services,
        {
            time: "Bitcoin surges to a record",
            time + timedelta(hours=1): "Bitcoin plunges on a hack",
        },
    )
    read = scenario.list_reads("BTCUSD")[-1]
    assert (read.trigger_type, read.posted_at) == ("expiry", time + timedelta(hours=24))


def test_read_is_graded_on_the_last_quote_of_the_file(services):
    start = datetime(2027, 1, 12, 10, tzinfo=UTC)
    end = start + timedelta(hours=24)
    quotes = build_quote_series("BTCUSD", {start: Decimal(100), end: Decimal(110)}, 3600, end)
    item = build_news_item("Bitcoin surges to a record", "Wire", "", start + timedelta(minutes=1))

    assert replay_history(services.engine, [analyze_item(item)], quotes).hit_count == 1


def test_quotes_before_the_one_in_force_at_the_start_of_the_lookback_are_dropped(services, session):
    start = datetime(2027, 1, 12, 10, tzinfo=UTC)
    times = [start - INITIAL_HISTORY + timedelta(days=offset) for offset in (-9, -2, 1)]
    quotes = build_quote_series("BTCUSD", dict.fromkeys(times, Decimal(100)), 3600, start)
    item = build_news_item("Bitcoin surges to a record", "Wire", "", start)

    replay_history(services.engine, [analyze_item(item)], quotes)

    assert sorted(session.exec(select(PriceQuote.quoted_at))) == times[1:]


def test_headlines_without_a_market_are_stored(services):
    titles = ["Village fair opens", "Bitcoin surges to a record", "Choir wins a prize"]
    start = datetime(2027, 1, 12, 10, tzinfo=UTC)
    items = [
        build_news_item(title, "Wire", "", start + timedelta(days=2 * index))
        for index, title in enumerate(titles)
    ]

    assert replay_history(services.engine, list(map(analyze_item, items)), []).story_count == 3
