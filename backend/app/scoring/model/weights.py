"""The weights file: NumPy arrays, with the embeddings quantized to 8 bits."""

from dataclasses import dataclass
from pathlib import Path

import numpy as np
from numpy.typing import NDArray

FloatArray = NDArray[np.float32]

WEIGHTS_PATH = Path(__file__).parent / "weights.npz"
HEAD_FIELDS = ("attention", "hidden", "hidden_bias", "output", "output_bias")
LAYER_FIELDS = ("input", "recurrent", "bias")
INT8_MAX = 127


@dataclass(frozen=True, slots=True)
class LayerWeights:
    """One LSTM layer. The first axis of each array is the direction.

    The last axis holds the candidate cell, then the input, forget and output gates.
    """

    input: FloatArray
    recurrent: FloatArray
    bias: FloatArray


@dataclass(frozen=True, slots=True)
class Weights:
    """`feature_indices` gives each feature's row of `embeddings`."""

    lexicon_checksum: str
    feature_indices: dict[str, int]
    embeddings: FloatArray
    layers: list[LayerWeights]
    attention: FloatArray
    hidden: FloatArray
    hidden_bias: FloatArray
    output: FloatArray
    output_bias: FloatArray


def read_weights(path: Path) -> Weights:
    with np.load(path) as arrays:
        features = arrays["features"].tobytes().decode().split("\n")
        layers = [
            LayerWeights(*(arrays[f"{name}_{index}"].astype(np.float32) for name in LAYER_FIELDS))
            for index in range(int(arrays["layer_count"]))
        ]
        return Weights(
            lexicon_checksum=str(arrays["lexicon_checksum"]),
            feature_indices={feature: index for index, feature in enumerate(features)},
            embeddings=arrays["embeddings"] * arrays["embedding_scales"],
            layers=layers,
            **{name: arrays[name].astype(np.float32) for name in HEAD_FIELDS},
        )


def write_weights(weights: Weights, path: Path) -> None:
    scales = np.abs(weights.embeddings).max(axis=1, keepdims=True).clip(min=1e-6) / INT8_MAX
    arrays = {name: getattr(weights, name).astype(np.float16) for name in HEAD_FIELDS}
    for index, layer in enumerate(weights.layers):
        arrays |= {
            f"{name}_{index}": getattr(layer, name).astype(np.float16) for name in LAYER_FIELDS
        }
    with path.open("wb") as file:
        np.savez_compressed(
            file,
            lexicon_checksum=weights.lexicon_checksum,
            features=np.frombuffer("\n".join(weights.feature_indices).encode(), dtype=np.uint8),
            embeddings=np.round(weights.embeddings / scales).astype(np.int8),
            embedding_scales=scales,
            layer_count=len(weights.layers),
            **arrays,
        )
