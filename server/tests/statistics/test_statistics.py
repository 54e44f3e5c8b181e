import pytest


async def get_statistics(client, user, today="2027-03-10"):
    response = await client.get("/me/statistics", params={"today": today}, headers=user.headers)
    return response.raise_for_status().json()


async def create_checkins(factory, user, variant, times):
    for consumed_at in times:
        await factory.create_checkin(user, variant, consumedAt=consumed_at)


def get_nonzero_counts(entries, key):
    return [(entry[key], entry["checkinCount"]) for entry in entries if entry["checkinCount"]]


async def test_months_and_hours_use_the_local_time(client, factory, user, variant):
    times = ["2027-02-28T23:30:00-03:00", "2027-03-01T08:00:00+09:00", "2027-03-02T08:59:00+01:00"]
    await create_checkins(factory, user, variant, times)

    statistics = await get_statistics(client, user)

    assert get_nonzero_counts(statistics["months"], "month") == [
        ("2027-02-01", 1),
        ("2027-03-01", 2),
    ]
    assert get_nonzero_counts(statistics["hours"], "hour") == [(8, 2), (23, 1)]


@pytest.mark.parametrize(
    ("today", "expected_range"),
    [("2027-01-31", ("2026-02-01", "2027-01-01")), ("2027-12-01", ("2027-01-01", "2027-12-01"))],
)
async def test_months_are_the_twelve_up_to_today(client, user, today, expected_range):
    months = (await get_statistics(client, user, today))["months"]

    assert len(months) == 12
    assert (months[0]["month"], months[-1]["month"]) == expected_range


async def test_variants_and_countries_rank_by_checkin_count(client, factory, user):
    for name, country, checkin_count in [
        ("Amanda", "AR", 2),
        ("Sara", "UY", 3),
        ("Unión", "AR", 2),
    ]:
        variant = await factory.create_variant(
            await factory.create_brand(name=name, country=country), name=name
        )
        await create_checkins(factory, user, variant, ["2027-03-09T08:00:00Z"] * checkin_count)

    statistics = await get_statistics(client, user)

    assert [
        (entry["variant"]["name"], entry["checkinCount"]) for entry in statistics["topVariants"]
    ] == [("Sara", 3), ("Amanda", 2), ("Unión", 2)]
    assert get_nonzero_counts(statistics["countries"], "country") == [("AR", 4), ("UY", 3)]


async def test_longest_streak_is_independent_of_the_current_one(client, factory, user, variant):
    times = [f"2027-03-{day:02}T08:00:00Z" for day in (1, 2, 2, 3, 9, 10)]
    await create_checkins(factory, user, variant, times)

    statistics = await get_statistics(client, user)

    assert (statistics["longestStreak"], statistics["currentStreak"]) == (3, 2)


async def test_private_checkins_count(client, factory, user, variant):
    await factory.create_checkin(user, variant, audience="private")

    assert (await get_statistics(client, user))["checkinCount"] == 1


async def test_reviews_and_other_users_do_not_count(client, factory, user, other_user, variant):
    await factory.create_review(user, variant)
    await factory.create_checkin(other_user, variant)

    statistics = await get_statistics(client, user)

    assert (statistics["checkinCount"], statistics["longestStreak"]) == (0, 0)
    assert statistics["topVariants"] == statistics["countries"] == []


@pytest.mark.parametrize("today", ["yesterday", "0001-01-01"])
async def test_statistics_return_422_for_an_invalid_date(client, user, today):
    response = await client.get("/me/statistics", params={"today": today}, headers=user.headers)

    assert response.status_code == 422


async def test_statistics_return_401_for_a_guest(client):
    assert (await client.get("/me/statistics", params={"today": "2027-03-10"})).status_code == 401
