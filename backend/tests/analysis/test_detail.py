from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import update

from app.domain.reads.models import Read, ReadKind
from app.scoring.types import Direction
from tests.support.news import add_report

SATURDAY = datetime(2027, 1, 16, 15, tzinfo=UTC)


@pytest.fixture
def get_detail(client):
    def fetch_detail(user, symbol="XAUUSD", **params):
        response = client.get(f"/markets/{symbol}", headers=user.headers, params=params)
        assert response.status_code == 200
        return response.json()

    return fetch_detail


@pytest.fixture
def staggered_news(scenario):
    add_report(scenario, ["XAUUSD"], "bear", 20, "us_rates", "Fed signals another rate hike")
    scenario.advance_time(hours=3)
    scenario.add_headline("XAUUSD", "neutral", 20)
    scenario.advance_time(minutes=45)
    add_report(
        scenario, ["XAUUSD"], "bull", 60, "us_inflation", "US inflation cools more than expected"
    )
    scenario.advance_time(minutes=15)


def test_unpinned_market_without_news_is_quiet(scenario, get_detail):
    detail = get_detail(scenario.create_user())

    assert detail["market"]["lean"] == "quiet"
    assert (detail["strongRead"], detail["note"]) == (None, None)


def test_broker_spelling_opens_the_canonical_market(scenario, get_detail):
    assert get_detail(scenario.create_user(), "XAUUSDm")["market"]["symbol"] == "XAUUSD"


@pytest.mark.parametrize(("path", "status"), [("NOPE", 404), ("XAUUSD?frame=2h", 422)])
def test_invalid_request_is_refused(scenario, client, path, status):
    response = client.get(f"/markets/{path}", headers=scenario.create_user().headers)

    assert response.status_code == status


@pytest.mark.parametrize("path", ["/markets/XAUUSD", "/focus", "/briefs"])
def test_routes_require_a_token(client, path):
    assert client.get(path).status_code == 401


def test_free_plan_read_unlocks_at_exactly_60_minutes(scenario, get_detail):
    user = scenario.create_user()
    scenario.add_price("XAUUSD", 2000)
    scenario.add_headline("XAUUSD", "bull", 60)

    scenario.advance_time(minutes=59, seconds=59)
    locked_read = get_detail(user)["strongRead"]
    scenario.advance_time(seconds=1)
    visible_read = get_detail(user)["strongRead"]

    assert locked_read.keys() == {"isLocked", "id", "symbol", "unlocksAt"}
    assert datetime.fromisoformat(locked_read["unlocksAt"]) == scenario.now
    expected = {"isLocked": False, "direction": "bull", "strength": 60, "priceAtRead": 2000}
    assert expected.items() <= visible_read.items()


def test_free_plan_keeps_the_earlier_read_while_the_latest_is_locked(scenario, get_detail):
    scenario.add_headline("XAUUSD", "bull", 30)
    scenario.advance_time(hours=2)
    scenario.add_headline("XAUUSD", "bear", 100)

    free_detail = get_detail(scenario.create_user())
    pro_detail = get_detail(scenario.create_user("pro"))

    assert free_detail["strongRead"]["isLocked"]
    assert free_detail["earlierStrongRead"]["direction"] == "bull"
    assert free_detail["earlierStrongRead"]["supersededAt"] is None
    assert pro_detail["strongRead"]["direction"] == "bear"
    assert pro_detail["earlierStrongRead"] is None


def test_locked_payload_changes_no_byte_of_a_free_response(scenario, client, session):
    user = scenario.create_user(pins=["XAUUSD"])
    scenario.add_price("XAUUSD", 2000)
    scenario.add_headline("XAUUSD", "bull", 60)
    scenario.advance_time(minutes=1)
    paths = ["/markets/XAUUSD", "/focus"]
    expected = [client.get(path, headers=user.headers).content for path in paths]

    session.exec(
        update(Read)
        .where(Read.kind == ReadKind.STRONG)
        .values(direction=Direction.BEAR, strength=7, title="Other", price_at_read=1)
    )
    session.commit()
    scenario.advance_time(seconds=0)

    assert [client.get(path, headers=user.headers).content for path in paths] == expected


