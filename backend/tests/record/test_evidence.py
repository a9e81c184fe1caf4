from uuid import uuid4

import pytest
from sqlalchemy import text

from app.domain.record import evidence as evidence_module


@pytest.fixture
def evidence_path(scenario):
    """A bullish AAPL read that missed, with news before and after it."""
    scenario.add_price("AAPL", 100)
    scenario.add_headline("AAPL", "bear", 10, title="Bearish")
    scenario.add_headline("AAPL", "neutral", 30, title="Neutral")
    scenario.add_headline("AAPL", "bull", 60, title="Bullish")
    read = scenario.list_reads("AAPL")[-1]
    scenario.advance_time(minutes=30, run_tasks=False)
    scenario.add_price("AAPL", 101)
    scenario.add_headline("AAPL", "bull", 90, title="Later")
    scenario.advance_time(hours=23, minutes=29, run_tasks=False)
    scenario.add_price("AAPL", 98)
    scenario.advance_time(minutes=1)
    return f"/record/reads/{read.id}"


def test_evidence_gives_both_prices_with_their_times(client, evidence_path):
    evidence = client.get(evidence_path).json()

    assert (evidence["result"], evidence["movePct"]) == ("miss", -2)
    assert (evidence["start"]["price"], evidence["start"]["time"]) == (100, "2027-01-12T15:14:00Z")
    assert evidence["end"] == {
        "time": "2027-01-13T15:14:00Z",
        "quotedAt": "2027-01-13T15:13:00Z",
        "price": 98,
        "wasMarketClosed": False,
    }


def test_evidence_lists_the_headlines_as_they_weighed_at_posting(client, evidence_path):
    evidence = client.get(evidence_path).json()

    assert [(item["title"], item["weightShare"]) for item in evidence["headlines"]] == [
        ("Bullish", 0.6),
        ("Neutral", 0.3),
        ("Bearish", 0.1),
    ]
    assert evidence["netWeight"] == 50


def test_shares_cover_the_whole_window_when_the_list_is_capped(client, evidence_path, monkeypatch):
    monkeypatch.setattr(evidence_module, "MAX_HEADLINE_COUNT", 1)

    evidence = client.get(evidence_path).json()

    assert [item["weightShare"] for item in evidence["headlines"]] == [0.6]
    assert (evidence["headlineCount"], evidence["bearShare"]) == (3, 0.1)


def test_price_path_marks_outages_and_closed_hours(client, evidence_path):
    path = client.get(evidence_path).json()["pricePath"]

    assert len(path) == 49
    assert [point["price"] for point in [*path[:3], path[-1]]] == [100, 101, None, 98]
    assert (path[0]["isMarketClosed"], path[24]["isMarketClosed"]) == (False, True)


def test_evidence_outlives_the_quotes(client, session, evidence_path):
    evidence = client.get(evidence_path).json()

    session.connection().execute(text("DELETE FROM price_quote"))
    session.commit()

    assert client.get(evidence_path).json() == evidence


def test_ungraded_read_is_not_found_like_an_unknown_one(client, scenario):
    scenario.add_headline("AAPL")
    [read] = scenario.list_reads("AAPL")

    response = client.get(f"/record/reads/{read.id}")

    assert response.status_code == 404
    assert response.content == client.get(f"/record/reads/{uuid4()}").content


def test_shares_are_rounded_as_on_the_scale(client, scenario):
    scenario.add_price("AAPL", 100)
    scenario.add_headline("AAPL", "bear", 30)
    scenario.add_headline("AAPL", "bull", 50)
    scenario.advance_time(hours=24, run_tasks=False)
    scenario.add_price("AAPL", 101)
    scenario.advance_time(seconds=1)

    evidence = client.get(f"/record/reads/{scenario.list_reads('AAPL')[1].id}").json()

    assert (evidence["bullPct"], evidence["bearPct"]) == (63, 37)
    assert [headline["sharePct"] for headline in evidence["headlines"]] == [63, 37]
