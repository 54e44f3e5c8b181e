from fastapi import APIRouter

from mateada.auth.dependencies import CurrentUser
from mateada.core.dependencies import AppRateLimiter, CurrentTime, DatabaseSession
from mateada.core.error_responses import declare_errors
from mateada.reports import service
from mateada.reports.schemas import ReportRequest, ReportResponse

router = APIRouter(tags=["reports"])


@router.post("/reports", status_code=201, responses=declare_errors(401, 404, 429))
async def create_report(
    body: ReportRequest,
    db_session: DatabaseSession,
    rate_limiter: AppRateLimiter,
    user: CurrentUser,
    now: CurrentTime,
) -> ReportResponse:
    return await service.create_report(
        db_session, rate_limiter, body=body, reporter_id=user.id, now=now
    )
