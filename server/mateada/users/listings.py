"""A user as a row of a list with a Follow button. Takes the `viewer_id` parameter."""

from sqlalchemy import func, select

from mateada.core.pagination import AnyRow
from mateada.posts.models import IS_REVIEW, Post
from mateada.users.lookup import USER_SUMMARY_COLUMNS, build_user_summary
from mateada.users.models import User
from mateada.users.schemas import UserListing
from mateada.visibility.users import VIEWER_ID, is_following, is_user_visible

IS_PUBLIC_REVIEW = IS_REVIEW & ~Post.hidden
REVIEW_COUNT = (
    select(func.count())
    .where(Post.author_id == User.id, IS_PUBLIC_REVIEW)
    .correlate(User)
    .label("review_count")
)
USER_LISTINGS = select(
    *USER_SUMMARY_COLUMNS, REVIEW_COUNT, is_following(VIEWER_ID, User.id).label("is_followed")
).where(is_user_visible(User.id, VIEWER_ID))


def build_user_listing(row: AnyRow) -> UserListing:
    return UserListing(
        **vars(build_user_summary(row)), review_count=row.review_count, is_followed=row.is_followed
    )
