"""Splits a headline's terms into clauses."""

from dataclasses import dataclass
from itertools import takewhile

from app.scoring.lexicon.categories import Kind, Role
from app.scoring.parsing.terms import Term

BACKGROUND_RELATIONS = frozenset({Role.CAUSE, Role.CONCESSION, Role.PREVIEW, Role.CONDITION})
SUBJECT_KINDS = frozenset(
    {Kind.ASSET, Kind.UNCOVERED, Kind.NAME, Kind.TOPIC, Kind.BANK, Kind.REGION}
)


@dataclass(slots=True, eq=False)
class Clause:
    """A run of terms. `relation` is the role of the connector that opens it, if one does."""

    relation: Role
    terms: list[Term]

    @property
    def is_background(self) -> bool:
        return self.relation in BACKGROUND_RELATIONS


def split_clauses(terms: list[Term]) -> list[Clause]:
    """Return clauses that hold all of `terms` in order, each connector in the clause it opens."""
    clauses = [Clause(Role.NONE, [])]
    has_cue = False
    for index, term in enumerate(terms):
        if term.kind is Kind.CONNECTOR and _is_boundary(terms, index, has_cue):
            clauses.append(Clause(Role.CAUSE if term.role is Role.PREPOSITION else term.role, []))
            has_cue = False
        clauses[-1].terms.append(term)
        has_cue = has_cue or term.kind in (Kind.CUE, Kind.NUMBER) or term.entry.is_event
    return [clause for clause in clauses if clause.terms]


def _is_boundary(terms: list[Term], index: int, has_cue: bool) -> bool:
    """Tell whether the connector at `index` ends a clause; `has_cue` describes that clause."""
    role = terms[index].role
    if role is Role.PREPOSITION:
        return has_cue
    if role is not Role.LIST or index == 0 or index + 1 == len(terms):
        return True
    following = terms[index + 1]
    if following.kind is Kind.COMPARATOR:
        return False
    joins_subjects = terms[index - 1].kind in SUBJECT_KINDS and following.kind in SUBJECT_KINDS
    return not joins_subjects or (has_cue and _starts_with_own_cue(terms[index + 1 :]))


def _starts_with_own_cue(terms: list[Term]) -> bool:
    clause = takewhile(
        lambda term: term.kind is not Kind.CONNECTOR or term.role is Role.LIST, terms
    )
    return any(term.kind is Kind.CUE for term in clause)
