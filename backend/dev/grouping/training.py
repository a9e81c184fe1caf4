"""Fits the pair model to the comparisons that grouping makes among labelled headlines."""

import warnings
from collections.abc import Sequence
from datetime import datetime
from typing import NamedTuple
from uuid import uuid4

import numpy as np
from numpy.typing import NDArray
from sklearn.exceptions import ConvergenceWarning
from sklearn.neural_network import MLPClassifier
from sklearn.preprocessing import StandardScaler

from app.domain.events.features import calculate_features, describe_report
from app.domain.events.index import Group, Report, ReportIndex
from app.domain.events.pair_model import PairModel
from app.domain.events.word_statistics import WordStatistics
from dev.grouping.corpus import RecordedHeadline
from dev.grouping.labels import TrainingLabels

# The networks differ in their seeds, and their logits are averaged.
NETWORK_COUNT = 8
HIDDEN_UNIT_COUNT = 32
EPOCH_COUNT = 15
BATCH_SIZE = 512
LEARNING_RATE = 0.003
L2_PENALTY = 1.0
# A singly labelled pair stands for the unlabelled ones around it.
SINGLE_PAIR_WEIGHT = 5


class Example(NamedTuple):
    published_at: datetime
    features: list[float]
    # The probability that the pair is one event: 0, 0.5 or 1.
    target: float
    weight: float


def list_examples(
    headlines: Sequence[RecordedHeadline], labels: TrainingLabels, statistics: WordStatistics
) -> list[Example]:
    """Return the labelled pairs of a headline and its nearest reports. The order is by time."""
    examples = []
    ids_by_report: dict[Report, str] = {}
    index = ReportIndex(statistics)
    for headline in headlines:
        profile, time = headline.profile, headline.published_at
        new = describe_report(profile, statistics)
        for report in index.select_nearest(profile, time, index.list_candidates(profile, time)):
            pair = ids_by_report[report], headline.id
            if (target := labels.get_probability(*pair)) is not None:
                earlier = describe_report(report.profile, statistics)
                features = calculate_features(new, earlier, time - report.published_at, statistics)
                weight = SINGLE_PAIR_WEIGHT if pair in labels.pair_probabilities else 1
                examples.append(Example(time, features, target, weight))
        report = Report(time, profile, Group(uuid4(), time))
        ids_by_report[report] = headline.id
        index.add_report(report)
    return examples


def fit_pair_model(examples: Sequence[Example], statistics: WordStatistics) -> PairModel:
    features = np.array([example.features for example in examples], dtype=np.float64)
    targets = np.array([example.target for example in examples])
    scaler = StandardScaler().fit(features)
    # A classifier takes no fractional target, so such an example is in both classes, weighted.
    weights = np.concatenate([targets, 1 - targets]) * np.tile([row.weight for row in examples], 2)
    is_used = weights > 0
    inputs = np.tile(scaler.transform(features), (2, 1))[is_used]
    classes = np.repeat([1, 0], len(examples))[is_used]
    networks = [
        _fit_network(inputs, classes, weights[is_used], seed) for seed in range(NETWORK_COUNT)
    ]
    # The networks side by side are one wider network, whose first layer absorbs the scaler.
    hidden_weights = np.hstack([network.coefs_[0] for network in networks]) / scaler.scale_[:, None]
    hidden_biases = np.concatenate([network.intercepts_[0] for network in networks])
    output_weights = np.concatenate([network.coefs_[1][:, 0] for network in networks])
    return PairModel(
        statistics=statistics,
        hidden_weights=hidden_weights,
        hidden_biases=hidden_biases - scaler.mean_ @ hidden_weights,
        output_weights=output_weights / NETWORK_COUNT,
        output_bias=float(np.mean([network.intercepts_[1] for network in networks])),
    )


def _fit_network(
    inputs: NDArray[np.float64], classes: NDArray[np.int_], weights: NDArray[np.float64], seed: int
) -> MLPClassifier:
    network = MLPClassifier(
        [HIDDEN_UNIT_COUNT],
        alpha=L2_PENALTY,
        batch_size=BATCH_SIZE,
        learning_rate_init=LEARNING_RATE,
        max_iter=EPOCH_COUNT,
        random_state=seed,
    )
    # Training stops before convergence on purpose, to limit overfitting.
    with warnings.catch_warnings(action="ignore", category=ConvergenceWarning):
        return network.fit(inputs, classes, sample_weight=weights)
