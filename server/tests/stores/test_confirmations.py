import asyncio
from datetime import timedelta

import pytest

from mateada.stores.models import Store
from mateada.users.models import User
from tests.stores.factories import create_store, get_store, post_confirmation


@pytest.mark.parametrize(("user_count", "expected"), [(2, "pending"), (3, "active")])
async def test_three_concurrent_confirmations_activate_store(factory, user_count, expected):
    store = await create_store(factory)

    await asyncio.gather(*(post_confirmation(factory, store) for _ in range(user_count)))

    assert (await get_store(factory, store))["status"] == expected


async def test_repeated_confirmation_counts_once(factory, user):
    store = await create_store(factory)
    await post_confirmation(factory, store, user)

    response = await post_confirmation(factory, store, user)

    assert response.json()["missingConfirmationCount"] == 2


async def test_confirmation_of_deleted_account_does_not_count(factory, user, clock):
    store = await create_store(factory)
    await post_confirmation(factory, store, user)

    await factory.update_row(User, user.id, deleted_at=clock.get_time())

    assert (await get_store(factory, store))["missingConfirmationCount"] == 3


async def test_author_confirmation_updates_date_without_counting(factory, user, clock):
    store = await create_store(factory, user)
    clock.advance_time(timedelta(days=2))

    store = (await post_confirmation(factory, store, user)).json()

    assert store["missingConfirmationCount"] == 3
    assert store["lastConfirmedAt"] == store["viewerConfirmedAt"] == "2027-03-12T15:00:00Z"


async def test_closed_store_cannot_be_confirmed(factory):
    store = await create_store(factory)
    await factory.update_row(Store, store["id"], status="closed")

    assert (await post_confirmation(factory, store)).json()["code"] == "store_closed"
