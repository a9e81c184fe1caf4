"""Reads a data release: its economy, its series, and its figure against the forecast."""

import re
from collections.abc import Iterator
from decimal import Decimal

from app.scoring.announcements.clauses import find_clause, find_stage
from app.scoring.announcements.figures import Figure, Role, find_figures, find_period
from app.scoring.announcements.types import Announcement, Forecast, Outcome, Span
from app.scoring.announcements.vocabulary import (
    ECONOMIES,
    SERIES,
    Series,
    compile_pattern,
    join_named_groups,
)

_ECONOMY = join_named_groups({key: economy.names for key, economy in ECONOMIES.items()})
_SERIES_NAMES = {key: series.names for key, series in SERIES.items()}
_SERIES_PATTERN = compile_pattern(rf"\b{join_named_groups(_SERIES_NAMES)}(?!\w)")
_TOPIC_PATTERN = compile_pattern(r"[- ]<topic_noun>\b")
_MODIFIERS = r"(?:<modifier>\.?[ ,-]+)*"
_ECONOMY_PATTERN = compile_pattern(_ECONOMY)
_ECONOMY_BEFORE_PATTERN = compile_pattern(
    rf"(?<!south )(?<!latin )(?<!of )\b{_ECONOMY}(?:['’]s)?(?:[:,]| -)? {_MODIFIERS}$"
)
_ECONOMY_AFTER_PATTERN = compile_pattern(rf" (?:in|for|across) (?:the )?{_ECONOMY}(?!\w)")
_OTHER_PLACE_PATTERN = compile_pattern(r" (?:in|across) (?:the )?(?!<modifier>\b)(?-i:[A-Z])")
_UNQUALIFIED_PATTERN = compile_pattern(
    rf"(?:<clause_start>|\b(?:on|of|hot|soft|weak|strong) )(?P<modifiers>{_MODIFIERS})$"
)
_REVISION_PATTERN = compile_pattern(r"\b<revision>\b")
_CORE_PATTERN = compile_pattern(r"\b<core>\b")
# Bounds the work on a title that names many series.
_MAX_SERIES_COUNT = 6
_MAX_WORDS_BEFORE_VERB = 4
_MOVE = r"(?:(?P<increase><increase>)|(?P<decrease><decrease>))"
_MOVE_PATTERN = compile_pattern(rf"\b{_MOVE}\b")
_OUTCOME_VERB_PATTERN = compile_pattern(
    rf"(?:,? (?:<modifier>|<core>|<annual>|<monthly>|<quarterly>|<surprise>|in|for|data"
    rf"|report|index|growth|rate|also|[a-z]+ly)){{0,{_MAX_WORDS_BEFORE_VERB}}},? "
    r"(?:<increase>|<decrease>|<outcome>|<above>|<below>|<better>|<worse>|<in_line>)\b"
)
_FIGURE_LEAD_PATTERN = compile_pattern(
    r"(?:\W+(?:<modifier>|<core>|<annual>|<monthly>|<quarterly>|<actual_label>|in|for|of|at|month"
    r"|data|report|index|rate|growth|change|demand|[a-z]{3})\b)*\W*"
)
_COMPARISON_PATTERN = compile_pattern(
    r"\b(?:(?P<more><more>)|(?P<less><less>)|(?P<above><above>)|(?P<below><below>)"
    r"|(?P<better><better>)|(?P<worse><worse>)|(?P<in_line><in_line>))[- ]<expectation>\b"
)
_BARE_COMPARISON_PATTERN = compile_pattern(
    r" (?:(?P<better>beats?|surprises? (?:on|to) the upside)"
    r"|(?P<worse>miss(?:es)?|disappoints|surprises? (?:on|to) the downside))"
    r"(?=$|[,.:;]| (?:at|with|as|in|on|sharply|again)\b)"
)
_SURPRISE_PATTERN = compile_pattern(r"\b<surprise>\b")


def list_releases(title: str, forecast: Forecast | None) -> Iterator[Announcement]:
    matches = [
        match
        for match in _SERIES_PATTERN.finditer(title)
        if not _TOPIC_PATTERN.match(title, match.end())
    ]
    for index, match in enumerate(matches[:_MAX_SERIES_COUNT]):
        # A series' figures end where the next series is named.
        next_starts = (
            other.start() for other in matches[index + 1 :] if other.lastgroup != match.lastgroup
        )
        yield _read_release(title, match, next(next_starts, len(title)), forecast)


