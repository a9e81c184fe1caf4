from datetime import UTC, date, datetime, timedelta

import pytest
from sqlalchemy import text

from app.core.pagination import PAGE_SIZE
from app.scoring.types import Direction
from tests.support.reads import DAY, store_graded_read, store_read
from tests.support.scenario import START_TIME


def get_counts(stats):
    return stats["hitCount"], stats["missCount"], stats["flatCount"]


def test_acceptance_check_8_a_miss_stays_listed(client, scenario):
    scenario.add_price("NVDA", 100)
    scenario.add_headline("NVDA", "bull")
    scenario.advance_time(hours=24, run_tasks=False)
    scenario.add_price("NVDA", 98)
    scenario.advance_time(days=200)

    record = client.get("/record/stocks").json()

    assert record["hitRate"] == 0
    assert [(item["symbol"], item["result"]) for item in record["items"]] == [("NVDA", "miss")]


def test_empty_record_has_no_rates(client):
    record = client.get("/record/indices").json()

    rates = [record[key] for key in ("hitRate", "interval", "alwaysBullishRate", "averageMovePct")]
    assert rates == [None] * 4
    assert (record["verdict"], record["items"], record["nextCursor"]) == ("too_few", [], None)


def test_summary_figures(client, session):
    store_graded_read(session, 2)
    store_graded_read(session, -1, direction=Direction.BEAR)
    store_graded_read(session, -3, direction=Direction.BEAR)
    store_graded_read(session, -1.1)
    store_graded_read(session, 0.1)
    store_read(session)
    session.commit()

    record = client.get("/record/stocks").json()

    assert (*get_counts(record), record["pendingCount"]) == (3, 1, 1, 1)
    assert (record["hitRate"], record["alwaysBullishRate"]) == (0.75, 0.25)
    assert record["averageMovePct"] == pytest.approx(1)
    assert record["interval"] == pytest.approx({"low": 0.3006, "high": 0.9544}, abs=1e-4)


def test_desks_are_counted_separately(client, session):
    store_graded_read(session, 1, symbol="AAPL")
    store_graded_read(session, -1, symbol="SPX")

    desks = client.get("/record").json()["desks"]

    assert {desk["desk"]: desk["hitRate"] for desk in desks} == {
        "stocks": 1,
        "indices": 0,
        "macro": None,
    }
    assert [item["symbol"] for item in client.get("/record/indices").json()["items"]] == ["SPX"]


@pytest.mark.parametrize("period", ["all", "7d"])
def test_breakdown_has_subtotals(client, session, period):
    store_graded_read(session, 1, symbol="AAPL")
    store_graded_read(session, -1, symbol="TSLA", is_repeat=True)
    store_graded_read(session, 1, symbol="TSLA", was_market_closed=True, direction=Direction.BEAR)
    store_graded_read(session, 0, symbol="TSLA", was_market_closed_at_24h=True)

    breakdown = client.get("/record/stocks", params={"period": period}).json()["breakdown"]

    assert [(stats["symbol"], get_counts(stats)) for stats in breakdown.pop("byMarket")] == [
        ("TSLA", (0, 2, 1)),
        ("AAPL", (1, 0, 0)),
    ]
    del breakdown["byStrength"]
    assert {name: get_counts(stats) for name, stats in breakdown.items()} == {
        "bullish": (1, 1, 1),
        "bearish": (0, 1, 0),
        "marketOpen": (1, 1, 0),
        "marketClosed": (0, 1, 1),
        "firstReads": (1, 1, 1),
        "repeats": (0, 1, 0),
    }


def test_each_strength_band_includes_both_of_its_bounds(client, session):
    for strength in (0, 24, 25, 49, 50, 74, 75, 100):
        store_graded_read(session, 1, strength=strength)

    bands = client.get("/record/stocks").json()["breakdown"]["byStrength"]

    assert [(band["minStrength"], band["maxStrength"], band["hitCount"]) for band in bands] == [
        (0, 24, 2),
        (25, 49, 2),
        (50, 74, 2),
        (75, 100, 2),
    ]


