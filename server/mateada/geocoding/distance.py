from math import asin, cos, radians, sin, sqrt

EARTH_RADIUS_KM = 6371.0088


def calculate_distance_km(lat: float, lng: float, other_lat: float, other_lng: float) -> float:
    haversine = (
        sin(radians(other_lat - lat) / 2) ** 2
        + cos(radians(lat)) * cos(radians(other_lat)) * sin(radians(other_lng - lng) / 2) ** 2
    )
    return 2 * EARTH_RADIUS_KM * asin(min(1, sqrt(haversine)))
