"""Reads the training labels, which refer to headlines by id.

training_events.csv gives the events of headlines that were labelled a whole day at a time, and so
labels every pair of them. training_pairs.csv labels single pairs that an earlier model matched.
"""

from dataclasses import dataclass

from dev.grouping.corpus import DATA_DIRECTORY, read_rows

UNCERTAIN_PROBABILITY = 0.5


@dataclass(frozen=True)
class TrainingLabels:
    # By headline id: the events that it reports, and those together with any that it may report.
    events: dict[str, set[str]]
    possible_events: dict[str, set[str]]
    pair_probabilities: dict[tuple[str, str], float]

    def get_probability(self, first_id: str, second_id: str) -> float | None:
        """Return the probability that two headlines report one event; None if not labelled."""
        if first_id not in self.events or second_id not in self.events:
            return self.pair_probabilities.get((first_id, second_id))
        if self.events[first_id] & self.events[second_id]:
            return 1
        is_possible = self.possible_events[first_id] & self.possible_events[second_id]
        return UNCERTAIN_PROBABILITY if is_possible else 0


def read_training_labels() -> TrainingLabels:
    rows = read_rows(DATA_DIRECTORY / "training_events.csv")
    return TrainingLabels(
        events={row["id"]: set(row["events"].split()) for row in rows},
        possible_events={
            row["id"]: {*row["events"].split(), *row["possible_events"].split()} for row in rows
        },
        pair_probabilities={
            (row["first_id"], row["second_id"]): float(row["probability"])
            for row in read_rows(DATA_DIRECTORY / "training_pairs.csv")
        },
    )
