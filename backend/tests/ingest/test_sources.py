import pytest

from app.markets.catalog import get_catalog
from app.markets.types import Desk
from app.services.sources.source_list import SourceListError, load_source_list
from dev.example_sources import EXAMPLE_SOURCES_PATH

FEED = '[[feeds]]\nname = "Wire"\nurl = "https://wire.example/rss"\n'


def build_price_table(name="Quotes", symbol="EURUSD", url="https://q.example/{symbol}", path="c"):
    return (
        f'[[prices]]\nname = "{name}"\nsymbols = {{ {symbol} = "X" }}\n'
        f'latest = {{ url = "{url}", prices = "{path}" }}\n'
    )


def test_example_list_covers_every_market_and_desk():
    sources = load_source_list(EXAMPLE_SOURCES_PATH)
    assert {symbol for source in sources.prices for symbol in source.spellings} == set(
        get_catalog()
    )
    assert {desk for feed in sources.feeds for desk in feed.dependent_desks} == set(Desk)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("[[feeds]\n", "line 1"),
        (FEED + "intervall = 5", "feeds.0.intervall"),
        (FEED + 'desks = ["bonds"]', "feeds.0.desks.0"),
        (FEED.replace("https", "file"), "expected an http or https URL"),
        (FEED.replace("rss", "{symbol}") + 'symbols = { WTI = "X" }', "unknown stocks"),
        (FEED.replace("rss", "{symbol}") + "release_interval_seconds = 5", "would exceed"),
        (FEED + FEED, "source names must be unique"),
        (build_price_table(symbol="DOGE"), "unknown markets"),
        (build_price_table(url="https://q.example/{ticker}"), "expected only the placeholders"),
        (build_price_table(path="c["), "prices.0.latest.prices"),
        (build_price_table() + build_price_table("Other"), "only one price source"),
    ],
)
def test_invalid_list_names_the_cause(tmp_path, text, expected):
    path = tmp_path / "sources.toml"
    path.write_text(text)
    with pytest.raises(SourceListError, match=expected):
        load_source_list(path)


def test_error_does_not_quote_an_api_key(tmp_path):
    path = tmp_path / "sources.toml"
    path.write_text(build_price_table(url="htp://q.example/?key=SECRET"))
    with pytest.raises(SourceListError) as error:
        load_source_list(path)
    assert "SECRET" not in str(error.value)
