"""Keeps each user's last upload as one JSON file under `settings.upload_directory`.

Only the symbols are kept: a broker's export may also hold balances and positions.
"""

from pathlib import Path
from uuid import UUID, uuid4

import aiofiles
import aiofiles.os

from app.core.settings import Settings
from app.features.watchlists.schemas import Watchlist


async def save_upload(settings: Settings, user_id: UUID, watchlist: Watchlist) -> None:
    path = _build_upload_path(settings, user_id)
    await aiofiles.os.makedirs(path.parent, exist_ok=True)
    # The rename is atomic, so a reader never sees a partly written file.
    temporary_path = path.with_suffix(f".{uuid4().hex}.tmp")
    async with aiofiles.open(temporary_path, "w", encoding="utf-8") as file:
        await file.write(watchlist.model_dump_json())
    await aiofiles.os.replace(temporary_path, path)


async def load_upload(settings: Settings, user_id: UUID) -> Watchlist | None:
    try:
        async with aiofiles.open(_build_upload_path(settings, user_id), encoding="utf-8") as file:
            return Watchlist.model_validate_json(await file.read())
    except FileNotFoundError:
        return None


def delete_upload(settings: Settings, user_id: UUID) -> None:
    """Delete the user's last upload, if there is one."""
    _build_upload_path(settings, user_id).unlink(missing_ok=True)


def _build_upload_path(settings: Settings, user_id: UUID) -> Path:
    return settings.upload_directory / f"{user_id}.json"
