from itertools import product

import pytest

from mateada.catalog.reference_data import load_catalog
from mateada.recommendations.schemas import Flavoring, Preparation, Strength
from tests.factories import get_item_values
from tests.recommendations.factories import create_variant, get_brand_names


async def get_suggestions(client, preparation="mate", strength="mild", flavoring="plain"):
    answers = {"preparation": preparation, "strength": strength, "flavoring": flavoring}
    return await client.get("/quiz/suggestions", params=answers)


@pytest.mark.parametrize(
    ("strength", "expected_names", "expected_traits"),
    [
        ("mild", ["Playadito", "Kraus", "Amanda"], [["smooth", "mild"], ["smooth"], []]),
        ("strong", ["Rosamonte", "Amanda", "Kraus"], [["bitter", "intense"], [], ["smooth"]]),
    ],
)
async def test_suggestions_rank_by_distance_from_the_strength(
    client, factory, strength, expected_names, expected_traits
):
    await create_variant(factory, "Amanda", (3, 3, 3))
    await create_variant(factory, "Kraus", (4, 3, 3))
    await create_variant(factory, "Playadito", (5, 2, 2))
    await create_variant(factory, "Rosamonte", (3, 4, 5))

    response = await get_suggestions(client, strength=strength)

    assert get_brand_names(response) == expected_names
    assert get_item_values(response, "traits") == expected_traits


@pytest.mark.parametrize(
    ("preparation", "expected_name"),
    [("mate", "Amanda"), ("terere", "Kurupí"), ("chimarrao", "Barão")],
)
async def test_preparation_selects_the_country(client, factory, preparation, expected_name):
    await create_variant(factory, "Amanda", country="AR")
    await create_variant(factory, "Barão", country="BR")
    await create_variant(factory, "Kurupí", country="PY")

    assert get_brand_names(await get_suggestions(client, preparation)) == [expected_name]


async def test_flavoring_outranks_ratings(client, factory):
    await create_variant(factory, "Playadito", (5, 2, 2))
    await create_variant(factory, "Verdeflor", style="flavored")

    response = await get_suggestions(client, flavoring="flavored")

    assert get_brand_names(response) == ["Verdeflor", "Playadito"]


async def test_unrated_variant_ranks_between_a_match_and_a_mismatch(client, factory):
    await create_variant(factory, "Amanda")
    await create_variant(factory, "Playadito", (5, 2, 2))
    await create_variant(factory, "Rosamonte", (3, 4, 5))

    assert get_brand_names(await get_suggestions(client)) == ["Playadito", "Amanda", "Rosamonte"]


@pytest.mark.parametrize(
    ("strength", "expected_names"),
    [("mild", ["Playadito", "Kraus", "Sara"]), ("strong", ["Sara", "Kraus", "Playadito"])],
)
async def test_database_without_reviews_ranks_by_style_and_country(
    client, factory, strength, expected_names
):
    await create_variant(factory, "Kraus", style="no_stems")
    await create_variant(factory, "Playadito")
    await create_variant(factory, "Sara", country="UY")

    response = await get_suggestions(client, strength=strength)

    assert get_brand_names(response) == expected_names
    assert get_item_values(response, "traits") == [None, None, None]


async def test_production_catalog_yields_three_brands_for_all_answers(client, session_factory):
    async with session_factory.begin() as db_session:
        await load_catalog(db_session)

    for answers in product(Preparation, Strength, Flavoring):
        assert len(set(get_brand_names(await get_suggestions(client, *answers)))) == 3, answers


async def test_suggestions_return_422_for_an_unknown_answer(client):
    response = await get_suggestions(client, strength="extreme")

    assert (response.status_code, response.json()["fields"]) == (422, ["strength"])
