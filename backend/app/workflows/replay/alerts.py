"""Runs the real alert delivery during a replay, for one Pro user with default settings."""

from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from datetime import UTC, datetime
from pathlib import Path
from typing import TextIO
from uuid import UUID

from sqlmodel import Session

from app.core.schemas import ApiModel
from app.delivery.alerts.delivery import deliver_batch
from app.domain.accounts.models import User
from app.domain.accounts.plans import PLAN_LIMITS, Plan
from app.features.board.models import BoardEntry
from app.markets.resolver import resolve_symbol
from app.services.push import NullPushService, PushPayload
from app.workflows.replay.tables import InputError

EPOCH = datetime.fromtimestamp(0, UTC)


class PushLine(ApiModel):
    sent_at: datetime
    symbols: list[str]
    title: str
    body: str
    # True for an update that replaces an earlier notification without sound or banner.
    is_silent: bool


def _parse_board(text: str) -> list[str]:
    """Return the canonical symbols of a comma-separated list in any broker's spelling."""
    symbols = []
    for spelling in text.split(","):
        if (market := resolve_symbol(spelling.strip())) is None:
            raise InputError(f"--board: {spelling.strip()!r} is not a market that Heft covers.")
        if market.symbol not in symbols:
            symbols.append(market.symbol)
    if len(symbols) > (limit := PLAN_LIMITS[Plan.PRO].board_limit):
        raise InputError(f"--board has {len(symbols)} markets; a Pro board holds {limit}.")
    return symbols


class PushRecorder(NullPushService):
    """Writes one JSON line to `file` for each push to a board of `symbols`."""

    def __init__(self, symbols: Sequence[str], file: TextIO) -> None:
        self._symbols = symbols
        self._file = file
        self._now = EPOCH

    def add_user(self, session: Session) -> None:
        user = User(plan=Plan.PRO, created_at=EPOCH)
        session.add(user)
        session.flush()
        session.add_all(
            BoardEntry(user_id=user.id, market_id=symbol, position=position, added_at=EPOCH)
            for position, symbol in enumerate(self._symbols)
        )

    def deliver_alerts(self, session: Session, now: datetime) -> None:
        self._now = now
        session.flush()
        while deliver_batch(session, self, now):
            session.flush()

    def send(self, user_id: UUID, payload: PushPayload) -> None:
        line = PushLine(
            sent_at=self._now,
            symbols=list(payload.symbols),
            title=payload.title,
            body=payload.body,
            is_silent=payload.is_silent,
        )
        print(line.model_dump_json(), file=self._file)


@contextmanager
def open_push_recorder(board: str | None, path: Path | None) -> Iterator[PushRecorder | None]:
    if board is None or path is None:
        yield None
        return
    symbols = _parse_board(board)
    try:
        file = path.open("w", encoding="utf-8")
    except OSError as error:
        raise InputError(f"Cannot write {path}: {error.strerror}.") from error
    with file:
        yield PushRecorder(symbols, file)
