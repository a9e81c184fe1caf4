"""Writes the sentence that tells a trader why a headline weighs on a market."""

from app.scoring.assets import Asset
from app.scoring.drivers.table import MARKET_NEWS, OUTLOOK, PRICE_MOVE, TECHNICAL
from app.scoring.lexicon.categories import Family
from app.scoring.weighing.evidence import Evidence

MOVE_NOUNS = {1: "rise", -1: "fall"}
HEADINGS = {1: "higher", -1: "lower"}
EFFECTS = {1: "support", -1: "weigh on"}
TONES = {1: "positive", -1: "negative"}
SUBJECT_TEMPLATES = {
    PRICE_MOVE: "The headline reports a {move} in {subject}",
    TECHNICAL: "The chart reading for {subject} points {heading}",
    OUTLOOK: "The outlook for {subject} points {heading}",
    MARKET_NEWS: "The news reads as {tone} for {subject}",
}
CAVEATS = {
    PRICE_MOVE: ", though a move that has already happened counts for less",
    TECHNICAL: ", though a view counts for less than news",
    OUTLOOK: ", though a view counts for less than news",
}


def explain_evidence(evidence: Evidence, market: Asset, sign: int) -> str:
    """Explain why `evidence` gives `market` the direction `sign`."""
    label = _get_label(market)
    if not sign and evidence.statement:
        return f"{evidence.statement}, so it gives no direction for {label}."
    if not sign:
        return f"The headline gives no clear direction for {label}."
    statement = evidence.statement or _state_driver(evidence)
    if evidence.driver.key in SUBJECT_TEMPLATES and evidence.asset is market:
        return f"{statement}{CAVEATS.get(evidence.driver.key, '')}."
    return f"{statement}, which tends to {EFFECTS[sign]} {label}."


def _state_driver(evidence: Evidence) -> str:
    driver, sign = evidence.driver, evidence.sign
    if template := SUBJECT_TEMPLATES.get(driver.key):
        return template.format(
            subject=_get_label(evidence.asset),
            move=MOVE_NOUNS[sign],
            heading=HEADINGS[sign],
            tone=TONES[sign],
        )
    is_rising = sign * (driver.get_effect(evidence.asset) or 1) > 0
    return driver.rising if is_rising else driver.falling


def _get_label(asset: Asset) -> str:
    return f"{asset.label} shares" if asset.family is Family.COMPANY else asset.label
