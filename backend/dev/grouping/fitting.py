"""Fits a `Network` to examples with scikit-learn."""

import warnings
from collections.abc import Sequence
from typing import NamedTuple

import numpy as np
from numpy.typing import NDArray
from sklearn.exceptions import ConvergenceWarning
from sklearn.neural_network import MLPClassifier
from sklearn.preprocessing import StandardScaler

from app.domain.events.grouping_model import Network

# The members differ in their seeds, and their logits are averaged.
MEMBER_COUNT = 4
HIDDEN_UNIT_COUNT = 64
BATCH_SIZE = 512
LEARNING_RATE = 0.001


class Hyperparameters(NamedTuple):
    epoch_count: int
    l2_penalty: float


class Example(NamedTuple):
    features: list[float]
    # The expected output, from 0 to 1.
    target: float
    weight: float


def fit_network(examples: Sequence[Example], settings: Hyperparameters) -> Network:
    features = np.array([example.features for example in examples], dtype=np.float64)
    targets = np.array([example.target for example in examples])
    scaler = StandardScaler().fit(features)
    # A classifier takes no fractional target, so such an example is in both classes, weighted.
    weights = np.concatenate([targets, 1 - targets]) * np.tile([row.weight for row in examples], 2)
    is_used = weights > 0
    inputs = np.tile(scaler.transform(features), (2, 1))[is_used]
    classes = np.repeat([1, 0], len(examples))[is_used]
    members = [
        _fit_member(inputs, classes, weights[is_used], settings, seed)
        for seed in range(MEMBER_COUNT)
    ]
    # The members side by side are one wider network, whose first layer absorbs the scaler.
    hidden_weights = np.hstack([member.coefs_[0] for member in members]) / scaler.scale_[:, None]
    hidden_biases = np.concatenate([member.intercepts_[0] for member in members])
    output_weights = np.concatenate([member.coefs_[1][:, 0] for member in members])
    return Network(
        hidden_weights=hidden_weights,
        hidden_biases=hidden_biases - scaler.mean_ @ hidden_weights,
        output_weights=output_weights / MEMBER_COUNT,
        output_bias=np.mean([member.intercepts_[1] for member in members], axis=0),
    )


def _fit_member(
    inputs: NDArray[np.float64],
    classes: NDArray[np.int_],
    weights: NDArray[np.float64],
    settings: Hyperparameters,
    seed: int,
) -> MLPClassifier:
    member = MLPClassifier(
        [HIDDEN_UNIT_COUNT],
        alpha=settings.l2_penalty,
        batch_size=BATCH_SIZE,
        learning_rate_init=LEARNING_RATE,
        max_iter=settings.epoch_count,
        random_state=seed,
    )
    # Training stops before convergence on purpose, to limit overfitting.
    with warnings.catch_warnings(action="ignore", category=ConvergenceWarning):
        return member.fit(inputs, classes, sample_weight=weights)
