from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from mateada.badges.service import award_post_badges, list_post_badges
from mateada.catalog.variants import get_variant
from mateada.checkins.limits import clamp_consumed_at, enforce_checkin_limits
from mateada.checkins.schemas import CheckinRequest
from mateada.core.errors import ConflictError, InvalidInputError
from mateada.core.events import EventType, publish_event
from mateada.media.attachments import require_own_photo
from mateada.notifications.service import notify_ronda_checkin
from mateada.posts.models import IS_CHECKIN, Audience, Post, PostType
from mateada.posts.schemas import SavedPostResponse
from mateada.posts.service import get_post
from mateada.rondas.shares import share_post
from mateada.stores.lookup import get_visible_store
from mateada.users.lookup import lock_user
from mateada.visibility.users import USER_ID
from mateada.wishlist.service import remove_wishlist_item

OWN_CHECKIN_STATEMENT = select(Post.id).where(
    Post.id == bindparam("post_id"), Post.author_id == USER_ID, IS_CHECKIN
)
INSERT_STATEMENT = insert(Post).on_conflict_do_nothing(index_elements=[Post.id]).returning(Post.id)


async def create_checkin(
    db_session: AsyncSession, *, author_id: UUID, body: CheckinRequest, now: datetime
) -> SavedPostResponse:
    """Idempotent: the same author sending `body.id` again gets the first result."""
    await lock_user(db_session, user_id=author_id)
    if await db_session.scalar(OWN_CHECKIN_STATEMENT, {"post_id": body.id, "user_id": author_id}):
        earned_badges = await list_post_badges(db_session, post_id=body.id)
    else:
        await insert_checkin(db_session, author_id=author_id, body=body, now=now)
        await publish_event(db_session, EventType.FEED_ITEM, body.id)
        earned_badges = await award_post_badges(
            db_session, user_id=author_id, post_id=body.id, now=now
        )
    post = await get_post(db_session, post_id=body.id, viewer_id=author_id)
    return SavedPostResponse(post=post, earned_badges=earned_badges)


async def insert_checkin(
    db_session: AsyncSession, *, author_id: UUID, body: CheckinRequest, now: datetime
) -> None:
    validate_audience(body)
    consumed_at = clamp_consumed_at(body.consumed_at, now)
    await enforce_checkin_limits(db_session, user_id=author_id, consumed_at=consumed_at, now=now)
    variant = await get_variant(db_session, variant_id=body.variant_id, viewer_id=author_id)
    store = None
    if body.store_id:
        store = await get_visible_store(db_session, store_id=body.store_id, viewer_id=author_id)
    if body.media_id:
        await require_own_photo(db_session, media_id=body.media_id, owner_id=author_id)

    values = {
        "id": body.id,
        "type": PostType.CHECKIN,
        "author_id": author_id,
        "variant_id": variant.id,
        "store_id": store.id if store else None,
        "media_id": body.media_id,
        "text": body.note or "",
        "audience": body.audience,
        "consumed_at": consumed_at,
        "local_date": consumed_at.date(),
        "local_hour": consumed_at.hour,
        "created_at": now,
        "updated_at": now,
    }
    if not await db_session.scalar(INSERT_STATEMENT, values):
        raise ConflictError("checkin_id_taken", f"id={body.id} belongs to another post")
    await remove_wishlist_item(db_session, user_id=author_id, variant_id=variant.id)
    if body.ronda_ids:
        await share_post(
            db_session,
            post_id=body.id,
            author_id=author_id,
            ronda_ids=body.ronda_ids,
            created_at=now,
        )
        await notify_ronda_checkin(db_session, actor_id=author_id, post_id=body.id, now=now)


def validate_audience(body: CheckinRequest) -> None:
    if (body.audience is Audience.RONDAS) != bool(body.ronda_ids):
        raise InvalidInputError(
            "invalid_input",
            f"rondaIds must be non-empty exactly when audience is rondas; got {body.audience}",
            field="rondaIds",
        )
