"""Scores a headline for each market that it weighs on."""

from app.scoring.assets import get_assets
from app.scoring.classifier import Classifier, load_classifier
from app.scoring.evidence import Evidence, collect_evidence
from app.scoring.parser import parse_headline
from app.scoring.types import Direction, MarketScore

SCORER_VERSION = "1"
DIRECTIONS = {1: Direction.BULL, 0: Direction.NEUTRAL, -1: Direction.BEAR}
SIZE_STRENGTHS = {1: 60, 2: 80, 3: 100}
NEUTRAL_STRENGTH = 20


def score_headline(title: str) -> list[MarketScore]:
    """Return one score per linked market, the most relevant first."""
    return score_with_classifier(title, load_classifier())


def score_with_classifier(title: str, classifier: Classifier) -> list[MarketScore]:
    scores: dict[str, MarketScore] = {}
    for evidence in collect_evidence(parse_headline(title), classifier):
        for symbol, share in evidence.markets.items():
            score = _build_score(evidence, symbol, share)
            if symbol not in scores or score.relevance > scores[symbol].relevance:
                scores[symbol] = score
    return sorted(scores.values(), key=lambda score: -score.relevance)


def _build_score(evidence: Evidence, symbol: str, share: float) -> MarketScore:
    sign = evidence.sign if share > 0 else -evidence.sign
    label = get_assets()[symbol].label
    driver = evidence.driver
    explanation = f"The headline gives no clear direction for {label}."
    if sign and driver:
        reason = driver.rising if evidence.driver_sign > 0 else driver.falling
        explanation = f"{reason}, which tends to {'support' if sign > 0 else 'weigh on'} {label}."
    strength = SIZE_STRENGTHS[evidence.size] * evidence.probability if sign else NEUTRAL_STRENGTH
    return MarketScore(
        symbol=symbol,
        direction=DIRECTIONS[sign],
        strength=round(strength),
        relevance=round(evidence.relevance * abs(share), 2),
        driver=driver.key if driver else None,
        explanation=explanation,
        phrases=tuple(sorted({(term.start, term.end) for term in evidence.terms})),
    )
