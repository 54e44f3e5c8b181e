"""Who has seen a story."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from mateada.core.pagination import AnyRow, Page, PageRequest, fetch_page, paginate_by_time
from mateada.stories.models import Story, StoryView
from mateada.stories.queries import StoryNotFoundError
from mateada.stories.schemas import StoryViewerResponse
from mateada.stories.service import require_own_story
from mateada.users.lookup import USER_SUMMARY_COLUMNS, build_user_summary
from mateada.users.models import User
from mateada.visibility.stories import NOW, is_story_visible
from mateada.visibility.users import VIEWER_ID, is_user_visible

# FOR KEY SHARE delays a concurrent deletion, which would violate the view's foreign key.
AUTHOR_STATEMENT = (
    select(Story.author_id)
    .where(Story.id == bindparam("story_id"), is_story_visible(VIEWER_ID, NOW))
    .with_for_update(read=True, key_share=True)
)
INSERT_STATEMENT = insert(StoryView).on_conflict_do_nothing()
VIEWERS_STATEMENT = paginate_by_time(
    select(*USER_SUMMARY_COLUMNS, StoryView.viewed_at)
    .join_from(StoryView, User)
    .where(StoryView.story_id == bindparam("story_id"), is_user_visible(User.id, VIEWER_ID)),
    StoryView.viewed_at,
    StoryView.viewer_id,
)


async def record_view(
    db_session: AsyncSession, *, story_id: UUID, viewer_id: UUID, now: datetime
) -> None:
    """Keeps the time of a viewer's first view. The author's own views are not recorded."""
    key = {"story_id": story_id, "viewer_id": viewer_id}
    author_id = await db_session.scalar(AUTHOR_STATEMENT, {**key, "now": now})
    if author_id is None:
        raise StoryNotFoundError(story_id)
    if author_id != viewer_id:
        await db_session.execute(INSERT_STATEMENT, {**key, "viewed_at": now})


def build_viewer(row: AnyRow) -> StoryViewerResponse:
    return StoryViewerResponse(**vars(build_user_summary(row)), viewed_at=row.viewed_at)


async def list_viewers(
    db_session: AsyncSession, *, story_id: UUID, user_id: UUID, page: PageRequest, now: datetime
) -> Page[StoryViewerResponse]:
    await require_own_story(db_session, story_id=story_id, user_id=user_id, now=now)
    return await fetch_page(
        db_session, VIEWERS_STATEMENT, page, build_viewer, story_id=story_id, viewer_id=user_id
    )
