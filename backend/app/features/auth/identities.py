"""Which provider accounts sign in to which user."""

from collections.abc import Iterable
from datetime import datetime
from uuid import UUID

from sqlmodel import Session, func, select

from app.core.enums import Provider
from app.core.errors import ConflictError
from app.domain.accounts.models import Identity, User
from app.domain.accounts.service import list_identities, load_user
from app.features.auth.models import PendingRevocation
from app.features.auth.oidc import ProviderAccount
from app.features.auth.schemas import LinkedIdentities, LinkedIdentity


def find_or_create_user(session: Session, account: ProviderAccount, now: datetime) -> User:
    """Return the user that `account` signs in to. The caller commits."""
    identity = _lock_identity(session, account)
    if identity:
        user = load_user(session, identity.user_id, for_update=True)
    else:
        user = User(created_at=now)
        session.add(user)
        session.flush()
    _store_identity(session, identity, user.id, account, now)
    return user


def link_account(session: Session, user_id: UUID, account: ProviderAccount, now: datetime) -> None:
    """Let `account` sign in to `user_id`. Idempotent. The caller commits."""
    identity = _lock_identity(session, account)
    if identity and identity.user_id != user_id:
        raise ConflictError(
            "identity_in_use", f"This {account.provider} account belongs to another user."
        )
    load_user(session, user_id, for_update=True)
    linked_providers = {linked.provider for linked in list_identities(session, user_id)}
    if identity is None and account.provider in linked_providers:
        raise ConflictError(
            "provider_already_linked", f"The user already has another {account.provider} account."
        )
    _store_identity(session, identity, user_id, account, now)


def unlink_provider(session: Session, user_id: UUID, provider: Provider, now: datetime) -> None:
    """Idempotent. The caller commits."""
    load_user(session, user_id, for_update=True)
    identities = list_identities(session, user_id)
    if [identity.provider for identity in identities] == [provider]:
        raise ConflictError("last_identity", f"{provider} is the user's only way to sign in.")
    matches = [identity for identity in identities if identity.provider == provider]
    delete_identities(session, matches, now)


def delete_identities(session: Session, identities: Iterable[Identity], now: datetime) -> None:
    """Delete `identities` and queue their refresh tokens for revocation. The caller commits."""
    for identity in identities:
        if identity.refresh_token:
            session.add(
                PendingRevocation(
                    provider=identity.provider, refresh_token=identity.refresh_token, created_at=now
                )
            )
        session.delete(identity)


def present_identities(session: Session, user_id: UUID) -> LinkedIdentities:
    return LinkedIdentities(
        items=[
            LinkedIdentity(provider=identity.provider, email=identity.email)
            for identity in list_identities(session, user_id)
        ]
    )


def _lock_identity(session: Session, account: ProviderAccount) -> Identity | None:
    # The row may not exist yet, so an advisory lock serialises parallel first sign-ins.
    lock_key = func.hashtextextended(f"identity:{account.provider}:{account.subject}", 0)
    session.exec(select(func.pg_advisory_xact_lock(lock_key)))
    return session.get(Identity, (account.provider, account.subject))


def _store_identity(
    session: Session,
    identity: Identity | None,
    user_id: UUID,
    account: ProviderAccount,
    now: datetime,
) -> None:
    identity = identity or Identity(
        provider=account.provider, subject=account.subject, user_id=user_id, created_at=now
    )
    # A provider may send these only once, so an absent value keeps the stored one.
    identity.email = account.email or identity.email
    identity.telegram_user_id = account.telegram_user_id or identity.telegram_user_id
    identity.refresh_token = account.refresh_token or identity.refresh_token
    session.add(identity)
