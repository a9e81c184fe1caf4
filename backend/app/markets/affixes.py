"""The prefixes and suffixes that brokers and data vendors put around a market's symbol.

Each rule also states which markets its affix can belong to. That is what keeps "NYSE:GOLD" (a
share) from resolving to gold and "BA.L" (BAE Systems) from resolving to Boeing.
"""

import re
from dataclasses import dataclass, replace

from app.markets.catalog import get_catalog, list_desk_symbols
from app.markets.types import Desk, Exchange
from app.markets.venues import (
    CLASSIFIED_VENUES,
    CRYPTO_EXCHANGES,
    FOREIGN_EXCHANGES,
    FUTURES_EXCHANGES,
    SHARE_BROKERS,
    US_EXCHANGES,
)

ALL_MARKETS = frozenset(get_catalog())
MACRO = frozenset(list_desk_symbols(Desk.MACRO))
STOCKS = frozenset(list_desk_symbols(Desk.STOCKS))
INDICES = frozenset(list_desk_symbols(Desk.INDICES))
NON_STOCKS = MACRO | INDICES
US_LISTED = frozenset(
    market.symbol for market in get_catalog().values() if market.exchange == Exchange.NYSE
)
# With a broker's marker, CL is crude oil at some brokers and Colgate-Palmolive at others.
ALL_EXCEPT_COLGATE = ALL_MARKETS - {"CL"}
BITCOIN = frozenset({"BTCUSD"})


@dataclass(frozen=True)
class AffixRule:
    # Matches the whole text; group 1 is what remains without the affix.
    pattern: re.Pattern[str]
    allowed_symbols: frozenset[str]
    is_futures: bool = False
    # The remainder is an exchange's own ticker, so it is no company's name and has no broker's
    # suffix: "NASDAQ:FORD" is Forward Industries, and "NYSE:BAC.M" a preferred share.
    is_ticker: bool = False


def _compile_rule(pattern: str, symbols: frozenset[str]) -> AffixRule:
    return AffixRule(re.compile(pattern, re.IGNORECASE), symbols)


def _compile_ticker_rule(pattern: str, symbols: frozenset[str]) -> AffixRule:
    return replace(_compile_rule(pattern, symbols), is_ticker=True)


def _compile_futures_rule(pattern: str) -> AffixRule:
    return replace(_compile_rule(pattern, NON_STOCKS), is_futures=True)


SEPARATOR = r"[ ._#/-]"
# A currency pair, an index code that ends in its constituent count, or a CFD code. No share is
# spelled like these, so they accept suffixes that are not listed here.
UNAMBIGUOUS_CODE = r"[A-Z]{3}[/_.-]?(?:USD|JPY|CHF|CAD|GBP)|[A-Z]+\d{2,4}|U[SK]OIL|USTECH?"
ACCOUNT_TYPES = (
    "pro|raw|ecn|std|stp|micro|mini|cent|cfd|sml|vip|zero|prime|elite|plus|var|fix|sb|dfb|otc"
)
MONTH_NAMES = "JAN|FEB|MAR|APR|MAY|JUN|JUL|AUG|SEP|OCT|NOV|DEC"
# Two-digit years stop at 29, because "SPN35" (Spain 35) is not a July 2035 S&P contract.
CONTRACT_YEAR = r"(?:20[23]\d|2[1-9]|\d)"

VENUE_RULES = (
    _compile_ticker_rule(rf"(?:{US_EXCHANGES})[:_] ?(.+)", US_LISTED),
    _compile_rule(rf"(?:{FOREIGN_EXCHANGES}): ?(.+)", INDICES - US_LISTED),
    _compile_rule(rf"(?:{CRYPTO_EXCHANGES}): ?(.+)", MACRO),
    _compile_rule(rf"(?:{SHARE_BROKERS}): ?(.+)", ALL_MARKETS),
    _compile_futures_rule(rf"(?:{FUTURES_EXCHANGES})(?:_DL)?: ?(.+)"),
    _compile_futures_rule(r"CBOE:(.+!)"),
    # In "QQQ:NASDAQ" the venue comes last, and is not the index.
    _compile_rule(rf"(?!(?:{CLASSIFIED_VENUES}):)\w+: ?(?!NAS(?:DAQ)?$)(.+)", NON_STOCKS),
    _compile_rule(rf"(?!(?:{CLASSIFIED_VENUES}):)\w+: ?(.+\.(?:{US_EXCHANGES}))", STOCKS),
    # Shorter tickers recur on exchanges that are not listed here.
    _compile_ticker_rule(
        rf"(?!(?:{CLASSIFIED_VENUES}|{FUTURES_EXCHANGES}):)\w+: ?([A-Z]{{4,5}}|BRK\.B)", STOCKS
    ),
    _compile_ticker_rule(rf"(.+?)[ .:@_-](?:{US_EXCHANGES})(?:-24|[/_]?USD|_EQ|_\d)?", US_LISTED),
    _compile_ticker_rule(rf"(.+?)[._-]?CFD[._-](?:{US_EXCHANGES})", STOCKS),
    _compile_ticker_rule(r"(.{2,})CFD", STOCKS - {"CL"}),
    _compile_rule(r"(.+?)USUSD", STOCKS),
    _compile_rule(r"(?:US\.|S-|(?-i:s)\.)(.+)", STOCKS),
    _compile_futures_rule(rf"(.+\d)[ .:-](?:{FUTURES_EXCHANGES})"),
)

