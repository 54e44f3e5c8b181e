"""Which variants a store carries."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from mateada.catalog.variants import get_variant
from mateada.stores.detail import get_store
from mateada.stores.lookup import lock_store
from mateada.stores.models import StockAbsence, StoreBrand
from mateada.stores.schemas import StoreResponse
from mateada.visibility.users import is_user_active

REQUIRED_ABSENCE_COUNT = 2


async def save_stock_row(
    db_session: AsyncSession, *, store_id: UUID, variant_id: UUID, user_id: UUID, now: datetime
) -> None:
    """Replaces any existing row, which also deletes the absences reported against it."""
    variant = await get_variant(db_session, variant_id=variant_id, viewer_id=user_id)
    key = {"store_id": store_id, "variant_id": variant.id}
    await db_session.execute(delete(StoreBrand).filter_by(**key))
    db_session.add(StoreBrand(**key, reported_by=user_id, confirmed_at=now))


async def confirm_stock(
    db_session: AsyncSession, *, store_id: UUID, variant_id: UUID, user_id: UUID, now: datetime
) -> StoreResponse:
    store = await lock_store(db_session, store_id=store_id, viewer_id=user_id)
    await save_stock_row(
        db_session, store_id=store.id, variant_id=variant_id, user_id=user_id, now=now
    )
    return await get_store(db_session, store_id=store.id, viewer_id=user_id)


async def report_stock_absence(
    db_session: AsyncSession, *, store_id: UUID, variant_id: UUID, user_id: UUID
) -> StoreResponse:
    store = await lock_store(db_session, store_id=store_id, viewer_id=user_id)
    variant = await get_variant(db_session, variant_id=variant_id, viewer_id=user_id)
    key = {"store_id": store.id, "variant_id": variant.id}
    if stock_row := await db_session.get(StoreBrand, key):
        await db_session.merge(StockAbsence(**key, user_id=user_id))
        absence_counts = await db_session.scalars(
            select(func.count())
            .select_from(StockAbsence)
            .filter_by(**key)
            .where(is_user_active(StockAbsence.user_id))
        )
        if absence_counts.one() >= REQUIRED_ABSENCE_COUNT:
            await db_session.delete(stock_row)
    return await get_store(db_session, store_id=store.id, viewer_id=user_id)
