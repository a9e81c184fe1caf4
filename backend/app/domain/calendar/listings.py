"""Turns the rows of a calendar source into entries."""

import re
from datetime import UTC, datetime
from typing import Annotated
from uuid import NAMESPACE_OID, uuid5

from pydantic import BaseModel, BeforeValidator, ValidationInfo, field_validator

from app.domain.calendar.markets import list_touched_markets
from app.domain.calendar.models import CalendarEntry, Impact
from app.markets.resolver import resolve_symbol
from app.scoring.announcements.subjects import read_calendar_title

# Sources differ in whether a title starts with the currency's own country.
COUNTRY_PATTERN = re.compile(
    r"^(united states|us|euro area|eurozone|united kingdom|uk|japan|switzerland|canada|australia"
    r"|new zealand|china) "
)
PERIOD_PATTERN = re.compile(r"\b([mqy])o\1\b")
IGNORED_TEXT_PATTERN = re.compile(r"\bindex\b|[\W_]")
MAX_TEXT_LENGTH = 200
IMPACTS_BY_NAME = {impact.value: impact for impact in Impact} | {
    "moderate": Impact.MEDIUM,
    "2": Impact.MEDIUM,
    "3": Impact.HIGH,
}


def _clean_text(value: object) -> str | None:
    """Return a text or a number as one bounded line, and None for anything else or a blank."""
    if not isinstance(value, str | int | float):
        return None
    printable = "".join(char if char.isprintable() else " " for char in str(value))
    return " ".join(printable.split())[:MAX_TEXT_LENGTH] or None


def _parse_impact(value: object) -> Impact:
    return IMPACTS_BY_NAME.get(str(value).strip().casefold(), Impact.LOW)


OptionalText = Annotated[str | None, BeforeValidator(_clean_text)]


class Listing(BaseModel):
    """One row of a source. The validation context's `time_zone` applies to a naive time."""

    scheduled_at: datetime
    currency: OptionalText = None
    # Takes precedence over `currency`.
    symbol: OptionalText = None
    title: Annotated[str, BeforeValidator(_clean_text)]
    impact: Annotated[Impact, BeforeValidator(_parse_impact)]
    forecast: OptionalText = None
    previous: OptionalText = None
    actual: OptionalText = None

    @field_validator("scheduled_at")
    @classmethod
    def convert_to_utc(cls, time: datetime, info: ValidationInfo) -> datetime:
        # Sources write year 1, or 0 seconds, for a time that is not yet known.
        if not 2000 <= time.year < 3000:
            raise ValueError("expected a year from 2000 to 2999")
        time_zone = time.tzinfo or (info.context or {}).get("time_zone", UTC)
        return time.replace(tzinfo=time_zone).astimezone(UTC)


def normalize_title(title: str) -> str:
    text = PERIOD_PATTERN.sub(r"\1/\1", COUNTRY_PATTERN.sub("", title.casefold()))
    return IGNORED_TEXT_PATTERN.sub("", text.replace("inflation rate", "cpi"))


def build_entry(listing: Listing, source_name: str | None) -> CalendarEntry | None:
    """Return None for a listing that touches no covered market."""
    currency = None
    if listing.symbol:
        market = resolve_symbol(listing.symbol)
        market_ids = [market.symbol] if market else []
    else:
        currency = (listing.currency or "").upper()
        market_ids = list_touched_markets(currency, listing.title, listing.impact)
    if not market_ids:
        return None
    release_key = f"{currency or market_ids[0]}:{normalize_title(listing.title)}"
    announcement = read_calendar_title(currency, listing.title) if currency else None
    return CalendarEntry(
        # The same on every fetch, and for a source's duplicate listings.
        id=uuid5(NAMESPACE_OID, f"{source_name}|{release_key}|{listing.scheduled_at.timestamp()}"),
        source_name=source_name,
        scheduled_at=listing.scheduled_at,
        currency=currency,
        market_ids=market_ids,
        title=listing.title,
        release_key=release_key,
        subject=announcement.subject if announcement else None,
        impact=listing.impact,
        forecast=listing.forecast,
        previous=listing.previous,
        actual=listing.actual,
    )
