"""The public record. No route here needs a token."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends

from app.core.pagination import CursorDep
from app.domain.record.evidence import load_evidence
from app.domain.record.export import stream_csv
from app.domain.record.export_limits import CsvResponse, ExportPermitDep, create_export_limits
from app.domain.record.graded_reads import GradeFilter, load_graded_page
from app.domain.record.periods import Period, find_start_time, get_record_day
from app.domain.record.rules import GradeResult
from app.domain.record.schemas import DeskRecord, GradeEvidence, RecordOverview
from app.domain.record.summary import load_breakdown, load_desk_summary
from app.markets.dependencies import require_market
from app.markets.types import Desk
from app.services.address_limits import limit_export_requests, limit_public_requests
from app.services.dependencies import NowDep, ServicesDep, SessionDep

router = APIRouter(
    prefix="/record",
    tags=["record"],
    dependencies=[Depends(limit_public_requests)],
    lifespan=create_export_limits,
)

DESK_ORDER = (Desk.STOCKS, Desk.INDICES, Desk.MACRO)


async def get_grade_filter(
    desk: Desk,
    now: NowDep,
    period: Period = Period.ALL,
    result: GradeResult | None = None,
    symbol: str | None = None,
) -> GradeFilter:
    market_id = require_market(symbol).symbol if symbol else None
    return GradeFilter(desk, find_start_time(period, now), result, market_id)


GradeFilterDep = Annotated[GradeFilter, Depends(get_grade_filter)]


@router.get("")
def get_record_overview(
    session: SessionDep, now: NowDep, period: Period = Period.ALL
) -> RecordOverview:
    return RecordOverview(
        desks=[load_desk_summary(session, desk, period, now) for desk in DESK_ORDER]
    )


@router.get("/reads/{read_id}")
def get_grade_evidence(read_id: UUID, session: SessionDep) -> GradeEvidence:
    return load_evidence(session, read_id)


@router.get("/{desk}")
def get_desk_record(
    grade_filter: GradeFilterDep,
    cursor: CursorDep,
    session: SessionDep,
    now: NowDep,
    period: Period = Period.ALL,
) -> DeskRecord:
    """`result` and `symbol` narrow `items` only; the figures always cover the whole period."""
    desk = grade_filter.desk
    items, next_cursor = load_graded_page(session, grade_filter, cursor)
    return DeskRecord(
        **dict(load_desk_summary(session, desk, period, now)),
        breakdown=None if cursor else load_breakdown(session, desk, period, now),
        items=items,
        next_cursor=next_cursor,
    )


@router.get(
    "/{desk}/export", response_class=CsvResponse, dependencies=[Depends(limit_export_requests)]
)
def export_desk_record(
    grade_filter: GradeFilterDep, batch_lock: ExportPermitDep, services: ServicesDep, now: NowDep
) -> CsvResponse:
    """Every graded read that matches the filters, newest first, with times in UTC.

    Responds with 429 `export_busy` while the process runs its maximum of concurrent exports.
    """
    filename = f"heft-{grade_filter.desk}-record-{get_record_day(now)}.csv"
    return CsvResponse(
        stream_csv(services, grade_filter, batch_lock),
        headers={"Content-Disposition": f'attachment; filename="{filename}"'},
    )
