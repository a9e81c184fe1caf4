"""Turns labelled headlines into the network's training samples, one per subject."""

from collections.abc import Iterable, Iterator
from dataclasses import dataclass

from app.scoring.model.features import WordFeatures, extract_features
from app.scoring.model.prediction import Genre, Mark
from app.scoring.parsing.parser import parse_headline
from app.scoring.training.augmentation import invert_example
from app.scoring.training.datasets import WIRE_DATASETS
from app.scoring.training.examples import (
    SIGNS,
    Example,
    FactorExample,
    MarketExample,
    find_subject_label,
)

# A label by market has three classes, so it does not tell a clear direction from a weak one.
MARKS_BY_SIGN = {
    1: (Mark.WEAK_RISE, Mark.CLEAR_RISE),
    0: (Mark.NONE,),
    -1: (Mark.WEAK_FALL, Mark.CLEAR_FALL),
}
# A market's label describes a subject only if it is one of the subject's main markets.
MIN_MARKET_SHARE = 0.7


@dataclass(frozen=True, slots=True)
class Sample:
    """Any of `marks` is correct. `genre` and `is_large` are None where the label omits them."""

    features: list[WordFeatures]
    marks: tuple[Mark, ...]
    genre: Genre | None = None
    is_large: bool | None = None


def create_samples(examples: Iterable[Example]) -> list[Sample]:
    """Return the samples of `examples`, and of the inversions of those outside the wire sets.

    The wire sets are large enough without, and inverting them lowered validation accuracy.
    """
    samples: list[Sample] = []
    for example in examples:
        samples += list(convert_example(example)) * example.repeat_count
        if example.dataset not in WIRE_DATASETS and (inverted := invert_example(example)):
            samples += list(convert_example(inverted)) * example.repeat_count
    return samples


def convert_example(example: Example) -> Iterator[Sample]:
    if isinstance(example, FactorExample):
        return _convert_factor_example(example)
    return _convert_market_example(example)


def _convert_factor_example(example: FactorExample) -> Iterator[Sample]:
    headline = parse_headline(example.title)
    for subject in headline.subjects:
        label = find_subject_label(example, subject)
        if label is None:
            continue
        features = extract_features(headline, subject)
        if label.mark is Mark.NONE:
            yield Sample(features, (label.mark,))
        else:
            yield Sample(features, (label.mark,), example.genre, label.is_large)


def _convert_market_example(example: MarketExample) -> Iterator[Sample]:
    headline = parse_headline(example.title)
    shares = {
        subject: subject.asset.markets.get(example.symbol, 0) for subject in headline.subjects
    }
    subject = max(shares, key=lambda subject: abs(shares[subject]), default=None)
    if subject is not None and abs(shares[subject]) >= MIN_MARKET_SHARE:
        sign = SIGNS.get(example.direction, 0) * (1 if shares[subject] > 0 else -1)
        yield Sample(extract_features(headline, subject), MARKS_BY_SIGN[sign])
