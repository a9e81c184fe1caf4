"""Attaches each signal to the subject that it describes."""

from app.scoring.clauses import Clause
from app.scoring.signals import Signal
from app.scoring.subjects import Subject
from app.scoring.terms import Term

MAX_OBJECT_DISTANCE = 5
OBJECT_ROLES = frozenset({"transitive", "reverser", "negation", "shortfall"})
ATTRIBUTIVE_ROLES = frozenset({"adjective", "particle", "surprise", "tone", "level", "flat"})
# Verbs that describe a price ("gold adds $4") unless a topic is their object ("adds jobs").
COUNTING_VERBS = frozenset(
    {"add", "adds", "added", "shed", "sheds", "lose", "loses", "lost", "narrows"}
)
CAUSATIVE_ROLES = frozenset({"causative", "transitive", "impact", "reverser"})
INTRANSITIVE_PREPOSITIONS = frozenset({"by", "to", "at", "for", "between"})
OBJECT_PREPOSITIONS = frozenset({"in", "of", "for", "over", "about"})


def attach_signal(
    signal: Signal, clause: Clause, subjects: list[Subject], inherited: list[Subject]
) -> None:
    """Add `signal` to one of `subjects`, or to a subject `inherited` from an earlier clause."""
    target = _find_target(signal, clause, subjects, inherited[0] if inherited else None)
    if target and (target.term.kind != "bank" or _is_policy_decision(signal, clause.terms)):
        signal.relation = "" if target.clause is clause else clause.relation
        target.signals.append(signal)


def _find_target(
    signal: Signal, clause: Clause, subjects: list[Subject], inherited: Subject | None
) -> Subject | None:
    terms = clause.terms
    before = after = None
    for subject in subjects:
        if subject.index > signal.index:
            after = subject
            break
        before = subject
    if inherited and clause.relation == "concession" and terms[signal.index - 1].text == "to":
        return inherited  # "Gold shrugs off the dollar to end higher."
    if before and after and _is_agent(before, after) and not _is_policy_decision(signal, terms):
        before = inherited = None
    if after and _takes_object(signal, terms, after, has_subject=bool(before or inherited)):
        return _find_head(after, subjects)
    if signal.role == "impact" or (signal.role == "negation" and not _is_event(before)):
        return None
    if before:
        return None if _acts_on_other(signal, terms, before) else before
    if inherited or not after or _is_cause(signal, terms, after):
        return inherited
    return _find_head(after, subjects)


def _is_agent(subject: Subject, following: Subject) -> bool:
    """Detect the "Fed" of "Fed slows rate hikes", where the cue describes the hikes."""
    return subject.term.kind in ("bank", "name") and following.term.kind == "topic"


def _acts_on_other(signal: Signal, terms: list[Term], subject: Subject) -> bool:
    """Detect "the dollar squeezes exporters", which says nothing about the dollar's direction."""
    asset = subject.term.entry.asset
    if signal.role != "transitive" or asset is None or asset.family == "company":
        return False
    following = terms[signal.index + 1 : signal.index + 2]
    return any(
        term.kind in ("word", "filler", "region") and term.entry.role != "adverbial"
        for term in following
    )


def _is_policy_decision(signal: Signal, terms: list[Term]) -> bool:
    """Tell "the Fed cuts by 50 points" from "the Fed cuts paperwork"."""
    if not signal.terms[0].entry.is_policy:
        return False
    following = terms[signal.index + 1] if signal.index + 1 < len(terms) else None
    return (
        following is None
        or following.kind in ("number", "marker", "topic", "cue")
        or following.entry.role in ("adverbial", "preposition")
        or following.text in ("further", "more", "this", "bets", "odds")
        or signal.terms[0].text.startswith("hik")
    )


def _is_cause(signal: Signal, terms: list[Term], following: Subject) -> bool:
    """Detect the "weak" of "weak data lifts gold", which does not describe gold."""
    between = terms[signal.index + 1 : following.index]
    return any(term.entry.role in CAUSATIVE_ROLES for term in between)


def _is_event(subject: Subject | None) -> bool:
    return subject is not None and subject.term.entry.is_event


def _takes_object(signal: Signal, terms: list[Term], following: Subject, has_subject: bool) -> bool:
    """Tell whether `signal` describes the subject that follows it."""
    between = [term for term in terms[signal.index + 1 : following.index] if term.kind != "name"]
    if len(between) >= MAX_OBJECT_DISTANCE or signal.terms[0].kind == "number":
        return False
    if any(term.entry.role == "causative" for term in between) and signal.role != "negation":
        return False
    if signal.role == "impact":
        return not any(term.kind in ("cue", "number") for term in between)
    if signal.role in OBJECT_ROLES:
        is_intransitive = has_subject and between and between[0].text in INTRANSITIVE_PREPOSITIONS
        return not is_intransitive or _is_event(following)
    if following.term.kind == "name" and has_subject:
        return False
    if between and between[0].text in OBJECT_PREPOSITIONS:
        return not has_subject or signal.role == "sentiment" or following.term.kind == "topic"
    cue_text = signal.terms[0].text
    if cue_text in COUNTING_VERBS and following.term.kind == "topic":
        return True
    is_adjacent = all(term.kind in ("region", "filler", "number") for term in between)
    is_attributive = signal.role in ATTRIBUTIVE_ROLES or cue_text.endswith("ing")
    if signal.role == "particle" and has_subject:
        return False
    return is_adjacent and (is_attributive or not has_subject)


def _find_head(subject: Subject, subjects: list[Subject]) -> Subject:
    """Return the last noun of the compound that starts at `subject` ("oil production")."""
    for other in subjects:
        is_next = (
            other.index > subject.index and other.term is other.clause.terms[subject.index + 1]
        )
        if is_next and other.term.kind == "topic":
            subject = other
    return subject
