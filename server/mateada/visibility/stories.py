from datetime import datetime

from sqlalchemy import ColumnElement, DateTime, SQLColumnExpression, and_, bindparam, exists, or_
from sqlalchemy.orm import aliased

from mateada.reports.models import TargetType
from mateada.stories.models import Story, StoryAudience, StoryView
from mateada.visibility.moderation import has_open_report
from mateada.visibility.rondas import can_read_ronda_content
from mateada.visibility.users import UserId, is_following, is_moderator, is_user_visible

# Placeholder for statements that are built once.
NOW = bindparam("now", type_=DateTime(timezone=True))

view = aliased(StoryView)


def is_story_visible(
    viewer_id: UserId, now: datetime | SQLColumnExpression[datetime]
) -> ColumnElement[bool]:
    """An expired story is visible to nobody, including its author and moderators."""
    is_in_audience = or_(
        and_(Story.audience == StoryAudience.FOLLOWERS, is_following(viewer_id, Story.author_id)),
        can_read_ronda_content(Story.ronda_id, Story.created_at, viewer_id),
    )
    return and_(
        Story.expires_at > now,
        is_user_visible(Story.author_id, viewer_id),
        or_(
            Story.author_id == viewer_id,
            and_(~Story.hidden, is_in_audience),
            and_(
                is_moderator(viewer_id),
                or_(Story.hidden, has_open_report(Story.id, TargetType.STORY)),
            ),
        ),
    )


def is_story_unseen(viewer_id: UserId) -> ColumnElement[bool]:
    """Applies in addition to `is_story_visible`. The viewer's own stories count as seen."""
    return and_(
        Story.author_id != viewer_id,
        ~exists()
        .where(view.story_id == Story.id, view.viewer_id == viewer_id)
        .correlate_except(view),
    )
