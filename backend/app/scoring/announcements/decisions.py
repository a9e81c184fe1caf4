"""Reads a central bank's rate decision."""

import re
from collections.abc import Iterator
from decimal import Decimal
from typing import NamedTuple

from app.scoring.announcements.clauses import find_stage, is_title_lead
from app.scoring.announcements.figures import Role, find_figures
from app.scoring.announcements.types import RATE_DECISION, Announcement, Forecast, Outcome, Span
from app.scoring.announcements.vocabulary import ECONOMIES, compile_pattern, join_named_groups

# In percentage points. A change that a title does not quantify counts as one step.
RATE_STEP = Decimal("0.25")

# A bank is also named by its economy: "Japan's central bank", "New Zealand raises rates".
_BANKS = {
    key: rf"(?:{economy.names} )?{economy.bank}|{economy.names}(?:['’]s)? (?:central|reserve) bank"
    rf"|{economy.names}(?= (?:<rate_series>|<rate_rise> |<rate_cut> |<rate_hold> ))"
    for key, economy in ECONOMIES.items()
    if economy.bank
}
_BANK_PATTERN = compile_pattern(rf"\b{join_named_groups(_BANKS)}(?!\w)")
_CLAUSE_START_PATTERN = compile_pattern(r"<clause_start>(?:the |(?-i:[A-Z]\w+) )?$")
_VERB = r"(?:(?P<rise><rate_rise>)|(?P<cut><rate_cut>)|(?P<hold><rate_hold>))"
_STEP = (
    r"(?:\d+ ?(?:bps?|basis[- ]points?)"
    r"|(?:a )?(?:quarter|half)[- ](?:of )?(?:a )?(?:percentage[- ])?point)"
)
_RATE_OBJECT = r" (?:<rate_modifier> )*<rate>\b(?![- ](?:hike|cut|rise|forecast|path|outlook|bets))"
_ACTION_PATTERN = compile_pattern(
    # "holds its key rate", "hikes to 4%", "stands pat"
    rf"(?P<adverbs>(?: <bank_adverb>)*) (?:\d[-–]\d )?{_VERB}(?P<object>{_RATE_OBJECT}"
    rf"| (?:at|to) \d[\d.¼½¾]* ?%| (?:by )?{_STEP}|(?<=pat)|(?<=on hold)"
    r"|(?<=s)(?=$|[,;:]| (?:steady|fire|unanimously|again|as|but|despite|for (?:the )?\w+ time)\b))"
)
_NOUN_ACTION_PATTERN = compile_pattern(
    # "delivers a quarter-point rise", "decision: rates left unchanged"
    rf"(?:(?: <bank_adverb>)* (?:delivers|announces|approves|makes)(?: [\w-]+){{0,4}}? (?:rate )?"
    rf"|(?: rate)? decision[\w ]{{0,8}}: (?:rates? (?:are |were )?)?){_VERB}\b"
)
_BASE_FORM_PATTERN = compile_pattern(
    r"raise|hike|lift|increase|lower|reduce|hold|keep|leave|\w+ing"
)
_RATE_SERIES_PATTERN = compile_pattern(
    r" (?:\(\w+\) )?<rate_series>\b|(?: \w+)? (?:decision|meeting)\b"
)
_STEP_PATTERN = compile_pattern(
    r"\b(?:(?P<basis_points>\d+)[ -]?(?:bps?|basis[- ]points?)|half[- ](?:a )?(?:\w+[- ])?point)\b"
)
_EXPECTED_ACTION_PATTERN = compile_pattern(
    rf"\b(?:(?:were|was) (?:expected|forecast) to|(?:expectations?|forecasts?|bets) (?:of|for)"
    rf"|(?:markets?|economists|analysts) (?:had )?expected)(?: an?)?(?: rate)? {_VERB}\b"
)
_FORECAST_ACTION_PATTERN = compile_pattern(
    r"\b(?:(?P<rise>hike|rise)|(?P<cut>cut)|(?P<hold>hold|no change))(?: was| had been)? "
    r"(?:expected|forecast)(?=$|[,;)])"
)
_IN_LINE_PATTERN = compile_pattern(r"\b(?:<in_line> <expectation>|widely expected)\b")
_SURPRISE_PATTERN = compile_pattern(r"\b<surprise>\b")


