from http import HTTPStatus

from fastapi import APIRouter
from pydantic import Field

from app.core.schemas import ApiModel
from app.delivery.alerts.devices import store_device_token
from app.domain.accounts.dependencies import ViewerDep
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
    services.push.register_token(viewer.user_id, device.token, device.platform)
