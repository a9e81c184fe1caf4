"""A logistic regression that gives the probability that two reports are one event."""

import gzip
from datetime import timedelta
from functools import cache
from math import exp

from pydantic import BaseModel

from app.domain.events.features import WordStatistics, calculate_features
from app.domain.events.profiles import Profile
from app.domain.events.wording import DATA_DIRECTORY

MODEL_PATH = DATA_DIRECTORY / "pair_model.json.gz"


class PairModel(BaseModel):
    intercept: float
    coefficients: dict[str, float]
    statistics: WordStatistics

    def calculate_probability(self, first: Profile, second: Profile, gap: timedelta) -> float:
        features = calculate_features(first, second, gap, self.statistics)
        logit = sum(self.coefficients[name] * value for name, value in features.items())
        return 1 / (1 + exp(-logit - self.intercept))


@cache
def load_pair_model() -> PairModel:
    return PairModel.model_validate_json(gzip.decompress(MODEL_PATH.read_bytes()))
