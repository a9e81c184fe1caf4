"""A `[[prices]]` entry of the source list."""

from collections.abc import Iterable
from datetime import UTC, date, datetime, timedelta
from typing import Annotated, Literal, Self
from urllib.parse import quote
from zoneinfo import ZoneInfo

import jmespath
from pydantic import (
    AfterValidator,
    Field,
    field_validator,
    model_validator,
)

from app.markets.catalog import get_catalog, list_desk_symbols
from app.markets.types import Desk
from app.services.sources.base import ConfigModel, Source, validate_url

MONTH_CODES = "FGHJKMNQUVXZ"
CONTRACT_PLACEHOLDER = "{contract}"


def format_price_url(template: str, symbols: Iterable[str], start: datetime, end: datetime) -> str:
    return template.format(
        symbol=",".join(quote(symbol, safe="") for symbol in symbols),
        start=start,
        end=end,
        start_seconds=int(start.timestamp()),
        end_seconds=int(end.timestamp()),
    )


def _validate_url_template(template: str) -> str:
    epoch = datetime.fromtimestamp(0, UTC)
    try:
        url = format_price_url(template, ["symbol"], epoch, epoch)
    except (LookupError, ValueError, AttributeError) as error:
        raise ValueError(
            "expected only the placeholders {symbol}, {start:FORMAT}, {end:FORMAT}, "
            "{start_seconds} and {end_seconds}"
        ) from error
    validate_url(url)
    return template


def _validate_expression(expression: str) -> str:
    jmespath.compile(expression.replace("{symbol}", "symbol"))
    return expression


Expression = Annotated[str, AfterValidator(_validate_expression)]


class SplitExpressions(ConfigModel):
    times: Expression
    numerators: Expression
    denominators: Expression


class PriceEndpoint(ConfigModel):
    """One JSON request. In an expression, `{symbol}` stands for the source's spelling."""

    url: Annotated[str, AfterValidator(_validate_url_template)] = Field(repr=False)
    prices: Expression
    # None stamps the price with the fetch time.
    times: Expression | None = None
    # A response in which this expression is truthy is a failure.
    error: Expression | None = None
    splits: SplitExpressions | None = None
    time_unit: Literal["seconds", "milliseconds"] = "seconds"
    # Applies to times that state no offset.
    time_zone: ZoneInfo = ZoneInfo("UTC")
    # Set when each time is the start of a bar and each price is its close.
    bar_seconds: int = Field(default=0, ge=0, le=86_400)


class LatestEndpoint(PriceEndpoint):
    batch_size: int = Field(default=1, ge=1)


class HistoryEndpoint(PriceEndpoint):
    times: Expression
    is_split_adjusted: bool = True


class IntradayEndpoint(HistoryEndpoint):
    max_age_hours: int = Field(default=120, ge=1, le=24 * 366)


class FuturesSchedule(ConfigModel):
    """Which dated contract stands for a market."""

    # The codes of the delivery months to use.
    months: str = Field(default=MONTH_CODES, pattern=f"^[{MONTH_CODES}]+$")
    # The next contract is used from this many days before the current one's delivery month.
    roll_days: int = Field(ge=0, le=120)

    def get_contract(self, day: date) -> str:
        """Return the month code and two-digit year in use on `day`, such as G27."""
        roll_day = day + timedelta(days=self.roll_days)
        later_months = (divmod(roll_day.month + offset, 12) for offset in range(12))
        return next(
            f"{MONTH_CODES[month_index]}{(roll_day.year + year_offset) % 100:02}"
            for year_offset, month_index in later_months
            if MONTH_CODES[month_index] in self.months
        )


class PriceSource(Source):
    # Canonical symbol to the source's spelling.
    symbols: dict[str, str] = Field(default_factory=dict)
    # Desks whose other markets the source spells as Heft does.
    desks: list[Desk] = Field(default_factory=list)
    # The markets whose spelling holds `{contract}`.
    futures: dict[str, FuturesSchedule] = Field(default_factory=dict)
    # How far the source's latest quote lags the market.
    lag_seconds: int = Field(default=0, ge=0, le=3600)
    request_delay_seconds: float = Field(default=0, ge=0, le=30)
    latest: LatestEndpoint
    history: IntradayEndpoint | None = None
    daily: HistoryEndpoint | None = None

    @property
    def spellings(self) -> dict[str, str]:
        desk_symbols = (symbol for desk in self.desks for symbol in list_desk_symbols(desk))
        return {symbol: symbol for symbol in desk_symbols} | self.symbols

    @property
    def reports_splits(self) -> bool:
        endpoints = (self.latest, self.history, self.daily)
        return any(endpoint and endpoint.splits for endpoint in endpoints)

    def get_spelling(self, market_id: str, day: date) -> str:
        spelling = self.symbols.get(market_id, market_id)
        schedule = self.futures.get(market_id)
        return spelling.replace(
            CONTRACT_PLACEHOLDER, schedule.get_contract(day) if schedule else ""
        )

    @field_validator("symbols")
    @classmethod
    def validate_symbols(cls, symbols: dict[str, str]) -> dict[str, str]:
        if unknown_symbols := sorted(symbols.keys() - get_catalog().keys()):
            raise ValueError(f"unknown markets {unknown_symbols}")
        return symbols

    @model_validator(mode="after")
    def validate_markets(self) -> Self:
        if not self.spellings:
            raise ValueError("expected at least one market in `symbols` or `desks`")
        dated_symbols = {
            key for key, value in self.symbols.items() if CONTRACT_PLACEHOLDER in value
        }
        if unmatched_symbols := sorted(dated_symbols ^ self.futures.keys()):
            raise ValueError(
                f"expected a `futures` entry and {CONTRACT_PLACEHOLDER} for {unmatched_symbols}"
            )
        return self
