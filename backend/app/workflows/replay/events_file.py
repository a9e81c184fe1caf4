"""Writes a replay's events as JSON lines."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import datetime
from pathlib import Path
from uuid import UUID

from sqlalchemy import Engine, any_, bindparam
from sqlmodel import Session, col, select

from app.core.schemas import ApiModel
from app.domain.events.queries import load_event_summaries
from app.domain.headlines.items import NewsItem
from app.domain.headlines.keys import build_item_key
from app.domain.headlines.models import Headline, HeadlineKey
from app.markets.catalog import get_catalog

_EVENT_IDS_QUERY = (
    select(HeadlineKey.key, Headline.event_id)
    .join(Headline, col(Headline.id) == HeadlineKey.headline_id)
    .where(col(HeadlineKey.key) == any_(bindparam("keys")))
)


class EventLine(ApiModel):
    first_published_at: datetime
    is_major: bool
    symbols: list[str]
    # The clearest first. Copies that were merged into a stored headline are listed too.
    titles: list[str]


def write_events_file(engine: Engine, items: Sequence[NewsItem], path: Path) -> None:
    items_by_key = {build_item_key(item): item for item in reversed(items)}
    reports: dict[UUID, list[NewsItem]] = defaultdict(list)
    with Session(engine) as session:
        for key, event_id in session.exec(_EVENT_IDS_QUERY, params={"keys": list(items_by_key)}):
            reports[event_id].append(items_by_key[key])
        events = load_event_summaries(session, reports, get_catalog()).values()
    lines = (
        EventLine(
            first_published_at=min(item.published_at for item in reports[event.id]),
            is_major=event.is_major,
            symbols=[effect.symbol for effect in event.markets],
            titles=[
                event.title,
                *sorted({item.title for item in reports[event.id]} - {event.title}),
            ],
        ).model_dump_json()
        for event in sorted(events, key=lambda event: (event.first_published_at, event.id))
    )
    path.write_text("".join(f"{line}\n" for line in lines), encoding="utf-8")
