from collections import defaultdict
from datetime import datetime
from uuid import UUID

from sqlalchemy import any_, bindparam, select
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col, delete

from app.delivery.alerts.models import DeviceToken
from app.domain.accounts.models import UserSession
from app.domain.accounts.service import load_user
from app.domain.accounts.sessions import SessionViewer, build_unauthorized_error
from app.services.push import Device, DevicePlatform

_DEVICES_QUERY = (
    select(DeviceToken)
    .join(UserSession, col(UserSession.id) == DeviceToken.session_id)
    .where(
        col(DeviceToken.user_id) == any_(bindparam("user_ids")),
        col(UserSession.expires_at) > bindparam("now"),
    )
)


def load_devices(
    session: Session, user_ids: list[UUID], now: datetime
) -> defaultdict[UUID, list[Device]]:
    """Return the devices of each user's unexpired sessions."""
    devices = defaultdict(list)
    for row in session.connection().execute(_DEVICES_QUERY, {"user_ids": user_ids, "now": now}):
        devices[row.user_id].append(Device(row.token, row.platform))
    return devices


def store_device_token(
    session: Session, viewer: SessionViewer, token: str, platform: DevicePlatform
) -> None:
    """Make `token` the session's only token, whichever account held it before."""
    # The locks order this against the account's deletion, a sign-out and a parallel registration.
    load_user(session, viewer.user_id, for_update=True)
    if session.get(UserSession, viewer.session_id, with_for_update=True) is None:
        raise build_unauthorized_error("The session was revoked.")
    session.exec(delete(DeviceToken).where(col(DeviceToken.session_id) == viewer.session_id))
    values = {"user_id": viewer.user_id, "session_id": viewer.session_id, "platform": platform}
    session.exec(
        insert(DeviceToken)
        .values(token=token, **values)
        .on_conflict_do_update(index_elements=["token"], set_=values)
    )
