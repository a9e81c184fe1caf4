"""Moves a futures market to its next contract, and records the step between the two prices."""

from datetime import timedelta
from decimal import Decimal

from sqlmodel import Session

from app.domain.prices.models import StockSplit
from app.domain.prices.moves import load_splits
from app.domain.prices.quotes import Quote, load_latest_quotes
from app.workflows.ingest.http import FetchError
from app.workflows.ingest.prices.client import PriceClient
from app.workflows.ingest.prices.parsing import PriceDocument, parse_quotes

# After a longer outage the old contract may have expired, and no read has prices on both sides.
MAX_ROLL_DELAY = timedelta(days=5)
# A wider spread between two contracts is an outlier, and a stored ratio is permanent.
MAX_ROLL_FACTOR = Decimal("1.25")


def build_roll(
    session: Session, client: PriceClient, document: PriceDocument, quote: Quote
) -> StockSplit | None:
    """Return the roll that precedes `quote`, if `document` is the first of its contract."""
    market_id = quote.market_id
    rolls = load_splits(session, [market_id])[market_id]
    last_roll = max(rolls, key=lambda roll: roll.effective_at, default=None)
    if last_roll and last_roll.contract == document.spelling:
        return None
    previous = load_latest_quotes(session, [market_id], document.fetched_at).get(market_id)
    if previous is None:
        effective_at, ratio = quote.quoted_at, Decimal(1)
    else:
        old_price = previous.price
        is_recent = document.fetched_at - previous.quoted_at <= MAX_ROLL_DELAY
        if last_roll and last_roll.contract and is_recent:
            old_price = _fetch_price(client, previous, last_roll.contract)
            if max(old_price / quote.price, quote.price / old_price) > MAX_ROLL_FACTOR:
                raise FetchError("the prices of the old and the new contract are too far apart")
        effective_at = previous.quoted_at + timedelta.resolution
        ratio = old_price / quote.price
    return StockSplit(
        market_id=market_id, effective_at=effective_at, ratio=ratio, contract=document.spelling
    )


def _fetch_price(client: PriceClient, previous: Quote, contract: str) -> Decimal:
    spellings = {previous.market_id: contract}
    [document] = client.fetch_spellings(client.source.latest, spellings, previous.quoted_at)
    if quotes := parse_quotes(document, previous.interval_seconds):
        return quotes[-1].price
    raise FetchError("response holds no quote of the previous contract")
