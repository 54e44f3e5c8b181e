from contextlib import AsyncExitStack

import pytest
from sqlalchemy import Engine
from sqlalchemy.event import listen, remove

from tests.comments.factories import create_comment
from tests.reactions.factories import post_reaction
from tests.realtime.sockets import open_event_socket, receive_event
from tests.rondas.factories import create_ronda

ROLES = ["author", "follower", "member", "stranger", "blocked"]


@pytest.fixture
async def viewers(factory):
    return {role: await factory.create_user() for role in ROLES}


@pytest.fixture
async def create_post(factory, viewers, variant):
    author = viewers["author"]
    ronda = await create_ronda(factory, author, members=[viewers["member"], viewers["blocked"]])
    await factory.create_follow(viewers["follower"], author)
    await factory.create_block(author, viewers["blocked"])

    async def create_post(audience):
        if audience == "review":
            return await factory.create_review(author, variant)
        ronda_ids = [ronda["id"]] if audience == "rondas" else []
        return await factory.create_checkin(author, variant, audience=audience, rondaIds=ronda_ids)

    return create_post


@pytest.fixture
async def sockets(api_url, viewers):
    async with AsyncExitStack() as stack:
        yield {
            role: await stack.enter_async_context(open_event_socket(api_url, viewer))
            for role, viewer in viewers.items()
        }


@pytest.fixture
def list_recipients(sockets, viewers, drain_events):
    async def list_recipients(event_type, subject_id):
        event = {"type": event_type, "id": subject_id}
        return [role for role in ROLES if event in await drain_events(sockets[role], viewers[role])]

    return list_recipients


@pytest.mark.parametrize(
    ("audience", "expected_roles"),
    [
        ("review", ["author", "follower"]),
        ("followers", ["author", "follower"]),
        ("rondas", ["author", "member"]),
        ("private", ["author"]),
    ],
)
async def test_feed_item_reaches_feeds_that_hold_the_post(
    create_post, list_recipients, audience, expected_roles
):
    post = await create_post(audience)

    assert await list_recipients("feed.item", post["id"]) == expected_roles


@pytest.mark.parametrize(
    ("respond_to_post", "event_type"),
    [(post_reaction, "reactions.changed"), (create_comment, "comments.changed")],
)
@pytest.mark.parametrize(
    ("audience", "expected_roles"),
    [
        ("review", ["author", "follower", "member", "stranger"]),
        ("followers", ["author", "follower"]),
        ("rondas", ["author", "member"]),
        ("private", ["author"]),
    ],
)
async def test_post_change_reaches_viewers_of_the_post(
    client,
    viewers,
    create_post,
    list_recipients,
    respond_to_post,
    event_type,
    audience,
    expected_roles,
):
    post = await create_post(audience)

    await respond_to_post(client, viewers["author"], post)

    assert await list_recipients(event_type, post["id"]) == expected_roles


async def test_comment_notification_reaches_post_author(
    client, viewers, create_post, list_recipients
):
    comment = await create_comment(client, viewers["follower"], await create_post("review"))

    assert await list_recipients("notification.created", comment["id"]) == ["author"]


async def test_ronda_notification_reaches_other_members(create_post, list_recipients):
    checkin = await create_post("rondas")

    assert await list_recipients("notification.created", checkin["id"]) == ["member"]


@pytest.fixture
def executed_statements():
    statements = []

    def record_statement(_connection, _cursor, statement, *_arguments):
        statements.append(statement)

    listen(Engine, "before_cursor_execute", record_statement)
    yield statements
    remove(Engine, "before_cursor_execute", record_statement)


async def test_one_statement_selects_the_audience(create_post, sockets, executed_statements):
    await create_post("followers")
    await receive_event(sockets["author"])
    await receive_event(sockets["follower"])

    assert sum("FROM auth_sessions JOIN posts" in text for text in executed_statements) == 1
