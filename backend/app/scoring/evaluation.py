"""Measures the whole scorer, linking included, on labelled headlines."""

from collections import defaultdict
from dataclasses import dataclass

from app.scoring.classifier import Classifier
from app.scoring.datasets import Example
from app.scoring.scorer import score_with_classifier
from app.scoring.types import Direction

OPPOSITE_DIRECTIONS = {Direction.BULL, Direction.BEAR}


@dataclass(slots=True)
class Metrics:
    row_count: int = 0
    correct_count: int = 0
    wrong_way_count: int = 0
    call_count: int = 0
    correct_call_count: int = 0

    @property
    def accuracy(self) -> float:
        return self.correct_count / self.row_count

    @property
    def wrong_way_rate(self) -> float:
        return self.wrong_way_count / self.row_count

    @property
    def precision(self) -> float:
        """The share of bull and bear calls that are right."""
        return self.correct_call_count / max(self.call_count, 1)


def predict_direction(example: Example, classifier: Classifier) -> Direction | None:
    """Return the direction of the example's market, or None when the market is not linked."""
    scores = score_with_classifier(example.title, classifier)
    return next((score.direction for score in scores if score.symbol == example.symbol), None)


def is_correct(expected: Direction | None, predicted: Direction | None) -> bool:
    """An unlinked market counts as neutral; a market expected to be unlinked must be unlinked."""
    return predicted == expected or (expected is Direction.NEUTRAL and predicted is None)


def evaluate_examples(examples: list[Example], classifier: Classifier) -> dict[str, Metrics]:
    """Return the metrics of each data set in `examples`."""
    metrics: dict[str, Metrics] = defaultdict(Metrics)
    for example in examples:
        predicted = predict_direction(example, classifier)
        totals = metrics[example.dataset]
        totals.row_count += 1
        totals.correct_count += is_correct(example.direction, predicted)
        totals.wrong_way_count += {example.direction, predicted} == OPPOSITE_DIRECTIONS
        if predicted in OPPOSITE_DIRECTIONS:
            totals.call_count += 1
            totals.correct_call_count += predicted == example.direction
    return dict(metrics)
