"""Weighs figures against a forecast that are no known announcement, such as a company's results."""

from app.scoring.announcements.figures import compare_figures
from app.scoring.drivers.selection import select_cause
from app.scoring.lexicon.categories import REGIONAL_TOPICS, Kind, Role, Topic
from app.scoring.model.prediction import Genre
from app.scoring.parsing.parser import ParsedHeadline
from app.scoring.parsing.subjects import Subject
from app.scoring.weighing.evidence import NEUTRAL_RELEVANCE, NEUTRAL_STRENGTH, Evidence, Precedence

# These words state the direction themselves, or give a figure its sign.
STATING_ROLES = frozenset({Role.TONE, Role.SURPRISE, Role.VERB, Role.CONTRAST, Role.REVERSER})
# A series that the announcement parser does not know is a minor one.
TOPIC_STRENGTHS = {
    **dict.fromkeys((Topic.EARNINGS, Topic.GUIDANCE, Topic.INVENTORIES), 65),
    **dict.fromkeys((Topic.INFLATION, Topic.JOBS, Topic.GROWTH), 30),
}


def compare_subject_figures(headline: ParsedHeadline, subject: Subject) -> Evidence | None:
    """Read "EPS $1.64 vs $1.60 expected". The model sees no figure's value, so it cannot."""
    terms = headline.terms
    if not any(term.kind is Kind.NUMBER for term in terms):
        return None
    driver, topic = select_cause(headline, subject, Genre.EVENT)
    if topic is None or topic.entry.topic not in TOPIC_STRENGTHS:
        return None
    is_economic = topic.entry.topic in REGIONAL_TOPICS
    if is_economic and (subject.is_named or not driver.is_own_asset(subject.asset)):
        return None
    if not is_economic and any(term.role in STATING_ROLES or term.entry.is_event for term in terms):
        return None
    figures = compare_figures(headline.title, topic.end)
    if figures is None:
        return None
    actual, forecast = figures
    effect = float(actual.subtract(forecast)) * topic.entry.sign
    effect *= driver.get_effect(subject.asset) or 1
    sign = (effect > 0) - (effect < 0)
    name = subject.terms[0]
    return Evidence(
        asset=subject.asset,
        sign=sign,
        strength=TOPIC_STRENGTHS[topic.entry.topic] if sign else NEUTRAL_STRENGTH,
        relevance=driver.relevance if sign else NEUTRAL_RELEVANCE,
        driver=driver,
        spans=[(name.start, name.end), (topic.start, topic.end), actual.span, forecast.span],
        precedence=Precedence.NAMED if subject.is_named else Precedence.IMPLIED,
        reason=f"figures: {actual.value} against {forecast.value} forecast",
        markets=subject.asset.markets,
    )
