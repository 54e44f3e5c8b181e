"""Finds substitutes for a variant in nearby stores. Like store search, it takes no viewer."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.ext.asyncio import AsyncSession

from mateada.catalog.models import Variant
from mateada.catalog.schemas import VariantResponse
from mateada.catalog.variants import build_variant, get_variant
from mateada.core.pagination import AnyRow
from mateada.recommendations.candidates import CANDIDATES
from mateada.recommendations.flavor import (
    MIN_MATCH_PERCENT,
    build_flavor,
    calculate_match_percent,
    calculate_mean_flavor,
)
from mateada.recommendations.schemas import NearestStore, SearchArea, SimilarVariant
from mateada.stores.models import Store, StoreBrand
from mateada.stores.proximity import DISTANCE_KM, IS_STORE_NEARBY, build_area_parameters

SIMILAR_VARIANT_COUNT = 3

# Materialized, so that the distance is computed once per store and not once per stock row.
NEARBY_STORES = (
    select(
        Store.id.label("store_id"),
        Store.name.label("store_name"),
        Store.is_approximate,
        DISTANCE_KM.label("distance_km"),
    )
    .where(IS_STORE_NEARBY)
    .cte()
    .prefix_with("MATERIALIZED")
)
NEAREST_STOCK = (
    select(StoreBrand.variant_id.label("stock_variant_id"), NEARBY_STORES)
    .join_from(NEARBY_STORES, StoreBrand, StoreBrand.store_id == NEARBY_STORES.c.store_id)
    .ext(distinct_on(StoreBrand.variant_id))
    .order_by(StoreBrand.variant_id, NEARBY_STORES.c.distance_km, NEARBY_STORES.c.store_id)
    .subquery()
)
STOCKED_CANDIDATES_STATEMENT = CANDIDATES.add_columns(NEAREST_STOCK).join(
    NEAREST_STOCK, NEAREST_STOCK.c.stock_variant_id == Variant.id
)


def build_similar_variant(candidate: AnyRow, match_percent: int | None) -> SimilarVariant:
    store = NearestStore(
        id=candidate.store_id,
        name=candidate.store_name,
        is_approximate=candidate.is_approximate,
        distance_km=candidate.distance_km,
    )
    return SimilarVariant(
        **vars(build_variant(candidate)), match_percent=match_percent, store=store
    )


def rank_candidates(
    variant: VariantResponse, candidates: list[AnyRow]
) -> list[tuple[AnyRow, int | None]]:
    """Matches by flavor, then by style and country where either variant has too few ratings."""
    flavor_matches = []
    style_matches = []
    for candidate in sorted(candidates, key=lambda candidate: candidate.distance_km):
        flavor = calculate_mean_flavor(candidate)
        if variant.axes and flavor:
            match_percent = calculate_match_percent(build_flavor(variant.axes), flavor)
            if match_percent >= MIN_MATCH_PERCENT:
                flavor_matches.append((candidate, match_percent))
        elif (candidate.style, candidate.brand_country) == (variant.style, variant.brand.country):
            style_matches.append((candidate, None))
    flavor_matches.sort(key=lambda match: -match[1])
    return [*flavor_matches, *style_matches]


async def list_similar_variants(
    db_session: AsyncSession, *, variant_id: UUID, area: SearchArea
) -> list[SimilarVariant]:
    variant = await get_variant(db_session, variant_id=variant_id, viewer_id=None)
    rows = await db_session.execute(
        STOCKED_CANDIDATES_STATEMENT, build_area_parameters(area.lat, area.lng, area.radius)
    )
    matches = rank_candidates(variant, [row for row in rows if row.variant_id != variant.id])
    return [build_similar_variant(*match) for match in matches[:SIMILAR_VARIANT_COUNT]]
