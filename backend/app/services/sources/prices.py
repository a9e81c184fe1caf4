"""A `[[prices]]` entry of the source list."""

from collections.abc import Iterable
from datetime import UTC, datetime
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


class PriceSource(Source):
    # Canonical symbol to the source's spelling.
    symbols: dict[str, str] = Field(default_factory=dict)
    # Desks whose other markets the source spells as Heft does.
    desks: list[Desk] = Field(default_factory=list)
    request_delay_seconds: float = Field(default=0, ge=0, le=30)
    latest: LatestEndpoint
    history: IntradayEndpoint | None = None
    daily: HistoryEndpoint | None = None

    @property
    def spellings(self) -> dict[str, str]:
        desk_symbols = (symbol for desk in self.desks for symbol in list_desk_symbols(desk))
        return {symbol: symbol for symbol in desk_symbols} | self.symbols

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
        return self
