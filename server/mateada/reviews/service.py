from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import Uuid, bindparam
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from mateada.badges.service import award_post_badges
from mateada.catalog.rating_summary import add_review_ratings, refresh_variant_ratings
from mateada.catalog.variants import get_variant
from mateada.core.events import EventType, publish_event
from mateada.core.pagination import Page, PageRequest, fetch_page
from mateada.core.redirects import resolve_id
from mateada.media.attachments import require_own_photo
from mateada.posts.models import IS_REVIEW, RATING_NAMES, Post, PostType
from mateada.posts.queries import build_post, select_post_page
from mateada.posts.schemas import PostResponse, SavedPostResponse
from mateada.posts.service import get_post
from mateada.reviews.schemas import ReviewRequest
from mateada.users.lookup import lock_user, require_visible_user
from mateada.visibility.users import USER_ID

VARIANT_ID = bindparam("variant_id", type_=Uuid[UUID]())
VARIANT_REVIEWS_STATEMENT = select_post_page(IS_REVIEW, Post.variant_id == VARIANT_ID)
USER_REVIEWS_STATEMENT = select_post_page(IS_REVIEW, Post.author_id == USER_ID)
USER_VARIANT_REVIEW_STATEMENT = select_post_page(
    IS_REVIEW, Post.author_id == USER_ID, Post.variant_id == resolve_id(VARIANT_ID)
)
EDITABLE_COLUMNS = (*RATING_NAMES, "text", "media_id", "updated_at")
UPSERT_STATEMENT = (
    insert(Post)
    .on_conflict_do_update(
        index_elements=[Post.author_id, Post.variant_id],
        index_where=IS_REVIEW,
        set_={name: insert(Post).excluded[name] for name in EDITABLE_COLUMNS},
    )
    .returning(Post.id)
)


async def save_review(
    db_session: AsyncSession, *, author_id: UUID, body: ReviewRequest, now: datetime
) -> SavedPostResponse:
    """Creates the author's review of the variant, or updates the existing one."""
    await lock_user(db_session, user_id=author_id)
    variant = await get_variant(db_session, variant_id=body.variant_id, viewer_id=author_id)
    if body.media_id:
        await require_own_photo(db_session, media_id=body.media_id, owner_id=author_id)

    new_post_id = uuid4()
    values = body.model_dump() | {
        "id": new_post_id,
        "type": PostType.REVIEW,
        "author_id": author_id,
        "variant_id": variant.id,
        "created_at": now,
        "updated_at": now,
    }
    post_id = (await db_session.scalars(UPSERT_STATEMENT, values)).one()
    earned_badges = await award_post_badges(db_session, user_id=author_id, post_id=post_id, now=now)
    if post_id == new_post_id:
        await publish_event(db_session, EventType.FEED_ITEM, post_id)
        await add_review_ratings(db_session, post_id=post_id)
    else:
        await refresh_variant_ratings(db_session, [variant.id])
    post = await get_post(db_session, post_id=post_id, viewer_id=author_id)
    return SavedPostResponse(post=post, earned_badges=earned_badges)


async def list_variant_reviews(
    db_session: AsyncSession, *, variant_id: UUID, viewer_id: UUID | None, page: PageRequest
) -> Page[PostResponse]:
    variant = await get_variant(db_session, variant_id=variant_id, viewer_id=viewer_id)
    return await fetch_page(
        db_session,
        VARIANT_REVIEWS_STATEMENT,
        page,
        build_post,
        variant_id=variant.id,
        viewer_id=viewer_id,
    )


async def list_user_reviews(
    db_session: AsyncSession,
    *,
    user_id: UUID,
    variant_id: UUID | None,
    viewer_id: UUID | None,
    page: PageRequest,
) -> Page[PostResponse]:
    await require_visible_user(db_session, user_id=user_id, viewer_id=viewer_id)
    statement = USER_VARIANT_REVIEW_STATEMENT if variant_id else USER_REVIEWS_STATEMENT
    return await fetch_page(
        db_session,
        statement,
        page,
        build_post,
        user_id=user_id,
        variant_id=variant_id,
        viewer_id=viewer_id,
    )
