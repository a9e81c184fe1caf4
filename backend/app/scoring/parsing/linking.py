"""Decides which matched names refer to a covered asset."""

import re

from app.scoring.assets import Asset, get_assets, get_scope_assets
from app.scoring.lexicon.categories import Casing, Family, Kind, Role, Scope, Topic
from app.scoring.lexicon.word_lists import get_word_lists
from app.scoring.parsing.casing import (
    has_company_context,
    is_plain_noun,
    is_title_case,
    is_written_as_name,
)
from app.scoring.parsing.dictionary import Entry, create_asset_entry
from app.scoring.parsing.issuers import is_issuer
from app.scoring.parsing.terms import NAME, WORD, Term

UNCOVERED = Entry(Kind.UNCOVERED)
COMPANY_SUFFIX = Entry(Kind.FILLER, Role.CORPORATE)
ISSUER = Entry(Kind.NAME, Role.ANALYST)
RATING_AGENCY = Entry(Kind.TOPIC, sign=1, topic=Topic.CREDIT)
UNQUALIFIED_STOCKS_KEY = "STOCKS"
MAX_SOURCE_TERM_COUNT = 8
MIN_HEADLINE_TERM_COUNT = 3
BRACKETED_TICKER_PATTERN = re.compile(r"\( *([A-Z]{1,5})\)")
DASH_PATTERN = re.compile(r"[|—–]| -")
AMOUNT_PATTERN = re.compile(r"\d[\d,.]* ?(?:[kmb]n?|[mb]ln|[mb]illion|trillion|crore)\b", re.I)
EVERYDAY_FAMILIES = frozenset({Family.COMMODITY, Family.CURRENCY, Family.INDEX})


def link_terms(title: str, terms: list[Term]) -> list[Term]:
    """Return `terms` without a trailing source, each with the entry that fits its context."""
    if DASH_PATTERN.search(title):
        terms = _remove_source(title, terms)
    for index, term in enumerate(terms):
        if term.entry.asset is not None:
            term.assign_entry(_resolve_asset(title, terms, index, term.entry.asset))
        elif term.kind is Kind.CUE and _continues_name(title, terms, index):
            term.assign_entry(NAME)
    if "(" in title:
        _link_bracketed_tickers(title, terms)
    return terms


def _remove_source(title: str, terms: list[Term]) -> list[Term]:
    """Drop a trailing attribution such as " - Reuters" or " – Goldman Sachs"."""
    end_index = len(terms)
    for term in reversed(terms[MIN_HEADLINE_TERM_COUNT:][-MAX_SOURCE_TERM_COUNT:]):
        asset = term.entry.asset
        is_company = asset is not None and asset.family is Family.COMPANY and not asset.is_broker
        if term.kind is Kind.CUE or (is_company and term is not terms[-1]):
            break
        if term.role is Role.DASH and not title[term.end :].lstrip()[:1].islower():
            end_index = terms.index(term)
    return terms[:end_index]


def _resolve_asset(title: str, terms: list[Term], index: int, asset: Asset) -> Entry:
    """Return the entry of the name at `index`: its own if it means `asset`, else a plain one."""
    term = terms[index]
    if asset.key == UNQUALIFIED_STOCKS_KEY:
        return _resolve_stock_market(terms, index)
    is_ambiguous = term.entry.casing is not Casing.ANY or asset.family in EVERYDAY_FAMILIES
    if is_ambiguous and (_is_unrelated(terms) or not is_written_as_name(title, terms, index)):
        return WORD
    if (
        asset.family is Family.INDEX
        and asset.scope is None
        and _follows_foreign_region(terms, index)
    ):
        return UNCOVERED
    if asset.is_broker and is_issuer(terms, index):
        return ISSUER
    if asset.family is Family.CURRENCY and _is_unit(title, terms, index):
        return WORD
    if index + 1 == len(terms):
        return term.entry
    following = terms[index + 1]
    words = get_word_lists()
    if term.text in words.agency_names and following.text in words.agency_verbs:
        return RATING_AGENCY
    if asset.family is Family.COMPANY:
        return NAME if following.role is Role.ASSOCIATE else term.entry
    if asset.family in (Family.COMMODITY, Family.CRYPTO, Family.CURRENCY):
        if following.role in (Role.INDUSTRY, Role.CORPORATE):
            return UNCOVERED
        if _starts_name(title, term, following):
            return NAME
    return term.entry


def _follows_foreign_region(terms: list[Term], index: int) -> bool:
    """Detect "Indian tech stocks": a sector's name otherwise means its US members."""
    previous = terms[index - 1] if index else None
    return (
        previous is not None
        and previous.kind is Kind.REGION
        and previous.entry.scope is not Scope.US
    )


def _is_unit(title: str, terms: list[Term], index: int) -> bool:
    """Detect a currency that only measures an amount: "USD 7.4 M", "20 billion yen"."""
    term = terms[index]
    is_code = title[term.start : term.end].isupper()
    precedes_number = index + 1 < len(terms) and terms[index + 1].kind is Kind.NUMBER
    if is_code and precedes_number and not terms[index + 1].text.endswith("%"):
        return True
    return any(match.end() + 1 == term.start for match in AMOUNT_PATTERN.finditer(title))


def _starts_name(title: str, term: Term, following: Term) -> bool:
    """Detect the "Silver" of "Silver Airways"."""
    is_name = following.kind is Kind.NAME and title[following.start : following.end].istitle()
    return is_name and not title[term.start : term.end].isupper() and not is_title_case(title)


def _is_unrelated(terms: list[Term]) -> bool:
    """Tell whether the headline is about sport, crime or the like, and not about a market."""
    roles = {term.role for term in terms}
    return Role.UNRELATED in roles and Role.PRICE not in roles and not has_company_context(terms)


def _continues_name(title: str, terms: list[Term], index: int) -> bool:
    """Detect a capitalized cue inside a proper name, as in "Acme Advance Materials"."""
    follows_name = index > 0 and terms[index - 1].kind is Kind.NAME
    return follows_name and title[terms[index].start].isupper() and not is_title_case(title)


def _resolve_stock_market(terms: list[Term], index: int) -> Entry:
    """Resolve a bare "stocks" or "shares" from its neighbours."""
    previous = terms[index - 1] if index else None
    if previous is not None and previous.kind is Kind.REGION:
        stock_index = get_scope_assets()[previous.entry.scope or Scope.OTHER].index
        return UNCOVERED if stock_index is None else create_asset_entry(stock_index)
    follows_asset = previous is not None and previous.kind is Kind.ASSET
    if terms[index].text in get_word_lists().share_words or follows_asset:
        return COMPANY_SUFFIX
    is_qualified = previous is not None and (
        previous.kind in (Kind.NAME, Kind.NUMBER, Kind.UNCOVERED) or is_plain_noun(previous)
    )
    is_foreign = any(
        term.entry.scope is Scope.OTHER and term.role is not Role.PRODUCER for term in terms[:index]
    )
    return UNCOVERED if is_qualified or is_foreign else terms[index].entry


def _link_bracketed_tickers(title: str, terms: list[Term]) -> None:
    """Link tickers such as "(F)", which are too short to link on their own."""
    for match in BRACKETED_TICKER_PATTERN.finditer(title):
        asset = get_assets().get(match[1])
        if asset is not None and asset.family is Family.COMPANY:
            for term in terms:
                if term.start == match.start(1):
                    term.assign_entry(create_asset_entry(asset))
