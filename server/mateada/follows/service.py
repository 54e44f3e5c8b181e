from datetime import datetime
from uuid import UUID

from sqlalchemy import SQLColumnExpression, delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from mateada.core.errors import InvalidInputError
from mateada.core.pagination import AnySelect, Page, PageRequest, fetch_page, paginate_by_time
from mateada.notifications.service import notify_follow
from mateada.users.listings import USER_LISTINGS, build_user_listing
from mateada.users.lookup import lock_user_pair, require_visible_user
from mateada.users.models import Follow, User
from mateada.users.schemas import UserListing
from mateada.visibility.users import USER_ID


def select_follow_page(
    *, owner_column: SQLColumnExpression[UUID], listed_column: SQLColumnExpression[UUID]
) -> AnySelect:
    users = USER_LISTINGS.join_from(User, Follow, listed_column == User.id)
    return paginate_by_time(users.where(owner_column == USER_ID), Follow.created_at, listed_column)


INSERT_STATEMENT = insert(Follow).on_conflict_do_nothing()
FOLLOWERS_STATEMENT = select_follow_page(
    owner_column=Follow.followee_id, listed_column=Follow.follower_id
)
FOLLOWEES_STATEMENT = select_follow_page(
    owner_column=Follow.follower_id, listed_column=Follow.followee_id
)


async def follow_user(
    db_session: AsyncSession, *, follower_id: UUID, followee_id: UUID, now: datetime
) -> None:
    if followee_id == follower_id:
        raise InvalidInputError(
            "invalid_input", f"followee_id={followee_id} is the current user", field="followeeId"
        )
    # The lock precedes the check, so that a concurrent block is either seen or removes this follow.
    await lock_user_pair(db_session, follower_id, followee_id)
    await require_visible_user(db_session, user_id=followee_id, viewer_id=follower_id)
    values = {"follower_id": follower_id, "followee_id": followee_id, "created_at": now}
    await db_session.execute(INSERT_STATEMENT, values)
    await notify_follow(db_session, actor_id=follower_id, followee_id=followee_id, now=now)


async def unfollow_user(db_session: AsyncSession, *, follower_id: UUID, followee_id: UUID) -> None:
    await db_session.execute(
        delete(Follow).where(Follow.follower_id == follower_id, Follow.followee_id == followee_id)
    )


async def list_followers(
    db_session: AsyncSession, *, user_id: UUID, viewer_id: UUID, page: PageRequest
) -> Page[UserListing]:
    parameters = {"user_id": user_id, "viewer_id": viewer_id}
    await require_visible_user(db_session, **parameters)
    return await fetch_page(db_session, FOLLOWERS_STATEMENT, page, build_user_listing, **parameters)


async def list_followees(
    db_session: AsyncSession, *, user_id: UUID, viewer_id: UUID, page: PageRequest
) -> Page[UserListing]:
    parameters = {"user_id": user_id, "viewer_id": viewer_id}
    await require_visible_user(db_session, **parameters)
    return await fetch_page(db_session, FOLLOWEES_STATEMENT, page, build_user_listing, **parameters)
