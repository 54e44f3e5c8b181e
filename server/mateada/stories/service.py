from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from mateada.core.config import Settings
from mateada.core.errors import ForbiddenError
from mateada.media.attachments import get_own_media
from mateada.media.cleanup import delete_unattached_media
from mateada.media.models import Media
from mateada.rondas.access import require_share_access
from mateada.rondas.models import Ronda
from mateada.stories.models import STORY_LIFETIME, Story
from mateada.stories.queries import StoryNotFoundError, get_story
from mateada.stories.schemas import StoryRequest, StoryResponse


async def create_story(
    db_session: AsyncSession, *, author_id: UUID, body: StoryRequest, now: datetime
) -> StoryResponse:
    """An upload has one story. A retry applies its caption and audience, and keeps the expiry."""
    await get_own_media(db_session, media_id=body.media_id, owner_id=author_id)
    if body.ronda_id:
        await require_share_access(db_session, ronda_ids=[body.ronda_id], user_id=author_id)

    content = {"caption": body.caption or "", "audience": body.audience, "ronda_id": body.ronda_id}
    story_ids = await db_session.scalars(
        insert(Story)
        .values(
            author_id=author_id,
            media_id=body.media_id,
            created_at=now,
            expires_at=now + STORY_LIFETIME,
            **content,
        )
        .on_conflict_do_update(index_elements=[Story.media_id], set_=content)
        .returning(Story.id)
    )
    return await get_story(db_session, story_id=story_ids.one(), viewer_id=author_id, now=now)


async def require_own_story(
    db_session: AsyncSession, *, story_id: UUID, user_id: UUID, now: datetime
) -> None:
    story = await get_story(db_session, story_id=story_id, viewer_id=user_id, now=now)
    if story.author.id != user_id:
        raise ForbiddenError(
            "not_author", f"user_id={user_id} is not the author of story_id={story_id}"
        )


async def delete_story(
    db_session: AsyncSession, *, story_id: UUID, user_id: UUID, settings: Settings, now: datetime
) -> None:
    await require_own_story(db_session, story_id=story_id, user_id=user_id, now=now)
    media_id = await db_session.scalar(
        delete(Story).where(Story.id == story_id).returning(Story.media_id)
    )
    await delete_unattached_media(db_session, Media.id == media_id, settings=settings)


async def remove_ronda_story(db_session: AsyncSession, ronda: Ronda, *, story_id: UUID) -> None:
    """Leaves the story visible to its author alone."""
    statement = (
        update(Story)
        .where(Story.id == story_id, Story.ronda_id == ronda.id)
        .values(ronda_id=None)
        .returning(Story.id)
    )
    if not await db_session.scalar(statement):
        raise StoryNotFoundError(story_id)
