"""Regression floors on model-labelled cases. They are not trained on, but were tuned on."""

from pathlib import Path

import pytest

from app.scoring.model.ensemble import load_ensemble
from app.scoring.training.datasets import read_case_file
from app.scoring.training.evaluation import measure_market_examples
from app.scoring.training.examples import Split

CASE_PATHS = sorted((Path(__file__).parent / "cases").glob("*.csv"))


@pytest.mark.parametrize("path", CASE_PATHS, ids=lambda path: path.stem)
def test_cases_stay_correct(path):
    tally = measure_market_examples(read_case_file(path, Split.TEST), load_ensemble())

    assert tally.right_rate >= 0.9
    assert tally.wrong_way_rate <= 0.02
