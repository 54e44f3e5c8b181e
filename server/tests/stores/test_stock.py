from datetime import timedelta
from uuid import uuid4

import pytest

from tests.stores.factories import create_store, post_store


@pytest.fixture
async def store(factory, variant):
    return await create_store(factory, variantIds=[str(variant.id)])


async def confirm_stock(client, store, variant, user):
    body = {"variantId": str(variant.id)}
    response = await client.post(f"/stores/{store['id']}/brands", json=body, headers=user.headers)
    return response.raise_for_status().json()["brands"]


async def report_absence(client, store, variant, user):
    path = f"/stores/{store['id']}/brands/{variant.id}/absences"
    return (await client.post(path, headers=user.headers)).raise_for_status().json()["brands"]


async def test_suggested_variant_joins_stock(client, factory, variant, user):
    brands = await confirm_stock(client, await create_store(factory), variant, user)

    assert [row["variant"]["name"] for row in brands] == ["Tradicional"]


async def test_repeated_variant_id_gives_one_stock_row(factory, variant):
    store = await create_store(factory, variantIds=[str(variant.id)] * 2)

    assert len(store["brands"]) == 1


async def test_unknown_variant_is_refused(factory):
    response = await post_store(factory, variantIds=[str(uuid4())])

    assert response.json()["code"] == "variant_not_found"


async def test_confirmation_renews_date(client, store, variant, user, clock):
    clock.advance_time(timedelta(days=1))

    brands = await confirm_stock(client, store, variant, user)

    assert [row["confirmedAt"] for row in brands] == ["2027-03-11T15:00:00Z"]


async def test_absences_from_two_users_remove_variant(client, store, variant, user, other_user):
    await report_absence(client, store, variant, user)

    assert await report_absence(client, store, variant, other_user) == []


async def test_repeated_absence_counts_once(client, store, variant, user):
    await report_absence(client, store, variant, user)

    assert len(await report_absence(client, store, variant, user)) == 1


async def test_confirmation_discards_earlier_absences(client, store, variant, user, other_user):
    await report_absence(client, store, variant, user)
    await confirm_stock(client, store, variant, other_user)

    assert len(await report_absence(client, store, variant, other_user)) == 1
