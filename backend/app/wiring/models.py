"""Imports every table, so that `metadata` describes the whole schema."""

from sqlmodel import SQLModel

from app.accounts import models as accounts_models
from app.alerts import models as alerts_models
from app.analysis import models as analysis_models
from app.auth import models as auth_models
from app.billing import models as billing_models
from app.board import models as board_models
from app.bot import models as bot_models
from app.headlines import models as headlines_models
from app.ingest import models as ingest_models
from app.mail import models as mail_models
from app.market_state import models as market_state_models
from app.markets import models as markets_models
from app.prices import models as prices_models
from app.reads import models as reads_models
from app.record import models as record_models

MODEL_MODULES = [
    accounts_models,
    alerts_models,
    analysis_models,
    auth_models,
    billing_models,
    board_models,
    bot_models,
    headlines_models,
    ingest_models,
    mail_models,
    market_state_models,
    markets_models,
    prices_models,
    reads_models,
    record_models,
]

metadata = SQLModel.metadata
