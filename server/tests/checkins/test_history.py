import pytest

from tests.factories import get_item_values


@pytest.fixture
async def history(factory, user, variant):
    await factory.create_checkin(
        user, variant, note="Tuesday noon", consumedAt="2027-03-09T12:00:00Z"
    )
    await factory.create_checkin(user, variant, note="Monday", consumedAt="2027-03-08T12:00:00Z")
    await factory.create_checkin(
        user, variant, note="Tuesday night", consumedAt="2027-03-09T22:00:00Z"
    )


async def get_calendar(client, user, viewer):
    response = await client.get(
        f"/users/{user.id}/calendar?today=2027-03-10", headers=viewer.headers
    )
    return response.json()


async def test_history_is_ordered_by_consumed_at(client, user, history):
    response = await client.get(f"/users/{user.id}/checkins", headers=user.headers)

    assert get_item_values(response, "note") == ["Tuesday night", "Tuesday noon", "Monday"]


async def test_history_filters_by_local_date(client, user, history):
    response = await client.get(f"/users/{user.id}/checkins?date=2027-03-08", headers=user.headers)

    assert get_item_values(response, "note") == ["Monday"]


async def test_calendar_counts_checkins_per_day(client, user, history):
    calendar = await get_calendar(client, user, viewer=user)

    assert calendar["days"] == [
        {"date": "2027-03-08", "checkinCount": 1},
        {"date": "2027-03-09", "checkinCount": 2},
    ]


async def test_streak_that_reached_yesterday_is_current(client, user, history):
    calendar = await get_calendar(client, user, viewer=user)

    assert calendar["currentStreak"] == 2


async def test_calendar_is_empty_for_stranger(client, user, other_user, history):
    assert await get_calendar(client, user, viewer=other_user) == {"days": [], "currentStreak": 0}


async def test_recent_variants_start_with_last_checkin(client, factory, user, history):
    await factory.create_checkin(user, await factory.create_variant(name="Serena"))

    response = await client.get("/me/recent-variants", headers=user.headers)

    assert get_item_values(response, "name") == ["Serena", "Tradicional"]
