"""The weights files, one per network: NumPy arrays, with the embeddings quantized to 8 bits."""

from dataclasses import dataclass
from pathlib import Path
from typing import NamedTuple

import numpy as np
from numpy.typing import NDArray

FloatArray = NDArray[np.float32]

WEIGHTS_DIRECTORY = Path(__file__).parent / "data"
NETWORK_COUNT = 3
INT8_MAX = 127


class LayerWeights(NamedTuple):
    """The parameters after the embeddings. Each matrix maps its first axis to its last.

    The LSTM's arrays have one more leading axis, the direction. Their last axis holds the
    candidate cell, then the input, forget and output gates.
    """

    lstm_input: FloatArray
    lstm_recurrent: FloatArray
    lstm_bias: FloatArray
    # The last axis holds the queries, keys and values of each head.
    attention_input: FloatArray
    attention_input_bias: FloatArray
    # One row per head, indexed by the distance between two words.
    attention_distances: FloatArray
    attention_output: FloatArray
    attention_output_bias: FloatArray
    pooling: FloatArray
    hidden: FloatArray
    hidden_bias: FloatArray
    output: FloatArray
    output_bias: FloatArray


@dataclass(frozen=True, slots=True)
class Weights:
    """`feature_indices` gives each feature's row of `embeddings`."""

    lexicon_checksum: str
    feature_indices: dict[str, int]
    embeddings: FloatArray
    layers: LayerWeights


def list_weights_paths(directory: Path) -> list[Path]:
    return [directory / f"weights_{index}.npz" for index in range(NETWORK_COUNT)]


def read_weights(path: Path) -> Weights:
    with np.load(path) as arrays:
        features = arrays["features"].tobytes().decode().split("\n")
        return Weights(
            lexicon_checksum=str(arrays["lexicon_checksum"]),
            feature_indices={feature: index for index, feature in enumerate(features)},
            embeddings=arrays["embeddings"] * arrays["embedding_scales"],
            layers=LayerWeights(
                **{name: arrays[name].astype(np.float32) for name in LayerWeights._fields}
            ),
        )


def quantize_embeddings(embeddings: FloatArray) -> tuple[NDArray[np.int8], FloatArray]:
    """Return 8-bit values, and the scale by which each row is multiplied to restore it."""
    scales = np.abs(embeddings).max(axis=-1, keepdims=True).clip(min=1e-6) / INT8_MAX
    return np.round(embeddings / scales).astype(np.int8), scales


def write_weights(weights: Weights, path: Path) -> None:
    embeddings, scales = quantize_embeddings(weights.embeddings)
    with path.open("wb") as file:
        np.savez_compressed(
            file,
            lexicon_checksum=weights.lexicon_checksum,
            features=np.frombuffer("\n".join(weights.feature_indices).encode(), dtype=np.uint8),
            embeddings=embeddings,
            embedding_scales=scales,
            **{name: array.astype(np.float16) for name, array in weights.layers._asdict().items()},
        )
