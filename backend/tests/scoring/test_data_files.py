import re

import pytest

from app.markets.catalog import get_catalog
from app.scoring.assets import get_assets
from app.scoring.drivers import get_drivers
from app.scoring.lexicon.files import expand_phrase
from app.scoring.parsing.dictionary import parse_entry
from tests.scoring.lookup import get_directions


def test_aliases_cover_exactly_the_catalog():
    assets = get_assets().values()

    assert {asset.key for asset in assets if asset.key in asset.markets} == set(get_catalog())
    assert {symbol for asset in assets for symbol in asset.markets} == set(get_catalog())


@pytest.mark.parametrize("symbol", get_catalog())
def test_market_is_linked_by_its_label(symbol):
    title = f"{get_assets()[symbol].label} surges to a record high"

    assert get_directions(title)[symbol] == "bull"


def test_driver_texts_give_no_advice():
    texts = [text for driver in get_drivers().values() for text in (driver.rising, driver.falling)]

    assert [text for text in texts if re.search(r"\b(buy|sell|should)\b", text, re.I)] == []


@pytest.mark.parametrize("field", ["kind", "role", "topic", "scope"])
def test_lexicon_rejects_an_unknown_category(field):
    with pytest.raises(ValueError, match="misspelt"):
        parse_entry({"kind": "word", field: "misspelt"})


def test_pattern_expands_alternatives_and_inflections():
    phrases = expand_phrase("edge* up|down")

    assert {("edges", "up"), ("edged", "down"), ("edging", "up")} <= set(phrases)
