import pytest

from app.markets.catalog import get_catalog

SYMBOLS = list(get_catalog())


@pytest.fixture
def list_weighable_symbols(client):
    """Return the markets among the first ten whose scale the server sends to the user."""
    return lambda user: [
        symbol
        for symbol in SYMBOLS[:10]
        if client.get(f"/markets/{symbol}/weigh-in", headers=user.headers).is_success
    ]


@pytest.fixture
def select_markets(client):
    return lambda user, symbols: client.put(
        "/weigh-in/markets", json={"symbols": symbols}, headers=user.headers
    )


@pytest.mark.parametrize(("plan", "limit"), [("free", 1), ("pro", 8)])
def test_pins_are_selected_up_to_the_limit(scenario, list_weighable_symbols, plan, limit):
    user = scenario.create_user(plan, SYMBOLS[:10])
    assert list_weighable_symbols(user) == SYMBOLS[:limit]


@pytest.mark.parametrize(("plan", "limit"), [("free", 1), ("pro", 8)])
def test_a_selection_past_the_limit_is_refused(scenario, select_markets, plan, limit):
    response = select_markets(scenario.create_user(plan, SYMBOLS[:10]), SYMBOLS[: limit + 1])
    assert (response.status_code, response.json()["code"]) == (403, "weigh_in_limit_reached")


def test_a_free_user_swaps_the_selected_market(scenario, select_markets, list_weighable_symbols):
    user = scenario.create_user("free", SYMBOLS[:3])
    select_markets(user, [SYMBOLS[2]])
    assert list_weighable_symbols(user) == [SYMBOLS[2]]


def test_an_unpinned_market_cannot_be_selected(scenario, select_markets):
    response = select_markets(scenario.create_user("pro", ["WTI"]), ["AAPL"])
    assert response.json()["code"] == "market_not_pinned"


def test_a_frozen_market_cannot_be_selected(scenario, select_markets):
    user = scenario.create_user("pro", SYMBOLS[:6])
    scenario.set_plan(user, "free")
    assert select_markets(user, [SYMBOLS[5]]).json()["code"] == "market_frozen"


def test_a_downgrade_keeps_one_selection_active(scenario, list_weighable_symbols):
    user = scenario.create_user("pro", SYMBOLS[:4])
    scenario.set_plan(user, "free")
    assert list_weighable_symbols(user) == SYMBOLS[:1]


def test_frozen_selections_survive_a_swap_and_return_on_upgrade(
    scenario, select_markets, list_weighable_symbols
):
    user = scenario.create_user("pro", SYMBOLS[:4])
    select_markets(user, SYMBOLS[:3])
    scenario.set_plan(user, "free")
    select_markets(user, [SYMBOLS[3]])
    scenario.set_plan(user, "pro")
    assert list_weighable_symbols(user) == SYMBOLS[1:4]


def test_the_first_entry_is_used_without_a_selection(client, scenario, list_weighable_symbols):
    user = scenario.create_user("free", SYMBOLS[:3])
    client.delete(f"/board/{SYMBOLS[0]}", headers=user.headers)
    assert list_weighable_symbols(user) == [SYMBOLS[1]]
