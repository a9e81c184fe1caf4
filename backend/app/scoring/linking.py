"""Decides which matched names refer to a covered asset."""

import re
from functools import cache

from app.scoring.assets import Asset, get_assets
from app.scoring.issuers import is_issuer
from app.scoring.terms import NAME, WORD, Term
from app.scoring.vocabulary import Entry

UNCOVERED = Entry("uncovered")
COMPANY_SUFFIX = Entry("filler", "corporate")
PRICE_LOSS = Entry("cue", "noun", sign=-1, size=2)
MAX_SOURCE_TERM_COUNT = 8
MIN_HEADLINE_TERM_COUNT = 3
BRACKETED_TICKER_PATTERN = re.compile(r"\( *([A-Z]{1,5})\)")
DASH_PATTERN = re.compile(r"[|—–]| -")
VERB_ENDINGS = ("s", "ed", "ing", "ly")
FUNCTION_WORDS = frozenset({"to", "at", "in", "can", "are", "have", "now", "still", "set", "just"})
COMPANY_TOPICS = frozenset({"earnings", "rating", "payouts"})
STOCK_MARKETS = {
    "us": "WALL_STREET",
    "uk": "FTSE",
    "de": "DAX",
    "fr": "CAC",
    "eu": "EUROPEAN_STOCKS",
    "jp": "N225",
    "cn": "CHINESE_STOCKS",
    "hk": "HSI",
    "au": "ASX200",
}


def link_terms(title: str, terms: list[Term]) -> list[Term]:
    """Return `terms` without a trailing source, each with the entry that fits its context."""
    if DASH_PATTERN.search(title):
        terms = _remove_source(title, terms)
    for index, term in enumerate(terms):
        if term.entry.asset is not None:
            term.reassign_entry(_resolve_asset(title, terms, index, term.entry.asset))
        elif term.kind == "cue" and _continues_name(title, terms, index):
            term.reassign_entry(NAME)
        elif term.text == "loss" and _is_price_story(terms):
            term.reassign_entry(PRICE_LOSS)
    if "(" in title:
        _link_bracketed_tickers(title, terms)
    return terms


def _remove_source(title: str, terms: list[Term]) -> list[Term]:
    """Drop a trailing attribution such as " - Reuters" or " – Goldman Sachs"."""
    end_index = len(terms)
    for term in reversed(terms[MIN_HEADLINE_TERM_COUNT:][-MAX_SOURCE_TERM_COUNT:]):
        asset = term.entry.asset
        is_company = asset is not None and asset.family == "company" and not asset.is_broker
        if term.kind == "cue" or (is_company and term is not terms[-1]):
            break
        if term.entry.role == "dash" and not title[term.end :].lstrip()[:1].islower():
            end_index = terms.index(term)
    return terms[:end_index]


def _resolve_asset(title: str, terms: list[Term], index: int, asset: Asset) -> Entry:
    """Return the entry of the name at `index`: its own if it means `asset`, else a plain one."""
    term = terms[index]
    if asset.key == "STOCKS":
        return _resolve_stock_market(terms, index)
    is_ambiguous = term.entry.casing != "any" or asset.family in ("commodity", "currency", "index")
    if is_ambiguous and (_is_unrelated(terms) or not _matches_casing(title, terms, index)):
        return WORD
    if asset.is_broker and is_issuer(terms, index):
        return WORD
    if index + 1 == len(terms):
        return term.entry
    following = terms[index + 1]
    if asset.family == "company":
        return NAME if following.entry.role == "associate" else term.entry
    if asset.family in ("commodity", "crypto", "currency"):
        if following.entry.role in ("industry", "corporate"):
            return UNCOVERED
        if _starts_name(title, term, following):
            return NAME
    return term.entry


def _starts_name(title: str, term: Term, following: Term) -> bool:
    """Detect the "Silver" of "Silver Airways"."""
    is_name = following.kind == "name" and title[following.start : following.end].istitle()
    return is_name and not title[term.start : term.end].isupper() and not _is_title_case(title)


