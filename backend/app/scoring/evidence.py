"""Collects what a headline says about each asset, directly or through a driver."""

from dataclasses import dataclass

from app.scoring.assets import Asset, get_assets
from app.scoring.classifier import Classifier
from app.scoring.drivers import Driver, get_drivers
from app.scoring.facts import Fact, extract_facts
from app.scoring.features import extract_features
from app.scoring.parser import ParsedHeadline, Subject
from app.scoring.terms import Term

DOMAINS = {"company": "company", "pair": "fx", "currency": "fx"}
DEFAULT_DOMAIN = "price"
DRIVER_PROBABILITY = 0.8
SUBJECT_RELEVANCE = 1.0
SECOND_SUBJECT_RELEVANCE = 0.8
MENTION_RELEVANCE = 0.4
BACKGROUND_RELATIONS = frozenset({"cause", "concession", "preview", "condition"})


@dataclass(slots=True)
class Evidence:
    """The direction of one asset. `driver_sign` is the direction of `driver` itself."""

    asset: Asset
    markets: dict[str, float]
    sign: int
    probability: float
    size: int
    relevance: float
    terms: list[Term]
    driver: Driver | None
    driver_sign: int
    is_direct: bool


def collect_evidence(headline: ParsedHeadline, classifier: Classifier) -> list[Evidence]:
    facts = extract_facts(headline)
    evidence = []
    lead = next((s for s in headline.subjects if s.term.kind in ("asset", "uncovered")), None)
    seen = set()
    for subject in headline.subjects:
        asset = subject.term.entry.asset
        if asset is None or asset.key in seen or is_qualifier(subject, facts):
            continue
        seen.add(asset.key)
        sign, probability = classifier.predict_sign(get_features(headline, subject, facts))
        terms = [subject.term, *(term for signal in subject.signals for term in signal.terms)]
        is_lead = lead is not None and subject.signals is lead.signals
        relevance = SUBJECT_RELEVANCE if is_lead else MENTION_RELEVANCE
        driver = get_drivers()["price_move"]
        evidence.append(
            Evidence(
                asset, asset.markets, sign, probability, 2, relevance, terms, driver, sign, True
            )
        )
    if not evidence:
        for fact in facts:
            if fact.driver is not None and fact.sign:
                for key, effect in fact.driver.effects.items():
                    asset = get_assets()[key]
                    sign = fact.sign if effect > 0 else -fact.sign
                    evidence.append(
                        Evidence(asset, asset.markets, sign, DRIVER_PROBABILITY, fact.size,
                                 abs(effect), fact.terms, fact.driver, fact.sign, False)
                    )  # fmt: skip
    return evidence


def is_qualifier(subject: Subject, facts: list[Fact]) -> bool:
    """Tell whether `subject` only qualifies a driver, as "oil" does in "oil output rises"."""
    return not subject.signals and any(
        fact.sign and fact.driver and fact.driver.effects and fact.subject in subject.topics
        for fact in facts
    )


def get_features(headline: ParsedHeadline, subject: Subject, facts: list[Fact]) -> list[str]:
    asset = subject.term.entry.asset
    domain = DOMAINS.get(asset.family, DEFAULT_DOMAIN) if asset else "company"
    return extract_features(headline, subject, facts, domain, 0)
