"""Maps a broker's or data vendor's spelling to a market. No match is preferred to a wrong one."""

import re
import unicodedata
from collections.abc import Iterator, Mapping
from dataclasses import dataclass
from functools import cache, lru_cache

from app.markets.affixes import AFFIX_RULES, ALL_MARKETS, DESCRIPTION_RULES, STOCKS
from app.markets.catalog import CatalogMarket, get_catalog
from app.markets.venues import CLASSIFIED_VENUES

MAX_QUERY_LENGTH = 64
MAX_AFFIX_COUNT = 4
MAX_TICKER_LENGTH = 4
IGNORED_TEXT = re.compile(r"\b(?:AND|VS)\b|[\s./_,&'’-]")
VENUE_PREFIX_PATTERN = re.compile(rf"(?:{CLASSIFIED_VENUES}):", re.IGNORECASE)
# Other instruments that the affix rules would mistake for a market; ^NDQ is the Nasdaq Composite.
EXCLUDED_KEYS = frozenset({"BITCOINCASH", "BTCCASH", "^NDQ"})


@dataclass(frozen=True)
class _Candidate:
    """A query without some of its affixes, and the constraints that those affixes imply."""

    text: str
    allowed_symbols: frozenset[str]
    is_futures: bool = False
    is_ticker: bool = False


def resolve_symbol(query: str) -> CatalogMarket | None:
    """Return the market that `query` spells, or None if it is unknown or ambiguous.

    The search is breadth-first: the reading that removes the fewest affixes wins.
    """
    text = " ".join(unicodedata.normalize("NFKC", query).split())
    return _resolve_text(text) if len(text) <= MAX_QUERY_LENGTH else None


@lru_cache(maxsize=10_000)
def _resolve_text(text: str) -> CatalogMarket | None:
    candidates = {_Candidate(text, ALL_MARKETS)}
    for _ in range(MAX_AFFIX_COUNT + 1):
        symbols = {symbol for candidate in candidates if (symbol := _find_symbol(candidate))}
        if symbols:
            return get_catalog()[symbols.pop()] if len(symbols) == 1 else None
        candidates = {shorter for candidate in candidates for shorter in _strip_affix(candidate)}
    return None


def normalize_spelling(text: str) -> str:
    """Return `text` in upper case without spaces, separators and conjunctions."""
    return IGNORED_TEXT.sub("", text.upper())


def build_lookup_key(text: str) -> str:
    """Return the normalized `text`, except that a short ticker keeps its punctuation.

    "BA.C" is Boeing with a suffix, not BAC.
    """
    key = normalize_spelling(text)
    return text.upper() if key.isalpha() and len(key) <= MAX_TICKER_LENGTH else key


def _find_symbol(candidate: _Candidate) -> str | None:
    key = build_lookup_key(candidate.text)
    symbol = _index_futures_roots().get(key) if candidate.is_futures else None
    symbol = symbol or _index_spellings().get(key)
    if candidate.is_ticker and symbol and _is_other_ticker(candidate.text, symbol):
        return None
    return symbol if symbol in candidate.allowed_symbols else None


def _is_other_ticker(text: str, symbol: str) -> bool:
    """Whether `text`, which spells the market `symbol`, reads as another company's ticker."""
    if symbol not in STOCKS:
        return text.upper() in _index_futures_roots()
    is_ticker_like = text.isalpha() and len(text) <= MAX_TICKER_LENGTH and not text.istitle()
    # The catalog writes a stock's other tickers in upper case, and its names in mixed case.
    return is_ticker_like and text.upper() not in (symbol, *get_catalog()[symbol].aliases)


def _strip_affix(candidate: _Candidate) -> Iterator[_Candidate]:
    """Yield each reading of `candidate` that has one affix fewer."""
    if build_lookup_key(candidate.text) in EXCLUDED_KEYS:
        return
    # A ticker has no affixes, but a company's name may: "Apple Inc."
    for rule in DESCRIPTION_RULES if candidate.is_ticker else AFFIX_RULES:
        if (match := rule.pattern.fullmatch(candidate.text)) and _is_reading(match):
            yield _Candidate(
                text=match[1],
                allowed_symbols=candidate.allowed_symbols & rule.allowed_symbols,
                is_futures=candidate.is_futures or rule.is_futures,
                is_ticker=rule.is_ticker,
            )


def _is_reading(match: re.Match[str]) -> bool:
    """A venue is removed before any other affix, and an exchange is not itself the market.

    Otherwise "NYSE:TM" would lose an "M" suffix, and "NASDAQ:IND" would be the Nasdaq 100.
    """
    text, remainder = match.string, match[1]
    if VENUE_PREFIX_PATTERN.match(text):
        return match.start(1) > text.index(":")
    return ":" not in text or remainder.count(":") < text.count(":")


@cache
def _index_spellings() -> Mapping[str, str]:
    return {
        build_lookup_key(spelling): market.symbol
        for market in get_catalog().values()
        for spelling in (market.symbol, market.name, *market.aliases)
    }


@cache
def _index_futures_roots() -> Mapping[str, str]:
    return {
        root: market.symbol for market in get_catalog().values() for root in market.futures_roots
    }
