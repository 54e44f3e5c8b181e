"""Reads variants, alone or as part of another feature's statement."""

from uuid import UUID

from sqlalchemy import Uuid, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from mateada.catalog.models import Brand, Variant
from mateada.catalog.ratings import calculate_axes, calculate_rating
from mateada.catalog.schemas import BrandSummary, VariantResponse, VariantSummary
from mateada.core.errors import NotFoundError
from mateada.core.pagination import AnyRow
from mateada.core.redirects import resolve_id
from mateada.visibility.catalog import is_entry_visible
from mateada.visibility.users import VIEWER_ID

# The statement must join Variant and Brand.
VARIANT_SUMMARY_COLUMNS = (
    Variant.id.label("variant_id"),
    Variant.name.label("variant_name"),
    Variant.sort_index,
    Variant.review_count,
    Variant.overall_sum,
    Brand.id.label("brand_id"),
    Brand.name.label("brand_name"),
    Brand.country.label("brand_country"),
    Brand.colors.label("brand_colors"),
)

# Rows for `build_variant`. Takes the `viewer_id` parameter.
VISIBLE_VARIANTS = (
    select(
        *VARIANT_SUMMARY_COLUMNS,
        Variant.style,
        Variant.status,
        Variant.hidden,
        Variant.smoothness_sum,
        Variant.bitterness_sum,
        Variant.intensity_sum,
        Variant.value_sum,
    )
    .join_from(Variant, Brand)
    .where(is_entry_visible(Variant, VIEWER_ID), is_entry_visible(Brand, VIEWER_ID))
)
VARIANT_STATEMENT = VISIBLE_VARIANTS.where(
    Variant.id == resolve_id(bindparam("variant_id", type_=Uuid))
)


def build_brand_summary(row: AnyRow) -> BrandSummary:
    return BrandSummary(
        id=row.brand_id, name=row.brand_name, country=row.brand_country, colors=row.brand_colors
    )


def build_variant_summary(row: AnyRow) -> VariantSummary:
    return VariantSummary(
        id=row.variant_id,
        name=row.variant_name,
        sort_index=row.sort_index,
        rating=calculate_rating(row.overall_sum, row.review_count),
        brand=build_brand_summary(row),
    )


def build_variant(row: AnyRow) -> VariantResponse:
    return VariantResponse(
        **vars(build_variant_summary(row)),
        style=row.style,
        status=row.status,
        hidden=row.hidden,
        review_count=row.review_count,
        axes=calculate_axes(row),
    )


async def get_variant(
    db_session: AsyncSession, *, variant_id: UUID, viewer_id: UUID | None
) -> VariantResponse:
    """The returned `id` differs from `variant_id` after a merge; store the returned one."""
    parameters = {"variant_id": variant_id, "viewer_id": viewer_id}
    row = (await db_session.execute(VARIANT_STATEMENT, parameters)).first()
    if row is None:
        raise NotFoundError("variant_not_found", f"variant_id={variant_id} not found")
    return build_variant(row)
