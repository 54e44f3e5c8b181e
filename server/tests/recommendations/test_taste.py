from uuid import uuid4

import pytest

from mateada.catalog.models import Brand, Variant
from tests.factories import get_item_values
from tests.recommendations.factories import create_reviewed_variant, create_variant, get_brand_names


@pytest.fixture
async def playadito(factory, user):
    return await create_reviewed_variant(factory, user, "Playadito", (5, 2, 3), overall=5)


async def get_recommendations(client, user):
    return await client.get("/me/recommendations", headers=user.headers)


async def get_taste_match(client, user, variant):
    response = await client.get(f"/variants/{variant.id}/match", headers=user.headers)
    return response.raise_for_status().json()


async def test_recommendations_rank_by_distance_down_to_75_percent(
    client, factory, user, playadito
):
    await create_variant(factory, "Amanda", (4, 3, 4))
    await create_variant(factory, "Kraus", (4, 2, 3))
    await create_variant(factory, "Rosamonte", (3, 2, 3))
    await create_variant(factory, "Unión", (5, 2, 3))

    response = await get_recommendations(client, user)

    assert get_brand_names(response) == ["Unión", "Kraus", "Amanda"]
    assert get_item_values(response, "matchPercent") == [100, 86, 75]


async def test_reason_names_the_liked_variant_and_only_shared_traits(
    client, factory, user, playadito
):
    await create_variant(factory, "Unión", (5, 2, 2))

    [item] = (await get_recommendations(client, user)).json()["items"]

    assert item["traits"] == ["smooth", "mild"]
    assert item["referenceVariant"]["brand"]["name"] == "Playadito"


async def test_reason_keeps_the_two_most_pronounced_traits(client, factory, user):
    await create_reviewed_variant(factory, user, "Canarias", (2, 5, 5), overall=4)
    await create_variant(factory, "Sara", (2, 5, 5))

    response = await get_recommendations(client, user)

    assert get_item_values(response, "traits") == [["bitter", "intense"]]


async def test_opposite_favorites_do_not_recommend_their_mean(client, factory, user):
    await create_reviewed_variant(factory, user, "Playadito", (5, 1, 1), overall=5)
    await create_reviewed_variant(factory, user, "Canarias", (1, 5, 5), overall=4)
    await create_variant(factory, "Amanda", (3, 3, 3))
    await create_variant(factory, "Sara", (2, 5, 5))
    await create_variant(factory, "Unión", (5, 1, 1))

    assert get_brand_names(await get_recommendations(client, user)) == ["Unión", "Sara"]


@pytest.mark.parametrize("overall", [1, 2, 3])
async def test_three_low_rated_bitter_variants_recommend_nothing(client, factory, user, overall):
    for brand_name in ["Canarias", "Pajarito", "Rosamonte"]:
        await create_reviewed_variant(factory, user, brand_name, (2, 5, 4), overall=overall)
    await create_variant(factory, "Sara", (2, 5, 4))

    response = await get_recommendations(client, user)

    assert response.json() == {"items": [], "nextCursor": None, "hasLikedReviews": False}


async def test_variant_nearer_to_a_disliked_review_is_not_recommended(client, factory, user):
    await create_reviewed_variant(factory, user, "Amanda", (3, 3, 3), overall=4)
    await create_reviewed_variant(factory, user, "Canarias", (3, 5, 4), overall=2)
    await create_variant(factory, "Kraus", (4, 2, 3))
    await create_variant(factory, "Sara", (3, 4, 4))

    assert get_brand_names(await get_recommendations(client, user)) == ["Kraus"]


@pytest.fixture
async def bitter_variant(factory, user):
    """Nearer to the user's liked review than to those of `create_bitter_reviews`."""
    await create_reviewed_variant(factory, user, "Amanda", (3, 3, 3), overall=4)
    return await create_variant(factory, "Sara", (3, 4, 3))


async def create_bitter_reviews(factory, user, overall_ratings):
    for index, overall in enumerate(overall_ratings):
        await create_reviewed_variant(factory, user, f"Bitter {index}", (2, 5, 5), overall=overall)


