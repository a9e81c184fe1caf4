"""Runs the trained network with NumPy. `training/network.py` defines the same one in PyTorch."""

from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np

from app.scoring.model.features import MAX_WORD_COUNT, WordFeatures
from app.scoring.model.prediction import Prediction, create_prediction
from app.scoring.model.weights import FloatArray, LayerWeights, Weights

HALF = np.float32(0.5)
# For each pair of words, their signed distance as an index of `attention_distances`.
DISTANCE_INDICES = np.subtract.outer(range(MAX_WORD_COUNT), range(MAX_WORD_COUNT)) + MAX_WORD_COUNT


@dataclass(frozen=True, slots=True)
class Network:
    """A bidirectional LSTM and self-attention over one row of words per subject, then pooling."""

    weights: Weights

    def predict(self, rows: Sequence[Sequence[WordFeatures]]) -> list[Prediction]:
        """Return one prediction for each of `rows`, which must be equally long."""
        layers = self.weights.layers
        states = _run_both_directions(self._embed_words(rows), layers)
        states += _attend_words(states, layers)
        word_shares = _apply_softmax(states @ layers.pooling)
        pooled = np.concatenate([states.max(axis=1), (word_shares[:, None] @ states)[:, 0]], axis=1)
        hidden = np.maximum(pooled @ layers.hidden + layers.hidden_bias, 0)
        logits = hidden @ layers.output + layers.output_bias
        return [
            create_prediction(row_logits, row_shares)
            for row_logits, row_shares in zip(logits.tolist(), word_shares.tolist(), strict=True)
        ]

    def _embed_words(self, rows: Sequence[Sequence[WordFeatures]]) -> FloatArray:
        """Return an array of shape (word, row, width). An unknown feature has index 0."""
        indices = self.weights.feature_indices
        features = [indices.get(feature, 0) for row in rows for word in row for feature in word]
        shape = (len(rows), len(rows[0]), len(WordFeatures._fields))
        embeddings: FloatArray = self.weights.embeddings[np.reshape(features, shape).T].sum(axis=0)
        return embeddings


def _run_both_directions(embeddings: FloatArray, layers: LayerWeights) -> FloatArray:
    """Map `embeddings` of shape (word, row, width) to shape (row, word, 2 × units)."""
    word_count, row_count, width = embeddings.shape
    projected = embeddings.reshape(-1, width) @ layers.lstm_input + layers.lstm_bias
    forward, backward = projected.reshape(2, word_count, row_count, -1)
    outputs = _run_lstm(np.stack([forward, backward[::-1]], axis=1), layers.lstm_recurrent)
    return np.concatenate([outputs[:, 0], outputs[::-1, 1]], axis=-1).swapaxes(0, 1)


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


def _attend_words(states: FloatArray, layers: LayerWeights) -> FloatArray:
    """Return the output of self-attention over `states` of shape (row, word, width)."""
    row_count, word_count, _ = states.shape
    head_count = len(layers.attention_distances)
    projected = states @ layers.attention_input + layers.attention_input_bias
    by_head = projected.reshape(row_count, word_count, 3, head_count, -1)
    queries, keys, values = by_head.transpose(2, 0, 3, 1, 4)
    logits = queries @ keys.swapaxes(-1, -2) / queries.shape[-1] ** 0.5
    logits += layers.attention_distances[:, DISTANCE_INDICES[:word_count, :word_count]]
    attended = (_apply_softmax(logits) @ values).swapaxes(1, 2).reshape(row_count, word_count, -1)
    outputs: FloatArray = attended @ layers.attention_output + layers.attention_output_bias
    return outputs


def _apply_softmax(logits: FloatArray) -> FloatArray:
    exponentials = np.exp(logits - logits.max(axis=-1, keepdims=True))
    probabilities: FloatArray = exponentials / exponentials.sum(axis=-1, keepdims=True)
    return probabilities
