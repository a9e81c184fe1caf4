import limits
import pytest

from app.features.watchlists.service import MAX_FILE_BYTES, build_watchlist
from app.services.rate_limit import RateLimitScope

CONTENT = b"###Metals,OANDA:XAUUSD,TVC:GOLD,BINANCE:ETHUSDT,NASDAQ:AAPL"
SEVEN_SYMBOLS = ["EURUSD", "XAUUSD", "WTI", "SPX", "AAPL", "NVDA", "TSLA"]


@pytest.fixture
def user(scenario):
    return scenario.create_user()


def upload_file(client, user, content=CONTENT, file_name="list.txt"):
    return client.post("/watchlist", files={"file": (file_name, content)}, headers=user.headers)


def get_watchlist(client, user):
    return client.get("/watchlist", headers=user.headers).json()["watchlist"]


def pin_symbols(client, user, symbols):
    return client.post("/watchlist/pins", json={"symbols": symbols}, headers=user.headers)


def list_board_symbols(client, user):
    entries = client.get("/board", headers=user.headers).json()["entries"]
    return [entry["symbol"] for entry in entries]


def test_upload_lists_each_matched_market_once_and_the_uncovered_symbols(client, user):
    watchlist = upload_file(client, user).json()["watchlist"]

    assert [(match["spelling"], match["market"]["symbol"]) for match in watchlist["matches"]] == [
        ("OANDA:XAUUSD", "XAUUSD"),
        ("NASDAQ:AAPL", "AAPL"),
    ]
    assert watchlist["notCovered"] == ["BINANCE:ETHUSDT"]


@pytest.mark.parametrize(
    ("file_name", "expected"),
    [("My%20March%C3%A9.txt", "My Marché.txt"), ("Top 5%.txt", "Top 5%.txt")],
)
def test_file_name_is_percent_decoded(client, user, file_name, expected):
    watchlist = upload_file(client, user, file_name=file_name).json()["watchlist"]

    assert watchlist["fileName"] == expected


def test_upload_pins_nothing(client, user):
    upload_file(client, user)

    assert list_board_symbols(client, user) == []


def test_only_the_last_upload_is_kept(client, settings, user):
    upload_file(client, user)
    expected = upload_file(client, user, b"EURUSD", "fx.set").json()["watchlist"]

    assert get_watchlist(client, user) == expected
    assert len(list(settings.upload_directory.iterdir())) == 1


def test_upload_is_private_to_its_user(client, scenario, user):
    upload_file(client, user)

    assert get_watchlist(client, scenario.create_user()) is None


def test_file_name_does_not_choose_the_stored_path(client, settings, user):
    upload_file(client, user, file_name="../list.txt")

    assert [path.name for path in settings.upload_directory.iterdir()] == [f"{user.id}.json"]


def test_file_of_exactly_the_size_limit_is_accepted(client, user):
    assert upload_file(client, user, b"AAPL".ljust(MAX_FILE_BYTES, b"\n")).status_code == 200


@pytest.mark.parametrize(
    ("content", "status", "code"),
    [
        pytest.param(b"\n" * (MAX_FILE_BYTES + 1), 413, "watchlist_too_large", id="too large"),
        pytest.param(b"\x89PNG\r\n\x1a\n\x00", 422, "watchlist_not_text", id="image"),
    ],
)
def test_rejected_upload_keeps_the_previous_one(client, user, content, status, code):
    expected = upload_file(client, user).json()["watchlist"]

    response = upload_file(client, user, content)

    assert (response.status_code, response.json()["code"]) == (status, code)
    assert get_watchlist(client, user) == expected


def test_uploads_past_the_rate_limit_are_refused(client, services, user):
    for _ in range(limits.parse(services.settings.upload_rate_limit).amount):
        services.rate_limiter.count_request(RateLimitScope.UPLOAD, str(user.id))

    assert upload_file(client, user).status_code == 429


def test_deleting_the_account_removes_the_stored_file(client, settings, user):
    upload_file(client, user)

    client.delete("/me", headers=user.headers)

    assert list(settings.upload_directory.iterdir()) == []


def test_delete_removes_the_stored_file(client, settings, user):
    upload_file(client, user)

    assert client.delete("/watchlist", headers=user.headers).status_code == 204
    assert list(settings.upload_directory.iterdir()) == []


def test_pins_stop_at_the_board_limit(client, user):
    response = pin_symbols(client, user, SEVEN_SYMBOLS)

    assert response.json() == {"unpinnedSymbols": ["NVDA", "TSLA"]}
    assert list_board_symbols(client, user) == SEVEN_SYMBOLS[:5]


def test_remaining_markets_are_pinned_after_an_upgrade(client, scenario, user):
    pin_symbols(client, user, SEVEN_SYMBOLS)
    scenario.set_plan(user, "pro")

    assert pin_symbols(client, user, SEVEN_SYMBOLS).json() == {"unpinnedSymbols": []}
    assert list_board_symbols(client, user) == SEVEN_SYMBOLS


def test_an_uncovered_symbol_pins_nothing(client, user):
    assert pin_symbols(client, user, ["AAPL", "ETHUSD"]).status_code == 404
    assert list_board_symbols(client, user) == []


def test_account_deleted_during_an_upload_leaves_no_file(client, settings, user, monkeypatch):
    def build_after_deletion(*arguments):
        client.delete("/me", headers=user.headers).raise_for_status()
        return build_watchlist(*arguments)

    monkeypatch.setattr("app.features.watchlists.router.build_watchlist", build_after_deletion)

    assert upload_file(client, user).status_code == 401
    assert list(settings.upload_directory.glob("*")) == []
