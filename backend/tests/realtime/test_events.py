from datetime import UTC, datetime, timedelta
from unittest.mock import Mock

from sqlmodel import delete

from app.delivery.realtime import authentication
from app.domain.accounts.changes import add_account_event
from app.domain.accounts.models import User, UserSession
from app.domain.accounts.plans import Plan
from app.domain.outbox.service import commit_and_publish
from tests.support.sockets import open_socket, receive_close_code, receive_events


def receive_strong_reads(services, socket):
    reads = [event["read"] for event in receive_events(services, socket, "read")]
    return [read for read in reads if read.get("kind") != "story"]


def revoke_sessions(session, user):
    session.exec(delete(UserSession).where(UserSession.user_id == user.id))
    session.commit()


def announce_account_change(services, user):
    with services.open_session() as session:
        add_account_event(session, user.id)
        commit_and_publish(services, session)


def set_plan_expiry(session, user, expires_at):
    session.get_one(User, user.id).plan_expires_at = expires_at
    session.commit()


def test_socket_receives_only_its_subscribed_markets(client, services, scenario):
    with open_socket(client, scenario.create_user(), ["XAUUSD", "UNKNOWN"]) as socket:
        scenario.add_headline("WTI")
        scenario.add_headline("XAUUSD")

        states = receive_events(services, socket, "state")

    assert [event["row"]["symbol"] for event in states] == ["XAUUSD"]


def test_subscribe_replaces_the_previous_markets(client, services, scenario):
    with open_socket(client, scenario.create_user(), ["XAUUSD"]) as socket:
        socket.send_json({"type": "subscribe", "marketIds": ["WTI"]})
        socket.receive_json()
        scenario.add_price("XAUUSD", 2400)
        scenario.add_price("WTI", 70)

        prices = receive_events(services, socket, "price")

    assert [event["row"]["symbol"] for event in prices] == ["WTI"]


def test_strong_read_is_locked_on_free_and_visible_on_pro(client, services, scenario):
    for plan, symbol, is_locked in [("free", "XAUUSD", True), ("pro", "WTI", False)]:
        with open_socket(client, scenario.create_user(plan), [symbol]) as socket:
            scenario.add_headline(symbol)

            [read] = receive_strong_reads(services, socket)

        assert read["isLocked"] is is_locked


def test_board_event_reaches_only_its_user(client, services, scenario):
    user, other_user = scenario.create_user(), scenario.create_user()
    with open_socket(client, user) as socket, open_socket(client, other_user) as other_socket:
        client.put("/board/WTI", headers=user.headers)

        assert receive_events(services, socket) == [{"type": "board"}]
        assert receive_events(services, other_socket) == []


def test_pause_event_needs_no_subscription(client, services, scenario):
    with open_socket(client, scenario.create_user()) as socket:
        scenario.set_time(datetime(2027, 1, 15, 22, tzinfo=UTC))

        [event] = receive_events(services, socket, "pause")

    assert (event["desk"], event["isPaused"]) == ("macro", True)


def test_upgrade_moves_the_socket_to_pro_topics(client, services, scenario):
    user = scenario.create_user("free")
    with open_socket(client, user, ["XAUUSD"]) as socket:
        scenario.set_plan(user, "pro")
        assert receive_events(services, socket) == [{"type": "account"}]
        scenario.add_headline("XAUUSD")

        [read] = receive_strong_reads(services, socket)

    assert read["isLocked"] is False


def test_no_pro_payload_follows_a_downgrade(client, services, scenario):
    user = scenario.create_user("pro")
    with open_socket(client, user, ["XAUUSD"]) as socket:
        scenario.set_plan(user, "free")
        scenario.add_headline("XAUUSD")

        assert all(read["isLocked"] for read in receive_strong_reads(services, socket))


def test_no_pro_payload_follows_the_plan_expiry(client, services, session, scenario):
    user = scenario.create_user("pro")
    set_plan_expiry(session, user, scenario.now + timedelta(minutes=1))
    with open_socket(client, user, ["XAUUSD"]) as socket:
        scenario.advance_time(minutes=1, run_tasks=False)
        scenario.add_headline("XAUUSD")

        assert all(read["isLocked"] for read in receive_strong_reads(services, socket))


def test_quiet_socket_is_told_when_its_plan_expires(client, session, scenario):
    user = scenario.create_user("pro")
    set_plan_expiry(session, user, scenario.now + timedelta(minutes=1))
    with open_socket(client, user) as socket:
        scenario.advance_time(minutes=1, run_tasks=False)

        assert socket.receive_json() == {"type": "account"}


def test_downgrade_during_authentication_is_not_missed(client, services, scenario, monkeypatch):
    user = scenario.create_user("pro")
    authenticator, hub = client.app.state.socket_authenticator, client.app.state.socket_hub
    authenticate_token = authenticator.authenticate_token

    async def authenticate_then_downgrade(token):
        viewer = await authenticate_token(token)
        if viewer.plan == Plan.PRO:
            scenario.set_plan(user, "free")
            await hub.dispatch_messages(services.events.messages[-1:])
        return viewer

    monkeypatch.setattr(services.events, "publish", services.events.messages.extend)
    monkeypatch.setattr(authenticator, "authenticate_token", authenticate_then_downgrade)
    with client.websocket_connect("/ws") as socket:
        socket.send_json({"type": "auth", "token": user.token})

        assert [socket.receive_json()["type"] for _ in range(2)] == ["ready", "account"]


def test_revoked_session_closes_with_4401(client, services, session, scenario):
    user = scenario.create_user()
    with open_socket(client, user) as socket:
        revoke_sessions(session, user)
        announce_account_change(services, user)

        assert receive_close_code(socket) == 4401


def test_revoked_session_closes_even_if_its_event_was_lost(client, session, scenario, hub):
    user = scenario.create_user()
    with open_socket(client, user) as socket:
        revoke_sessions(session, user)
        scenario.set_time(scenario.now + hub.limits.max_authentication_age, run_tasks=False)

        assert receive_close_code(socket) == 4401


def test_socket_that_cannot_be_verified_again_closes_with_1013(
    client, services, scenario, monkeypatch
):
    user = scenario.create_user("pro")
    with open_socket(client, user) as socket:
        monkeypatch.setattr(authentication, "authenticate_token", Mock(side_effect=TimeoutError))
        announce_account_change(services, user)

        assert receive_close_code(socket) == 1013