VENDOR_RULES = (
    # IG epics: IX.D.DAX.DAILY.IP, UA.D.AAPL.CASH.IP
    _compile_futures_rule(r"(?:IX|IN|CS|CC|EN|MT)\.D\.(\w+)\.\w+\.IP"),
    _compile_rule(r"[SU][A-I]\.D\.(\w+?)(?:US)?\.\w+\.IP", STOCKS),
    # Yahoo and Reuters: ^GSPC, .SPX, EURUSD=X, EUR=EBS, AAPL.O. ^XAU is an index of miners.
    _compile_rule(r"[.^](.{2,3})", INDICES),
    _compile_rule(r"[.^](.{4,})", NON_STOCKS),
    _compile_rule(r"(.{6,})=[XR]?", MACRO),
    _compile_rule(r"([A-Z]{3}=)(?:EBS|D\d)", MACRO),
    _compile_ticker_rule(r"(.+)\.(?:N|O|OQ|K|NY|NQ|EXT|RTH|24H?)", STOCKS),
    # Bloomberg: AAPL US Equity, EURUSD BGN Curncy, SPX:IND, CL1 Comdty
    _compile_ticker_rule(r"(.+) U[SNWQ](?: Equity)?", STOCKS),
    _compile_rule(r"(.+?)(?:(?: BGN)? Curncy|:CUR|\.FOREX|\.FX|\.CC|[:@]IDEALPRO)", MACRO),
    _compile_rule(r"(.+)(?::IND|:INDEX\w+|\.INDX|\.X)", INDICES),
    _compile_futures_rule(r"(.+?)[\dA]?(?: Comdty|:COM)"),
    _compile_futures_rule(r"(.+?)[\dA](?: Index|:IND)"),
    # Deriv and Dukascopy: frxEURUSD, OTC_NDX, BRENT.CMD
    _compile_rule(r"(?:frx|cry|OTC_)(\w+)", NON_STOCKS),
    _compile_rule(r"(.+?)\.?CMD", MACRO),
    # Crypto exchanges: PF_XBTUSD, BTC-PERP, BTC/USDT:USDT
    _compile_rule(r"P[FI]_(.+)", BITCOIN),
    _compile_rule(
        rf"(.+?)(?:{SEPARATOR}?(?:PERP|PERPETUAL|SWAP|[UD]MCBL)|\.P|:USD[TC]?|:BTC)", MACRO
    ),
)

FUTURES_RULES = (
    _compile_futures_rule(r"(?:[/@]|F\.US\.)(.+)"),
    # Continuous contracts: GC=F, ES1!, LCOc1, CL.1, CL*0, ES00, ES.c.0
    _compile_futures_rule(r"(.+)(?:=F|[12]!|(?-i:cv?)\d|[.*][012]|\.[cnv]\.\d)"),
    _compile_futures_rule(r"([A-Z]{2,3})00"),
    # Dated contracts: CLZ25, BRENT-DEC25, ES 12-25
    _compile_futures_rule(rf"(.{{2,}}?){SEPARATOR}?[FGHJKMNQUVXZ]{CONTRACT_YEAR}"),
    _compile_futures_rule(rf"(.+?){SEPARATOR}*(?:{MONTH_NAMES})[ '-]?{CONTRACT_YEAR}"),
    _compile_futures_rule(r"(.+) [01]\d-[23]\d"),
    _compile_futures_rule(rf"(.+?){SEPARATOR}+(?:f|fs|ft|fut|futures?|fwd)"),
    _compile_rule(r"(.{3,}?)(?:(?-i:ft)|fut|futures?)", NON_STOCKS),
)

