from datetime import datetime
from uuid import UUID

from sqlalchemy import Uuid, bindparam, delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from mateada.catalog.models import Variant
from mateada.catalog.schemas import VariantResponse
from mateada.catalog.variants import VISIBLE_VARIANTS, build_variant, get_variant
from mateada.core.pagination import Page, PageRequest, fetch_page, paginate_by_time
from mateada.core.redirects import resolve_id
from mateada.visibility.users import USER_ID, VIEWER_ID
from mateada.wishlist.models import WishlistItem

WISHLIST_STATEMENT = paginate_by_time(
    VISIBLE_VARIANTS.join(WishlistItem, WishlistItem.variant_id == Variant.id).where(
        WishlistItem.user_id == VIEWER_ID
    ),
    WishlistItem.created_at,
    WishlistItem.variant_id,
)
DELETE_STATEMENT = (
    delete(WishlistItem)
    .where(
        WishlistItem.user_id == USER_ID,
        WishlistItem.variant_id == resolve_id(bindparam("variant_id", type_=Uuid)),
    )
    .execution_options(synchronize_session=False)
)


async def add_wishlist_item(
    db_session: AsyncSession, *, user_id: UUID, variant_id: UUID, now: datetime
) -> None:
    variant = await get_variant(db_session, variant_id=variant_id, viewer_id=user_id)
    await db_session.execute(
        insert(WishlistItem)
        .values(user_id=user_id, variant_id=variant.id, created_at=now)
        .on_conflict_do_nothing()
    )


async def remove_wishlist_item(
    db_session: AsyncSession, *, user_id: UUID, variant_id: UUID
) -> None:
    await db_session.execute(DELETE_STATEMENT, {"user_id": user_id, "variant_id": variant_id})


async def list_wishlist_variants(
    db_session: AsyncSession, *, user_id: UUID, page: PageRequest
) -> Page[VariantResponse]:
    return await fetch_page(db_session, WISHLIST_STATEMENT, page, build_variant, viewer_id=user_id)
