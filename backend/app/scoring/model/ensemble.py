"""Averages several networks where the first one alone is unsure."""

from collections.abc import Sequence
from dataclasses import dataclass
from functools import cache
from pathlib import Path

from threadpoolctl import threadpool_limits

from app.scoring.model.features import WordFeatures
from app.scoring.model.network import Network
from app.scoring.model.prediction import Prediction, average_predictions
from app.scoring.model.weights import WEIGHTS_DIRECTORY, list_weights_paths, read_weights

# A prediction is sure when one direction, or having none, has this probability. About a fifth
# are not, and averaging those gains nearly as much on the validation split as averaging all.
MIN_SURE_DIRECTION_PROBABILITY = 0.75
MIN_SURE_NEUTRAL_PROBABILITY = 0.65


@dataclass(frozen=True, slots=True)
class Ensemble:
    """Networks that differ only in their training seed."""

    networks: list[Network]

    def predict(self, rows: Sequence[Sequence[WordFeatures]]) -> list[Prediction]:
        """Return one prediction for each of `rows`, which must be equally long."""
        first_network, *other_networks = self.networks
        predictions = first_network.predict(rows)
        unsure_indices = [index for index, item in enumerate(predictions) if not _is_sure(item)]
        if unsure_indices:
            unsure_rows = [rows[index] for index in unsure_indices]
            other_results = [network.predict(unsure_rows) for network in other_networks]
            for index, *others in zip(unsure_indices, *other_results, strict=True):
                predictions[index] = average_predictions([predictions[index], *others])
        return predictions


@cache
def load_ensemble(directory: Path = WEIGHTS_DIRECTORY) -> Ensemble:
    # The matrices are too small to gain from threads, and one thread sums in a fixed order.
    threadpool_limits(limits=1, user_api="blas")
    return Ensemble([Network(read_weights(path)) for path in list_weights_paths(directory)])


def _is_sure(prediction: Prediction) -> bool:
    rise, fall = prediction.sum_probability(1), prediction.sum_probability(-1)
    return (
        max(rise, fall) >= MIN_SURE_DIRECTION_PROBABILITY
        or 1 - rise - fall >= MIN_SURE_NEUTRAL_PROBABILITY
    )
