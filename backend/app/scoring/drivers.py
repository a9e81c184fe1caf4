"""The driver table: what each kind of news is called and which assets it moves."""

from collections.abc import Mapping
from dataclasses import dataclass
from functools import cache
from typing import Any

from app.scoring.assets import Asset, get_assets
from app.scoring.resources import read_table

UNKNOWN_DRIVER_LABEL = "market news"
# These drivers mark headlines that describe or forecast the price, and name no cause.
COMMENTARY_DRIVERS = frozenset({"price_move", "technical", "outlook"})


@dataclass(frozen=True, slots=True)
class Driver:
    """A row of `drivers.toml`. `effects` maps a market symbol to its signed relevance."""

    key: str
    label: str
    rising: str
    falling: str
    effects: dict[str, float]
    min_size: int = 1


@cache
def get_drivers() -> Mapping[str, Driver]:
    table = read_table("drivers.toml")
    rows: dict[str, dict[str, Any]] = {
        f"{region_key}_{topic}": _fill_template(template, region)
        for region_key, region in table["regions"].items()
        for topic, template in table["templates"].items()
    }
    for key, row in table["drivers"].items():
        template_row = rows.get(key, {"effects": {}})
        rows[key] = (
            template_row | row | {"effects": template_row["effects"] | row.get("effects", {})}
        )
    for row in rows.values():
        row["effects"] = _expand_effects(row["effects"])
    return {key: Driver(key, **row) for key, row in rows.items()}


def get_driver_label(driver: str) -> str:
    """Return a noun phrase that fits mid-sentence, also for a key from an older scorer version."""
    row = get_drivers().get(driver)
    return UNKNOWN_DRIVER_LABEL if row is None else row.label


def get_spillover(asset: Asset) -> dict[str, float]:
    """Return the signed relevance of a rise in `asset` for markets other than its own."""
    return {} if asset.driver is None else get_drivers()[asset.driver].effects


def _expand_effects(asset_effects: dict[str, float]) -> dict[str, float]:
    """Convert effects on assets to effects on markets, keeping the largest for each market."""
    effects: dict[str, float] = {}
    for key, asset_effect in asset_effects.items():
        for symbol, share in get_assets()[key].markets.items():
            effects[symbol] = max(asset_effect * share, effects.get(symbol, 0.0), key=abs)
    return effects


def _fill_template(template: dict[str, Any], region: dict[str, Any]) -> dict[str, Any]:
    texts = {name: template[name].format(**region) for name in ("label", "rising", "falling")}
    effects = {
        region[slot]: round(relevance * region.get(f"{slot}_share", 1.0), 2)
        for slot, relevance in template["effects"].items()
        if slot in region
    }
    return {**texts, "effects": effects}
