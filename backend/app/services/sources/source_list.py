"""The source list, read from a TOML file."""

import tomllib
from collections import Counter
from collections.abc import Iterable
from pathlib import Path
from typing import Self

from pydantic import (
    Field,
    ValidationError,
    model_validator,
)

from app.services.sources.base import ConfigModel
from app.services.sources.calendars import CalendarSource
from app.services.sources.feeds import FeedSource
from app.services.sources.prices import PriceSource


class SourceListError(ValueError):
    """The message names the file and each invalid key, and quotes no URL or header value."""


def _list_repeated(values: Iterable[str]) -> list[str]:
    return [value for value, count in Counter(values).items() if count > 1]


class SourceList(ConfigModel):
    feeds: list[FeedSource] = Field(default_factory=list)
    prices: list[PriceSource] = Field(default_factory=list)
    calendars: list[CalendarSource] = Field(default_factory=list)

    def list_sources(self) -> list[CalendarSource | FeedSource | PriceSource]:
        return [*self.calendars, *self.feeds, *self.prices]

    @model_validator(mode="after")
    def validate_uniqueness(self) -> Self:
        if names := _list_repeated(source.name for source in self.list_sources()):
            raise ValueError(f"source names must be unique; repeated: {names}")
        # Two sources quote a market at different levels, which would show as price moves.
        if symbols := _list_repeated(
            symbol for source in self.prices for symbol in source.spellings
        ):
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
