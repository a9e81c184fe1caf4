"""Keyset cursors for lists ordered by time and id, newest first."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Callable, Sequence
from datetime import UTC, datetime
from typing import Annotated, NamedTuple, TypeVar
from uuid import UUID

from fastapi import Depends, Query

from app.core.errors import InvalidInputError

PAGE_SIZE = 50

Row = TypeVar("Row")


class Cursor(NamedTuple):
    """The last item of the previous page."""

    time: datetime
    id: UUID


def encode_cursor(cursor: Cursor) -> str:
    return urlsafe_b64encode(f"{cursor.time.isoformat()} {cursor.id}".encode()).decode()


def split_page(
    rows: Sequence[Row], page_size: int, build_cursor: Callable[[Row], Cursor]
) -> tuple[Sequence[Row], str | None]:
    """Return the page and the next cursor, from a query that was limited to `page_size` + 1."""
    page = rows[:page_size]
    return page, encode_cursor(build_cursor(page[-1])) if len(rows) > page_size else None


def decode_cursor(text: str) -> Cursor:
    try:
        time_text, id_text = urlsafe_b64decode(text).decode().split(" ")
        return Cursor(datetime.fromisoformat(time_text).astimezone(UTC), UUID(id_text))
    except (ValueError, OverflowError) as error:
        raise InvalidInputError(
            "invalid_cursor", "cursor must be the nextCursor of an earlier page."
        ) from error


async def get_cursor(cursor: Annotated[str | None, Query(max_length=200)] = None) -> Cursor | None:
    return decode_cursor(cursor) if cursor else None


CursorDep = Annotated[Cursor | None, Depends(get_cursor)]
