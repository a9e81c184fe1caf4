from datetime import datetime
from uuid import UUID

from app.accounts.models import TimeZoneChoice
from app.accounts.plans import Plan
from app.core.schemas import ApiModel


class Me(ApiModel):
    id: UUID
    plan: Plan
    plan_expires_at: datetime | None
    trial_ends_at: datetime | None
    time_zone: TimeZoneChoice
    tour_seen: bool
    created_at: datetime


class MeUpdate(ApiModel):
    time_zone: TimeZoneChoice | None = None
    tour_seen: bool | None = None
