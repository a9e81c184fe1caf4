from http import HTTPStatus

from fastapi import APIRouter
from pydantic import Field

from app.core.schemas import ApiModel
from app.delivery.alerts.devices import store_device_token
from app.delivery.alerts.preferences import AlertSettings, load_alert_settings, store_alert_settings
from app.domain.accounts.dependencies import ViewerDep
from app.domain.accounts.service import load_user
from app.services.dependencies import ServicesDep, SessionDep
from app.services.push import DevicePlatform

MAX_TOKEN_LENGTH = 2048

router = APIRouter(tags=["alerts"])


class DeviceRegistration(ApiModel):
    # Printable ASCII, which covers APNs and FCM tokens and bounds the index entry's size.
    token: str = Field(max_length=MAX_TOKEN_LENGTH, pattern=r"^[!-~]+$")
    platform: DevicePlatform


@router.put("/me/device-token", status_code=HTTPStatus.NO_CONTENT)
def register_device_token(
    device: DeviceRegistration, viewer: ViewerDep, services: ServicesDep, session: SessionDep
) -> None:
    """Idempotent. The token replaces this session's previous one and leaves any other account."""
    store_device_token(session, viewer, device.token, device.platform)
    session.commit()
    services.push.register_token(viewer.user_id, device.token, device.platform)


@router.get("/me/alert-settings")
def get_alert_settings(viewer: ViewerDep, session: SessionDep) -> AlertSettings:
    return load_alert_settings(session, viewer.user_id)


@router.put("/me/alert-settings")
def update_alert_settings(
    settings: AlertSettings, viewer: ViewerDep, session: SessionDep
) -> AlertSettings:
    load_user(session, viewer.user_id, for_update=True)
    store_alert_settings(session, viewer.user_id, settings)
    session.commit()
    return settings
