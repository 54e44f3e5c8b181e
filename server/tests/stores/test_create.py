import asyncio
from datetime import timedelta
from uuid import uuid4

import pytest

from tests.stores.factories import STORE_BODY, WITHOUT_PIN, create_store, post_store


async def test_new_store_is_pending_at_its_pin(factory):
    store = await create_store(factory)

    assert (store["status"], store["lat"], store["isApproximate"]) == ("pending", 41.403, False)


async def test_store_without_pin_is_approximate_at_city_center(factory):
    store = await create_store(factory, **WITHOUT_PIN)

    assert (store["lat"], store["lng"], store["isApproximate"]) == (41.389, 2.159, True)


async def test_city_in_address_takes_precedence_over_nearest_district(factory):
    assert (await create_store(factory))["cityName"] == "Barcelona"


async def test_pin_far_from_city_in_address_takes_nearest_city(factory):
    store = await create_store(factory, lat=-34.9, lng=-56.2)

    assert (store["cityName"], store["timeZone"]) == ("Montevideo", "America/Montevideo")


async def test_address_without_known_city_asks_for_city(factory):
    error = (await post_store(factory, address="Verdi 48", **WITHOUT_PIN)).json()

    assert (error["code"], error["fields"]) == ("city_not_found", ["address"])


async def test_online_store_has_website_and_no_position(factory):
    store = await create_store(factory, type="online", website=" Example.com ")

    assert (store["website"], store["lat"], store["address"]) == (
        "https://example.com/",
        None,
        None,
    )


async def test_week_without_intervals_is_stored_as_unknown(factory):
    assert (await create_store(factory, hours={"mon": []}))["hours"] is None


async def test_hours_keep_split_shifts_and_closing_after_midnight(factory):
    intervals = [{"open": "12:00", "close": "15:30"}, {"open": "20:00", "close": "01:00"}]

    store = await create_store(factory, hours={"fri": intervals})

    assert (store["hours"]["fri"], store["hours"]["sat"]) == (intervals, [])


@pytest.mark.parametrize(
    ("overrides", "field"),
    [
        ({"name": "  "}, "name"),
        ({"lat": 90.1}, "lat"),
        ({"lng": -181}, "lng"),
        ({"lng": None}, "lng"),
        ({"address": " "}, "address"),
        ({"type": "online"}, "website"),
        ({"website": "javascript:alert(1)"}, "website"),
        ({"website": "ftp://example.com"}, "website"),
        ({"website": "shop@example.com"}, "website"),
        ({"website": "yerba"}, "website"),
        ({"hours": {"monday": []}}, "hours.monday"),
        ({"hours": {"mon": [{"open": "24:00", "close": "24:00"}]}}, "hours.mon.0.open"),
        ({"hours": {"mon": [{"open": "09:00", "close": "9pm"}]}}, "hours.mon.0.close"),
    ],
)
async def test_invalid_input_returns_422_naming_field(factory, overrides, field):
    response = await post_store(factory, **overrides)

    assert (response.status_code, response.json()["fields"]) == (422, [field])


async def test_guest_cannot_add_store(client):
    assert (await client.post("/stores", json=STORE_BODY)).status_code == 401


async def test_limit_of_five_stores_holds_under_concurrent_requests(factory, user):
    responses = await asyncio.gather(*(post_store(factory, user) for _ in range(7)))

    assert sorted(response.status_code for response in responses) == [201] * 5 + [429] * 2


@pytest.mark.parametrize(("hours", "expected"), [(23, 429), (24, 201)])
async def test_limit_ends_after_24_hours(factory, user, clock, hours, expected):
    for _ in range(5):
        await create_store(factory, user)
    clock.advance_time(timedelta(hours=hours))

    assert (await post_store(factory, user)).status_code == expected


async def test_checkin_names_its_store(factory, user, variant):
    store = await create_store(factory)

    checkin = await factory.create_checkin(user, variant, storeId=store["id"])

    assert checkin["store"] == {"id": store["id"], "name": "Casa Verde"}


async def test_concurrent_retries_create_one_store(factory):
    user, key = await factory.create_user(), str(uuid4())

    stores = await asyncio.gather(
        *(create_store(factory, user, idempotencyKey=key) for _ in range(3))
    )

    assert len({store["id"] for store in stores}) == 1


async def test_retry_of_fifth_store_is_not_rate_limited(factory):
    user, key = await factory.create_user(), str(uuid4())
    for _ in range(4):
        await create_store(factory, user)
    store = await create_store(factory, user, idempotencyKey=key)

    assert await create_store(factory, user, idempotencyKey=key) == store


async def test_idempotency_key_of_another_user_creates_new_store(factory):
    key = str(uuid4())
    store = await create_store(factory, idempotencyKey=key)

    assert (await create_store(factory, idempotencyKey=key))["id"] != store["id"]
