"""The subjects of news (currencies, commodities, indices, companies) and their markets."""

from collections.abc import Mapping
from dataclasses import dataclass
from functools import cache
from typing import Any

from app.scoring.lexicon.categories import Casing, Family, Scope
from app.scoring.lexicon.files import read_table, split_phrases

ALIAS_FIELDS = {
    Casing.ANY: "names",
    Casing.PROPER: "proper_names",
    Casing.COMMON: "common_names",
    Casing.UPPER: "tickers",
}


@dataclass(frozen=True, slots=True, eq=False)
class Asset:
    """A subject of news, as described at the top of `assets.toml` and `companies.toml`."""

    key: str
    family: Family
    label: str
    aliases: dict[Casing, list[str]]
    markets: dict[str, float]
    factors: dict[str, int]
    driver: str | None = None
    scope: Scope | None = None
    is_broker: bool = False

    @property
    def main_symbol(self) -> str:
        return next(iter(self.markets))


@dataclass(frozen=True, slots=True)
class ScopeAssets:
    """A row of `scopes.toml`: the assets that the news of one scope bears on."""

    currency: Asset | None = None
    index: Asset | None = None
    commodity: Asset | None = None


@cache
def get_assets() -> Mapping[str, Asset]:
    return {asset.key: asset for asset in (*_read_market_assets(), *_read_companies())}


@cache
def get_scope_assets() -> Mapping[Scope, ScopeAssets]:
    return {
        Scope(scope): ScopeAssets(**{slot: get_assets()[key] for slot, key in row.items()})
        for scope, row in read_table("scopes.toml").items()
    }


def _read_market_assets() -> list[Asset]:
    return [
        Asset(
            key=key,
            family=Family(row["family"]),
            label=row["label"],
            aliases=_read_aliases(row),
            markets=row.get("markets", {key: 1.0}),
            factors=row["factors"],
            driver=row.get("driver"),
            scope=Scope(row["scope"]) if "scope" in row else None,
        )
        for key, row in read_table("assets.toml").items()
    ]


def _read_companies() -> list[Asset]:
    table = read_table("companies.toml")
    ambiguous_tickers = split_phrases(table["ambiguous_tickers"])
    brokers = split_phrases(table["brokers"])
    companies = []
    for symbol, row in table["companies"].items():
        aliases = _read_aliases(row)
        aliases[Casing.ANY].append(f"${symbol}")
        if symbol not in ambiguous_tickers:
            aliases[Casing.UPPER].append(symbol)
        companies.append(
            Asset(
                key=symbol,
                family=Family.COMPANY,
                label=row["label"],
                aliases=aliases,
                markets={symbol: 1.0},
                factors={symbol: 1},
                is_broker=symbol in brokers,
            )
        )
    return companies


def _read_aliases(row: dict[str, Any]) -> dict[Casing, list[str]]:
    return {casing: split_phrases(row.get(field, "")) for casing, field in ALIAS_FIELDS.items()}
