"""Selects the words of a title that a score rests on."""

from app.scoring.announcements.types import Span
from app.scoring.lexicon.categories import Kind, Role
from app.scoring.lexicon.word_lists import get_word_polarities
from app.scoring.model.features import list_words
from app.scoring.parsing.clauses import Clause
from app.scoring.parsing.parser import ParsedHeadline
from app.scoring.parsing.subjects import Subject
from app.scoring.parsing.terms import Term

DIRECTION_KINDS = frozenset({Kind.CUE, Kind.NEGATION, Kind.SHORTFALL})
UNINFORMATIVE_KINDS = frozenset({Kind.CONNECTOR, Kind.FILLER, Kind.ASSET, Kind.REGION, Kind.NAME})
MAX_CUE_COUNT = 3


def select_cues(
    headline: ParsedHeadline, subject: Subject, topic: Term | None, attention: list[float]
) -> list[Term]:
    """Return the direction words nearest `subject` or its `topic`, else the most attended word."""
    word_terms = [term for term in headline.terms for _ in list_words(term)]
    attention_by_term = dict(zip(word_terms, attention, strict=False))
    clauses = _list_own_clauses(headline, subject, topic)
    cues = [term for clause in clauses for term in clause.terms if _states_direction(term)]
    candidates = cues or [
        term for term in attention_by_term if term.kind not in UNINFORMATIVE_KINDS
    ]
    candidates.sort(key=lambda term: attention_by_term.get(term, 0.0), reverse=True)
    return candidates[: MAX_CUE_COUNT if cues else 1]


def merge_spans(title: str, spans: list[Span]) -> tuple[Span, ...]:
    """Sort `spans`, and join those that overlap or that only a space or a hyphen separates."""
    merged: list[Span] = []
    for start, end in sorted(spans):
        if merged and title[merged[-1][1] : start] in ("", " ", "-"):
            merged[-1] = (merged[-1][0], max(end, merged[-1][1]))
        else:
            merged.append((start, end))
    return tuple(merged)


def _list_own_clauses(
    headline: ParsedHeadline, subject: Subject, topic: Term | None
) -> list[Clause]:
    """Return the first clause with a direction from the subject on, the topic's, and a "but"."""
    following = headline.clauses[headline.clauses.index(headline.get_clause(subject.terms[0])) :]
    directed = [clause for clause in following if any(map(_states_direction, clause.terms))]
    contrasts = [
        clause
        for clause in directed
        if clause.relation is Role.CONTRAST
        and not any(term.kind is Kind.ASSET for term in clause.terms)
    ]
    topic_clauses = [headline.get_clause(topic)] if topic else []
    return list(dict.fromkeys([*directed[:1], *topic_clauses, *contrasts]))


def _states_direction(term: Term) -> bool:
    if term.kind is Kind.NUMBER:
        return term.entry.sign != 0
    is_cue = term.kind in DIRECTION_KINDS and term.role is not Role.ORIGIN
    is_hint = term.kind is Kind.WORD and term.text in get_word_polarities()
    return is_cue or is_hint or term.entry.is_event
