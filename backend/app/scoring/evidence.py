"""Collects what a headline says about each market, directly or through a driver."""

from dataclasses import dataclass
from itertools import pairwise
from operator import attrgetter

from app.scoring.classifier import Classifier
from app.scoring.clauses import BACKGROUND_RELATIONS
from app.scoring.drivers import Driver, get_drivers, get_spillover
from app.scoring.facts import Fact, extract_facts
from app.scoring.features import DOMAINS, extract_features
from app.scoring.figures import find_percent_move
from app.scoring.mentions import Mention, find_mentions
from app.scoring.parser import ParsedHeadline
from app.scoring.signals import Signal
from app.scoring.terms import Term
from app.scoring.vocabulary import get_word_polarities

# The driver table has no trained probability, so its calls get this fixed one.
DRIVER_PROBABILITY = 0.8
MARKET_ROLES = frozenset({"price", "corporate", "technical", "preview", "upcoming", "filing"})
LARGE_PERCENT_MOVES = {"company": 5, "crypto": 5, "commodity": 2, "index": 1.5}
LARGE_CURRENCY_PERCENT_MOVE = 0.8
ORDINARY_MOVE_SHARE = 1 / 3

SECOND_SUBJECT_RELEVANCE = 0.85
MENTION_RELEVANCE = 0.45
NEUTRAL_RELEVANCE = 0.6
BACKGROUND_FACT_RELEVANCE = 0.7
EXPLAINED_MOVE_RELEVANCE = 0.8
DRIVER_RELEVANCES = {"price_move": 0.55, "technical": 0.6, "outlook": 0.7}
UNKNOWN_DRIVER_RELEVANCE = 0.7
MARKER_RELEVANCES = {"preview": 0.5, "opinion": 0.6, "question": 0.5, "filing": 0.5}


@dataclass(slots=True)
class Evidence:
    """A direction and the markets that it applies to, each with a signed relevance.

    `driver_sign` is the direction of `driver` itself. `mention` is None for indirect evidence.
    """

    markets: dict[str, float]
    sign: int
    probability: float
    size: int
    relevance: float
    terms: list[Term]
    driver: Driver | None
    driver_sign: int
    mention: Mention | None = None


def collect_evidence(headline: ParsedHeadline, classifier: Classifier) -> list[Evidence]:
    """Return the evidence in order of precedence: the first that names a market decides it."""
    facts = extract_facts(headline)
    mentions = find_mentions(headline, facts)
    direct, spillovers = [], []
    for mention in mentions:
        item = _read_mention(headline, mention, classifier)
        if item.sign or _has_market_context(mention, headline):
            direct.append(item)
        if spillover := _derive_spillover(mention, item):
            spillovers.append(spillover)
    direct.sort(key=attrgetter("relevance"), reverse=True)
    if "preview" in headline.markers or "question" in headline.markers:
        evidence = direct
    elif not facts:
        evidence = direct + spillovers
    elif _has_market_subject(headline, mentions):
        facts = [fact for fact in facts if fact.has_commodity_owner or _moves_stocks(fact, direct)]
        evidence = direct + spillovers + _read_facts(facts, BACKGROUND_FACT_RELEVANCE)
    else:
        evidence = _read_facts(facts, 1.0) + direct + spillovers
    if markers := headline.markers & MARKER_RELEVANCES.keys():
        for item in evidence:
            item.relevance *= min(MARKER_RELEVANCES[marker] for marker in markers)
    return evidence


def _moves_stocks(fact: Fact, direct: list[Evidence]) -> bool:
    """Tell whether `fact` is said to move a stock index, which marks it as the day's macro news."""
    return any(
        item.mention
        and item.mention.asset.family == "index"
        and item.mention.cause is fact
        and item.driver is fact.driver
        for item in direct
    )


def _has_market_context(mention: Mention, headline: ParsedHeadline) -> bool:
    """Tell a directionless market story from a headline that only uses a word such as "gold"."""
    if mention.asset.family == "pair":
        return True
    if mention.asset.family == "company" and mention.subject.term.entry.casing in ("any", "proper"):
        return True
    return mention.is_lead and (
        bool(mention.signals or mention.own_facts)
        or any(
            term.kind == "bank" or term.entry.role in MARKET_ROLES or term.text[0] == "$"
            for term in headline.terms
        )
    )


def _has_market_subject(headline: ParsedHeadline, mentions: list[Mention]) -> bool:
    """Tell whether the headline is about a named market, which makes its drivers background."""
    return any(not mention.is_background for mention in mentions) or any(
        signal.role in ("verb", "particle")
        for subject in headline.subjects
        if subject.term.kind == "uncovered" and subject.clause.relation not in BACKGROUND_RELATIONS
        for signal in subject.signals
    )


def _read_facts(facts: list[Fact], relevance: float) -> list[Evidence]:
    return [
        Evidence(
            markets=fact.driver.effects,
            sign=fact.sign,
            probability=DRIVER_PROBABILITY,
            size=fact.size,
            relevance=relevance * (BACKGROUND_FACT_RELEVANCE if fact.is_background else 1.0),
            terms=fact.terms,
            driver=fact.driver,
            driver_sign=fact.sign,
        )
        for fact in sorted(facts, key=lambda fact: -fact.priority)
        if fact.driver and fact.sign and fact.priority > 0
    ]


