"""Derives a store's position, city and time zone from its address and pin."""

from dataclasses import dataclass

from mateada.core.errors import InvalidInputError
from mateada.geocoding.distance import calculate_distance_km
from mateada.geocoding.geocoder import Geocoder
from mateada.stores.models import StoreType
from mateada.stores.schemas import StoreIdentity

MAX_CITY_RADIUS_KM = 50


@dataclass(frozen=True)
class StoreLocation:
    """Columns of `Store`. The defaults are those of an online store."""

    address: str | None = None
    lat: float | None = None
    lng: float | None = None
    is_approximate: bool = False
    city_id: int | None = None
    city_name: str | None = None
    time_zone: str | None = None


def build_required_error(field: str, condition: str) -> InvalidInputError:
    return InvalidInputError("invalid_input", f"{field} is required with {condition}", field=field)


def parse_position(lat: float | None, lng: float | None) -> tuple[float, float] | None:
    if lat is None and lng is None:
        return None
    if lat is None:
        raise build_required_error("lat", "lng")
    if lng is None:
        raise build_required_error("lng", "lat")
    return lat, lng


async def resolve_location(geocoder: Geocoder, store: StoreIdentity) -> StoreLocation:
    if store.type is StoreType.ONLINE:
        if not store.website:
            raise build_required_error("website", f"type={store.type}")
        return StoreLocation()
    if not store.address:
        raise build_required_error("address", f"type={store.type}")

    pin = parse_position(store.lat, store.lng)
    named_cities = await geocoder.search_cities(store.address, match_prefix=False)
    if not pin and not named_cities:
        raise InvalidInputError("city_not_found", "address names no known city", field="address")
    lat, lng = pin or (named_cities[0].lat, named_cities[0].lng)

    nearest_city = await geocoder.find_nearest_city(lat, lng)
    # The nearest entry is often a district, so the city in the address takes precedence.
    surrounding_cities = (
        city
        for city in named_cities
        if calculate_distance_km(lat, lng, city.lat, city.lng) <= MAX_CITY_RADIUS_KM
    )
    city = next(surrounding_cities, nearest_city)
    return StoreLocation(
        address=store.address,
        lat=lat,
        lng=lng,
        is_approximate=store.is_approximate or not pin,
        city_id=city.id,
        city_name=city.name,
        time_zone=nearest_city.time_zone,
    )
