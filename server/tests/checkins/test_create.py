import asyncio
from uuid import uuid4

import pytest


async def test_repeated_id_returns_first_result(factory, user, variant):
    checkin_id = str(uuid4())
    first_response = await factory.post_checkin(user, variant, id=checkin_id, note="First")

    second_response = await factory.post_checkin(user, variant, id=checkin_id, note="Second")

    assert second_response.json() == first_response.json()


async def test_concurrent_requests_with_one_id_all_succeed(factory, user, variant):
    checkin_id = str(uuid4())

    responses = await asyncio.gather(
        *(factory.post_checkin(user, variant, id=checkin_id) for _ in range(3))
    )

    assert [response.status_code for response in responses] == [201, 201, 201]


async def test_id_of_another_user_returns_409(factory, user, other_user, variant):
    checkin = await factory.create_checkin(user, variant)

    response = await factory.post_checkin(other_user, variant, id=checkin["id"])

    assert (response.status_code, response.json()["code"]) == (409, "checkin_id_taken")


async def test_local_date_uses_utc_offset_of_consumed_at(factory, user, variant):
    checkin = await factory.create_checkin(user, variant, consumedAt="2027-03-09T23:30:00-03:00")

    assert checkin["localDate"] == "2027-03-09"


async def test_future_time_is_clamped_to_now(factory, user, variant):
    checkin = await factory.create_checkin(user, variant, consumedAt="2030-01-01T00:00:00+01:00")

    assert checkin["consumedAt"] == "2027-03-10T15:00:00Z"


async def test_time_older_than_30_days_returns_422(factory, user, variant):
    response = await factory.post_checkin(user, variant, consumedAt="2027-02-08T14:59:00Z")

    assert (response.status_code, response.json()["code"]) == (422, "checkin_too_old")


@pytest.mark.parametrize(
    ("field", "value"),
    [("note", "a" * 281), ("audience", "everyone"), ("consumedAt", "2027-03-10T12:00:00")],
    ids=["long_note", "unknown_audience", "missing_utc_offset"],
)
async def test_checkin_names_invalid_field(factory, user, variant, field, value):
    response = await factory.post_checkin(user, variant, **{field: value})

    assert (response.status_code, response.json()["fields"]) == (422, [field])
