"""Regression floors on model-labelled cases. The scorer has been corrected on all of them."""

from pathlib import Path

import pytest

from app.scoring.classifier import load_classifier
from app.scoring.datasets import read_case_file
from app.scoring.evaluation import evaluate_examples

CASE_PATHS = sorted((Path(__file__).parent / "cases").glob("*.csv"))


@pytest.mark.parametrize("path", CASE_PATHS, ids=lambda path: path.stem)
def test_cases_stay_correct(path):
    metrics = evaluate_examples(read_case_file(path, "test"), load_classifier())[path.stem]

    assert metrics.accuracy >= 0.96
    assert metrics.wrong_way_rate <= 0.015
