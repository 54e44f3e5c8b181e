import asyncio

import pytest

from mateada.catalog.rating_summary import refresh_variant_ratings
from mateada.catalog.ratings import find_dominant_axis
from mateada.catalog.schemas import Axes
from mateada.posts.models import Post
from mateada.users.models import User


async def test_axes_are_means_of_reviews(client, factory, variant):
    await factory.create_reviews(variant, [{"smoothness": value} for value in (3, 4, 5)])

    response = await client.get(f"/variants/{variant.id}/axes")

    assert response.json()["axes"]["smoothness"] == 4.0


async def test_axes_round_half_up(client, factory, variant):
    await factory.create_reviews(variant, [{"value": value} for value in (4, 4, 4, 5)])

    response = await client.get(f"/variants/{variant.id}/axes")

    assert response.json()["axes"]["value"] == 4.3


async def test_axes_are_null_below_3_reviews(client, factory, variant):
    await factory.create_reviews(variant, [{}, {}])

    response = await client.get(f"/variants/{variant.id}/axes")

    assert response.json() == {"reviewCount": 2, "axes": None}


async def test_concurrent_reviews_are_all_counted(client, factory, variant):
    users = [await factory.create_user() for _ in range(8)]
    await asyncio.gather(*(factory.create_review(user, variant) for user in users))

    response = await client.get(f"/variants/{variant.id}/axes")

    assert response.json()["reviewCount"] == 8


async def recount_reviews(client, session_factory, variant):
    async with session_factory.begin() as db_session:
        await refresh_variant_ratings(db_session, [variant.id])
    return (await client.get(f"/variants/{variant.id}/axes")).json()["reviewCount"]


async def test_hidden_review_is_not_counted(client, factory, session_factory, user, variant):
    review = await factory.create_review(user, variant)
    await factory.update_row(Post, review["id"], hidden=True)

    assert await recount_reviews(client, session_factory, variant) == 0


@pytest.mark.parametrize("column", ["suspended_at", "deleted_at"])
async def test_review_of_inactive_user_is_not_counted(
    client, factory, session_factory, clock, user, variant, column
):
    await factory.create_review(user, variant)
    await factory.update_row(User, user.id, **{column: clock.get_time()})

    assert await recount_reviews(client, session_factory, variant) == 0


@pytest.mark.parametrize(
    ("smoothness", "bitterness", "intensity", "expected"),
    [
        (4.7, 1.9, 2.5, "smoothness"),
        (2.8, 4.3, 4.7, "intensity"),
        (3.9, 4.4, 4.0, "balanced"),
        (3.8, 4.4, 4.0, "bitterness"),
    ],
)
def test_dominant_axis_needs_spread_above_half_a_point(smoothness, bitterness, intensity, expected):
    axes = Axes(smoothness=smoothness, bitterness=bitterness, intensity=intensity, value=5)

    assert find_dominant_axis(axes) == expected
