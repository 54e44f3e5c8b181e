"""Selects stores near a point. A statement takes the parameters of `build_area_parameters`."""

from math import asin, cos, degrees, radians, sin

from sqlalchemy import ColumnElement, Double, and_, bindparam, func, or_

from mateada.geocoding.distance import EARTH_RADIUS_KM
from mateada.stores.models import Store
from mateada.visibility.stores import IS_STORE_LISTED

ORIGIN_LAT = bindparam("origin_lat", type_=Double[float]())
ORIGIN_LNG = bindparam("origin_lng", type_=Double[float]())

LAT_HAVERSINE = func.pow(func.sin(func.radians(Store.lat - ORIGIN_LAT) * 0.5), 2)
LNG_HAVERSINE = func.pow(func.sin(func.radians(Store.lng - ORIGIN_LNG) * 0.5), 2)
LAT_COSINES = func.cos(func.radians(ORIGIN_LAT)) * func.cos(func.radians(Store.lat))
HAVERSINE = func.least(LAT_HAVERSINE + LAT_COSINES * LNG_HAVERSINE, 1)
DISTANCE_KM = func.asin(func.sqrt(HAVERSINE), type_=Double) * (2 * EARTH_RADIUS_KM)


def is_in_bounding_box(west_parameter: str, east_parameter: str) -> ColumnElement[bool]:
    return and_(
        Store.lat.between(bindparam("south"), bindparam("north")),
        Store.lng.between(bindparam(west_parameter), bindparam(east_parameter)),
    )


IS_STORE_NEARBY = and_(
    IS_STORE_LISTED,
    or_(is_in_bounding_box("west", "east"), is_in_bounding_box("wrapped_west", "wrapped_east")),
    DISTANCE_KM <= bindparam("radius_km"),
)


def build_area_parameters(lat: float, lng: float, radius_km: float) -> dict[str, float]:
    angle = radius_km / EARTH_RADIUS_KM
    lat_delta = degrees(angle)
    contains_pole = abs(lat) + lat_delta >= 90
    lng_delta = 180 if contains_pole else degrees(asin(sin(angle) / cos(radians(lat))))
    # The same box one full turn away covers the part that lies across the antimeridian.
    wrapped_lng = lng - 360 if lng > 0 else lng + 360
    return {
        "origin_lat": lat,
        "origin_lng": lng,
        "radius_km": radius_km,
        "south": lat - lat_delta,
        "north": lat + lat_delta,
        "west": lng - lng_delta,
        "east": lng + lng_delta,
        "wrapped_west": wrapped_lng - lng_delta,
        "wrapped_east": wrapped_lng + lng_delta,
    }
