from uuid import uuid4

import pytest
from hypothesis import given
from hypothesis import strategies as st

from app.features.weigh_in.headline_detail import split_title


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


def test_headline_reports_its_share_of_the_window(client, scenario, user):
    headline_id = scenario.add_headline("XAUUSD", "bull", 30, title="Gold climbs")
    scenario.add_headline("XAUUSD", "bear", 90)
    headline = client.get(f"/headlines/{headline_id}", headers=user.headers).json()
    assert (headline["title"], headline["weightShare"]) == ("Gold climbs", 0.25)


def test_an_expired_headline_has_no_share(client, scenario, user):
    headline_id = scenario.add_headline("XAUUSD")
    scenario.advance_time(hours=25)
    headline = client.get(f"/headlines/{headline_id}", headers=user.headers).json()
    assert headline["weightShare"] is None


def test_an_unknown_headline_is_not_found(client, user):
    assert client.get(f"/headlines/{uuid4()}", headers=user.headers).status_code == 404


@given(st.text(), st.sets(st.integers(0, 40), max_size=6).map(sorted))
def test_phrases_join_to_the_title(title, offsets):
    spans = [list(span) for span in zip(offsets[::2], offsets[1::2], strict=False)]
    assert "".join(phrase.text for phrase in split_title(title, spans)) == title
