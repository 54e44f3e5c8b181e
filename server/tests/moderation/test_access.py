import asyncio
import re
from uuid import uuid4

import pytest
from typer.testing import CliRunner

from mateada.cli import cli
from tests.moderation.factories import (
    build_target,
    create_reported_target,
    create_target,
    post_report,
)
from tests.test_guest_access import ROUTES

MODERATION_ROUTES = [route for route in ROUTES if " /moderation/" in route]


async def run_command(settings, *arguments):
    environment = {"DATABASE_URL": settings.database_url}
    return await asyncio.to_thread(CliRunner().invoke, cli, arguments, env=environment)


async def test_every_moderation_route_refuses_ordinary_user(client, user):
    refusals = set()
    for method, path in map(str.split, MODERATION_ROUTES):
        url = re.sub(r"{\w+}", str(uuid4()), path)
        response = await client.request(method, url, headers=user.headers)
        refusals.add((response.status_code, response.json().get("code")))

    assert refusals == {(403, "moderator_required")}


@pytest.mark.parametrize("target_type", ["checkin", "story"])
async def test_unreported_restricted_content_returns_404(factory, moderation, user, target_type):
    target = await create_target(factory, target_type, user)

    assert (await moderation.get_target(target)).status_code == 404
    assert (await moderation.post_action("hide", target)).status_code == 404


async def test_report_of_checkin_with_same_id_does_not_reveal_story(
    client, factory, moderation, user, other_user, variant
):
    story = await create_target(factory, "story", user)
    checkin = await factory.create_checkin(other_user, variant, id=story["targetId"])

    response = await post_report(client, other_user, build_target("checkin", checkin["id"]))

    assert response.status_code == 201
    assert (await moderation.get_target(story)).status_code == 404


@pytest.mark.parametrize(("action_type", "expected"), [("dismiss", 404), ("hide", 200)])
async def test_resolved_checkin_stays_readable_only_if_hidden(
    factory, moderation, user, action_type, expected
):
    target = await create_reported_target(factory, "checkin", user)

    await moderation.apply_action(action_type, target)

    assert (await moderation.get_target(target)).status_code == expected


async def test_reported_media_stays_readable_after_block_and_suspension(
    client, factory, moderation, moderator, user
):
    target = await create_reported_target(factory, "story", user)
    await factory.create_block(user, moderator)
    await moderation.apply_action("suspend", build_target("user", user.id))

    media_url = (await moderation.get_target(target)).json()["mediaUrl"]

    assert (await client.get(media_url, headers=moderator.headers)).status_code == 200


async def test_grant_moderator_gives_access(client, settings, user):
    result = await run_command(settings, "grant-moderator", f" {user.email.upper()}")

    assert result.exit_code == 0
    assert (await client.get("/moderation/queues", headers=user.headers)).status_code == 200


async def test_revoke_moderator_ends_access(client, settings, moderator):
    await run_command(settings, "revoke-moderator", moderator.email)

    assert (await client.get("/moderation/queues", headers=moderator.headers)).status_code == 403


async def test_grant_moderator_fails_for_unknown_email(settings):
    result = await run_command(settings, "grant-moderator", "nobody@example.com")

    assert result.exit_code == 2
    assert "no account has email=nobody@example.com" in result.output
