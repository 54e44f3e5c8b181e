"""Routes with which Playwright tests set up their state."""

from datetime import timedelta
from uuid import UUID, uuid4

from fastapi import APIRouter, Request

from dev.demo.users import DEMO_PASSWORD_HASH
from mateada.auth.schemas import SessionResponse
from mateada.auth.sessions import create_session
from mateada.core.dependencies import AppSettings, CurrentTime, DatabaseSession
from mateada.core.email import OutgoingEmail
from mateada.core.schemas import Schema
from mateada.media.cleanup import delete_expired_media
from mateada.media.storage import get_media_directory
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


@router.get("/emails")
async def list_sent_emails(recipient: str, request: Request) -> list[OutgoingEmail]:
    sent_emails = request.app.state.services.email_sender.sent_emails
    return [email for email in sent_emails if email.recipient == recipient]


@router.post("/media-cleanup", status_code=204)
async def run_media_cleanup(
    db_session: DatabaseSession, settings: AppSettings, now: CurrentTime
) -> None:
    await delete_expired_media(db_session, settings, now)


@router.get("/users/{owner_id}/media/{media_id}")
def list_media_files(owner_id: UUID, media_id: UUID, settings: AppSettings) -> list[str]:
    directory = get_media_directory(settings, owner_id=owner_id, media_id=media_id)
    return sorted(path.name for path in directory.glob("*"))
