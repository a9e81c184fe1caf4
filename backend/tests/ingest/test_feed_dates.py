from datetime import UTC, datetime, timedelta, timezone
from email.utils import format_datetime
from zoneinfo import ZoneInfo

import pytest
from hypothesis import given
from hypothesis import strategies as st

from app.workflows.ingest.feed_dates import parse_feed_date

DEFAULT_ZONE = ZoneInfo("UTC")
EXPECTED = datetime(2026, 7, 15, 8, tzinfo=UTC)


@pytest.mark.parametrize(
    "text",
    [
        "Wed, 15 Jul 2026 08:00:00 GMT",
        "Wed, 15 Jul 2026 08:00:00 -0000",
        "Wed, 15 Jul 2026 08:00 UT",
        "wed, 15 jul 26 08:00:00 z",
        "Wed, 15 Jul 2026 04:00:00 EDT",
        "Wed, 15 Jul 2026 03:00:00 EST",
        "Wed, 15 Jul 2026 09:00:00 BST",
        "Wed, 15 Jul 2026 10:00:00 CEST",
        "Wed, 15 Jul 2026 13:30:00 IST",
        "Wed, 15 Jul 2026 16:00:00 SGT",
        "Wed, 15 Jul 2026 17:00:00 JST",
        "Wed, 15 Jul 2026 18:00:00 AEST",
        "Wed, 15 Jul 2026 15:00:00 GMT+7",
        "Wed, 15 Jul 2026 13:30:00 UTC+5:30",
        "Wed, 15 Jul 2026 03:00:00 GMT-0500",
        "Wed, 15 Jul 2026 10:00:00 +0200 (CEST)",
        "Wed, 15 Jul 2026 16:00:00 +0800 CST",
        "Wed Jul 15 2026 15:00:00 GMT+0700 (Indochina Time)",
        "Wed, 15 Jul 2026 10:00:00 CEST+2",
        "15-Jul-2026 10:00 CEST",
        "Jul 15, 2026 08:00 GMT",
        "Jul 15, 2026 5:00 PM JST",
        "Wed, 15 Jul 2026 05:00:00 PM +0900",
        "Wednesday, July 15th, 2026 at 4:00 a.m. ET",
        "07/15/2026 08:00",
        "15.07.2026 08:00",
        "2026-07-15 08:00:00",
        "2026-07-15T08:00:00.000Z",
        "2026-07-15T10:00:00+02:00[Europe/Paris]",
        "Wed, 15 Jul 2026 17:00:00 (JST)",
        "Wed, 15 Jul 2026 04:00:00 America/New_York",
        "2026-07-15 5:00 PM (Asia/Tokyo)",
        "1784102400",
        "1784102400000",
    ],
)
def test_date_gives_the_right_instant(text):
    assert parse_feed_date(text, DEFAULT_ZONE) == EXPECTED


@pytest.mark.parametrize(
    "text", ["08.07.2026 08:00", "Wed, 07/08/2026 - 08:00", "Wednesday 08/07/2026 08:00"]
)
def test_dots_or_a_weekday_decide_the_order_of_day_and_month(text):
    assert parse_feed_date(text, DEFAULT_ZONE) == EXPECTED.replace(day=8)


@pytest.mark.parametrize("text", ["2026-07-15 16:00:00", "Wed, 15 Jul 2026 16:00:00 CST"])
def test_feed_zone_applies_to_a_date_without_an_offset(text):
    assert parse_feed_date(text, ZoneInfo("Asia/Shanghai")) == EXPECTED


@pytest.mark.parametrize(
    "text",
    [
        "",
        "soon",
        "2 hours ago",
        "08:00 GMT",
        "Wed, 15 Jul",
        "July 2026",
        "15 Jul 2026 08:00 (Indochina Time)",
        "06/07/2026 08:00",
        "Fri, 06/07/2026 08:00",
        "Wed, 15 Jul 2026 08:00:00 Asia/Nowhere",
        "Wed, 15 Jul 2026 08:00:00 XYZ",
        "Wed, 32 Jul 2026 08:00:00 GMT",
        "Wed, 15 Jul 2026 08:00:00 +9900",
        "0000-00-00 00:00:00",
    ],
)
def test_incomplete_or_ambiguous_date_is_unreadable(text):
    assert parse_feed_date(text, DEFAULT_ZONE) is None


@given(st.integers(10**9, 3 * 10**9), st.integers(-48, 56))
def test_standard_formats_round_trip(seconds, quarter_hours):
    time = datetime.fromtimestamp(seconds, timezone(timedelta(minutes=15 * quarter_hours)))
    texts = [time.isoformat(), format_datetime(time), str(seconds)]
    assert {parse_feed_date(text, DEFAULT_ZONE) for text in texts} == {time}
