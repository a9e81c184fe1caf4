"""Which entries a plan keeps active. Entries are in position order."""

from collections.abc import Sequence
from typing import Protocol

from app.domain.accounts.plans import PlanLimits


class Entry(Protocol):
    @property
    def market_id(self) -> str: ...

    @property
    def weigh_in_rank(self) -> int | None: ...


def list_selected_symbols(entries: Sequence[Entry]) -> list[str]:
    """Return the stored Weigh-In selections in rank order, frozen ones included."""
    ranks = {
        entry.market_id: entry.weigh_in_rank for entry in entries if entry.weigh_in_rank is not None
    }
    return sorted(ranks, key=ranks.__getitem__)


def list_weigh_in_symbols(entries: Sequence[Entry], limits: PlanLimits) -> list[str]:
    """Return the markets that the plan may weigh; with no active selection, the first entry."""
    active_entries = entries[: limits.board_limit]
    selected_symbols = list_selected_symbols(active_entries)[: limits.weigh_in_limit]
    return selected_symbols or [entry.market_id for entry in active_entries[:1]]
