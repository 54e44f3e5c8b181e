from typing import Annotated

from fastapi import APIRouter, Header, Query
from fastapi.responses import HTMLResponse

from mateada.auth.dependencies import CurrentUser, ViewerId
from mateada.core.dependencies import (
    AppRateLimiter,
    AppSettings,
    ClientAddress,
    CurrentTime,
    DatabaseSession,
)
from mateada.core.email import AppEmailSender
from mateada.core.error_responses import declare_errors
from mateada.rondas import invites, queries
from mateada.rondas.dependencies import OwnedRonda
from mateada.rondas.invite_page import render_invite_page
from mateada.rondas.schemas import (
    InviteEmailRequest,
    InviteResponse,
    InviteText,
    RondaJoinRequest,
    RondaResponse,
    RondaSummary,
)

router = APIRouter()


@router.get("/invite", include_in_schema=False)
async def get_invite_page(
    code: str = "", accept_language: Annotated[str, Header()] = ""
) -> HTMLResponse:
    return render_invite_page(code, accept_language=accept_language)


@router.get("/invite/ronda", responses=declare_errors(429))
async def get_invited_ronda(
    code: Annotated[InviteText, Query()],
    db_session: DatabaseSession,
    rate_limiter: AppRateLimiter,
    client_address: ClientAddress,
    viewer_id: ViewerId,
) -> RondaSummary:
    """Shows the holder of a code which Ronda it opens, before they join."""
    ronda = await invites.lock_ronda_by_code(
        db_session, rate_limiter, invite_text=code, user_id=viewer_id, client_address=client_address
    )
    return await queries.summarize_ronda(db_session, ronda, viewer_id=viewer_id)


@router.post("/rondas/join", responses=declare_errors(403, 409, 429))
async def join_ronda_by_code(
    body: RondaJoinRequest,
    db_session: DatabaseSession,
    rate_limiter: AppRateLimiter,
    client_address: ClientAddress,
    user: CurrentUser,
    now: CurrentTime,
) -> RondaResponse:
    ronda = await invites.join_by_code(
        db_session,
        rate_limiter,
        invite_text=body.invite_code,
        user_id=user.id,
        client_address=client_address,
        now=now,
    )
    return await queries.get_ronda(db_session, ronda_id=ronda.id, viewer_id=user.id)


@router.get("/rondas/{ronda_id}/invite", responses=declare_errors(403))
async def get_invite(ronda: OwnedRonda, settings: AppSettings) -> InviteResponse:
    return invites.build_invite(ronda, settings)


@router.post("/rondas/{ronda_id}/invite", responses=declare_errors(403))
async def replace_invite(ronda: OwnedRonda, settings: AppSettings) -> InviteResponse:
    return invites.replace_invite(ronda, settings)


@router.post(
    "/rondas/{ronda_id}/invite/emails", status_code=204, responses=declare_errors(403, 429, 503)
)
async def send_invite_email(
    body: InviteEmailRequest,
    ronda: OwnedRonda,
    db_session: DatabaseSession,
    rate_limiter: AppRateLimiter,
    email_sender: AppEmailSender,
    settings: AppSettings,
) -> None:
    email = await invites.prepare_invite_email(
        db_session, rate_limiter, ronda, recipient=body.email, settings=settings
    )
    # Releases the connection and the Ronda's lock, while the response still reports a failure.
    await db_session.commit()
    await invites.deliver_invite_email(rate_limiter, email_sender, email)
