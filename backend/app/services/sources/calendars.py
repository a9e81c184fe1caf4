"""A `[[calendars]]` entry of the source list."""

from typing import Annotated, Self
from zoneinfo import ZoneInfo

from pydantic import AfterValidator, Field, model_validator

from app.services.sources.base import Source, validate_url
from app.services.sources.prices import Expression


class CalendarSource(Source):
    """One JSON request. `entries` selects a list, and the other expressions read one entry."""

    url: Annotated[str, AfterValidator(validate_url)] = Field(repr=False)
    interval_seconds: int = Field(default=900, ge=1, le=86_400)
    entries: Expression = "@"
    time: Expression
    currency: Expression | None = None
    symbol: Expression | None = None
    title: Expression
    impact: Expression
    forecast: Expression | None = None
    previous: Expression | None = None
    actual: Expression | None = None
    # Applies to times that state no offset.
    time_zone: ZoneInfo = ZoneInfo("UTC")

    @model_validator(mode="after")
    def validate_scope(self) -> Self:
        if self.currency is None and self.symbol is None:
            raise ValueError("expected `currency`, `symbol` or both")
        return self
