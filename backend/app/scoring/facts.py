"""Turns the topics of a parsed headline into facts such as "US inflation is rising"."""

from dataclasses import dataclass

from app.scoring.clauses import BACKGROUND_RELATIONS
from app.scoring.drivers import Driver, get_drivers
from app.scoring.linking import is_plain_noun
from app.scoring.parser import ParsedHeadline
from app.scoring.signals import Signal
from app.scoring.subjects import Subject
from app.scoring.terms import Term

# A signal with a higher rank overrides the others: "CPI falls to 3.1% vs 2.9% expected" is hot.
ROLE_RANKS = {"figure": 4, "surprise": 3, "shortfall": 3, "level": 0, "particle": 1, "tone": 1}
DEFAULT_ROLE_RANK = 2
CANCELLING_VERBS = ("suspend", "block", "undermin", "dent", "sap")
QUALITY_ROLES = frozenset({"tone", "sentiment"})
# Worry about these topics means that they are rising; worry about any other, that it is falling.
UNWELCOME_TOPICS = frozenset({"inflation", "rates", "yields", "inventories", "geopolitics"})
REGIONAL_TOPICS = frozenset(
    {"rates", "inflation", "jobs", "growth", "yields", "politics", "intervention", "stimulus"}
)
RELATION_PRIORITIES = {"contrast": 3, "cause": 1, "concession": 0, "preview": 0, "condition": 0}
DEFAULT_PRIORITY = 2
MACRO_TOPICS = REGIONAL_TOPICS | {"geopolitics", "risk_appetite", "banking_stress", "trade"}
COMMODITY_SCOPES = frozenset({"oil", "gold", "silver", "crypto"})
# A release on these topics that misses or beats expectations is a large event.
MAJOR_RELEASE_TOPICS = frozenset({"inflation", "jobs", "rates"})
EXPECTATION_ROLES = frozenset({"figure", "surprise", "shortfall"})
LARGE_SIZE = 3


@dataclass(slots=True)
class Fact:
    """`sign` is +1 when the topic rises, -1 when it falls and 0 when no direction is stated."""

    subject: Subject
    topic: str
    sign: int
    size: int
    terms: list[Term]
    driver: Driver | None = None

    @property
    def owner_sign(self) -> int:
        """The direction for the asset that the fact describes: more trade barriers harm it."""
        return -self.sign if self.topic == "trade" else self.sign

    @property
    def is_background(self) -> bool:
        return self.subject.clause.relation in BACKGROUND_RELATIONS

    @property
    def has_commodity_owner(self) -> bool:
        """Tell whether the topic is that of a named commodity, as in "bitcoin fund inflows"."""
        return self.topic not in MACRO_TOPICS and any(
            owner.term.entry.scope in COMMODITY_SCOPES for owner in self.subject.owners
        )

    @property
    def priority(self) -> int:
        """Rank the fact among those of its headline; 0 means that it decides nothing."""
        return RELATION_PRIORITIES.get(self.subject.clause.relation, DEFAULT_PRIORITY)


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
        reversals = [signal for signal in signals if _reverses_event(signal, subject)]
        sign = -polarity if len(reversals) % 2 else polarity
        terms = [subject.term, *(term for signal in reversals for term in signal.terms)]
        return Fact(subject, topic, sign, 1 if reversals else entry.size, terms)
    signals = [signal for signal in signals if _states_direction(signal, topic)]
    if not signals:
        return Fact(subject, topic, 0, 1, [subject.term])
    signal = max(signals, key=_rank_signal)
    is_judgement = signal.role in QUALITY_ROLES and signal.terms[0].entry.topic is None
    if is_judgement and topic in UNWELCOME_TOPICS:
        sign = -signal.sign
    else:
        sign = signal.sign if signal.role in QUALITY_ROLES else signal.sign * polarity
    is_major_surprise = topic in MAJOR_RELEASE_TOPICS and signal.role in EXPECTATION_ROLES
    size = LARGE_SIZE if is_major_surprise else signal.size
    return Fact(subject, topic, sign, size, [subject.term, *signal.terms])


def _states_direction(signal: Signal, topic: str) -> bool:
    """Reject "no data" and "rates in a good place", but not "lack of demand"."""
    if signal.role == "negation":
        return signal.terms[0].text.startswith("lack")
    return signal.role != "tone" or topic not in ("rates", "yields")


