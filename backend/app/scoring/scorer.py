"""Scores a headline for each market that it weighs on."""

from dataclasses import dataclass
from functools import lru_cache
from operator import attrgetter

from app.scoring.announcements.reader import read_announcement
from app.scoring.announcements.types import Announcement, Forecast
from app.scoring.assets import get_assets
from app.scoring.model.ensemble import Ensemble, load_ensemble
from app.scoring.model.features import extract_features
from app.scoring.model.prediction import Prediction
from app.scoring.parsing.parser import MAX_TITLE_LENGTH, ParsedHeadline, parse_headline
from app.scoring.types import Direction, MarketScore
from app.scoring.weighing.announced import merge_announcement
from app.scoring.weighing.evidence import Evidence, Precedence
from app.scoring.weighing.explanations import explain_evidence
from app.scoring.weighing.figures import compare_subject_figures
from app.scoring.weighing.phrases import merge_spans
from app.scoring.weighing.readings import read_subject

# Increase when a change to the code, the data files or the weights changes scores.
SCORER_VERSION = "9"

DIRECTIONS = {1: Direction.BULL, 0: Direction.NEUTRAL, -1: Direction.BEAR}


@dataclass(frozen=True, slots=True)
class Analysis:
    """Every step of scoring one title. `predictions` has one entry per subject of `headline`."""

    headline: ParsedHeadline
    announcement: Announcement | None
    predictions: list[Prediction]
    evidence_by_symbol: dict[str, Evidence]
    scores: list[MarketScore]


# Duplicate detection and replay score a title again. Callers must not change the list.
@lru_cache(maxsize=4096)
def score_headline(title: str, forecast: Forecast | None = None) -> list[MarketScore]:
    """Return one score per linked market, the most relevant first.

    `forecast` holds a calendar's figures for the release or decision that `title` reports.
    """
    return analyze_headline(title, load_ensemble(), forecast).scores


def analyze_headline(title: str, ensemble: Ensemble, forecast: Forecast | None = None) -> Analysis:
    title = title[:MAX_TITLE_LENGTH]
    headline = parse_headline(title)
    rows = [extract_features(headline, subject) for subject in headline.subjects]
    predictions = ensemble.predict(rows) if rows else []
    readings = (
        compare_subject_figures(headline, subject) or read_subject(headline, subject, prediction)
        for subject, prediction in zip(headline.subjects, predictions, strict=True)
    )
    evidence = [reading for reading in readings if reading is not None]
    if announcement := read_announcement(title, forecast):
        evidence = merge_announcement(headline, announcement, evidence)
    evidence_by_symbol = _assign_markets(evidence)
    scores = [_create_score(title, symbol, item) for symbol, item in evidence_by_symbol.items()]
    scores.sort(key=attrgetter("relevance"), reverse=True)
    return Analysis(headline, announcement, predictions, evidence_by_symbol, scores)


def _assign_markets(evidence: list[Evidence]) -> dict[str, Evidence]:
    """Give each market the evidence that is most directly about it, and of that the heaviest."""
    links = [
        (symbol, item, share)
        for item in evidence
        for symbol, share in item.list_linked_markets().items()
    ]
    assigned: dict[str, Evidence] = {}
    for symbol, item, _ in sorted(links, key=lambda link: _rank_link(*link)):
        assigned.setdefault(symbol, item)
    return assigned


def _rank_link(symbol: str, evidence: Evidence, share: float) -> tuple[Precedence, bool, float]:
    is_direct = evidence.is_own_market(symbol) or (
        evidence.precedence is Precedence.ANNOUNCED and symbol in evidence.markets
    )
    precedence = evidence.precedence if is_direct else Precedence.INDIRECT
    return (
        precedence,
        evidence.asset.key != symbol or not evidence.sign,
        -evidence.weight * abs(share),
    )


def _create_score(title: str, symbol: str, evidence: Evidence) -> MarketScore:
    share = (evidence.spillover | evidence.markets)[symbol]
    sign = evidence.sign if share > 0 else -evidence.sign
    return MarketScore(
        symbol=symbol,
        direction=DIRECTIONS[sign],
        strength=evidence.strength,
        relevance=round(evidence.relevance * abs(share), 2),
        driver=evidence.driver.key,
        explanation=explain_evidence(evidence, get_assets()[symbol], sign),
        phrases=merge_spans(title, evidence.spans),
    )
