"""Chooses the words that get an embedding."""

from collections import Counter
from collections.abc import Iterable

import numpy as np

from app.domain.events.tokens import list_tokens
from app.scoring.model.weights import FloatArray
from app.scoring.training.vocabulary import VECTOR_WIDTH, Vocabulary

# At PADDING_INDEX and UNKNOWN_INDEX.
RESERVED_WORDS = ("<padding>", "<unknown>")
MIN_TRAINED_COUNT = 30
MIN_WORD_COUNT = 2
GENERAL_WORD_COUNT = 15_000
VECTOR_LENGTH = 8


def build_vocabulary(titles: Iterable[str], word_vectors: dict[str, FloatArray]) -> Vocabulary:
    """Return the vocabulary, with vectors that are centred and equally long."""
    counts = Counter(token.word for title in titles for token in list_tokens(title))
    trained_words = [word for word, count in counts.items() if count >= MIN_TRAINED_COUNT]
    other_words = [
        word
        for index, word in enumerate(word_vectors)
        if index < GENERAL_WORD_COUNT or counts[word] >= MIN_WORD_COUNT
    ]
    words = list(dict.fromkeys([*RESERVED_WORDS, *trained_words, *other_words]))
    mean_vector = np.mean([word_vectors[word] for word in other_words], axis=0)
    vectors = np.zeros((len(words), VECTOR_WIDTH), dtype=np.float32)
    for vector, word in zip(vectors, words, strict=True):
        if word in word_vectors:
            centred_vector = word_vectors[word] - mean_vector
            vector += VECTOR_LENGTH * centred_vector / np.linalg.norm(centred_vector)
    return Vocabulary(
        indices={word: index for index, word in enumerate(words)},
        trained_count=len(RESERVED_WORDS) + len(trained_words),
        vectors=vectors,
    )
