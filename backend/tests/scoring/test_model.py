import numpy as np
import pytest

from app.scoring.lexicon.files import calculate_lexicon_checksum
from app.scoring.model.ensemble import load_ensemble
from app.scoring.model.features import extract_features
from app.scoring.model.weights import read_weights, write_weights
from app.scoring.parsing.parser import parse_headline


def extract_rows(title):
    headline = parse_headline(title)
    return [extract_features(headline, subject) for subject in headline.subjects]


def test_weights_were_trained_on_the_current_lexicon():
    checksums = {network.weights.lexicon_checksum for network in load_ensemble().networks}

    assert checksums == {calculate_lexicon_checksum()}, "The lexicon changed: run `train`."


def test_companies_have_the_same_features():
    assert extract_rows("Nike cuts its outlook") == extract_rows("Boeing cuts its outlook")


def test_cue_carries_its_effect_on_the_subject():
    (price_row,) = extract_rows("Oil falls")
    (output_row,) = extract_rows("Oil output falls")

    assert price_row[-1].effect.startswith("effect=-1")
    assert output_row[-1].effect.startswith("effect=1")


def test_prediction_does_not_depend_on_the_other_rows():
    rows = extract_rows("Pfizer jumps while Merck tumbles")

    together = load_ensemble().predict(rows)[1]
    (alone,) = load_ensemble().predict(rows[1:])

    assert together.marks == pytest.approx(alone.marks, abs=1e-4)


def test_weights_survive_a_round_trip(tmp_path):
    weights = load_ensemble().networks[0].weights

    write_weights(weights, tmp_path / "weights.npz")
    restored = read_weights(tmp_path / "weights.npz")

    assert restored.feature_indices == weights.feature_indices
    assert np.allclose(restored.embeddings, weights.embeddings, atol=1e-5)
    assert np.array_equal(restored.layers.output, weights.layers.output)
