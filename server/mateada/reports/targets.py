"""What can be reported. Each target type is one entry of `REPORT_TARGETS`."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, exists
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from mateada.catalog.models import Brand
from mateada.comments.models import Comment
from mateada.posts.models import IS_CHECKIN, IS_REVIEW, Post
from mateada.reports.models import ReportReason, TargetType
from mateada.reports.store_closure import close_reported_store
from mateada.rondas.models import Ronda
from mateada.stores.models import Store
from mateada.stories.models import Story
from mateada.users.models import User
from mateada.visibility.catalog import is_entry_visible
from mateada.visibility.posts import is_comment_visible, is_post_visible
from mateada.visibility.rondas import is_ronda_visible
from mateada.visibility.stores import is_store_visible
from mateada.visibility.stories import NOW, is_story_visible
from mateada.visibility.users import VIEWER_ID, is_user_visible

COMMON_REASONS = (ReportReason.SPAM, ReportReason.OFFENSIVE, ReportReason.OTHER)
LISTING_REASONS = (ReportReason.INCORRECT, ReportReason.DUPLICATE, *COMMON_REASONS)


@dataclass(frozen=True)
class ReportTarget:
    id_column: InstrumentedAttribute[UUID]
    is_visible: ColumnElement[bool]
    reasons: tuple[ReportReason, ...] = COMMON_REASONS
    # Called with the target's ID and the current time, after the report is saved.
    handle_report: Callable[[AsyncSession, UUID, datetime], Awaitable[None]] | None = None


REPORT_TARGETS = {
    TargetType.STORE: ReportTarget(
        Store.id,
        is_store_visible(VIEWER_ID),
        reasons=(ReportReason.CLOSED, *LISTING_REASONS),
        handle_report=close_reported_store,
    ),
    TargetType.BRAND: ReportTarget(
        Brand.id, is_entry_visible(Brand, VIEWER_ID), reasons=LISTING_REASONS
    ),
    TargetType.REVIEW: ReportTarget(Post.id, IS_REVIEW & is_post_visible(VIEWER_ID)),
    TargetType.CHECKIN: ReportTarget(Post.id, IS_CHECKIN & is_post_visible(VIEWER_ID)),
    TargetType.COMMENT: ReportTarget(
        Comment.id,
        is_comment_visible(VIEWER_ID)
        & exists().where(Post.id == Comment.post_id, is_post_visible(VIEWER_ID)),
    ),
    TargetType.STORY: ReportTarget(Story.id, is_story_visible(VIEWER_ID, NOW)),
    TargetType.RONDA: ReportTarget(Ronda.id, is_ronda_visible(VIEWER_ID)),
    TargetType.USER: ReportTarget(User.id, is_user_visible(User.id, VIEWER_ID)),
}
