import json

import pytest
from typer.testing import CliRunner

from app.scoring.classifier import load_classifier
from app.scoring.commands import commands
from app.scoring.scorer import score_with_classifier

runner = CliRunner()


def format_lines(rows):
    return "".join(json.dumps(row) + "\n" for row in rows)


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
    (tmp_path / "forex.jsonl").write_text(format_lines(forex_rows))
    for name, target in [("sentfin", "Acme"), ("finentity", "Acme"), ("twitter", None)]:
        row = {"title": "Acme profit jumps", "target": target, "direction": "bull"}
        (tmp_path / f"{name}.jsonl").write_text(format_lines([row]))
    return tmp_path


def test_score_writes_one_line_per_title():
    titles = ["Nike profit jumps", "Café reopens"]

    result = runner.invoke(commands, ["score"], input=format_lines({"title": t} for t in titles))

    linked, unlinked = map(json.loads, result.stdout.splitlines())
    (score,) = linked["scores"]
    assert result.exit_code == 0
    assert list(score) == ["symbol", "direction", "strength", "relevance"]
    assert (linked["title"], score["symbol"], score["direction"]) == (titles[0], "NKE", "bull")
    assert unlinked == {"title": "Café reopens", "scores": []}


@pytest.mark.parametrize("invalid_line", [b"{", b"[]", b"{}", b'{"title": 5}', b'"\xff"'])
def test_score_reports_an_invalid_line_and_keeps_the_others(invalid_line):
    lines = [b'{"title": "first"}', invalid_line, b"", b'{"title": "last"}']

    result = runner.invoke(commands, ["score"], input=b"\n".join(lines))

    assert [json.loads(line)["title"] for line in result.stdout.splitlines()] == ["first", "last"]
    assert result.stderr.startswith("Line 2: ")
    assert result.exit_code == 1


def test_train_writes_usable_weights(dataset_directory):
    output_path = dataset_directory / "weights.json.gz"

    runner.invoke(commands, ["train", str(dataset_directory), "--output", str(output_path)])

    (score,) = score_with_classifier("Silver falls", load_classifier(output_path))
    assert score.direction == "bear"


def test_evaluate_measures_only_the_later_forex_rows(dataset_directory):
    result = runner.invoke(commands, ["evaluate", str(dataset_directory)])

    assert "forex: 2 rows, 50.0% correct, 50.0% wrong-way" in result.stdout


def test_evaluate_names_a_missing_file(tmp_path):
    result = runner.invoke(commands, ["evaluate", str(tmp_path)])

    assert result.exit_code == 2
    assert "does not exist" in " ".join(result.stderr.replace("│", " ").split())