@pytest.mark.usefixtures("staggered_news")
def test_pro_plan_gets_four_frames_that_exclude_their_start(scenario, get_detail):
    frames = get_detail(scenario.create_user("pro"))["frames"]

    assert [(frame["name"], frame["netWeight"], frame["headlineCount"]) for frame in frames] == [
        ("15m", 0, 0),
        ("1h", 100, 1),
        ("4h", 75, 2),
        ("1d", 40, 3),
    ]


@pytest.mark.parametrize(("params", "expected"), [({}, "1d"), ({"frame": "1h"}, "1h")])
def test_free_plan_gets_one_frame(scenario, get_detail, params, expected):
    frames = get_detail(scenario.create_user(), **params)["frames"]

    assert [frame["name"] for frame in frames] == [expected]


@pytest.mark.usefixtures("staggered_news")
def test_conflict_gives_each_side_its_share_drivers_and_headlines(scenario, get_detail):
    conflict = get_detail(scenario.create_user("pro"))["conflict"]

    assert conflict["neutralShare"] == 0.2
    assert conflict["bull"]["drivers"] == [{"label": "US inflation", "share": 0.6, "sharePct": 60}]
    assert conflict["bear"]["share"] == 0.2
    assert conflict["bear"]["headlines"][0]["title"] == "Fed signals another rate hike"


@pytest.mark.usefixtures("staggered_news")
def test_free_plan_gets_no_conflict_and_only_an_excerpt(scenario, get_detail):
    free_detail = get_detail(scenario.create_user())
    pro_note = get_detail(scenario.create_user("pro"))["note"]

    assert free_detail["conflict"] is None
    assert free_detail["note"]["paragraphs"] == [
        "News on gold leans bullish, as does the main story: "
        "“US inflation cools more than expected” "
        "(Wire, 13:59 ET)."
    ]
    assert (free_detail["note"]["isExcerpt"], pro_note["isExcerpt"]) == (True, False)
    assert len(pro_note["paragraphs"]) == 4


def test_stories_are_the_latest_three_on_every_plan(scenario, get_detail):
    for index in range(4):
        scenario.add_headline("XAUUSD", title=f"Story {index}")

    stories = get_detail(scenario.create_user())["stories"]

    assert [story["title"] for story in stories] == ["Story 3", "Story 2", "Story 1"]


def test_paused_market_keeps_fridays_frames(scenario, get_detail):
    scenario.set_time(SATURDAY - timedelta(hours=17, minutes=30))
    scenario.add_headline("XAUUSD", "bull", 60)
    scenario.set_time(SATURDAY + timedelta(days=1))
    scenario.add_headline("XAUUSD", "bear", 90)

    detail = get_detail(scenario.create_user("pro"))

    assert detail["market"]["isPaused"]
    assert [frame["netWeight"] for frame in detail["frames"]] == [0, 100, 100, 100]


def test_conflict_percentages_add_up_to_100(scenario, get_detail):
    scenario.add_headline("XAUUSD", "bull", 50)
    scenario.add_headline("XAUUSD", "bear", 30)

    conflict = get_detail(scenario.create_user("pro"))["conflict"]

    assert (conflict["bull"]["sharePct"], conflict["bear"]["sharePct"]) == (63, 37)


def test_lead_event_has_its_share_and_the_move_since(scenario, get_detail):
    scenario.add_price("XAUUSD", 2000)
    scenario.add_headline("XAUUSD", "bull", 75, title="Central banks buy more bullion")
    scenario.add_headline("XAUUSD", "bear", 25)
    scenario.advance_time(minutes=1)
    scenario.add_price("XAUUSD", 2010)

    expected = {"title": "Central banks buy more bullion", "sharePct": 75, "changePct": 0.5}
    assert expected.items() <= get_detail(scenario.create_user())["leadEvent"].items()


def test_header_matches_the_frames_before_an_expiry_is_evaluated(scenario, get_detail):
    scenario.add_headline("XAUUSD", "bull", 60)
    scenario.advance_time(hours=24, run_tasks=False)

    assert get_detail(scenario.create_user())["market"]["headlineCount"] == 0