def _read_mention(headline: ParsedHeadline, mention: Mention, classifier: Classifier) -> Evidence:
    sign, probability = classifier.predict_sign(
        DOMAINS[mention.asset.family], extract_features(headline, mention)
    )
    signals = [signal for signal in mention.signals if signal.sign == sign]
    terms = [mention.subject.term, *_select_cue_terms(mention, signals, sign)]
    size = _measure_size(mention, signals)
    fact = _find_explaining_fact(mention, sign)
    if fact is None:
        driver, driver_sign = _select_default_driver(headline, mention, signals, sign), sign
        relevance = DRIVER_RELEVANCES.get(driver.key, 1.0) if driver else UNKNOWN_DRIVER_RELEVANCE
    else:
        driver, driver_sign = fact.driver, fact.sign or sign
        relevance = EXPLAINED_MOVE_RELEVANCE if fact is mention.cause else 1.0
        terms += fact.terms
        size = size if signals else fact.size
    if not sign:
        relevance = NEUTRAL_RELEVANCE
    if mention.is_background:
        relevance *= MENTION_RELEVANCE
    elif not mention.is_lead:
        relevance *= SECOND_SUBJECT_RELEVANCE if signals or mention.own_facts else MENTION_RELEVANCE
    markets = mention.markets
    if not mention.is_lead or not sign:
        markets = {symbol: share for symbol, share in markets.items() if abs(share) == 1}
    return Evidence(
        markets, sign, probability, size, relevance, terms, driver, driver_sign, mention
    )


def _select_cue_terms(mention: Mention, signals: list[Signal], sign: int) -> list[Term]:
    """Return the terms that state `sign`, or failing that, those of the clause that hint at it."""
    if signals or not sign:
        return [term for signal in signals for term in signal.terms]
    stated = [term for fact in mention.own_facts if fact.owner_sign == sign for term in fact.terms]
    polarities = get_word_polarities()
    return stated or [
        term
        for term in mention.subject.clause.terms
        if sign == (term.entry.sign if term.kind == "cue" else polarities.get(term.text))
    ]


def _measure_size(mention: Mention, signals: list[Signal]) -> int:
    """Return 1 to 3, from a stated percentage move if there is one and else from the wording."""
    if not signals:
        return 1
    percent = find_percent_move(mention.subject.clause.terms, signals[0].terms[0])
    if percent is None:
        return max(signal.size for signal in signals)
    large_percent = LARGE_PERCENT_MOVES.get(mention.asset.family, LARGE_CURRENCY_PERCENT_MOVE)
    return 1 + (percent >= large_percent * ORDINARY_MOVE_SHARE) + (percent >= large_percent)


def _find_explaining_fact(mention: Mention, sign: int) -> Fact | None:
    if mention.asset.family != "company":
        return mention.cause if sign and mention.implied_sign == sign else None
    facts = [fact for fact in mention.own_facts if fact.driver and fact.owner_sign in (sign, 0)]
    cause = mention.cause if mention.cause and sign and mention.cause.sign in (sign, 0) else None
    return max(facts, key=lambda fact: abs(fact.sign), default=cause)


def _select_default_driver(
    headline: ParsedHeadline, mention: Mention, signals: list[Signal], sign: int
) -> Driver | None:
    """Name the kind of a direct headline in which no topic explains the direction."""
    drivers = get_drivers()
    is_company = mention.asset.family == "company"
    for signal in signals:
        topic = signal.terms[0].entry.topic
        if is_company and topic is not None:
            return drivers[topic]
    if "technical" in headline.markers:
        return drivers["technical"]
    if not sign:
        return None
    if is_company and not any(signal.is_move for signal in signals):
        return None
    if _is_forecast(mention, signals):
        return None if is_company else drivers["outlook"]
    return drivers["price_move"] if signals else None


def _is_forecast(mention: Mention, signals: list[Signal]) -> bool:
    """Detect "gold may rise", "gold to rise" and "bank raises gold forecast"."""
    if any(fact.topic in ("guidance", "rating") for fact in mention.own_facts):
        return True
    terms = mention.subject.clause.terms
    if signals and signals[0].terms[0] in terms:
        terms = terms[: terms.index(signals[0].terms[0])]
    is_infinitive = any(
        first is mention.subject.term and second.text == "to" for first, second in pairwise(terms)
    )
    return is_infinitive or any(term.entry.role == "forecast" for term in terms)


def _derive_spillover(mention: Mention, evidence: Evidence) -> Evidence | None:
    """Pass the move of a leading asset on to the markets that it drives (the dollar to gold)."""
    if mention.asset.driver is None or not evidence.sign:
        return None
    if evidence.markets is not mention.asset.markets or mention.is_background:
        return None
    driver = get_drivers()[mention.asset.driver]
    if evidence.size < driver.min_size:
        return None
    return Evidence(
        markets=get_spillover(mention.asset),
        sign=evidence.sign,
        probability=evidence.probability,
        size=evidence.size,
        relevance=max(evidence.relevance, EXPLAINED_MOVE_RELEVANCE),
        terms=evidence.terms,
        driver=driver,
        driver_sign=evidence.sign,
    )
