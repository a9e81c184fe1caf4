"""The keys that every kind of source has."""

from datetime import timedelta
from typing import Annotated

from pydantic import (
    BaseModel,
    ConfigDict,
    Field,
    StringConstraints,
)

from app.core.urls import is_web_url
from app.markets.types import Desk


def validate_url(url: str) -> str:
    if not is_web_url(url):
        raise ValueError("expected an http or https URL")
    return url


HeaderText = Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[ -~]+$")]


class ConfigModel(BaseModel):
    model_config = ConfigDict(extra="forbid", frozen=True)


class Source(ConfigModel):
    name: str = Field(min_length=1, max_length=100)
    interval_seconds: int = Field(default=60, ge=1, le=86_400)
    # Replaces `interval_seconds` just after a high-impact calendar time. None keeps the pace.
    release_interval_seconds: int | None = Field(default=None, ge=1, le=86_400)
    timeout_seconds: float = Field(default=10, gt=0, le=60)
    headers: dict[HeaderText, HeaderText] = Field(default_factory=dict, repr=False)

    @property
    def interval(self) -> timedelta:
        return timedelta(seconds=self.interval_seconds)

    @property
    def poll_interval(self) -> timedelta:
        """The time between two polls, for a source that needs several to cover one `interval`."""
        return self.interval

    @property
    def dependent_desks(self) -> list[Desk]:
        """The desks whose news is delayed while the source is stalled."""
        return []
