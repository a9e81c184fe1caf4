"""Parses a headline into clauses and subjects, each with the signals that describe it."""

import re
from dataclasses import dataclass

from app.scoring.attachment import attach_signal
from app.scoring.clauses import BACKGROUND_RELATIONS, Clause, split_clauses
from app.scoring.linking import link_terms
from app.scoring.signals import compose_signals
from app.scoring.subjects import Subject, assign_topics, find_subjects
from app.scoring.terms import Term, match_terms

MAX_TITLE_LENGTH = 1_000
# The exchange in "(NASDAQ:AAPL)" is not a subject. It is blanked, so that spans stay valid.
EXCHANGE_PREFIX_PATTERN = re.compile(r"(?<=\()(?:NYSE|NASDAQ)\w*:", re.IGNORECASE)
# Clauses that continue the previous subject when they have none of their own.
INHERITING_RELATIONS = frozenset({"list", "contrast", "colon", "parallel", "dash", "concession"})


@dataclass(slots=True)
class ParsedHeadline:
    terms: list[Term]
    clauses: list[Clause]
    subjects: list[Subject]
    markers: set[str]


def parse_headline(title: str) -> ParsedHeadline:
    """Parse the first `MAX_TITLE_LENGTH` characters of `title`."""
    title = title[:MAX_TITLE_LENGTH]
    if "(" in title:
        title = EXCHANGE_PREFIX_PATTERN.sub(lambda match: " " * len(match[0]), title)
    terms = link_terms(title, match_terms(title))
    clauses = split_clauses(terms)
    subjects: list[Subject] = []
    inherited: list[Subject] = []
    for clause in clauses:
        has_inherited_asset = bool(inherited) and inherited[0].term.kind == "asset"
        clause_subjects = find_subjects(clause, has_inherited_asset)
        fallback = inherited if clause.relation in INHERITING_RELATIONS else []
        for signal in compose_signals(clause.terms):
            attach_signal(signal, clause, clause_subjects, fallback)
        if not clause_subjects:
            continue
        assign_topics(clause_subjects, fallback)
        subjects += clause_subjects
        if clause is not clauses[-1] and (
            clause.relation not in BACKGROUND_RELATIONS or not inherited
        ):
            inherited = _select_inherited(clause_subjects, inherited)
    markers = {term.entry.role for term in terms if term.kind == "marker"}
    return ParsedHeadline(terms, clauses, subjects, markers)


def _select_inherited(subjects: list[Subject], inherited: list[Subject]) -> list[Subject]:
    """Return the subjects that a following clause without its own subject continues."""
    first = subjects[0]
    if first.term.kind == "topic" and first.owners:
        return first.owners
    if first.topics and first.term.entry.scope == "oil" and not first.signals:
        # "Crude inventories rise, more than expected" continues the inventories, not the price.
        return [first.topics[0]]
    return [subject for subject in subjects if subject.signals is first.signals] or inherited
