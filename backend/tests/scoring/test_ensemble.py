import pytest

from app.scoring.model.ensemble import Ensemble
from app.scoring.model.prediction import Genre, Mark, Prediction


class FixedNetwork:
    """Gives each row, which is a name here, a fixed probability of a rise; the rest is a fall."""

    def __init__(self, **rise_probabilities):
        self.rise_probabilities = rise_probabilities

    def predict(self, rows):
        return [create_prediction(self.rise_probabilities[row]) for row in rows]


def create_prediction(rise_probability):
    marks = {Mark.CLEAR_RISE: rise_probability, Mark.CLEAR_FALL: 1 - rise_probability}
    return Prediction(dict.fromkeys(Mark, 0) | marks, dict.fromkeys(Genre, 1 / 3), 0, [1])


def predict_rises(networks, rows):
    return [prediction.sum_probability(1) for prediction in Ensemble(networks).predict(rows)]


def test_sure_prediction_is_the_first_networks():
    networks = [FixedNetwork(gold=0.95), FixedNetwork(gold=0.1)]

    assert predict_rises(networks, ["gold"]) == [0.95]


def test_unsure_prediction_is_the_mean_of_all_networks():
    networks = [FixedNetwork(gold=0.95, oil=0.6), FixedNetwork(oil=0.2), FixedNetwork(oil=0.1)]

    assert predict_rises(networks, ["gold", "oil"]) == pytest.approx([0.95, 0.3])
