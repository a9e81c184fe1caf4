from sqlmodel import select

from app.domain.events.reports import build_stored_report, load_reports
from app.domain.headlines.models import Headline
from app.scoring.scorer import score_headline


def test_built_report_equals_the_loaded_one(report, session):
    title = "Gold surges as central banks add to reserves"
    report(title)
    headline = session.exec(select(Headline)).one()

    built_report = build_stored_report(headline, score_headline(title))

    assert built_report.scores
    assert load_reports(session, [headline.event_id]) == {headline.event_id: [built_report]}
