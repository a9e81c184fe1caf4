"""Arranges users, news and prices for the /dev routes and the tests."""

from collections.abc import Sequence
from decimal import Decimal
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col, delete

from app.domain.accounts.models import User
from app.domain.accounts.plans import Plan
from app.domain.accounts.sessions import issue_session_token
from app.domain.events.storage import refresh_events
from app.domain.headlines.models import Headline
from app.domain.headlines.storage import store_scored_headlines
from app.domain.prices.models import HeldQuote, PriceQuote
from app.domain.prices.quotes import Quote, load_latest_quotes
from app.domain.prices.staleness import is_quote_stale
from app.domain.prices.storage import SourceTraits, store_source_data
from app.domain.prices.updates import add_price_updates
from app.domain.reads.rules import READ_LIFETIME
from app.features.billing.entitlement import commit_plan_change, grant_pro, revoke_pro
from app.features.billing.models import ProGrant
from app.scoring.scorer import score_headline
from app.scoring.types import Direction, MarketScore
from app.services.container import Services
from app.workflows.pipeline.tasks import apply_prices, evaluate_markets

QUOTE_INTERVAL_SECONDS = 60
OUTLIER_FACTOR = 5


def create_user(services: Services, plan: Plan) -> tuple[UUID, str]:
    """Return the new user's id and bearer token."""
    now = services.clock.now()
    user = User(plan=plan, created_at=now)
    with services.open_session() as session:
        session.add(user)
        session.flush()
        if plan == Plan.PRO:
            session.add(ProGrant(user_id=user.id, expires_at=None))
        token = issue_session_token(session, services.settings, user.id, now)
        session.commit()
    return user.id, token


def set_plan(services: Services, user_id: UUID, plan: Plan) -> None:
    now = services.clock.now()
    with services.open_session() as session:
        if plan == Plan.PRO:
            grant_pro(session, user_id, now, expires_at=None)
        else:
            revoke_pro(session, user_id, now)
        commit_plan_change(services, session)


def add_headline(
    services: Services,
    symbol: str,
    title: str,
    direction: Direction,
    strength: int,
    relevance: float,
) -> UUID:
    """Store a headline with the given score and evaluate its market."""
    now = services.clock.now()
    # Where the scorer agrees with the given direction, its evidence completes the score.
    evidence = next(
        (
            score
            for score in score_headline(title)
            if (score.symbol, score.direction) == (symbol, direction)
        ),
        None,
    )
    score = MarketScore(
        symbol=symbol,
        direction=direction,
        strength=strength,
        relevance=relevance,
        driver=evidence.driver if evidence else None,
        explanation=evidence.explanation if evidence else "This sample's score was set directly.",
        phrases=evidence.phrases if evidence else (),
    )
    headline = Headline(
        title=title,
        source="Sample Wire",
        url="https://news.example/sample",
        published_at=now,
        fetched_at=now,
    )
    with services.open_session() as session:
        store_scored_headlines(session, [(headline, [score])])
        refresh_events(session, [headline.event_id], now)
        session.commit()
    evaluate_markets(services, [symbol])
    return headline.id


def store_quotes(session: Session, quotes: Sequence[Quote]) -> None:
    """Insert `quotes`. On a fixed clock times repeat, so a later quote replaces the price."""
    statement = insert(PriceQuote)
    session.connection().execute(
        statement.on_conflict_do_update(
            index_elements=["market_id", "quoted_at"], set_={"price": statement.excluded.price}
        ),
        [quote._asdict() for quote in quotes],
    )
    for quote in quotes:
        session.exec(delete(HeldQuote).where(col(HeldQuote.market_id) == quote.market_id))
        add_price_updates(session, {quote.market_id: quote.quoted_at - READ_LIFETIME})


def _is_outlier(session: Session, quote: Quote) -> bool:
    previous = load_latest_quotes(session, [quote.market_id], quote.quoted_at).get(quote.market_id)
    if previous is None or previous.quoted_at == quote.quoted_at:
        return False
    factor = max(quote.price / previous.price, previous.price / quote.price)
    return factor >= OUTLIER_FACTOR and not is_quote_stale(previous, quote.quoted_at)


def add_price(services: Services, symbol: str, price: Decimal) -> None:
    """Store `price` as given, unless it is a sudden multiple or fraction of the last one."""
    quote = Quote(symbol, services.clock.now(), price, QUOTE_INTERVAL_SECONDS)
    with services.open_session() as session:
        if _is_outlier(session, quote):
            store_source_data(session, SourceTraits(), quote.quoted_at, [quote])
        else:
            store_quotes(session, [quote])
        session.commit()
    apply_prices(services, [symbol])
