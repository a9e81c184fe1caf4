"""The two small neural networks that group reports, and their weights file."""

from collections.abc import Sequence
from functools import cache
from typing import NamedTuple

import numpy as np
from numpy.typing import NDArray

from app.domain.events.word_statistics import WordStatistics
from app.domain.events.wording import DATA_DIRECTORY

MODEL_PATH = DATA_DIRECTORY / "grouping_model.npz"


class Network(NamedTuple):
    """A binary classifier with one hidden layer."""

    hidden_weights: NDArray[np.float64]
    hidden_biases: NDArray[np.float64]
    output_weights: NDArray[np.float64]
    output_bias: NDArray[np.float64]

    def calculate_probabilities(self, feature_rows: Sequence[Sequence[float]]) -> list[float]:
        inputs = np.array(feature_rows, dtype=np.float64).reshape(-1, len(self.hidden_weights))
        activations = np.maximum(inputs @ self.hidden_weights + self.hidden_biases, 0)
        logits = activations @ self.output_weights + self.output_bias
        # This form of the logistic function cannot overflow.
        probabilities: list[float] = ((np.tanh(logits / 2) + 1) / 2).tolist()
        return probabilities


class GroupingModel(NamedTuple):
    statistics: WordStatistics
    # Estimates whether two reports are one event, from `pair_features`.
    pair_network: Network
    # Estimates the share of an event's reports that a new one matches, from `event_features`.
    event_network: Network


@cache
def load_grouping_model() -> GroupingModel:
    with np.load(MODEL_PATH) as arrays:
        rarities = dict(zip(arrays["words"].tolist(), arrays["rarities"].tolist(), strict=True))
        return GroupingModel(
            statistics=WordStatistics(rarities, frozenset(arrays["names"].tolist())),
            pair_network=Network(*(arrays[f"pair_{name}"] for name in Network._fields)),
            event_network=Network(*(arrays[f"event_{name}"] for name in Network._fields)),
        )


def save_grouping_model(model: GroupingModel) -> None:
    np.savez_compressed(
        MODEL_PATH,
        words=list(model.statistics.rarities),
        rarities=list(model.statistics.rarities.values()),
        names=sorted(model.statistics.names),
        **{f"pair_{name}": array for name, array in model.pair_network._asdict().items()},
        **{f"event_{name}": array for name, array in model.event_network._asdict().items()},
    )
