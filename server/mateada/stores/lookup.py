from uuid import UUID

from sqlalchemy import Uuid, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from mateada.core.errors import NotFoundError
from mateada.core.pagination import AnyRow, AnySelect
from mateada.core.redirects import resolve_id
from mateada.stores.models import Store
from mateada.visibility.stores import is_store_visible
from mateada.visibility.users import VIEWER_ID

STORE_ID = bindparam("store_id", type_=Uuid[UUID]())
STORE_STATEMENT = select(Store).where(Store.id == resolve_id(STORE_ID), is_store_visible(VIEWER_ID))
LOCK_STATEMENT = STORE_STATEMENT.with_for_update(key_share=True, of=Store)


async def fetch_store_row(
    db_session: AsyncSession, statement: AnySelect, *, store_id: UUID, viewer_id: UUID | None
) -> AnyRow:
    """Runs a statement that is derived from `STORE_STATEMENT`."""
    result = await db_session.execute(statement, {"store_id": store_id, "viewer_id": viewer_id})
    row = result.first()
    if row is None:
        raise NotFoundError("store_not_found", f"store_id={store_id} not found")
    return row


async def get_visible_store(
    db_session: AsyncSession, *, store_id: UUID, viewer_id: UUID | None
) -> Store:
    row = await fetch_store_row(db_session, STORE_STATEMENT, store_id=store_id, viewer_id=viewer_id)
    store: Store = row.Store
    return store


async def lock_store(db_session: AsyncSession, *, store_id: UUID, viewer_id: UUID) -> Store:
    """Serializes a visible store's writes, so that concurrent confirmations count each other."""
    row = await fetch_store_row(db_session, LOCK_STATEMENT, store_id=store_id, viewer_id=viewer_id)
    store: Store = row.Store
    return store
