"""The templates on generated news, without a database."""

import re
from datetime import timedelta
from decimal import Decimal
from uuid import UUID

import pytest
from hypothesis import assume, given
from hypothesis import strategies as st

from app.domain.market_state.shares import calculate_shares
from app.domain.market_state.weights import calculate_balance
from app.domain.market_state.window import WeighedHeadline
from app.domain.reads.models import TriggerType
from app.domain.record.rules import GradeResult
from app.features.analysis.briefs.text import (
    compose_section_title,
    describe_coverage,
    describe_grades,
)
from app.features.analysis.notes.text import NoteFacts, compose_paragraphs
from app.features.analysis.shifts.reasons import describe_reason
from app.features.analysis.shifts.shift import ExplainedShift, ScoreChange, StatePoint
from app.features.analysis.wording import format_eastern_time, get_market_label
from app.markets.catalog import get_catalog
from app.scoring.drivers import get_drivers
from app.scoring.types import Direction
from tests.support.scenario import START_TIME

ADVICE_PATTERN = re.compile(r"\b(buy|sell|should)\b", re.IGNORECASE)
TYPOGRAPHY_FAULT_PATTERN = re.compile(r"  |,[,.]| [,.]|None|\bone \w+ headlines|-\d")


def build_headline(direction, weight, driver=None, age_minutes=0):
    return WeighedHeadline(
        weight=Decimal(weight),
        headline_id=UUID(int=weight),
        title="A title",
        source="Wire",
        source_count=1,
        published_at=START_TIME - timedelta(minutes=age_minutes),
        direction=Direction(direction),
        strength=weight,
        relevance=1,
        driver=driver,
        event_id=UUID(int=weight),
    )


def build_state(window):
    balance = calculate_balance(window)
    return StatePoint(balance.lean, balance.net_weight, balance.strength)


def build_shift(kept=(), arrived=(), expired=(), corrected=()):
    changes = [
        ScoreChange(
            TriggerType(cause),
            headline.headline_id,
            headline.event_id,
            headline.direction,
            headline.driver,
            headline.weight,
        )
        for cause, headlines in {
            "headline": arrived,
            "expiry": expired,
            "correction": corrected,
        }.items()
        for headline in headlines
    ]
    before, after = build_state([*kept, *expired, *corrected]), build_state([*kept, *arrived])
    return ExplainedShift("XAUUSD", before, after, changes)


headline_lists = st.lists(
    st.builds(
        build_headline,
        st.sampled_from(Direction),
        st.integers(0, 100),
        st.sampled_from([None, *get_drivers()]),
        st.integers(0, 1439),
    ),
    max_size=4,
)


@given(headline_lists, headline_lists, headline_lists, headline_lists)
def test_text_is_well_formed_and_gives_no_advice(kept, arrived, expired, corrected):
    shift = build_shift(kept, arrived, expired, corrected)
    window = sorted(kept + arrived, key=lambda headline: headline.weight, reverse=True)
    shares = calculate_shares(window)
    facts = NoteFacts(
        market=get_catalog()["XAUUSD"],
        now=START_TIME,
        window=window,
        balance=shares.balance,
        side_percents=shares.side_percents,
        events=[],
        releases=[],
        earlier_state=shift.before,
        corrected_count=len(corrected),
        turn=None,
    )

    body = " ".join(compose_paragraphs(facts))

    for text in (body, describe_reason(shift), f"{compose_section_title(shift)}."):
        assert re.fullmatch(r"[A-Z0-9].*\.", text, re.DOTALL)
        assert not ADVICE_PATTERN.search(text)
        assert not TYPOGRAPHY_FAULT_PATTERN.search(text)


@given(headline_lists, headline_lists, headline_lists)
def test_flow_effects_sum_to_the_net_change(kept, arrived, expired):
    total_weight = calculate_balance(kept + arrived).total_weight
    previous_weight = calculate_balance(kept + expired).total_weight
    shift = build_shift(kept, arrived, expired)
    assume(not shift.is_net_steady)

    effect = sum(map(shift.calculate_effect, shift.flows))

    # Each net is rounded by at most half a point.
    tolerance = (total_weight + previous_weight) / 2
    assert abs(effect - abs(shift.net_change) * total_weight) <= tolerance


@pytest.mark.parametrize(
    ("news", "expected"),
    [
        (
            {
                "kept": [("bear", 20)],
                "arrived": [
                    ("bull", 60, "us_inflation"),
                    ("bull", 50, "us_yields"),
                    ("bear", 10, "us_rates"),
                ],
            },
            "Two bullish headlines on US inflation and Treasury yields flipped the lean bullish.",
        ),
        (
            {"arrived": [("bull", 60, "us_inflation"), ("bear", 20, "us_rates")]},
            "A bullish headline on US inflation gave a quiet market a bullish lean. "
            "A bearish headline on Fed policy pulled the other way.",
        ),
        (
            {"kept": [("bull", 60)], "arrived": [("neutral", 20)]},
            "A neutral headline weakened the bullish lean.",
        ),
        (
            {"kept": [("bull", 90), ("bear", 30)], "arrived": [("bull", 30), ("bear", 9)]},
            "A bullish headline and a bearish headline barely moved the net.",
        ),
        (
            {"kept": [("bull", 20)], "expired": [("bull", 80)]},
            "An older bullish headline left the 24-hour window, which cut the strength from 100 "
            "to 20.",
        ),
        (
            {"kept": [("bear", 30)], "corrected": [("bull", 80)]},
            "A bullish headline was corrected or withdrawn, which flipped the lean bearish.",
        ),
        (
            {"arrived": [("bear", 90)], "kept": [("bull", 20)], "corrected": [("bull", 5)]},
            "A bearish headline flipped the lean bearish. A bullish headline was corrected or "
            "withdrawn.",
        ),
        (
            {"corrected": [("bull", 60)]},
            "A bullish headline was corrected or withdrawn. No bullish or bearish headline is left "
            "in the 24-hour window.",
        ),
        (
            {"expired": [("bull", 60)]},
            "No bullish or bearish headline is left in the 24-hour window.",
        ),
    ],
)
def test_reason_names_the_cause(news, expected):
    headlines = {name: [build_headline(*row) for row in rows] for name, rows in news.items()}

    assert describe_reason(build_shift(**headlines)) == expected


@pytest.mark.parametrize(
    ("changed_count", "market_count", "expected"),
    [
        (1, 1, "The news changed on your one market."),
        (2, 2, "The news changed on both of your markets."),
        (1, 12, "The news changed on one of your 12 markets."),
        (0, 5, "No new headlines were weighed and no lean changed."),
    ],
)
def test_coverage_agrees_in_number(changed_count, market_count, expected):
    assert describe_coverage(changed_count, market_count) == expected


@pytest.mark.parametrize(
    ("results", "expected"),
    [
        ([GradeResult.MISS], "One earlier read was graded a miss."),
        ([GradeResult.FLAT], "One earlier read was graded flat."),
        ([None], "One earlier read is waiting for its grade."),
    ],
)
def test_single_grade_is_singular(results, expected):
    assert describe_grades(results) == expected


@pytest.mark.parametrize(
    ("day_count", "expected"),
    [(0, "10:14 ET"), (1, "10:14 ET on Monday"), (7, "10:14 ET on 5 January")],
)
def test_time_names_another_day(day_count, expected):
    assert format_eastern_time(START_TIME - timedelta(days=day_count), START_TIME) == expected


def test_every_market_has_a_label():
    assert all(map(get_market_label, get_catalog()))
