"""A user's alert level and quiet hours."""

from datetime import datetime, time
from functools import cache
from typing import Annotated, Any, Self
from uuid import UUID
from zoneinfo import ZoneInfo, available_timezones

from pydantic import AfterValidator, Field, model_validator
from sqlalchemy import Row
from sqlmodel import Session

from app.core.schemas import ApiModel
from app.delivery.alerts.models import AlertLevel, AlertPreference

_list_time_zones = cache(available_timezones)


def _validate_time_zone(name: str) -> str:
    if name not in _list_time_zones():
        raise ValueError("expected an IANA time zone name")
    return name


ClockTime = Annotated[str, Field(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$", examples=["22:00"])]


class QuietHours(ApiModel):
    """From `start` until just before `end` on the device's clock, past midnight if need be."""

    start: ClockTime
    end: ClockTime
    time_zone: Annotated[str, AfterValidator(_validate_time_zone)]

    @model_validator(mode="after")
    def validate_duration(self) -> Self:
        if self.start == self.end:
            raise ValueError("start and end must differ")
        return self


class AlertSettings(ApiModel):
    level: AlertLevel
    quiet_hours: QuietHours | None


def is_quiet_time(preference: AlertPreference | Row[Any], now: datetime) -> bool:
    start, end = preference.quiet_start, preference.quiet_end
    if start is None or end is None or preference.time_zone is None:
        return False
    clock_time = now.astimezone(ZoneInfo(preference.time_zone)).time()
    return start <= clock_time < end if start < end else not end <= clock_time < start


def load_alert_settings(session: Session, user_id: UUID) -> AlertSettings:
    preference = session.get(AlertPreference, user_id)
    if preference is None:
        return AlertSettings(level=AlertLevel.IMPORTANT, quiet_hours=None)
    quiet_hours = None
    if preference.time_zone:
        quiet_hours = QuietHours(
            start=f"{preference.quiet_start:%H:%M}",
            end=f"{preference.quiet_end:%H:%M}",
            time_zone=preference.time_zone,
        )
    return AlertSettings(level=preference.level, quiet_hours=quiet_hours)


def store_alert_settings(session: Session, user_id: UUID, settings: AlertSettings) -> None:
    """The caller holds the account's lock."""
    hours = settings.quiet_hours
    session.merge(
        AlertPreference(
            user_id=user_id,
            level=settings.level,
            quiet_start=time.fromisoformat(hours.start) if hours else None,
            quiet_end=time.fromisoformat(hours.end) if hours else None,
            time_zone=hours.time_zone if hours else None,
        )
    )
