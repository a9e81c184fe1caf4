import pytest

from app.domain.events.models import EventKind


def test_late_price_recap_does_not_title_earnings(report, list_events):
    expected_title = "Nike shares slip after quarterly earnings"
    report(expected_title)
    report("Nike plunges as earnings beat leaves investors cold", "Harbor Markets", minutes=150)

    assert [event.title for event in list_events()] == [expected_title]


@pytest.mark.parametrize(
    ("title", "expected_kind"),
    [
        ("Nike returns to profit as discounts end", EventKind.EARNINGS),
        ("Nike swings to a $300 million loss", EventKind.EARNINGS),
        ("Nike sets out a plan to return to profit", EventKind.OTHER),
    ],
)
def test_change_between_profit_and_loss_is_earnings(report, list_events, title, expected_kind):
    report(title)

    assert [event.kind for event in list_events()] == [expected_kind]
