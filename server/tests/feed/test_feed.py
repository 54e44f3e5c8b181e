from datetime import timedelta

import pytest
from sqlalchemy import Engine, event

from tests.comments.factories import create_comment
from tests.factories import get_item_values
from tests.reactions.factories import post_reaction


@pytest.fixture
def executed_statements():
    statements = []

    def record_statement(statement, **_arguments):
        statements.append(statement)

    event.listen(Engine, "before_cursor_execute", record_statement, named=True)
    yield statements
    event.remove(Engine, "before_cursor_execute", record_statement)


async def test_feed_orders_by_time_of_posting(client, factory, clock, user, variant):
    await factory.create_review(user, variant)
    clock.advance_time(timedelta(minutes=1))
    await factory.create_checkin(user, variant, consumedAt="2027-03-01T12:00:00Z")

    response = await client.get("/feed", headers=user.headers)

    assert get_item_values(response, "type") == ["checkin", "review"]


async def test_feed_omits_posts_of_strangers(client, factory, user, other_user, variant):
    await factory.create_review(other_user, variant)

    response = await client.get("/feed", headers=user.headers)

    assert get_item_values(response) == []


async def test_feed_merges_own_and_followed_posts(
    client, factory, clock, user, other_user, variant
):
    await factory.create_follow(user, other_user)
    post_ids = []
    for author in (other_user, user, other_user):
        clock.advance_time(timedelta(minutes=1))
        post_ids.append((await factory.create_checkin(author, variant))["id"])

    response = await client.get("/feed", headers=user.headers)

    assert get_item_values(response) == post_ids[::-1]


@pytest.mark.parametrize("post_count", [1, 12])
async def test_feed_page_uses_2_statements_at_any_size(
    client, factory, user, variant, executed_statements, post_count
):
    for _ in range(post_count):
        author = await factory.create_user()
        await factory.create_follow(user, author)
        checkin = await factory.create_checkin(author, variant)
        await post_reaction(client, author, checkin)
        await create_comment(client, author, checkin)
    executed_statements.clear()

    response = await client.get("/feed", headers=user.headers)

    assert len(get_item_values(response)) == post_count
    # One authenticates the session and one reads the page.
    assert len(executed_statements) == 2
