"""The markets that Heft covers, loaded from the TOML files in `data/`."""

import tomllib
from collections.abc import Mapping
from dataclasses import dataclass
from functools import cache
from pathlib import Path
from types import MappingProxyType

from pydantic import TypeAdapter

from app.markets.types import AssetClass, Desk, Exchange

DATA_DIRECTORY = Path(__file__).parent / "data"


@dataclass(frozen=True)
class CatalogMarket:
    symbol: str
    name: str
    asset_class: AssetClass
    desk: Desk
    aliases: tuple[str, ...]
    price_precision: int
    exchange: Exchange
    # Codes that identify the market only inside a futures symbol: CL is oil in "CLZ25" and
    # "CL=F", and Colgate-Palmolive on its own.
    futures_roots: tuple[str, ...] = ()


def _load_desk(desk: Desk) -> list[CatalogMarket]:
    with (DATA_DIRECTORY / f"{desk}.toml").open("rb") as file:
        document = tomllib.load(file)
    defaults = {"desk": desk, "aliases": (), **document["defaults"]}
    rows = [defaults | row for row in document["markets"]]
    return TypeAdapter(list[CatalogMarket]).validate_python(rows)


@cache
def get_catalog() -> Mapping[str, CatalogMarket]:
    """Return every market by canonical symbol, in display order."""
    desks = (Desk.MACRO, Desk.INDICES, Desk.STOCKS)
    return MappingProxyType(
        {market.symbol: market for desk in desks for market in _load_desk(desk)}
    )


def list_desk_symbols(desk: Desk) -> list[str]:
    return [market.symbol for market in get_catalog().values() if market.desk == desk]
