"""Reads the event labels, which refer to headlines by id.

A pass read all headlines of a day, and data/events.csv has a row for each event in which it found
two or more. It therefore labels every pair of that day. Some days have two independent passes.
"""

from collections import defaultdict
from statistics import fmean

from dev.grouping.corpus import DATA_DIRECTORY, RecordedHeadline, read_rows

UNCERTAIN_PROBABILITY = 0.5


class LabellingPass:
    """One pass over one day. An event is known by its row's index."""

    def __init__(self) -> None:
        self.events: dict[str, set[int]] = defaultdict(set)
        self.possible_events: dict[str, set[int]] = defaultdict(set)

    def get_probability(self, first_id: str, second_id: str) -> float:
        if self.events[first_id] & self.events[second_id]:
            return 1
        is_possible = self.possible_events[first_id] & self.possible_events[second_id]
        return UNCERTAIN_PROBABILITY if is_possible else 0


class EventLabels:
    def __init__(self) -> None:
        self._passes_by_day: dict[str, dict[str, LabellingPass]] = defaultdict(dict)
        for index, row in enumerate(read_rows(DATA_DIRECTORY / "events.csv")):
            labelling = self._passes_by_day[row["day"]].setdefault(row["pass"], LabellingPass())
            for headline_id in row["ids"].split():
                labelling.events[headline_id].add(index)
            for headline_id in [*row["ids"].split(), *row["uncertain_ids"].split()]:
                labelling.possible_events[headline_id].add(index)

    def get_probability(self, first: RecordedHeadline, second: RecordedHeadline) -> float | None:
        """Return the probability that two headlines report one event; None if not labelled."""
        passes = self._passes_by_day[first.day].values()
        if first.day != second.day or not passes:
            return None
        return fmean(labelling.get_probability(first.id, second.id) for labelling in passes)
