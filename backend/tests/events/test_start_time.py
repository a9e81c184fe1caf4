import pytest

DECISION = "ECB raises its deposit rate to 3.25%"


def test_misdated_report_does_not_set_the_event_time(report, list_events, scenario):
    report("ECB hikes rates for a second time")
    report(DECISION, minutes=4 * 60)
    release_time = scenario.now
    report("ECB lifts borrowing costs, flags more to come")
    report("European Central Bank delivers a quarter-point hike")

    assert [event.first_published_at for event in list_events()] == [release_time]


@pytest.mark.parametrize(("delay_minutes", "is_release"), [(0, True), (7, False)])
def test_two_publishers_on_the_quarter_hour_set_the_event_time(
    report, list_events, scenario, delay_minutes, is_release
):
    report("ECB hikes rates for a second time", "A")
    first_time = scenario.now
    report(DECISION, "B", minutes=4 * 60 - scenario.now.minute + delay_minutes)
    second_time = scenario.now
    report("ECB: more hikes may follow", "C")

    assert list_events()[0].first_published_at == (second_time if is_release else first_time)


def test_later_coverage_does_not_move_the_time_of_earnings(report, list_events, scenario):
    report("Nike beats quarterly revenue estimates", "A")
    first_time = scenario.now
    report("Nike profit jumps on sneaker demand", "B", minutes=45)
    report("Nike raises its annual outlook", "C")
    report("Nike posts record quarterly revenue", "D")

    assert [event.first_published_at for event in list_events()] == [first_time]


def test_release_that_two_publishers_stated_keeps_its_time(report, list_events, scenario):
    report("UK inflation rises to 3.4%", "A")
    first_time = scenario.now
    report("UK CPI climbs on fuel costs", "B", minutes=20)
    report("British inflation accelerates for a third month", "C", minutes=120)
    report("UK consumer prices jump, led by air fares", "D")
    report("UK inflation quickens as rents rise", "E")

    assert [event.first_published_at for event in list_events()] == [first_time]


def test_outcome_with_a_hedge_sets_the_event_time(report, list_events, scenario):
    report("ECB raises its deposit rate to 3.25%, says more could be needed", "A")
    first_time = scenario.now
    report("ECB hikes rates for a second time", "B", minutes=20)

    assert [event.first_published_at for event in list_events()] == [first_time]


def test_news_after_a_rumour_starts_when_it_breaks(report, list_events, scenario):
    report("Oracle may face a $9 billion fine in Brightloom antitrust case", "A")
    report("Oracle ordered to pay $9 billion penalty in Brightloom antitrust case", "B", 4 * 60)
    breaking_time = scenario.now
    report("Oracle loses Brightloom antitrust case, fined record $9 billion", "C")

    assert [event.first_published_at for event in list_events()] == [breaking_time]


def test_report_at_the_usual_time_keeps_the_event_time(report, list_events, scenario):
    report("Fed keeps its policy rate unchanged at 4%", "A", minutes=3 * 60 + 46)
    usual_time = scenario.now
    report("Federal Reserve holds rates, cites firm prices", "B", minutes=16)
    report("Dollar climbs after Fed holds rates", "C")

    assert [event.first_published_at for event in list_events()] == [usual_time]
