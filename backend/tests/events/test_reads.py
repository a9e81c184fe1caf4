from sqlmodel import select

from app.domain.market_state.models import StateChange
from app.domain.reads.models import TriggerType
from tests.support.news import add_report, correct_report

URL = "https://news.example/gold"


def test_event_posts_one_story_per_market(scenario):
    first = add_report(scenario, ["XAUUSD"], strength=80)
    add_report(scenario, ["XAUUSD", "XAGUSD"], strength=40, event_id=first.event_id)

    assert len(scenario.list_reads("XAUUSD", "story")) == 1
    assert len(scenario.list_reads("XAGUSD", "story")) == 1


def test_strong_read_is_titled_by_the_heaviest_event_on_its_side(scenario):
    add_report(scenario, ["XAUUSD"], "bear", 70)
    first = add_report(scenario, ["XAUUSD"], strength=40, title="The heaviest event")
    add_report(scenario, ["XAUUSD"], strength=20, event_id=first.event_id)
    add_report(scenario, ["XAUUSD"], strength=10, title="A small event")
    add_report(scenario, ["XAUUSD"], strength=50, title="The report that crosses the line")

    read = scenario.list_reads("XAUUSD")[-1]
    assert (read.title, read.trigger_type) == ("The heaviest event", TriggerType.HEADLINE)


def test_withdrawal_posts_a_read_triggered_by_a_correction(scenario, session):
    add_report(scenario, ["XAUUSD"], "bear", 40)
    correct_report(scenario, add_report(scenario, ["XAUUSD"], strength=90))

    last_change = session.exec(select(StateChange).order_by(StateChange.id.desc())).first()
    assert scenario.list_reads("XAUUSD")[-1].trigger_type == TriggerType.CORRECTION
    assert last_change.is_correction


def test_expiry_after_an_earlier_correction_is_an_expiry(scenario):
    add_report(scenario, ["XAUUSD"], "bear", 90)
    scenario.advance_time(hours=1)
    add_report(scenario, ["XAUUSD"], strength=40)
    correct_report(scenario, add_report(scenario, ["XAUUSD"], strength=5))

    scenario.advance_time(hours=23, minutes=1)

    assert scenario.list_reads("XAUUSD")[-1].trigger_type == TriggerType.EXPIRY


def test_corrected_title_stays_in_its_event_and_leads_it(report, list_events, scenario):
    report("Gold surges to a record as central banks buy", url=URL)
    report("CORRECTED-Gold plunges from a record as central banks sell", url=URL)

    (event,) = list_events()
    assert event.title == "Gold plunges from a record as central banks sell"
    assert scenario.list_reads("XAUUSD")[-1].trigger_type == TriggerType.CORRECTION


def test_retraction_withdraws_its_event(report, list_events):
    report("Gold surges to a record as central banks buy", url=URL)
    report("WITHDRAWN: Gold surges to a record as central banks buy", url=URL)

    assert [event.is_withdrawn for event in list_events()] == [True]


def test_copy_of_a_withdrawn_report_starts_no_event(report, list_events):
    report("Nike cuts its annual outlook", url=URL)
    report("WITHDRAWN: Nike cuts its annual outlook", url=URL)
    report("Nike cuts its annual outlook", "Harbor Markets")

    assert [event.is_withdrawn for event in list_events()] == [True]


def test_corrected_lead_keeps_its_weight_and_posts_a_story(report, scenario):
    report("ECB raises rates by 25 basis points", url=URL)
    report("European Central Bank hikes its deposit rate again", "Harbor Markets")
    report("ECB lifts borrowing costs, flags more to come", "Summit Daily")
    report("CORRECTED-ECB raises rates by 50 basis points", url=URL)

    original, correction = scenario.list_reads("EURUSD", "story")
    assert original.superseded_by_id == correction.id
