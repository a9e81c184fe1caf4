"""Simulates the app in a purchase against the stand-in store."""


def create_receipt(client, has_trial=True):
    return client.post("/dev/store/subscriptions", json={"hasTrial": has_trial}).json()["receipt"]


def submit_receipt(client, user, receipt):
    return client.post("/billing/purchases", json={"receipt": receipt}, headers=user.headers)


def subscribe(client, user, has_trial=True):
    receipt = create_receipt(client, has_trial)
    submit_receipt(client, user, receipt).raise_for_status()
    return receipt


def end_subscription(client, receipt, is_immediate):
    path = f"/dev/store/subscriptions/{receipt}/end"
    client.post(path, json={"isImmediate": is_immediate}).raise_for_status()


def get_plan(client, user):
    return client.get("/me", headers=user.headers).json()["plan"]
