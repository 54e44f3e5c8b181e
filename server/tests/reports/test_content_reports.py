from datetime import timedelta

import pytest

from tests.comments.factories import create_comment
from tests.moderation.factories import REPORTABLE_TYPES, build_target, create_target, post_report
from tests.rondas.factories import create_ronda


@pytest.mark.parametrize("target_type", REPORTABLE_TYPES)
async def test_visible_content_is_reportable(client, factory, user, other_user, target_type):
    target = await create_target(factory, target_type, other_user)
    await factory.create_follow(user, other_user)

    response = await post_report(client, user, target)

    assert (response.status_code, response.json()["status"]) == (201, "open")


@pytest.mark.parametrize("target_type", ["checkin", "story"])
async def test_report_outside_audience_returns_404(client, factory, user, other_user, target_type):
    target = await create_target(factory, target_type, other_user)

    assert (await post_report(client, user, target)).status_code == 404


async def test_report_of_comment_on_invisible_post_returns_404(
    client, factory, user, other_user, variant
):
    checkin = await factory.create_checkin(other_user, variant)
    comment = await create_comment(client, other_user, checkin)

    response = await post_report(client, user, build_target("comment", comment["id"]))

    assert response.status_code == 404


async def test_moderator_cannot_reveal_invite_ronda_by_reporting_it(
    client, factory, user, moderator
):
    ronda = await create_ronda(factory, user)

    response = await post_report(client, moderator, build_target("ronda", ronda["id"]))

    assert response.status_code == 404


async def test_report_of_expired_story_returns_404(client, factory, clock, user, other_user):
    target = await create_target(factory, "story", other_user)
    await factory.create_follow(user, other_user)
    clock.advance_time(timedelta(hours=24))

    assert (await post_report(client, user, target)).status_code == 404


async def test_report_with_wrong_post_type_returns_404(client, factory, user, other_user):
    target = await create_target(factory, "review", other_user)

    assert (await post_report(client, user, target, targetType="checkin")).status_code == 404
