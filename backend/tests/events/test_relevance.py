from hypothesis import given
from hypothesis import strategies as st

from app.domain.events.relevance import diminish_relevance
from app.domain.headlines.weight import calculate_weight

scores = st.tuples(st.integers(0, 100), st.integers(0, 100).map(lambda percent: percent / 100))


def weigh_reports(reports):
    weights = []
    for strength, relevance in reports:
        weights.append(calculate_weight(strength, diminish_relevance(strength, relevance, weights)))
    return weights


@given(st.lists(scores, min_size=1, max_size=60))
def test_event_weighs_at_most_twice_its_heaviest_report(reports):
    weights = weigh_reports(reports)

    assert sum(weights) <= 2 * max(weights)


def test_each_further_report_weighs_less_and_more_than_nothing():
    weights = weigh_reports([(60, 1)] * 50)

    assert weights == sorted(set(weights), reverse=True)
    assert (weights[0], weights[1], weights[-1] > 0) == (60, 30, True)


def test_clear_report_after_a_vague_one_keeps_its_weight():
    assert weigh_reports([(20, 1), (90, 1)]) == [20, 90]
