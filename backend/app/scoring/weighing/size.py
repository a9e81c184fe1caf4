"""Estimates how large a piece of news is."""

from app.scoring.lexicon.categories import Family, Kind, Role
from app.scoring.model.prediction import Prediction
from app.scoring.parsing.terms import Term, parse_percent

ORDINARY_SIZE = 75
EMPHASIS_STEP = 12
# Added in full once the model gives a large event even odds.
MODEL_SIZE_RANGE = 20
MAX_SIZE = 100
LARGE_CUE_SIZE = 3
# A move of a third of this is an ordinary one.
LARGE_PERCENT_MOVES = {
    Family.COMPANY: 5,
    Family.CRYPTO: 5,
    Family.COMMODITY: 2.5,
    Family.INDEX: 1.5,
    Family.CURRENCY: 0.8,
    Family.PAIR: 0.8,
}
MAX_PERCENT_DISTANCE = 3


def estimate_size(
    terms: list[Term], cues: list[Term], family: Family, prediction: Prediction, is_move: bool
) -> float:
    """Return the strength, up to 100, that the news has if its direction is certain."""
    percent = _find_percent_move(terms, cues) if is_move else None
    if percent is None:
        emphasis = _read_emphasis(terms, cues)
    else:
        large_percent = LARGE_PERCENT_MOVES[family]
        emphasis = (percent >= large_percent) - (percent < large_percent / 3)
    model_size = MODEL_SIZE_RANGE * min(2 * prediction.large_probability, 1)
    return min(ORDINARY_SIZE + EMPHASIS_STEP * emphasis + model_size, MAX_SIZE)


def _read_emphasis(terms: list[Term], cues: list[Term]) -> int:
    """Return 1 for "plunges" or "sharply", -1 for "edges lower" or "slightly", else 0."""
    roles = {term.role for term in terms}
    verb_sizes = {cue.entry.size for cue in cues if cue.role is Role.VERB}
    is_sharp = Role.SHARP in roles or any(cue.entry.size == LARGE_CUE_SIZE for cue in cues)
    return is_sharp - (Role.SLIGHT in roles or verb_sizes == {1})


def _find_percent_move(terms: list[Term], cues: list[Term]) -> float | None:
    """Return the percentage in "falls 3%" or "falls more than 3%"."""
    for index, term in enumerate(terms):
        if term.kind is Kind.NUMBER and (percent := parse_percent(term.text)) is not None:
            nearby = terms[max(index - MAX_PERCENT_DISTANCE, 0) : index + 1]
            if any(cue in nearby for cue in cues):
                return percent
    return None
