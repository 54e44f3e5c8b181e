"""Adds, edits and confirms stores."""

from dataclasses import asdict
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import exists, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from mateada.action_log.service import log_moderator_edit
from mateada.auth.sessions import AuthenticatedUser
from mateada.core.errors import ConflictError, ForbiddenError, RateLimitError
from mateada.core.redirects import resolve_id
from mateada.geocoding.geocoder import Geocoder
from mateada.reports.models import TargetType
from mateada.stores.detail import (
    CONFIRMATION_COUNT,
    IS_PENDING,
    REQUIRED_CONFIRMATION_COUNT,
    get_store,
)
from mateada.stores.location import resolve_location
from mateada.stores.lookup import STORE_ID, lock_store
from mateada.stores.models import Store, StoreConfirmation, StoreStatus
from mateada.stores.schemas import StoreRequest, StoreResponse, StoreUpdateRequest, WeeklyHours
from mateada.stores.stock import save_stock_row
from mateada.stores.websites import derive_website_key
from mateada.users.lookup import lock_user

MAX_STORES_PER_WINDOW = 5
CREATION_WINDOW = timedelta(hours=24)

EXISTENCE_STATEMENT = select(exists().where(Store.id == resolve_id(STORE_ID)))


def serialize_hours(hours: WeeklyHours | None) -> dict[str, Any] | None:
    """A week without any interval is stored as unknown."""
    intervals_by_day = hours.model_dump() if hours else {}
    return intervals_by_day if any(intervals_by_day.values()) else None


async def build_store_values(geocoder: Geocoder, body: StoreUpdateRequest) -> dict[str, Any]:
    return asdict(await resolve_location(geocoder, body)) | {
        "name": body.name,
        "type": body.type,
        "website": body.website or None,
        "website_key": derive_website_key(body.website),
        "hours": serialize_hours(body.hours),
    }


async def enforce_store_limit(db_session: AsyncSession, *, user_id: UUID, now: datetime) -> None:
    """The caller must have taken `lock_user`."""
    usage_statement = select(func.count(), func.min(Store.created_at)).where(
        Store.created_by == user_id, Store.created_at > now - CREATION_WINDOW
    )
    store_count, oldest_created_at = (await db_session.execute(usage_statement)).one()
    if store_count >= MAX_STORES_PER_WINDOW:
        raise RateLimitError(
            "daily_store_limit",
            f"user_id={user_id} added {MAX_STORES_PER_WINDOW} stores in {CREATION_WINDOW}",
            retry_after=oldest_created_at + CREATION_WINDOW - now,
        )


async def create_store(
    db_session: AsyncSession,
    geocoder: Geocoder,
    *,
    body: StoreRequest,
    user_id: UUID,
    now: datetime,
) -> StoreResponse:
    values = await build_store_values(geocoder, body)
    await lock_user(db_session, user_id=user_id)
    store_id = body.derive_resource_id(user_id)
    if await db_session.scalar(EXISTENCE_STATEMENT, {"store_id": store_id}):
        return await get_store(db_session, store_id=store_id, viewer_id=user_id)
    await enforce_store_limit(db_session, user_id=user_id, now=now)
    store = Store(
        **values,
        id=store_id,
        status=StoreStatus.PENDING,
        created_by=user_id,
        created_at=now,
        last_confirmed_at=now,
    )
    db_session.add(store)
    await db_session.flush()
    for variant_id in body.variant_ids:
        await save_stock_row(
            db_session, store_id=store.id, variant_id=variant_id, user_id=user_id, now=now
        )
    return await get_store(db_session, store_id=store.id, viewer_id=user_id)


async def require_editor(db_session: AsyncSession, *, store_id: UUID, user_id: UUID) -> None:
    store = await get_store(db_session, store_id=store_id, viewer_id=user_id)
    if not store.can_edit:
        raise ForbiddenError(
            "store_not_editable", f"user_id={user_id} cannot edit store_id={store_id}"
        )


async def update_store(
    db_session: AsyncSession,
    geocoder: Geocoder,
    *,
    store_id: UUID,
    body: StoreUpdateRequest,
    editor: AuthenticatedUser,
    now: datetime,
) -> StoreResponse:
    values = await build_store_values(geocoder, body)
    store = await lock_store(db_session, store_id=store_id, viewer_id=editor.id)
    await require_editor(db_session, store_id=store.id, user_id=editor.id)
    await db_session.execute(update(Store).where(Store.id == store.id).values(values))
    log_moderator_edit(
        db_session,
        TargetType.STORE,
        target_id=store.id,
        target_name=store.name,
        editor=editor,
        now=now,
    )
    return await get_store(db_session, store_id=store.id, viewer_id=editor.id)


async def set_store_hours(
    db_session: AsyncSession,
    *,
    store_id: UUID,
    hours: WeeklyHours,
    editor: AuthenticatedUser,
    now: datetime,
) -> StoreResponse:
    """Anyone can add hours to a store that has none."""
    store = await lock_store(db_session, store_id=store_id, viewer_id=editor.id)
    if store.hours:
        await require_editor(db_session, store_id=store.id, user_id=editor.id)
    store.hours = serialize_hours(hours)
    log_moderator_edit(
        db_session,
        TargetType.STORE,
        target_id=store.id,
        target_name=store.name,
        editor=editor,
        now=now,
    )
    return await get_store(db_session, store_id=store.id, viewer_id=editor.id)


async def activate_confirmed_store(db_session: AsyncSession, store_id: UUID) -> None:
    await db_session.execute(
        update(Store)
        .where(Store.id == store_id, IS_PENDING, CONFIRMATION_COUNT >= REQUIRED_CONFIRMATION_COUNT)
        .values(status=StoreStatus.ACTIVE)
    )


async def confirm_store(
    db_session: AsyncSession, *, store_id: UUID, user_id: UUID, now: datetime
) -> StoreResponse:
    store = await lock_store(db_session, store_id=store_id, viewer_id=user_id)
    if store.status is StoreStatus.CLOSED:
        raise ConflictError("store_closed", f"store_id={store.id} is closed")
    store.last_confirmed_at = now
    await db_session.merge(StoreConfirmation(store_id=store.id, user_id=user_id, confirmed_at=now))
    await activate_confirmed_store(db_session, store.id)
    return await get_store(db_session, store_id=store.id, viewer_id=user_id)
