"""Imports every table, so that `metadata` describes the whole schema."""

from sqlmodel import SQLModel

from app.delivery.alerts import models as alerts_models
from app.delivery.bot import models as bot_models
from app.domain.accounts import models as accounts_models
from app.domain.calendar import models as calendar_models
from app.domain.events import models as events_models
from app.domain.headlines import models as headlines_models
from app.domain.market_state import models as market_state_models
from app.domain.outbox import models as outbox_models
from app.domain.prices import models as prices_models
from app.domain.reads import models as reads_models
from app.domain.record import models as record_models
from app.domain.source_health import models as source_health_models
from app.features.analysis import models as analysis_models
from app.features.auth import models as auth_models
from app.features.billing import models as billing_models
from app.features.board import models as board_models
from app.features.mail import models as mail_models
from app.markets import models as markets_models

MODEL_MODULES = [
    accounts_models,
    alerts_models,
    analysis_models,
    auth_models,
    billing_models,
    board_models,
    bot_models,
    calendar_models,
    events_models,
    headlines_models,
    source_health_models,
    mail_models,
    market_state_models,
    markets_models,
    outbox_models,
    prices_models,
    reads_models,
    record_models,
]

metadata = SQLModel.metadata
