import gzip
import random
import string

import pytest

from app.domain.headlines.storage import store_scored_headlines
from app.features.weigh_in.blocks import PAGE_SIZE
from app.scoring.types import Direction, MarketScore
from tests.support.news import add_report, build_headline

SCALE_PATH = "/markets/XAUUSD/weigh-in"


@pytest.fixture
def get_response(scenario, client):
    user = scenario.create_user("free", ["XAUUSD"])
    return lambda path, **params: client.get(path, headers=user.headers, params=params)


@pytest.fixture
def store_headlines(scenario, session):
    def store_rows(headline_count):
        generator = random.Random(1)
        scored_headlines = [
            (
                build_headline(scenario, "".join(generator.choices(string.ascii_letters, k=100))),
                [MarketScore("XAUUSD", Direction.BULL, 1 + index % 9, 0.35, None, "", ())],
            )
            for index in range(headline_count)
        ]
        store_scored_headlines(session, scored_headlines)
        session.commit()
        return {str(headline.id) for headline, _ in scored_headlines}

    return store_rows


def test_a_scale_of_5000_headlines_compresses_to_under_100_kb(store_headlines, get_response):
    store_headlines(5000)
    response = get_response(SCALE_PATH)
    [group] = response.json()["groups"]
    assert len(gzip.compress(response.content, compresslevel=1)) < 100_000
    assert (group["headlineCount"], group["weightShare"]) == (5000, 1)


def test_pages_hold_every_headline_once(store_headlines, get_response):
    expected = store_headlines(2 * PAGE_SIZE + 1)
    pages = [get_response(f"{SCALE_PATH}/blocks").json()]
    while cursor := pages[-1]["nextCursor"]:
        pages.append(get_response(f"{SCALE_PATH}/blocks", cursor=cursor).json())
    headline_ids = [block["headlineId"] for page in pages for block in page["items"]]
    assert sorted(headline_ids) == sorted(expected)


def test_blocks_filter_by_direction_and_drivers(scenario, get_response):
    for direction, strength, driver in [
        ("bull", 40, "us_rates"),
        ("bull", 30, None),
        ("bull", 20, "us_jobs"),
        ("bear", 10, "us_rates"),
    ]:
        add_report(scenario, ["XAUUSD"], direction, strength, driver)
    params = {"direction": "bull", "driverLabel": ["Fed policy", "other news"]}
    blocks = get_response(f"{SCALE_PATH}/blocks", **params).json()["items"]
    assert [block["sharePct"] for block in blocks] == [40, 30]


@pytest.mark.parametrize(
    ("path", "params", "status"),
    [("/markets/WTI/weigh-in/blocks", {}, 403), (f"{SCALE_PATH}/blocks", {"cursor": "x"}, 422)],
)
def test_invalid_request_is_refused(get_response, path, params, status):
    assert get_response(path, **params).status_code == status
