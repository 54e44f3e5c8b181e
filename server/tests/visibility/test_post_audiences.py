"""Checks each kind of viewer on each path that exposes a post."""

from types import SimpleNamespace

import pytest

from tests.blocks.factories import post_block
from tests.comments.factories import create_comment, post_comment
from tests.reactions.factories import post_reaction

GUEST = SimpleNamespace(headers={})

NOBODY = set()
AUTHOR = {"author"}
FOLLOWERS = {"author", "follower"}
SIGNED_IN = {"author", "follower", "stranger"}
PUBLIC = {"author", "follower", "stranger", "guest"}

POST_KINDS = ("review", "followers", "private")
# The path, a text that its response has only with the post, and the viewers for each post kind.
READ_PATHS = [
    ("/feed", "{post_id}", FOLLOWERS, FOLLOWERS, AUTHOR),
    ("/posts/{post_id}", "{post_id}", PUBLIC, FOLLOWERS, AUTHOR),
    ("/posts/{post_id}/comments", "Salud!", PUBLIC, FOLLOWERS, AUTHOR),
    ("/posts/{post_id}/reactions", "love", PUBLIC, FOLLOWERS, AUTHOR),
    ("/users/{author_id}", '"variantCount":1', PUBLIC, FOLLOWERS, AUTHOR),
    ("/users/{author_id}/reviews", "{post_id}", PUBLIC, NOBODY, NOBODY),
    ("/variants/{variant_id}/reviews", "{post_id}", PUBLIC, NOBODY, NOBODY),
    ("/users/{author_id}/checkins", "{post_id}", NOBODY, FOLLOWERS, AUTHOR),
    ("/users/{author_id}/checkins?date=2027-03-10", "{post_id}", NOBODY, FOLLOWERS, AUTHOR),
    ("/users/{author_id}/calendar?today=2027-03-10", "2027-03-10", NOBODY, FOLLOWERS, AUTHOR),
]
READ_CASES = [
    pytest.param(path, marker, post_kind, expected_viewers, id=f"{post_kind} {path}")
    for path, marker, *viewer_sets in READ_PATHS
    for post_kind, expected_viewers in zip(POST_KINDS, viewer_sets, strict=True)
]


@pytest.fixture
async def viewers(client, factory, user):
    """The blocked user and the blocker both followed the author before the block."""
    follower, stranger, blocked, blocker = [await factory.create_user() for _ in range(4)]
    for viewer in (follower, blocked, blocker):
        await factory.create_follow(viewer, user)
    # Being followed by the author grants nothing.
    await factory.create_follow(user, stranger)
    await post_block(client, user, blocked)
    await post_block(client, blocker, user)
    return {
        "author": user,
        "follower": follower,
        "stranger": stranger,
        "guest": GUEST,
        "blocked": blocked,
        "blocker": blocker,
    }


@pytest.fixture
async def post(factory, user, variant, post_kind):
    if post_kind == "review":
        return await factory.create_review(user, variant)
    return await factory.create_checkin(user, variant, audience=post_kind)


@pytest.mark.parametrize(("path", "marker", "post_kind", "expected_viewers"), READ_CASES)
async def test_path_exposes_post_only_to_its_audience(
    client, viewers, post, path, marker, expected_viewers
):
    await post_reaction(client, viewers["author"], post, "love")
    await create_comment(client, viewers["author"], post, "Salud!")
    ids = {
        "post_id": post["id"],
        "author_id": post["author"]["id"],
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
@pytest.mark.parametrize(
    ("post_kind", "expected_viewers"),
    [("review", SIGNED_IN), ("followers", FOLLOWERS), ("private", AUTHOR)],
)
async def test_write_returns_404_outside_audience(
    client, viewers, post, send_request, expected_viewers
):
    responses = {name: await send_request(client, viewer, post) for name, viewer in viewers.items()}

    error_statuses = {
        name: response.status_code for name, response in responses.items() if response.is_error
    }
    assert error_statuses == dict.fromkeys(viewers.keys() - expected_viewers, 404) | {"guest": 401}
