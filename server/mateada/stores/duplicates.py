"""Finds the listed stores that a new one may repeat."""

from sqlalchemy import and_, func, or_, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from mateada.core.pagination import AnySelect
from mateada.geocoding.geocoder import Geocoder
from mateada.stores.detail import STORE_SUMMARY_COLUMNS
from mateada.stores.location import StoreLocation, resolve_location
from mateada.stores.models import Store
from mateada.stores.proximity import DISTANCE_KM, IS_STORE_NEARBY, build_area_parameters
from mateada.stores.schemas import StoreIdentity, StoreMatch
from mateada.stores.search import IS_ONLINE
from mateada.stores.websites import derive_website_key
from mateada.visibility.stores import IS_STORE_LISTED

DUPLICATE_RADIUS_KM = 0.1
MAX_DUPLICATE_COUNT = 10
# "Casa Berde" resembles "Casa Verde" as a whole, and "La Casa Verde de Gràcia" contains it.
MIN_NAME_SIMILARITY = 0.45
MIN_CONTAINED_NAME_SIMILARITY = 0.8

LISTED_STORES: AnySelect = (
    select(*STORE_SUMMARY_COLUMNS).where(IS_STORE_LISTED).limit(MAX_DUPLICATE_COUNT)
)


def select_similar_stores(name: str, location: StoreLocation) -> AnySelect:
    search_name = func.normalize_text(name)
    has_similar_name = or_(
        Store.search_name == search_name,
        func.similarity(Store.search_name, search_name) >= MIN_NAME_SIMILARITY,
        func.strict_word_similarity(Store.search_name, search_name)
        >= MIN_CONTAINED_NAME_SIMILARITY,
        func.strict_word_similarity(search_name, Store.search_name)
        >= MIN_CONTAINED_NAME_SIMILARITY,
    )
    is_either_approximate = true() if location.is_approximate else Store.is_approximate
    is_close = or_(IS_STORE_NEARBY, and_(is_either_approximate, Store.city_id == location.city_id))
    return (
        LISTED_STORES.add_columns(DISTANCE_KM.label("distance_km"))
        .where(is_close, has_similar_name)
        .order_by("distance_km")
    )


async def list_duplicates(
    db_session: AsyncSession, geocoder: Geocoder, store: StoreIdentity
) -> list[StoreMatch]:
    location = await resolve_location(geocoder, store)
    if location.lat is None or location.lng is None:
        has_same_website = Store.website_key == derive_website_key(store.website)
        rows = await db_session.execute(LISTED_STORES.where(IS_ONLINE, has_same_website))
    else:
        area = build_area_parameters(location.lat, location.lng, DUPLICATE_RADIUS_KM)
        rows = await db_session.execute(select_similar_stores(store.name, location), area)
    return [StoreMatch.model_validate(row) for row in rows]
