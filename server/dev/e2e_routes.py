"""Routes with which Playwright tests set up their state."""

from datetime import timedelta
from uuid import uuid4

from fastapi import APIRouter, Request

from dev.demo.users import DEMO_PASSWORD_HASH
from mateada.auth.schemas import SessionResponse
from mateada.auth.sessions import create_session
from mateada.core.dependencies import AppSettings, CurrentTime, DatabaseSession
from mateada.core.schemas import Schema
from mateada.users.models import User

router = APIRouter(prefix="/e2e")


class NewUserRequest(Schema):
    display_name: str
    is_moderator: bool = False


@router.post("/users")
async def create_user(
    body: NewUserRequest, db_session: DatabaseSession, settings: AppSettings, now: CurrentTime
) -> SessionResponse:
    """Creates a user with the demo password, outside the sign-up rate limit."""
    user = User(
        email=f"{uuid4().hex[:8]}@example.com",
        password_hash=DEMO_PASSWORD_HASH,
        created_at=now,
        **body.model_dump(),
    )
    db_session.add(user)
    await db_session.flush()
    return create_session(db_session, user=user, settings=settings, now=now)


@router.put("/clock", status_code=204)
async def set_clock_offset(offset_seconds: int, request: Request) -> None:
    request.app.state.services.clock.offset = timedelta(seconds=offset_seconds)
