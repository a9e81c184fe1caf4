"""Addresses events to sockets. Market topics are per plan, so free sockets get no Pro payload."""

from app.domain.accounts.plans import Plan

BROADCAST_TOPIC = "all"


def get_market_topic(market_id: str, plan: Plan) -> str:
    return f"market:{market_id}:{plan}"
