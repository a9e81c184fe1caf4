from datetime import datetime, timedelta

import pytest

from app.markets.pause import Pause, find_pause
from app.markets.types import Desk

MICROSECOND = timedelta(microseconds=1)
WEEKENDS = {
    "winter": ("2026-01-09T22:00Z", "2026-01-11T22:00Z"),
    "summer": ("2026-07-10T21:00Z", "2026-07-12T21:00Z"),
    "daylight saving starts": ("2026-03-06T22:00Z", "2026-03-08T21:00Z"),
    "daylight saving ends": ("2026-10-30T21:00Z", "2026-11-01T22:00Z"),
}


@pytest.fixture(params=WEEKENDS)
def pause(request):
    return Pause(*map(datetime.fromisoformat, WEEKENDS[request.param]))


def test_pause_includes_its_start(pause):
    assert find_pause(Desk.MACRO, pause.starts_at - MICROSECOND) is None
    assert find_pause(Desk.MACRO, pause.starts_at) == pause


def test_pause_excludes_its_end(pause):
    assert find_pause(Desk.MACRO, pause.ends_at - MICROSECOND) == pause
    assert find_pause(Desk.MACRO, pause.ends_at) is None


@pytest.mark.parametrize("desk", [Desk.STOCKS, Desk.INDICES])
def test_other_desks_never_pause(pause, desk):
    assert find_pause(desk, pause.starts_at) is None
