"""Reads stories for a viewer."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, case, func, select, union
from sqlalchemy.ext.asyncio import AsyncSession

from mateada.core.errors import NotFoundError
from mateada.core.pagination import AnyRow, Page, PageRequest, fetch_page, paginate_by_time
from mateada.media.models import Media, build_media_url
from mateada.posts.schemas import NamedReference
from mateada.rondas.access import require_content_access
from mateada.rondas.models import Ronda, RondaMember
from mateada.stories.models import Story, StoryAudience, StoryView
from mateada.stories.schemas import StoryResponse
from mateada.users.lookup import USER_SUMMARY_COLUMNS, build_user_summary
from mateada.users.models import Follow, User
from mateada.visibility.stories import NOW, is_story_unseen, is_story_visible
from mateada.visibility.users import VIEWER_ID, is_user_visible

VIEW_COUNT = (
    select(func.count())
    .where(StoryView.story_id == Story.id, is_user_visible(StoryView.viewer_id, VIEWER_ID))
    .correlate(Story)
    .scalar_subquery()
)
STORY_DETAILS = (
    select(
        *Story.__table__.columns,
        *USER_SUMMARY_COLUMNS,
        Media.type.label("media_type"),
        Media.duration_seconds,
        Ronda.name.label("ronda_name"),
        Ronda.owner_id.is_not_distinct_from(VIEWER_ID).label("can_remove"),
        is_story_unseen(VIEWER_ID).label("is_unseen"),
        case((Story.author_id == VIEWER_ID, VIEW_COUNT)).label("view_count"),
    )
    .join_from(Story, User, User.id == Story.author_id)
    .join(Media, Media.id == Story.media_id)
    .outerjoin(Ronda, Ronda.id == Story.ronda_id)
)
IS_VISIBLE = is_story_visible(VIEWER_ID, NOW)
VISIBLE_STORIES = STORY_DETAILS.where(IS_VISIBLE)

# Starting from the viewer's follows and memberships avoids testing every unexpired story.
UNEXPIRED_IDS = select(Story.id).where(Story.expires_at > NOW)
FEED_CANDIDATES = union(
    UNEXPIRED_IDS.where(Story.author_id == VIEWER_ID),
    UNEXPIRED_IDS.join(Follow, Follow.followee_id == Story.author_id).where(
        Follow.follower_id == VIEWER_ID, Story.audience == StoryAudience.FOLLOWERS
    ),
    UNEXPIRED_IDS.join(RondaMember, RondaMember.ronda_id == Story.ronda_id).where(
        RondaMember.user_id == VIEWER_ID
    ),
).subquery()

STORY_STATEMENT = VISIBLE_STORIES.where(Story.id == bindparam("story_id"))
# Paging precedes the joins, so that they run for one page only.
FEED_PAGE = paginate_by_time(
    select().join_from(Story, FEED_CANDIDATES, FEED_CANDIDATES.c.id == Story.id).where(IS_VISIBLE),
    Story.created_at,
    Story.id,
).subquery()
FEED_STATEMENT = paginate_by_time(
    STORY_DETAILS.join(FEED_PAGE, FEED_PAGE.c.cursor_id == Story.id),
    FEED_PAGE.c.cursor_key,
    FEED_PAGE.c.cursor_id,
)
RONDA_STATEMENT = paginate_by_time(
    VISIBLE_STORIES.where(Story.ronda_id == bindparam("ronda_id")), Story.created_at, Story.id
)


class StoryNotFoundError(NotFoundError):
    def __init__(self, story_id: UUID) -> None:
        super().__init__("story_not_found", f"story_id={story_id} not found")


def build_story(row: AnyRow) -> StoryResponse:
    return StoryResponse(
        id=row.id,
        author=build_user_summary(row),
        media_type=row.media_type,
        media_url=build_media_url(row.media_id),
        duration_sec=row.duration_seconds,
        caption=row.caption,
        audience=row.audience,
        ronda=NamedReference(id=row.ronda_id, name=row.ronda_name) if row.ronda_id else None,
        hidden=row.hidden,
        created_at=row.created_at,
        expires_at=row.expires_at,
        is_seen=not row.is_unseen,
        view_count=row.view_count,
        can_remove=row.can_remove,
    )


async def get_story(
    db_session: AsyncSession, *, story_id: UUID, viewer_id: UUID, now: datetime
) -> StoryResponse:
    parameters = {"story_id": story_id, "viewer_id": viewer_id, "now": now}
    row = (await db_session.execute(STORY_STATEMENT, parameters)).first()
    if row is None:
        raise StoryNotFoundError(story_id)
    return build_story(row)


async def list_stories(
    db_session: AsyncSession,
    *,
    viewer_id: UUID,
    ronda_id: UUID | None,
    page: PageRequest,
    now: datetime,
) -> Page[StoryResponse]:
    if ronda_id:
        await require_content_access(db_session, ronda_id=ronda_id, user_id=viewer_id)
    statement = RONDA_STATEMENT if ronda_id else FEED_STATEMENT
    return await fetch_page(
        db_session, statement, page, build_story, viewer_id=viewer_id, ronda_id=ronda_id, now=now
    )
