"""Labelled headlines, and the label that each gives a subject."""

import re
from dataclasses import dataclass
from enum import StrEnum, auto

from app.scoring.model.prediction import Genre, Mark
from app.scoring.parsing.subjects import Subject
from app.scoring.types import Direction

LABEL_PATTERN = re.compile(r"([A-Z.]+)(=|\+\+|--|[+-]\??)")
MARKS = {
    "--": Mark.CLEAR_FALL,
    "-": Mark.CLEAR_FALL,
    "-?": Mark.WEAK_FALL,
    "=": Mark.NONE,
    "+?": Mark.WEAK_RISE,
    "+": Mark.CLEAR_RISE,
    "++": Mark.CLEAR_RISE,
}
LARGE_MARKS = ("--", "++")
SIGNS: dict[Direction | None, int] = {Direction.BULL: 1, Direction.BEAR: -1}


class Split(StrEnum):
    TRAIN = auto()
    VALIDATION = auto()
    TEST = auto()


@dataclass(frozen=True, slots=True)
class Label:
    mark: Mark
    is_large: bool = False


@dataclass(frozen=True, slots=True)
class FactorExample:
    """A title labelled by factor, as in "USD+ XAU-?".

    If `is_complete`, a factor without a label has no direction; otherwise it is unknown. Each epoch
    reads an example `repeat_count` times.
    """

    dataset: str
    split: Split
    title: str
    labels: dict[str, Label]
    genre: Genre | None
    is_complete: bool = True
    repeat_count: int = 1


@dataclass(frozen=True, slots=True)
class MarketExample:
    """A title with the `direction` of `symbol`; None means that `symbol` must not be linked."""

    dataset: str
    split: Split
    title: str
    symbol: str
    direction: Direction | None
    repeat_count: int = 1


Example = FactorExample | MarketExample


def parse_labels(text: str) -> dict[str, Label]:
    return {
        factor: Label(MARKS[mark], mark in LARGE_MARKS)
        for factor, mark in LABEL_PATTERN.findall(text)
    }


def find_subject_label(example: FactorExample, subject: Subject) -> Label | None:
    """Return the label of the subject's first labelled factor, or None if it is unknown."""
    factors = subject.asset.factors
    for index, (factor, sign) in enumerate(factors.items()):
        if label := example.labels.get(factor):
            # The dollar's direction only hints at that of a dollar pair.
            is_hint = index > 0 and factor == "USD" and label.mark is not Mark.NONE
            mark = label.mark // abs(label.mark) if is_hint else label.mark
            return Label(Mark(mark * sign), label.is_large)
    return Label(Mark.NONE) if example.is_complete and factors else None
