from datetime import datetime

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, exists, or_

from mateada.media.models import Media
from mateada.posts.models import Post
from mateada.reports.models import TargetType
from mateada.stories.models import Story
from mateada.users.models import User
from mateada.visibility.moderation import POST_TARGET_TYPES, has_open_report
from mateada.visibility.posts import is_post_visible
from mateada.visibility.stories import is_story_visible
from mateada.visibility.users import UserId, is_moderator, is_user_deleted, is_user_visible

IS_AVATAR = exists().where(User.avatar_media_id == Media.id).correlate(Media)
IS_IN_POST = exists().where(Post.media_id == Media.id).correlate(Media)
IS_IN_STORY = exists().where(Story.media_id == Media.id).correlate(Media)


def is_media_attached() -> ColumnElement[bool]:
    return or_(IS_AVATAR, IS_IN_POST, IS_IN_STORY)


def is_media_visible(
    viewer_id: UserId, now: datetime | SQLColumnExpression[datetime]
) -> ColumnElement[bool]:
    """A file has the audience of the content that uses it, or else only its owner."""
    # Neither a block nor a suspension keeps a moderator from reviewing a file.
    is_under_review = or_(
        IS_AVATAR.where(~User.is_active | has_open_report(User.id, TargetType.USER)),
        IS_IN_POST.where(Post.hidden | has_open_report(Post.id, *POST_TARGET_TYPES)),
        IS_IN_STORY.where(
            Story.expires_at > now, Story.hidden | has_open_report(Story.id, TargetType.STORY)
        ),
    )
    return or_(
        IS_AVATAR.where(is_user_visible(User.id, viewer_id)),
        IS_IN_POST.where(is_post_visible(viewer_id)),
        IS_IN_STORY.where(is_story_visible(viewer_id, now)),
        and_(Media.owner_id == viewer_id, ~is_media_attached()),
        and_(is_moderator(viewer_id), is_under_review, ~is_user_deleted(Media.owner_id)),
    )
