from sqlalchemy import ColumnElement, and_, exists, or_
from sqlalchemy.orm import aliased

from mateada.comments.models import Comment
from mateada.posts.models import IS_REVIEW, Audience, Post
from mateada.rondas.models import PostShare
from mateada.visibility.moderation import POST_TARGET_TYPES, has_open_report, passes_moderation
from mateada.visibility.rondas import can_read_ronda_content
from mateada.visibility.users import UserId, is_following, is_moderator, is_user_visible

share = aliased(PostShare)


def is_shared_with(viewer_id: UserId) -> ColumnElement[bool]:
    """Whether the post is in one of the viewer's Rondas."""
    return (
        exists()
        .where(
            share.post_id == Post.id,
            can_read_ronda_content(share.ronda_id, share.created_at, viewer_id),
        )
        .correlate_except(share)
    )


def is_post_visible(viewer_id: UserId, author_id: UserId = Post.author_id) -> ColumnElement[bool]:
    is_in_audience = or_(
        IS_REVIEW,
        and_(Post.audience == Audience.FOLLOWERS, is_following(viewer_id, author_id)),
        and_(Post.audience == Audience.RONDAS, is_shared_with(viewer_id)),
    )
    return and_(
        is_user_visible(author_id, viewer_id),
        or_(
            Post.author_id == viewer_id,
            and_(~Post.hidden, is_in_audience),
            and_(
                is_moderator(viewer_id),
                or_(Post.hidden, has_open_report(Post.id, *POST_TARGET_TYPES)),
            ),
        ),
    )


def is_visible_post_of(author_id: UserId, viewer_id: UserId) -> ColumnElement[bool]:
    """Tests the author's follow, blocks and suspension once, and not once per post."""
    return and_(Post.author_id == author_id, is_post_visible(viewer_id, author_id))


def is_comment_visible(viewer_id: UserId) -> ColumnElement[bool]:
    """Applies in addition to `is_post_visible` for the comment's post."""
    return and_(
        is_user_visible(Comment.author_id, viewer_id),
        passes_moderation(Comment.hidden, Comment.author_id, viewer_id),
    )
