from fastapi import APIRouter

from mateada.accounts import deletion, export
from mateada.accounts.schemas import AccountDeletionRequest, AccountExportResponse, OperatorResponse
from mateada.auth.dependencies import CurrentUser
from mateada.core.dependencies import AppRateLimiter, AppSettings, CurrentTime, DatabaseSession
from mateada.core.error_responses import declare_errors

router = APIRouter(tags=["accounts"])


@router.delete("/me", status_code=204, responses=declare_errors(401, 429))
async def delete_account(
    body: AccountDeletionRequest,
    db_session: DatabaseSession,
    rate_limiter: AppRateLimiter,
    user: CurrentUser,
    now: CurrentTime,
) -> None:
    await deletion.delete_account(
        db_session, rate_limiter, user_id=user.id, password=body.password, now=now
    )


@router.get("/me/export", responses=declare_errors(401, 429))
async def export_account(
    db_session: DatabaseSession, rate_limiter: AppRateLimiter, user: CurrentUser, now: CurrentTime
) -> AccountExportResponse:
    return await export.export_account(db_session, rate_limiter, user_id=user.id, now=now)


@router.get("/operator")
async def get_operator(settings: AppSettings) -> OperatorResponse:
    return OperatorResponse(contact_email=settings.contact_email)
