from datetime import timedelta

from tests.factories import get_item_values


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
