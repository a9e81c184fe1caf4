"""What a title announces."""

from dataclasses import dataclass
from decimal import Decimal
from enum import StrEnum
from typing import NamedTuple

RATE_DECISION = "rate decision"

Span = tuple[int, int]


class Stage(StrEnum):
    # The title's subject is the outcome: "UK inflation slows to 3.1%".
    REPORT = "report"
    # The outcome is given as a cause: "Pound falls as UK inflation slows".
    REACTION = "reaction"
    # The title states no outcome, or is someone's comment on it.
    MENTION = "mention"
    PREVIEW = "preview"


class Period(StrEnum):
    ANNUAL = "annual"
    QUARTERLY = "quarterly"
    MONTHLY = "monthly"


class Forecast(NamedTuple):
    """A calendar's figures. A rate decision needs `previous`, since it compares changes."""

    value: Decimal
    previous: Decimal | None = None


class Outcome(NamedTuple):
    """`sign` is the effect on the currency: 0 when in line, None when the title does not tell."""

    sign: int | None = None
    # Whether `sign` compares with a forecast, and not only with the previous figure.
    is_against_forecast: bool = False
    # The gap to the forecast as a multiple of the usual gap; 1 when only words state it.
    surprise: float = 0
    spans: tuple[Span, ...] = ()


@dataclass(frozen=True, kw_only=True)
class Announcement:
    """A data release or a rate decision."""

    # A key of economies.toml; None for any other economy, and where the title names none.
    economy: str | None
    currency: str | None
    # A key of series.toml and its release; both are RATE_DECISION for a decision.
    series: str
    release: str
    # 1 is first tier, 3 is minor.
    tier: int
    stage: Stage
    outcome: Outcome
    is_core: bool = False
    period: Period | None = None
    # The characters that name the economy and the series, or the bank.
    name_span: Span

    @property
    def subject(self) -> str | None:
        """Identify the announcement across wordings: "us:inflation"."""
        return f"{self.economy}:{self.release}" if self.economy else None

    @property
    def is_outcome_stated(self) -> bool:
        return self.stage in (Stage.REPORT, Stage.REACTION)
