from datetime import timedelta

import pytest

from mateada.comments.models import Comment
from tests.comments.factories import create_comment, post_comment
from tests.factories import get_item_values

IDEMPOTENCY_KEY = "3f2b8c1e-5d4a-4b6f-9c7e-1a2b3c4d5e6f"


@pytest.fixture
async def review(factory, user, variant):
    return await factory.create_review(user, variant)


@pytest.fixture
async def comment(client, other_user, review):
    return await create_comment(client, other_user, review, "Salud!")


async def get_texts_and_count(client, post, viewer):
    comments = await client.get(f"/posts/{post['id']}/comments", headers=viewer.headers)
    detail = await client.get(f"/posts/{post['id']}", headers=viewer.headers)
    return get_item_values(comments, "text"), detail.json()["commentCount"]


async def test_create_returns_trimmed_comment_with_author(client, other_user, review):
    comment = await create_comment(client, other_user, review, "  Salud! \n")

    assert (comment["text"], comment["author"]["displayName"]) == ("Salud!", "Thiago")


async def test_repeated_idempotency_key_creates_one_comment(client, user, review):
    for _ in range(2):
        await create_comment(client, user, review, "Salud!", idempotencyKey=IDEMPOTENCY_KEY)

    assert await get_texts_and_count(client, review, user) == (["Salud!"], 1)


async def test_repeated_idempotency_key_saves_edited_text(client, user, review):
    await create_comment(client, user, review, "Salud", idempotencyKey=IDEMPOTENCY_KEY)

    comment = await create_comment(client, user, review, "Salud!", idempotencyKey=IDEMPOTENCY_KEY)

    assert comment["text"] == "Salud!"


async def test_idempotency_key_is_scoped_to_its_author(client, user, other_user, review):
    for author in (user, other_user):
        await create_comment(client, author, review, "Salud!", idempotencyKey=IDEMPOTENCY_KEY)

    assert await get_texts_and_count(client, review, user) == (["Salud!", "Salud!"], 2)


async def test_comments_are_listed_newest_first(client, clock, user, review, comment):
    clock.advance_time(timedelta(minutes=1))
    await create_comment(client, user, review, "Gracias.")

    assert await get_texts_and_count(client, review, user) == (["Gracias.", "Salud!"], 2)


@pytest.mark.parametrize(
    ("text", "expected_status"),
    [("🧉" * 500, 201), ("a" * 501, 422), (" \n ", 422), ("a\x00", 422)],
    ids=["500 code points", "501 code points", "blank", "NUL"],
)
async def test_create_validates_text(client, user, review, text, expected_status):
    assert (await post_comment(client, user, review, text)).status_code == expected_status


async def test_31st_comment_in_10_minutes_returns_429(client, user, review):
    for _ in range(30):
        await create_comment(client, user, review)

    response = await post_comment(client, user, review)

    assert (response.status_code, response.headers["Retry-After"]) == (429, "600")


async def test_comment_author_can_delete(client, other_user, review, comment):
    await client.delete(f"/comments/{comment['id']}", headers=other_user.headers)

    assert await get_texts_and_count(client, review, other_user) == ([], 0)


async def test_post_author_can_delete(client, user, review, comment):
    await client.delete(f"/comments/{comment['id']}", headers=user.headers)

    assert await get_texts_and_count(client, review, user) == ([], 0)


async def test_delete_returns_403_for_another_user(client, factory, comment):
    stranger = await factory.create_user()

    response = await client.delete(f"/comments/{comment['id']}", headers=stranger.headers)

    assert (response.status_code, response.json()["code"]) == (403, "not_author")


async def test_delete_returns_404_outside_audience(client, factory, user, other_user, variant):
    comment = await create_comment(client, user, await factory.create_checkin(user, variant))

    response = await client.delete(f"/comments/{comment['id']}", headers=other_user.headers)

    assert (response.status_code, response.json()["code"]) == (404, "comment_not_found")


async def test_comment_of_blocked_user_is_absent(
    client, factory, user, other_user, review, comment
):
    await factory.create_block(user, other_user)

    assert await get_texts_and_count(client, review, user) == ([], 0)


async def test_hidden_comment_is_visible_only_to_its_author(
    client, factory, user, other_user, review, comment
):
    await factory.update_row(Comment, comment["id"], hidden=True)

    assert await get_texts_and_count(client, review, user) == ([], 0)
    assert await get_texts_and_count(client, review, other_user) == (["Salud!"], 1)
