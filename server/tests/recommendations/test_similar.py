import pytest

from mateada.stores.models import Store
from tests.factories import get_item_values
from tests.recommendations.factories import create_variant, get_brand_names
from tests.stores.factories import POSITION, create_store, offset_latitude


@pytest.fixture
async def canarias(factory):
    return await create_variant(factory, "Canarias", (3, 4, 5), country="UY")


async def create_stocked_store(factory, variants, *, distance_km=1, **overrides):
    variant_ids = [str(variant.id) for variant in variants]
    return await create_store(
        factory, variantIds=variant_ids, lat=offset_latitude(distance_km), **overrides
    )


async def get_similar_variants(client, variant, **options):
    return await client.get(f"/variants/{variant.id}/similar", **{"params": POSITION} | options)


async def test_similar_variants_rank_by_flavor_distance(client, factory, canarias):
    pajarito = await create_variant(factory, "Pajarito", (2, 4, 4))
    playadito = await create_variant(factory, "Playadito", (5, 2, 2))
    rosamonte = await create_variant(factory, "Rosamonte", (3, 4, 4))
    await create_stocked_store(factory, [canarias, pajarito, playadito, rosamonte])

    response = await get_similar_variants(client, canarias)

    assert get_brand_names(response) == ["Rosamonte", "Pajarito"]
    assert get_item_values(response, "matchPercent") == [86, 80]


async def test_similar_variant_appears_once_with_its_nearest_store(client, factory, canarias):
    sara = await create_variant(factory, "Sara", (3, 4, 5))
    await create_stocked_store(factory, [sara], name="El Ombú", distance_km=9)
    await create_stocked_store(factory, [sara], name="Casa Verde", distance_km=2)

    [store] = get_item_values(await get_similar_variants(client, canarias), "store")

    assert (store["name"], round(store["distanceKm"], 1)) == ("Casa Verde", 2.0)


async def test_store_beyond_25_km_is_ignored(client, factory, canarias):
    sara = await create_variant(factory, "Sara", (3, 4, 5))
    await create_stocked_store(factory, [sara], distance_km=26)

    assert get_brand_names(await get_similar_variants(client, canarias)) == []


@pytest.mark.parametrize("values", [{"hidden": True}, {"status": "closed"}])
async def test_unlisted_store_is_ignored(client, factory, canarias, values):
    store = await create_stocked_store(factory, [await create_variant(factory, "Sara", (3, 4, 5))])
    await factory.update_row(Store, store["id"], **values)

    assert get_brand_names(await get_similar_variants(client, canarias)) == []


async def test_database_without_reviews_matches_by_style_and_country(client, factory):
    canarias = await create_variant(factory, "Canarias", country="UY")
    stock = [
        await create_variant(factory, "Amanda", country="AR"),
        await create_variant(factory, "Cabral", country="UY", style="flavored"),
        await create_variant(factory, "Sara", country="UY"),
    ]
    await create_stocked_store(factory, stock)

    response = await get_similar_variants(client, canarias)

    assert get_brand_names(response) == ["Sara"]
    assert get_item_values(response, "matchPercent") == [None]


async def test_flavor_matches_precede_style_matches(client, factory, canarias):
    baldo = await create_variant(factory, "Baldo", country="UY")
    rosamonte = await create_variant(factory, "Rosamonte", (3, 4, 4))
    await create_stocked_store(factory, [baldo, rosamonte])

    assert get_brand_names(await get_similar_variants(client, canarias)) == ["Rosamonte", "Baldo"]


async def test_similar_variants_do_not_read_the_bearer_token(client, variant):
    response = await get_similar_variants(
        client, variant, headers={"Authorization": "Bearer invalid"}
    )

    assert response.status_code == 200


@pytest.mark.parametrize("params", [{}, {"lat": 91, "lng": 0}, {"lat": "nan", "lng": 0}])
async def test_similar_variants_return_422_for_an_invalid_position(client, variant, params):
    assert (await get_similar_variants(client, variant, params=params)).status_code == 422
