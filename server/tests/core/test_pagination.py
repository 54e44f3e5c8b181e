from base64 import urlsafe_b64encode
from uuid import UUID

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from tests.factories import get_item_values


@pytest.fixture
async def simultaneous_post_ids(factory, user, variant):
    return [(await factory.create_checkin(user, variant))["id"] for _ in range(7)]


@given(limit=st.integers(1, 8))
@settings(suppress_health_check=[HealthCheck.function_scoped_fixture])
async def test_items_with_equal_timestamps_each_appear_once(
    client, user, simultaneous_post_ids, limit
):
    post_ids = []
    cursor = ""
    while cursor is not None:
        response = await client.get(
            "/feed", params={"limit": limit, "cursor": cursor}, headers=user.headers
        )
        post_ids += get_item_values(response)
        cursor = response.json()["nextCursor"]

    assert sorted(post_ids) == sorted(simultaneous_post_ids)


@pytest.mark.parametrize(
    "cursor",
    [
        "not base64",
        "ñ",
        "W10=",
        urlsafe_b64encode(f'["0001-01-01T00:00:00+14:00", "{UUID(int=1)}"]'.encode()).decode(),
    ],
)
async def test_malformed_cursor_returns_422(client, user, cursor):
    response = await client.get("/feed", params={"cursor": cursor}, headers=user.headers)

    assert (response.status_code, response.json()["fields"]) == (422, ["cursor"])
