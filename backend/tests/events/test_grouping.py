import pytest

DECISION = "ECB raises its deposit rate to 3.25%"


@pytest.mark.parametrize(
    "titles",
    [
        (DECISION, "Euro firms as European Central Bank hikes rates", "ECB: more hikes may follow"),
        ("US June CPI 2.9% vs 2.6% expected", "U.S. inflation accelerates on costlier fuel"),
        ("Nike beats quarterly revenue estimates", "Nike shares jump after earnings"),
        ("Nike beats quarterly revenue estimates", "Nike growth slows in China"),
        ("Oracle to buy Brightloom for $4.2 billion", "Brightloom agrees $4.2 billion Oracle deal"),
        ("US June CPI 2.9% vs 2.6% expected", "US inflation heats up", "Gold slides after US CPI"),
        ("Fed's Waller: hiring has cooled", "Fed's Waller: we can be patient on rates"),
    ],
)
def test_reports_in_different_words_are_one_event(report, list_events, titles):
    for title in titles:
        report(title)

    assert [event.report_count for event in list_events()] == [len(titles)]


@pytest.mark.parametrize(
    "titles",
    [
        (DECISION, "Bank of England raises its key rate to 3.25%"),
        ("Nike beats quarterly revenue estimates", "Intel beats quarterly revenue estimates"),
        ("Nike sets the date of its investor day", "Intel sets the date of its investor day"),
        ("US June CPI 2.9% vs 2.6% expected", "US June PPI 2.9% vs 2.6% expected"),
        ("US June CPI 2.9% vs 2.6% expected", "UK June CPI 2.9% vs 2.6% expected"),
        ("Oracle to buy Brightloom for $4.2 billion", "Oracle to sell its Harbor hardware unit"),
        ("Fed's Waller: hiring has cooled", "Fed's Daly: hiring is still firm"),
        ("ECB set to raise its deposit rate to 3.25%", DECISION),
    ],
)
def test_similar_reports_of_different_subjects_are_two_events(report, list_events, titles):
    for title in titles:
        report(title)

    assert len(list_events()) == 2


def test_event_is_titled_by_its_first_hand_report(report, list_events):
    report("Euro firms as ECB hikes rates")
    report(DECISION)

    assert [event.title for event in list_events()] == [DECISION]


def test_event_lists_each_publisher_once(report, list_events):
    report(DECISION, "Northlight Wire")
    report("ECB hikes rates for a second time", "Harbor Markets")
    report("ECB lifts borrowing costs, flags more to come", "Northlight Wire")

    assert list_events()[0].publishers == ["Northlight Wire", "Harbor Markets"]


def test_dev_headlines_stay_separate_events(scenario, list_events):
    scenario.add_headline("EURUSD", "bull", 60, title=DECISION)
    scenario.add_headline("EURUSD", "bull", 60, title=DECISION)

    assert [event.major_at for event in list_events()] == [None, None]


def test_opposite_news_is_another_event(report, list_events):
    report("OPEC+ agrees to cut oil output, sources say", "Northlight Wire")
    report("OPEC+ agrees to raise oil output, sources say", "Harbor Markets")

    assert len(list_events()) == 2


def test_unnamed_us_inflation_joins_the_pce_report_of_its_day(report, list_events):
    report("US core PCE 2.9% y/y vs 2.6% expected")
    report("Fed's preferred inflation gauge accelerates")
    report("US inflation heats up as households keep spending")

    assert [event.subject for event in list_events()] == ["us:PCE inflation"]


@pytest.mark.parametrize(
    ("title", "subject"),
    [
        ("US weekly jobless claims fall to 210,000", "us:jobless claims"),
        ("Nike is downgraded as a boardroom dispute weighs on outlook", None),
    ],
)
def test_event_has_the_subject_that_its_title_announces(report, list_events, title, subject):
    report(title)

    assert [event.subject for event in list_events()] == [subject]


@pytest.mark.parametrize(
    "later_title",
    [
        "Morgan Stanley cuts Nike to underweight after shoe recall",
        "Nike design chief resigns after shoe recall",
    ],
)
def test_next_stage_of_a_running_story_is_another_event(report, list_events, later_title):
    report("Nike recalls 3 million running shoes over faulty soles", "A")
    report("Nike Issues Recall of 3 Million Shoes as Soles Crack", "B")
    report("Nike shoe recall covers 3 million pairs", "C")

    report(later_title, "D", minutes=120)

    assert [event.report_count for event in list_events()] == [3, 1]


def test_late_recap_does_not_draw_other_news_into_earnings(report, list_events):
    report("Nike beats quarterly revenue estimates", "A")
    report("Nike profit jumps on sneaker demand", "B")
    report("Nike shares jump after earnings", "C", minutes=10 * 60)

    report("Nike fined $9 billion in antitrust case", "D", minutes=10)

    assert [event.report_count for event in list_events()] == [3, 1]
