"""Who sees a check-in that is shared to a Ronda, on every route that could reveal it."""

from datetime import timedelta

import pytest

from mateada.rondas.models import PostShare, Ronda
from tests.factories import get_item_values
from tests.rondas.factories import (
    NON_MEMBER_RELATIONSHIPS,
    create_non_member,
    create_ronda,
    post_invite_code,
    share_checkin,
)

ALL_ROUTES = {"detail", "feed", "ronda_posts", "history", "calendar", "profile_totals"}


@pytest.fixture
async def post(factory, owner, variant, ronda):
    return await share_checkin(factory, owner, variant, ronda)


@pytest.fixture
def list_revealing_routes(client, owner, ronda_path, post):
    async def list_routes(viewer):
        async def get_body(path):
            return (await client.get(path, headers=viewer.headers if viewer else {})).json()

        user_path = f"/users/{owner.id}"
        contents = {
            "detail": (await get_body(f"/posts/{post['id']}")).get("id"),
            "feed": (await get_body("/feed")).get("items"),
            "ronda_posts": (await get_body(f"{ronda_path}/posts")).get("items"),
            "history": (await get_body(f"{user_path}/checkins")).get("items"),
            "calendar": (await get_body(f"{user_path}/calendar?today=2027-03-10")).get("days"),
            "profile_totals": (await get_body(user_path)).get("checkinCount"),
        }
        return {route for route, content in contents.items() if content}

    return list_routes


async def test_member_sees_checkin_on_every_route(list_revealing_routes, member):
    assert await list_revealing_routes(member) == ALL_ROUTES


@pytest.mark.parametrize("relationship", NON_MEMBER_RELATIONSHIPS)
async def test_non_member_sees_checkin_on_no_route(
    factory, list_revealing_routes, owner, ronda, relationship
):
    viewer = await create_non_member(factory, relationship, ronda=ronda, owner=owner)

    assert await list_revealing_routes(viewer) == set()


async def test_guest_sees_checkin_on_no_route(list_revealing_routes):
    assert await list_revealing_routes(None) == set()


async def test_block_holds_inside_ronda(factory, list_revealing_routes, owner, member):
    await factory.create_block(owner, member)

    assert await list_revealing_routes(member) == set()


async def test_hidden_ronda_hides_its_checkins(factory, list_revealing_routes, member, ronda):
    await factory.update_row(Ronda, ronda["id"], hidden=True)

    assert await list_revealing_routes(member) == set()


async def test_joining_by_code_reveals_earlier_checkin(factory, list_revealing_routes, user, ronda):
    await post_invite_code(factory, user, ronda["inviteCode"])

    assert await list_revealing_routes(user) == ALL_ROUTES


@pytest.mark.parametrize("path_suffix", ["", "/posts/{id}"], ids=["ronda", "share"])
async def test_deletion_leaves_checkin_to_its_author_alone(
    client, factory, list_revealing_routes, owner, member, ronda_path, post, path_suffix
):
    await factory.create_follow(member, owner)

    await client.delete(ronda_path + path_suffix.format(**post), headers=owner.headers)

    assert await list_revealing_routes(owner) == ALL_ROUTES - {"ronda_posts"}
    assert await list_revealing_routes(member) == set()


class TestRondaMadePublic:
    @pytest.fixture(autouse=True)
    async def join_without_code(self, client, clock, owner, user, ronda_path, post):
        clock.advance_time(timedelta(minutes=1))
        await client.patch(ronda_path, json={"visibility": "public"}, headers=owner.headers)
        (await client.post(f"{ronda_path}/membership", headers=user.headers)).raise_for_status()

    async def test_hides_earlier_checkin_from_new_member(self, list_revealing_routes, user):
        assert await list_revealing_routes(user) == set()

    async def test_shows_later_checkin(self, client, factory, owner, user, variant, ronda):
        later_post = await share_checkin(factory, owner, variant, ronda)

        response = await client.get("/feed", headers=user.headers)

        assert get_item_values(response) == [later_post["id"]]

    async def test_other_ronda_does_not_reveal_earlier_share(
        self, client, factory, session_factory, clock, owner, user, ronda_path, post
    ):
        other_ronda = await create_ronda(factory, owner, members=[user])
        share = PostShare(
            post_id=post["id"], ronda_id=other_ronda["id"], created_at=clock.get_time()
        )
        async with session_factory.begin() as db_session:
            db_session.add(share)

        response = await client.get(f"{ronda_path}/posts", headers=user.headers)

        assert get_item_values(response) == []

    async def test_code_reveals_earlier_checkin(self, factory, list_revealing_routes, user, ronda):
        await post_invite_code(factory, user, ronda["inviteCode"])

        assert await list_revealing_routes(user) == ALL_ROUTES


@pytest.mark.parametrize("path_suffix", ["", "/members", "/posts", "/invite", "/bans"])
async def test_invite_ronda_returns_404_to_non_member(client, user, ronda_path, path_suffix):
    response = await client.get(ronda_path + path_suffix, headers=user.headers)

    assert (response.status_code, response.json()["code"]) == (404, "ronda_not_found")


@pytest.mark.parametrize("path_suffix", ["/members", "/posts"])
async def test_public_ronda_content_returns_404_to_non_member(
    client, user, public_ronda_path, path_suffix
):
    response = await client.get(public_ronda_path + path_suffix, headers=user.headers)

    assert response.status_code == 404


async def test_public_ronda_names_no_member_to_guest(client, factory, owner, member):
    ronda = await create_ronda(factory, owner, members=[member], visibility="public")

    body = (await client.get(f"/rondas/{ronda['id']}")).json()

    assert body["memberCount"] == 2
    assert (body["ownerId"], body["inviteCode"], body["memberPreview"]) == (None, None, [])
