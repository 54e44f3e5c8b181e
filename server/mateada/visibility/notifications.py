from sqlalchemy import ColumnElement, SQLColumnExpression, and_, case, exists, select
from sqlalchemy.orm import aliased

from mateada.comments.models import Comment
from mateada.notifications.models import MutedNotificationType, Notification, NotificationType
from mateada.posts.models import Post
from mateada.reactions.models import Reaction
from mateada.rondas.models import PostShare, RondaMember
from mateada.visibility.posts import is_comment_visible, is_post_visible
from mateada.visibility.rondas import can_read_ronda_content
from mateada.visibility.users import UserId, is_following, is_user_visible

share = aliased(PostShare)
member = aliased(RondaMember)


def has_muted(
    user_id: UserId, notification_type: NotificationType | SQLColumnExpression[NotificationType]
) -> ColumnElement[bool]:
    return (
        exists()
        .where(
            MutedNotificationType.user_id == user_id,
            MutedNotificationType.type == notification_type,
        )
        .correlate_except(MutedNotificationType)
    )


def was_shared_after_joining(viewer_id: UserId) -> ColumnElement[bool]:
    return (
        select(share.post_id)
        .join(member, member.ronda_id == share.ronda_id)
        .where(
            share.post_id == Notification.post_id,
            member.user_id == viewer_id,
            member.joined_at <= share.created_at,
            can_read_ronda_content(share.ronda_id, share.created_at, viewer_id),
        )
        .correlate_except(share, member)
        # OFFSET keeps PostgreSQL from hashing every share of the viewer's Rondas first.
        .offset(0)
        .exists()
    )


def is_subject_visible(viewer_id: UserId) -> ColumnElement[bool]:
    """Whether the follow, reaction, comment or check-in still exists for the viewer."""
    reaction = exists().where(
        Reaction.post_id == Notification.post_id, Reaction.user_id == Notification.actor_id
    )
    comment = exists().where(Comment.id == Notification.comment_id, is_comment_visible(viewer_id))
    post = exists().where(Post.id == Notification.post_id, is_post_visible(viewer_id))
    conditions = {
        NotificationType.FOLLOW: is_following(Notification.actor_id, viewer_id),
        NotificationType.REACTION: reaction.correlate_except(Reaction),
        NotificationType.COMMENT: comment.correlate_except(Comment),
        NotificationType.RONDA_CHECKIN: post.correlate_except(Post),
    }
    return case(*((Notification.type == key, condition) for key, condition in conditions.items()))


def is_notification_visible(viewer_id: UserId) -> ColumnElement[bool]:
    is_recipient = case(
        (Notification.recipient_id.is_(None), was_shared_after_joining(viewer_id)),
        else_=Notification.recipient_id == viewer_id,
    )
    return and_(
        is_recipient,
        Notification.actor_id != viewer_id,
        ~has_muted(viewer_id, Notification.type),
        is_user_visible(Notification.actor_id, viewer_id),
        is_subject_visible(viewer_id),
    )
