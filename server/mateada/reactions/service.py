from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from mateada.core.events import EventType, publish_event
from mateada.core.pagination import AnyRow, Page, PageRequest, fetch_page, paginate_by_time
from mateada.notifications.service import notify_reaction
from mateada.posts.lookup import require_visible_post
from mateada.reactions.models import Reaction, ReactionKind
from mateada.reactions.schemas import ReactionResponse
from mateada.users.lookup import USER_SUMMARY_COLUMNS, build_user_summary
from mateada.users.models import User
from mateada.visibility.users import VIEWER_ID, is_user_visible

UPSERT_STATEMENT = insert(Reaction).on_conflict_do_update(
    index_elements=[Reaction.post_id, Reaction.user_id],
    set_={"kind": insert(Reaction).excluded.kind},
)
REACTIONS_STATEMENT = paginate_by_time(
    select(*USER_SUMMARY_COLUMNS, Reaction.kind)
    .join_from(Reaction, User)
    .where(Reaction.post_id == bindparam("post_id"), is_user_visible(Reaction.user_id, VIEWER_ID)),
    Reaction.created_at,
    Reaction.user_id,
)


def build_reaction(row: AnyRow) -> ReactionResponse:
    return ReactionResponse(user=build_user_summary(row), kind=row.kind)


async def save_reaction(
    db_session: AsyncSession, *, post_id: UUID, user_id: UUID, kind: ReactionKind, now: datetime
) -> None:
    """Replaces the user's earlier reaction to the post."""
    await require_visible_post(db_session, post_id=post_id, viewer_id=user_id, lock=True)
    values = {"post_id": post_id, "user_id": user_id, "kind": kind, "created_at": now}
    await db_session.execute(UPSERT_STATEMENT, values)
    await publish_event(db_session, EventType.REACTIONS_CHANGED, post_id)
    await notify_reaction(db_session, actor_id=user_id, post_id=post_id, now=now)


async def delete_reaction(db_session: AsyncSession, *, post_id: UUID, user_id: UUID) -> None:
    await require_visible_post(db_session, post_id=post_id, viewer_id=user_id)
    await db_session.execute(
        delete(Reaction).where(Reaction.post_id == post_id, Reaction.user_id == user_id)
    )
    await publish_event(db_session, EventType.REACTIONS_CHANGED, post_id)


async def list_reactions(
    db_session: AsyncSession, *, post_id: UUID, viewer_id: UUID | None, page: PageRequest
) -> Page[ReactionResponse]:
    await require_visible_post(db_session, post_id=post_id, viewer_id=viewer_id)
    return await fetch_page(
        db_session, REACTIONS_STATEMENT, page, build_reaction, post_id=post_id, viewer_id=viewer_id
    )
