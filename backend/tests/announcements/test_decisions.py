from decimal import Decimal

import pytest

from app.scoring.announcements.reader import read_announcement
from app.scoring.announcements.types import Forecast, Stage

RISE_FORECAST = Forecast(Decimal("3.25"), previous=Decimal("3.00"))


@pytest.mark.parametrize(
    ("title", "currency", "sign"),
    [
        ("ECB lifts its deposit rate to 3.25%", "EUR", 1),
        ("Swiss National Bank cuts by 50 basis points", "CHF", -1),
        ("Australia's central bank delivers a second straight rate hike", "AUD", 1),
        ("BoC votes 5-2 to keep rates on hold, as expected", "CAD", 0),
        ("ECB rate decision: No change this month", "EUR", None),
        ("Bank of Japan stands pat in a surprise", "JPY", None),
        ("RBNZ keeps the OCR steady against forecasts for a hike", "NZD", -1),
        ("BoE Bank Rate Actual 3.00% (Forecast 2.75%, Previous 3.00%)", "GBP", 1),
        ("Fed cuts rates to 3.00% vs 2.75% expected", "USD", 1),
    ],
)
def test_decision_report(title, currency, sign):
    found = read_announcement(title)

    assert (found.stage, found.currency, found.outcome.sign) == (Stage.REPORT, currency, sign)


@pytest.mark.parametrize(
    "title",
    [
        "ECB set to raise rates on Thursday",
        "Gold dips as Fed hike bets build",
        "Euro is supported by ECB hikes",
        "RBA keeps hike option open",
        "BoJ raises its growth forecast",
        "Bank of Thailand holds rates at 1%",
        "Why the Fed held rates steady",
        "Yen firms ahead of BoJ rate decision",
    ],
)
def test_other_titles_state_no_decision(title):
    found = read_announcement(title)

    assert found is None or not found.is_outcome_stated


def test_hold_against_a_forecast_rise_weighs_on_the_currency():
    assert read_announcement("Bank of England holds rates", RISE_FORECAST).outcome.sign == -1


def test_forecast_rise_is_no_surprise_whichever_rate_the_title_quotes():
    outcome = read_announcement("ECB raises rates to 3.10%", RISE_FORECAST).outcome

    assert (outcome.sign, outcome.surprise) == (1, 0)
