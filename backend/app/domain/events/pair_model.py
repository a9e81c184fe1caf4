"""A neural network with one hidden layer that tells whether two reports are one event."""

from collections.abc import Sequence
from dataclasses import dataclass
from functools import cache

import numpy as np
from numpy.typing import NDArray

from app.domain.events.word_statistics import WordStatistics
from app.domain.events.wording import DATA_DIRECTORY

MODEL_PATH = DATA_DIRECTORY / "pair_model.npz"


@dataclass(frozen=True)
class PairModel:
    statistics: WordStatistics
    hidden_weights: NDArray[np.float64]
    hidden_biases: NDArray[np.float64]
    output_weights: NDArray[np.float64]
    output_bias: float

    def calculate_probabilities(self, feature_rows: Sequence[Sequence[float]]) -> list[float]:
        inputs = np.array(feature_rows, dtype=np.float64)
        activations = np.maximum(inputs @ self.hidden_weights + self.hidden_biases, 0)
        logits = activations @ self.output_weights + self.output_bias
        probabilities: list[float] = (1 / (1 + np.exp(-logits))).tolist()
        return probabilities


@cache
def load_pair_model() -> PairModel:
    with np.load(MODEL_PATH) as arrays:
        rarities = dict(zip(arrays["words"].tolist(), arrays["rarities"].tolist(), strict=True))
        return PairModel(
            statistics=WordStatistics(rarities, frozenset(arrays["names"].tolist())),
            hidden_weights=arrays["hidden_weights"],
            hidden_biases=arrays["hidden_biases"],
            output_weights=arrays["output_weights"],
            output_bias=float(arrays["output_bias"]),
        )


def save_pair_model(model: PairModel) -> None:
    np.savez_compressed(
        MODEL_PATH,
        words=list(model.statistics.rarities),
        rarities=list(model.statistics.rarities.values()),
        names=sorted(model.statistics.names),
        hidden_weights=model.hidden_weights,
        hidden_biases=model.hidden_biases,
        output_weights=model.output_weights,
        output_bias=model.output_bias,
    )
