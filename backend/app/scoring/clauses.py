"""Splits a headline's terms into clauses."""

from dataclasses import dataclass

from app.scoring.terms import Term

BACKGROUND_RELATIONS = frozenset({"cause", "concession", "preview", "condition"})
SUBJECT_KINDS = frozenset({"asset", "uncovered", "name", "topic", "bank"})


@dataclass(slots=True, eq=False)
class Clause:
    """A run of terms. `relation` is "lead" or the role of the connector that opens the clause."""

    relation: str
    terms: list[Term]
    has_named_subject: bool = False


def split_clauses(terms: list[Term]) -> list[Clause]:
    clause = Clause("lead", [])
    clauses = [clause]
    has_cue = False
    for index, term in enumerate(terms):
        if term.kind != "connector" or not _is_boundary(terms, index, has_cue):
            clause.terms.append(term)
            has_cue = has_cue or term.kind in ("cue", "number") or term.entry.is_event
            continue
        relation = "cause" if term.entry.role == "preposition" else term.entry.role
        if relation == "list" and clause.relation == "cause" and _continues_cause(terms, index):
            relation = "cause"
        if clause.terms:
            clause = Clause(relation, [])
            clauses.append(clause)
        else:
            clause.relation = relation
        has_cue = False
    return clauses


def _is_boundary(terms: list[Term], index: int, has_cue: bool) -> bool:
    """Tell whether the connector at `index` ends a clause; `has_cue` describes that clause."""
    role = terms[index].entry.role
    if role == "preposition":
        return has_cue
    if role != "list" or index == 0 or index + 1 == len(terms):
        return True
    following = terms[index + 1]
    if following.entry.role in ("versus", "reference"):
        return False
    joins_subjects = terms[index - 1].kind in SUBJECT_KINDS and (
        following.kind in SUBJECT_KINDS or following.kind == "region" or following.text == "other"
    )
    return not joins_subjects or (has_cue and _has_cue_before_boundary(terms, index + 1))


def _continues_cause(terms: list[Term], index: int) -> bool:
    """Tell ", weak dollar", which adds to a list of causes, from ", silver falls"."""
    if index + 1 == len(terms):
        return False
    following = terms[index + 1]
    return following.entry.role in ("adjective", "particle") or following.text.endswith("ing")


def _has_cue_before_boundary(terms: list[Term], start_index: int) -> bool:
    for term in terms[start_index:]:
        if term.kind == "cue":
            return True
        if term.kind == "connector" and term.entry.role != "list":
            break
    return False
