"""The notifications that recent demo activity would have produced for the demo logins."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from dev.demo.context import DemoContext
from dev.demo.users import DEMO_LOGINS, DEMO_USERS
from mateada.comments.models import Comment
from mateada.notifications import service
from mateada.notifications.inbox import advance_read_marker
from mateada.notifications.models import Notification
from mateada.posts.models import Audience, Post
from mateada.reactions.models import Reaction
from mateada.users.models import Follow

MAX_AGE = timedelta(days=10)
# Fewer than the demo posts have, so that one screen shows every type of notification.
REACTIONS_PER_POST = 2
MIN_UNREAD_COUNT = 3


async def notify_follows(context: DemoContext, user_id: UUID) -> None:
    statement = select(Follow).where(
        Follow.followee_id == user_id, Follow.created_at > context.now - MAX_AGE
    )
    for follow in await context.db_session.scalars(statement):
        await service.notify_follow(
            context.db_session,
            actor_id=follow.follower_id,
            followee_id=user_id,
            now=follow.created_at,
        )


async def notify_responses(context: DemoContext, post_id: UUID) -> None:
    db_session = context.db_session
    reactions = select(Reaction).where(Reaction.post_id == post_id).order_by(Reaction.created_at)
    for reaction in await db_session.scalars(reactions.limit(REACTIONS_PER_POST)):
        await service.notify_reaction(
            db_session, actor_id=reaction.user_id, post_id=post_id, now=reaction.created_at
        )
    for comment in await db_session.scalars(select(Comment).where(Comment.post_id == post_id)):
        await service.notify_comment(
            db_session,
            actor_id=comment.author_id,
            post_id=post_id,
            comment_id=comment.id,
            now=comment.created_at,
        )


async def mark_older_notifications_read(context: DemoContext, user_id: UUID) -> None:
    statement = (
        select(Notification.created_at)
        .where(Notification.recipient_id == user_id)
        .order_by(Notification.created_at.desc())
        .offset(MIN_UNREAD_COUNT)
    )
    if read_until := await context.db_session.scalar(statement):
        await advance_read_marker(
            context.db_session, user_id=user_id, read_until=read_until, now=context.now
        )


async def create_demo_notifications(context: DemoContext) -> None:
    login_ids = [user.id for user in DEMO_USERS if user.email in DEMO_LOGINS.values()]
    recent_posts = select(Post).where(Post.created_at > context.now - MAX_AGE)
    for post in await context.db_session.scalars(recent_posts):
        if post.author_id in login_ids:
            await notify_responses(context, post.id)
        if post.audience is Audience.RONDAS:
            await service.notify_ronda_checkin(
                context.db_session, actor_id=post.author_id, post_id=post.id, now=post.created_at
            )
    for user_id in login_ids:
        await notify_follows(context, user_id)
        await mark_older_notifications_read(context, user_id)
