"""Writes a calendar's first-tier releases as headlines, in each format that the wires use."""

import re
import tomllib
from collections.abc import Iterator
from decimal import Decimal
from pathlib import Path

from pydantic import BaseModel

from app.scoring.assets import get_assets
from app.scoring.training.datasets import DATA_DIRECTORY, read_csv
from app.scoring.training.examples import MarketExample, Split
from app.scoring.types import Direction

FIGURE_FIELDS = ("actual", "forecast", "previous")
FIGURE_PATTERN = re.compile(r"(?P<value>-?\d+(?:\.\d+)?)(?P<unit>[%KMB]?)")


class ReleaseFormats(BaseModel):
    """The content of `releases.toml`."""

    first_tier: re.Pattern[str]
    excluded: re.Pattern[str]
    inverted: re.Pattern[str]
    formats: list[str]
    economies: dict[str, list[str]]


def read_release_examples(calendar_path: Path) -> list[MarketExample]:
    """Label each headline from the calendar's own figures, without the announcement parser."""
    text = (DATA_DIRECTORY / "releases.toml").read_text(encoding="utf-8")
    formats = ReleaseFormats(**tomllib.loads(text))
    examples = (
        example
        for row in read_csv(calendar_path)
        if row["currency"] in formats.economies and not formats.excluded.search(row["title"])
        if (series := formats.first_tier.match(row["title"]))
        for example in _write_examples(row, series["series"].strip(), formats)
    )
    return list(dict.fromkeys(examples))


def _write_examples(
    row: dict[str, str], series: str, formats: ReleaseFormats
) -> Iterator[MarketExample]:
    figures = {
        name: match for name in FIGURE_FIELDS if (match := FIGURE_PATTERN.fullmatch(row[name]))
    }
    units = {match["unit"] for match in figures.values()} - {""}
    if len(figures) < len(FIGURE_FIELDS) or len(units) > 1:
        return
    actual, forecast, previous = (Decimal(match["value"]) for match in figures.values())
    if actual == forecast:
        return
    is_stronger = (actual > forecast) != bool(formats.inverted.search(series))
    currency = get_assets()[row["currency"]]
    is_bullish = is_stronger == (currency.markets[currency.main_symbol] > 0)
    fields = {
        **{name: match["value"] + "".join(units) for name, match in figures.items()},
        "series": series,
        "side": "above" if actual > forecast else "below",
        "verdict": "better" if is_stronger else "worse",
        "move": "rises" if actual > previous else "falls",
    }
    names = formats.economies[row["currency"]]
    for index, template in enumerate(formats.formats):
        title = template.format(economy=names[index % len(names)], **fields)
        direction = Direction.BULL if is_bullish else Direction.BEAR
        yield MarketExample("releases", Split.TEST, title, currency.main_symbol, direction)
