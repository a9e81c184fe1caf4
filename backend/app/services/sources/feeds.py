"""A `[[feeds]]` entry of the source list."""

from typing import Annotated

from pydantic import (
    AfterValidator,
    Field,
)

from app.markets.types import Desk
from app.services.sources.base import Source, validate_url


class FeedSource(Source):
    url: Annotated[str, AfterValidator(validate_url)] = Field(repr=False)
    # Shown with each headline; defaults to `name`.
    publisher: str | None = None
    # The desks that rely on this feed. Empty for a minor feed, which never delays a desk.
    desks: list[Desk] = Field(default_factory=lambda: list(Desk))
    # The feed counts as frozen once its newest item is older. The default spans a long weekend.
    max_silence_hours: int = Field(default=96, ge=1, le=24 * 366)
