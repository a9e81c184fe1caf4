import pytest

DEAL_TITLES = [
    "Oracle to buy Brightloom for $4.2 billion",
    "Oracle offers $4.2 billion in cash for Brightloom",
    "Oracle picks Brightloom, a software maker, for a $4.2 billion acquisition",
]
MINUTES_PER_DAY = 24 * 60


@pytest.mark.parametrize(
    "title",
    [
        "Bank of Japan keeps interest rates unchanged",
        "US May nonfarm payrolls 120K vs 90K expected",
        "Nike beats quarterly revenue estimates",
        "Nike forecasts a margin drop in holiday quarter",
    ],
)
def test_first_report_flags_a_major_event(report, list_events, scenario, title):
    report(title)

    assert list_events()[0].major_at == scenario.now


@pytest.mark.parametrize(
    "title",
    [
        "Bank of Japan expected to keep interest rates unchanged",
        "Nike earnings preview: what to watch",
        "US housing starts 1.31M vs 1.30M expected",
        "Brazil's Nike distributor beats quarterly estimates",
        "Bank of Thailand keeps interest rates unchanged",
    ],
)
def test_preview_or_minor_release_is_ordinary(report, list_events, title):
    report(title)

    assert list_events()[0].major_at is None


def test_recap_days_later_is_ordinary(report, list_events):
    report("Bank of Japan keeps interest rates unchanged", "Northlight Wire")
    report("BoJ stands pat, trims its outlook", "Harbor Markets")
    report("BoJ holds rates, and the yen has noticed", minutes=2 * MINUTES_PER_DAY)

    assert [event.major_at is not None for event in list_events()] == [True, False]


def test_lone_early_report_does_not_hide_the_real_decision(report, list_events):
    report("Bank of Japan keeps interest rates unchanged")
    report("BoJ raises its policy rate to 1.5%", minutes=12 * 60)

    assert [event.major_at is not None for event in list_events()] == [True, True]


@pytest.mark.parametrize(
    ("sources", "minutes", "is_major"), [("ABC", 2, True), ("AAB", 2, False), ("ABC", 40, False)]
)
def test_three_publishers_within_minutes_make_news_major(
    report, list_events, sources, minutes, is_major
):
    for title, source in zip(DEAL_TITLES, sources, strict=True):
        report(title, source, minutes)

    assert [event.major_at is not None for event in list_events()] == [is_major]


@pytest.mark.parametrize(
    "titles",
    [
        ("Fed holds rates", "Federal Reserve stands pat", "Fed cuts rates in an emergency move"),
        ("Nike cuts its outlook", "Nike lowers annual guidance on China", "Nike beats estimates"),
    ],
)
def test_new_announcement_within_weeks_is_major(report, list_events, titles):
    report(titles[0], "Northlight Wire")
    report(titles[1], "Harbor Markets")
    report(titles[2], minutes=12 * MINUTES_PER_DAY)

    assert [event.major_at is not None for event in list_events()] == [True, True]


def test_later_burst_of_four_publishers_makes_news_major(report, list_events):
    report("Oracle weighs a $4.2 billion bid for Brightloom", "Z")
    report("Oracle clinches $4.2 billion Brightloom acquisition", "D", minutes=60)
    for title, source in zip(DEAL_TITLES, "ABC", strict=True):
        report(title, source)

    assert [event.major_at is not None for event in list_events()] == [True]


@pytest.mark.parametrize(("minutes", "is_major"), [(40, True), (100, False)])
def test_strong_news_is_major_when_a_rumour_and_a_price_report_confirm_it(
    report, list_events, minutes, is_major
):
    report("Oracle may face a $9 billion fine in Brightloom antitrust case", "A")
    report("Oracle ordered to pay $9 billion penalty in Brightloom antitrust case", "B", minutes)
    report("Oracle shares plunge on $9 billion Brightloom antitrust fine", "C", minutes)

    assert [event.major_at is not None for event in list_events()] == [is_major]


def test_slowly_covered_central_bank_speech_is_ordinary(report, list_events):
    report("Fed's Waller backs more rate hikes as inflation accelerates", "A")
    report("Fed's Waller says further rate hikes are needed", "B", minutes=30)
    report("Fed's Waller calls for higher rates", "C", minutes=30)

    assert [event.major_at for event in list_events()] == [None]


@pytest.mark.parametrize(("minutes", "is_major"), [(30, True), (60, False)])
def test_heavy_news_is_major_at_its_second_publisher(report, list_events, minutes, is_major):
    report("Oracle ordered to pay $9 billion penalty in Brightloom antitrust case", "A")
    report("Oracle loses Brightloom antitrust case, fined record $9 billion", "B", minutes)

    assert [event.major_at is not None for event in list_events()] == [is_major]


@pytest.mark.parametrize(("day", "is_major"), [(2, True), (18, False)])
def test_euro_area_inflation_is_major_only_as_a_flash(report, list_events, scenario, day, is_major):
    while scenario.now.day != day:
        scenario.advance_time(run_tasks=False, days=1)
    report("Euro zone inflation rises to 2.7%")

    assert [event.major_at is not None for event in list_events()] == [is_major]


def test_follow_up_of_major_news_is_ordinary(report, list_events):
    report("Oracle ordered to pay $9 billion penalty in Brightloom antitrust case", "A")
    report("Oracle loses Brightloom antitrust case, fined record $9 billion", "B")
    report("Moody's downgrades Oracle as debt and losses mount", "C", minutes=10 * 60)
    report("Oracle downgraded by Moody's, which warns of debt and losses", "D")

    assert [event.major_at is not None for event in list_events()] == [True, False]


def test_major_news_of_another_market_has_no_follow_up(report, list_events):
    report("Oracle ordered to pay $9 billion penalty in Brightloom antitrust case", "A")
    report("Oracle loses Brightloom antitrust case, fined record $9 billion", "B")
    report("Pfizer ordered to pay $7 billion penalty in Norvane patent case", "C", minutes=10 * 60)
    report("Pfizer loses Norvane patent case, fined record $7 billion", "D")

    assert [event.major_at is not None for event in list_events()] == [True, True]


def test_columns_do_not_make_news_major(report, list_events):
    report("Why Oracle was ordered to pay a $9 billion penalty in Brightloom case", "A")
    report("How Oracle lost the Brightloom case and was fined a record $9 billion", "B")

    assert [event.major_at for event in list_events()] == [None]


def test_wire_label_does_not_make_a_title_a_column(report, list_events):
    report("Alert: Oracle Ordered to Pay $9 Billion Penalty in Brightloom Antitrust Case", "A")
    report("Flash: Oracle Loses Brightloom Antitrust Case, Fined Record $9 Billion", "B")

    assert [event.major_at is not None for event in list_events()] == [True]
