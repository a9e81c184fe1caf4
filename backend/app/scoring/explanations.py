"""Writes the sentence that tells a trader why a headline weighs on a market."""

from app.scoring.assets import Asset
from app.scoring.evidence import Evidence

MOVE_NOUNS = {1: "rise", -1: "fall"}
HEADINGS = {1: "higher", -1: "lower"}
EFFECTS = {1: "support", -1: "weigh on"}
TONES = {1: "positive", -1: "negative"}
SUBJECT_TEMPLATES = {
    "price_move": "The headline reports a {move} in {subject}",
    "technical": "The chart reading for {subject} points {heading}",
    "outlook": "The outlook for {subject} points {heading}",
}
CAVEATS = {
    "price_move": "a move that has already happened counts for less",
    "technical": "a view counts for less than news",
    "outlook": "a view counts for less than news",
}


def explain_evidence(evidence: Evidence, market: Asset, sign: int) -> str:
    """Explain why `evidence` gives `market` the direction `sign`."""
    label = _get_label(market)
    if not sign:
        return f"The headline gives no clear direction for {label}."
    driver = evidence.driver
    if driver is None:
        return f"The wording reads as {TONES[sign]} for {label}."
    if driver.key not in SUBJECT_TEMPLATES or evidence.mention is None:
        reason = driver.rising if evidence.driver_sign > 0 else driver.falling
        return f"{reason}, which tends to {EFFECTS[sign]} {label}."
    subject = evidence.mention.asset
    statement = SUBJECT_TEMPLATES[driver.key].format(
        subject=_get_label(subject),
        move=MOVE_NOUNS[evidence.sign],
        heading=HEADINGS[evidence.sign],
    )
    if subject is not market:
        return f"{statement}, which tends to {EFFECTS[sign]} {label}."
    return f"{statement}, though {CAVEATS[driver.key]}."


def _get_label(asset: Asset) -> str:
    return f"{asset.label} shares" if asset.family == "company" else asset.label
