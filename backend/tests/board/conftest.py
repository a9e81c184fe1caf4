import pytest


@pytest.fixture
def get_board(client):
    return lambda user: client.get("/board", headers=user.headers).json()


@pytest.fixture
def get_row(get_board):
    return lambda user, symbol: next(
        entry for entry in get_board(user)["entries"] if entry["symbol"] == symbol
    )
