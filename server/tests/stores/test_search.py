import pytest
from hypothesis import given
from hypothesis import strategies as st

from mateada.geocoding.distance import calculate_distance_km
from mateada.stores.models import Store
from mateada.stores.proximity import build_area_parameters
from tests.factories import get_item_values
from tests.stores.factories import POSITION, WITHOUT_PIN, create_store, offset_latitude

POSITIONS = st.tuples(st.floats(-90, 90), st.floats(-180, 180))


async def search_names(client, **params):
    return get_item_values(await client.get("/stores", params=POSITION | params), "name")


async def test_search_returns_stores_within_25_km_by_distance(client, factory):
    for distance_km in (24.9, 25.1, 0.5):
        await create_store(factory, lat=offset_latitude(distance_km))

    response = await client.get("/stores", params=POSITION)

    assert get_item_values(response, "distanceKm") == pytest.approx([0.5, 24.9], abs=0.001)


@pytest.mark.parametrize(
    ("origin", "position"),
    [
        ({"lat": -16.8, "lng": 179.95}, {"lat": -16.8, "lng": -179.95}),
        ({"lat": -16.8, "lng": -179.95}, {"lat": -16.8, "lng": 179.95}),
        ({"lat": 78.22, "lng": 15.6}, {"lat": 78.22, "lng": 16.6}),
        ({"lat": 89.95, "lng": 10}, {"lat": 89.95, "lng": -171}),
        ({"lat": 0, "lng": 0}, {"lat": 0, "lng": 0}),
    ],
)
async def test_search_is_correct_at_coordinate_extremes(client, factory, origin, position):
    await create_store(factory, **position)

    assert await search_names(client, **origin) == ["Casa Verde"]


@given(origin=POSITIONS, position=POSITIONS)
def test_bounding_boxes_contain_every_position_within_radius(origin, position):
    lat, lng = position

    area = build_area_parameters(*origin, calculate_distance_km(*origin, *position) + 0.001)

    assert area["south"] <= lat <= area["north"]
    assert (
        area["west"] <= lng <= area["east"] or area["wrapped_west"] <= lng <= area["wrapped_east"]
    )


@pytest.mark.parametrize("values", [{"status": "closed"}, {"hidden": True}])
async def test_search_omits_closed_and_hidden_stores(client, factory, values):
    store = await create_store(factory)
    await factory.update_row(Store, store["id"], **values)

    assert await search_names(client) == []


async def test_type_filter_applies_before_limit(client, factory):
    await create_store(factory)
    await create_store(factory, name="Far Café", type="cafe", lat=offset_latitude(9))

    assert await search_names(client, type="cafe", limit=1) == ["Far Café"]


async def test_brand_filter_matches_any_variant_once(client, factory):
    brand = await factory.create_brand()
    variant_ids = [str((await factory.create_variant(brand)).id) for _ in range(2)]
    await create_store(factory, name="Stocked", variantIds=variant_ids)
    await create_store(factory, variantIds=[str((await factory.create_variant()).id)])

    assert await search_names(client, brandId=str(brand.id)) == ["Stocked"]


async def test_variant_filter_returns_stock_date(client, factory, variant):
    await create_store(factory, variantIds=[str(variant.id)])
    await create_store(factory)

    response = await client.get("/stores", params=POSITION | {"variantId": str(variant.id)})

    assert get_item_values(response, "stockConfirmedAt") == ["2027-03-10T15:00:00Z"]


@pytest.mark.parametrize(("limit", "expected"), [(1, True), (2, False)])
async def test_response_says_when_limit_cuts_list(client, factory, limit, expected):
    for _ in range(2):
        await create_store(factory)

    response = await client.get("/stores", params=POSITION | {"limit": limit})

    assert response.json()["isTruncated"] is expected


@pytest.mark.parametrize("params", [{"type": "online"}, {"query": " ALMACEN "}])
async def test_search_by_name_or_online_type_needs_no_position(client, factory, params):
    await create_store(factory)
    await create_store(factory, name="Almacén Sur", type="online", website="example.com")

    assert get_item_values(await client.get("/stores", params=params), "name") == ["Almacén Sur"]


@pytest.mark.parametrize(
    ("query_string", "field"),
    [("", "lat"), ("lat=1", "lng"), ("lat=nan&lng=1", "lat"), ("lat=1&lng=1&radius=0", "radius")],
)
async def test_invalid_search_returns_422_naming_field(client, query_string, field):
    response = await client.get(f"/stores?{query_string}")

    assert (response.status_code, response.json()["fields"]) == (422, [field])


async def test_nearest_match_is_found_at_any_distance(client, factory):
    await create_store(factory)
    await create_store(factory, name="Rambla", type="cafe", address="Montevideo", **WITHOUT_PIN)

    response = await client.get("/stores/nearest", params=POSITION | {"type": "cafe"})

    assert response.json()["name"] == "Rambla"


async def test_nearest_match_is_null_without_stores(client):
    assert (await client.get("/stores/nearest", params=POSITION)).json() is None


@pytest.mark.parametrize(("match_prefix", "expected"), [(True, ["Montevideo"]), (False, [])])
async def test_city_search_matches_prefix_on_request(client, match_prefix, expected):
    response = await client.get("/cities", params={"query": "Monte", "matchPrefix": match_prefix})

    assert get_item_values(response, "name") == expected


async def test_city_suggestions_are_sorted_by_store_count(client, factory):
    for address in ("Barcelona", "Montevideo", "Montevideo"):
        await create_store(factory, address=address, **WITHOUT_PIN)

    response = await client.get("/cities/suggestions")

    assert get_item_values(response, "name") == ["Montevideo", "Barcelona"]
