"""A client that follows the app's protocol: refetch on `subscribed`, then merge socket events."""

import json
from contextlib import ExitStack, suppress

import httpx
from websockets.exceptions import ConnectionClosed
from websockets.sync.client import connect

STATE_FIELDS = ("lean", "netWeight", "strength")


def select_state(row):
    return {name: row[name] for name in STATE_FIELDS}


class LiveBoard:
    def __init__(self, api_url, user):
        self.api_url = api_url
        self.connection_count = 0
        self.read_ids = set()
        self._user = user
        self._states = {}
        self._socket = None
        self._exit_stack = ExitStack()

    def fetch_states(self):
        response = httpx.get(f"{self.api_url}/board", headers=self._user.headers, timeout=60)
        entries = response.raise_for_status().json()["entries"]
        return {entry["symbol"]: select_state(entry) for entry in entries}

    def is_current(self):
        """Apply the received events, reconnecting if needed, and compare with the API's board."""
        try:
            if self._socket is None:
                self._open_socket()
            self._apply_events()
            return self._states == self.fetch_states()
        except (ConnectionClosed, httpx.HTTPError):
            self.close()
            return False

    def close(self):
        self._exit_stack.close()
        self._socket = None

    def _open_socket(self):
        symbols = list(self.fetch_states())
        url = f"{self.api_url.replace('http', 'ws')}/ws"
        self._socket = self._exit_stack.enter_context(connect(url, max_queue=None))
        self._socket.send(json.dumps({"type": "auth", "token": self._user.token}))
        self._socket.send(json.dumps({"type": "subscribe", "marketIds": symbols}))
        while json.loads(self._socket.recv())["type"] != "subscribed":
            pass
        self._states = self.fetch_states()
        self.connection_count += 1

    def _apply_events(self):
        with suppress(TimeoutError):
            while event := json.loads(self._socket.recv(timeout=0)):
                if "row" in event:
                    self._states[event["row"]["symbol"]] = select_state(event["row"])
                elif "read" in event:
                    self.read_ids.add(event["read"]["id"])
