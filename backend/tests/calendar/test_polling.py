import json
from datetime import UTC, datetime, timedelta

import pytest
from hypothesis import given
from hypothesis import strategies as st
from sqlmodel import select

from app.domain.calendar.models import CalendarEntry, Impact
from app.services.sources.calendars import CalendarSource
from app.workflows.ingest.calendars import parse_calendar
from app.workflows.ingest.tasks import dispatch_sources
from tests.support.sources import build_feed_reply, load_health, use_sources

SOURCE = CalendarSource(
    name="Calendar",
    url="https://calendar.example/week",
    time="date",
    currency="country",
    title="title",
    impact="impact",
    forecast="forecast",
    time_zone="America/New_York",
)
ENTRY = {"title": "Retail Sales", "country": "NZD", "date": "2027-01-12T16:45:00Z", "impact": "Low"}


def parse_entry(**fields):
    return parse_calendar(json.dumps([ENTRY | fields]).encode(), SOURCE)[0]


def list_entries(services):
    with services.open_session() as session:
        return session.exec(select(CalendarEntry).order_by(CalendarEntry.scheduled_at)).all()


@pytest.mark.parametrize(
    "date", ["2027-01-12T16:45:00-05:00", "2027-01-12 16:45", 1799790300, "1799790300000"]
)
def test_times_are_read_as_iso_or_unix_times(date):
    assert parse_entry(date=date).scheduled_at == datetime(2027, 1, 12, 21, 45, tzinfo=UTC)


@pytest.mark.parametrize(
    ("impact", "expected"),
    [("High", Impact.HIGH), (3, Impact.HIGH), ("Holiday", Impact.HOLIDAY), (None, Impact.LOW)],
)
def test_impacts_are_read_by_name_or_number(impact, expected):
    assert parse_entry(impact=impact).impact == expected


@pytest.mark.parametrize(("forecast", "expected"), [("", None), (0, "0"), (" 0.8%\0", "0.8%")])
def test_a_blank_figure_is_absent_and_zero_is_a_figure(forecast, expected):
    assert parse_entry(forecast=forecast).forecast == expected


@given(st.dictionaries(st.sampled_from(list(ENTRY)), st.none() | st.text() | st.floats()))
def test_a_malformed_entry_does_not_affect_the_others(fields):
    listings = parse_calendar(json.dumps([ENTRY, ENTRY | fields, None]).encode(), SOURCE)

    assert listings[0].title == "Retail Sales"


def test_a_rescheduled_entry_moves(calendar):
    calendar.poll([calendar.build_entry("CPI y/y", hours=2)])
    moved = calendar.build_entry("CPI y/y", hours=50)

    calendar.poll([moved])

    assert [str(entry.scheduled_at) for entry in list_entries(calendar.services)] == [moved["date"]]


def test_a_cancelled_entry_is_deleted_and_last_weeks_entries_stay(calendar):
    past = calendar.build_entry("Retail Sales", hours=-30)
    calendar.poll([past, calendar.build_entry("CPI y/y")])

    calendar.poll([calendar.build_entry("GDP q/q", hours=5)])

    assert [entry.title for entry in list_entries(calendar.services)] == ["Retail Sales", "GDP q/q"]


def test_duplicates_are_merged_with_their_figures(calendar):
    calendar.poll(
        [
            calendar.build_entry("United States Inflation Rate YoY", impact="Low", forecast="3.1%"),
            calendar.build_entry("CPI y/y", previous="3.3%"),
        ]
    )

    [entry] = list_entries(calendar.services)

    assert (entry.impact, entry.forecast, entry.previous) == (Impact.HIGH, "3.1%", "3.3%")


@pytest.mark.parametrize("content", [{"error": "quota"}, [{"message": "Try again later"}]])
def test_an_unreadable_response_fails_and_keeps_the_entries(calendar, content):
    calendar.poll([calendar.build_entry("CPI y/y")])

    calendar.poll(content)

    assert len(list_entries(calendar.services)) == 1
    assert load_health(calendar.services, "Calendar").failure_count == 1


def test_only_feeds_that_allow_it_are_polled_faster_just_after_a_release(calendar, source_server):
    calendar.poll([calendar.build_entry("CPI y/y", hours=0.1)])
    clock = calendar.services.clock
    [entry] = list_entries(calendar.services)
    source_server.replies["/feed"] = build_feed_reply(["Gold rises"], clock.now())
    feed = {"url": f"{source_server.url}/feed", "interval_seconds": 1800}
    feeds = [feed | {"name": "Fast", "release_interval_seconds": 5}, feed | {"name": "Slow"}]
    services = use_sources(calendar.services, feeds, calendars=[calendar.source])

    def poll_at(time):
        clock.fix_time(time)
        dispatch_sources(services)
        return load_health(services, "Fast").next_fetch_at

    start, release = clock.now(), entry.scheduled_at
    assert poll_at(start) == release
    assert poll_at(release) == release + timedelta(seconds=5)
    assert poll_at(release + timedelta(minutes=6)) == release + timedelta(minutes=36)
    assert load_health(services, "Slow").next_fetch_at == start + timedelta(minutes=30)
