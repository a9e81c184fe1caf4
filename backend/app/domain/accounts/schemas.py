from datetime import datetime
from uuid import UUID

from app.core.schemas import ApiModel
from app.domain.accounts.models import TimeZoneChoice
from app.domain.accounts.plans import Plan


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


class PlanTerms(ApiModel):
    board_limit: int
    weigh_in_limit: int
    strong_read_delay_minutes: int


class Plans(ApiModel):
    free: PlanTerms
    pro: PlanTerms
