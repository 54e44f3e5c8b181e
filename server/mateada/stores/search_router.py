"""Routes that receive a position or a city name. None of them reads the bearer token."""

from typing import Annotated

from fastapi import APIRouter, Query

from mateada.core.dependencies import DatabaseSession
from mateada.core.pagination import Page
from mateada.core.search import SearchQuery
from mateada.geocoding.geocoder import AppGeocoder, City
from mateada.stores import duplicates, search
from mateada.stores.schemas import (
    StoreFilters,
    StoreIdentity,
    StoreMatch,
    StoreMatches,
    StoreSearch,
    SuggestedCity,
)

router = APIRouter(tags=["stores"])


@router.get("/stores")
async def search_stores(
    parameters: Annotated[StoreSearch, Query()], db_session: DatabaseSession
) -> StoreMatches:
    return await search.search_stores(
        db_session, parameters, radius_km=parameters.radius, limit=parameters.limit
    )


@router.get("/stores/nearest")
async def find_nearest_store(
    filters: Annotated[StoreFilters, Query()], db_session: DatabaseSession
) -> StoreMatch | None:
    return await search.find_nearest_store(db_session, filters)


@router.get("/stores/duplicates")
async def list_duplicate_stores(
    store: Annotated[StoreIdentity, Query()], db_session: DatabaseSession, geocoder: AppGeocoder
) -> Page[StoreMatch]:
    matches = await duplicates.list_duplicates(db_session, geocoder, store)
    return Page(items=matches, next_cursor=None)


@router.get("/cities")
async def search_cities(
    query: SearchQuery,
    geocoder: AppGeocoder,
    match_prefix: Annotated[bool, Query(alias="matchPrefix")] = True,
) -> Page[City]:
    cities = await geocoder.search_cities(query, match_prefix=match_prefix)
    return Page(items=cities, next_cursor=None)


@router.get("/cities/suggestions")
async def list_suggested_cities(
    db_session: DatabaseSession, geocoder: AppGeocoder
) -> Page[SuggestedCity]:
    return Page(items=await search.list_suggested_cities(db_session, geocoder), next_cursor=None)
