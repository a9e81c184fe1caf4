"""Recognises the column headings of a watchlist."""

import re

from app.markets.resolver import normalize_spelling

# Normalized headings of the symbol column, best first.
SYMBOL_HEADING_PATTERNS = [
    re.compile(pattern)
    for pattern in (
        "SYMBOLS?",
        "TICKERS?",
        "[A-Z:]{0,20}(?:SYMBOL|TICKER)(?:S|CODE|NAME|CUSIP)?",
        "(?:FINANCIAL)?INSTRUMENTS?|(?:CURRENCY)?PAIRS?|EPIC|RIC|(?:STOCK|SECURITY)?CODE",
        "(?:COMPANY|SECURITY|STOCK|INSTRUMENT)?NAME|ASSET",
        "MARKET",
    )
]
EXCHANGE_HEADING_PATTERN = re.compile(
    "(?:LISTING|PRIMARY|STOCK)?(?:EXCHANGE|EXCH|VENUE)(?:CODE|NAME)?|MIC"
)


def rank_heading(cell: str) -> int:
    """Return the index in SYMBOL_HEADING_PATTERNS, or its length for another text."""
    key = normalize_spelling(cell)
    ranks = (rank for rank, pattern in enumerate(SYMBOL_HEADING_PATTERNS) if pattern.fullmatch(key))
    return next(ranks, len(SYMBOL_HEADING_PATTERNS))


def is_heading(cell: str) -> bool:
    return rank_heading(cell) < len(SYMBOL_HEADING_PATTERNS) or is_exchange_heading(cell)


def is_exchange_heading(cell: str) -> bool:
    return EXCHANGE_HEADING_PATTERN.fullmatch(normalize_spelling(cell)) is not None


def is_market_heading(cell: str) -> bool:
    return normalize_spelling(cell) == "MARKET"
