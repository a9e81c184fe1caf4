"""Routes for end-to-end tests and manual checks. Each returns once its effects are committed."""

from decimal import Decimal
from uuid import UUID

from fastapi import APIRouter
from pydantic import AwareDatetime, Field

from app.core.enums import Provider
from app.core.schemas import ApiModel, StorableText
from app.domain.accounts.dependencies import ViewerDep
from app.domain.accounts.plans import Plan
from app.domain.accounts.sessions import issue_session_token
from app.domain.calendar.listings import Listing
from app.domain.calendar.storage import replace_entries
from app.features.auth.identities import find_or_create_user
from app.markets.dependencies import require_market
from app.scoring.types import Direction
from app.services.dependencies import NowDep, ServicesDep, SessionDep
from dev import scenario
from dev.database import clear_database
from dev.inline_tasks import run_scheduled_tasks, use_inline_tasks
from dev.oidc.roles import prepare_account
from dev.oidc.tokens import ProviderState
from dev.push import DevPushService
from dev.services import DevSettingsDep, create_dev_clock
from dev.store import DevStore
from dev.task_lock import pause_tasks
from dev.telegram.state import TelegramState

router = APIRouter(prefix="/dev", tags=["dev"])


class DevStatus(ApiModel):
    is_sample_data: bool


class TimeRequest(ApiModel):
    now: AwareDatetime


class PlanRequest(ApiModel):
    plan: Plan = Plan.FREE


class CreatedUser(ApiModel):
    user_id: UUID
    token: str


class HeadlineRequest(ApiModel):
    symbol: str
    title: StorableText
    direction: Direction
    strength: int = Field(ge=0, le=100)
    relevance: float = Field(ge=0, le=1)


class CreatedHeadline(ApiModel):
    headline_id: UUID


class PriceRequest(ApiModel):
    symbol: str
    price: Decimal = Field(gt=0)


@router.get("/status")
def get_dev_status(settings: DevSettingsDep) -> DevStatus:
    return DevStatus(is_sample_data=settings.is_sample_data)


@router.post("/reset")
def reset_database(request: TimeRequest, services: ServicesDep, settings: DevSettingsDep) -> None:
    """Empty the database except the catalog, and fix the clock, which stops the sample sources."""
    with pause_tasks(settings):
        create_dev_clock(settings).fix_time(request.now)
        clear_database(services.engine)
        DevStore(settings, services.clock).clear()
        ProviderState(settings).clear()
        DevPushService(settings).log.clear()
        TelegramState(settings).clear()


@router.put("/clock")
def move_clock(request: TimeRequest, services: ServicesDep, settings: DevSettingsDep) -> None:
    """Fix the clock until a restart, and run the periodic tasks once."""
    with pause_tasks(settings):
        create_dev_clock(settings).fix_time(request.now)
        run_scheduled_tasks(use_inline_tasks(services))


@router.post("/users")
def create_user(request: PlanRequest, services: ServicesDep) -> CreatedUser:
    user_id, token = scenario.create_user(services, request.plan)
    return CreatedUser(user_id=user_id, token=token)


@router.post("/sessions")
def create_test_session(request: PlanRequest, services: ServicesDep) -> CreatedUser:
    """Sign in to a test account of the stand-in provider, which has a board."""
    account = prepare_account(services, Provider.GOOGLE, request.plan)
    now = services.clock.now()
    with services.open_session() as session:
        user = find_or_create_user(session, account, now)
        token = issue_session_token(session, services.settings, user.id, now)
        session.commit()
    return CreatedUser(user_id=user.id, token=token)


@router.put("/plan")
def set_plan(request: PlanRequest, viewer: ViewerDep, services: ServicesDep) -> None:
    scenario.set_plan(services, viewer.user_id, request.plan)


@router.post("/headlines")
def add_headline(request: HeadlineRequest, services: ServicesDep) -> CreatedHeadline:
    """Store a headline with the given score, and evaluate its market."""
    market = require_market(request.symbol)
    headline_id = scenario.add_headline(
        use_inline_tasks(services),
        market.symbol,
        request.title,
        request.direction,
        request.strength,
        request.relevance,
    )
    return CreatedHeadline(headline_id=headline_id)


@router.post("/prices")
def add_price(request: PriceRequest, services: ServicesDep) -> None:
    scenario.add_price(services, require_market(request.symbol).symbol, request.price)


@router.put("/calendar")
def set_calendar(listings: list[Listing], session: SessionDep, now: NowDep) -> None:
    replace_entries(session, None, listings, now)
    session.commit()
