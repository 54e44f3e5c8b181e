from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, Uuid, and_, bindparam, exists
from sqlalchemy.orm import aliased

from mateada.users.models import Block, Follow, User

# A value (None for a guest), a column, or a bind parameter.
UserId = UUID | SQLColumnExpression[Any] | None

# Placeholders for statements that are built once.
VIEWER_ID = bindparam("viewer_id", type_=Uuid[UUID]())
USER_ID = bindparam("user_id", type_=Uuid[UUID]())

# Aliases keep these subqueries independent of the same tables in an enclosing statement.
user = aliased(User)
block = aliased(Block)
follow = aliased(Follow)


def is_user_active(user_id: UserId) -> ColumnElement[bool]:
    """Neither deleted nor suspended. The negation reads the small index of inactive users."""
    return ~exists().where(user.id == user_id, ~user.is_active).correlate_except(user)


def is_user_deleted(user_id: UserId) -> ColumnElement[bool]:
    """The redundant `is_active` test selects the small index of inactive users."""
    is_deleted = and_(~user.is_active, user.deleted_at.is_not(None))
    return exists().where(user.id == user_id, is_deleted).correlate_except(user)


def is_moderator(user_id: UserId) -> ColumnElement[bool]:
    return exists().where(user.id == user_id, user.is_moderator).correlate_except(user)


def is_following(follower_id: UserId, followee_id: UserId) -> ColumnElement[bool]:
    return (
        exists()
        .where(follow.follower_id == follower_id, follow.followee_id == followee_id)
        .correlate_except(follow)
    )


def has_blocked(blocker_id: UserId, blocked_id: UserId) -> ColumnElement[bool]:
    return (
        exists()
        .where(block.blocker_id == blocker_id, block.blocked_id == blocked_id)
        .correlate_except(block)
    )


def is_user_visible(user_id: UserId, viewer_id: UserId) -> ColumnElement[bool]:
    return and_(
        is_user_active(user_id), ~has_blocked(viewer_id, user_id), ~has_blocked(user_id, viewer_id)
    )
