"""A `[[feeds]]` entry of the source list."""

from datetime import timedelta
from typing import Annotated, Self
from urllib.parse import quote
from zoneinfo import ZoneInfo

from pydantic import AfterValidator, Field, model_validator

from app.markets.catalog import list_desk_symbols
from app.markets.types import Desk
from app.services.sources.base import Source, validate_url

SYMBOL_PLACEHOLDER = "{symbol}"
SYMBOL_FEED_KEYS = {"symbols", "max_requests_per_minute"}


class FeedSource(Source):
    """One RSS or Atom feed or, if `url` holds `{symbol}`, one for each stock."""

    url: Annotated[str, AfterValidator(validate_url)] = Field(repr=False)
    # Shown with each headline; defaults to `name`.
    publisher: str | None = None
    # The desks that rely on this feed. Empty for a minor feed, which never delays a desk.
    desks: list[Desk] = Field(default_factory=lambda: list(Desk))
    # The feed counts as frozen once its newest item is older. The default spans a long weekend.
    max_silence_hours: int = Field(default=96, ge=1, le=24 * 366)
    # Applies to dates that state no zone.
    time_zone: ZoneInfo = ZoneInfo("UTC")
    # Canonical symbol to the source's spelling, where they differ.
    symbols: dict[str, str] = Field(default_factory=dict)
    # The request budget of all stocks together. Sources are dispatched once a second.
    max_requests_per_minute: int = Field(default=6, ge=1, le=60)

    @property
    def is_per_symbol(self) -> bool:
        return SYMBOL_PLACEHOLDER in self.url

    @property
    def dependent_desks(self) -> list[Desk]:
        return [desk for desk in self.desks if desk == Desk.STOCKS or not self.is_per_symbol]

    @property
    def poll_interval(self) -> timedelta:
        """A `{symbol}` feed requests one stock per poll."""
        if not self.is_per_symbol:
            return self.interval
        stock_count = len(list_desk_symbols(Desk.STOCKS))
        return max(timedelta(minutes=1) / self.max_requests_per_minute, self.interval / stock_count)

    def format_url(self, symbol: str) -> str:
        spelling = self.symbols.get(symbol, symbol)
        return self.url.replace(SYMBOL_PLACEHOLDER, quote(spelling, safe=""))

    @model_validator(mode="after")
    def validate_symbol_keys(self) -> Self:
        if not self.is_per_symbol and (keys := sorted(self.model_fields_set & SYMBOL_FEED_KEYS)):
            raise ValueError(f"{keys} apply only to a url with {SYMBOL_PLACEHOLDER}")
        if self.is_per_symbol and self.release_interval_seconds:
            raise ValueError("release_interval_seconds would exceed max_requests_per_minute")
        if unknown_symbols := sorted(self.symbols.keys() - list_desk_symbols(Desk.STOCKS)):
            raise ValueError(f"unknown stocks {unknown_symbols} in `symbols`")
        return self
