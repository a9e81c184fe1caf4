from datetime import UTC, datetime

import pytest
from sqlmodel import select

from app.features.analysis.models import Note, NoteKind
from app.features.analysis.notes.service import find_desk_note
from app.features.analysis.tasks import refresh_desk_notes


@pytest.fixture
def refresh_note(services):
    def refresh():
        refresh_desk_notes(services)
        with services.open_session() as session:
            return find_desk_note(session, "XAUUSD")

    return refresh


def test_note_states_the_lean_evidence_price_and_expiry(scenario, add_story, refresh_note):
    scenario.add_price("XAUUSD", 2000)
    add_story(["XAUUSD"], "bear", 20, "us_rates", "Fed signals another rate hike")
    scenario.advance_time(hours=4)
    scenario.add_price("XAUUSD", 2010)
    add_story(["XAUUSD"], "bull", 80, "us_inflation", "US inflation cools more than expected")

    assert refresh_note().body.split("\n\n") == [
        "News on gold leans bullish, led by US inflation. Until now it had been bearish.",
        "Of two headlines, one is bullish and carries 80% of the weight: “US inflation cools more "
        "than expected” (Wire). The pushback is one bearish headline on Fed policy, with 20%.",
        "Over the last four hours the net rose from −100 to +60, and the price rose 0.50% to "
        "2,010.00. Without fresh headlines, the news stays bullish until 14:14 ET on Wednesday.",
    ]


def test_thin_news_is_called_out(scenario, refresh_note):
    scenario.add_headline("XAUUSD", "bear", 20)

    assert "That is little news to go on." in refresh_note().body


def test_note_dates_an_earlier_turn(scenario, refresh_note):
    scenario.add_headline("XAUUSD", "bear", 20)
    scenario.advance_time(minutes=10)
    scenario.add_headline("XAUUSD", "bull", 60)
    scenario.advance_time(minutes=10)
    scenario.add_headline("XAUUSD", "bull", 60)

    assert "It turned from bearish to bullish at 10:24 ET." in refresh_note().body


def test_price_commentary_is_not_named_as_a_cause(add_story, refresh_note):
    add_story(["XAUUSD"], "bull", 60, "price_move")
    add_story(["XAUUSD"], "bull", 60, "technical")

    assert refresh_note().preview.endswith("leans bullish, mostly on price and chart commentary.")


def test_note_says_when_expiry_alone_turns_the_lean(scenario, refresh_note):
    scenario.add_headline("XAUUSD", "bull", 90)
    scenario.advance_time(hours=1)
    scenario.add_headline("XAUUSD", "bear", 20)

    assert "turns bearish at 10:14 ET on Wednesday as older ones" in refresh_note().body


def test_note_goes_quiet_with_its_market(scenario, refresh_note):
    scenario.add_headline("XAUUSD")
    scenario.advance_time(hours=24)

    assert refresh_note().preview == "News on gold is quiet: no headlines in the last 24 hours."


def test_friday_note_promises_no_change_during_the_pause(scenario, refresh_note):
    scenario.set_time(datetime(2027, 1, 15, 15, tzinfo=UTC))
    scenario.add_headline("XAUUSD")

    assert refresh_note().body.endswith("stays bullish into the weekend pause at 17:00 ET.")


@pytest.mark.parametrize(
    ("neutral_weight", "minute_count", "is_rewritten"),
    [(10, 59, False), (11, 1, True), (1, 60, True)],
    ids=["9 points", "10 points", "small change after an hour"],
)
def test_only_a_material_change_rewrites_the_note(
    scenario, refresh_note, neutral_weight, minute_count, is_rewritten
):
    scenario.add_headline("XAUUSD", "bull", 100)
    first_note = refresh_note()
    scenario.advance_time(minutes=minute_count)

    scenario.add_headline("XAUUSD", "neutral", neutral_weight)

    assert (refresh_note().id != first_note.id) == is_rewritten


def test_market_keeps_one_desk_note(scenario, session, refresh_note):
    for direction in ("bull", "bear", "bear"):
        scenario.add_headline("XAUUSD", direction)
        refresh_note()

    (note,) = session.exec(select(Note).where(Note.kind == NoteKind.ANALYSIS))

    assert note.lean == "bearish"


def test_task_takes_one_query_when_nothing_changed(
    scenario, services, refresh_note, record_queries
):
    scenario.add_headline("XAUUSD")
    refresh_note()

    with record_queries() as statements:
        refresh_desk_notes(services)

    assert len(statements) == 1


def test_detail_reports_a_pending_note_until_the_task_runs(scenario, client, refresh_note):
    headers = scenario.create_user().headers
    scenario.add_headline("XAUUSD")

    assert client.get("/markets/XAUUSD", headers=headers).json()["isNotePending"]
    refresh_note()
    assert not client.get("/markets/XAUUSD", headers=headers).json()["isNotePending"]
