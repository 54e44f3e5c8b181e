import asyncio
from datetime import timedelta
from uuid import uuid4

import pytest

from mateada.posts.models import Post
from tests.factories import get_item_values


async def test_second_review_updates_first(client, factory, user, variant):
    await factory.create_review(user, variant, overall=2)
    await factory.create_review(user, variant, overall=5)

    response = await client.get(f"/variants/{variant.id}/reviews")

    assert get_item_values(response, "overall") == [5]


async def test_concurrent_reviews_by_one_user_create_one(factory, user, variant):
    reviews = await asyncio.gather(*(factory.create_review(user, variant) for _ in range(5)))

    assert len({review["id"] for review in reviews}) == 1


async def test_editing_hidden_review_leaves_it_hidden(factory, user, variant):
    review = await factory.create_review(user, variant)
    await factory.update_row(Post, review["id"], hidden=True)

    edited_review = await factory.create_review(user, variant, text="Edited")

    assert edited_review["hidden"] is True


async def test_text_limit_counts_code_points_after_trimming(factory, user, variant):
    review = await factory.create_review(user, variant, text=f" {'🧉' * 1000}\n")

    assert review["text"] == "🧉" * 1000


@pytest.mark.parametrize(
    ("field", "value"),
    [("overall", 0), ("smoothness", 6), ("value", 3.5), ("text", "a" * 1001), ("text", "a\x00")],
    ids=["too_low", "too_high", "fraction", "too_long", "nul"],
)
async def test_review_names_invalid_field(factory, user, variant, field, value):
    response = await factory.post_review(user, variant, **{field: value})

    assert (response.status_code, response.json()["fields"]) == (422, [field])


async def test_review_of_unknown_variant_returns_404(factory, user, variant):
    response = await factory.post_review(user, variant, variantId=str(uuid4()))

    assert (response.status_code, response.json()["code"]) == (404, "variant_not_found")


async def test_variant_reviews_are_newest_first(client, factory, clock, user, other_user, variant):
    await factory.create_review(user, variant, text="Older")
    clock.advance_time(timedelta(minutes=1))
    await factory.create_review(other_user, variant, text="Newer")

    response = await client.get(f"/variants/{variant.id}/reviews")

    assert get_item_values(response, "text") == ["Newer", "Older"]


async def test_user_reviews_filter_by_variant(client, factory, user, variant):
    review = await factory.create_review(user, variant)
    await factory.create_review(user, await factory.create_variant())

    response = await client.get(f"/users/{user.id}/reviews", params={"variantId": variant.id})

    assert get_item_values(response) == [review["id"]]
