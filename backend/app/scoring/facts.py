"""Turns the topics of a parsed headline into facts such as "US inflation is rising"."""

from dataclasses import dataclass

from app.scoring.drivers import Driver, get_drivers
from app.scoring.parser import ParsedHeadline, Subject
from app.scoring.signals import Signal
from app.scoring.terms import Term

# A signal with a higher rank overrides the others: "CPI falls to 3.1% vs 2.9% expected" is hot.
ROLE_RANKS = {"figure": 4, "surprise": 3, "shortfall": 3, "level": 0, "particle": 1, "tone": 1}
DEFAULT_ROLE_RANK = 2
QUALITY_ROLES = frozenset({"tone", "sentiment"})
# Worry about these topics means that they are rising; worry about any other, that it is falling.
UNWELCOME_TOPICS = frozenset({"inflation", "rates", "yields", "inventories"})
REGIONAL_TOPICS = frozenset({"rates", "inflation", "jobs", "growth", "yields", "politics"})
COMMODITY_SCOPES = frozenset({"oil", "gold", "silver", "crypto"})


@dataclass(slots=True)
class Fact:
    """`sign` is +1 when the topic rises, -1 when it falls and 0 when no direction is stated."""

    subject: Subject
    topic: str
    sign: int
    size: int
    terms: list[Term]
    driver: Driver | None = None


def extract_facts(headline: ParsedHeadline) -> list[Fact]:
    facts = []
    for subject in headline.subjects:
        topic = subject.term.entry.topic
        if topic is not None and subject.term.kind in ("topic", "bank"):
            fact = _read_fact(subject, topic)
            fact.driver = _resolve_driver(fact, headline)
            facts.append(fact)
    return facts


def _read_fact(subject: Subject, topic: str) -> Fact:
    entry = subject.term.entry
    polarity = entry.sign or 1
    signals = subject.signals
    if entry.is_event:
        # An event has its own direction, which only a reversal changes: "rate cut bets fade".
        reversals = [signal for signal in signals if _reverses_event(signal)]
        sign = -polarity if len(reversals) % 2 else polarity
        terms = [subject.term, *(term for signal in reversals for term in signal.terms)]
        return Fact(subject, topic, sign, 1 if reversals else entry.size, terms)
    if not signals:
        return Fact(subject, topic, 0, 1, [subject.term])
    signal = max(signals, key=_rank_signal)
    if signal.role == "sentiment" and topic in UNWELCOME_TOPICS:
        sign = -signal.sign
    else:
        sign = signal.sign if signal.role in QUALITY_ROLES else signal.sign * polarity
    return Fact(subject, topic, sign, signal.size, [subject.term, *signal.terms])


def _rank_signal(signal: Signal) -> int:
    if signal.role == "figure" and signal.sign == 0:
        return ROLE_RANKS["figure"]
    return ROLE_RANKS.get(signal.role, DEFAULT_ROLE_RANK)


def _reverses_event(signal: Signal) -> bool:
    if signal.role == "sentiment":
        return signal.is_reversed
    return signal.sign < 0 and signal.role not in ("tone", "level", "impact", "figure")


def _resolve_driver(fact: Fact, headline: ParsedHeadline) -> Driver | None:
    drivers = get_drivers()
    subject = fact.subject
    owner_asset = subject.owners[0].term.entry.asset if subject.owners else None
    if owner_asset is not None and owner_asset.family == "company":
        return drivers.get(fact.topic)
    if fact.topic in REGIONAL_TOPICS:
        return drivers.get(f"{_find_region(subject, headline)}_{fact.topic}")
    scope = subject.term.entry.scope or _find_commodity(subject, headline)
    return drivers.get(f"{scope}_{fact.topic}") or drivers.get(fact.topic)


def _find_region(subject: Subject, headline: ParsedHeadline) -> str | None:
    """Return the topic's own region, else the nearest one named, else the US by default."""
    if subject.term.kind == "bank":
        return subject.term.entry.scope
    terms = subject.clause.terms
    nearby = [*reversed(terms[: subject.index]), *terms[subject.index :]]
    for term in nearby:
        if term.kind in ("region", "bank"):
            return term.entry.scope
    if subject.term.entry.scope is not None:
        return subject.term.entry.scope
    for term in headline.terms:
        if term.entry.scope is not None and term.entry.scope not in COMMODITY_SCOPES:
            return term.entry.scope
    has_private_owner = any(owner.term.kind == "name" for owner in subject.owners)
    return None if has_private_owner and subject.term.entry.role == "generic" else "us"


def _find_commodity(subject: Subject, headline: ParsedHeadline) -> str | None:
    if any(owner.term.kind == "uncovered" for owner in subject.owners):
        return None
    for term in (*subject.clause.terms, *headline.terms):
        if term.entry.scope in COMMODITY_SCOPES:
            return term.entry.scope
    if any(term.entry.role == "producer" for term in headline.terms):
        return "oil" if subject.term.entry.topic == "geopolitics" else None
    return None
