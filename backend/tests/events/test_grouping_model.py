"""The pair network and its inputs. No test needs a database."""

from datetime import timedelta
from uuid import uuid4

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from app.domain.events.grouping_model import load_grouping_model
from app.domain.events.index import Group, Neighbors, Report
from app.domain.events.profiles import build_profile
from app.domain.events.tokens import MAX_TOKEN_COUNT, NUMBER_WORD, list_tokens
from app.scoring.scorer import score_headline
from tests.support.scenario import START_TIME

DEAL_TITLE = "Oracle to buy Brightloom for $4.2 billion"
SAME_DEAL_TITLE = "Brightloom agrees $4.2 billion Oracle deal"
OTHER_TITLE = "Oracle opens a data centre in Lisbon"


def build_report(title, minutes=0):
    time = START_TIME + timedelta(minutes=minutes)
    profile = build_profile(title, score_headline(title))
    return Report(time, f"Wire {minutes}", title, profile, Group(uuid4(), time))


def compare_titles(new_title, earlier_titles):
    candidates = [build_report(title) for title in earlier_titles]
    neighbors = Neighbors(candidates, candidates)
    new_report = build_report(new_title, minutes=5)
    return list(load_grouping_model().compare_reports(new_report, neighbors).values())


def test_a_rewording_is_more_probable_than_other_news_of_the_company():
    same_probability, other_probability = compare_titles(DEAL_TITLE, [SAME_DEAL_TITLE, OTHER_TITLE])

    assert same_probability > 0.5 > other_probability


def test_padding_to_a_longer_title_does_not_change_a_probability():
    long_title = f"{OTHER_TITLE}{' in the' * 10}"

    padded_probability, _ = compare_titles(DEAL_TITLE, [SAME_DEAL_TITLE, long_title])
    probability, _ = compare_titles(DEAL_TITLE, [SAME_DEAL_TITLE, OTHER_TITLE])

    assert padded_probability == pytest.approx(probability, abs=1e-5)


@settings(max_examples=50)
@given(st.text(max_size=300), st.lists(st.text(max_size=300), min_size=1, max_size=3))
def test_any_titles_get_one_probability_per_pair(new_title, earlier_titles):
    probabilities = compare_titles(new_title, earlier_titles)

    assert [0 <= probability <= 1 for probability in probabilities] == [True] * len(earlier_titles)


def test_tokens_drop_case_dots_and_possessives():
    words = [token.word for token in list_tokens("U.S. probes Oracle’s 4.2% stake")]

    assert words == ["us", "probes", "oracle", NUMBER_WORD, "%", "stake"]


def test_different_numbers_have_different_stems():
    first, second = list_tokens("4.2 4.3")

    assert first.stem != second.stem


def test_a_long_title_is_cut_to_the_token_limit():
    assert len(list_tokens("word " * 100)) == MAX_TOKEN_COUNT
