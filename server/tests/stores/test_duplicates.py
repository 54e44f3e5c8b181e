import pytest

from tests.factories import get_item_values
from tests.stores.factories import STORE_BODY, WITHOUT_PIN, create_store, offset_latitude


async def list_duplicate_names(client, **overrides):
    params = {name: value for name, value in (STORE_BODY | overrides).items() if value is not None}
    return get_item_values(await client.get("/stores/duplicates", params=params), "name")


@pytest.mark.parametrize(
    "name", [" CASA  VÉRDE", "Casa Berde", "CasaVerde", "La Casa Verde de Gràcia"]
)
async def test_similar_name_is_duplicate(client, factory, name):
    await create_store(factory)

    assert await list_duplicate_names(client, name=name) == ["Casa Verde"]


async def test_different_name_is_not_duplicate(client, factory):
    await create_store(factory)

    assert await list_duplicate_names(client, name="Casa Roja") == []


@pytest.mark.parametrize(("distance_km", "expected"), [(0.099, ["Casa Verde"]), (0.101, [])])
async def test_exact_positions_match_within_100_meters(client, factory, distance_km, expected):
    await create_store(factory, lat=offset_latitude(distance_km))

    assert await list_duplicate_names(client) == expected


async def test_approximate_existing_store_matches_in_whole_city(client, factory):
    await create_store(factory, **WITHOUT_PIN)

    assert await list_duplicate_names(client) == ["Casa Verde"]


@pytest.mark.parametrize(("city", "expected"), [("Barcelona", ["Casa Verde"]), ("Montevideo", [])])
async def test_approximate_new_store_matches_in_its_city(client, factory, city, expected):
    await create_store(factory)

    assert await list_duplicate_names(client, address=city, **WITHOUT_PIN) == expected


@pytest.mark.parametrize(
    ("website", "expected"),
    [("http://WWW.example.com/mate/?ref=1", ["Casa Verde"]), ("example.com/tea", [])],
)
async def test_online_stores_compare_websites(client, factory, website, expected):
    await create_store(factory, type="online", website="example.com/mate")

    assert await list_duplicate_names(client, type="online", website=website) == expected
