import pytest
from typer.testing import CliRunner

from app.cli import create_cli
from app.commands import plans as commands
from tests.support.sign_in import SignInDriver
from tests.support.store import get_plan, submit_receipt, subscribe


@pytest.fixture
def run_command(services, monkeypatch):
    monkeypatch.setattr(commands, "start_production_services", lambda: services)
    return lambda *arguments: CliRunner().invoke(create_cli(), [str(value) for value in arguments])


def link_email(client, user, provider):
    credential = SignInDriver(client).build_credential(provider)
    client.post(f"/me/identities/{provider}", json=credential, headers=user.headers)


def test_grant_lasts_until_it_is_revoked(client, scenario, run_command):
    user = scenario.create_user()

    run_command("grant-pro", user.id)
    assert get_plan(client, user) == "pro"
    run_command("revoke-pro", user.id)
    assert get_plan(client, user) == "free"


def test_grant_by_email_ends_after_its_days(client, scenario, run_command):
    user = scenario.create_user()
    link_email(client, user, "google")

    run_command("grant-pro", "Trader@Example.com", "--days", 3)
    assert get_plan(client, user) == "pro"
    scenario.advance_time(days=3, run_tasks=False)
    assert get_plan(client, user) == "free"


def test_shorter_grant_does_not_cut_a_subscription_short(client, scenario, run_command):
    user = scenario.create_user()
    subscribe(client, user, has_trial=False)

    run_command("grant-pro", user.id, "--days", 1)
    scenario.advance_time(days=2, run_tasks=False)

    assert get_plan(client, user) == "pro"


def test_revoked_period_cannot_be_restored_but_the_next_counts(client, scenario, run_command):
    user = scenario.create_user()
    receipt = subscribe(client, user, has_trial=False)

    run_command("revoke-pro", user.id)

    assert submit_receipt(client, user, receipt).json()["plan"] == "free"
    scenario.advance_time(days=30)
    assert get_plan(client, user) == "pro"


def test_unknown_user_is_an_error(run_command):
    result = run_command("grant-pro", "nobody")

    assert result.exit_code == 2
    assert "matches 0 accounts" in result.output


def test_email_of_two_accounts_is_an_error(client, scenario, run_command):
    users = [scenario.create_user(), scenario.create_user()]
    link_email(client, users[0], "google")
    link_email(client, users[1], "apple")

    assert run_command("grant-pro", "trader@example.com").exit_code == 2
    assert [get_plan(client, user) for user in users] == ["free", "free"]
