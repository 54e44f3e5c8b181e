import pytest

from mateada.stores.models import Store
from tests.stores.factories import MONDAY_HOURS, STORE_BODY, create_store, get_store


@pytest.fixture
async def store(factory, user):
    return await create_store(factory, user)


async def rename_store(client, store, user):
    body = STORE_BODY | {"name": "Casa Azul"}
    return await client.put(f"/stores/{store['id']}", json=body, headers=user.headers)


async def put_hours(client, store, user):
    body = {"hours": MONDAY_HOURS}
    return await client.put(f"/stores/{store['id']}/hours", json=body, headers=user.headers)


async def test_author_edits_pending_store(client, store, user):
    assert (await rename_store(client, store, user)).json()["name"] == "Casa Azul"


async def test_other_user_cannot_edit_pending_store(client, store, other_user):
    assert (await rename_store(client, store, other_user)).status_code == 403


async def test_author_cannot_edit_active_store(client, factory, store, user):
    await factory.update_row(Store, store["id"], status="active")

    assert (await rename_store(client, store, user)).json()["code"] == "store_not_editable"


async def test_moderator_edits_active_store(client, factory, store, moderator):
    await factory.update_row(Store, store["id"], status="active")

    edited_store = (await rename_store(client, store, moderator)).json()

    assert (edited_store["name"], edited_store["status"]) == ("Casa Azul", "active")


async def test_anyone_adds_hours_to_store_without_hours(client, store, other_user):
    response = await put_hours(client, store, other_user)

    assert response.json()["hours"]["mon"] == [{"open": "09:00", "close": "18:00"}]


async def test_other_user_cannot_replace_hours(client, factory, other_user):
    store = await create_store(factory, hours=MONDAY_HOURS)

    assert (await put_hours(client, store, other_user)).status_code == 403


async def test_hidden_store_has_status_hidden_for_its_author(factory, store, user):
    await factory.update_row(Store, store["id"], hidden=True)

    assert (await get_store(factory, store, user))["status"] == "hidden"


async def test_hidden_store_returns_404_for_other_user(client, factory, store, other_user):
    await factory.update_row(Store, store["id"], hidden=True)

    response = await client.get(f"/stores/{store['id']}", headers=other_user.headers)

    assert response.status_code == 404


async def test_guest_cannot_edit_store_without_author(factory, store):
    await factory.update_row(Store, store["id"], created_by=None)

    assert (await get_store(factory, store))["canEdit"] is False
