"""Reads brands with their variants."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, bindparam, exists, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from mateada.catalog.models import Brand, CatalogStatus, Variant
from mateada.catalog.ratings import (
    add_rating_sums,
    calculate_axes,
    calculate_rating,
    find_dominant_axis,
)
from mateada.catalog.schemas import BrandResponse
from mateada.catalog.variants import VISIBLE_VARIANTS, build_variant
from mateada.core.database import use_custom_plans
from mateada.core.errors import NotFoundError
from mateada.core.pagination import AnyRow, Page, PageRequest, fetch_page, paginate_by_name
from mateada.core.redirects import resolve_id
from mateada.core.search import matches_search
from mateada.visibility.catalog import is_entry_listed, is_entry_visible
from mateada.visibility.users import VIEWER_ID

BRANDS = select(
    Brand.id, Brand.name, Brand.country, Brand.colors, Brand.description, Brand.status, Brand.hidden
)
LISTED_BRANDS = paginate_by_name(
    BRANDS.where(is_entry_listed(Brand, VIEWER_ID)), Brand.search_name, Brand.id
)
BRAND_STATEMENT = BRANDS.where(
    Brand.id == resolve_id(bindparam("brand_id", type_=Uuid)), is_entry_visible(Brand, VIEWER_ID)
)
# A pending brand is reached only by ID, and then shows its pending variants.
BRAND_VARIANTS_STATEMENT = (
    VISIBLE_VARIANTS.add_columns(
        or_(is_entry_listed(Variant, VIEWER_ID), Brand.status == CatalogStatus.PENDING).label(
            "is_listed"
        )
    )
    .where(Variant.brand_id == any_(bindparam("brand_ids", type_=ARRAY(Uuid))))
    .order_by(Variant.sort_index, Variant.id)
)


def build_brand(brand: AnyRow, variants: Sequence[AnyRow]) -> BrandResponse:
    sums = add_rating_sums([variant for variant in variants if not variant.hidden])
    axes = calculate_axes(sums)
    return BrandResponse(
        id=brand.id,
        name=brand.name,
        country=brand.country,
        colors=brand.colors,
        description=brand.description,
        status=brand.status,
        hidden=brand.hidden,
        rating=calculate_rating(sums.overall_sum, sums.review_count),
        review_count=sums.review_count,
        dominant_axis=find_dominant_axis(axes) if axes else None,
        variants=[build_variant(variant) for variant in variants if variant.is_listed],
    )


async def attach_variants(
    db_session: AsyncSession, brands: Sequence[AnyRow], *, viewer_id: UUID | None
) -> list[BrandResponse]:
    parameters = {"brand_ids": [brand.id for brand in brands], "viewer_id": viewer_id}
    variants_by_brand_id = defaultdict(list)
    for variant in await db_session.execute(BRAND_VARIANTS_STATEMENT, parameters):
        variants_by_brand_id[variant.brand_id].append(variant)
    return [build_brand(brand, variants_by_brand_id[brand.id]) for brand in brands]


async def list_brands(
    db_session: AsyncSession,
    *,
    query: str,
    country: str | None,
    viewer_id: UUID | None,
    page: PageRequest,
) -> Page[BrandResponse]:
    statement = LISTED_BRANDS
    if country:
        statement = statement.where(Brand.country == country.upper())
    if query:
        await use_custom_plans(db_session)
        statement = statement.where(
            exists().where(
                Variant.brand_id == Brand.id,
                is_entry_listed(Variant, VIEWER_ID),
                matches_search(Brand.search_name + " " + Variant.search_name, query),
            )
        )
    rows = await fetch_page(db_session, statement, page, lambda row: row, viewer_id=viewer_id)
    brands = await attach_variants(db_session, rows.items, viewer_id=viewer_id)
    return Page(items=brands, next_cursor=rows.next_cursor)


async def get_brand(
    db_session: AsyncSession, *, brand_id: UUID, viewer_id: UUID | None
) -> BrandResponse:
    parameters = {"brand_id": brand_id, "viewer_id": viewer_id}
    row = (await db_session.execute(BRAND_STATEMENT, parameters)).first()
    if row is None:
        raise NotFoundError("brand_not_found", f"brand_id={brand_id} not found")
    [brand] = await attach_variants(db_session, [row], viewer_id=viewer_id)
    return brand
