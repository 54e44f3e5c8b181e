import asyncio
from collections import Counter


async def post_checkins(factory, user, variant, count, consumed_at):
    requests = [factory.post_checkin(user, variant, consumedAt=consumed_at) for _ in range(count)]
    return await asyncio.gather(*requests)


async def test_daily_limit_holds_under_concurrent_requests(factory, user, variant):
    responses = await post_checkins(factory, user, variant, 23, "2027-03-10T12:00:00Z")

    assert Counter(response.status_code for response in responses) == {201: 20, 429: 3}


async def test_daily_limit_ends_at_local_midnight(factory, user, variant):
    await post_checkins(factory, user, variant, 20, "2027-03-10T12:00:00-03:00")

    response = await factory.post_checkin(user, variant, consumedAt="2027-03-10T12:00:00-03:00")

    assert (response.json()["code"], response.headers["Retry-After"]) == (
        "daily_checkin_limit",
        "43200",
    )


async def test_backdating_is_limited_to_60_in_24_hours(factory, user, variant):
    for day in (1, 2, 3):
        await post_checkins(factory, user, variant, 20, f"2027-03-0{day}T12:00:00Z")

    response = await factory.post_checkin(user, variant)

    assert (response.status_code, response.json()["code"]) == (429, "checkin_posting_limit")
