"""Finds the subjects of a headline and attaches each signal to the subject that it describes."""

from dataclasses import dataclass, field

from app.scoring.clauses import SUBJECT_KINDS, Clause, split_clauses
from app.scoring.linking import link_terms
from app.scoring.signals import Signal, compose_signals
from app.scoring.terms import Term, match_terms

MAX_TITLE_LENGTH = 1_000
MAX_OBJECT_DISTANCE = 5
OBJECT_ROLES = frozenset({"transitive", "reverser", "impact", "negation", "shortfall"})
ATTRIBUTIVE_ROLES = frozenset({"adjective", "particle", "surprise", "tone", "level", "flat"})
OBJECT_PREPOSITIONS = frozenset({"in", "of", "for", "over", "about"})
INHERITING_RELATIONS = frozenset({"list", "contrast", "colon", "parallel", "dash", "concession"})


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


@dataclass(slots=True)
class ParsedHeadline:
    terms: list[Term]
    clauses: list[Clause]
    subjects: list[Subject]
    markers: set[str]


def parse_headline(title: str) -> ParsedHeadline:
    """Parse the first `MAX_TITLE_LENGTH` characters of `title`."""
    title = title[:MAX_TITLE_LENGTH]
    return parse_terms(link_terms(title, match_terms(title)))


def parse_terms(terms: list[Term]) -> ParsedHeadline:
    clauses = split_clauses(terms)
    subjects: list[Subject] = []
    inherited: list[Subject] = []
    for clause in clauses:
        clause_subjects = _find_subjects(clause)
        fallback = inherited if clause.relation in INHERITING_RELATIONS else []
        for signal in compose_signals(clause.terms):
            _attach_signal(signal, clause, clause_subjects, fallback)
        _assign_topics(clause_subjects, fallback)
        subjects += clause_subjects
        if clause_subjects and (clause.relation in INHERITING_RELATIONS or not inherited):
            inherited = _select_inherited(clause_subjects, inherited)
    markers = {term.entry.role for term in terms if term.kind == "marker"}
    return ParsedHeadline(terms, clauses, subjects, markers)


def _find_subjects(clause: Clause) -> list[Subject]:
    subjects: list[Subject] = []
    terms = clause.terms
    for index, term in enumerate(terms):
        if term.kind not in SUBJECT_KINDS:
            continue
        previous = subjects[-1] if subjects else None
        gap = index - previous.index if previous else 0
        if previous is not None and gap == 1 and term.kind == "name":
            previous.index = index
            continue
        if previous is not None and gap == 1 and previous.term.kind == "name":
            signals = subjects.pop().signals
        elif previous is not None and _is_coordinated(previous, term, terms[previous.index + 1]):
            signals = previous.signals if gap <= 3 else []
        else:
            signals = []
        subjects.append(Subject(term, clause, index, signals))
    return subjects


def _is_coordinated(previous: Subject, term: Term, separator: Term) -> bool:
    """Tell whether `term` is listed with `previous` or repeats it, as in "Apple (AAPL)"."""
    if separator.entry.role == "list":
        return True
    return separator is term and term.kind == previous.term.kind


def _attach_signal(
    signal: Signal, clause: Clause, subjects: list[Subject], inherited: list[Subject]
) -> None:
    before = after = None
    for subject in subjects:
        if subject.index > signal.index:
            after = subject
            break
        # "Gold rises in Asia to a record": a name that follows a cue is not a new subject.
        if before is None or subject.term.kind != "name" or not before.signals:
            before = subject
    if after is not None and _takes_object(signal, clause.terms, after, before or inherited):
        target = _find_head(after, subjects)
    elif signal.role in ("impact", "negation") and not (before and before.term.kind == "topic"):
        return
    elif before is not None:
        target = before
    elif inherited:
        target = inherited[0]
    elif after is not None:
        target = _find_head(after, subjects)
    else:
        return
    if target.term.kind != "bank" or signal.terms[0].entry.is_policy:
        target.signals.append(signal)


def _takes_object(
    signal: Signal, terms: list[Term], following: Subject, preceding: Subject | list[Subject]
) -> bool:
    """Tell whether `signal` describes the subject that follows it."""
    between = [term for term in terms[signal.index + 1 : following.index] if term.kind != "name"]
    if len(between) >= MAX_OBJECT_DISTANCE or signal.role == "figure":
        return False
    is_name = following.term.kind == "name"
    if signal.role in OBJECT_ROLES:
        is_passive = bool(between) and between[0].text in ("by", "to", "at")
        return not is_passive and not (is_name and preceding and signal.role != "impact")
    if is_name and preceding:
        return False
    if between and between[0].text in OBJECT_PREPOSITIONS:
        return not preceding or signal.role == "sentiment" or following.term.kind == "topic"
    is_adjacent = all(term.kind in ("region", "filler") for term in between)
    is_attributive = signal.role in ATTRIBUTIVE_ROLES or signal.terms[0].text.endswith("ing")
    return is_adjacent and (is_attributive or not preceding)


def _find_head(subject: Subject, subjects: list[Subject]) -> Subject:
    """Return the last noun of the compound that starts at `subject` ("oil production")."""
    for other in subjects:
        if other.index == subject.index + 1 and other.term.kind == "topic":
            subject = other
    return subject


def _assign_topics(subjects: list[Subject], inherited: list[Subject]) -> None:
    """Give each topic to the assets before it, else to inherited ones, else to those after it."""
    assets = [subject for subject in subjects if subject.term.kind != "topic"]
    for topic in subjects:
        if topic.term.kind != "topic":
            continue
        preceding = [asset for asset in assets if asset.index < topic.index]
        named = [asset for asset in preceding if asset.term.kind != "name"] or preceding
        owner = named[-1] if named else next(iter(inherited or assets), None)
        if owner is not None and owner.term.kind != "topic":
            candidates = assets if named or not inherited else inherited
            topic.owners = [other for other in candidates if other.signals is owner.signals]
            for other in topic.owners:
                other.topics.append(topic)


def _select_inherited(subjects: list[Subject], inherited: list[Subject]) -> list[Subject]:
    """Return the subjects that a following clause without its own subject continues."""
    first = subjects[0]
    if first.term.kind == "topic" and first.owners:
        return first.owners
    if first.term.kind == "name":
        first = next((subject for subject in subjects if subject.term.kind == "asset"), first)
    if first.topics and first.term.entry.scope == "oil" and not first.signals:
        return [first.topics[0]]
    return [subject for subject in subjects if subject.signals is first.signals] or inherited
