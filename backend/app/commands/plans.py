"""Operator commands that change a user's plan."""

from datetime import timedelta
from typing import Annotated
from uuid import UUID

import typer
from sqlalchemy import String
from sqlmodel import cast, col, func, or_, select

from app.domain.accounts.models import Identity, User
from app.features.billing.entitlement import commit_plan_change, grant_pro, revoke_pro
from app.services.container import Services
from app.wiring.production import start_production_services

MAX_GRANT_DAYS = 3650

commands = typer.Typer()

UserArgument = Annotated[
    str, typer.Argument(help="The account ID from the app's Settings, or an email address.")
]


def find_user_id(services: Services, id_or_email: str) -> UUID:
    query = id_or_email.lower()
    statement = (
        select(User.id)
        .outerjoin(Identity)
        .where(or_(cast(col(User.id), String) == query, func.lower(Identity.email) == query))
        .distinct()
    )
    with services.open_session() as session:
        user_ids = session.exec(statement).all()
    if len(user_ids) != 1:
        raise typer.BadParameter(f"{id_or_email!r} matches {len(user_ids)} accounts; expected 1")
    return user_ids[0]


@commands.command("grant-pro")
def grant_pro_plan(
    user: UserArgument,
    days: Annotated[
        int | None, typer.Option(min=1, max=MAX_GRANT_DAYS, help="Omit for no end.")
    ] = None,
) -> None:
    """Give a user Pro without a purchase."""
    services = start_production_services()
    user_id = find_user_id(services, user)
    now = services.clock.now()
    expires_at = now + timedelta(days=days) if days else None
    with services.open_session() as session:
        grant_pro(session, user_id, now, expires_at=expires_at)
        commit_plan_change(services, session)
    duration = f"until {expires_at:%Y-%m-%d %H:%M} UTC" if expires_at else "without an end"
    typer.echo(f"Granted Pro to {user_id} {duration}.")


@commands.command("revoke-pro")
def revoke_pro_plan(user: UserArgument) -> None:
    """End a user's grant and current subscription period. Store billing is not affected."""
    services = start_production_services()
    user_id = find_user_id(services, user)
    with services.open_session() as session:
        revoke_pro(session, user_id, services.clock.now())
        commit_plan_change(services, session)
    typer.echo(f"Revoked Pro from {user_id}.")
