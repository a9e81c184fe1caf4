import json
from dataclasses import replace
from pathlib import Path
from uuid import UUID

from app.services.push import PushPayload

# The app's tests tap these same messages.
MESSAGES_PATH = Path(__file__).parents[3] / "frontend/tests/remote-pushes.json"
PAYLOAD = PushPayload(
    idempotency_key="attempt-key",
    alert_id=UUID(int=1),
    collapse_key="event-key",
    read_id=None,
    symbol="XAUUSD",
    symbols=("XAUUSD",),
    title="Gold: strong bullish read",
    body="Gold climbs to a record",
    is_silent=False,
    devices=(),
)


def test_the_vendor_messages_are_those_that_the_app_reads():
    messages = {"apns": PAYLOAD.build_apns_body(), "fcm": PAYLOAD.build_fcm_message("device-token")}

    assert messages == json.loads(MESSAGES_PATH.read_text())


def test_a_silent_push_makes_no_sound_on_either_platform():
    payload = replace(PAYLOAD, is_silent=True)

    assert payload.build_apns_body()["aps"].keys() == {"alert", "interruption-level"}
    android = payload.build_fcm_message("device-token")["android"]
    assert android["notification"]["channel_id"] == "silent-alerts"
