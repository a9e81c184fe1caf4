"""The `score`, `train` and `evaluate` commands."""

import json
import sys
from pathlib import Path
from typing import Annotated

import typer
from pydantic import BaseModel, ValidationError

from app.scoring.classifier import WEIGHTS_PATH, Weights, build_classifier, save_weights
from app.scoring.datasets import (
    DatasetError,
    Example,
    read_case_file,
    read_own_examples,
    read_public_examples,
)
from app.scoring.evaluation import evaluate_examples
from app.scoring.scorer import score_headline

commands = typer.Typer()

DatasetDirectory = Annotated[
    Path,
    typer.Argument(exists=True, file_okay=False, help="Directory with the labelled JSONL files."),
]


class ScoreRequest(BaseModel):
    title: str


@commands.command("score")
def score_lines() -> None:
    """Score one {"title"} JSON object per line of stdin. Exits with 1 if any line is invalid."""
    has_invalid_line = False
    for line_number, line in enumerate(sys.stdin.buffer, start=1):
        if not line.strip():
            continue
        try:
            title = ScoreRequest.model_validate_json(line).title
        except ValidationError as error:
            has_invalid_line = True
            reason = error.errors()[0]["msg"]
            typer.echo(f'Line {line_number}: expected {{"title": string}}: {reason}', err=True)
            continue
        scores = [
            {
                "symbol": score.symbol,
                "direction": score.direction,
                "strength": score.strength,
                "relevance": score.relevance,
            }
            for score in score_headline(title)
        ]
        sys.stdout.write(json.dumps({"title": title, "scores": scores}) + "\n")
    if has_invalid_line:
        raise typer.Exit(1)


@commands.command("train")
def train_model(
    directory: DatasetDirectory,
    output_path: Annotated[
        Path, typer.Option("--output", dir_okay=False, help="Where to write the weights.")
    ] = WEIGHTS_PATH,
) -> None:
    """Train the direction model on every split and write its weights."""
    examples = [*_read_examples(directory), *read_own_examples()]
    save_weights(_fit_weights(examples), output_path)
    typer.echo(f"Trained on {len(examples)} examples; wrote {output_path}")


@commands.command("evaluate")
def evaluate_model(
    directory: DatasetDirectory,
    case_paths: Annotated[
        list[Path] | None,
        typer.Option("--cases", exists=True, dir_okay=False, help="A CSV file to measure as well."),
    ] = None,
) -> None:
    """Train without the test split, then measure the whole scorer on it. Writes nothing."""
    examples = _read_examples(directory)
    training = [example for example in examples if example.split != "test"]
    classifier = build_classifier(_fit_weights([*training, *read_own_examples()]))
    tests = [example for example in examples if example.split == "test"]
    tests += [example for path in case_paths or [] for example in read_case_file(path, "test")]
    for dataset, metrics in evaluate_examples(tests, classifier).items():
        typer.echo(
            f"{dataset}: {metrics.row_count} rows, {metrics.accuracy:.1%} correct, "
            f"{metrics.wrong_way_rate:.1%} wrong-way, "
            f"{metrics.precision:.1%} of bull and bear calls right"
        )


def _read_examples(directory: Path) -> list[Example]:
    try:
        return read_public_examples(directory)
    except DatasetError as error:
        raise typer.BadParameter(str(error), param_hint="DIRECTORY") from error


def _fit_weights(examples: list[Example]) -> Weights:
    # scikit-learn is a development dependency, so importing this module must not require it.
    from app.scoring.training import train_weights

    return train_weights(examples)
