from fastapi import APIRouter, BackgroundTasks

from mateada.auth import password_change, password_reset, service
from mateada.auth.dependencies import CurrentUser
from mateada.auth.schemas import (
    LoginRequest,
    PasswordChangeRequest,
    PasswordResetRequest,
    ResetCodeRequest,
    SessionResponse,
    SignupRequest,
)
from mateada.auth.sessions import create_session
from mateada.core.dependencies import (
    AppRateLimiter,
    AppSettings,
    ClientAddress,
    CurrentTime,
    DatabaseSession,
)
from mateada.core.email import AppEmailSender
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


@router.post("/auth/reset-codes", status_code=204, responses=declare_errors(429, 503))
async def request_reset_code(
    body: ResetCodeRequest,
    background_tasks: BackgroundTasks,
    db_session: DatabaseSession,
    rate_limiter: AppRateLimiter,
    email_sender: AppEmailSender,
    client_address: ClientAddress,
    settings: AppSettings,
    now: CurrentTime,
) -> None:
    """Emails a code. The response is the same for an address without an account."""
    email = await password_reset.prepare_code_email(
        db_session,
        rate_limiter,
        email_sender,
        recipient=body.email,
        client_address=client_address,
        settings=settings,
        now=now,
    )
    if email:
        background_tasks.add_task(password_reset.send_code_email, email_sender, email)


@router.post("/auth/password-reset", responses=declare_errors(401, 403))
async def reset_password(
    body: PasswordResetRequest, db_session: DatabaseSession, settings: AppSettings, now: CurrentTime
) -> SessionResponse:
    user = await password_reset.reset_password(db_session, body=body, settings=settings, now=now)
    return create_session(db_session, user=user, settings=settings, now=now)


@router.put("/me/password", status_code=204, responses=declare_errors(401, 429))
async def change_password(
    body: PasswordChangeRequest,
    db_session: DatabaseSession,
    rate_limiter: AppRateLimiter,
    user: CurrentUser,
) -> None:
    await password_change.change_password(db_session, rate_limiter, user=user, body=body)
