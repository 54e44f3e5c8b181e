"""Reads Rondas for a viewer."""

from collections import defaultdict
from datetime import datetime
from uuid import UUID

from sqlalchemy import and_, bindparam, case, func, select, true
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from mateada.posts.models import Post
from mateada.rondas.access import RondaNotFoundError
from mateada.rondas.models import PostShare, Ronda, RondaMember
from mateada.rondas.schemas import JoinedRondaResponse, RondaResponse, RondaRole, RondaSummary
from mateada.stories.models import Story
from mateada.users.lookup import USER_SUMMARY_COLUMNS, build_user_summary
from mateada.users.models import User
from mateada.users.schemas import UserSummary
from mateada.visibility.posts import is_post_visible
from mateada.visibility.rondas import is_ronda_visible
from mateada.visibility.stories import NOW, is_story_unseen, is_story_visible
from mateada.visibility.users import VIEWER_ID, is_user_visible

MEMBER_PREVIEW_SIZE = 3
MAX_NEW_CHECKIN_COUNT = 100

viewer_membership = aliased(RondaMember)
IS_MEMBER = viewer_membership.user_id.is_not(None)
IS_OWNER = Ronda.owner_id == VIEWER_ID

# Subtracting the few inactive accounts is cheaper than counting a large Ronda's members.
INACTIVE_MEMBER_COUNT = (
    select(func.count())
    .join_from(RondaMember, User)
    .where(RondaMember.ronda_id == Ronda.id, ~User.is_active)
    .correlate(Ronda)
    .scalar_subquery()
)
RONDA_SUMMARIES = select(
    Ronda.id,
    Ronda.name,
    Ronda.description,
    Ronda.topic,
    Ronda.visibility,
    (Ronda.membership_count - INACTIVE_MEMBER_COUNT).label("member_count"),
    case((IS_OWNER, RondaRole.OWNER.value), (IS_MEMBER, RondaRole.MEMBER.value)).label("role"),
).outerjoin_from(
    Ronda,
    viewer_membership,
    and_(viewer_membership.ronda_id == Ronda.id, viewer_membership.user_id == VIEWER_ID),
)
RONDA_DETAILS = RONDA_SUMMARIES.add_columns(
    case((IS_MEMBER, Ronda.owner_id)).label("owner_id"),
    case((IS_OWNER, Ronda.invite_code)).label("invite_code"),
    Ronda.hidden,
    Ronda.created_at,
).where(is_ronda_visible(VIEWER_ID))

NEW_CHECKINS = (
    select(PostShare.post_id)
    .join(Post)
    .where(
        PostShare.ronda_id == Ronda.id,
        PostShare.created_at
        > func.coalesce(viewer_membership.last_visited_at, viewer_membership.joined_at),
        Post.author_id != VIEWER_ID,
        is_post_visible(VIEWER_ID),
    )
    .correlate(Ronda, viewer_membership)
    .limit(MAX_NEW_CHECKIN_COUNT)
    .subquery()
)
NEW_CHECKIN_COUNT = select(func.count()).select_from(NEW_CHECKINS).label("new_checkin_count")
NEW_STORY_COUNT = (
    select(func.count())
    .where(Story.ronda_id == Ronda.id, is_story_visible(VIEWER_ID, NOW), is_story_unseen(VIEWER_ID))
    .correlate(Ronda)
    .label("new_story_count")
)
EARLIEST_MEMBERS = (
    select(*USER_SUMMARY_COLUMNS, RondaMember.joined_at)
    .join_from(RondaMember, User)
    .where(RondaMember.ronda_id == Ronda.id, is_user_visible(RondaMember.user_id, VIEWER_ID))
    .order_by(RondaMember.joined_at, RondaMember.user_id)
    .limit(MEMBER_PREVIEW_SIZE)
    .correlate(Ronda)
    .lateral()
)

SUMMARY_STATEMENT = RONDA_SUMMARIES.where(Ronda.id == bindparam("ronda_id"))
DETAIL_STATEMENT = RONDA_DETAILS.where(Ronda.id == bindparam("ronda_id"))
JOINED_STATEMENT = (
    RONDA_DETAILS.add_columns(NEW_CHECKIN_COUNT, NEW_STORY_COUNT)
    .where(viewer_membership.user_id == VIEWER_ID)
    .order_by(viewer_membership.joined_at.desc(), Ronda.id)
)
MEMBER_PREVIEW_STATEMENT = (
    select(Ronda.id, EARLIEST_MEMBERS)
    .join_from(Ronda, EARLIEST_MEMBERS, true())
    .where(Ronda.id.in_(bindparam("ronda_ids")))
    .order_by(EARLIEST_MEMBERS.c.joined_at, EARLIEST_MEMBERS.c.user_id)
)


async def load_member_previews(
    db_session: AsyncSession, *, ronda_ids: list[UUID], viewer_id: UUID | None
) -> defaultdict[UUID, list[UserSummary]]:
    previews = defaultdict(list)
    parameters = {"ronda_ids": ronda_ids, "viewer_id": viewer_id}
    for row in await db_session.execute(MEMBER_PREVIEW_STATEMENT, parameters):
        previews[row.id].append(build_user_summary(row))
    return previews


async def get_ronda(
    db_session: AsyncSession, *, ronda_id: UUID, viewer_id: UUID | None
) -> RondaResponse:
    parameters = {"ronda_id": ronda_id, "viewer_id": viewer_id}
    row = (await db_session.execute(DETAIL_STATEMENT, parameters)).first()
    if row is None:
        raise RondaNotFoundError(ronda_id)
    if row.role is None:
        return RondaResponse(**row._asdict(), member_preview=[])
    previews = await load_member_previews(db_session, ronda_ids=[ronda_id], viewer_id=viewer_id)
    return RondaResponse(**row._asdict(), member_preview=previews[ronda_id])


async def summarize_ronda(
    db_session: AsyncSession, ronda: Ronda, *, viewer_id: UUID | None
) -> RondaSummary:
    """Applies no visibility condition: the caller has checked the viewer's invite code."""
    rows = await db_session.execute(
        SUMMARY_STATEMENT, {"ronda_id": ronda.id, "viewer_id": viewer_id}
    )
    return RondaSummary.model_validate(rows.one())


async def list_joined_rondas(
    db_session: AsyncSession, *, user_id: UUID, now: datetime
) -> list[JoinedRondaResponse]:
    rows = (await db_session.execute(JOINED_STATEMENT, {"viewer_id": user_id, "now": now})).all()
    previews = await load_member_previews(
        db_session, ronda_ids=[row.id for row in rows], viewer_id=user_id
    )
    return [JoinedRondaResponse(**row._asdict(), member_preview=previews[row.id]) for row in rows]
