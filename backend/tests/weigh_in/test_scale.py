from datetime import UTC, datetime

import pytest

from tests.support.news import add_report


@pytest.fixture
def user(scenario):
    return scenario.create_user("free", ["XAUUSD"])


@pytest.fixture
def get_scale(client, user):
    return lambda: client.get("/markets/XAUUSD/weigh-in", headers=user.headers).json()


def test_blocks_carry_their_share_of_the_weight(scenario, get_scale):
    for direction, strength in [("bull", 60), ("bear", 20), ("bull", 20)]:
        scenario.add_headline("XAUUSD", direction, strength)
    scale = get_scale()
    shares = sorted((block["direction"], block["weightShare"]) for block in scale["blocks"])
    assert shares == [("bear", 0.2), ("bull", 0.2), ("bull", 0.6)]
    assert scale["netWeight"] == 60


def test_a_headline_leaves_the_scale_after_exactly_24_hours(scenario, get_scale):
    scenario.add_headline("XAUUSD")
    scenario.advance_time(hours=23, minutes=59, seconds=59)
    assert len(get_scale()["blocks"]) == 1
    scenario.advance_time(seconds=1)
    assert get_scale()["blocks"] == []


def test_scale_says_how_much_opposing_weight_changes_the_lean(scenario, get_scale):
    scenario.add_headline("XAUUSD", "bull", 100)
    expected = {"direction": "bear", "weight": 61, "resultingLean": "mixed"}
    assert get_scale()["tippingPoint"] == expected


def test_scale_says_what_remains_when_the_heaviest_headline_leaves(scenario, get_scale):
    scenario.add_headline("XAUUSD", "bull", 90)
    scenario.advance_time(hours=1)
    scenario.add_headline("XAUUSD", "bear", 10)
    assert get_scale()["heaviestExpiry"] == {
        "leavesAt": "2027-01-13T15:14:00Z",
        "resultingNetWeight": -100,
        "resultingLean": "bearish",
    }


def test_a_friday_forecast_includes_the_pause(scenario, get_scale):
    scenario.set_time(datetime(2027, 1, 15, 15, tzinfo=UTC))
    scenario.add_headline("XAUUSD", "bull", 80)
    scenario.advance_time(hours=5)
    scenario.add_headline("XAUUSD", "bear", 30)
    expiry = get_scale()["heaviestExpiry"]
    assert (expiry["leavesAt"], expiry["resultingLean"]) == ("2027-01-17T22:00:00Z", "quiet")


def test_sides_and_blocks_share_one_rounding(scenario, get_scale):
    scenario.add_headline("XAUUSD", "bull", 50)
    scenario.add_headline("XAUUSD", "bear", 30)
    scale = get_scale()
    assert (scale["bullPct"], scale["bearPct"], scale["neutralPct"]) == (63, 37, 0)
    assert [block["sharePct"] for block in scale["blocks"]] == [63, 37]


@pytest.fixture
def driven_news(scenario):
    add_report(scenario, ["XAUUSD"], "bull", 30, "us_rates", "A governor backs a cut")
    add_report(scenario, ["XAUUSD"], "bull", 20, "us_rates")
    add_report(scenario, ["XAUUSD"], "bull", 25)
    add_report(scenario, ["XAUUSD"], "bull", 15, "market_news")
    add_report(scenario, ["XAUUSD"], "bear", 10, "us_rates")


@pytest.mark.usefixtures("driven_news")
def test_groups_split_each_side_by_driver(get_scale):
    groups = get_scale()["groups"]
    assert [(group["direction"], group["driverLabel"], group["sharePct"]) for group in groups] == [
        ("bull", "Fed policy", 50),
        ("bull", "other news", 40),
        ("bear", "Fed policy", 10),
    ]
    assert groups[0]["leadTitle"] == "A governor backs a cut"


@pytest.mark.usefixtures("driven_news")
def test_basis_is_the_heaviest_driver_of_the_heavier_side(get_scale):
    assert get_scale()["basis"] == {
        "direction": "bull",
        "driverLabel": "Fed policy",
        "headlineCount": 2,
        "sharePct": 50,
        "netWeightWithout": 60,
        "leanWithout": "bullish",
    }


def test_basis_without_a_driver_is_the_heaviest_event(scenario, get_scale):
    for strength in (60, 40):
        scenario.add_headline("XAUUSD", "bear", strength)
    expected = {"driverLabel": None, "headlineCount": 1, "sharePct": 60}
    assert expected.items() <= get_scale()["basis"].items()
