"""Trains and measures event grouping: `python -m dev.grouping --help`."""

from pathlib import Path
from typing import Annotated

import typer

from app.domain.events.grouping_model import save_grouping_model
from app.scoring.training.vocabulary import read_word_vectors
from dev.grouping.corpus import read_corpus, read_sampled_pairs
from dev.grouping.evaluation import count_pairs, is_similar_pair, list_day_pairs, read_event_indexes
from dev.grouping.labels import EventLabels

FIRST_TEST_DAY = "2026-11-09"

HeadlineFiles = Annotated[
    list[Path], typer.Argument(exists=True, help="CSV: id,published_at,source,title")
]

commands = typer.Typer(add_completion=False, no_args_is_help=True)


@commands.command("train")
def train_grouping_model(
    vectors: Annotated[
        Path, typer.Option(exists=True, help="Directory of spaCy's en_core_web_lg model.")
    ],
    headlines: HeadlineFiles,
) -> None:
    """Fit the model to the headlines before the test week."""
    # Only this command needs PyTorch.
    from dev.grouping.training import train_model

    training_headlines = [
        headline for headline in read_corpus(headlines).values() if headline.day < FIRST_TEST_DAY
    ]
    save_grouping_model(train_model(training_headlines, read_word_vectors(vectors)))
    typer.echo(f"Trained on {len(training_headlines)} headlines.")


@commands.command("evaluate")
def evaluate_events(
    events_file: Annotated[Path, typer.Option(exists=True, help="From `replay --events-file`.")],
    headlines: HeadlineFiles,
) -> None:
    """Print the precision and recall of a replay's events on the test week's labelled pairs."""
    corpus, event_indexes = read_corpus(headlines), read_event_indexes(events_file)
    test_headlines = [headline for headline in corpus.values() if headline.day >= FIRST_TEST_DAY]
    day_pairs = list(list_day_pairs(test_headlines, EventLabels()))
    pair_sets = {
        "Sampled similar pairs": read_sampled_pairs(corpus),
        "All similar pairs": list(filter(is_similar_pair, day_pairs)),
        "All pairs": day_pairs,
    }
    for name, pairs in pair_sets.items():
        merged_count, same_event_count, correct_count = count_pairs(pairs, event_indexes)
        typer.echo(f"{name}: {len(pairs)}")
        typer.echo(f"  Merged pairs that are one event: {correct_count} of {merged_count}")
        typer.echo(f"  Same-event pairs that are merged: {correct_count} of {same_event_count}")


commands()
