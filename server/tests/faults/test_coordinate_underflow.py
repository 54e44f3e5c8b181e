import pytest

from tests.factories import get_item_values
from tests.stores.factories import create_store


@pytest.mark.parametrize(("store_degrees", "origin_degrees"), [(0, 5e-324), (1e-200, 0)])
async def test_search_accepts_coordinates_near_zero(client, factory, store_degrees, origin_degrees):
    store = await create_store(factory, lat=store_degrees, lng=store_degrees)

    response = await client.get("/stores", params={"lat": origin_degrees, "lng": origin_degrees})

    assert get_item_values(response) == [store["id"]]
