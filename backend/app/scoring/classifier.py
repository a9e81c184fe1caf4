"""The trained direction model: multinomial logistic regression over sparse features."""

import math
from collections.abc import Iterable
from dataclasses import dataclass
from functools import cache
from pathlib import Path

import numpy as np
from numpy.typing import NDArray

from app.scoring.resources import DATA_DIRECTORY

WEIGHTS_PATH = DATA_DIRECTORY / "weights.npz"
SIGNS = (-1, 0, 1)


@dataclass(frozen=True, slots=True)
class Classifier:
    """`weights` has one row per feature and one column per element of `SIGNS`."""

    feature_indices: dict[str, int]
    weights: NDArray[np.float32]

    def predict_sign(self, features: Iterable[str]) -> tuple[int, float]:
        """Return the most probable sign and its probability."""
        indices = [index for index in map(self.feature_indices.get, features) if index is not None]
        logits = self.weights.take(indices, axis=0).sum(axis=0).tolist()
        highest = max(logits)
        return SIGNS[logits.index(highest)], 1 / sum(math.exp(logit - highest) for logit in logits)


def save_classifier(classifier: Classifier, path: Path) -> None:
    """Write `classifier` to `path` atomically."""
    temporary_path = path.with_suffix(".tmp.npz")
    np.savez_compressed(
        temporary_path,
        features=np.array("\n".join(classifier.feature_indices).encode()),
        weights=classifier.weights.astype(np.float16),
    )
    temporary_path.replace(path)


@cache
def load_classifier(path: Path = WEIGHTS_PATH) -> Classifier:
    with np.load(path, allow_pickle=False) as arrays:
        features = arrays["features"].item().decode().split("\n")
        weights = arrays["weights"].astype(np.float32)
    return Classifier({feature: index for index, feature in enumerate(features)}, weights)
