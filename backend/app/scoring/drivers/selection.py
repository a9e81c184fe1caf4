"""Names the driver behind a subject's direction."""

from collections.abc import Iterator
from typing import NamedTuple

from app.scoring.assets import Asset
from app.scoring.drivers.table import (
    COMPANY_NEWS,
    MARKET_NEWS,
    OUTLOOK,
    PRICE_MOVE,
    TECHNICAL,
    Driver,
    get_drivers,
)
from app.scoring.lexicon.categories import (
    COMMODITY_SCOPES,
    REGIONAL_TOPICS,
    Family,
    Kind,
    Role,
    Scope,
    Topic,
)
from app.scoring.model.prediction import Genre
from app.scoring.parsing.parser import ParsedHeadline
from app.scoring.parsing.subjects import Subject
from app.scoring.parsing.terms import Term

# These topics say what happened to a company, whatever else its headline mentions.
DECISIVE_COMPANY_TOPICS = frozenset({Topic.CREDIT, Topic.REGULATION, Topic.OPERATIONS})
SUPPLY_TOPICS = frozenset({Topic.SUPPLY, Topic.INVENTORIES})


class Cause(NamedTuple):
    """A driver, with the `term` that reveals it if one does."""

    driver: Driver
    term: Term | None = None


def select_cause(headline: ParsedHeadline, subject: Subject, genre: Genre) -> Cause:
    drivers = get_drivers()
    asset = subject.asset
    is_price_subject = subject.is_named or asset.family is not Family.CURRENCY
    if genre is Genre.PRICE_REPORT and is_price_subject:
        return Cause(drivers[PRICE_MOVE])
    if genre is Genre.OPINION and is_price_subject:
        is_technical = any(term.role is Role.TECHNICAL for term in headline.terms)
        return Cause(drivers[TECHNICAL if is_technical else OUTLOOK])
    if asset.family is Family.COMPANY:
        causes = _list_company_causes(headline)
        return causes[0] if causes else Cause(drivers[COMPANY_NEWS])
    causes = _list_market_causes(headline, asset)
    return causes[0] if causes else Cause(drivers[MARKET_NEWS])


def _list_company_causes(headline: ParsedHeadline) -> list[Cause]:
    """Return the company drivers that the headline mentions, the most telling first."""
    drivers = get_drivers()
    keys = {
        term: Topic.OPERATIONS if term.role is Role.OUTAGE else term.entry.topic
        for term in headline.terms
        if term.kind is not Kind.BANK
    }
    causes = {
        term: Cause(drivers[key], term)
        for term, key in keys.items()
        if key is not None and key in drivers and not drivers[key].effects
    }
    ranked_terms = sorted(
        causes,
        key=lambda term: (
            headline.get_clause(term).is_background,
            keys[term] not in DECISIVE_COMPANY_TOPICS,
            # "Beats" and "misses" are said of trials and rivals too.
            term.kind is Kind.CUE and keys[term] is Topic.EARNINGS,
        ),
    )
    return [causes[term] for term in _prefer_guidance(ranked_terms)]


def _prefer_guidance(terms: list[Term]) -> list[Term]:
    """In "cuts its sales and profit outlook", the adjacent earnings word only qualifies it."""
    guidance_starts = {term.start for term in terms if term.entry.topic is Topic.GUIDANCE}
    return [term for term in terms if term.end + 1 not in guidance_starts]


def _list_market_causes(headline: ParsedHeadline, asset: Asset) -> list[Cause]:
    """Return the drivers in the headline that have an effect on `asset`, the most telling first."""
    drivers = get_drivers()
    causes: dict[Term, Cause] = {}
    for term in headline.terms:
        for key in _list_driver_keys(term, headline, asset):
            if key in drivers and drivers[key].get_effect(asset):
                causes.setdefault(term, Cause(drivers[key], term))
    ranked_terms = sorted(
        causes,
        key=lambda term: (
            not causes[term].driver.is_own_asset(asset),
            term.kind is Kind.REGION,
            headline.get_clause(term).is_background,
            asset.scope is Scope.OIL and term.entry.topic not in SUPPLY_TOPICS,
            term.role is Role.AMBIGUOUS,
        ),
    )
    return [causes[term] for term in ranked_terms]


def _list_driver_keys(term: Term, headline: ParsedHeadline, asset: Asset) -> Iterator[str]:
    """Yield the keys that `term` may stand for, the most specific first."""
    topic = Topic.GEOPOLITICS if term.role is Role.PRODUCER else term.entry.topic
    if topic is None or term.kind is Kind.CUE:
        return
    if topic in REGIONAL_TOPICS:
        yield f"{_find_region(term, headline, asset)}_{topic}"
        return
    if topic is Topic.TRADE:
        yield from (f"{other.entry.scope}_{topic}" for other in headline.terms)
    yield f"{asset.scope}_{topic}"
    yield topic


def _find_region(topic: Term, headline: ParsedHeadline, asset: Asset) -> Scope:
    """Return the topic's own region, else the nearest one named before it, else the asset's."""
    index = headline.terms.index(topic)
    nearby = (topic, *reversed(headline.terms[:index]), *headline.terms[index:])
    scopes = [*(term.entry.scope for term in nearby if term.kind is not Kind.ASSET), asset.scope]
    return next((scope for scope in scopes if scope and scope not in COMMODITY_SCOPES), Scope.US)
