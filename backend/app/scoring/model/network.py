"""Runs the trained network with NumPy. `training/network.py` defines the same one in PyTorch."""

from collections.abc import Sequence
from dataclasses import dataclass
from functools import cache
from pathlib import Path

import numpy as np
from threadpoolctl import threadpool_limits

from app.scoring.model.features import WordFeatures
from app.scoring.model.prediction import Prediction, create_prediction
from app.scoring.model.weights import WEIGHTS_PATH, FloatArray, LayerWeights, Weights, read_weights

HALF = np.float32(0.5)


@dataclass(frozen=True, slots=True)
class Network:
    """Bidirectional LSTM layers over one row of words per subject, pooled into one prediction."""

    weights: Weights

    def predict(self, rows: Sequence[Sequence[WordFeatures]]) -> list[Prediction]:
        """Return one prediction for each of `rows`, which must be equally long."""
        weights = self.weights
        states = self._embed_words(rows)
        for layer in weights.layers:
            states = _run_layer(states, layer)
        attention = _apply_softmax(states @ weights.attention)
        pooled = np.concatenate(
            [states.max(axis=0), (attention[..., None] * states).sum(axis=0)], 1
        )
        hidden = np.maximum(pooled @ weights.hidden + weights.hidden_bias, 0)
        logits = hidden @ weights.output + weights.output_bias
        return [
            create_prediction(row_logits, row_attention)
            for row_logits, row_attention in zip(logits.tolist(), attention.T.tolist(), strict=True)
        ]

    def _embed_words(self, rows: Sequence[Sequence[WordFeatures]]) -> FloatArray:
        """Return an array of shape (word, row, width). An unknown feature has index 0."""
        indices = self.weights.feature_indices
        features = [indices.get(feature, 0) for row in rows for word in row for feature in word]
        shape = (len(rows), len(rows[0]), len(WordFeatures._fields))
        embeddings: FloatArray = self.weights.embeddings[np.reshape(features, shape).T].sum(axis=0)
        return embeddings


@cache
def load_network(path: Path = WEIGHTS_PATH) -> Network:
    # The matrices are too small to gain from threads, and one thread sums in a fixed order.
    threadpool_limits(limits=1, user_api="blas")
    return Network(read_weights(path))


def _run_layer(states: FloatArray, layer: LayerWeights) -> FloatArray:
    """Map `states` of shape (word, row, width) to shape (word, row, 2 × units)."""
    word_count, row_count, width = states.shape
    projected = states.reshape(-1, width) @ layer.input + layer.bias
    forward, backward = projected.reshape(2, word_count, row_count, -1)
    outputs = _run_lstm(np.stack([forward, backward[::-1]], axis=1), layer.recurrent)
    return np.concatenate([outputs[:, 0], outputs[::-1, 1]], axis=-1)


def _run_lstm(inputs: FloatArray, recurrent: FloatArray) -> FloatArray:
    """Run both directions at once over `inputs` of shape (word, direction, row, 4 × units).

    The loop writes into arrays that it allocates once, since allocation would dominate its time.
    """
    outputs = np.empty((*inputs.shape[:-1], recurrent.shape[1]), dtype=np.float32)
    state, cell = np.zeros((2, *outputs.shape[1:]), dtype=np.float32)
    sums = np.empty_like(inputs[0])
    sums_by_gate = np.moveaxis(sums.reshape(*state.shape[:-1], 4, -1), -2, 0)
    activations = np.empty(sums_by_gate.shape, dtype=np.float32)
    candidate, input_gate, forget_gate, output_gate = activations
    gates = activations[1:]
    for step_input, output in zip(inputs, outputs, strict=True):
        np.matmul(state, recurrent, out=sums)
        sums += step_input
        np.tanh(sums_by_gate, out=activations)
        # The gates' weights are stored halved, since sigmoid(x) = (tanh(x / 2) + 1) / 2.
        gates *= HALF
        gates += HALF
        candidate *= input_gate
        cell *= forget_gate
        cell += candidate
        state = np.tanh(cell, out=output)
        state *= output_gate
    return outputs


def _apply_softmax(logits: FloatArray) -> FloatArray:
    exponentials = np.exp(logits - logits.max(axis=0))
    probabilities: FloatArray = exponentials / exponentials.sum(axis=0)
    return probabilities
