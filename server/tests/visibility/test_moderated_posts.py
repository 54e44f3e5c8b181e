import pytest

from mateada.posts.models import Post
from mateada.users.models import User
from tests.accounts.factories import delete_account
from tests.factories import get_item_values
from tests.moderation.factories import build_target, post_report


@pytest.fixture
async def hidden_review_path(factory, user, variant):
    review = await factory.create_review(user, variant)
    await factory.update_row(Post, review["id"], hidden=True)
    return f"/posts/{review['id']}"


async def test_hidden_review_is_visible_to_author(client, user, hidden_review_path):
    assert (await client.get(hidden_review_path, headers=user.headers)).status_code == 200


async def test_hidden_review_is_visible_to_moderator(client, moderator, hidden_review_path):
    assert (await client.get(hidden_review_path, headers=moderator.headers)).status_code == 200


async def test_hidden_review_returns_404_for_another_user(client, other_user, hidden_review_path):
    assert (await client.get(hidden_review_path, headers=other_user.headers)).status_code == 404


async def test_hidden_review_returns_404_for_guest(client, hidden_review_path):
    assert (await client.get(hidden_review_path)).status_code == 404


async def test_unreported_checkin_returns_404_for_moderator(
    client, factory, user, moderator, variant
):
    checkin = await factory.create_checkin(user, variant)

    response = await client.get(f"/posts/{checkin['id']}", headers=moderator.headers)

    assert response.status_code == 404


@pytest.mark.parametrize("column", ["suspended_at", "deleted_at"])
async def test_review_of_inactive_author_is_not_listed(
    client, factory, clock, user, variant, column
):
    await factory.create_review(user, variant)
    await factory.update_row(User, user.id, **{column: clock.get_time()})

    response = await client.get(f"/variants/{variant.id}/reviews")

    assert get_item_values(response) == []


async def test_report_of_deleted_account_shows_moderator_nothing(
    client, factory, user, other_user, moderator, variant
):
    await factory.create_follow(other_user, user)
    checkin = await factory.create_checkin(user, variant)
    (
        await post_report(client, other_user, build_target("checkin", checkin["id"]))
    ).raise_for_status()
    await delete_account(client, other_user)

    response = await client.get(f"/posts/{checkin['id']}", headers=moderator.headers)

    assert response.status_code == 404
