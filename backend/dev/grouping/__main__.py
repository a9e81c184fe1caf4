"""Trains and measures event grouping: `python -m dev.grouping --help`."""

import gzip
import json
from collections import defaultdict
from pathlib import Path
from typing import Annotated

import typer
from sklearn.linear_model import LogisticRegression

from app.domain.events.features import calculate_features
from app.domain.events.pair_model import MODEL_PATH
from dev.grouping.corpus import read_corpus, read_pairs
from dev.grouping.statistics import count_words

REGULARIZATION = 10

HeadlineFiles = Annotated[
    list[Path], typer.Argument(exists=True, help="CSV: id,published_at,source,title")
]

commands = typer.Typer(add_completion=False, no_args_is_help=True)


@commands.command("train")
def train_pair_model(headlines: HeadlineFiles) -> None:
    """Fit the pair model to training_pairs.csv, counting words up to its last headline."""
    corpus = read_corpus(headlines)
    pairs = read_pairs("training_pairs.csv", corpus)
    end = max(pair.second.published_at for pair in pairs)
    statistics = count_words([row.title for row in corpus.values() if row.published_at <= end])
    rows = [
        calculate_features(
            first.profile, second.profile, second.published_at - first.published_at, statistics
        )
        for first, second, _ in pairs
    ]
    regression = LogisticRegression(C=REGULARIZATION, max_iter=1000).fit(
        [list(row.values()) for row in rows], [pair.is_same_event for pair in pairs]
    )
    model = {
        "intercept": round(regression.intercept_[0], 3),
        "coefficients": dict(zip(rows[0], regression.coef_[0].round(3), strict=True)),
        "statistics": {"rarities": statistics.rarities, "names": sorted(statistics.names)},
    }
    MODEL_PATH.write_bytes(gzip.compress(json.dumps(model).encode(), mtime=0))
    typer.echo(f"Trained on {len(pairs)} pairs and {len(statistics.rarities)} words.")


@commands.command("evaluate")
def evaluate_events(
    events_file: Annotated[Path, typer.Option(exists=True, help="From `replay --events-file`.")],
    headlines: HeadlineFiles,
    pairs_file: str = "test_pairs.csv",
) -> None:
    """Print the precision and recall of a replay's events on labelled pairs."""
    events = map(json.loads, events_file.read_text(encoding="utf-8").splitlines())
    event_indexes: dict[str, set[int]] = defaultdict(set)
    for index, event in enumerate(events):
        for title in event["titles"]:
            event_indexes[title].add(index)
    pairs = read_pairs(pairs_file, read_corpus(headlines))
    merged_pairs = [
        pair
        for pair in pairs
        if event_indexes[pair.first.stored_title] & event_indexes[pair.second.stored_title]
    ]
    correct_count = sum(pair.is_same_event for pair in merged_pairs)
    same_event_count = sum(pair.is_same_event for pair in pairs)
    typer.echo(f"Pairs: {len(pairs)}")
    typer.echo(f"Merged pairs that are one event: {correct_count} of {len(merged_pairs)}")
    typer.echo(f"Same-event pairs that are merged: {correct_count} of {same_event_count}")


commands()
