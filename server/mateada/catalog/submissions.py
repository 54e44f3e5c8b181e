"""Adds the brands and variants that users find missing."""

from datetime import datetime, timedelta
from uuid import UUID
from zlib import crc32

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from mateada.catalog.brands import get_brand
from mateada.catalog.models import Brand, CatalogEntry, CatalogStatus, Variant
from mateada.catalog.schemas import BrandRequest, VariantRequest, VariantResponse
from mateada.catalog.variants import get_variant
from mateada.core.rate_limits import RateLimit, RateLimiter
from mateada.users.models import User
from mateada.visibility.catalog import is_entry_listed

SUBMISSION_LIMIT = RateLimit("catalog submissions", max_attempts=20, window=timedelta(days=1))
PACK_COLORS = [
    ["#3E7448", "#E2C35A"],
    ["#B63A33", "#E8D9B0"],
    ["#2F5590", "#E2BF54"],
    ["#E3BC45", "#4B7F45"],
    ["#6B4A32", "#E7DCC3"],
    ["#E7DCC3", "#4A5A3A"],
]


def select_next_sort_index(brand_id: UUID) -> ColumnElement[int]:
    return (
        select(func.coalesce(func.max(Variant.sort_index) + 1, 0))
        .where(Variant.brand_id == brand_id)
        .correlate(None)
        .scalar_subquery()
    )


async def find_listed_id(
    db_session: AsyncSession,
    entry: type[CatalogEntry],
    scope: ColumnElement[bool],
    *,
    name: str,
    user_id: UUID,
) -> UUID | None:
    has_name = entry.search_name == func.normalize_text(name)
    entry_ids = await db_session.scalars(
        select(entry.id).where(scope, has_name, ~entry.hidden, is_entry_listed(entry, user_id))
    )
    return entry_ids.first()


async def find_or_create_brand(
    db_session: AsyncSession, *, body: UUID | BrandRequest, user_id: UUID, now: datetime
) -> UUID:
    if isinstance(body, UUID):
        return (await get_brand(db_session, brand_id=body, viewer_id=user_id)).id
    brand_id = await find_listed_id(
        db_session, Brand, Brand.country == body.country, name=body.name, user_id=user_id
    )
    if brand_id:
        return brand_id
    brand = Brand(
        name=body.name,
        country=body.country,
        description={body.language: body.description} if body.description else {},
        colors=PACK_COLORS[crc32(body.name.encode()) % len(PACK_COLORS)],
        status=CatalogStatus.PENDING,
        created_by=user_id,
        created_at=now,
    )
    db_session.add(brand)
    await db_session.flush()
    return brand.id


async def create_variant(
    db_session: AsyncSession,
    rate_limiter: RateLimiter,
    *,
    body: VariantRequest,
    user_id: UUID,
    now: datetime,
) -> VariantResponse:
    """Reuses a listed brand or variant of the same name, so a retry adds nothing."""
    await rate_limiter.count_attempt(SUBMISSION_LIMIT, user_id)
    # The lock makes a concurrent retry find the rows that this request inserts.
    await db_session.get_one(User, user_id, with_for_update={"key_share": True})
    brand_id = await find_or_create_brand(db_session, body=body.brand, user_id=user_id, now=now)
    variant_id = await find_listed_id(
        db_session, Variant, Variant.brand_id == brand_id, name=body.name, user_id=user_id
    )
    if variant_id is None:
        variant = Variant(
            brand_id=brand_id,
            name=body.name,
            style=body.style,
            sort_index=select_next_sort_index(brand_id),
            status=CatalogStatus.PENDING,
            created_by=user_id,
            created_at=now,
        )
        db_session.add(variant)
        await db_session.flush()
        variant_id = variant.id
    return await get_variant(db_session, variant_id=variant_id, viewer_id=user_id)
