"""What the network says about one subject."""

import math
from dataclasses import dataclass
from enum import IntEnum, StrEnum
from statistics import fmean


class Mark(IntEnum):
    """A direction label. A weak one is plausible, but a trader could as well call it neutral."""

    CLEAR_FALL = -2
    WEAK_FALL = -1
    NONE = 0
    WEAK_RISE = 1
    CLEAR_RISE = 2


class Genre(StrEnum):
    """What a headline mainly is. The values are those of the label files."""

    EVENT = "e"
    PRICE_REPORT = "m"
    OPINION = "o"


# The network's outputs: one logit per mark, one per genre, and one for "the news is large".
MARK_OUTPUTS = slice(0, len(Mark))
GENRE_OUTPUTS = slice(len(Mark), len(Mark) + len(Genre))
OUTPUT_COUNT = len(Mark) + len(Genre) + 1
WEAK_MARK_CONFIDENCE = 0.55


@dataclass(frozen=True, slots=True)
class Prediction:
    """`attention` has one share per word, and the shares sum to 1."""

    marks: dict[Mark, float]
    genres: dict[Genre, float]
    large_probability: float
    attention: list[float]

    @property
    def genre(self) -> Genre:
        return max(self.genres, key=self.genres.__getitem__)

    @property
    def likelier_sign(self) -> int:
        return 1 if self.calculate_confidence(1) >= self.calculate_confidence(-1) else -1

    def calculate_confidence(self, sign: int) -> float:
        """Return how firmly the headline points to `sign`, from 0 to 1."""
        return self.marks[Mark(2 * sign)] + WEAK_MARK_CONFIDENCE * self.marks[Mark(sign)]

    def sum_probability(self, sign: int) -> float:
        """Return the probability of a clear or weak direction with `sign`."""
        return self.marks[Mark(sign)] + self.marks[Mark(2 * sign)]


def create_prediction(logits: list[float], attention: list[float]) -> Prediction:
    return Prediction(
        marks=dict(zip(Mark, _normalize_logits(logits[MARK_OUTPUTS]), strict=True)),
        genres=dict(zip(Genre, _normalize_logits(logits[GENRE_OUTPUTS]), strict=True)),
        large_probability=_normalize_logits([logits[-1], 0.0])[0],
        attention=attention,
    )


def average_predictions(predictions: list[Prediction]) -> Prediction:
    return Prediction(
        marks={mark: fmean([item.marks[mark] for item in predictions]) for mark in Mark},
        genres={genre: fmean([item.genres[genre] for item in predictions]) for genre in Genre},
        large_probability=fmean([item.large_probability for item in predictions]),
        attention=list(map(fmean, zip(*(item.attention for item in predictions), strict=True))),
    )


def _normalize_logits(logits: list[float]) -> list[float]:
    largest = max(logits)
    exponentials = [math.exp(logit - largest) for logit in logits]
    total = sum(exponentials)
    return [exponential / total for exponential in exponentials]