class Action(NamedTuple):
    """Both changes are in percentage points."""

    change: Decimal | None
    expected_change: Decimal | None
    span: Span


def list_decisions(title: str, forecast: Forecast | None) -> Iterator[Announcement]:
    for bank in _BANK_PATTERN.finditer(title):
        series = _RATE_SERIES_PATTERN.match(title, bank.end())
        action = _read_verb(title, bank) or (series and _read_figures(title, series.end()))
        if not action and not series:
            continue
        economy = bank.lastgroup or ""
        yield Announcement(
            economy=economy,
            currency=ECONOMIES[economy].currency,
            series=RATE_DECISION,
            release=RATE_DECISION,
            tier=1,
            stage=find_stage(title, bank.span(), action.span[1] if action else None),
            outcome=_judge_action(title, action, forecast) if action else Outcome(),
            name_span=bank.span(),
        )


def find_bank_economy(title: str) -> str | None:
    """Return the economy of the first central bank that `title` names."""
    bank = _BANK_PATTERN.search(title)
    return bank.lastgroup if bank else None


def _get_step(verb: re.Match[str]) -> Decimal:
    return RATE_STEP * (bool(verb["rise"]) - bool(verb["cut"]))


def _read_verb(title: str, bank: re.Match[str]) -> Action | None:
    if not _CLAUSE_START_PATTERN.search(title, 0, bank.start()):
        return None
    verb = _ACTION_PATTERN.match(title, bank.end())
    if verb and not verb["adverbs"]:
        # "Fed hike" is a noun, and "Fed raising rates" is no report.
        word = verb["rise"] or verb["cut"] or verb["hold"]
        # So is "ECB hikes" without an object, unless it opens the title.
        is_plural = not (verb["object"] or verb["hold"] or is_title_lead(title, bank.start()))
        # Some wires treat a bank as a plural: "RBNZ hike cash rate, as expected".
        is_report = verb["object"] and _IN_LINE_PATTERN.search(title, verb.end())
        if (_BASE_FORM_PATTERN.fullmatch(word) and not is_report) or is_plural:
            return None
    verb = verb or _NOUN_ACTION_PATTERN.match(title, bank.end())
    if not verb:
        return None
    change = _get_step(verb)
    if step := _STEP_PATTERN.search(title, bank.end()):
        change *= Decimal(step["basis_points"] or 50) / 100 / RATE_STEP
    expected = _EXPECTED_ACTION_PATTERN.search(title) or _FORECAST_ACTION_PATTERN.search(title)
    expected_change = _get_step(expected) if expected else None
    figures = find_figures(title, bank.end(), len(title))
    if Role.ACTUAL in figures and Role.FORECAST in figures:
        expected_change = change + figures[Role.FORECAST].value - abs(figures[Role.ACTUAL].value)
    return Action(change, expected_change, (bank.end() + 1, verb.end()))


def _read_figures(title: str, start: int) -> Action | None:
    """Read "Rate Decision Actual 4% (Forecast 4%, Previous 3.75%)"."""
    figures = find_figures(title, start, len(title))
    actual, expected, previous = (figures.get(role) for role in Role)
    if expected and not actual and (in_line := _IN_LINE_PATTERN.search(title, start)):
        return Action(None, None, in_line.span())
    if not actual or not (expected or previous):
        return None
    base = (previous or actual).value
    return Action(actual.value - base, expected.value - base if expected else None, actual.span)


def _judge_action(title: str, action: Action, forecast: Forecast | None) -> Outcome:
    """A surprise sets the sign. Without one, a rise supports the currency and a cut weighs."""
    change, expected_change = action.change or Decimal(0), action.expected_change
    if expected_change is None and _IN_LINE_PATTERN.search(title):
        expected_change = change
    if expected_change is None and forecast and forecast.previous is not None:
        expected_change = forecast.value - forecast.previous
    gap = change - expected_change if expected_change is not None else Decimal(0)
    surprise = float(abs(gap) / RATE_STEP)
    if expected_change is None and _SURPRISE_PATTERN.search(title):
        surprise = 1
    effect = gap or change
    sign = (effect > 0) - (effect < 0)
    is_against_forecast = expected_change is not None or bool(surprise)
    # A hold that no forecast explains has no known direction.
    is_known = sign != 0 or expected_change is not None
    return Outcome(sign if is_known else None, is_against_forecast, surprise, (action.span,))
