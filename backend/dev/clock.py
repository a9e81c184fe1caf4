from datetime import UTC, datetime
from pathlib import Path


class DevClock:
    """Real time until it is fixed. A file shares the fixed time between processes."""

    def __init__(self, path: Path) -> None:
        self._path = path

    def now(self) -> datetime:
        return self.get_fixed_time() or datetime.now(UTC)

    def get_fixed_time(self) -> datetime | None:
        return datetime.fromisoformat(self._path.read_text()) if self._path.exists() else None

    def fix_time(self, time: datetime) -> None:
        # Replacing the file is atomic, so another process never reads half a value.
        temporary_path = self._path.with_suffix(".tmp")
        temporary_path.write_text(time.astimezone(UTC).isoformat())
        temporary_path.replace(self._path)

    def release_time(self) -> None:
        self._path.unlink(missing_ok=True)
