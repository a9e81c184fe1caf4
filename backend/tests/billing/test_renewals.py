from dataclasses import replace
from datetime import timedelta

import pytest
from hypothesis import given
from hypothesis import strategies as st
from sqlmodel import select

from app.features.billing.models import Subscription
from app.features.billing.rules import calculate_next_check
from app.features.billing.tasks import verify_due_subscriptions
from app.services.purchase_verifier import UnavailablePurchaseVerifier, VerifiedPurchase
from tests.support.scenario import START_TIME
from tests.support.store import end_subscription, get_plan, submit_receipt, subscribe


def get_next_check_time(services):
    with services.open_session() as session:
        return session.exec(select(Subscription.next_check_at)).one()


def test_trial_renews_without_a_moment_on_the_free_plan(client, scenario, services):
    user = scenario.create_user()
    subscribe(client, user)

    while scenario.now < START_TIME + timedelta(days=8):
        scenario.set_time(get_next_check_time(services), run_tasks=False)
        assert get_plan(client, user) == "pro"
        verify_due_subscriptions(services)

    assert client.get("/billing/entitlement", headers=user.headers).json()["subscription"] == {
        "expiresAt": "2027-02-18T15:14:00Z",
        "isTrial": False,
        "willRenew": True,
    }


def test_cancelled_subscription_ends_with_its_period_without_a_job(client, scenario):
    user = scenario.create_user()
    end_subscription(client, subscribe(client, user), is_immediate=False)

    scenario.advance_time(days=7, seconds=-1, run_tasks=False)
    assert get_plan(client, user) == "pro"
    scenario.advance_time(seconds=1, run_tasks=False)
    assert get_plan(client, user) == "free"


def test_refund_is_noticed_within_a_day(client, scenario, services):
    user = scenario.create_user()
    receipt = subscribe(client, user, has_trial=False)
    services.purchase_verifier.end_subscription(receipt, is_immediate=True)

    scenario.advance_time(days=1)

    assert get_plan(client, user) == "free"
    assert get_next_check_time(services) is None


def test_renewal_is_picked_up_after_a_store_outage(client, scenario, services):
    user = scenario.create_user()
    subscribe(client, user)
    scenario.advance_time(days=8, run_tasks=False)
    verify_due_subscriptions(replace(services, purchase_verifier=UnavailablePurchaseVerifier()))
    assert get_plan(client, user) == "free"

    verify_due_subscriptions(services)

    assert get_plan(client, user) == "pro"


def test_receipt_unknown_to_the_store_keeps_its_period(client, scenario, services):
    user = scenario.create_user()
    subscribe(client, user)
    services.purchase_verifier.clear()

    scenario.advance_time(days=1)

    assert get_plan(client, user) == "pro"
    assert get_next_check_time(services) == scenario.now + timedelta(days=1)


@given(st.timedeltas(timedelta(minutes=2), timedelta(days=400)), st.booleans())
def test_next_check_precedes_the_expiry(remaining_time, will_renew):
    purchase = VerifiedPurchase(
        subscription_id="1",
        receipt="receipt-1",
        expires_at=START_TIME + remaining_time,
        is_trial=False,
        will_renew=will_renew,
    )

    next_check_time = calculate_next_check(purchase, START_TIME)

    assert START_TIME < next_check_time < purchase.expires_at


@pytest.mark.parametrize(("finish_day", "expected_plan"), [(2, "pro"), (4, "free")])
def test_store_refunds_a_purchase_unfinished_for_three_days(
    client, services, scenario, finish_day, expected_plan
):
    user = scenario.create_user()
    purchase = {"hasTrial": False, "isFinished": False}
    receipt = client.post("/dev/store/subscriptions", json=purchase).json()["receipt"]
    submit_receipt(client, user, receipt).raise_for_status()

    scenario.advance_time(days=finish_day, run_tasks=False)
    client.post(f"/dev/store/subscriptions/{receipt}/finish").raise_for_status()
    scenario.advance_time(days=2, run_tasks=False)
    verify_due_subscriptions(services)

    assert get_plan(client, user) == expected_plan
