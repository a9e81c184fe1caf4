"""The source list: news feeds and price endpoints, read from a TOML file."""

import tomllib
from collections import Counter
from collections.abc import Iterable
from datetime import UTC, datetime, timedelta
from pathlib import Path
from typing import Annotated, Literal, Self
from urllib.parse import quote
from zoneinfo import ZoneInfo

import jmespath
from pydantic import (
    AfterValidator,
    BaseModel,
    ConfigDict,
    Field,
    StringConstraints,
    ValidationError,
    field_validator,
    model_validator,
)

from app.core.urls import is_web_url
from app.markets.catalog import get_catalog, list_desk_symbols
from app.markets.types import Desk


class SourceListError(ValueError):
    """The message names the file and each invalid key, and quotes no URL or header value."""


def format_price_url(template: str, symbols: Iterable[str], start: datetime, end: datetime) -> str:
    return template.format(
        symbol=",".join(quote(symbol, safe="") for symbol in symbols),
        start=start,
        end=end,
        start_seconds=int(start.timestamp()),
        end_seconds=int(end.timestamp()),
    )


def _validate_url(url: str) -> str:
    if not is_web_url(url):
        raise ValueError("expected an http or https URL")
    return url


def _validate_url_template(template: str) -> str:
    epoch = datetime.fromtimestamp(0, UTC)
    try:
        url = format_price_url(template, ["symbol"], epoch, epoch)
    except (LookupError, ValueError, AttributeError) as error:
        raise ValueError(
            "expected only the placeholders {symbol}, {start:FORMAT}, {end:FORMAT}, "
            "{start_seconds} and {end_seconds}"
        ) from error
    _validate_url(url)
    return template


def _validate_expression(expression: str) -> str:
    jmespath.compile(expression.replace("{symbol}", "symbol"))
    return expression


def _list_repeated(values: Iterable[str]) -> list[str]:
    return [value for value, count in Counter(values).items() if count > 1]


Expression = Annotated[str, AfterValidator(_validate_expression)]
HeaderText = Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[ -~]+$")]


class ConfigModel(BaseModel):
    model_config = ConfigDict(extra="forbid", frozen=True)


class Source(ConfigModel):
    name: str = Field(min_length=1, max_length=100)
    interval_seconds: int = Field(default=60, ge=1, le=86_400)
    timeout_seconds: float = Field(default=10, gt=0, le=60)
    headers: dict[HeaderText, HeaderText] = Field(default_factory=dict, repr=False)

    @property
    def interval(self) -> timedelta:
        return timedelta(seconds=self.interval_seconds)


class FeedSource(Source):
    url: Annotated[str, AfterValidator(_validate_url)] = Field(repr=False)
    # Shown with each headline; defaults to `name`.
    publisher: str | None = None
    # The desks that rely on this feed. Empty for a minor feed, which never delays a desk.
    desks: list[Desk] = Field(default_factory=lambda: list(Desk))
    # The feed counts as frozen once its newest item is older. The default spans a long weekend.
    max_silence_hours: int = Field(default=96, ge=1, le=24 * 366)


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


class SourceList(ConfigModel):
    feeds: list[FeedSource] = Field(default_factory=list)
    prices: list[PriceSource] = Field(default_factory=list)

    def list_sources(self) -> list[FeedSource | PriceSource]:
        return [*self.feeds, *self.prices]

    @model_validator(mode="after")
    def validate_uniqueness(self) -> Self:
        if names := _list_repeated(source.name for source in self.list_sources()):
            raise ValueError(f"source names must be unique; repeated: {names}")
        # Two sources quote a market at different levels, which would show as price moves.
        if symbols := _list_repeated(each for source in self.prices for each in source.spellings):
            raise ValueError(f"a market may have only one price source; repeated: {symbols}")
        return self


def load_source_list(path: Path) -> SourceList:
    try:
        return SourceList.model_validate(tomllib.loads(path.read_text(encoding="utf-8-sig")))
    except ValidationError as error:
        problems = "; ".join(
            f"{'.'.join(map(str, detail['loc'])) or 'list'}: {detail['msg']}"
            for detail in error.errors()
        )
        # The cause is dropped, because it quotes values that may hold API keys.
        raise SourceListError(f"Invalid source list {path}: {problems}") from None
    except (OSError, ValueError) as error:
        raise SourceListError(f"Cannot read the source list {path}: {error}") from None
