from datetime import timedelta
from uuid import uuid4

import pytest

from mateada.rondas.models import Ronda
from tests.factories import get_item_values
from tests.rondas.factories import create_ronda, post_ronda


async def test_creator_is_owner_and_only_member(factory, owner):
    ronda = await create_ronda(factory, owner)

    assert (ronda["role"], ronda["memberCount"]) == ("owner", 1)
    assert [user["displayName"] for user in ronda["memberPreview"]] == ["Olivia"]


async def test_retry_with_same_idempotency_key_returns_first_ronda(factory, owner):
    key = str(uuid4())
    ronda = await create_ronda(factory, owner, idempotencyKey=key)

    retried_ronda = await create_ronda(factory, owner, idempotencyKey=key)

    assert (retried_ronda["id"], retried_ronda["memberCount"]) == (ronda["id"], 1)


async def test_edited_request_with_same_idempotency_key_keeps_its_values(factory, owner):
    key = str(uuid4())
    await create_ronda(factory, owner, idempotencyKey=key)

    ronda = await create_ronda(factory, owner, idempotencyKey=key, name="Oficina")

    assert ronda["name"] == "Oficina"


async def test_only_first_ronda_earns_circle_founder(factory, owner):
    first_ronda = await create_ronda(factory, owner)
    second_ronda = await create_ronda(factory, owner)

    assert [badge["code"] for badge in first_ronda["earnedBadges"]] == ["circle_founder"]
    assert second_ronda["earnedBadges"] == []


@pytest.mark.parametrize(
    ("field", "value"),
    [("name", " ab "), ("name", "a" * 41), ("description", "a" * 301), ("topic", "sports")],
)
async def test_create_ronda_rejects_invalid_field(factory, owner, field, value):
    response = await post_ronda(factory, owner, **{field: value})

    assert (response.status_code, response.json()["fields"]) == (422, [field])


async def test_update_keeps_omitted_fields(client, owner, ronda_path):
    response = await client.patch(ronda_path, json={"topic": "local"}, headers=owner.headers)

    assert (response.json()["topic"], response.json()["name"]) == ("local", "Amargos del Sur")


async def test_joined_rondas_start_with_most_recently_joined(client, factory, clock, member, ronda):
    clock.advance_time(timedelta(minutes=1))
    await create_ronda(factory, member, name="Oficina")

    response = await client.get("/me/rondas", headers=member.headers)

    assert get_item_values(response, "name") == ["Oficina", "Amargos del Sur"]


async def test_discovery_lists_only_public_unhidden_rondas(
    client, factory, owner, ronda, public_ronda
):
    hidden_ronda = await create_ronda(factory, owner, visibility="public")
    await factory.update_row(Ronda, hidden_ronda["id"], hidden=True)

    assert get_item_values(await client.get("/rondas")) == [public_ronda["id"]]


async def test_discovery_pages_largest_first(client, factory, owner, member, public_ronda):
    await create_ronda(factory, owner, members=[member], name="Tereré", visibility="public")

    first_page = await client.get("/rondas", params={"limit": 1})
    second_page = await client.get("/rondas", params={"cursor": first_page.json()["nextCursor"]})

    assert get_item_values(first_page, "name") == ["Tereré"]
    assert get_item_values(second_page, "name") == ["First Gourd"]


@pytest.mark.parametrize(
    ("parameters", "expected_names"),
    [
        ({"query": "  TERERE "}, ["Tereré"]),
        ({"query": "herbs"}, ["Tereré"]),
        ({"query": "%"}, []),
        ({"topic": "local"}, ["Tereré"]),
        ({"excludeJoined": True}, ["First Gourd"]),
    ],
)
async def test_discovery_applies_filter(
    client, factory, user, public_ronda, parameters, expected_names
):
    await create_ronda(
        factory, user, name="Tereré", description="Ice, herbs.", topic="local", visibility="public"
    )

    response = await client.get("/rondas", params=parameters, headers=user.headers)

    assert get_item_values(response, "name") == expected_names
