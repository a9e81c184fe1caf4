"""Decides which matched names refer to a covered asset."""

import re

from app.scoring.assets import Asset, get_assets
from app.scoring.terms import NAME, WORD, Term
from app.scoring.vocabulary import Entry

SOURCE = Entry("word", "source")
UNCOVERED = Entry("uncovered")
MAX_SOURCE_TERM_COUNT = 8
BRACKETED_TICKER_PATTERN = re.compile(r"\((?:(?:NYSE|NASDAQ|Nasdaq): ?)?([A-Z]{1,5})\)")
EXCHANGE_PREFIX_PATTERN = re.compile(r"nasdaq: ?[A-Z]{1,5}\)", re.IGNORECASE)
ATTRIBUTION_WORDS = frozenset({"at", "by", "says", "said", "per", "according to", "from"})
LOCAL_MARKET_SCOPES = {"uk": "FTSE", "de": "DAX", "fr": "CAC", "eu": "EUROPEAN_STOCKS",
                       "jp": "N225", "cn": "CHINESE_STOCKS", "hk": "HSI", "au": "ASX200"}  # fmt: skip


def link_terms(title: str, terms: list[Term]) -> list[Term]:
    """Return `terms` without a trailing source, with each false asset match made a plain word."""
    terms = _remove_source(title, terms)
    is_title_case = _is_title_case(title)
    for index, term in enumerate(terms):
        if term.kind == "asset":
            _link_asset(title, terms, index, is_title_case)
        elif term.kind == "name" and is_title_case and index > 0 and term.text[0] != "$":
            term.reassign_entry(WORD)
    if "(" in title:
        _link_bracketed_tickers(title, terms)
    return terms


def _is_title_case(title: str) -> bool:
    long_words = [word for word in title.split() if len(word) > 3]
    return len(long_words) > 2 and not any(word.islower() for word in long_words[:-1])


def _remove_source(title: str, terms: list[Term]) -> list[Term]:
    """Drop a trailing attribution such as " - Reuters" or " – Goldman Sachs"."""
    end_index = len(terms)
    for index in range(len(terms) - 1, max(len(terms) - MAX_SOURCE_TERM_COUNT, 2), -1):
        term = terms[index]
        asset = term.entry.asset
        if term.kind == "cue" or (asset and asset.family == "company" and not asset.is_broker):
            break
        if term.entry.role == "dash" and not title[term.end :].lstrip()[:1].islower():
            end_index = index
    return terms[:end_index]


def _link_asset(title: str, terms: list[Term], index: int, is_title_case: bool) -> None:
    term = terms[index]
    asset = term.entry.asset
    if asset is None:
        return
    if not _matches_casing(title, terms, index, is_title_case):
        term.reassign_entry(WORD)
    elif asset.is_broker and _is_issuer(terms, index):
        term.reassign_entry(SOURCE)
    elif asset.key == "STOCKS":
        term.reassign_entry(_resolve_stock_market(terms, index))
    elif asset.key == "NDX" and EXCHANGE_PREFIX_PATTERN.match(title, term.start):
        term.reassign_entry(WORD)
    elif asset.family in ("commodity", "crypto", "currency") and _is_modifier(terms, index):
        term.reassign_entry(UNCOVERED)


def _matches_casing(title: str, terms: list[Term], index: int, is_title_case: bool) -> bool:
    term = terms[index]
    casing = term.entry.casing
    if casing == "any":
        return True
    if casing == "upper":
        return title[term.start : term.end].removesuffix("'s").removesuffix("’s").isupper()
    previous = terms[index - 1] if index else None
    following = terms[index + 1] if index + 1 < len(terms) else None
    has_market_context = following is not None and (
        following.kind in ("cue", "topic") or following.entry.role in ("price", "corporate")
    )
    starts_clause = previous is None or previous.kind == "connector"
    is_capitalized = title[term.start].isupper()
    if casing == "proper":
        return is_capitalized or (title.islower() and (has_market_context or starts_clause))
    if is_capitalized and previous is not None and not is_title_case:
        return previous.kind not in ("name", "region", "number") or starts_clause
    if starts_clause and is_capitalized and following is not None:
        return has_market_context or following.text.endswith("s") or following.text in ("to", ",")
    if previous is not None and previous.entry.topic == "rating" and previous.kind == "cue":
        return True
    return has_market_context and starts_clause


def _is_modifier(terms: list[Term], index: int) -> bool:
    """Tell whether the name at `index` only qualifies another noun, as in "gold miners"."""
    return index + 1 < len(terms) and terms[index + 1].entry.role in ("industry", "corporate")


def _is_issuer(terms: list[Term], index: int) -> bool:
    """Tell whether the bank at `index` issues a rating or a view and is not its subject."""
    previous = terms[index - 1] if index else None
    following = terms[index + 1 :]
    if previous is not None and not following and previous.text in (":", ","):
        return any(term.kind in ("cue", "marker") for term in terms) and index > 2
    if previous is not None and previous.text in ATTRIBUTION_WORDS:
        return previous.text != "at" or any(term.entry.topic == "rating" for term in terms)
    if not following:
        return False
    verb = following[0]
    if verb.entry.role == "analyst":
        return True
    if verb.entry.role == "speech" and len(following) == 1:
        return True
    is_rating = any(term.entry.topic == "rating" for term in following)
    has_other_subject = any(
        term.kind in ("asset", "name", "uncovered", "bank", "region") for term in following[:6]
    )
    if verb.kind == "cue" and verb.entry.role == "transitive" and verb.entry.topic == "rating":
        return not verb.text.endswith("ed") or following[1:2] == [] or following[1].kind == "asset"
    if verb.entry.role in ("speech", "forecast", "colon"):
        return not any(term.entry.topic in ("earnings", "guidance") for term in following[:5]) or (
            has_other_subject
        )
    is_forecast = any(term.entry.topic == "guidance" for term in following)
    is_own_news = verb.kind == "topic" or verb.entry.role in ("corporate", "price", "verb")
    return not is_own_news and (is_rating or (is_forecast and has_other_subject))


def _resolve_stock_market(terms: list[Term], index: int) -> Entry:
    """Resolve a bare "stocks" or "shares" from the word before it."""
    term = terms[index]
    previous = terms[index - 1] if index else None
    if previous is not None and previous.kind == "region":
        key = LOCAL_MARKET_SCOPES.get(previous.entry.scope or "")
        key = "STOCKS" if previous.entry.scope == "us" else key
        return UNCOVERED if key is None else _create_entry(get_assets()[key])
    if previous is not None and previous.kind in ("asset", "name") and term.text == "shares":
        return Entry("filler", "corporate")
    is_qualified = previous is not None and previous.kind not in ("connector", "cue", "filler")
    is_foreign = any(other.entry.scope == "other" for other in terms)
    if term.text == "shares":
        return Entry("filler", "corporate")
    return NAME if is_qualified or is_foreign else term.entry


def _link_bracketed_tickers(title: str, terms: list[Term]) -> None:
    """Link tickers such as "(F)" and "(NYSE:V)", which are too short to link on their own."""
    for match in BRACKETED_TICKER_PATTERN.finditer(title):
        asset = get_assets().get(match[1])
        if asset is not None and asset.family == "company":
            for term in terms:
                if term.start == match.start(1):
                    term.reassign_entry(_create_entry(asset))


def _create_entry(asset: Asset) -> Entry:
    return Entry("asset", asset=asset, scope=asset.scope)
