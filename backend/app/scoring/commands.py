"""The `score`, `train` and `evaluate` commands."""

import json
import sys
from pathlib import Path
from typing import Annotated

import typer
from pydantic import BaseModel, ValidationError

from app.scoring.classifier import WEIGHTS_PATH, load_classifier, save_classifier
from app.scoring.datasets import read_public_examples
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
def train_weights(directory: DatasetDirectory, output_path: Path = WEIGHTS_PATH) -> None:
    """Train the direction model and write its weights."""
    # scikit-learn is a development dependency, so the other commands must not import it.
    from app.scoring.training import train_classifier

    save_classifier(train_classifier(read_public_examples(directory)), output_path)


@commands.command("evaluate")
def evaluate_weights(directory: DatasetDirectory, weights_path: Path = WEIGHTS_PATH) -> None:
    """Print accuracy and wrong-way rate on the test split of each data set."""
    examples = [example for example in read_public_examples(directory) if example.split == "test"]
    for dataset, metrics in evaluate_examples(examples, load_classifier(weights_path)).items():
        accuracy = metrics.correct_count / metrics.row_count
        wrong_way_rate = metrics.wrong_way_count / metrics.row_count
        typer.echo(
            f"{dataset}: {metrics.row_count} rows, {accuracy:.1%} correct, "
            f"{wrong_way_rate:.1%} wrong-way"
        )
