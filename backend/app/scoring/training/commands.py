"""The `train` and `evaluate` commands."""

from collections import defaultdict
from collections.abc import Sequence
from concurrent.futures import ProcessPoolExecutor
from functools import partial
from importlib.util import find_spec
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Annotated

import typer

from app.scoring.model.ensemble import Ensemble, load_ensemble
from app.scoring.model.weights import WEIGHTS_DIRECTORY, list_weights_paths, write_weights
from app.scoring.training.datasets import (
    DatasetError,
    read_case_file,
    read_own_examples,
    read_public_examples,
    read_wire_examples,
)
from app.scoring.training.evaluation import (
    Tally,
    measure_calibration,
    measure_factor_examples,
    measure_market_examples,
    measure_speed,
)
from app.scoring.training.examples import Example, FactorExample, MarketExample, Split
from app.scoring.training.releases import read_release_examples
from app.scoring.training.samples import create_samples
from app.scoring.training.vocabulary import build_vocabulary, read_word_vectors

commands = typer.Typer()

DatasetDirectory = Annotated[
    Path,
    typer.Argument(exists=True, file_okay=False, help="Directory with the labelled JSONL files."),
]
WireDirectory = Annotated[
    Path | None,
    typer.Option(
        "--wire", exists=True, file_okay=False, help="Directory with the labelled wire headlines."
    ),
]
VectorsDirectory = Annotated[
    Path | None,
    typer.Option(
        "--vectors", exists=True, file_okay=False, help="Directory of spaCy's en_core_web_lg model."
    ),
]


@commands.command("train")
def train_model(
    directory: DatasetDirectory,
    wire_directory: WireDirectory = None,
    vectors_directory: VectorsDirectory = None,
    output_directory: Annotated[
        Path, typer.Option("--output", file_okay=False, help="Directory for the weights files.")
    ] = WEIGHTS_DIRECTORY,
) -> None:
    """Train the networks on every split and write their weights."""
    _train_weights(_read_examples(directory, wire_directory), vectors_directory, output_directory)
    typer.echo(f"Wrote {output_directory}")


@commands.command("evaluate")
def evaluate_model(
    directory: DatasetDirectory,
    wire_directory: WireDirectory = None,
    vectors_directory: VectorsDirectory = None,
    case_paths: Annotated[
        list[Path] | None,
        typer.Option("--cases", exists=True, dir_okay=False, help="A CSV file to measure as well."),
    ] = None,
    split: Annotated[Split, typer.Option(help="The split to measure.")] = Split.TEST,
    retrain: Annotated[
        bool, typer.Option("--retrain", help="First train on the earlier splits.")
    ] = False,
) -> None:
    """Measure the whole scorer on one split. Writes nothing."""
    examples = _read_examples(directory, wire_directory)
    if retrain:
        earlier_splits = list(Split)[: list(Split).index(split)]
        with TemporaryDirectory() as output_directory:
            training = [example for example in examples if example.split in earlier_splits]
            _train_weights(training, vectors_directory, Path(output_directory))
            ensemble = load_ensemble(Path(output_directory))
    else:
        typer.echo("The shipped weights were trained on every split; see --retrain.", err=True)
        ensemble = load_ensemble()
    measured = [example for example in examples if example.split is split]
    measured += [example for path in case_paths or [] for example in read_case_file(path, split)]
    if wire_directory:
        measured += read_release_examples(wire_directory / "calendar.csv")
    _print_report(measured, ensemble)


def _print_report(examples: Sequence[Example], ensemble: Ensemble) -> None:
    factor_sets: dict[str, list[FactorExample]] = defaultdict(list)
    market_sets: dict[str, list[MarketExample]] = defaultdict(list)
    for example in examples:
        if isinstance(example, FactorExample):
            factor_sets[example.dataset].append(example)
        else:
            market_sets[example.dataset].append(example)
    for dataset, factor_examples in factor_sets.items():
        typer.echo(_format_tally(dataset, measure_factor_examples(factor_examples, ensemble)))
    for dataset, market_examples in market_sets.items():
        typer.echo(_format_tally(dataset, measure_market_examples(market_examples, ensemble)))
    if wire_examples := factor_sets.get("wire"):
        for row in measure_calibration(wire_examples, ensemble):
            count = max(row.subject_count, 1)
            typer.echo(
                f"probability from {row.lower_bound}: {row.subject_count} subjects, "
                f"{row.probability_sum / count:.0%} stated, {row.right_count / count:.0%} correct"
            )
        speed = measure_speed([example.title for example in wire_examples], ensemble)
        typer.echo(
            f"speed: {speed.titles_per_second:.0f} headlines per CPU second, "
            f"99th percentile {speed.slow_milliseconds:.1f} ms"
        )


def _format_tally(dataset: str, tally: Tally) -> str:
    line = (
        f"{dataset}: {tally.label_count} rows, {tally.right_rate:.1%} correct, "
        f"{tally.wrong_way_rate:.1%} wrong-way"
    )
    if count := tally.unlabelled_count:
        line += (
            f"; {count} without a label, {tally.false_signal_count / count:.1%} false signals, "
            f"{tally.false_direction_count / count:.1%} with a direction of any weight"
        )
    return line


def _read_examples(directory: Path, wire_directory: Path | None) -> list[Example]:
    try:
        wire_examples = read_wire_examples(wire_directory) if wire_directory else []
        return [*read_public_examples(directory), *wire_examples]
    except DatasetError as error:
        raise typer.BadParameter(str(error)) from error


def _train_weights(
    examples: list[Example], vectors_directory: Path | None, directory: Path
) -> None:
    if not (find_spec("torch") and find_spec("spacy")):
        typer.echo("Training needs the packages in backend/requirements-training.txt.", err=True)
        raise typer.Exit(1)
    from app.scoring.training.fitting import Hyperparameters, fit_network

    samples = create_samples([*examples, *read_own_examples()])
    word_vectors = read_word_vectors(vectors_directory) if vectors_directory else {}
    vocabulary = build_vocabulary(samples, word_vectors)
    fit_seed = partial(fit_network, samples, vocabulary, Hyperparameters(), _print_epoch)
    paths = list_weights_paths(directory)
    with ProcessPoolExecutor(len(paths)) as executor:
        results = list(executor.map(fit_seed, range(len(paths))))
    directory.mkdir(parents=True, exist_ok=True)
    for weights, path in zip(results, paths, strict=True):
        write_weights(weights, path)


def _print_epoch(epoch: int, loss: float) -> None:
    typer.echo(f"Epoch {epoch}: loss {loss:.3f}", err=True)
