"""Builds the pair network's input arrays, for grouping and for training alike."""

from collections.abc import Mapping
from typing import NamedTuple

import numpy as np
from numpy.typing import NDArray

from app.domain.events.index import Neighbors, Report
from app.domain.events.pair_features import list_pair_features
from app.domain.events.tokens import NUMBER_WORD, list_tokens
from app.domain.events.word_context import WordContext
from app.domain.events.word_statistics import WordStatistics
from app.scoring.model.weights import FloatArray

PADDING_INDEX = 0
UNKNOWN_INDEX = 1
# The columns of `PairInputs.token_features`.
TOKEN_FEATURE_COUNT = 3
RARITY_COLUMN, NAME_COLUMN, COUNT_COLUMN = range(TOKEN_FEATURE_COUNT)


class PairInputs(NamedTuple):
    """The first axis is the pair. The token arrays' next axes are the title and the token.

    Title 0 is the new report's, and title 1 the earlier report's.
    """

    features: FloatArray
    word_indexes: NDArray[np.int32]
    # Equal for the tokens of a pair that have one stem, and 0 for a token without a stem.
    stem_ids: NDArray[np.int32]
    # The stem's rarity, whether it is a name, and the logarithm of its count among the candidates.
    token_features: FloatArray


def build_pair_inputs(
    report: Report,
    neighbors: Neighbors,
    statistics: WordStatistics,
    word_indexes: Mapping[str, int],
) -> PairInputs:
    """Return the inputs for `report` with each of `neighbors.nearest`, which must not be empty."""
    context = WordContext(report, neighbors, statistics)
    titles = [list_tokens(row.title) for row in (report, *neighbors.nearest)]
    tokens = list(dict.fromkeys(token for title in titles for token in title))
    stem_ids = {"": 0}
    # One row for each distinct token, after a row of zeros for the padding.
    table = np.array(
        [(PADDING_INDEX, 0, 0, 0, 0)]
        + [
            (
                word_indexes.get(word, UNKNOWN_INDEX),
                stem_ids.setdefault(stem, len(stem_ids)),
                statistics.get_rarity(stem) if stem else 0,
                bool(stem) and word != NUMBER_WORD and statistics.is_name(stem),
                context.counts[stem],
            )
            for word, stem in tokens
        ],
        dtype=np.float32,
    )
    table[:, -1] = np.log1p(table[:, -1])
    row_indexes = {token: index for index, token in enumerate(tokens, start=1)}
    title_rows = np.zeros((len(titles), max(1, *map(len, titles))), dtype=np.intp)
    for rows, title in zip(title_rows, titles, strict=True):
        rows[: len(title)] = [row_indexes[token] for token in title]
    values = table[title_rows[[[0, index] for index in range(1, len(titles))]]]
    features = list_pair_features(report, neighbors.nearest, context, statistics)
    return PairInputs(
        features=np.array(features, dtype=np.float32),
        word_indexes=values[..., 0].astype(np.int32),
        stem_ids=values[..., 1].astype(np.int32),
        token_features=values[..., 2:],
    )
