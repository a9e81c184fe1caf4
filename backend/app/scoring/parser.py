"""Finds the subjects of a headline and attaches each signal to the subject that it describes."""

from dataclasses import dataclass, field

from app.scoring.clauses import BACKGROUND_RELATIONS, SUBJECT_KINDS, Clause, split_clauses
from app.scoring.linking import link_terms
from app.scoring.signals import PREPOSITIONS, Signal, compose_signals
from app.scoring.terms import Term, match_terms

MAX_TITLE_LENGTH = 1_000
MAX_OBJECT_DISTANCE = 5
OBJECT_ROLES = frozenset({"transitive", "reverser", "negation", "shortfall"})
ATTRIBUTIVE_ROLES = frozenset({"adjective", "particle", "surprise", "tone", "level", "flat"})
FIGURE_TERM_COUNT = 3
# Verbs that describe a price ("gold adds $4") unless a topic is their object ("adds jobs").
COUNTING_VERBS = frozenset(
    {"add", "adds", "added", "shed", "sheds", "lose", "loses", "lost", "narrows"}
)
CAUSATIVE_ROLES = frozenset({"causative", "transitive", "impact", "reverser"})
DECISION_ADVERBS = frozenset(
    {"by", "to", "in", "at", "on", "for", "again", "further", "more", "soon", "next", "this", "twice",
     "policy", "are", "is", "coming", "ahead", "later", "bets", "sooner", "earlier", "once", "faster", "odds"}
)  # fmt: skip
INTRANSITIVE_PREPOSITIONS = frozenset({"by", "to", "at", "for", "between"})
OWNER_PREPOSITIONS = frozenset({"against", "of", "for", "into", "on"})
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
        has_inherited_asset = bool(inherited) and inherited[0].term.kind == "asset"
        clause_subjects = _find_subjects(clause, has_inherited_asset)
        fallback = inherited if clause.relation in INHERITING_RELATIONS else []
        for signal in compose_signals(clause.terms):
            _attach_signal(signal, clause, clause_subjects, fallback)
        _assign_topics(clause_subjects, fallback)
        subjects += clause_subjects
        if clause_subjects and (clause.relation not in BACKGROUND_RELATIONS or not inherited):
            inherited = _select_inherited(clause_subjects, inherited)
    markers = {term.entry.role for term in terms if term.kind == "marker"}
    return ParsedHeadline(terms, clauses, subjects, markers)


def _find_subjects(clause: Clause, has_inherited_asset: bool) -> list[Subject]:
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
        elif previous is not None and gap <= 3 and _is_coordinated(previous, term):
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


def _attach_signal(
    signal: Signal, clause: Clause, subjects: list[Subject], inherited: list[Subject]
) -> None:
    before = after = None
    for subject in subjects:
        if subject.index > signal.index:
            after = subject
            break
        before = subject
    if signal.role == "verb" and clause.terms[signal.index - 1].text == "to" and inherited:
        before = inherited[0] if clause.relation == "concession" else before
    # A bank or a name before a topic is an agent: "Fed slows rate hikes" describes the hikes.
    is_agent = (
        before and before.term.kind in ("bank", "name") and after and after.term.kind == "topic"
    )
    if is_agent and not _is_rate_decision(signal, clause.terms):
        before, inherited = None, []
    if after is not None and _takes_object(signal, clause.terms, after, bool(before or inherited)):
        target = _find_head(after, subjects)
    elif signal.role == "impact" or (signal.role == "negation" and not _is_event(before)):
        return
    elif before is not None and _acts_on_other(signal, clause.terms, before):
        return
    elif before is not None:
        target = before
    elif inherited:
        target = inherited[0]
    elif after is not None and not _is_cause(signal, clause.terms, after):
        target = _find_head(after, subjects)
    else:
        return
    if target.term.kind != "bank" or _is_rate_decision(signal, clause.terms):
        signal.relation = "" if target.clause is clause else clause.relation
        target.signals.append(signal)


def _acts_on_other(signal: Signal, terms: list[Term], subject: Subject) -> bool:
    """Detect "the dollar squeezes exporters", which says nothing about the dollar's direction."""
    asset = subject.term.entry.asset
    if signal.role != "transitive" or asset is None or asset.family == "company":
        return False
    following = terms[signal.index + 1 : signal.index + 2]
    return any(
        term.kind in ("word", "filler", "region") and term.text not in PREPOSITIONS | {"by"}
        for term in following
    )


def _is_rate_decision(signal: Signal, terms: list[Term]) -> bool:
    """Tell "the Fed cuts by 50 points" from "the Fed cuts paperwork"."""
    if not signal.terms[0].entry.is_policy:
        return False
    following = terms[signal.index + 1] if signal.index + 1 < len(terms) else None
    return (
        following is None
        or following.kind in ("number", "marker", "topic", "cue")
        or following.text in DECISION_ADVERBS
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
    if len(between) >= MAX_OBJECT_DISTANCE or len(signal.terms) == FIGURE_TERM_COUNT:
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


def _assign_topics(subjects: list[Subject], inherited: list[Subject]) -> None:
    holders = [subject for subject in subjects if subject.term.kind not in ("topic", "bank")]
    for topic in subjects:
        if topic.term.kind == "topic" and (owner := _find_owner(topic, holders, inherited)):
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
