from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

import pytest

from app.domain.accounts.changes import get_account_topic
from tests.support.store import (
    create_receipt,
    end_subscription,
    get_plan,
    submit_receipt,
    subscribe,
)

TRIAL_END = "2027-01-19T15:14:00Z"


def test_trial_grants_pro_for_seven_days(client, scenario, services):
    user = scenario.create_user()

    entitlement = submit_receipt(client, user, create_receipt(client)).json()

    assert entitlement == {
        "plan": "pro",
        "expiresAt": TRIAL_END,
        "subscription": {"expiresAt": TRIAL_END, "isTrial": True, "willRenew": True},
        "isTrialAvailable": False,
        "isPurchaseAvailable": True,
    }
    assert client.get("/me", headers=user.headers).json()["trialEndsAt"] == TRIAL_END
    assert services.events.list_events(get_account_topic(user.id), "account")


def test_submitting_a_receipt_again_changes_nothing(client, scenario):
    user = scenario.create_user()
    receipt = create_receipt(client)

    responses = [submit_receipt(client, user, receipt) for _ in range(2)]

    assert responses[0].json() == responses[1].json()


@pytest.mark.parametrize("receipt", ["unknown", "", "a\x00b", "r" * 200_001], ids=len)
def test_invalid_receipt_changes_nothing(client, scenario, receipt):
    user = scenario.create_user()

    assert submit_receipt(client, user, receipt).status_code == 422
    assert get_plan(client, user) == "free"


def test_receipt_belongs_to_one_account_even_in_a_race(client, scenario):
    users = [scenario.create_user() for _ in range(4)]
    receipt = create_receipt(client)

    with ThreadPoolExecutor(4) as executor:
        responses = list(executor.map(lambda user: submit_receipt(client, user, receipt), users))

    assert [response.json().get("code") for response in responses].count("receipt_in_use") == 3
    assert sorted(get_plan(client, user) for user in users) == ["free", "free", "free", "pro"]


def test_account_gets_one_trial_but_can_still_subscribe(client, scenario):
    user = scenario.create_user()
    end_subscription(client, subscribe(client, user), is_immediate=True)

    response = submit_receipt(client, user, create_receipt(client))

    assert (response.status_code, response.json()["code"]) == (409, "trial_already_used")
    assert get_plan(client, user) == "free"
    subscribe(client, user, has_trial=False)
    assert get_plan(client, user) == "pro"


def test_restoring_an_expired_receipt_grants_nothing(client, scenario):
    receipt = create_receipt(client)
    end_subscription(client, receipt, is_immediate=True)

    entitlement = submit_receipt(client, scenario.create_user(), receipt).json()

    assert (entitlement["plan"], entitlement["subscription"]) == ("free", None)


def test_expired_receipt_does_not_end_a_newer_subscription(client, scenario):
    user = scenario.create_user()
    expired_receipt = subscribe(client, user)
    end_subscription(client, expired_receipt, is_immediate=True)
    subscribe(client, user, has_trial=False)

    assert submit_receipt(client, user, expired_receipt).json()["plan"] == "pro"


def test_slow_store_does_not_block_other_requests(client, scenario, services, monkeypatch):
    user = scenario.create_user()
    receipt = create_receipt(client)
    purchase = services.purchase_verifier.verify_receipt(receipt)
    purchase_count = services.settings.database_pool_size
    barrier = Barrier(purchase_count + 1, timeout=60)

    def verify_after_release(_receipt):
        barrier.wait()
        barrier.wait()
        return purchase

    monkeypatch.setattr(services.purchase_verifier, "verify_receipt", verify_after_release)
    with ThreadPoolExecutor(purchase_count) as executor:
        responses = executor.map(
            lambda _: submit_receipt(client, user, receipt), range(purchase_count)
        )
        barrier.wait()
        assert get_plan(client, user) == "free"
        barrier.wait()

    assert {response.status_code for response in responses} == {200}
