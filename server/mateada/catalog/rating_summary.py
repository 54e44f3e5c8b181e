"""Maintains the rating summary stored on each variant."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import bindparam, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from mateada.catalog.models import Variant
from mateada.posts.models import IS_REVIEW, Post
from mateada.visibility.users import is_user_active

# Aggregates over posts. Check-ins have no ratings, so they add nothing.
RATING_SUM_COLUMNS = (
    func.count(Post.overall).label("review_count"),
    func.coalesce(func.sum(Post.overall), 0).label("overall_sum"),
    func.coalesce(func.sum(Post.smoothness), 0).label("smoothness_sum"),
    func.coalesce(func.sum(Post.bitterness), 0).label("bitterness_sum"),
    func.coalesce(func.sum(Post.intensity), 0).label("intensity_sum"),
    func.coalesce(func.sum(Post.value), 0).label("value_sum"),
)

LOCK_STATEMENT = (
    select(Variant.id).where(Variant.id == bindparam("variant_id")).with_for_update(key_share=True)
)
COUNTED_SUMS = select(*RATING_SUM_COLUMNS).where(
    IS_REVIEW, ~Post.hidden, is_user_active(Post.author_id)
)
SUM_STATEMENT = COUNTED_SUMS.where(Post.variant_id == bindparam("variant_id"))
NEW_REVIEW = (
    COUNTED_SUMS.add_columns(Post.variant_id)
    .where(Post.id == bindparam("post_id"))
    .group_by(Post.variant_id)
    .subquery()
)
ADD_STATEMENT = (
    update(Variant)
    .where(Variant.id == NEW_REVIEW.c.variant_id)
    .values(
        {
            column.name: getattr(Variant, column.name) + NEW_REVIEW.c[column.name]
            for column in RATING_SUM_COLUMNS
        }
    )
    .execution_options(synchronize_session=False)
)


async def add_review_ratings(db_session: AsyncSession, *, post_id: UUID) -> None:
    """Counts a review that this transaction inserted, without reading the variant's others."""
    await db_session.execute(ADD_STATEMENT, {"post_id": post_id})


async def refresh_variant_ratings(db_session: AsyncSession, variant_ids: Iterable[UUID]) -> None:
    """Call in the transaction that changes which reviews count, after the change."""
    # The lock precedes the sum, so the sum includes reviews that concurrent transactions
    # committed. A fixed lock order prevents deadlocks.
    for variant_id in sorted(set(variant_ids)):
        await db_session.execute(LOCK_STATEMENT, {"variant_id": variant_id})
        sums = (
            (await db_session.execute(SUM_STATEMENT, {"variant_id": variant_id})).mappings().one()
        )
        await db_session.execute(update(Variant), [{"id": variant_id, **sums}])
