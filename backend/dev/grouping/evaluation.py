"""Measures a replay's events on labelled pairs of headlines."""

import json
from collections import defaultdict
from collections.abc import Iterable, Iterator, Sequence
from datetime import timedelta
from itertools import combinations, groupby
from pathlib import Path
from typing import NamedTuple

from app.domain.events.profiles import Facet
from app.scoring.types import Direction
from dev.grouping.corpus import LabelledPair, RecordedHeadline
from dev.grouping.labels import UNCERTAIN_PROBABILITY, EventLabels

MAX_SIMILAR_GAP = timedelta(hours=6)
MIN_SIMILAR_WORD_SHARE = 0.2


class PairCounts(NamedTuple):
    merged_count: int
    same_event_count: int
    # Both merged and one event.
    correct_count: int


def read_event_indexes(events_file: Path) -> dict[str, set[int]]:
    """Return the line indexes of the events that have each title."""
    event_indexes: dict[str, set[int]] = defaultdict(set)
    for index, line in enumerate(events_file.read_text(encoding="utf-8").splitlines()):
        for title in json.loads(line)["titles"]:
            event_indexes[title].add(index)
    return event_indexes


def list_day_pairs(
    headlines: Sequence[RecordedHeadline], labels: EventLabels
) -> Iterator[LabelledPair]:
    """Yield every pair within a day, except those that the labels leave uncertain."""
    for _, day_headlines in groupby(headlines, key=lambda headline: headline.day):
        for first, second in combinations(day_headlines, 2):
            probability = labels.get_probability(first, second)
            if probability is not None and probability != UNCERTAIN_PROBABILITY:
                yield LabelledPair(first, second, probability > UNCERTAIN_PROBABILITY)


def is_similar_pair(pair: LabelledPair) -> bool:
    """Whether the headlines are close in time and wording, and one has a direction."""
    first, second = pair.first, pair.second
    first_words, second_words = first.profile[Facet.WORD], second.profile[Facet.WORD]
    word_share = len(first_words & second_words) / (len(first_words | second_words) or 1)
    return (
        word_share >= MIN_SIMILAR_WORD_SHARE
        and abs(second.published_at - first.published_at) <= MAX_SIMILAR_GAP
        and any(score.direction != Direction.NEUTRAL for score in [*first.scores, *second.scores])
    )


def count_pairs(pairs: Iterable[LabelledPair], event_indexes: dict[str, set[int]]) -> PairCounts:
    merged_count = same_event_count = correct_count = 0
    for first, second, is_same_event in pairs:
        is_merged = bool(event_indexes[first.stored_title] & event_indexes[second.stored_title])
        merged_count += is_merged
        same_event_count += is_same_event
        correct_count += is_merged and is_same_event
    return PairCounts(merged_count, same_event_count, correct_count)