QUOTE_CURRENCY_RULES = (
    _compile_rule(r"(.+USD)[TC]", MACRO),
    _compile_rule(r"(.+?)(?:[ /_.-]*|,? vs\.? )(?:USD|U\.?S\.? Dollar)", NON_STOCKS),
    _compile_rule(r"(.+?)[ /_.-]?(?:EUR|GBP|JPY|HKD|AUD)", INDICES - US_LISTED),
)

DESCRIPTION_RULES = (
    _compile_rule(r"(?:spot|cash|mini|micro|e-?mini)[ _-]?(.+)", NON_STOCKS),
    _compile_rule(rf"(.+?){SEPARATOR}*(?:spot|cash|roll|rolling|cont)", NON_STOCKS),
    _compile_rule(rf"(.+?){SEPARATOR}*(?:index|indx|idx)", INDICES),
    _compile_rule(r"the (.+)", ALL_MARKETS),
    _compile_rule(
        r"(.+?)(?:,| &| and)? (?:inc|corp|corporation|co|cos|company|companies|group|holdings"
        r"|plc|ltd|stock|shares|common stock)\.?",
        STOCKS,
    ),
    _compile_rule(r"(.+?)(?: -)? (?:Class |Cl )?[AC]", frozenset({"GOOGL"})),
    _compile_rule(r"(.+?)(?: -)? (?:Class |Cl )?B", frozenset({"BRK.B"})),
    _compile_rule(r"(.+?)(?: -)? (?:Class|Cl) A", STOCKS - {"BRK.B"}),
    # A remark in parentheses, unless it names another currency or share class.
    _compile_rule(
        r"(.+?) ?\((?!(?:EURO?|GBP|JPY|CHF|AUD|CAD|(?:Class )?A)\))[^()]+\)", ALL_MARKETS
    ),
)

BROKER_RULES = (
    _compile_rule(r"[#$_!*\[]+(.+)", ALL_EXCEPT_COLGATE),
    _compile_rule(r"(.+?)[#@+!*._\]'£$€~^-]+", ALL_EXCEPT_COLGATE),
    _compile_rule(rf"(.+){SEPARATOR}(?:{ACCOUNT_TYPES})", ALL_EXCEPT_COLGATE),
    _compile_rule(rf"(.{{3,}})(?:{ACCOUNT_TYPES})", NON_STOCKS),
    # Other single letters after a dot are exchange codes (.L London, .T Tokyo, .F Frankfurt).
    _compile_rule(r"(.+)[._](?:[acimr]|(?-i:[bepsxz]))", ALL_EXCEPT_COLGATE),
    # After a short code only letter case separates a suffix from another ticker: "Tm" is AT&T
    # and "TM" is Toyota.
    _compile_rule(r"(?-i:([A-Z]+)m)", ALL_EXCEPT_COLGATE),
    _compile_rule(r"(?-i:([A-Z]{3,})[bcirsxz])", NON_STOCKS),
    _compile_rule(r"(.{4,})m", ALL_EXCEPT_COLGATE),
    # A suffix that starts with Y marks a bond yield: US30Y.
    _compile_rule(rf"({UNAMBIGUOUS_CODE})[._#-](?!Y)[A-Z][A-Z\d]{{0,7}}", NON_STOCKS),
    _compile_rule(rf"({UNAMBIGUOUS_CODE})(?!Y)(?:[A-Z]|(?-i:[a-z]{{2,5}}))", NON_STOCKS),
    _compile_rule(rf"(?:[a-z]{{1,3}}[._]|(?-i:[im]))({UNAMBIGUOUS_CODE})", NON_STOCKS),
    _compile_rule(r"([A-Z]{4,6})(?:[._-]\d{1,2}|[._-]?24-?7)", MACRO),
    # A lower-case suffix on an upper-case name, unless it is a country or a currency: GOLD.lmx
    _compile_rule(
        r"(?-i:([A-Z]{4,})\.(?!(?:u[sk]|a[ux]|ca|to|ns|[lno]|eur|gbp)$)[a-z]{1,4})", MACRO
    ),
    _compile_rule(r"(.+)_x10+", INDICES),
)

AFFIX_RULES = (
    *VENUE_RULES,
    *VENDOR_RULES,
    *FUTURES_RULES,
    *QUOTE_CURRENCY_RULES,
    *DESCRIPTION_RULES,
    *BROKER_RULES,
)
