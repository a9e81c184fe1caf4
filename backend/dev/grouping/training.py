"""Trains the grouping model on recorded headlines and the written stories."""

from collections.abc import Sequence
from concurrent.futures import ProcessPoolExecutor
from functools import partial

from app.domain.events.grouping_model import GroupingModel
from app.domain.events.index import DEFAULT_LIMITS, SearchLimits
from app.domain.events.tokens import MAX_TOKEN_COUNT
from app.scoring.model.weights import FloatArray
from dev.grouping.corpus import RecordedHeadline
from dev.grouping.examples import join_examples, list_examples
from dev.grouping.fitting import fit_network
from dev.grouping.labels import EventLabels
from dev.grouping.statistics import count_words
from dev.grouping.stories import read_stories
from dev.grouping.vocabulary import build_vocabulary

NETWORK_COUNT = 2
# A story has no unrelated headlines, so even its distant pairs are worth learning.
STORY_LIMITS = SearchLimits(lookup_word_count=MAX_TOKEN_COUNT, min_rank=-0.3)


def train_model(
    headlines: Sequence[RecordedHeadline], word_vectors: dict[str, FloatArray]
) -> GroupingModel:
    """`headlines` are oldest first. Each network trains on a core of its own."""
    stories = list(read_stories())
    titles = [headline.stored_title for headline in headlines]
    written_titles = [headline.stored_title for story in stories for headline in story.headlines]
    statistics = count_words(titles)
    vocabulary = build_vocabulary([*titles, *written_titles], word_vectors)
    compare = partial(list_examples, statistics=statistics, word_indexes=vocabulary.indices)
    parts = list(compare(headlines, EventLabels().get_probability, DEFAULT_LIMITS))
    recorded_count = sum(len(part.targets) for part in parts)
    for story in stories:
        parts += compare(story.headlines, story.get_probability, STORY_LIMITS)
    fit = partial(fit_network, join_examples(parts), recorded_count, vocabulary)
    with ProcessPoolExecutor(NETWORK_COUNT) as executor:
        networks = list(executor.map(fit, range(NETWORK_COUNT)))
    return GroupingModel(statistics, vocabulary.indices, networks)
