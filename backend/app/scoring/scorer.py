"""Scores a headline for each market that it weighs on."""

from functools import lru_cache
from operator import attrgetter

from app.scoring.announcements.types import Forecast
from app.scoring.assets import get_assets
from app.scoring.classifier import Classifier, load_classifier
from app.scoring.evidence import Evidence, collect_evidence
from app.scoring.explanations import explain_evidence
from app.scoring.parser import parse_headline
from app.scoring.terms import Term
from app.scoring.types import Direction, MarketScore

# Increase when a change to the code, the data files or the weights changes scores.
SCORER_VERSION = "6"

DIRECTIONS = {1: Direction.BULL, 0: Direction.NEUTRAL, -1: Direction.BEAR}
SIZE_STRENGTHS = {0: 45, 1: 55, 2: 75, 3: 95, 4: 100}
NEUTRAL_STRENGTH = 20
MIN_RELEVANCE = 0.2


# Duplicate detection and replay score a title again. Callers must not change the list.
@lru_cache(maxsize=4096)
def score_headline(title: str, forecast: Forecast | None = None) -> list[MarketScore]:
    """Return one score per linked market, the most relevant first."""
    return score_with_classifier(title, load_classifier())


def score_with_classifier(title: str, classifier: Classifier) -> list[MarketScore]:
    headline = parse_headline(title)
    emphasis = ("sharp" in headline.markers) - ("slight" in headline.markers)
    assets = get_assets()
    scores: dict[str, MarketScore] = {}
    for evidence in collect_evidence(headline, classifier):
        strength = _calculate_strength(evidence, emphasis)
        phrases = _merge_spans(title, evidence.terms)
        driver = evidence.driver.key if evidence.driver else None
        for symbol, share in evidence.markets.items():
            relevance = round(evidence.relevance * abs(share), 2)
            if _is_decisive(evidence, share, relevance, scores.get(symbol)):
                sign = evidence.sign if share > 0 else -evidence.sign
                explanation = explain_evidence(evidence, assets[symbol], sign)
                scores[symbol] = MarketScore(
                    symbol, DIRECTIONS[sign], strength, relevance, driver, explanation, phrases
                )
    return sorted(scores.values(), key=attrgetter("relevance"), reverse=True)


def _is_decisive(
    evidence: Evidence, share: float, relevance: float, existing: MarketScore | None
) -> bool:
    """Tell whether `evidence` scores a market.

    A market that is not named needs `MIN_RELEVANCE`. An `existing` score gives way only to a more
    relevant statement about the market itself.
    """
    mention = evidence.mention if abs(share) == 1 else None
    if existing is None:
        return mention is not None or relevance >= MIN_RELEVANCE
    return mention is not None and bool(mention.signals) and relevance > existing.relevance


def _calculate_strength(evidence: Evidence, emphasis: int) -> int:
    """Scale the probability that the direction is right by the size of the event."""
    if not evidence.sign:
        return NEUTRAL_STRENGTH
    return round(SIZE_STRENGTHS[evidence.size + emphasis] * evidence.probability)


def _merge_spans(title: str, terms: list[Term]) -> tuple[tuple[int, int], ...]:
    """Return the sorted spans of `terms`, joined where only a space or a hyphen separates them."""
    spans: list[tuple[int, int]] = []
    for start, end in sorted([(term.start, term.end) for term in terms]):
        if spans and title[spans[-1][1] : start] in ("", " ", "-"):
            spans[-1] = (spans[-1][0], end)
        else:
            spans.append((start, end))
    return tuple(spans)
