"""Which strong reads alert: levels and quiet hours."""

from datetime import UTC, datetime, time

import pytest
from hypothesis import given
from hypothesis import strategies as st

from app.delivery.alerts.models import AlertPreference
from app.delivery.alerts.preferences import is_quiet_time

# The scenario starts at 00:14 in Tokyo.
TOKYO_NIGHT = {"start": "22:00", "end": "07:00", "timeZone": "Asia/Tokyo"}


def post_repeat(scenario):
    scenario.add_headline("WTI", "bull", 60)
    scenario.add_headline("WTI", "bear", 30)
    scenario.add_headline("WTI", "bull", 50)


def post_thin_read(scenario):
    scenario.add_headline("WTI", "bull", 20)


def post_expiry_read(scenario):
    scenario.add_headline("WTI", "neutral", 100)
    scenario.advance_time(hours=2)
    scenario.add_headline("WTI", "bull", 60, title="Oil jumps")
    scenario.advance_time(hours=22, seconds=1)


@pytest.mark.parametrize("post_reads", [post_repeat, post_thin_read, post_expiry_read])
def test_only_every_strong_read_includes_a_minor_read(
    scenario, list_pushes, save_settings, post_reads
):
    default_user, eager_user = (scenario.create_user("pro", ["WTI"]) for _ in range(2))
    save_settings(eager_user, "every_strong_read")

    post_reads(scenario)

    read_count = len(scenario.list_reads("WTI"))
    assert len(list_pushes(eager_user)) == read_count
    assert len(list_pushes(default_user)) == read_count - 1


@pytest.mark.parametrize(("time_zone", "push_count"), [("Asia/Tokyo", 0), ("Europe/London", 1)])
def test_quiet_hours_follow_the_devices_time_zone(
    scenario, list_pushes, save_settings, time_zone, push_count
):
    user = scenario.create_user("pro", ["WTI"])
    save_settings(user, quiet_hours=TOKYO_NIGHT | {"timeZone": time_zone})

    scenario.add_headline("WTI")
    scenario.advance_time(hours=8)

    assert len(list_pushes(user)) == push_count


def test_a_reversal_in_quiet_hours_is_silent(scenario, list_pushes, save_settings):
    user = scenario.create_user("pro", ["WTI"])
    scenario.add_headline("WTI", "bull", 50)
    save_settings(user, quiet_hours=TOKYO_NIGHT)

    scenario.add_headline("WTI", "bear", 100)

    assert [push.is_silent for push in list_pushes(user)] == [False, True]


@given(st.sets(st.times(), min_size=2, max_size=2), st.integers(0, 2**32))
def test_a_time_is_in_quiet_hours_or_in_their_complement(bounds, timestamp):
    start, end = bounds
    hours = AlertPreference(quiet_start=start, quiet_end=end, time_zone="America/New_York")
    complement = AlertPreference(quiet_start=end, quiet_end=start, time_zone="America/New_York")
    now = datetime.fromtimestamp(timestamp, UTC)

    assert is_quiet_time(hours, now) != is_quiet_time(complement, now)


@pytest.mark.parametrize(("month", "expected"), [(1, True), (7, False)])
def test_quiet_hours_follow_daylight_saving(month, expected):
    hours = AlertPreference(quiet_start=time(22), quiet_end=time(7), time_zone="America/New_York")

    assert is_quiet_time(hours, datetime(2027, month, 12, 11, 30, tzinfo=UTC)) == expected


def test_settings_default_to_important_and_are_saved(client, scenario, save_settings):
    user = scenario.create_user()
    defaults = client.get("/me/alert-settings", headers=user.headers).json()

    save_settings(user, "every_strong_read", TOKYO_NIGHT)

    saved = client.get("/me/alert-settings", headers=user.headers).json()
    assert defaults == {"level": "important", "quietHours": None}
    assert saved == {"level": "every_strong_read", "quietHours": TOKYO_NIGHT}


@pytest.mark.parametrize("change", [{"timeZone": "Tokyo"}, {"end": "22:00"}, {"start": "24:00"}])
def test_invalid_quiet_hours_are_refused(scenario, save_settings, change):
    response = save_settings(scenario.create_user(), quiet_hours=TOKYO_NIGHT | change)

    assert response.status_code == 422
