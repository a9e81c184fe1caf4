"""Trains and measures event grouping: `python -m dev.grouping --help`."""

import json
from collections import defaultdict
from pathlib import Path
from typing import Annotated

import typer

from app.domain.events.pair_model import save_pair_model
from dev.grouping.corpus import read_corpus, read_pairs
from dev.grouping.labels import read_training_labels
from dev.grouping.statistics import count_words
from dev.grouping.training import fit_pair_model, list_examples

HeadlineFiles = Annotated[
    list[Path], typer.Argument(exists=True, help="CSV: id,published_at,source,title")
]

commands = typer.Typer(add_completion=False, no_args_is_help=True)


@commands.command("train")
def train_pair_model(headlines: HeadlineFiles) -> None:
    """Fit the pair model to the training labels, counting words up to their last headline."""
    corpus, labels = read_corpus(headlines), read_training_labels()
    times = [corpus[headline_id].published_at for headline_id in labels.events]
    start, end = min(times), max(times)
    known_headlines = [row for row in corpus.values() if row.published_at <= end]
    statistics = count_words([row.stored_title for row in known_headlines])
    examples = list_examples(
        [row for row in known_headlines if row.published_at >= start], labels, statistics
    )
    save_pair_model(fit_pair_model(examples, statistics))
    typer.echo(f"Trained on {len(examples)} pairs and {len(statistics.rarities)} words.")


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
