"""Trains the direction model. Needs scikit-learn, which is a development dependency."""

from dataclasses import dataclass

from sklearn.feature_extraction.text import CountVectorizer, TfidfTransformer
from sklearn.linear_model import LogisticRegression

from app.scoring.augmentation import invert_example
from app.scoring.classifier import SHARED_DOMAIN, WEIGHT_SCALE, Weights
from app.scoring.datasets import Example
from app.scoring.facts import extract_facts
from app.scoring.features import DOMAINS, extract_features
from app.scoring.mentions import find_mentions
from app.scoring.parser import parse_headline
from app.scoring.types import Direction

SIGNS = {Direction.BULL: 1, Direction.NEUTRAL: 0, Direction.BEAR: -1}
INVERSE_REGULARIZATION = 0.025
# Fitted by cross-validation, so that a stated probability matches the share of correct calls.
TEMPERATURE = 1.15
MAX_ITERATION_COUNT = 500
MIN_FEATURE_COUNT = 2
MIN_WEIGHT = 30
DOMAIN_SEPARATOR = "\t"
# A scale below 1 regularizes a domain's own weights more. The forex labels are few and noisy.
DOMAIN_SCALES = {"fx": 0.6}
INVERTED_DATASETS = frozenset({"forex", "forex_examples", "sentfin", "sentfin_prices"})
INVERTED_WEIGHT = 0.6
DATASET_WEIGHTS = {
    "finentity": 0.4,
    "twitter": 0.3,
    "sentfin_prices": 0.5,
    "company_examples": 2.0,
    "price_examples": 3.0,
}


@dataclass(frozen=True, slots=True)
class TrainingRow:
    features: list[str]
    sign: int
    weight: float


def train_weights(examples: list[Example]) -> Weights:
    """Fit one model in which each feature has a shared weight and a weight per domain."""
    rows = [row for example in examples for row in _build_rows(example)]
    vectorizer = CountVectorizer(analyzer=list, min_df=MIN_FEATURE_COUNT, binary=True)
    matrix = vectorizer.fit_transform([row.features for row in rows])
    keys = [name.split(DOMAIN_SEPARATOR) for name in vectorizer.get_feature_names_out()]
    # Scaling by inverse document frequency regularizes rare features less than common ones.
    scales = TfidfTransformer().fit(matrix).idf_ ** 0.5
    scales *= [DOMAIN_SCALES.get(domain, 1.0) for domain, _ in keys]
    model = LogisticRegression(
        C=INVERSE_REGULARIZATION, max_iter=MAX_ITERATION_COUNT, fit_intercept=False
    )
    model.fit(
        matrix.multiply(scales).tocsr(),
        [row.sign for row in rows],
        sample_weight=[row.weight for row in rows],
    )
    weights: Weights = {domain: {} for domain in (SHARED_DOMAIN, *DOMAINS.values())}
    coefficients = model.coef_ * scales * WEIGHT_SCALE / TEMPERATURE
    for (domain, feature), bear, neutral, bull in zip(keys, *coefficients, strict=True):
        pair = (round(bull - neutral), round(bear - neutral))
        if max(map(abs, pair)) >= MIN_WEIGHT:
            weights[domain][feature] = pair
    return weights


def _build_rows(example: Example) -> list[TrainingRow]:
    weight = DATASET_WEIGHTS.get(example.dataset, 1.0)
    rows = [_build_row(example, weight)]
    if example.dataset in INVERTED_DATASETS and (inverse := invert_example(example)):
        rows.append(_build_row(inverse, weight * INVERTED_WEIGHT))
    return [row for row in rows if row is not None]


def _build_row(example: Example, weight: float) -> TrainingRow | None:
    """Return the row for the mention that `example` labels, or None if no mention matches."""
    if example.direction is None:
        return None
    headline = parse_headline(example.title)
    for mention in find_mentions(headline, extract_facts(headline)):
        share = mention.markets.get(example.symbol)
        if share is not None:
            features = [
                f"{domain}{DOMAIN_SEPARATOR}{feature}"
                for feature in extract_features(headline, mention)
                for domain in (SHARED_DOMAIN, DOMAINS[mention.asset.family])
            ]
            sign = SIGNS[example.direction] if share > 0 else -SIGNS[example.direction]
            return TrainingRow(features, sign, weight)
    return None