def _rank_signal(signal: Signal) -> int:
    if signal.terms[0].text == "as expected":
        return ROLE_RANKS["surprise"]
    return ROLE_RANKS.get(signal.role, DEFAULT_ROLE_RANK)


def _reverses_event(signal: Signal, event: Subject) -> bool:
    """Tell whether `signal` means less of `event`: "fades" does, but "falls into" does not."""
    cue = signal.terms[0].text
    if signal.role == "sentiment":
        return signal.is_reversed
    if signal.role == "transitive":
        is_lifted = event.term.entry.role == "restriction" and cue.startswith("lift")
        return is_lifted or signal.is_reversed or cue.startswith(CANCELLING_VERBS)
    if signal.role == "verb" and signal.index < event.index and not signal.relation:
        between = event.clause.terms[signal.index + 1 : event.index]
        return signal.sign < 0 and all(term.text != "into" for term in between)
    return signal.sign < 0 and signal.role not in ("tone", "level", "impact", "figure", "noun")


def _resolve_driver(fact: Fact, headline: ParsedHeadline) -> Driver | None:
    drivers = get_drivers()
    subject = fact.subject
    owner_asset = subject.owners[0].term.entry.asset if subject.owners else None
    if owner_asset is not None and owner_asset.family == "company":
        return drivers.get("operations" if subject.term.entry.role == "outage" else fact.topic)
    if not _has_market_meaning(subject, headline):
        return None
    if fact.topic in REGIONAL_TOPICS:
        region = _find_region(subject, headline)
        is_commentary = region != "us" and _is_commentary(fact, headline)
        return None if is_commentary else drivers.get(f"{region}_{fact.topic}")
    if any(owner.term.kind == "uncovered" for owner in subject.owners):
        return None
    if fact.topic == "trade":
        keys = (f"{term.entry.scope}_trade" for term in headline.terms if term.kind == "region")
        return drivers[next((key for key in keys if key in drivers), "trade")]
    scope = subject.term.entry.scope or _find_commodity(subject, headline)
    return drivers.get(f"{scope}_{fact.topic}") or drivers.get(fact.topic)


def _has_market_meaning(subject: Subject, headline: ParsedHeadline) -> bool:
    """Reject "crime rates", "heart attack" and "Acme cuts jobs", which only look like drivers."""
    entry = subject.term.entry
    if entry.role == "theme":
        return bool(subject.signals) or any(term.entry.scope for term in headline.terms)
    if entry.role not in ("generic", "local", "jargon"):
        return True
    if any(term.kind in ("bank", "asset") for term in headline.terms):
        return True
    if entry.role == "jargon":
        return False
    previous = subject.clause.terms[subject.index - 1] if subject.index else None
    if previous is not None and previous.kind == "region":
        return True
    if entry.topic != "geopolitics" and any(owner.term.kind == "name" for owner in subject.owners):
        return False
    if entry.role == "local":
        return any(term.entry.scope for term in headline.terms)
    if previous is None or previous.entry.role == "causative":
        return True
    return previous.kind != "uncovered" and not is_plain_noun(previous)


def _is_commentary(fact: Fact, headline: ParsedHeadline) -> bool:
    """Detect a central banker describing the economy or restating a known stance.

    Only a remark about a change in rates is news. The Fed is exempt, since markets trade on all of
    its remarks.
    """
    terms = headline.terms
    index = next((index for index, term in enumerate(terms) if term.kind == "bank"), None)
    if index is None or terms[index].start >= fact.subject.term.start:
        return False
    if fact.topic in ("rates", "intervention", "stimulus"):
        has_speaker = terms[index + 1].kind in ("name", "bank")
        return has_speaker and fact.subject.term.entry.role == "stance" and fact.sign < 0
    return True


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
    return "us"


def _find_commodity(subject: Subject, headline: ParsedHeadline) -> str | None:
    for term in (*subject.clause.terms, *headline.terms):
        if term.entry.scope in COMMODITY_SCOPES:
            return term.entry.scope
    has_producer = any(term.entry.role == "producer" for term in headline.terms)
    has_other_market = any(term.kind == "uncovered" for term in headline.terms)
    entry = subject.term.entry
    is_oil_topic = entry.topic in ("geopolitics", "supply") and entry.role != "outage"
    return "oil" if has_producer and is_oil_topic and not has_other_market else None
