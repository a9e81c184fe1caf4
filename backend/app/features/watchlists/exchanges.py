"""Applies a file's exchange column to its symbols: BA is Boeing on the NYSE, and not on the LSE."""

import re

from app.markets import venues
from app.markets.catalog import CatalogMarket
from app.markets.resolver import normalize_spelling, resolve_symbol

# Matched against the normalized text.
US_EXCHANGE_PATTERN = re.compile(
    rf"{venues.US_EXCHANGES}|USA|US(?:STOCKS|SHARES|EQUITIES)|UNITEDSTATES|NYSE(?!EURONEXT).+|NEWYORK(?!MERC).*"
    r"|NASDAQ(?:GLOBAL|CAPITAL|STOCKMARKET|NMS|\().*|ISLAND"
)
OTHER_EXCHANGE_PATTERN = re.compile(
    f"{venues.FOREIGN_EXCHANGES}|{venues.FUTURES_EXCHANGES}|{venues.CRYPTO_EXCHANGES}"
    "|SMART|CBOE|IDEALPRO"
)
FUTURES_NAME_PATTERN = re.compile(
    r"(?:NEWYORK|CHICAGO)MERC.*|CHICAGOBOARDOFTRADE|ICEFUTURES.*|CMEGLOBEX"
)
FOREIGN_NAME_PATTERN = re.compile(
    r".*(?:STOCKEXCHANGE|B[OÖ]E?RS[AE]|BOLSA|BOURSE|EURONEXT).*|LONDON|FRANKFURT|PARIS|MILAN|TORONTO"
    r"|TOKYO|HONGKONG|SYDNEY|UK|GB|FR|AU|JP|HK"
)
# Values that name no particular exchange.
GENERIC_VALUE_PATTERN = re.compile(r"|NA|NONE|UNKNOWN|OTHER|CFDS?|STOCKS?|SHARES?|EQUIT(?:Y|IES)")


def is_exchange(cell: str) -> bool:
    key = normalize_spelling(cell)
    patterns = (
        US_EXCHANGE_PATTERN,
        OTHER_EXCHANGE_PATTERN,
        FUTURES_NAME_PATTERN,
        FOREIGN_NAME_PATTERN,
    )
    return any(pattern.fullmatch(key) for pattern in patterns)


def resolve_listing(spelling: str, exchange: str) -> CatalogMarket | None:
    """Return the market that `spelling` is on `exchange`, which may be empty."""
    key = normalize_spelling(exchange)
    if GENERIC_VALUE_PATTERN.fullmatch(key) or ":" in spelling:
        return resolve_symbol(spelling)
    if US_EXCHANGE_PATTERN.fullmatch(key):
        venue = "US"
    elif FUTURES_NAME_PATTERN.fullmatch(key):
        venue = "CME"
    elif FOREIGN_NAME_PATTERN.fullmatch(key):
        # The resolver treats all foreign exchanges alike.
        venue = "LSE"
    else:
        venue = re.sub(r"\W", "", exchange)
    return resolve_symbol(f"{venue}:{spelling}")
