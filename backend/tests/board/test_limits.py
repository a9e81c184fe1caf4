from concurrent.futures import ThreadPoolExecutor

import pytest

from app.markets.catalog import get_catalog

SYMBOLS = list(get_catalog())


def list_symbols(board, is_frozen=False):
    return [entry["symbol"] for entry in board["entries"] if entry["isFrozen"] == is_frozen]


@pytest.fixture
def downgraded_user(scenario):
    user = scenario.create_user("pro", SYMBOLS[:8])
    scenario.set_plan(user, "free")
    return user


def test_a_new_board_is_empty(scenario, get_board):
    board = get_board(scenario.create_user())
    assert (board["entries"], board["boardLimit"]) == ([], 5)


def test_a_broker_spelling_pins_its_market(client, scenario):
    response = client.put("/board/XAUUSDm", headers=scenario.create_user().headers)
    assert list_symbols(response.json()) == ["XAUUSD"]


def test_an_unknown_symbol_is_not_found(client, scenario):
    response = client.put("/board/XAUEUR", headers=scenario.create_user().headers)
    assert response.status_code == 404


@pytest.mark.parametrize(("plan", "limit"), [("free", 5), ("pro", 30)])
def test_a_pin_past_the_limit_is_refused(client, scenario, get_board, plan, limit):
    user = scenario.create_user(plan, SYMBOLS[:limit])
    response = client.put(f"/board/{SYMBOLS[limit]}", headers=user.headers)
    assert (response.status_code, response.json()["code"]) == (403, "board_limit_reached")
    assert list_symbols(get_board(user)) == SYMBOLS[:limit]


def test_pinning_again_on_a_full_board_changes_nothing(client, scenario):
    user = scenario.create_user("free", SYMBOLS[:5])
    response = client.put(f"/board/{SYMBOLS[0]}", headers=user.headers)
    assert list_symbols(response.json()) == SYMBOLS[:5]


def test_removing_an_unpinned_market_changes_nothing(client, scenario):
    user = scenario.create_user("free", ["WTI"])
    assert list_symbols(client.delete("/board/AAPL", headers=user.headers).json()) == ["WTI"]


def test_twenty_parallel_pins_leave_five_entries(client, scenario, get_board):
    user = scenario.create_user()
    with ThreadPoolExecutor(20) as executor:
        responses = executor.map(
            lambda symbol: client.put(f"/board/{symbol}", headers=user.headers), SYMBOLS[:20]
        )
    assert sorted(response.status_code for response in responses) == [200] * 5 + [403] * 15
    assert len(get_board(user)["entries"]) == 5


def test_a_board_belongs_to_one_user(scenario, get_board):
    scenario.create_user("free", ["WTI"])
    assert get_board(scenario.create_user())["entries"] == []


def test_a_downgrade_freezes_the_entries_past_the_fifth(downgraded_user, get_board):
    assert list_symbols(get_board(downgraded_user), is_frozen=True) == SYMBOLS[5:8]


def test_a_frozen_row_has_no_live_data(scenario, downgraded_user, get_row):
    row_before = get_row(downgraded_user, SYMBOLS[5])
    scenario.add_price(SYMBOLS[5], 1.3)
    scenario.add_headline(SYMBOLS[5])
    assert get_row(downgraded_user, SYMBOLS[5]) == row_before


def test_removing_an_entry_reactivates_the_first_frozen_one(client, downgraded_user):
    response = client.delete(f"/board/{SYMBOLS[0]}", headers=downgraded_user.headers)
    assert list_symbols(response.json()) == SYMBOLS[1:6]


def test_an_upgrade_reactivates_every_entry(scenario, downgraded_user, get_board):
    scenario.set_plan(downgraded_user, "pro")
    assert list_symbols(get_board(downgraded_user)) == SYMBOLS[:8]


def test_alerts_off_applies_to_one_user(client, scenario, get_row):
    user, other_user = (scenario.create_user("free", ["WTI"]) for _ in range(2))
    client.patch("/board/WTI", json={"alertsOn": False}, headers=user.headers)
    assert not get_row(user, "WTI")["alertsOn"]
    assert get_row(other_user, "WTI")["alertsOn"]
