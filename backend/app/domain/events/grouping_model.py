"""The model that tells whether two reports are one event, and its weights file."""

from functools import cache
from typing import NamedTuple

import numpy as np

from app.domain.events.index import Neighbors, Report
from app.domain.events.pair_inputs import build_pair_inputs
from app.domain.events.pair_network import PairNetwork
from app.domain.events.word_statistics import WordStatistics
from app.domain.events.wording import DATA_DIRECTORY
from app.scoring.model.weights import quantize_embeddings

MODEL_PATH = DATA_DIRECTORY / "grouping_model.npz"


class GroupingModel(NamedTuple):
    statistics: WordStatistics
    # Each word's row of the embeddings.
    word_indexes: dict[str, int]
    # They differ in their training seeds, and their logits are averaged.
    networks: list[PairNetwork]

    def compare_reports(self, report: Report, neighbors: Neighbors) -> dict[Report, float]:
        """Return the probability that `report` is one event with each of `neighbors.nearest`."""
        inputs = build_pair_inputs(report, neighbors, self.statistics, self.word_indexes)
        logits = np.mean([network.calculate_logits(inputs) for network in self.networks], axis=0)
        # This form of the logistic function cannot overflow.
        probabilities = (np.tanh(logits / 2) + 1) / 2
        return dict(zip(neighbors.nearest, probabilities.tolist(), strict=True))


@cache
def load_grouping_model() -> GroupingModel:
    with np.load(MODEL_PATH) as arrays:
        rarities = dict(zip(arrays["stems"].tolist(), arrays["rarities"].tolist(), strict=True))
        layers = {name: arrays[name].astype(np.float32) for name in PairNetwork._fields}
        layers["embeddings"] *= arrays["embedding_scales"]
        return GroupingModel(
            statistics=WordStatistics(rarities, frozenset(arrays["names"].tolist())),
            word_indexes={word: index for index, word in enumerate(arrays["words"].tolist())},
            networks=[PairNetwork(*weights) for weights in zip(*layers.values(), strict=True)],
        )


def save_grouping_model(model: GroupingModel) -> None:
    """The first axis of each stored layer is the network."""
    layers = {
        name: np.stack([getattr(network, name) for network in model.networks])
        for name in PairNetwork._fields
    }
    layers["embeddings"], embedding_scales = quantize_embeddings(layers["embeddings"])
    np.savez_compressed(
        MODEL_PATH,
        stems=list(model.statistics.rarities),
        rarities=list(model.statistics.rarities.values()),
        names=sorted(model.statistics.names),
        words=list(model.word_indexes),
        embedding_scales=embedding_scales,
        allow_pickle=False,
        **layers,
    )
