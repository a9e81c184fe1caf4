from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from dev.push import DevPushService, SentPush
from dev.services import DevSettingsDep

router = APIRouter(prefix="/dev", tags=["dev"])


@router.get("/pushes")
def list_sent_pushes(
    settings: DevSettingsDep, user_id: Annotated[UUID | None, Query(alias="userId")] = None
) -> list[SentPush]:
    """What was handed to PushService since the last reset, oldest first."""
    return DevPushService(settings).list_pushes(user_id)
