from fastapi import APIRouter

from mateada.auth import service
from mateada.auth.dependencies import CurrentUser
from mateada.auth.schemas import LoginRequest, SessionResponse, SignupRequest
from mateada.auth.sessions import create_session
from mateada.core.dependencies import (
    AppRateLimiter,
    AppSettings,
    ClientAddress,
    CurrentTime,
    DatabaseSession,
)
from mateada.core.error_responses import declare_errors

router = APIRouter(tags=["auth"])


@router.post("/auth/signup", status_code=201, responses=declare_errors(409, 429))
async def sign_up(
    body: SignupRequest,
    db_session: DatabaseSession,
    rate_limiter: AppRateLimiter,
    client_address: ClientAddress,
    settings: AppSettings,
    now: CurrentTime,
) -> SessionResponse:
    user = await service.create_user(
        db_session, rate_limiter, body=body, client_address=client_address, now=now
    )
    return create_session(db_session, user=user, settings=settings, now=now)


@router.post("/auth/login", responses=declare_errors(401, 403, 429))
async def log_in(
    body: LoginRequest,
    db_session: DatabaseSession,
    rate_limiter: AppRateLimiter,
    client_address: ClientAddress,
    settings: AppSettings,
    now: CurrentTime,
) -> SessionResponse:
    user = await service.verify_credentials(
        db_session, rate_limiter, body=body, client_address=client_address
    )
    return create_session(db_session, user=user, settings=settings, now=now)


@router.post("/auth/logout", status_code=204, responses=declare_errors(401))
async def log_out(db_session: DatabaseSession, user: CurrentUser) -> None:
    await service.end_session(db_session, session_id=user.session_id)
