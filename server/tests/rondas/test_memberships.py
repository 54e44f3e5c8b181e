import asyncio

import pytest

from mateada.rondas.models import Ronda
from mateada.users.models import User
from tests.factories import get_item_values
from tests.rondas.factories import create_ronda, post_invite_code


async def test_concurrent_joins_and_leaves_keep_member_count_exact(client, factory, owner):
    leaving_users = [await factory.create_user() for _ in range(4)]
    joining_users = [await factory.create_user() for _ in range(6)]
    ronda = await create_ronda(factory, owner, members=leaving_users, visibility="public")
    path = f"/rondas/{ronda['id']}"

    responses = await asyncio.gather(
        *(client.post(f"{path}/membership", headers=user.headers) for user in joining_users),
        *(client.delete(f"{path}/membership", headers=user.headers) for user in leaving_users * 2),
        *(post_invite_code(factory, user, ronda["inviteCode"]) for user in joining_users),
    )

    assert {response.status_code for response in responses} == {200, 204}
    assert (await client.get(path)).json()["memberCount"] == 7
    assert len(get_item_values(await client.get(f"{path}/members", headers=owner.headers))) == 7


async def test_member_count_omits_deleted_account(
    client, factory, clock, owner, member, ronda_path
):
    await factory.update_row(User, member.id, deleted_at=clock.get_time())

    response = await client.get(ronda_path, headers=owner.headers)

    assert response.json()["memberCount"] == 1


async def test_invite_ronda_cannot_be_joined_without_code(client, user, ronda_path):
    response = await client.post(f"{ronda_path}/membership", headers=user.headers)

    assert response.status_code == 404


async def test_moderator_cannot_join_hidden_ronda(client, factory, moderator, ronda, ronda_path):
    await factory.update_row(Ronda, ronda["id"], hidden=True)

    response = await client.post(f"{ronda_path}/membership", headers=moderator.headers)

    assert response.status_code == 404


async def test_join_returns_409_at_50_rondas(factory, user, ronda):
    for _ in range(50):
        await create_ronda(factory, user)

    response = await post_invite_code(factory, user, ronda["inviteCode"])

    assert (response.status_code, response.json()["code"]) == (409, "ronda_limit")


async def test_members_are_listed_by_name_with_role(client, member, ronda_path):
    response = await client.get(f"{ronda_path}/members", headers=member.headers)

    assert get_item_values(response, "displayName") == ["Martín", "Olivia"]
    assert get_item_values(response, "role") == ["member", "owner"]


async def test_member_search_ignores_case_and_accents(client, owner, ronda_path):
    response = await client.get(f"{ronda_path}/members?query=MARTIN", headers=owner.headers)

    assert get_item_values(response, "displayName") == ["Martín"]


async def test_block_hides_member_from_everyone_but_owner(
    client, factory, owner, member, ronda_path
):
    await factory.create_block(member, owner)

    owner_response = await client.get(f"{ronda_path}/members", headers=owner.headers)
    member_response = await client.get(f"{ronda_path}/members", headers=member.headers)

    assert get_item_values(owner_response, "displayName") == ["Martín", "Olivia"]
    assert get_item_values(member_response, "displayName") == ["Martín"]


class TestRemovedMember:
    @pytest.fixture(autouse=True)
    async def remove_member(self, client, owner, member, public_ronda_path):
        await client.post(f"{public_ronda_path}/membership", headers=member.headers)
        await client.delete(f"{public_ronda_path}/members/{member.id}", headers=owner.headers)

    async def test_cannot_rejoin(self, client, member, public_ronda_path):
        response = await client.post(f"{public_ronda_path}/membership", headers=member.headers)

        assert (response.status_code, response.json()["code"]) == (403, "removed_from_ronda")

    async def test_cannot_rejoin_by_code(self, factory, member, public_ronda):
        response = await post_invite_code(factory, member, public_ronda["inviteCode"])

        assert (response.status_code, response.json()["code"]) == (403, "removed_from_ronda")

    async def test_is_listed_for_owner(self, client, owner, public_ronda_path):
        response = await client.get(f"{public_ronda_path}/bans", headers=owner.headers)

        assert get_item_values(response, "displayName") == ["Martín"]

    async def test_can_rejoin_once_allowed(self, client, owner, member, public_ronda_path):
        await client.delete(f"{public_ronda_path}/bans/{member.id}", headers=owner.headers)

        response = await client.post(f"{public_ronda_path}/membership", headers=member.headers)

        assert (response.json()["role"], response.json()["memberCount"]) == ("member", 2)
