"""Trains the direction model. Needs scikit-learn, which is a development dependency."""

from dataclasses import dataclass

from sklearn.feature_extraction.text import CountVectorizer
from sklearn.linear_model import LogisticRegression

from app.scoring.classifier import SHARED_DOMAIN, WEIGHT_SCALE, Weights
from app.scoring.datasets import Example
from app.scoring.facts import extract_facts
from app.scoring.features import DOMAINS, extract_features
from app.scoring.mentions import find_mentions
from app.scoring.parser import parse_headline
from app.scoring.types import Direction

SIGNS = {Direction.BULL: 1, Direction.NEUTRAL: 0, Direction.BEAR: -1}
INVERSE_REGULARIZATION = 0.12
MAX_ITERATION_COUNT = 500
MIN_FEATURE_COUNT = 2
MIN_WEIGHT = 15
DOMAIN_SEPARATOR = "\t"
DATASET_WEIGHTS = {
    "finentity": 0.4,
    "twitter": 0.3,
    "sentfin_prices": 0.5,
    "company_examples": 2.0,
    "forex_examples": 1.0,
    "price_examples": 3.0,
}


@dataclass(frozen=True, slots=True)
class TrainingRow:
    features: list[str]
    sign: int
    weight: float


def train_weights(examples: list[Example]) -> Weights:
    """Fit one model in which each feature has a shared weight and a weight per domain."""
    rows = [row for example in examples if (row := build_training_row(example))]
    vectorizer = CountVectorizer(analyzer=list, min_df=MIN_FEATURE_COUNT, binary=True)
    model = LogisticRegression(
        C=INVERSE_REGULARIZATION, max_iter=MAX_ITERATION_COUNT, fit_intercept=False
    )
    model.fit(
        vectorizer.fit_transform([row.features for row in rows]),
        [row.sign for row in rows],
        sample_weight=[row.weight for row in rows],
    )
    weights: Weights = {domain: {} for domain in (SHARED_DOMAIN, *DOMAINS.values())}
    columns = zip(vectorizer.get_feature_names_out(), *model.coef_ * WEIGHT_SCALE, strict=True)
    for name, bear, neutral, bull in columns:
        pair = (round(bull - neutral), round(bear - neutral))
        if max(map(abs, pair)) >= MIN_WEIGHT:
            domain, feature = name.split(DOMAIN_SEPARATOR)
            weights[domain][feature] = pair
    return weights


def build_training_row(example: Example) -> TrainingRow | None:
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
            return TrainingRow(features, sign, DATASET_WEIGHTS.get(example.dataset, 1.0))
    return None
