from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from mateada.catalog.rating_summary import refresh_variant_ratings
from mateada.posts.models import IS_REVIEW, Post


async def refresh_author_ratings(db_session: AsyncSession, author_id: UUID) -> None:
    """Call after the account of `author_id` becomes active or inactive."""
    variant_ids = await db_session.scalars(
        select(Post.variant_id).where(Post.author_id == author_id, IS_REVIEW)
    )
    await refresh_variant_ratings(db_session, variant_ids)
