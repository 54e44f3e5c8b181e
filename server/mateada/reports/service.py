from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select, text
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from mateada.core.errors import InvalidInputError, NotFoundError
from mateada.core.rate_limits import RateLimit, RateLimiter
from mateada.core.redirects import resolve_id
from mateada.reports.models import OPEN_PREDICATE, Report
from mateada.reports.schemas import ReportRequest, ReportResponse
from mateada.reports.targets import REPORT_TARGETS

REPORT_LIMIT = RateLimit("reports", max_attempts=20, window=timedelta(hours=1))


async def create_report(
    db_session: AsyncSession,
    rate_limiter: RateLimiter,
    *,
    body: ReportRequest,
    reporter_id: UUID,
    now: datetime,
) -> ReportResponse:
    """Repeating an open report renews it instead of adding a second one."""
    target = REPORT_TARGETS.get(body.target_type)
    if target is None or body.reason not in target.reasons:
        raise InvalidInputError(
            "invalid_input",
            f"reason={body.reason} does not apply to targetType={body.target_type}",
            field="reason",
        )
    await rate_limiter.count_attempt(REPORT_LIMIT, reporter_id)
    # The app chooses a check-in's ID, which can equal a redirected one.
    has_id = target.id_column.in_([body.target_id, resolve_id(body.target_id)])
    target_id = await db_session.scalar(
        select(target.id_column).where(has_id, target.is_visible),
        {"viewer_id": reporter_id, "now": now},
    )
    if target_id is None:
        raise NotFoundError("report_target_not_found", f"targetId={body.target_id} not found")

    statement = (
        insert(Report)
        .values(
            reporter_id=reporter_id,
            target_type=body.target_type,
            target_id=target_id,
            reason=body.reason,
            details=body.details or "",
            created_at=now,
        )
        .on_conflict_do_update(
            index_elements=[Report.target_id, Report.reporter_id, Report.reason],
            index_where=text(OPEN_PREDICATE),
            set_={"details": body.details or Report.details, "created_at": now},
        )
        .returning(Report.id, Report.status)
    )
    report = ReportResponse.model_validate((await db_session.execute(statement)).one())
    if target.handle_report:
        await target.handle_report(db_session, target_id, now)
    return report
