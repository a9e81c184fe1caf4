"""Turns labelled headlines into the comparisons that grouping would make among them."""

from collections.abc import Callable, Iterator, Mapping, Sequence
from itertools import groupby
from typing import Any, NamedTuple
from uuid import uuid4

import numpy as np
from numpy.typing import NDArray

from app.domain.events.index import (
    MAX_EVENT_DURATION,
    Group,
    Neighbors,
    Report,
    ReportIndex,
    SearchLimits,
)
from app.domain.events.pair_inputs import PairInputs, build_pair_inputs
from app.domain.events.tokens import MAX_TOKEN_COUNT
from app.domain.events.word_statistics import WordStatistics
from app.scoring.model.weights import FloatArray
from dev.grouping.corpus import RecordedHeadline

# Returns the probability that two headlines are one event, or None if that is not labelled.
LabelLookup = Callable[[RecordedHeadline, RecordedHeadline], float | None]


class Examples(NamedTuple):
    """The titles of `inputs` are padded to MAX_TOKEN_COUNT."""

    inputs: PairInputs
    targets: FloatArray


def list_examples(
    headlines: Sequence[RecordedHeadline],
    get_probability: LabelLookup,
    limits: SearchLimits,
    statistics: WordStatistics,
    word_indexes: Mapping[str, int],
) -> Iterator[Examples]:
    """Yield the labelled pairs of each headline and its nearest ones. The order is by time."""
    headlines_by_report = {_build_report(headline): headline for headline in headlines}
    for report, neighbors in _find_all_neighbors(headlines_by_report, statistics, limits):
        labels = [
            get_probability(headlines_by_report[report], headlines_by_report[other])
            for other in neighbors.nearest
        ]
        if rows := [index for index, label in enumerate(labels) if label is not None]:
            features, *token_arrays = build_pair_inputs(report, neighbors, statistics, word_indexes)
            yield Examples(
                PairInputs(features[rows], *(_pad_titles(array[rows]) for array in token_arrays)),
                np.array([labels[index] for index in rows], dtype=np.float32),
            )


def join_examples(parts: Sequence[Examples]) -> Examples:
    columns = zip(*(part.inputs for part in parts), strict=True)
    targets = np.concatenate([part.targets for part in parts])
    return Examples(PairInputs(*map(np.concatenate, columns)), targets)


def _build_report(headline: RecordedHeadline) -> Report:
    time = headline.published_at
    group = Group(uuid4(), time)
    return Report(time, headline.source, headline.stored_title, headline.profile, group)


def _find_all_neighbors(
    headlines_by_report: Mapping[Report, RecordedHeadline],
    statistics: WordStatistics,
    limits: SearchLimits,
) -> Iterator[tuple[Report, Neighbors]]:
    reports: list[Report] = []
    for _, day_reports in groupby(headlines_by_report, lambda row: headlines_by_report[row].day):
        # A new index each day keeps its lists short.
        index = ReportIndex(statistics, limits)
        for report in reports:
            if reports[-1].published_at - report.published_at < MAX_EVENT_DURATION:
                index.add_report(report)
        for report in day_reports:
            yield report, index.find_neighbors(report.profile, report.published_at)
            index.add_report(report)
            reports.append(report)


def _pad_titles(array: NDArray[Any]) -> NDArray[Any]:
    padded = np.zeros((*array.shape[:2], MAX_TOKEN_COUNT, *array.shape[3:]), dtype=array.dtype)
    padded[:, :, : array.shape[2]] = array
    return padded
