import pytest

from app.markets.catalog import get_catalog


@pytest.fixture
def headers(scenario):
    return scenario.create_user().headers


def test_resolve_returns_the_canonical_market(client, headers):
    response = client.get("/resolve", params={"q": "XAUUSDm"}, headers=headers)

    assert response.json() == {
        "canonicalSymbol": "XAUUSD",
        "name": "Gold",
        "desk": "macro",
        "assetClass": "metals",
    }


@pytest.mark.parametrize("query", ["XAUEUR", "", "\x00", "A" * 200])
def test_resolve_responds_404_for_an_uncovered_query(client, headers, query):
    response = client.get("/resolve", params={"q": query}, headers=headers)

    assert (response.status_code, response.json()["code"]) == (404, "market_not_covered")


def test_search_returns_ranked_markets(client, headers):
    items = client.get("/search", params={"q": "gold"}, headers=headers).json()["items"]

    assert [(item["symbol"], item["desk"]) for item in items] == [
        ("XAUUSD", "macro"),
        ("GS", "stocks"),
    ]


def test_catalog_lists_every_market_with_its_aliases(client, headers):
    items = client.get("/markets", headers=headers).json()["items"]

    assert {item["symbol"]: tuple(item["aliases"]) for item in items} == {
        symbol: market.aliases for symbol, market in get_catalog().items()
    }


@pytest.mark.parametrize("path", ["/markets", "/search?q=gold", "/resolve?q=gold"])
def test_route_requires_a_session(client, path):
    assert client.get(path).status_code == 401
