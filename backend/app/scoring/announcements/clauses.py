"""Finds an announcement's clause, and whether that clause reports an outcome."""

from app.scoring.announcements.types import Span, Stage
from app.scoring.announcements.vocabulary import compile_pattern

_BREAK_PATTERN = compile_pattern("<clause_break>")
_FUTURE_PATTERN = compile_pattern(r"\b<future>(?:\b|(?<=:))")
_COMMENTARY_PATTERN = compile_pattern("<commentary>")
_LEAD_PATTERN = compile_pattern("<lead_label>")


def find_clause(title: str, name_span: Span) -> Span:
    name_start, name_end = name_span
    earlier_breaks = _BREAK_PATTERN.finditer(title, 0, name_start)
    next_break = _BREAK_PATTERN.search(title, name_end)
    return (
        max((match.end() for match in earlier_breaks), default=0),
        next_break.start() if next_break else len(title),
    )


def is_title_lead(title: str, index: int) -> bool:
    """Whether at most a label such as "Breaking:" stands before `index`."""
    return bool(_LEAD_PATTERN.match(title[:index]))


def find_stage(title: str, name_span: Span, outcome_end: int | None) -> Stage:
    """`outcome_end` is where the title's verb or figure for the outcome ends, if it has one."""
    clause_start, clause_end = find_clause(title, name_span)
    is_future = _FUTURE_PATTERN.search(title, clause_start, outcome_end or clause_end)
    if is_future or "preview" in title.lower():
        return Stage.PREVIEW
    # The commentary patterns refer to the announcement's position as `@`.
    marked_title = f"{title[: name_span[0]].replace('@', '')}@{title[name_span[1] :]}"
    if outcome_end is None or _COMMENTARY_PATTERN.search(marked_title):
        return Stage.MENTION
    return Stage.REPORT if is_title_lead(title, name_span[0]) else Stage.REACTION
