"""Chooses the features that get an embedding, and reads their pretrained word vectors."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass
from pathlib import Path

import numpy as np

from app.scoring.model.weights import FloatArray
from app.scoring.training.samples import Sample

UNKNOWN_FEATURE = "<unknown>"
VECTOR_WIDTH = 300
MIN_TRAINED_COUNT = 5
# Frequent English words are kept too, so that a word absent from training has a meaning.
GENERAL_WORD_COUNT = 22_000


@dataclass(frozen=True, slots=True)
class Vocabulary:
    """The first `trained_count` features have an embedding of their own, besides their vector."""

    indices: dict[str, int]
    trained_count: int
    vectors: FloatArray


def read_word_vectors(model_directory: Path) -> dict[str, FloatArray]:
    """Return the vectors of the spaCy model in `model_directory`, the most frequent word first."""
    from spacy.vocab import Vocab

    vocab = Vocab().from_disk(model_directory / "vocab")
    vectors: dict[str, FloatArray] = {}
    for key, row in sorted(vocab.vectors.key2row.items(), key=lambda item: item[1]):
        word = vocab.strings[key]
        if word.isalpha() and (word.islower() or word.lower() not in vectors):
            vectors[word.lower()] = vocab.vectors.data[row]
    return vectors


def build_vocabulary(samples: Sequence[Sample], word_vectors: dict[str, FloatArray]) -> Vocabulary:
    counts = Counter(feature for sample in samples for word in sample.features for feature in word)
    trained = [
        UNKNOWN_FEATURE,
        *(name for name, count in counts.items() if count >= MIN_TRAINED_COUNT),
    ]
    rare_words = [word for word in counts if word in word_vectors]
    features = list(
        dict.fromkeys([*trained, *rare_words, *list(word_vectors)[:GENERAL_WORD_COUNT]])
    )
    zero_vector = np.zeros(VECTOR_WIDTH, dtype=np.float32)
    return Vocabulary(
        indices={feature: index for index, feature in enumerate(features)},
        trained_count=len(trained),
        vectors=np.stack([word_vectors.get(feature, zero_vector) for feature in features]),
    )
