"""The test accounts that the stand-in provider offers."""

import secrets
from dataclasses import dataclass

from app.core.enums import Provider
from app.domain.accounts.models import Identity
from app.domain.accounts.plans import Plan
from app.domain.accounts.sessions import Viewer
from app.domain.outbox.service import commit_and_publish
from app.features.auth.identities import find_or_create_user, link_account
from app.features.auth.oidc import ProviderAccount
from app.features.billing.entitlement import grant_pro
from app.features.board.service import pin_markets
from app.services.container import Services


@dataclass(frozen=True, kw_only=True)
class Role:
    title: str
    description: str
    plan: Plan = Plan.FREE
    symbols: tuple[str, ...] = ()
    # Identifies the role's user at every provider; None makes a new user each time.
    account_number: int | None = None


ROLES = {
    "pro": Role(
        title="Pro trader",
        description="Twelve markets on all three desks, live strong reads and briefs.",
        plan=Plan.PRO,
        symbols=(
            *("XAUUSD", "EURUSD", "WTI", "SPX", "NVDA", "BTCUSD"),
            *("USDJPY", "AAPL", "GBPUSD", "NDX", "DAX", "TSLA"),
        ),
        account_number=1001,
    ),
    "free": Role(
        title="Free trader",
        description="Four markets, with strong reads an hour after they post.",
        symbols=("XAUUSD", "EURUSD", "SPX", "NVDA"),
        account_number=1002,
    ),
    "new": Role(title="New account", description="An empty board, as on a first launch."),
}


def build_account(provider: Provider, role_name: str, account_number: int) -> ProviderAccount:
    is_telegram = provider == Provider.TELEGRAM
    return ProviderAccount(
        provider=provider,
        subject=f"{provider}-{account_number}",
        email=None if is_telegram else f"{role_name}-trader@example.com",
        telegram_user_id=account_number if is_telegram else None,
    )


def prepare_account(services: Services, provider: Provider, role_name: str) -> ProviderAccount:
    """Return the role's account at `provider`, first creating its user and board if it has any."""
    role = ROLES[role_name]
    if role.account_number is None:
        return build_account(provider, role_name, 10**9 + secrets.randbelow(10**9))
    accounts = {name: build_account(name, role_name, role.account_number) for name in Provider}
    with services.open_session() as session:
        is_created = any(
            session.get(Identity, (account.provider, account.subject))
            for account in accounts.values()
        )
    if not is_created:
        _create_user(services, role, list(accounts.values()))
    return accounts[provider]


def _create_user(services: Services, role: Role, accounts: list[ProviderAccount]) -> None:
    now = services.clock.now()
    with services.open_session() as session:
        user = find_or_create_user(session, accounts[0], now)
        for account in accounts[1:]:
            link_account(session, user.id, account, now)
        pin_markets(session, Viewer(user.id, role.plan), role.symbols, now)
        if role.plan == Plan.PRO:
            grant_pro(session, user.id, now, expires_at=None)
        commit_and_publish(services, session)
