from uuid import UUID

from sqlalchemy import bindparam, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from mateada.core.database import use_custom_plans
from mateada.core.pagination import (
    AnyRow,
    Page,
    PageRequest,
    fetch_page,
    paginate_by_name,
    paginate_by_time,
)
from mateada.core.search import matches_search
from mateada.rondas.access import require_content_access
from mateada.rondas.models import Ronda, RondaBan, RondaMember
from mateada.rondas.schemas import RondaMemberResponse, RondaRole
from mateada.users.lookup import USER_SUMMARY_COLUMNS, build_user_summary
from mateada.users.models import User
from mateada.users.schemas import UserSummary
from mateada.visibility.users import VIEWER_ID, is_user_visible

MEMBERS_STATEMENT = paginate_by_name(
    select(*USER_SUMMARY_COLUMNS, RondaMember.joined_at, Ronda.owner_id)
    .join_from(RondaMember, User)
    .join(Ronda, Ronda.id == RondaMember.ronda_id)
    .where(
        RondaMember.ronda_id == bindparam("ronda_id"),
        User.is_active,
        # A block must not keep the owner from removing a member.
        or_(Ronda.owner_id == VIEWER_ID, is_user_visible(User.id, VIEWER_ID)),
    ),
    User.search_name,
    User.id,
)
BANS_STATEMENT = paginate_by_time(
    select(*USER_SUMMARY_COLUMNS)
    .join_from(RondaBan, User)
    .where(RondaBan.ronda_id == bindparam("ronda_id"), User.is_active),
    RondaBan.created_at,
    RondaBan.user_id,
)


def build_member(row: AnyRow) -> RondaMemberResponse:
    role = RondaRole.OWNER if row.user_id == row.owner_id else RondaRole.MEMBER
    return RondaMemberResponse(**vars(build_user_summary(row)), role=role, joined_at=row.joined_at)


async def list_members(
    db_session: AsyncSession, *, ronda_id: UUID, query: str, viewer_id: UUID, page: PageRequest
) -> Page[RondaMemberResponse]:
    await require_content_access(db_session, ronda_id=ronda_id, user_id=viewer_id)
    # A small Ronda is sorted, and a large one is read in the order of the users' name index.
    await use_custom_plans(db_session)
    statement = MEMBERS_STATEMENT
    if query:
        statement = statement.where(matches_search(User.search_name, query))
    return await fetch_page(
        db_session, statement, page, build_member, ronda_id=ronda_id, viewer_id=viewer_id
    )


async def list_banned_users(
    db_session: AsyncSession, ronda: Ronda, *, page: PageRequest
) -> Page[UserSummary]:
    return await fetch_page(db_session, BANS_STATEMENT, page, build_user_summary, ronda_id=ronda.id)