def _is_unrelated(terms: list[Term]) -> bool:
    """Tell whether the headline is about sport, crime or the like, and not about a business."""
    is_unrelated = "unrelated" in [term.entry.role for term in terms]
    return is_unrelated and not _has_company_context(terms)


def _has_company_context(terms: list[Term]) -> bool:
    return any(
        term.entry.role == "corporate"
        or term.entry.topic in COMPANY_TOPICS
        or term.text == "shares"
        for term in terms
    )


def _matches_casing(title: str, terms: list[Term], index: int) -> bool:
    """Tell whether an alias that is also an ordinary word is used as a name."""
    term = terms[index]
    casing = term.entry.casing
    written = title[term.start : term.end]
    if casing == "any":
        return True
    if casing == "upper":
        return written[: len(term.text)].isupper() and not (title.isupper() and len(written) < 4)
    previous = terms[index - 1] if index else None
    following = terms[index + 1] if index + 1 < len(terms) else None
    starts_clause = previous is None or previous.kind == "connector"
    precedes_market_word = following is not None and (
        following.kind in ("cue", "topic") or following.entry.role in ("price", "corporate")
    )
    if written.islower():
        is_company = term.entry.asset is not None and term.entry.asset.family == "company"
        if is_company and not title.islower():
            return False
        return precedes_market_word and (starts_clause or casing == "proper" or not is_company)
    if casing == "proper":
        return True
    if previous is None or starts_clause:
        is_possessive = len(written) > len(term.text)
        return (
            is_possessive
            or following is None
            or not is_plain_noun(following)
            or _has_company_context(terms)
        )
    if not _is_title_case(title):
        return previous.kind not in ("name", "region", "number")
    is_rated = previous.kind == "cue" and previous.entry.topic == "rating"
    return is_rated or (following is not None and following.text in ("stock", "shares", "earnings"))


def is_plain_noun(term: Term) -> bool:
    """Guess whether `term` is a noun that the word before it qualifies, as in "visa backlog"."""
    is_verb = term.text.endswith(VERB_ENDINGS) or term.text in FUNCTION_WORDS
    return term.kind in ("word", "name") and not is_verb


def _is_title_case(title: str) -> bool:
    long_words = [word for word in title.split() if len(word) > 3]
    return len(long_words) > 2 and not any(word.islower() for word in long_words[:-1])


def _continues_name(title: str, terms: list[Term], index: int) -> bool:
    """Detect a capitalized cue inside a proper name, as in "Acme Advance Materials"."""
    follows_name = index > 0 and terms[index - 1].kind == "name"
    return follows_name and title[terms[index].start].isupper() and not _is_title_case(title)


def _is_price_story(terms: list[Term]) -> bool:
    families = {term.entry.asset.family for term in terms if term.entry.asset}
    return bool(families) and "company" not in families


def _resolve_stock_market(terms: list[Term], index: int) -> Entry:
    """Resolve a bare "stocks" or "shares" from its neighbours."""
    previous = terms[index - 1] if index else None
    if previous is not None and previous.kind == "region":
        key = STOCK_MARKETS.get(previous.entry.scope or "")
        return UNCOVERED if key is None else _get_asset_entry(key)
    if terms[index].text == "shares" or (previous is not None and previous.kind == "asset"):
        return COMPANY_SUFFIX
    if index == 0 and any(term.entry.role == "colon" for term in terms[1:3]):
        return WORD
    is_qualified = previous is not None and (
        previous.kind in ("name", "number", "uncovered") or is_plain_noun(previous)
    )
    is_foreign = any(term.entry.scope == "other" for term in terms[:index])
    return NAME if is_qualified or is_foreign else terms[index].entry


def _link_bracketed_tickers(title: str, terms: list[Term]) -> None:
    """Link tickers such as "(F)", which are too short to link on their own."""
    for match in BRACKETED_TICKER_PATTERN.finditer(title):
        asset = get_assets().get(match[1])
        if asset is not None and asset.family == "company":
            for term in terms:
                if term.start == match.start(1):
                    term.reassign_entry(_get_asset_entry(asset.key))


@cache
def _get_asset_entry(key: str) -> Entry:
    asset = get_assets()[key]
    return Entry("asset", asset=asset, scope=asset.scope)
