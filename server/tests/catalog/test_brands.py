from uuid import uuid4

import pytest

from tests.factories import get_item_values


@pytest.fixture
async def catalog(factory):
    await factory.create_variant(
        await factory.create_brand(name="Taragüí", country="AR"), name="Sin Palo"
    )
    await factory.create_variant(
        await factory.create_brand(name="Canarias", country="UY"), name="Edición Especial"
    )


@pytest.mark.parametrize(
    ("query", "expected_names"),
    [
        ("", ["Canarias", "Taragüí"]),
        ("taragui", ["Taragüí"]),
        ("  TARAGÜÍ ", ["Taragüí"]),
        ("taragu\u0308i\u0301", ["Taragüí"]),
        ("edicion", ["Canarias"]),
        ("especial  canarias", ["Canarias"]),
        ("%", []),
        ("\uff05", []),
        ("_", []),
        ("\\", []),
    ],
)
async def test_search_matches_normalized_names(client, catalog, query, expected_names):
    response = await client.get("/brands", params={"query": query})

    assert get_item_values(response, "name") == expected_names


async def test_brands_filter_by_country(client, catalog):
    response = await client.get("/brands", params={"country": "ar"})

    assert get_item_values(response, "name") == ["Taragüí"]


async def test_cursor_continues_alphabetically(client, catalog):
    cursor = (await client.get("/brands", params={"limit": 1})).json()["nextCursor"]

    response = await client.get("/brands", params={"cursor": cursor})

    assert get_item_values(response, "name") == ["Taragüí"]


async def test_brand_lists_variants_by_sort_index(client, factory):
    brand = await factory.create_brand()
    await factory.create_variant(brand, name="Serena", sort_index=1)
    await factory.create_variant(brand, name="Tradicional", sort_index=0)

    response = await client.get(f"/brands/{brand.id}")

    assert [variant["name"] for variant in response.json()["variants"]] == ["Tradicional", "Serena"]


async def test_brand_rating_is_mean_of_all_reviews(client, factory):
    brand = await factory.create_brand()
    await factory.create_reviews(await factory.create_variant(brand), [{"overall": 5}] * 2)
    await factory.create_reviews(
        await factory.create_variant(brand, name="Serena"), [{"overall": 2}]
    )

    response = await client.get(f"/brands/{brand.id}")

    assert (response.json()["rating"], response.json()["reviewCount"]) == (4.0, 3)


async def test_unknown_brand_returns_404(client):
    response = await client.get(f"/brands/{uuid4()}")

    assert (response.status_code, response.json()["code"]) == (404, "brand_not_found")
