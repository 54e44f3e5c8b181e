from typing import Annotated, Protocol

from fastapi import Depends, Request

from mateada.core.schemas import Schema


class City(Schema):
    """`id` is the GeoNames ID."""

    id: int
    name: str
    region: str
    country: str
    lat: float
    lng: float
    time_zone: str


class Geocoder(Protocol):
    async def search_cities(self, query: str, *, match_prefix: bool) -> list[City]:
        """The cities that `query`, a name or an address, can refer to, likeliest first."""

    async def find_nearest_city(self, lat: float, lng: float) -> City: ...

    async def get_city(self, city_id: int) -> City: ...


async def get_geocoder(request: Request) -> Geocoder:
    geocoder: Geocoder = request.app.state.services.geocoder
    return geocoder


AppGeocoder = Annotated[Geocoder, Depends(get_geocoder)]
