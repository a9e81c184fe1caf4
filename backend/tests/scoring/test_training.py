import json
from dataclasses import replace
from importlib.util import find_spec

import pytest
from typer.testing import CliRunner

from app.scoring.assets import get_assets
from app.scoring.model.prediction import Mark
from app.scoring.training.augmentation import invert_example
from app.scoring.training.commands import commands
from app.scoring.training.datasets import read_own_examples, read_wire_examples
from app.scoring.training.examples import FactorExample, Split, parse_labels
from app.scoring.training.samples import convert_example, create_samples

runner = CliRunner()


def create_example(title, labels):
    return FactorExample("wire", Split.TRAIN, title, parse_labels(labels), None)


@pytest.fixture
def dataset_directory(tmp_path):
    forex_rows = [
        {"title": title, "target": "EURUSD", "direction": direction, "published_at": date}
        for title, direction, date in [
            ("EURUSD climbs", "bull", "2023-02-01"),
            ("EURUSD tumbles", "bear", "2023-04-01"),
            ("EURUSD tumbles again", "bull", "2023-04-02"),
        ]
    ]
    (tmp_path / "forex.jsonl").write_text("".join(json.dumps(row) + "\n" for row in forex_rows))
    for name, target in [("sentfin", "Acme"), ("finentity", "Acme"), ("twitter", None)]:
        row = {"title": "Acme profit jumps", "target": target, "direction": "bull"}
        (tmp_path / f"{name}.jsonl").write_text(json.dumps(row))
    return tmp_path


@pytest.fixture
def wire_directory(tmp_path):
    files = {
        "macro_headlines.csv": [
            "id,published_at,title",
            "a,2026-05-01T10:00:00Z,Silver soars",
            "b,2026-11-10T10:00:00Z,Gold tumbles",
        ],
        "general_headlines.csv": [
            "id,published_at,title",
            "a,2026-11-11T10:00:00Z,Silver soars",
            "c,2026-11-12T10:00:00Z,Acme cuts its outlook",
        ],
        "labels.csv": ["id,kind,labels", "a,m,XAG++", "b,m,XAU-", "c,,"],
        "company_labels.csv": ["id,company,mark", "c,Acme,-"],
        "calendar.csv": [
            "currency,title,actual,forecast,previous",
            "JPY,Japan Unemployment Rate(Oct),2.9%,2.5,2.6",
            "SEK,Inflation Rate YoY,2.9%,2.5%,2.6%",
        ],
    }
    for name, lines in files.items():
        (tmp_path / name).write_text("\n".join(lines))
    return tmp_path


def test_repeated_title_belongs_to_the_split_of_its_first_date(wire_directory):
    splits = {example.title: example.split for example in read_wire_examples(wire_directory)}

    assert (splits["Silver soars"], splits["Gold tumbles"]) == (Split.TRAIN, Split.TEST)


@pytest.mark.parametrize(
    ("title", "labels", "expected"),
    [
        ("USD/JPY climbs", "JPY-", Mark.CLEAR_RISE),
        ("EUR/USD in focus", "USD+", Mark.WEAK_FALL),
        ("Gold in focus", "", Mark.NONE),
    ],
)
def test_subject_takes_the_label_of_its_factor(title, labels, expected):
    (sample,) = convert_example(create_example(title, labels))

    assert sample.marks == (expected,)


def test_example_gives_one_sample_per_repeat():
    example = replace(create_example("Gold climbs", "XAU+"), repeat_count=2)

    assert len(create_samples([example])) == 2


def test_own_examples_label_only_known_factors():
    known_factors = {factor for asset in get_assets().values() for factor in asset.factors}
    examples = [example for example in read_own_examples() if isinstance(example, FactorExample)]

    assert {factor for example in examples for factor in example.labels} <= known_factors


def test_inversion_swaps_the_words_and_the_labels():
    inverted = invert_example(create_example("Gold Rises to a weekly high", "XAU+?"))

    assert inverted == create_example("Gold Falls to a weekly low", "XAU-?")


def test_headline_with_a_figure_comparison_is_not_inverted():
    assert invert_example(create_example("UK CPI rises to 3% vs 2.8% expected", "GBP+")) is None


def test_own_examples_are_all_for_training():
    assert {example.split for example in read_own_examples()} == {Split.TRAIN}


def test_evaluate_measures_only_the_later_forex_rows(dataset_directory):
    result = runner.invoke(commands, ["evaluate", str(dataset_directory)])

    assert "forex: 2 rows, 50.0% correct, 50.0% wrong-way" in result.stdout


def test_evaluate_measures_the_wire_and_every_release_format(dataset_directory, wire_directory):
    arguments = ["evaluate", str(dataset_directory), "--wire", str(wire_directory)]

    output = runner.invoke(commands, arguments).stdout

    assert "wire: 1 rows, 100.0% correct, 0.0% wrong-way; 1 without a label, 0.0% false" in output
    assert "wire_companies: 1 rows, 100.0% correct" in output
    assert "releases: 13 rows, 100.0% correct" in output


def test_evaluate_names_a_missing_file(tmp_path):
    result = runner.invoke(commands, ["evaluate", str(tmp_path)])

    assert result.exit_code == 2
    assert "does not exist" in " ".join(result.stderr.replace("│", " ").split())


@pytest.mark.skipif(find_spec("torch") is not None, reason="PyTorch is installed")
def test_train_names_its_requirements_and_writes_nothing(dataset_directory):
    output_directory = dataset_directory / "weights"

    result = runner.invoke(
        commands, ["train", str(dataset_directory), "--output", str(output_directory)]
    )

    assert "requirements-training.txt" in result.stderr
    assert result.exit_code == 1
    assert not output_directory.exists()
