"""Checks each kind of viewer on each path that exposes a post."""

from types import SimpleNamespace

import pytest

from tests.blocks.factories import post_block
from tests.comments.factories import create_comment, post_comment
from tests.media.factories import create_media
from tests.reactions.factories import post_reaction
from tests.rondas.factories import create_ronda, post_invite_code

GUEST = SimpleNamespace(headers={})

AUDIENCES = {
    "review": {"author", "follower", "member", "stranger", "guest"},
    "followers": {"author", "follower"},
    "rondas": {"author", "member"},
    "private": {"author"},
}
POST_KINDS = list(AUDIENCES)
CHECKIN_KINDS = ["followers", "rondas", "private"]

# The path, a text that its response has only with the post, and the kinds of post that it holds.
READ_PATHS = [
    ("/posts/{post_id}", "{post_id}", POST_KINDS),
    ("/posts/{post_id}/comments", "Salud!", POST_KINDS),
    ("/posts/{post_id}/reactions", "love", POST_KINDS),
    ("/media/{media_id}", "", POST_KINDS),
    ("/users/{author_id}", '"variantCount":1', POST_KINDS),
    ("/users/{author_id}/reviews", "{post_id}", ["review"]),
    ("/variants/{variant_id}/reviews", "{post_id}", ["review"]),
    ("/users/{author_id}/checkins", "{post_id}", CHECKIN_KINDS),
    ("/users/{author_id}/checkins?date=2027-03-10", "{post_id}", CHECKIN_KINDS),
    ("/users/{author_id}/calendar?today=2027-03-10", "2027-03-10", CHECKIN_KINDS),
    ("/rondas/{ronda_id}/posts", "{post_id}", ["rondas"]),
    ("/feed", "{post_id}", CHECKIN_KINDS),
]
READ_CASES = [
    *(
        pytest.param(path, marker, post_kind, AUDIENCES[post_kind], id=f"{post_kind} {path}")
        for path, marker, post_kinds in READ_PATHS
        for post_kind in post_kinds
    ),
    # A review is public, but reaches only the feeds of its author's followers.
    pytest.param("/feed", "{post_id}", "review", AUDIENCES["followers"], id="review /feed"),
]


@pytest.fixture
async def ronda(factory, user):
    return await create_ronda(factory, user)


@pytest.fixture
async def viewers(client, factory, user, ronda):
    """The blocked user and the blocker followed the author and joined the Ronda beforehand."""
    names = ["follower", "member", "stranger", "blocked", "blocker"]
    viewers = {name: await factory.create_user() for name in names}
    for name in ("follower", "blocked", "blocker"):
        await factory.create_follow(viewers[name], user)
    for name in ("member", "blocked", "blocker"):
        (await post_invite_code(factory, viewers[name], ronda["inviteCode"])).raise_for_status()
    # Being followed by the author grants nothing.
    await factory.create_follow(user, viewers["stranger"])
    await post_block(client, user, viewers["blocked"])
    await post_block(client, viewers["blocker"], user)
    return viewers | {"author": user, "guest": GUEST}


@pytest.fixture
async def post(client, factory, user, variant, ronda, post_kind):
    media_id = (await create_media(client, user))["id"]
    if post_kind == "review":
        return await factory.create_review(user, variant, mediaId=media_id)
    ronda_ids = [ronda["id"]] if post_kind == "rondas" else []
    return await factory.create_checkin(
        user, variant, audience=post_kind, rondaIds=ronda_ids, mediaId=media_id
    )


@pytest.mark.parametrize(("path", "marker", "post_kind", "expected_viewers"), READ_CASES)
async def test_path_exposes_post_only_to_its_audience(
    client, viewers, ronda, post, path, marker, expected_viewers
):
    await post_reaction(client, viewers["author"], post, "love")
    await create_comment(client, viewers["author"], post, "Salud!")
    ids = {
        "post_id": post["id"],
        "author_id": post["author"]["id"],
        "media_id": post["mediaId"],
        "ronda_id": ronda["id"],
        "variant_id": post["variant"]["id"],
    }

    responses = {
        name: await client.get(path.format(**ids), headers=viewer.headers)
        for name, viewer in viewers.items()
    }

    assert {response.status_code for response in responses.values()} <= {200, 401, 404}
    assert {
        name
        for name, response in responses.items()
        if response.is_success and marker.format(**ids) in response.text
    } == expected_viewers


@pytest.mark.parametrize("send_request", [post_reaction, post_comment])
@pytest.mark.parametrize(("post_kind", "expected_viewers"), AUDIENCES.items())
async def test_write_returns_404_outside_audience(
    client, viewers, post, send_request, expected_viewers
):
    responses = {name: await send_request(client, viewer, post) for name, viewer in viewers.items()}

    error_statuses = {
        name: response.status_code for name, response in responses.items() if response.is_error
    }
    assert error_statuses == dict.fromkeys(viewers.keys() - expected_viewers, 404) | {"guest": 401}
