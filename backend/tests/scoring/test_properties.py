from itertools import pairwise

from hypothesis import given, settings
from hypothesis import strategies as st

from app.markets.catalog import get_catalog
from app.scoring.drivers import get_drivers
from app.scoring.lexicon.files import expand_phrase
from app.scoring.parsing.dictionary import iterate_patterns
from app.scoring.parsing.parser import MAX_TITLE_LENGTH
from app.scoring.scorer import score_headline

# One phrase per distinct entry, so that every kind of term is drawn about equally often.
PHRASES = list(
    {
        (entry.kind, entry.role, entry.sign, entry.topic, entry.scope, entry.casing): " ".join(
            expand_phrase(pattern)[0]
        )
        for pattern, entry in iterate_patterns()
    }.values()
)
OTHER_TOKENS = [",", ";", ":", "-", "?", "3.5%", "-0.2%", "$40", "Acme", "(F)", "Target", "to"]

word_sequences = st.lists(st.sampled_from(PHRASES) | st.sampled_from(OTHER_TOKENS), max_size=14)
titles = word_sequences.map(" ".join) | st.text()


@settings(max_examples=300, derandomize=True, deadline=None)
@given(titles)
def test_scores_are_well_formed(title):
    scores = score_headline(title)

    assert len({score.symbol for score in scores}) == len(scores)
    for score in scores:
        assert score.symbol in get_catalog()
        assert 0 < score.strength <= 100
        assert 0 < score.relevance <= 1
        assert score.relevance == round(score.relevance, 2)
        assert score.driver in get_drivers()


@settings(max_examples=200, derandomize=True, deadline=None)
@given(titles)
def test_phrases_are_disjoint_spans_of_the_title(title):
    for score in score_headline(title):
        offsets = [offset for span in score.phrases for offset in span]

        assert offsets[0] >= 0
        assert offsets[-1] <= len(title)
        assert all(first < second for first, second in pairwise(offsets))


def test_text_past_the_length_limit_is_ignored():
    title = "Gold rises".ljust(MAX_TITLE_LENGTH) + "while silver falls"

    assert score_headline(title) == score_headline("Gold rises")
