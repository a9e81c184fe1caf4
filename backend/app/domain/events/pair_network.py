"""Runs the pair network with NumPy. `dev/grouping/network.py` defines the same one in PyTorch.

It aligns each token with the other title's, compares the two, and pools the comparisons.
"""

from typing import NamedTuple

import numpy as np

from app.domain.events.pair_inputs import (
    COUNT_COLUMN,
    PADDING_INDEX,
    RARITY_COLUMN,
    PairInputs,
)
from app.scoring.model.weights import FloatArray

# Keeps the sum of a title's comparisons near the scale of their maximum.
SUM_DIVISOR = 8


class PairNetwork(NamedTuple):
    """The last row of each matrix from `token_input` on is its layer's bias."""

    embeddings: FloatArray
    positions: FloatArray
    # The weights of an equal stem and of the embeddings' cosine, and the logit of no alignment.
    alignment: FloatArray
    token_input: FloatArray
    convolution: FloatArray
    comparison: FloatArray
    feature_input: FloatArray
    hidden: FloatArray
    output: FloatArray

    def calculate_logits(self, inputs: PairInputs) -> FloatArray:
        """Return the log odds that each pair is one event."""
        comparisons = self._compare_tokens(inputs)
        pooled = np.concatenate([comparisons.max(axis=2), comparisons.sum(axis=2) / SUM_DIVISOR], 2)
        features = _apply_relu_layer(inputs.features, self.feature_input)
        joint = np.concatenate([features, pooled.reshape(len(features), -1)], axis=1)
        return _apply_layer(_apply_relu_layer(joint, self.hidden), self.output)[:, 0]

    def _compare_tokens(self, inputs: PairInputs) -> FloatArray:
        """Return an array of shape (pair, title, token, width). `[:, ::-1]` swaps the titles."""
        mask = (inputs.word_indexes != PADDING_INDEX)[..., None]
        other_mask = mask[:, ::-1].swapaxes(2, 3)
        embeddings = self.embeddings[inputs.word_indexes]
        states = self._encode_tokens(embeddings, inputs.token_features, mask.astype(np.float32))
        units = embeddings / (np.linalg.norm(embeddings, axis=3, keepdims=True) + 1e-6)
        cosines = (units @ units[:, ::-1].swapaxes(2, 3)) * other_mask
        stem_ids = inputs.stem_ids[..., None]
        matches = (stem_ids == inputs.stem_ids[:, ::-1, None]) & (stem_ids > 0)
        match_weight, cosine_weight, unaligned_logit = self.alignment
        shares = np.exp(match_weight * matches + cosine_weight * cosines) * other_mask
        shares /= shares.sum(axis=3, keepdims=True) + np.exp(unaligned_logit)
        aligned = shares @ states[:, ::-1]
        is_matched = matches.any(axis=3)
        rarities = inputs.token_features[..., RARITY_COLUMN]
        counts = inputs.token_features[..., COUNT_COLUMN]
        scalars = [
            is_matched,
            cosines.max(axis=3).clip(min=0),
            rarities * is_matched,
            rarities * ~is_matched,
            counts * is_matched,
        ]
        parts = [states, aligned, states * aligned, np.stack(scalars, axis=3)]
        return np.where(mask, _apply_relu_layer(np.concatenate(parts, axis=3), self.comparison), 0)

    def _encode_tokens(
        self, embeddings: FloatArray, token_features: FloatArray, mask: FloatArray
    ) -> FloatArray:
        """Add each token's features and position, and a convolution over three tokens."""
        positions = self.positions[: embeddings.shape[2]]
        states = (embeddings + positions + _apply_layer(token_features, self.token_input)) * mask
        padding = np.zeros_like(states[:, :, :1])
        padded = np.concatenate([padding, states, padding], axis=2)
        windows = np.concatenate([padded[:, :, :-2], states, padded[:, :, 2:]], axis=3)
        return (states + _apply_relu_layer(windows, self.convolution)) * mask


def _apply_layer(inputs: FloatArray, weights: FloatArray) -> FloatArray:
    # One product of two matrices is faster than a stack of small ones.
    outputs: FloatArray = inputs.reshape(-1, inputs.shape[-1]) @ weights[:-1] + weights[-1]
    return outputs.reshape(*inputs.shape[:-1], -1)


def _apply_relu_layer(inputs: FloatArray, weights: FloatArray) -> FloatArray:
    return np.maximum(_apply_layer(inputs, weights), 0)