@pytest.mark.parametrize(
    ("overall_ratings", "expected_names"),
    [([1, 2, 3], ["Sara"]), ([1, 2, 2], []), ([1, 2, 2, 5], []), ([1, 2, 2, 4, 5, 5], ["Sara"])],
)
async def test_three_dislikes_exclude_a_trait_unless_as_many_likes_have_it(
    client, factory, user, bitter_variant, overall_ratings, expected_names
):
    await create_bitter_reviews(factory, user, overall_ratings)

    assert get_brand_names(await get_recommendations(client, user)) == expected_names


async def test_taste_match_names_the_disliked_trait(client, factory, user, bitter_variant):
    await create_bitter_reviews(factory, user, [1, 2])
    await create_reviewed_variant(factory, user, "Canarias", (2, 5, 4), overall=2)

    match = (await get_taste_match(client, user, bitter_variant))["match"]

    assert (match["verdict"], match["traits"]) == ("disliked_trait", ["bitter"])
    assert match["referenceVariant"]["brand"]["name"] == "Canarias"


async def test_equal_matches_rank_by_review_count(client, factory, user, playadito):
    await create_variant(factory, "Kraus", (5, 2, 3))
    await create_variant(factory, "Unión", (5, 2, 3), review_count=4)

    assert get_brand_names(await get_recommendations(client, user)) == ["Unión", "Kraus"]


async def test_variant_with_two_reviews_has_no_match(client, factory, user, playadito):
    variant = await create_variant(factory, "Unión", (5, 2, 3), review_count=2)

    assert get_brand_names(await get_recommendations(client, user)) == []
    assert await get_taste_match(client, user, variant) == {"hasLikedReviews": True, "match": None}


async def test_reviewed_variant_has_no_match(client, factory, user):
    variant = await create_variant(factory, "Amanda", (3, 3, 3))
    await factory.create_review(user, variant, overall=5)

    assert get_brand_names(await get_recommendations(client, user)) == []
    assert (await get_taste_match(client, user, variant))["match"] is None


@pytest.mark.parametrize("values", [{"hidden": True}, {"status": "pending"}])
@pytest.mark.parametrize("model", [Brand, Variant])
async def test_unlisted_variant_is_not_recommended_to_a_moderator(
    client, factory, moderator, model, values
):
    await create_reviewed_variant(factory, moderator, "Playadito", (5, 2, 3), overall=5)
    variant = await create_variant(factory, "Unión", (5, 2, 3))
    await factory.update_row(model, variant.id if model is Variant else variant.brand_id, **values)

    assert get_brand_names(await get_recommendations(client, moderator)) == []


@pytest.mark.parametrize(
    ("flavor", "expected"),
    [
        ((4, 2, 3), ("recommended", 86, "Playadito")),
        ((5, 2, 1), ("distant", 71, "Playadito")),
        ((2, 4, 5), ("near_disliked", 40, "Canarias")),
    ],
)
async def test_taste_match_explains_its_verdict(client, factory, user, playadito, flavor, expected):
    await create_reviewed_variant(factory, user, "Canarias", (2, 5, 5), overall=1)
    variant = await create_variant(factory, "Amanda", flavor)

    match = (await get_taste_match(client, user, variant))["match"]

    reference_name = match["referenceVariant"]["brand"]["name"]
    assert (match["verdict"], match["matchPercent"], reference_name) == expected


async def test_taste_match_is_null_for_a_user_without_reviews(client, factory, user):
    variant = await create_variant(factory, "Amanda", (3, 3, 3))

    assert await get_taste_match(client, user, variant) == {"hasLikedReviews": False, "match": None}


async def test_taste_match_returns_404_for_an_unknown_variant(client, user):
    response = await client.get(f"/variants/{uuid4()}/match", headers=user.headers)

    assert response.status_code == 404


async def test_recommendations_return_401_for_a_guest(client):
    assert (await client.get("/me/recommendations")).status_code == 401
