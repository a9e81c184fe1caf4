"""Stores new reads. One statement takes half the time of the ORM's three."""

from collections.abc import Sequence
from enum import Enum
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import text
from sqlalchemy.orm import make_transient_to_detached
from sqlalchemy.orm.attributes import set_committed_value
from sqlmodel import Session

from app.core.database import encode_json_parameters
from app.domain.reads.models import Read

_SAVE_STATEMENT = text("""
    WITH new_reads AS (
        INSERT INTO read SELECT * FROM json_populate_recordset(NULL::read, CAST(:reads AS json))
    ), new_evidence AS (
        INSERT INTO read_evidence
        SELECT * FROM json_populate_recordset(NULL::read_evidence, CAST(:evidence AS json))
    )
    UPDATE read SET superseded_at = new.superseded_at, superseded_by_id = new.superseded_by_id
    FROM json_populate_recordset(NULL::read, CAST(:superseded AS json)) AS new
    WHERE read.id = new.id
""")


class NewRead(NamedTuple):
    read: Read
    # For a strong read: its window, heaviest first, and the market's previous strong read.
    evidence_ids: list[UUID]
    superseded_read: Read | None


def store_reads(session: Session, new_reads: Sequence[NewRead]) -> None:
    """Insert the reads, add them to `session`, and mark the reads that they supersede."""
    evidence_rows, superseded_rows = [], []
    for read, evidence_ids, superseded_read in new_reads:
        if evidence_ids:
            evidence_rows.append({"read_id": read.id, "headline_ids": evidence_ids})
        if superseded_read:
            values = {"superseded_at": read.posted_at, "superseded_by_id": read.id}
            superseded_rows.append({"id": superseded_read.id, **values})
            for name, value in values.items():
                set_committed_value(superseded_read, name, value)
    rows = {
        "reads": [_build_row(new.read) for new in new_reads],
        "evidence": evidence_rows,
        "superseded": superseded_rows,
    }
    session.connection().execute(_SAVE_STATEMENT, encode_json_parameters(rows))
    for new in new_reads:
        make_transient_to_detached(new.read)
        session.add(new.read)


def _build_row(read: Read) -> dict[str, object]:
    """PostgreSQL's enum labels are the members' names."""
    return {
        name: value.name if isinstance(value, Enum) else value
        for name, value in read.model_dump().items()
    }
