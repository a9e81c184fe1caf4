"""Turns the model's prediction for a subject into evidence."""

from app.scoring.assets import Asset
from app.scoring.drivers.selection import Cause, select_cause
from app.scoring.drivers.table import COMMENTARY_DRIVERS, OUTLOOK, get_drivers
from app.scoring.lexicon.categories import Casing, Family, Kind, Role
from app.scoring.model.prediction import Genre, Prediction
from app.scoring.parsing.parser import ParsedHeadline
from app.scoring.parsing.subjects import Subject
from app.scoring.parsing.terms import Term
from app.scoring.weighing.evidence import (
    NEUTRAL_RELEVANCE,
    NEUTRAL_STRENGTH,
    Evidence,
    Precedence,
    find_spillover,
    select_own_markets,
)
from app.scoring.weighing.phrases import select_cues
from app.scoring.weighing.size import estimate_size

# A direction needs this confidence, and this multiple of the opposite one's. They are chosen on the
# validation split. Most reports of a pair's range lean slightly to one side, so a pair needs more.
MIN_CONFIDENCE = 0.27
MIN_PAIR_CONFIDENCE = 0.4
MIN_ODDS = 2.3
MIN_DIRECTED_STRENGTH = NEUTRAL_STRENGTH + 5
BACKGROUND_RELEVANCE = 0.75
# A company's move or a view of it is a larger part of its news than a currency's is.
COMPANY_COMMENTARY_FACTOR = 1.15
MARKET_ROLES = frozenset(
    {
        Role.PRICE,
        Role.CORPORATE,
        Role.TECHNICAL,
        Role.PREVIEW,
        Role.UPCOMING,
        Role.FILING,
        Role.FLAT,
    }
)
MAX_COUNTER_DISTANCE = 3


def read_subject(
    headline: ParsedHeadline, subject: Subject, prediction: Prediction
) -> Evidence | None:
    """Return None when the headline does not bear on `subject`."""
    markets = _select_markets(headline, subject)
    sign = _decide_sign(prediction, subject.asset.family)
    if not markets or not (sign or _is_market_story(headline, subject)):
        return None
    asset = subject.asset
    genre = prediction.genre if sign else Genre.EVENT
    cause = select_cause(headline, subject, genre)
    spans = [(term.start, term.end) for term in (subject.terms[0], cause.term) if term]
    strength, relevance = NEUTRAL_STRENGTH, NEUTRAL_RELEVANCE
    if sign:
        cues = select_cues(headline, subject, cause.term, prediction.attention)
        spans += [(cue.start, cue.end) for cue in cues]
        is_move = genre is Genre.PRICE_REPORT and subject.is_named
        size = estimate_size(headline.terms, cues, asset.family, prediction, is_move)
        strength = max(round(size * prediction.calculate_confidence(sign)), MIN_DIRECTED_STRENGTH)
        relevance = _calculate_relevance(headline, subject, cause, genre)
    if subject.is_named and _is_background(headline, subject):
        markets = select_own_markets(markets)
    return Evidence(
        asset=asset,
        sign=sign,
        strength=strength,
        relevance=relevance,
        driver=cause.driver,
        spans=spans,
        precedence=Precedence.NAMED if subject.is_named else Precedence.IMPLIED,
        reason=_describe_prediction(prediction),
        markets=markets,
        spillover=_select_spillover(asset, cause) if markets is asset.markets else {},
    )


def _decide_sign(prediction: Prediction, family: Family) -> int:
    sign = prediction.likelier_sign
    threshold = max(
        MIN_PAIR_CONFIDENCE if family is Family.PAIR else MIN_CONFIDENCE,
        MIN_ODDS * prediction.calculate_confidence(-sign),
    )
    return sign if prediction.calculate_confidence(sign) >= threshold else 0


def _calculate_relevance(
    headline: ParsedHeadline, subject: Subject, cause: Cause, genre: Genre
) -> float:
    driver = cause.driver
    relevance = driver.relevance
    if driver.key in COMMENTARY_DRIVERS and subject.asset.family is Family.COMPANY:
        relevance *= COMPANY_COMMENTARY_FACTOR
    elif genre is Genre.OPINION:
        relevance = min(relevance, get_drivers()[OUTLOOK].relevance)
    return relevance * BACKGROUND_RELEVANCE if _is_background(headline, subject) else relevance


def _is_background(headline: ParsedHeadline, subject: Subject) -> bool:
    """Detect the dollar of "gold falls as the dollar firms"."""
    return all(headline.get_clause(term).is_background for term in subject.terms)


def _select_spillover(asset: Asset, cause: Cause) -> dict[str, float]:
    if cause.driver.effects:
        return find_spillover(cause.driver, asset)
    return get_drivers()[asset.driver].effects if asset.driver else {}


def _select_markets(headline: ParsedHeadline, subject: Subject) -> dict[str, float]:
    """Narrow "the pound gains against the euro" to its pair, and "against the peso" to nothing."""
    asset = subject.asset
    if asset.family is not Family.CURRENCY or not subject.is_named:
        return asset.markets
    terms = headline.terms
    for index, term in enumerate(terms):
        if term.role is not Role.VERSUS:
            continue
        following = terms[index + 1 : index + 1 + MAX_COUNTER_DISTANCE]
        sides = [
            next((other for other in side if _is_currency(other)), None)
            for side in (reversed(terms[:index]), following)
        ]
        counters = [side for side in sides if side and side not in subject.terms]
        if all(sides) and len(counters) == 1:
            return _find_pair(asset, counters[0].entry.asset)
    return asset.markets


def _is_currency(term: Term) -> bool:
    asset = term.entry.asset
    return term.kind is Kind.UNCOVERED or (asset is not None and asset.family is Family.CURRENCY)


def _find_pair(currency: Asset, counter: Asset | None) -> dict[str, float]:
    if counter is None:
        return {}
    pair = {
        symbol: 1.0 if share > 0 else -1.0
        for symbol, share in currency.markets.items()
        if symbol in counter.markets
    }
    return pair or currency.markets


def _is_market_story(headline: ParsedHeadline, subject: Subject) -> bool:
    """Tell a directionless market story from a headline that only uses a word such as "gold"."""
    asset, term = subject.asset, subject.terms[0]
    if not subject.is_named:
        return False
    if asset.family is Family.PAIR:
        return asset.key in asset.markets
    if asset.family is Family.COMPANY and term.entry.casing in (Casing.ANY, Casing.PROPER):
        return True
    return not headline.get_clause(term).is_background and any(
        other.kind is Kind.BANK or other.role in MARKET_ROLES or other.text.startswith("$")
        for other in headline.terms
    )


def _describe_prediction(prediction: Prediction) -> str:
    marks = ", ".join(
        f"{mark.name.lower()} {value:.2f}" for mark, value in prediction.marks.items()
    )
    return f"model: {marks}; {prediction.genre.name.lower()}"
