import asyncio
from datetime import timedelta

import pytest

from mateada.rondas.service import leave_all_rondas
from tests.factories import get_item_values
from tests.rondas.factories import post_invite_code

UNKNOWN_ID = "00000000-0000-0000-0000-000000000000"


@pytest.mark.parametrize(
    ("method", "path_suffix", "body"),
    [
        ("PATCH", "", {"name": "Renamed"}),
        ("DELETE", "", None),
        ("PUT", "/owner", {"userId": UNKNOWN_ID}),
        ("DELETE", f"/members/{UNKNOWN_ID}", None),
        ("DELETE", f"/posts/{UNKNOWN_ID}", None),
        ("GET", "/bans", None),
        ("DELETE", f"/bans/{UNKNOWN_ID}", None),
        ("GET", "/invite", None),
        ("POST", "/invite", None),
        ("POST", "/invite/emails", {"email": "ana@example.com"}),
    ],
)
async def test_owner_route_returns_403_to_member(
    client, member, ronda_path, method, path_suffix, body
):
    response = await client.request(
        method, ronda_path + path_suffix, json=body, headers=member.headers
    )

    assert (response.status_code, response.json()["code"]) == (403, "not_ronda_owner")


@pytest.mark.parametrize("path_suffix", ["/membership", "/members/{owner_id}"])
async def test_owner_cannot_leave(client, owner, ronda_path, path_suffix):
    path = ronda_path + path_suffix.format(owner_id=owner.id)

    response = await client.delete(path, headers=owner.headers)

    assert (response.status_code, response.json()["code"]) == (409, "owner_cannot_leave")


async def test_previous_owner_can_leave_after_transfer(client, owner, member, ronda_path):
    await client.put(f"{ronda_path}/owner", json={"userId": str(member.id)}, headers=owner.headers)

    await client.delete(f"{ronda_path}/membership", headers=owner.headers)

    ronda = (await client.get(ronda_path, headers=member.headers)).json()
    assert (ronda["role"], ronda["memberCount"]) == ("owner", 1)


async def test_transfer_to_non_member_returns_404(client, owner, user, ronda_path):
    response = await client.put(
        f"{ronda_path}/owner", json={"userId": str(user.id)}, headers=owner.headers
    )

    assert (response.status_code, response.json()["code"]) == (404, "ronda_member_not_found")


async def test_transfer_concurrent_with_leave_keeps_an_owner(client, owner, member, ronda_path):
    await asyncio.gather(
        client.put(f"{ronda_path}/owner", json={"userId": str(member.id)}, headers=owner.headers),
        client.delete(f"{ronda_path}/membership", headers=member.headers),
    )

    response = await client.get(f"{ronda_path}/members", headers=owner.headers)
    assert get_item_values(response, "role").count("owner") == 1


async def test_leave_all_rondas_passes_ronda_to_longest_standing_member(
    client, factory, session_factory, clock, owner, member, user, ronda, ronda_path
):
    clock.advance_time(timedelta(days=1))
    await post_invite_code(factory, user, ronda["inviteCode"])

    async with session_factory.begin() as db_session:
        await leave_all_rondas(db_session, user_id=owner.id)

    ronda = (await client.get(ronda_path, headers=member.headers)).json()
    assert (ronda["role"], ronda["memberCount"]) == ("owner", 2)


async def test_leave_all_rondas_deletes_empty_ronda(
    client, session_factory, owner, public_ronda_path
):
    async with session_factory.begin() as db_session:
        await leave_all_rondas(db_session, user_id=owner.id)

    assert (await client.get(public_ronda_path)).status_code == 404
