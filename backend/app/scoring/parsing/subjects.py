"""Finds the assets that a headline may bear on. The model decides whether it does."""

from dataclasses import dataclass
from itertools import pairwise

from app.scoring.assets import Asset, get_scope_assets
from app.scoring.lexicon.categories import (
    REGIONAL_TOPICS,
    RISK_TOPICS,
    Family,
    Kind,
    Role,
    Scope,
    Topic,
)
from app.scoring.lexicon.word_lists import get_word_lists
from app.scoring.parsing.terms import Term

# Bounds the model's work on a title that lists many names.
MAX_SUBJECT_COUNT = 8
ECONOMY_TOPICS = REGIONAL_TOPICS | {Topic.TRADE, Topic.CREDIT}
# With one of these, a country's news may bear on its stock index as well as on its currency.
INDEX_TOPICS = frozenset({Topic.TRADE, Topic.POLITICS, Topic.STIMULUS, Topic.CREDIT})
ECONOMY_ROLES = frozenset({Role.SURPRISE, Role.VERSUS, Role.VERB, Role.TONE})


@dataclass(slots=True, eq=False)
class Subject:
    """An asset with the `terms` that name it or, unless `is_named`, that imply it."""

    asset: Asset
    terms: list[Term]
    is_named: bool


def find_subjects(terms: list[Term]) -> list[Subject]:
    """Return the named assets in title order, then the implied ones."""
    subjects = _find_named_subjects(terms)
    named_factors = {factor for subject in subjects for factor in _list_stated_factors(subject)}
    implied: dict[Asset, list[Term]] = {}
    for term in terms:
        for asset in _list_implied_assets(term, terms):
            if named_factors.isdisjoint(asset.factors):
                implied.setdefault(asset, []).append(term)
    subjects += [Subject(asset, sources, is_named=False) for asset, sources in implied.items()]
    return subjects[:MAX_SUBJECT_COUNT]


def _find_named_subjects(terms: list[Term]) -> list[Subject]:
    """Return one subject per asset. A currency merges into its main pair when both are named."""
    named_keys = {term.entry.asset.key for term in terms if term.entry.asset}
    subjects: dict[Asset, Subject] = {}
    for term in terms:
        asset = term.entry.asset
        if asset is None or (asset.family is Family.CURRENCY and asset.main_symbol in named_keys):
            continue
        subjects.setdefault(asset, Subject(asset, [], is_named=True)).terms.append(term)
    return list(subjects.values())


def _list_stated_factors(subject: Subject) -> list[str]:
    """A pair's move states nothing about the dollar as a whole."""
    factors = list(subject.asset.factors)
    return [factor for factor in factors if factor != "USD" or len(factors) == 1]


def _list_implied_assets(term: Term, terms: list[Term]) -> list[Asset]:
    scope_assets = get_scope_assets()
    entry = term.entry
    assets: list[Asset | None] = []
    if entry.scope is not None and entry.asset is None:
        own = scope_assets[entry.scope]
        assets.append(own.commodity)
        # The US is named in too much other news to imply the dollar by itself.
        if (
            term.kind is not Kind.REGION
            or entry.scope is not Scope.US
            or _has_economic_context(terms)
        ):
            assets.append(own.currency or own.index)
        if term.kind is Kind.REGION and any(other.entry.topic in INDEX_TOPICS for other in terms):
            assets.append(own.index)
    is_risk = _is_risk_topic(term, terms)
    is_producer = term.role is Role.PRODUCER and not _is_about_other_goods(terms)
    if is_producer or (is_risk and entry.topic is Topic.GEOPOLITICS):
        assets.append(scope_assets[Scope.OIL].commodity)
    if is_producer or is_risk:
        assets.append(scope_assets[Scope.US].index)
    if term.kind is Kind.TOPIC and entry.topic in REGIONAL_TOPICS and _is_us_default(term, terms):
        assets.append(scope_assets[Scope.US].currency)
    if _may_describe_stock_market(term, terms):
        scopes = [other.entry.scope for other in terms if other.kind is Kind.REGION]
        assets += [scope_assets[scope].index for scope in (*scopes, Scope.US) if scope]
    return [asset for asset in assets if asset is not None]


def _has_economic_context(terms: list[Term]) -> bool:
    return any(
        term.entry.topic in ECONOMY_TOPICS or term.role in ECONOMY_ROLES or term.kind is Kind.BANK
        for term in terms
    )


def _is_about_other_goods(terms: list[Term]) -> bool:
    """Detect "Russia's wheat exports" and "Saudi non-oil output"."""
    return any(
        goods.kind is Kind.UNCOVERED
        and topic.entry.topic is Topic.SUPPLY
        and goods.text not in get_word_lists().fuel_names
        for goods, topic in pairwise(terms)
    )


def _is_risk_topic(term: Term, terms: list[Term]) -> bool:
    """Tell "attack on Iran" from "heart attack"."""
    if term.kind is not Kind.TOPIC or term.entry.topic not in RISK_TOPICS:
        return False
    return term.role is not Role.AMBIGUOUS or any(other.kind is Kind.REGION for other in terms)


def _may_describe_stock_market(term: Term, terms: list[Term]) -> bool:
    """Tell "stock rout deepens" from "Acme stock falls"."""
    words = get_word_lists()
    if term.text not in words.equity_words and term.text not in words.loose_equity_words:
        return False
    index = terms.index(term)
    if index > 0 and terms[index - 1].kind in (Kind.NAME, Kind.ASSET, Kind.UNCOVERED):
        return False
    has_direction = any(other.kind is Kind.CUE and other.entry.sign for other in terms)
    return has_direction or term.text in words.equity_words


def _is_us_default(topic: Term, terms: list[Term]) -> bool:
    """Tell whether `topic` is the US's by omission: the headline gives it to nobody else."""
    if any(term.kind in (Kind.REGION, Kind.BANK) and _is_foreign(term) for term in terms):
        return False
    if topic.entry.scope is not None:
        return False
    has_owner = any(term.kind is Kind.NAME for term in terms[: terms.index(topic)])
    has_place = any(
        first.text in get_word_lists().locatives and second.kind is Kind.NAME
        for first, second in pairwise(terms)
    )
    return not has_owner and not has_place


def _is_foreign(term: Term) -> bool:
    return term.entry.scope is not Scope.US
