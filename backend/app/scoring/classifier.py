"""The trained direction model: multinomial logistic regression over sparse binary features."""

import gzip
import json
import math
from collections.abc import Iterable
from dataclasses import dataclass
from functools import cache
from pathlib import Path

from app.scoring.resources import DATA_DIRECTORY

WEIGHTS_PATH = DATA_DIRECTORY / "weights.json.gz"
SHARED_DOMAIN = "shared"
# Weights are integers in this unit, so that their sum does not depend on the order of addition.
WEIGHT_SCALE = 1000

# Domain -> feature -> (bull weight, bear weight), each relative to neutral.
Weights = dict[str, dict[str, tuple[int, int]]]


@dataclass(frozen=True, slots=True)
class Classifier:
    """Weights per domain, each a complex number (bull, bear) so that one `sum` adds both."""

    tables: dict[str, dict[str, complex]]

    def predict_sign(self, domain: str, features: Iterable[str]) -> tuple[int, float]:
        """Return the most probable sign (1, 0 or -1) and its probability."""
        logits = sum(filter(None, map(self.tables[domain].get, set(features))), 0j) / WEIGHT_SCALE
        highest, sign = max((0.0, 0), (logits.real, 1), (logits.imag, -1))
        total = (
            math.exp(-highest) + math.exp(logits.real - highest) + math.exp(logits.imag - highest)
        )
        return sign, 1 / total


def build_classifier(weights: Weights) -> Classifier:
    """Add each domain's weights to the shared ones."""
    shared = {feature: complex(*pair) for feature, pair in weights[SHARED_DOMAIN].items()}
    tables = {}
    for domain, domain_weights in weights.items():
        if domain != SHARED_DOMAIN:
            tables[domain] = shared | {
                feature: shared.get(feature, 0j) + complex(*pair)
                for feature, pair in domain_weights.items()
            }
    return Classifier(tables)


@cache
def load_classifier(path: Path = WEIGHTS_PATH) -> Classifier:
    return build_classifier(json.loads(gzip.decompress(path.read_bytes())))


def save_weights(weights: Weights, path: Path) -> None:
    """Replace the file at `path` atomically. Equal weights give equal bytes."""
    temporary_path = path.with_suffix(".tmp")
    content = json.dumps(weights, sort_keys=True, separators=(",", ":"))
    temporary_path.write_bytes(gzip.compress(content.encode(), mtime=0))
    temporary_path.replace(path)
