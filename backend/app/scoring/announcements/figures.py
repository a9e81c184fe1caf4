"""Finds the actual, forecast and previous figures in a title."""

import re
from dataclasses import dataclass, replace
from decimal import Decimal
from enum import StrEnum

from app.scoring.announcements.types import Period, Span
from app.scoring.announcements.vocabulary import compile_pattern

MULTIPLIERS = {"k": 10**3, "t": 10**3, "m": 10**6, "b": 10**9}
# A smaller figure without a unit shares the unit of the figure that it is compared with.
MIN_UNABBREVIATED_VALUE = 1000

_FIGURE_PATTERN = compile_pattern(
    r"(?<![\w.,/@])(?<!\w-)(?P<sign>[-−–+])?[$€£¥]?(?P<digits>\d+(?:,\d{3})*(?:\.\d+|,\d\d?(?=[%k]))?)"
    r"(?: ?(?P<unit>%+|percent|pct|k|thousand|m(?:ln|n|illion)?|b(?:ln|n|illion)?)(?![\w/]))?"
    r"(?![\w/]|\.\d|,\d|[- ](?:1/2|(?:week|month|year|day)s?\b(?![- ](?:on|over))|b(?:asis|ps?)\b))"
)
# Any other comma is a decimal one: "41,7K".
_THOUSANDS_SEPARATOR_PATTERN = re.compile(r",(?=\d{3})")
_YEAR_PATTERN = re.compile(r"(?:19|20)\d\d")
_PERIOD = r"(?:(?P<annual><annual>)|(?P<quarterly><quarterly>)|(?P<monthly><monthly>))"
_PERIOD_PATTERN = compile_pattern(rf"\b{_PERIOD}\b")
_LABEL = (
    r"(?:(?P<actual><actual_label>)|(?P<forecast><forecast_label>)|(?P<previous><previous_label>))"
)
_LABEL_BEFORE_PATTERN = compile_pattern(
    rf"(?<!than )(?<!than-)\b{_LABEL}\b\.?[:=]? ?(?:(?:of|for|was|an?|reading) )*\(?$"
)
_LABEL_AFTER_PATTERN = compile_pattern(
    rf"(?: (?:<annual>|<quarterly>|<monthly>|<contraction>|rise|gain|increase|market))*"
    rf" \(?(?!from){_LABEL}\b"
)
_CONTRACTION_BEFORE_PATTERN = compile_pattern(r"\b<contraction> (?:by |of |an? \w+ )?$")
_CONTRACTION_AFTER_PATTERN = compile_pattern(r" (?:drop|fall|decline|contraction|decrease|loss)\b")
_VERSUS_PATTERN = compile_pattern(r"\b(?:vs?\.?|versus|against|compared (?:to|with)) (?:the )?$")


class Role(StrEnum):
    ACTUAL = "actual"
    FORECAST = "forecast"
    PREVIOUS = "previous"


@dataclass(frozen=True)
class Figure:
    value: Decimal
    multiplier: int
    role: Role
    span: Span

    def subtract(self, other: "Figure") -> Decimal:
        return self._scale_to(other) - other._scale_to(self)

    def _scale_to(self, other: "Figure") -> Decimal:
        """Return the full value, in `other`'s unit if this figure leaves its own out."""
        is_abbreviated = self.multiplier == 1 and abs(self.value) < MIN_UNABBREVIATED_VALUE
        return self.value * (other.multiplier if is_abbreviated else self.multiplier)


def find_period(text: str) -> Period | None:
    match = _PERIOD_PATTERN.search(text)
    return Period(match.lastgroup or "") if match else None


def find_figures(title: str, start: int, end: int) -> dict[Role, Figure]:
    """Return the figures of the first comparison in `title[start:end]`."""
    matches = [
        match
        for match in _FIGURE_PATTERN.finditer(title, start, end)
        if not _YEAR_PATTERN.fullmatch(match[0])
    ]
    figures: list[Figure] = []
    for match in matches:
        preceding_text = title[start : match.start()]
        figure = _build_figure(match, preceding_text)
        start = match.end()
        if label := _LABEL_BEFORE_PATTERN.search(preceding_text):
            figure = replace(figure, role=Role(label.lastgroup or ""))
        elif figures and (label := _LABEL_AFTER_PATTERN.match(title, start, end)):
            figure = replace(figure, role=Role(label.lastgroup or ""))
            start = label.end()
        elif _VERSUS_PATTERN.search(preceding_text):
            figure = replace(figure, role=Role.PREVIOUS)
        figures.append(figure)
    return _select_figures(figures)


def compare_figures(title: str, start: int = 0) -> tuple[Figure, Figure] | None:
    """Return the actual and forecast figures after `start`, whatever they measure."""
    figures = find_figures(title, start, len(title))
    if Role.ACTUAL in figures and Role.FORECAST in figures:
        return figures[Role.ACTUAL], figures[Role.FORECAST]
    return None


def parse_figure(text: str) -> Decimal | None:
    """Return the full value of a lone figure, such as "-0.2%" or "90K"."""
    figure = find_figures(text, 0, len(text)).get(Role.ACTUAL)
    return figure.value * figure.multiplier if figure else None


def _select_figures(figures: list[Figure]) -> dict[Role, Figure]:
    """Keep the first figure of each role, and the actual figure that the forecast is about."""
    selected = {figure.role: figure for figure in reversed(figures)}
    if reference := selected.get(Role.FORECAST) or selected.get(Role.PREVIOUS):
        # "falls 5,000 to 210,000 against 220,000 expected" has two candidates.
        candidates = [
            figure
            for figure in figures
            if figure.role == Role.ACTUAL and figure.span < reference.span
        ]
        if candidates:
            selected[Role.ACTUAL] = min(
                candidates, key=lambda figure: abs(figure.subtract(reference))
            )
    return selected


def _build_figure(match: re.Match[str], preceding_text: str) -> Figure:
    is_negative = (
        match["sign"] != "+"
        if match["sign"]
        else _CONTRACTION_BEFORE_PATTERN.search(preceding_text)
        or _CONTRACTION_AFTER_PATTERN.match(match.string, match.end())
    )
    value = Decimal(_THOUSANDS_SEPARATOR_PATTERN.sub("", match["digits"]).replace(",", "."))
    multiplier = MULTIPLIERS.get((match["unit"] or "")[:1].lower(), 1)
    return Figure(-value if is_negative else value, multiplier, Role.ACTUAL, match.span())
