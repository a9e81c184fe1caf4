"""Finds the subjects of a clause, and the owner of each topic."""

from dataclasses import dataclass, field

from app.scoring.clauses import SUBJECT_KINDS, Clause
from app.scoring.signals import Signal
from app.scoring.terms import Term

MAX_LIST_GAP = 3
OWNER_PREPOSITIONS = frozenset({"against", "of", "for", "into", "on"})


@dataclass(slots=True, eq=False)
class Subject:
    """An asset, a name, a central bank or a topic, at `index` of its clause.

    Subjects in one list ("gold and silver") share one `signals` list. `topics` holds the topics
    that belong to an asset ("Boeing cuts guidance"), and `owners` is the inverse relation.
    """

    term: Term
    clause: Clause
    index: int
    signals: list[Signal]
    topics: list["Subject"] = field(default_factory=list)
    owners: list["Subject"] = field(default_factory=list)


def find_subjects(clause: Clause, has_inherited_asset: bool) -> list[Subject]:
    """Return the subjects of `clause`. A name after another subject counts only as an object."""
    subjects: list[Subject] = []
    terms = clause.terms
    has_subject = has_inherited_asset and clause.relation == "colon"
    for index, term in enumerate(terms):
        if term.kind not in SUBJECT_KINDS:
            continue
        previous = subjects[-1] if subjects else None
        gap = index - previous.index if previous else 0
        signals: list[Signal] = []
        if previous is not None and gap == 1 and _extends_subject(previous, term):
            previous.index = index
            continue
        if previous is not None and gap == 1 and previous.term.kind == "name":
            signals = subjects.pop().signals
        elif previous is not None and gap <= MAX_LIST_GAP and _is_coordinated(previous, term):
            signals = previous.signals
        elif term.kind == "name" and has_subject and not _is_object(terms, index):
            continue
        clause.has_named_subject |= term.kind not in ("topic", "bank")
        has_subject = has_subject or term.kind != "name"
        subjects.append(Subject(term, clause, index, signals))
    return subjects


def _extends_subject(previous: Subject, term: Term) -> bool:
    """Detect the second word of "Acme Robotics" and of "oil output forecast"."""
    is_forecast = term.entry.topic == "guidance" and previous.term.kind == "topic"
    return is_forecast or term.kind == "name"


def _is_coordinated(previous: Subject, term: Term) -> bool:
    """Tell whether `term` is listed with `previous` or repeats it, as in "Apple (AAPL)"."""
    separator = previous.clause.terms[previous.index + 1]
    if separator.entry.role == "list":
        return True
    first, second = previous.term.entry, term.entry
    is_same = first.asset is second.asset and first.topic == second.topic
    return separator is term and first.kind == second.kind and is_same


def _is_object(terms: list[Term], index: int) -> bool:
    return index > 0 and terms[index - 1].entry.role in ("transitive", "impact")


def assign_topics(subjects: list[Subject], inherited: list[Subject]) -> None:
    """Record which subjects own each topic among `subjects`."""
    for topic in subjects:
        if topic.term.kind != "topic":
            continue
        holders = [subject for subject in subjects if subject.term.kind not in ("topic", "bank")]
        if owner := _find_owner(topic, holders, inherited):
            group = holders if owner.clause is topic.clause else inherited
            topic.owners = [other for other in group if other.signals is owner.signals]
            for other in topic.owners:
                other.topics.append(topic)


def _find_owner(topic: Subject, holders: list[Subject], inherited: list[Subject]) -> Subject | None:
    """Prefer a linked asset ("probe into Meta"), then the subject before the topic."""
    preceding = [holder for holder in holders if holder.index < topic.index]
    following = holders[len(preceding) :]
    assets = [holder for holder in preceding if holder.term.kind != "name"]
    if topic.term.entry.topic == "flows" and following and following[0].term.entry.scope:
        return following[0]
    if not assets and following and following[0].term.kind != "name":
        link = topic.clause.terms[topic.index + 1]
        if link is following[0].term or link.text in OWNER_PREPOSITIONS:
            return following[0]
    candidates = [*assets[-1:], *preceding[-1:], *inherited, *following]
    return next((other for other in candidates if other.term.kind not in ("topic", "bank")), None)