def _read_release(
    title: str, match: re.Match[str], limit: int, forecast: Forecast | None
) -> Announcement:
    series_key = match.lastgroup or ""
    series = SERIES[series_key]
    economy, name_span = _find_economy(title, match, series)
    clause_start, clause_end = find_clause(title, name_span)
    clause_end = min(clause_end, limit)
    figures = find_figures(title, name_span[1], clause_end)
    if Role.ACTUAL in figures and Role.FORECAST not in figures:
        # "rises to 3.1%; forecast 3.0%" continues in the next clause.
        continued_figures = find_figures(title, name_span[1], limit)
        if not _CORE_PATTERN.search(title, clause_end, limit):
            figures = continued_figures | {Role.ACTUAL: figures[Role.ACTUAL]}
    verb = _OUTCOME_VERB_PATTERN.match(title, name_span[1], clause_end)
    outcome = (
        _compare_with_forecast(figures, series, None)
        or _read_comparison_words(title, (clause_start, clause_end), name_span, series)
        or _compare_with_forecast(figures, series, forecast)
        or _compare_with_previous(title, figures, verb, series)
    )
    outcome_end = verb.end() if verb else None
    actual = figures.get(Role.ACTUAL)
    if not verb and actual and _FIGURE_LEAD_PATTERN.fullmatch(title, name_span[1], actual.span[0]):
        outcome_end = actual.span[1]
    elif not verb and outcome.is_against_forecast:
        outcome_end = name_span[1]
    is_revision = _REVISION_PATTERN.search(title, clause_start, outcome_end or clause_end)
    measure_end = actual.span[0] if actual else clause_end
    return Announcement(
        economy=economy,
        currency=ECONOMIES[economy].currency if economy else None,
        series=series_key,
        release=series.release,
        tier=max(_find_tier(series, economy), 2 if is_revision else 1),
        stage=find_stage(title, name_span, outcome_end),
        outcome=outcome,
        is_core=bool(_CORE_PATTERN.search(title, name_span[0], measure_end)),
        period=find_period(title[name_span[0] : clause_end]),
        name_span=name_span,
    )


def _find_economy(title: str, match: re.Match[str], series: Series) -> tuple[str | None, Span]:
    """Return the economy that is attached to the series, and the span of both."""
    start, end = match.span()
    if own := _ECONOMY_PATTERN.fullmatch(match[0]):
        return own.lastgroup, (start, end)  # "Canada sheds 20,000 jobs"
    if before := _ECONOMY_BEFORE_PATTERN.search(title, 0, start):
        return before.lastgroup, (before.start(), end)
    unqualified = _UNQUALIFIED_PATTERN.search(title, 0, start)
    start = unqualified.start("modifiers") if unqualified else start
    if after := _ECONOMY_AFTER_PATTERN.match(title, end):
        return after.lastgroup, (start, after.end())
    is_at_home = unqualified and not _OTHER_PLACE_PATTERN.match(title, end)
    return series.home if is_at_home else None, (start, end)


def _find_tier(series: Series, economy: str | None) -> int:
    if economy is None:
        return 3
    is_first_tier_economy = (
        economy in series.first_tier_in if series.first_tier_in else ECONOMIES[economy].is_principal
    )
    return series.tier if is_first_tier_economy else max(series.tier, 2)


def _calculate_effect(difference: Decimal | int, series: Series) -> int:
    sign = (difference > 0) - (difference < 0)
    return -sign if series.is_inverted else sign


def _compare_with_forecast(
    figures: dict[Role, Figure], series: Series, forecast: Forecast | None
) -> Outcome | None:
    """Compare with the calendar's `forecast` if it is given, else with the title's."""
    actual, expected = figures.get(Role.ACTUAL), figures.get(Role.FORECAST)
    if actual and forecast:
        expected = Figure(forecast.value, 1, Role.FORECAST, actual.span)
    if not actual or not expected:
        return None
    difference = actual.subtract(expected)
    surprise = abs(float(difference)) / series.usual_surprise if series.usual_surprise else 1
    spans = tuple(sorted({actual.span, expected.span}))
    return Outcome(_calculate_effect(difference, series), True, surprise, spans)


def _find_move(title: str, start: int, end: int) -> tuple[int, Span] | None:
    match = _MOVE_PATTERN.search(title, start, end)
    return (1 if match["increase"] else -1, match.span()) if match else None


def _read_comparison_words(
    title: str, clause: Span, name_span: Span, series: Series
) -> Outcome | None:
    comparison = _COMPARISON_PATTERN.search(title, *clause) or _BARE_COMPARISON_PATTERN.match(
        title, name_span[1], clause[1]
    )
    move = _find_move(title, name_span[1], comparison.start() if comparison else clause[1])
    move_sign = move[0] if move else 1
    if comparison:
        effects = {
            "more": _calculate_effect(move_sign, series),
            "less": _calculate_effect(-move_sign, series),
            "above": _calculate_effect(1, series),
            "below": _calculate_effect(-1, series),
            "better": 1,
            "worse": -1,
            "in_line": 0,
        }
        sign = effects[comparison.lastgroup or ""]
        return Outcome(sign, True, abs(sign), (comparison.span(),))
    if move and (surprise := _SURPRISE_PATTERN.search(title, *clause)):
        spans = tuple(sorted((surprise.span(), move[1])))
        return Outcome(_calculate_effect(move_sign, series), True, 1, spans)
    return None


def _compare_with_previous(
    title: str, figures: dict[Role, Figure], verb: re.Match[str] | None, series: Series
) -> Outcome:
    actual, previous = figures.get(Role.ACTUAL), figures.get(Role.PREVIOUS)
    if actual and previous:
        difference = actual.subtract(previous)
        spans = tuple(sorted((actual.span, previous.span)))
        return Outcome(_calculate_effect(difference, series), spans=spans)
    move = _find_move(title, *verb.span()) if verb else None
    # "Prices rise 3.1%" and "adds 90,000 jobs" state a rate, which may be lower than before.
    is_rate_only = (
        actual and move and move[0] > 0 and " to " not in title[move[1][1] : actual.span[0]]
    )
    if move and not is_rate_only:
        return Outcome(_calculate_effect(move[0], series), spans=(move[1],))
    return Outcome()
