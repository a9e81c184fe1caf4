"""The driver table: what each kind of news is called and which assets it moves."""

import tomllib
from collections.abc import Mapping
from dataclasses import dataclass
from functools import cache
from pathlib import Path
from typing import Any

from app.scoring.assets import Asset, get_assets, get_scope_assets
from app.scoring.lexicon.categories import Scope, Topic

TABLE_PATH = Path(__file__).parent / "drivers.toml"
PRICE_MOVE, TECHNICAL, OUTLOOK = "price_move", "technical", "outlook"
# These drivers mark headlines that describe or forecast the price, and name no cause.
COMMENTARY_DRIVERS = frozenset({PRICE_MOVE, TECHNICAL, OUTLOOK})
COMPANY_NEWS, MARKET_NEWS = "company_news", "market_news"
# The smallest effect on an asset's main market that makes it the driver's own asset.
MIN_OWN_EFFECT = 0.8


@dataclass(frozen=True, slots=True)
class Driver:
    """A row of `drivers.toml`. `effects` maps a market symbol to its signed share."""

    key: str
    label: str
    rising: str
    falling: str
    effects: dict[str, float]
    relevance: float = 1.0

    def get_effect(self, asset: Asset) -> float:
        """Return the share of a rise in the driver that reaches `asset`, signed for the asset."""
        return self.effects.get(asset.main_symbol, 0.0) / asset.markets[asset.main_symbol]

    def is_own_asset(self, asset: Asset) -> bool:
        return abs(self.get_effect(asset)) >= MIN_OWN_EFFECT


@cache
def get_drivers() -> Mapping[str, Driver]:
    table = _read_table()
    rows: dict[str, dict[str, Any]] = {
        f"{scope}_{Topic(topic)}": _fill_template(template, Scope(scope), region)
        for scope, region in table["regions"].items()
        for topic, template in table["templates"].items()
    }
    for key, row in table["drivers"].items():
        template_row = rows.get(key, {"effects": {}})
        effects = template_row["effects"] | row.get("effects", {})
        rows[key] = template_row | row | {"effects": effects}
    for row in rows.values():
        row["effects"] = _expand_effects(row["effects"])
    return {key: Driver(key, **row) for key, row in rows.items()}


def get_driver_label(driver: str) -> str:
    """Return a noun phrase that fits mid-sentence, also for a key from an older scorer version."""
    drivers = get_drivers()
    return drivers.get(driver, drivers[MARKET_NEWS]).label


def get_economy_scope(economy: str) -> Scope:
    """Return the scope of an announcement's `economy`. Italy and Spain have the euro area's."""
    regions = _read_table()["regions"]
    return Scope(next((key for key in regions if regions[key].get("economy") == economy), Scope.EU))


@cache
def _read_table() -> dict[str, Any]:
    return tomllib.loads(TABLE_PATH.read_text(encoding="utf-8"))


def _expand_effects(asset_effects: dict[str, float]) -> dict[str, float]:
    """Convert effects on assets to effects on markets, keeping the largest for each market."""
    effects: dict[str, float] = {}
    for key, asset_effect in asset_effects.items():
        for symbol, share in get_assets()[key].markets.items():
            effects[symbol] = max(asset_effect * share, effects.get(symbol, 0.0), key=abs)
    return effects


def _fill_template(
    template: dict[str, Any], scope: Scope, region: dict[str, str]
) -> dict[str, Any]:
    texts = {name: template[name].format(**region) for name in ("label", "rising", "falling")}
    assets = {slot: getattr(get_scope_assets()[scope], slot) for slot in template["effects"]}
    effects = {asset.key: template["effects"][slot] for slot, asset in assets.items() if asset}
    return template | texts | {"effects": effects}
