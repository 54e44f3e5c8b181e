from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from mateada.core.errors import NotFoundError
from mateada.core.redirects import resolve_id
from mateada.stores.models import Store
from mateada.visibility.stores import is_store_visible


async def get_visible_store(
    db_session: AsyncSession, *, store_id: UUID, viewer_id: UUID | None
) -> Store:
    store = await db_session.scalar(
        select(Store).where(Store.id == resolve_id(store_id), is_store_visible(viewer_id))
    )
    if store is None:
        raise NotFoundError("store_not_found", f"store_id={store_id} not found")
    return store
