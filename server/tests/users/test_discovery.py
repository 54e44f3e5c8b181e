import pytest

from mateada.posts.models import Post
from tests.factories import get_item_values


async def search_users(client, viewer, query):
    return await client.get("/users", params={"query": query}, headers=viewer.headers)


async def list_suggestions(client, viewer):
    response = await client.get("/me/suggested-users", headers=viewer.headers)
    return [(item["displayName"], item["reviewCount"]) for item in response.json()["items"]]


@pytest.mark.parametrize("query", ["Inés", "  INES ", "olivera ines", "liv"])
async def test_search_ignores_case_accents_and_word_order(client, factory, user, query):
    await factory.create_user(display_name="Inés Olivera")

    response = await search_users(client, user, query)

    assert get_item_values(response, "displayName") == ["Inés Olivera"]


@pytest.mark.parametrize("query", ["%", "_", "example.com"])
async def test_search_matches_neither_wildcards_nor_email(client, user, other_user, query):
    assert get_item_values(await search_users(client, user, query)) == []


async def test_search_marks_followed_users(client, factory, user, other_user):
    await factory.create_follow(user, other_user)

    assert get_item_values(await search_users(client, user, "thiago"), "isFollowed") == [True]


async def test_search_omits_user_who_blocked_viewer(client, factory, user, other_user):
    await factory.create_block(other_user, user)

    assert get_item_values(await search_users(client, user, "thiago")) == []


async def test_search_returns_401_for_guest(client):
    assert (await client.get("/users", params={"query": "a"})).status_code == 401


async def test_suggestions_order_reviewers_by_review_count(
    client, factory, user, other_user, variant
):
    critic = await factory.create_user(display_name="Kasia")
    await factory.create_review(other_user, variant)
    await factory.create_review(critic, variant)
    await factory.create_review(critic, await factory.create_variant())

    assert await list_suggestions(client, user) == [("Kasia", 2), ("Thiago", 1)]


async def test_suggestions_omit_viewer_followees_and_blocked_users(
    client, factory, user, other_user, variant
):
    blocked_user = await factory.create_user()
    for author in (user, other_user, blocked_user):
        await factory.create_review(author, variant)
    await factory.create_follow(user, other_user)
    await factory.create_block(user, blocked_user)

    assert await list_suggestions(client, user) == []


async def test_suggestions_ignore_checkins_and_hidden_reviews(
    client, factory, user, other_user, variant
):
    await factory.create_checkin(other_user, variant)
    review = await factory.create_review(other_user, variant)
    await factory.update_row(Post, review["id"], hidden=True)

    assert await list_suggestions(client, user) == []
