"""Ranks markets against a partly typed symbol or name."""

from collections.abc import Iterable, Mapping
from dataclasses import dataclass
from enum import IntEnum, auto
from functools import cache

from app.markets.catalog import CatalogMarket, get_catalog
from app.markets.resolver import normalize_spelling, resolve_symbol

MAX_RESULT_COUNT = 30
# Shorter queries would match the inside or an alias of nearly every market.
MIN_LOOSE_MATCH_LENGTH = 3


class MatchRank(IntEnum):
    """Kinds of match, best first."""

    RESOLVED = auto()
    SYMBOL_PREFIX = auto()
    NAME_PREFIX = auto()
    NAME_WORD_PREFIX = auto()
    SYMBOL_SUBSTRING = auto()
    ALIAS_WORD_PREFIX = auto()


@dataclass(frozen=True)
class _SearchTerms:
    symbol: str
    name: str
    name_tails: tuple[str, ...]
    alias_tails: tuple[str, ...]


def search_markets(query: str) -> list[CatalogMarket]:
    """Return the markets that match `query`, best first; equal ranks keep the catalog's order."""
    key = normalize_spelling(query)
    if not key:
        return []
    ranks = {
        symbol: rank
        for symbol, terms in _index_search_terms().items()
        if (rank := _rank_match(key, terms))
    }
    if resolved_market := resolve_symbol(query):
        ranks[resolved_market.symbol] = MatchRank.RESOLVED
    symbols = sorted(ranks, key=lambda symbol: ranks[symbol])
    return [get_catalog()[symbol] for symbol in symbols[:MAX_RESULT_COUNT]]


def _rank_match(key: str, terms: _SearchTerms) -> MatchRank | None:
    if terms.symbol.startswith(key):
        return MatchRank.SYMBOL_PREFIX
    if terms.name.startswith(key):
        return MatchRank.NAME_PREFIX
    if any(tail.startswith(key) for tail in terms.name_tails):
        return MatchRank.NAME_WORD_PREFIX
    if len(key) < MIN_LOOSE_MATCH_LENGTH:
        return None
    if key in terms.symbol:
        return MatchRank.SYMBOL_SUBSTRING
    if any(tail.startswith(key) for tail in terms.alias_tails):
        return MatchRank.ALIAS_WORD_PREFIX
    return None


def _list_word_tails(texts: Iterable[str]) -> tuple[str, ...]:
    """Return each text from each of its words onward: "Brent crude" gives BRENTCRUDE and CRUDE."""
    word_lists = [text.replace("-", " ").split() for text in texts]
    return tuple(
        normalize_spelling(" ".join(words[index:]))
        for words in word_lists
        for index in range(len(words))
    )


@cache
def _index_search_terms() -> Mapping[str, _SearchTerms]:
    return {
        market.symbol: _SearchTerms(
            symbol=normalize_spelling(market.symbol),
            name=normalize_spelling(market.name),
            name_tails=_list_word_tails([market.name]),
            alias_tails=_list_word_tails(market.aliases),
        )
        for market in get_catalog().values()
    }
