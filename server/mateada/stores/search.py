"""Store search. It takes no viewer, so a position is never tied to an account."""

from functools import cache

from sqlalchemy import Integer, Uuid, bindparam, exists, func, literal_column, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from mateada.catalog.models import Variant
from mateada.core.database import use_custom_plans
from mateada.core.errors import InvalidInputError
from mateada.core.pagination import AnySelect
from mateada.core.redirects import resolve_id
from mateada.core.search import matches_search
from mateada.geocoding.geocoder import Geocoder
from mateada.stores.detail import STORE_SUMMARY_COLUMNS
from mateada.stores.location import parse_position
from mateada.stores.models import Store, StoreBrand, StoreType
from mateada.stores.proximity import DISTANCE_KM, IS_STORE_NEARBY, build_area_parameters
from mateada.stores.schemas import StoreFilters, StoreMatch, StoreMatches, SuggestedCity
from mateada.visibility.stores import IS_STORE_LISTED

SUGGESTED_CITY_COUNT = 8
# The last radius covers the globe.
NEAREST_SEARCH_RADII_KM = (100, 400, 1600, 6400, 20_100)

# A literal, because a prepared statement cannot match a bind parameter to a partial index.
IS_ONLINE = Store.type == literal_column("'online'")
brand_stock = aliased(StoreBrand)
CARRIES_BRAND = exists().where(
    brand_stock.store_id == Store.id,
    brand_stock.variant_id == Variant.id,
    Variant.brand_id == resolve_id(bindparam("brand_id", type_=Uuid)),
)
CITY_COUNTS_STATEMENT = (
    select(Store.city_id, func.count().label("store_count"))
    .where(IS_STORE_LISTED, Store.city_id.is_not(None))
    .group_by(Store.city_id)
    .order_by(func.count().desc(), Store.city_id)
    .limit(SUGGESTED_CITY_COUNT)
)


@cache
def build_search_statement(
    *, has_position: bool, store_type: StoreType | None, has_brand: bool, has_variant: bool
) -> AnySelect:
    statement: AnySelect = select(*STORE_SUMMARY_COLUMNS)
    if has_position:
        distance_km = DISTANCE_KM.label("distance_km")
        statement = statement.add_columns(distance_km).where(IS_STORE_NEARBY).order_by(distance_km)
    else:
        statement = statement.where(IS_STORE_LISTED).order_by(Store.search_name)
    if store_type:
        is_online = store_type is StoreType.ONLINE
        statement = statement.where(IS_ONLINE if is_online else Store.type == store_type)
    if has_brand:
        statement = statement.where(CARRIES_BRAND)
    if has_variant:
        statement = (
            statement.add_columns(StoreBrand.confirmed_at.label("stock_confirmed_at"))
            .join_from(Store, StoreBrand)
            .where(StoreBrand.variant_id == resolve_id(bindparam("variant_id", type_=Uuid)))
        )
    return statement.order_by(Store.id).limit(bindparam("row_limit", type_=Integer))


async def search_stores(
    db_session: AsyncSession, filters: StoreFilters, *, radius_km: float, limit: int
) -> StoreMatches:
    """Sorts by distance, or by name for online stores and for a `query` without a position."""
    is_online = filters.type is StoreType.ONLINE
    position = None if is_online else parse_position(filters.lat, filters.lng)
    if not (position or is_online or filters.query):
        raise InvalidInputError(
            "invalid_input", "lat and lng are required without query or type=online", field="lat"
        )

    statement = build_search_statement(
        has_position=position is not None,
        store_type=filters.type,
        has_brand=filters.brand_id is not None,
        has_variant=filters.variant_id is not None,
    )
    if filters.query:
        await use_custom_plans(db_session)
        statement = statement.where(matches_search(Store.search_name, filters.query))
    parameters = {
        "brand_id": filters.brand_id,
        "variant_id": filters.variant_id,
        "row_limit": limit + 1,
        **(build_area_parameters(*position, radius_km) if position else {}),
    }
    rows = (await db_session.execute(statement, parameters)).mappings().all()
    items = [StoreMatch.model_validate(dict(row)) for row in rows[:limit]]
    return StoreMatches(items=items, next_cursor=None, is_truncated=len(rows) > limit)


async def find_nearest_store(db_session: AsyncSession, filters: StoreFilters) -> StoreMatch | None:
    """Widens the search in steps, because a small bounding box reads few rows."""
    for radius_km in NEAREST_SEARCH_RADII_KM:
        matches = await search_stores(db_session, filters, radius_km=radius_km, limit=1)
        if matches.items:
            return matches.items[0]
    return None


async def list_suggested_cities(
    db_session: AsyncSession, geocoder: Geocoder
) -> list[SuggestedCity]:
    return [
        SuggestedCity(**vars(await geocoder.get_city(row.city_id)), store_count=row.store_count)
        for row in await db_session.execute(CITY_COUNTS_STATEMENT)
    ]