def test_period_starts_at_midnight_in_new_york(client, session):
    start_time = datetime(2027, 1, 5, 5, tzinfo=UTC)
    store_read(session, posted_at=start_time - DAY)
    store_graded_read(session, -1, posted_at=start_time - timedelta(seconds=1))
    store_graded_read(session, 1, posted_at=start_time)

    record = client.get("/record/stocks?period=7d").json()

    assert (*get_counts(record), record["pendingCount"]) == (1, 0, 0, 0)
    assert [item["result"] for item in record["items"]] == ["hit"]
    assert record["chart"][0] == {
        "firstDay": "2027-01-05",
        "lastDay": "2027-01-05",
        "hitCount": 1,
        "missCount": 0,
        "flatCount": 0,
    }


@pytest.mark.parametrize(
    ("period", "bucket_count", "hit_count"),
    [("7d", 7, 2), ("30d", 30, 3), ("90d", 30, 5), ("all", 29, 6)],
)
def test_chart_puts_each_read_in_the_bucket_of_its_day(
    client, session, period, bucket_count, hit_count
):
    days = [
        store_graded_read(session, 1, posted_at=START_TIME - age * DAY).posted_at.date()
        for age in (1, 7, 30, 31, 90, 400)
    ]

    chart = client.get("/record/stocks", params={"period": period}).json()["chart"]

    assert len(chart) == bucket_count
    assert sum(bucket["hitCount"] for bucket in chart) == hit_count
    for bucket in chart:
        first_day, last_day = (date.fromisoformat(bucket[key]) for key in ("firstDay", "lastDay"))
        assert bucket["hitCount"] == sum(first_day <= day <= last_day for day in days)


def test_list_filters_leave_the_figures_unchanged(client, session):
    store_graded_read(session, 1, symbol="AAPL")
    store_graded_read(session, -1, symbol="TSLA")
    expected = store_graded_read(session, -1, symbol="AAPL")

    record = client.get("/record/stocks?result=miss&symbol=AAPL").json()

    assert [item["id"] for item in record["items"]] == [str(expected.id)]
    assert get_counts(record) == (1, 2, 0)


def test_pages_cover_reads_with_equal_times_once(client, session):
    read_ids = [str(store_graded_read(session, 1).id) for _ in range(PAGE_SIZE + 2)]

    first_page = client.get("/record/stocks").json()
    last_page = client.get("/record/stocks", params={"cursor": first_page["nextCursor"]}).json()

    assert [item["id"] for item in first_page["items"] + last_page["items"]] == read_ids[::-1]
    assert (last_page["nextCursor"], last_page["breakdown"]) == (None, None)


def test_locked_payload_changes_no_public_byte(client, scenario, session):
    store_graded_read(session, 1)
    scenario.add_price("AAPL", 100)
    scenario.add_headline("AAPL")
    graded_read, locked_read = scenario.list_reads("AAPL")
    paths = [
        "/record",
        "/record/stocks",
        "/record/stocks?period=7d",
        "/record/stocks/export",
        f"/record/reads/{graded_read.id}",
        f"/record/reads/{locked_read.id}",
    ]
    bodies = [client.get(path).content for path in paths]

    statement = text(
        "UPDATE read SET direction = 'BEAR', strength = 1, net_weight = -41, title = 'Other', "
        "price_at_read = 7, target_move_pct = 9, is_repeat = NOT is_repeat WHERE id = :id"
    )
    session.connection().execute(statement, {"id": locked_read.id})
    session.commit()

    assert [client.get(path).content for path in paths] == bodies


@pytest.mark.parametrize(
    ("path", "status"),
    [
        ("/record/bonds", 422),
        ("/record/stocks?period=1y", 422),
        ("/record/stocks?result=win", 422),
        ("/record/stocks?cursor=abc", 422),
        ("/record/stocks?symbol=%00", 404),
        ("/record/stocks/export?period=1y", 422),
        ("/record/reads/1", 422),
    ],
)
def test_bad_input_is_refused(client, path, status):
    assert client.get(path).status_code == status
