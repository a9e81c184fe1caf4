from decimal import Decimal

import pytest
from hypothesis import given
from hypothesis import strategies as st

from app.scoring.announcements.reader import read_announcement
from app.scoring.announcements.subjects import describe_subject, read_calendar_title
from app.scoring.announcements.types import Forecast, Stage

WIRE_FORMATS = [
    "UK May {name} {actual}% y/y vs {forecast}% expected",
    "UK {name} YoY Actual {actual}% (Forecast {forecast}%, Previous 9.9%)",
    "United Kingdom {name} (YoY) came in at {actual}%, against expectations ({forecast}%) in June",
    "United Kingdom {name} against forecasts ({forecast}%) in June: Actual ({actual}%)",
    "UK {name} (Nov) Y/Y {actual}% vs. Exp. {forecast}% (Prev. 9.9%)",
    "UK {name} for the 3rd quarter {actual}% versus {forecast} estimate",
    "UK Q3 2026 {name} {actual}% (expected {forecast}%, prior 9.9%)",
    "UK {name} at {actual}% yr/yr, poll expected {forecast}%",
]
figures = st.decimals(min_value=-9, max_value=9, places=1)


@pytest.mark.parametrize(("name", "effect"), [("CPI", 1), ("GDP", 1), ("jobless rate", -1)])
@given(wire_format=st.sampled_from(WIRE_FORMATS), actual=figures, forecast=figures)
def test_sign_follows_the_gap_to_the_forecast(name, effect, wire_format, actual, forecast):
    found = read_announcement(wire_format.format(name=name, actual=actual, forecast=forecast))

    assert (found.currency, found.stage) == ("GBP", Stage.REPORT)
    assert found.outcome.sign == effect * ((actual > forecast) - (actual < forecast))


@pytest.mark.parametrize(
    ("title", "sign"),
    [
        ("US jobless claims fall by 4,000 to 231,000 vs 225K expected", -1),
        ("US CPI 0.4% m/m, 2.2% y/y vs 2.1% y/y expected", 1),
        ("US economy sheds 41,000 jobs vs 12,000 gain expected", -1),
        ("US retail sales fall 0.1% vs 0.5% drop expected", 1),
        ("Canadian inflation slows less than expected", 1),
        ("Australian jobless rate rises more than forecast", -1),
        ("Japan GDP picks up to 1.1% but misses estimates", -1),
        ("Swiss retail sales unexpectedly drop", -1),
        ("Euro zone inflation climbs to 2.4%, in line with forecasts", 0),
        ("UK consumer prices rose 2.9% in June", None),
    ],
)
def test_outcome_sign(title, sign):
    assert read_announcement(title).outcome.sign == sign


@pytest.mark.parametrize(
    "title",
    [
        "Inflation in Ghana climbs more than expected",
        "US tariffs push Brazil inflation above forecasts",
        "Korea jobless claims rise more than expected",
        "Bavaria CPI 2.1% vs 1.9% expected",
    ],
)
def test_economy_is_never_guessed(title):
    assert read_announcement(title).currency is None


@pytest.mark.parametrize(
    ("title", "stage"),
    [
        ("US May payrolls 120K vs 90K expected", Stage.REPORT),
        ("Gold slips as US inflation tops forecasts", Stage.REACTION),
        ("US inflation expected to rise to 3.1% in June", Stage.PREVIEW),
        ("Dollar drifts ahead of US CPI", Stage.PREVIEW),
        ("Yields settle after US CPI", Stage.MENTION),
        ("Fed's Doe: US inflation eased over the summer", Stage.MENTION),
    ],
)
def test_stage(title, stage):
    assert read_announcement(title).stage == stage


@pytest.mark.parametrize(
    "title", ["UK inflation expectations ease in survey", "Payroll software maker raises $4M"]
)
def test_topic_is_no_release(title):
    assert read_announcement(title) is None


def test_revised_figure_is_not_first_tier():
    assert read_announcement("Eurozone June final CPI 2.1% vs 2.0% expected").tier == 2


def test_calendar_forecast_gives_a_bare_figure_its_sign():
    found = read_announcement("US inflation jumps to 3.4%", Forecast(Decimal("3.6")))

    assert found.outcome.sign == -1


@pytest.mark.parametrize(
    ("currency", "title", "label"),
    [
        ("USD", "Non-Farm Employment Change", "US jobs report"),
        ("USD", "Federal Funds Rate", "Fed rate decision"),
        ("GBP", "Official Bank Rate", "Bank of England rate decision"),
        ("EUR", "Main Refinancing Rate", "ECB rate decision"),
        ("EUR", "German Prelim CPI m/m", "German inflation"),
    ],
)
def test_calendar_title_names_its_subject(currency, title, label):
    assert describe_subject(read_calendar_title(currency, title).subject) == label
