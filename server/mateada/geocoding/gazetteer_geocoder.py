import asyncio

from mateada.geocoding.gazetteer import Gazetteer
from mateada.geocoding.geocoder import City
from mateada.geocoding.matching import match_cities


class GazetteerGeocoder:
    """Builds its index on first use and in a thread, so that a worker starts without it."""

    def __init__(self) -> None:
        self.gazetteer: Gazetteer | None = None
        self.load_lock = asyncio.Lock()

    async def load_gazetteer(self) -> Gazetteer:
        async with self.load_lock:
            if self.gazetteer is None:
                self.gazetteer = await asyncio.to_thread(Gazetteer)
            return self.gazetteer

    async def search_cities(self, query: str, *, match_prefix: bool) -> list[City]:
        return match_cities(await self.load_gazetteer(), query, match_prefix=match_prefix)

    async def find_nearest_city(self, lat: float, lng: float) -> City:
        gazetteer = await self.load_gazetteer()
        return gazetteer.get_city(await asyncio.to_thread(gazetteer.find_nearest_row, lat, lng))

    async def get_city(self, city_id: int) -> City:
        gazetteer = await self.load_gazetteer()
        return gazetteer.get_city(gazetteer.city_ids.index(city_id))
