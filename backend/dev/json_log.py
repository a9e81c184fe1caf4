from pathlib import Path
from typing import Generic, TypeVar

from pydantic import BaseModel

Record = TypeVar("Record", bound=BaseModel)


class JsonLog(Generic[Record]):
    """A JSON Lines file. Each record is one append, so several processes can share the file."""

    def __init__(self, path: Path, record_type: type[Record]) -> None:
        self._path = path
        self._record_type = record_type

    def append(self, record: Record) -> None:
        with self._path.open("a", encoding="utf-8") as file:
            file.write(f"{record.model_dump_json()}\n")

    def read_all(self) -> list[Record]:
        lines = self._path.read_bytes().splitlines() if self._path.exists() else []
        return [self._record_type.model_validate_json(line) for line in lines]

    def clear(self) -> None:
        self._path.unlink(missing_ok=True)
