from datetime import UTC, datetime, timedelta

import pytest

from tests.support.news import add_report, correct_report

FRIDAY_10_00 = datetime(2027, 1, 15, 15, tzinfo=UTC)


@pytest.fixture
def get_paragraphs(scenario, client):
    def fetch_note(plan="pro"):
        response = client.get("/markets/XAUUSD", headers=scenario.create_user(plan).headers)
        return response.json()["note"]["paragraphs"]

    return fetch_note


def test_note_leads_with_the_event_and_the_price_then_what_is_due(
    scenario, add_release, get_paragraphs
):
    add_report(scenario, ["XAUUSD"], "bear", 20, "us_rates", "Fed signals another rate hike")
    scenario.advance_time(hours=4)
    scenario.add_price("XAUUSD", 2000)
    add_report(scenario, ["XAUUSD"], "bull", 80, "us_yields", "Treasury yields slide")
    scenario.advance_time(minutes=30)
    scenario.add_price("XAUUSD", 2010)
    add_release(datetime(2027, 1, 13, 13, 30, tzinfo=UTC))

    assert get_paragraphs() == [
        "News on gold leans bullish, as does the main story: “Treasury yields slide” "
        "(Wire, 14:14 ET). The price is up 0.50% since.",
        "On the bearish side: “Fed signals another rate hike” (Wire, 10:14 ET).",
        "Due next: US inflation at 08:30 ET on Wednesday (forecast 3.1%).",
        "The net is +60 on two headlines: 80% bullish and 20% bearish. Four hours ago the net "
        "was −100. It turned from bearish to bullish at 14:14 ET.",
        "Without fresh headlines, the news stays bullish until 14:14 ET on Wednesday.",
    ]


def test_free_excerpt_is_the_first_paragraph(scenario, get_paragraphs):
    scenario.add_headline("XAUUSD")

    assert get_paragraphs("free") == get_paragraphs("pro")[:1]


def test_note_follows_a_small_change_at_once(scenario, get_paragraphs):
    for direction, strength in (("bull", 60), ("bear", 20), ("bull", 20)):
        scenario.add_headline("XAUUSD", direction, strength)
    scenario.advance_time(minutes=30)
    scenario.add_headline("XAUUSD", "bear", 45)
    assert "The net is +10 on four headlines" in " ".join(get_paragraphs())

    scenario.add_headline("XAUUSD", "bull", 15)

    assert "The net is +19 on five headlines" in " ".join(get_paragraphs())


def test_thin_news_is_stated(scenario, get_paragraphs):
    scenario.add_headline("XAUUSD", "bear", 20)

    assert "That is little news to go on." in " ".join(get_paragraphs())


def test_news_leads_ahead_of_heavier_price_commentary(scenario, get_paragraphs):
    add_report(scenario, ["XAUUSD"], "bull", 80, "price_move", "Gold jumps")
    assert "led by price commentary: “Gold jumps”" in get_paragraphs()[0]

    add_report(scenario, ["XAUUSD"], "bull", 40, "us_yields", "Yields slide")

    assert "as does the main story: “Yields slide”" in get_paragraphs()[0]


def test_major_event_without_a_direction_leads(scenario, get_paragraphs):
    add_report(scenario, ["XAUUSD"], "bull", 60, "us_yields")
    add_report(scenario, ["XAUUSD"], "neutral", 10, title="Fed holds rates", is_major=True)

    assert get_paragraphs()[0] == (
        "News on gold leans bullish. The main event has no clear direction: “Fed holds rates” "
        "(Wire, 10:14 ET)."
    )


def test_light_major_event_is_not_said_to_lead_the_lean(scenario, get_paragraphs):
    add_report(scenario, ["XAUUSD"], "bear", 90, "us_yields")
    add_report(scenario, ["XAUUSD"], "bear", 3, title="Fed holds rates", is_major=True)

    assert get_paragraphs()[0] == (
        "News on gold leans bearish, as does the main story: “Fed holds rates” (Wire, 10:14 ET)."
    )


def test_late_report_of_an_older_event_leads(scenario, get_paragraphs):
    first = add_report(scenario, ["XAUUSD"])
    scenario.advance_time(hours=12)
    add_report(scenario, ["XAUUSD"], title="A late report", event_id=first.event_id)
    scenario.advance_time(hours=13)

    assert "main story: “A late report” (Wire, 22:14 ET on Tuesday)" in get_paragraphs()[0]


def test_note_drops_a_withdrawn_report_and_says_so(scenario, get_paragraphs):
    add_report(scenario, ["XAUUSD"], "bear", 30)
    report = add_report(scenario, ["XAUUSD"], "bull", 90, title="A false report")
    scenario.advance_time(minutes=5)

    correct_report(scenario, report)

    text = " ".join(get_paragraphs())
    assert "One earlier report was corrected or withdrawn and no longer counts." in text
    assert "A false report" not in text


def test_note_says_when_expiry_alone_turns_the_lean(scenario, get_paragraphs):
    scenario.add_headline("XAUUSD", "bull", 90)
    scenario.advance_time(hours=1)
    scenario.add_headline("XAUUSD", "bear", 20)

    assert "turns bearish at 10:14 ET on Wednesday as older ones" in get_paragraphs()[-1]


def test_note_is_quiet_once_the_window_is_empty(scenario, get_paragraphs):
    scenario.add_headline("XAUUSD")
    scenario.advance_time(hours=24)

    assert get_paragraphs() == ["News on gold is quiet: no headlines in the last 24 hours."]


@pytest.mark.parametrize("hours_after_news", [0, 24], ids=["Friday", "Saturday"])
def test_friday_forecast_accounts_for_the_pause(scenario, get_paragraphs, hours_after_news):
    scenario.set_time(FRIDAY_10_00)
    scenario.add_headline("XAUUSD", "bull", 80)
    scenario.set_time(FRIDAY_10_00 + timedelta(hours=5))
    scenario.add_headline("XAUUSD", "bear", 30)
    scenario.advance_time(hours=hours_after_news)

    assert get_paragraphs()[-1] == (
        "Without fresh headlines, the news stays bullish through the weekend pause and goes quiet "
        "at 17:00 ET on Sunday."
    )
