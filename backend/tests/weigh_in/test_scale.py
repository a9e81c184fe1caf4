import pytest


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
