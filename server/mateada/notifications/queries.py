"""The statements that read a viewer's notifications, and the conversion of their rows."""

from datetime import datetime

from sqlalchemy import ColumnElement, and_, func, select, true, union

from mateada.catalog.models import Brand, Variant
from mateada.catalog.variants import VARIANT_SUMMARY_COLUMNS, build_variant_summary
from mateada.comments.models import Comment
from mateada.core.pagination import MIN_TIME, AnyRow, AnySelect, paginate_by_time
from mateada.notifications.models import Notification, NotificationReadMarker, NotificationType
from mateada.notifications.schemas import NotificationPost, NotificationResponse
from mateada.posts.models import Post
from mateada.reactions.models import Reaction
from mateada.rondas.models import PostShare, Ronda, RondaMember
from mateada.users.lookup import USER_SUMMARY_COLUMNS, build_user_summary
from mateada.users.models import User
from mateada.visibility.notifications import has_muted, is_notification_visible
from mateada.visibility.rondas import can_read_ronda_content
from mateada.visibility.users import VIEWER_ID


def select_notification_ids(created_after: datetime | ColumnElement[datetime]) -> AnySelect:
    """Pages the viewer's own rows together with the newest check-ins of each of their Rondas."""
    own_rows = select().where(
        Notification.recipient_id == VIEWER_ID,
        Notification.created_at > created_after,
        is_notification_visible(VIEWER_ID),
    )
    shares = (
        select()
        .join_from(PostShare, Notification, Notification.id == PostShare.post_id)
        .where(
            PostShare.ronda_id == RondaMember.ronda_id,
            PostShare.created_at >= RondaMember.joined_at,
            PostShare.created_at > created_after,
            is_notification_visible(VIEWER_ID),
        )
    )
    newest_shares = (
        paginate_by_time(shares, PostShare.created_at, PostShare.post_id)
        .correlate(RondaMember)
        .lateral()
    )
    candidates = union(
        paginate_by_time(own_rows, Notification.created_at, Notification.id),
        select(newest_shares)
        .join_from(RondaMember, newest_shares, true())
        .where(
            RondaMember.user_id == VIEWER_ID,
            ~has_muted(VIEWER_ID, NotificationType.RONDA_CHECKIN),
        ),
    ).subquery()
    return paginate_by_time(select(), candidates.c.cursor_key, candidates.c.cursor_id)


READ_UNTIL = func.coalesce(
    select(NotificationReadMarker.read_until)
    .where(NotificationReadMarker.user_id == VIEWER_ID)
    .scalar_subquery(),
    MIN_TIME,
)
RONDA_NAME = (
    select(func.min(Ronda.name))
    .join_from(PostShare, Ronda)
    .where(
        PostShare.post_id == Notification.id,
        can_read_ronda_content(PostShare.ronda_id, PostShare.created_at, VIEWER_ID),
    )
    .correlate(Notification)
    .label("ronda_name")
)
PAGE = select_notification_ids(MIN_TIME).subquery()
LIST_STATEMENT = (
    select(
        PAGE,
        Notification.type,
        Notification.post_id,
        (PAGE.c.cursor_key <= READ_UNTIL).label("is_read"),
        *USER_SUMMARY_COLUMNS,
        Post.type.label("post_type"),
        *VARIANT_SUMMARY_COLUMNS,
        Reaction.kind.label("reaction_kind"),
        Comment.text.label("comment_text"),
        RONDA_NAME,
    )
    .join_from(PAGE, Notification, Notification.id == PAGE.c.cursor_id)
    .join(User, User.id == Notification.actor_id)
    .outerjoin(Post, Post.id == Notification.post_id)
    .outerjoin(Variant, Variant.id == Post.variant_id)
    .outerjoin(Brand, Brand.id == Variant.brand_id)
    .outerjoin(Comment, Comment.id == Notification.comment_id)
    .outerjoin(
        Reaction,
        and_(
            Notification.type == NotificationType.REACTION,
            Reaction.post_id == Notification.post_id,
            Reaction.user_id == Notification.actor_id,
        ),
    )
    .order_by(PAGE.c.cursor_key.desc(), PAGE.c.cursor_id.desc())
)
UNREAD_COUNT_STATEMENT = select(func.count()).select_from(
    select_notification_ids(READ_UNTIL).subquery()
)


def build_notification(row: AnyRow) -> NotificationResponse:
    post = None
    if row.post_id:
        post = NotificationPost(
            id=row.post_id, type=row.post_type, variant=build_variant_summary(row)
        )
    return NotificationResponse(
        id=row.cursor_id,
        type=row.type,
        actor=build_user_summary(row),
        created_at=row.cursor_key,
        is_read=row.is_read,
        post=post,
        reaction_kind=row.reaction_kind,
        comment_text=row.comment_text,
        ronda_name=row.ronda_name,
    )
