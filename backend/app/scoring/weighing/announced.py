"""Weighs a rate decision or a data release."""

from dataclasses import replace

from app.scoring.announcements.subjects import describe_subject
from app.scoring.announcements.types import RATE_DECISION, Announcement, Stage
from app.scoring.announcements.vocabulary import ECONOMIES, SERIES
from app.scoring.assets import get_scope_assets
from app.scoring.drivers.table import get_drivers, get_economy_scope
from app.scoring.lexicon.categories import Family, Role, Topic
from app.scoring.parsing.parser import ParsedHeadline
from app.scoring.weighing.evidence import (
    NEUTRAL_STRENGTH,
    Evidence,
    Precedence,
    find_spillover,
)

TIER_RELEVANCES = {1: 1.0, 2: 0.55, 3: 0.27}
# The outcome is only the stated cause of another move.
REACTION_RELEVANCE = 0.4
# A release that is compared only with the previous one may have been expected.
UNCOMPARED_RELEVANCE = 0.75
# Strength rises from the first to the second as the surprise grows to `FULL_SURPRISE` usual gaps.
DECISION_STRENGTHS = (82, 100)
TIER_STRENGTHS = {1: (74, 96), 2: (45, 95), 3: (45, 95)}
FULL_SURPRISE = 2
MIN_MODEL_STRENGTH = 35
DECISION_STATEMENTS = {
    1: "The {subject} points to tighter policy{comparison}",
    -1: "The {subject} points to easier policy{comparison}",
    0: "The {subject} brought no change of course",
}
RELEASE_STATEMENTS = {
    1: "The {subject} was better than forecast",
    -1: "The {subject} was worse than forecast",
    0: "The {subject} matched the forecast",
}
INFLATION_STATEMENTS = RELEASE_STATEMENTS | {
    1: "The {subject} was hotter than forecast",
    -1: "The {subject} was cooler than forecast",
}
# A release whose name ends in one of these is a publication. Any other name needs "figure".
PUBLICATION_NOUNS = ("report", "survey")


def merge_announcement(
    headline: ParsedHeadline, announcement: Announcement, readings: list[Evidence]
) -> list[Evidence]:
    """Return the model's `readings`, corrected by the outcome that the headline announces."""
    if announcement.economy is None and announcement.stage is Stage.REPORT:
        return [reading for reading in readings if not _is_assumed(headline, reading)]
    announced = _weigh_outcome(announcement)
    if announced is None:
        return readings
    factors = announced.asset.factors
    own = next((reading for reading in readings if reading.asset.factors == factors), None)
    others = [reading for reading in readings if reading is not own]
    is_reaction = announcement.stage is Stage.REACTION
    if is_reaction and own and own.precedence is Precedence.NAMED:
        return readings
    if not _is_conclusive(headline, announcement):
        announced = _defer_to_model(announced, announcement, own)
    if not announced.sign and announcement.tier > 1:
        return others
    if is_reaction:
        relevance = announced.relevance * REACTION_RELEVANCE
        announced = replace(announced, relevance=relevance, precedence=Precedence.IMPLIED)
    return [announced, *others]


def _is_assumed(headline: ParsedHeadline, reading: Evidence) -> bool:
    """Tell whether `reading` is about a currency whose economy the headline never names."""
    is_implied = (
        reading.precedence is Precedence.IMPLIED and reading.asset.family is Family.CURRENCY
    )
    return is_implied and not any(term.entry.scope for term in headline.terms)


def _weigh_outcome(announcement: Announcement) -> Evidence | None:
    if not (announcement.economy and announcement.subject and announcement.is_outcome_stated):
        return None
    scope = get_economy_scope(announcement.economy)
    scope_assets = get_scope_assets()[scope]
    asset = scope_assets.currency or scope_assets.index
    is_decision = announcement.series == RATE_DECISION
    topic = Topic.RATES if is_decision else SERIES[announcement.series].topic
    driver = get_drivers()[f"{scope}_{topic}"]
    if asset is None or not driver.is_own_asset(asset):
        return None
    outcome = announcement.outcome
    sign = outcome.sign or 0
    lowest, highest = DECISION_STRENGTHS if is_decision else TIER_STRENGTHS[announcement.tier]
    strength = round(lowest + (highest - lowest) * min(outcome.surprise / FULL_SURPRISE, 1))
    relevance = TIER_RELEVANCES[announcement.tier] * ECONOMIES[announcement.economy].share
    if not is_decision and not outcome.is_against_forecast:
        relevance *= UNCOMPARED_RELEVANCE
    return Evidence(
        asset=asset,
        sign=sign,
        strength=strength if sign else NEUTRAL_STRENGTH,
        relevance=relevance,
        driver=driver,
        spans=[announcement.name_span, *outcome.spans],
        precedence=Precedence.ANNOUNCED,
        reason=f"announcement: tier {announcement.tier}, surprise {outcome.surprise:.1f}",
        markets=asset.markets,
        spillover=find_spillover(driver, asset),
        is_major=announcement.tier == 1 and announcement.stage is Stage.REPORT,
        statement=_write_statement(announcement, describe_subject(announcement.subject)),
    )


def _is_conclusive(headline: ParsedHeadline, announcement: Announcement) -> bool:
    """Tell whether the outcome decides the direction, whatever else the headline says."""
    outcome = announcement.outcome
    has_contrast = any(clause.relation is Role.CONTRAST for clause in headline.clauses)
    if announcement.series != RATE_DECISION:
        compares_figures = bool(outcome.sign) and len(outcome.spans) > 1
        return outcome.is_against_forecast or (compares_figures and not has_contrast)
    return bool(outcome.sign) and (outcome.surprise > 0 or not has_contrast)


def _defer_to_model(
    announced: Evidence, announcement: Announcement, reading: Evidence | None
) -> Evidence:
    """Take the direction from the model's `reading`, as for "holds rates but signals a rise"."""
    if reading is None or not reading.sign:
        is_unchanged = announcement.outcome.sign == 0
        return replace(
            announced,
            sign=0,
            strength=NEUTRAL_STRENGTH,
            statement=announced.statement if is_unchanged else None,
        )
    if announcement.series == RATE_DECISION and reading.sign == announced.sign:
        return announced
    relevance = announced.relevance
    if reading.strength < MIN_MODEL_STRENGTH:
        relevance = min(relevance, reading.relevance)  # An unsure reading weighs as a remark.
    return replace(
        announced,
        sign=reading.sign,
        strength=reading.strength,
        relevance=relevance,
        spans=[*announced.spans, *reading.spans],
        reason=f"announcement: tier {announcement.tier}; {reading.reason}",
        statement=None,
    )


def _write_statement(announcement: Announcement, subject: str) -> str | None:
    outcome = announcement.outcome
    if outcome.sign is None:
        return None
    if announcement.series == RATE_DECISION:
        comparison = " than was expected" if outcome.surprise else ""
        return DECISION_STATEMENTS[outcome.sign].format(subject=subject, comparison=comparison)
    if not outcome.is_against_forecast:
        return None
    is_inflation = SERIES[announcement.series].topic is Topic.INFLATION
    statements = INFLATION_STATEMENTS if is_inflation else RELEASE_STATEMENTS
    noun_phrase = subject if subject.endswith(PUBLICATION_NOUNS) else f"{subject} figure"
    return statements[outcome.sign].format(subject=noun_phrase)
