from mateada.geocoding.distance import calculate_distance_km
from mateada.geocoding.geocoder import City

CITIES = [
    City(id=city_id, name=name, region="", country=country, lat=lat, lng=lng, time_zone=time_zone)
    for city_id, name, country, lat, lng, time_zone in [
        (1, "Barcelona", "ES", 41.389, 2.159, "Europe/Madrid"),
        (2, "Gràcia", "ES", 41.402, 2.156, "Europe/Madrid"),
        (3, "Montevideo", "UY", -34.903, -56.188, "America/Montevideo"),
    ]
]


class FakeGeocoder:
    async def search_cities(self, query, *, match_prefix):
        return [
            city
            for city in CITIES
            if city.name in query or (match_prefix and city.name.startswith(query))
        ]

    async def find_nearest_city(self, lat, lng):
        return min(CITIES, key=lambda city: calculate_distance_km(lat, lng, city.lat, city.lng))

    async def get_city(self, city_id):
        return next(city for city in CITIES if city.id == city_id)
