"""The subjects of news (currencies, commodities, indices, companies) and their markets."""

from collections.abc import Mapping
from dataclasses import dataclass, field
from functools import cache

from app.scoring.resources import read_table, split_phrases


@dataclass(frozen=True, slots=True)
class Asset:
    """A subject of news, as described at the top of `assets.toml` and `companies.toml`."""

    key: str
    family: str
    label: str
    names: list[str]
    markets: dict[str, float]
    proper_names: list[str] = field(default_factory=list)
    common_names: list[str] = field(default_factory=list)
    tickers: list[str] = field(default_factory=list)
    driver: str | None = None
    scope: str | None = None
    is_broker: bool = False


@cache
def get_assets() -> Mapping[str, Asset]:
    return {asset.key: asset for asset in (*_read_market_assets(), *_read_companies())}


def _read_market_assets() -> list[Asset]:
    return [
        Asset(
            key=key,
            family=row["family"],
            label=row["label"],
            names=split_phrases(row["names"]),
            markets=row.get("markets", {key: 1.0}),
            common_names=split_phrases(row.get("common_names", "")),
            tickers=split_phrases(row.get("tickers", "")),
            driver=row.get("driver"),
            scope=row.get("scope"),
        )
        for key, row in read_table("assets.toml").items()
    ]


def _read_companies() -> list[Asset]:
    table = read_table("companies.toml")
    ambiguous_tickers = split_phrases(table["ambiguous_tickers"])
    brokers = split_phrases(table["brokers"])
    return [
        Asset(
            key=symbol,
            family="company",
            label=row["label"],
            names=[*split_phrases(row.get("names", "")), f"${symbol}"],
            markets={symbol: 1.0},
            proper_names=split_phrases(row.get("proper_names", "")),
            common_names=split_phrases(row.get("common_names", "")),
            tickers=[] if symbol in ambiguous_tickers else [symbol],
            is_broker=symbol in brokers,
        )
        for symbol, row in table["companies"].items()
    ]
