"""Relates each term to a subject, and multiplies out the signs that the lexicon gives.

A recurrent network is slow to learn that "output falls" is bullish for oil and "oil falls" bearish,
so each direction word also comes with its sign times that of the word that it describes.
"""

from collections.abc import Mapping
from enum import StrEnum, auto
from functools import cache

from app.scoring.assets import Asset, get_scope_assets
from app.scoring.lexicon.categories import COMMODITY_SCOPES, Family, Kind, Role, Scope, Topic
from app.scoring.lexicon.files import read_table
from app.scoring.parsing.clauses import Clause
from app.scoring.parsing.subjects import Subject
from app.scoring.parsing.terms import Term

# These cues describe what follows them: "cuts output", "weak dollar".
FORWARD_ROLES = frozenset({Role.TRANSITIVE, Role.REVERSER, Role.ADJECTIVE, Role.IMPACT})
REVERSING_ROLES = frozenset({Role.REVERSER, Role.FADE, Role.TRANSITIVE})
JUDGING_ROLES = frozenset({Role.TONE, Role.SENTIMENT})
MAX_OBJECT_DISTANCE = 5


class Relation(StrEnum):
    """How a term relates to the subject."""

    SELF = auto()
    ALIGNED = auto()  # For EUR/USD: the euro, the ECB, Germany.
    INVERSE = auto()  # For EUR/USD: the dollar, the Fed.
    OTHER = auto()
    NONE = auto()


RELATION_SIGNS = {Relation.SELF: 1, Relation.ALIGNED: 1, Relation.INVERSE: -1}


def find_relation(term: Term, subject: Subject) -> Relation:
    if term in subject.terms:
        return Relation.SELF
    return _compare_factors(term.entry.asset, term.entry.scope, subject.asset)


def list_effects(clause: Clause, subject: Subject) -> list[str]:
    """Return, for each term of `clause`, its effect on `subject` and what that rests on."""
    terms = clause.terms
    polarities = _find_polarities(terms, subject)
    effects = []
    for index, term in enumerate(terms):
        if index in polarities:
            effects.append(f"{polarities[index]}:{_describe_target(term)}")
        else:
            effects.append(_describe_cue(terms, index, polarities))
    return effects


def _describe_cue(terms: list[Term], index: int, polarities: dict[int, int]) -> str:
    cue = terms[index]
    sign = -1 if cue.kind in (Kind.NEGATION, Kind.SHORTFALL) else cue.entry.sign
    target = _find_target(terms, index, polarities) if sign else None
    if target is None:
        return ""
    changes_amount = cue.role in REVERSING_ROLES or (cue.role is Role.VERB and target < index)
    if terms[target].entry.is_event and cue.kind is Kind.CUE and not changes_amount:
        return ""  # "Heavy outflows" are still outflows.
    manner = "judgement" if cue.role in JUDGING_ROLES else "cue"
    return f"{sign * polarities[target]}:{manner}:{_describe_target(terms[target])}"


def _describe_target(term: Term) -> str:
    return "event" if term.entry.is_event else term.kind


def _find_polarities(terms: list[Term], subject: Subject) -> dict[int, int]:
    """Return the effect on `subject` of more of each asset or topic, by its index in `terms`."""
    polarities = {}
    topic_signs = _get_topic_signs(subject.asset)
    side = 1
    for index, term in enumerate(terms):
        entry = term.entry
        if entry.scope is not None or entry.asset is not None:
            relation_sign = RELATION_SIGNS.get(find_relation(term, subject), 0)
            if entry.asset is not None:
                polarities[index] = relation_sign
            elif subject.asset.family in (Family.CURRENCY, Family.PAIR):
                side = relation_sign
        if entry.topic is not None and term.kind in (Kind.TOPIC, Kind.BANK):
            polarities[index] = side * (entry.sign or 1) * topic_signs.get(entry.topic, 0)
        elif term.kind is Kind.UNCOVERED:
            polarities[index] = 0
    return polarities


def _find_target(terms: list[Term], index: int, polarities: dict[int, int]) -> int | None:
    """Return the index of the asset or topic that the cue at `index` most likely describes."""
    before = next((other for other in reversed(polarities) if other < index), None)
    after = next((other for other in polarities if 0 < other - index <= MAX_OBJECT_DISTANCE), None)
    while after is not None and after + 1 in polarities and terms[after + 1].kind is Kind.TOPIC:
        after += 1  # "oil output" is about output.
    looks_forward = terms[index].role in FORWARD_ROLES or terms[index].kind is Kind.NEGATION
    follows_bank = before is not None and terms[before].kind is Kind.BANK
    if after is not None and (looks_forward or follows_bank or before is None):
        return after
    return before


@cache
def _get_topic_signs(asset: Asset) -> dict[Topic, int]:
    family = (
        Family.CURRENCY if asset.family is Family.PAIR or "USD" in asset.factors else asset.family
    )
    key = asset.scope if asset.scope in COMMODITY_SCOPES else family
    row = read_table("effects.toml").get(key, {})
    return {
        Topic(topic): sign
        for sign, field in ((1, "raised_by"), (-1, "lowered_by"))
        for topic in row.get(field, [])
    }


@cache
def _compare_factors(asset: Asset | None, scope: Scope | None, subject: Asset) -> Relation:
    """Relate a term with `asset` or `scope` to `subject` by the factors that they share."""
    if asset is None and scope is None:
        return Relation.NONE
    factors = asset.factors if asset else _get_scope_factors(scope or Scope.OTHER)
    overlap = sum(sign * factors.get(factor, 0) for factor, sign in subject.factors.items())
    if overlap == 0:
        return Relation.OTHER
    return Relation.ALIGNED if overlap > 0 else Relation.INVERSE


def _get_scope_factors(scope: Scope) -> Mapping[str, int]:
    own = get_scope_assets()[scope]
    assets = (own.currency, own.index, own.commodity)
    return {factor: 1 for asset in assets if asset for factor in asset.factors}
