"""Stores reports with given scores, events and corrections, bypassing the scorer and grouping."""

from app.domain.events.models import NewsEvent
from app.domain.events.storage import refresh_events
from app.domain.headlines.duplicates import Story
from app.domain.headlines.models import Headline
from app.domain.headlines.storage import store_scored_headlines
from app.scoring.types import Direction, MarketScore
from app.workflows.ingest.story_updates import update_stories
from app.workflows.pipeline.tasks import evaluate_markets


def build_headline(scenario, title, **fields):
    defaults = {"source": "Wire", "published_at": scenario.now, "fetched_at": scenario.now}
    return Headline(title=title, url="https://news.example", **defaults | fields)


def add_report(
    scenario,
    symbols,
    direction="bull",
    strength=60,
    driver=None,
    title="A title",
    is_major=False,
    **fields,
):
    """Store one headline on `symbols` and evaluate them. `fields` replace the headline's own."""
    headline = build_headline(scenario, title, **fields)
    scores = [
        MarketScore(symbol, Direction(direction), strength, 1, driver, "", ()) for symbol in symbols
    ]
    with scenario.services.open_session() as session:
        store_scored_headlines(session, [(headline, scores)])
        refresh_events(session, [headline.event_id], scenario.now)
        if is_major:
            session.get_one(NewsEvent, headline.event_id).major_at = scenario.now
        session.commit()
    evaluate_markets(scenario.services, symbols)
    return headline


def correct_report(scenario, headline, correction=None):
    """Replace `headline` by the stored `correction`, or by a new withdrawal notice."""
    with scenario.services.open_session() as session:
        if correction is None:
            correction = build_headline(scenario, headline.title)
            store_scored_headlines(session, [(correction, [])])
        story = Story(
            headline.id, headline.title, headline.published_at, [headline.source], correction.id
        )
        updated = update_stories(session, [story], scenario.now)
        refresh_events(session, updated.event_ids, scenario.now)
        session.commit()
    evaluate_markets(scenario.services, sorted(updated.market_ids))
