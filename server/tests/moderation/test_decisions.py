import asyncio

import pytest

from tests.factories import get_item_values
from tests.moderation.factories import (
    HIDEABLE_TYPES,
    build_target,
    create_reported_target,
    create_target,
    post_report,
    submit_variant,
)

PATH_TEMPLATES = {
    "store": "/stores/{id}",
    "brand": "/brands/{id}",
    "variant": "/variants/{id}",
    "review": "/posts/{id}",
    "checkin": "/posts/{id}",
    "comment": "/posts/{postId}/comments",
    "story": "/stories/{id}",
    "ronda": "/rondas/{id}",
}


async def get_content(moderation, target, viewer):
    """Reads the target through its ordinary route."""
    preview = (await moderation.get_target(target)).json()
    path = PATH_TEMPLATES[target["targetType"]].format(
        id=target["targetId"], postId=preview.get("postId")
    )
    return await moderation.client.get(path, headers=viewer.headers)


async def can_read(moderation, target, viewer):
    response = await get_content(moderation, target, viewer)
    return response.is_success and target["targetId"] in response.text


async def get_rating(client, variant):
    return (await client.get(f"/variants/{variant.id}")).json()["rating"]


async def post_login(client, user):
    return await client.post("/auth/login", json={"email": user.email, "password": user.password})


@pytest.fixture
async def closed_store(client, factory, user):
    target = await create_target(factory, "store", user)
    for _ in range(3):
        await post_report(client, await factory.create_user(), target, "closed")
    return target


@pytest.mark.parametrize("target_type", HIDEABLE_TYPES)
async def test_hidden_content_is_visible_only_to_author_and_moderators(
    factory, moderation, moderator, user, other_user, target_type
):
    target = await create_reported_target(factory, target_type, user)
    await factory.create_follow(other_user, user)

    await moderation.apply_action("hide", target)

    results = [
        await can_read(moderation, target, viewer) for viewer in (other_user, user, moderator)
    ]
    assert results == [False, True, True]


@pytest.mark.parametrize("target_type", HIDEABLE_TYPES)
async def test_unhide_restores_content(factory, moderation, user, other_user, target_type):
    target = await create_reported_target(factory, target_type, user)
    await factory.create_follow(other_user, user)
    await moderation.apply_action("hide", target)

    await moderation.apply_action("unhide", target)

    assert await can_read(moderation, target, other_user)
    assert await moderation.list_queue_ids("hidden") == []


@pytest.mark.parametrize(
    ("action_type", "target_type"), [("hide", "review"), ("dismiss", "review"), ("suspend", "user")]
)
async def test_decision_resolves_reports_of_its_target_only(
    factory, moderation, user, other_user, action_type, target_type
):
    target = await create_reported_target(factory, target_type, user)
    other_target = await create_reported_target(factory, target_type, other_user)

    await moderation.apply_action(action_type, target)

    assert await moderation.list_queue_ids("reports") == [other_target["targetId"]]


@pytest.mark.parametrize(
    ("target_type", "action_types"),
    [("review", ["hide", "unhide"]), ("user", ["suspend", "reinstate"])],
)
async def test_decision_updates_rating_at_once(
    client, factory, moderation, user, variant, target_type, action_types
):
    await factory.create_reviews(variant, [{"overall": 5}])
    review = await factory.create_review(user, variant, overall=1)
    target = build_target(target_type, {"review": review["id"], "user": user.id}[target_type])

    ratings = []
    for action_type in action_types:
        await moderation.apply_action(action_type, target)
        ratings.append(await get_rating(client, variant))

    assert ratings == [5.0, 3.0]


async def test_suspended_user_cannot_sign_in(client, moderation, user):
    await moderation.apply_action("suspend", build_target("user", user.id))

    assert (await post_login(client, user)).json()["code"] == "account_suspended"


async def test_reinstated_user_needs_new_session(client, moderation, user):
    for action_type in ("suspend", "reinstate"):
        await moderation.apply_action(action_type, build_target("user", user.id))

    assert (await client.get("/me", headers=user.headers)).status_code == 401
    assert (await post_login(client, user)).status_code == 200


async def test_moderator_cannot_be_suspended(moderation, moderator):
    response = await moderation.post_action("suspend", build_target("user", moderator.id))

    assert response.status_code == 409


@pytest.mark.parametrize(
    ("action_type", "target_type"),
    [
        ("hide", "user"),
        ("suspend", "review"),
        ("approve", "review"),
        ("reopen", "store"),
        ("unhide", "store"),
        ("dismiss", "store"),
    ],
)
async def test_inapplicable_decision_returns_409(
    factory, moderation, user, action_type, target_type
):
    response = await moderation.post_action(
        action_type, await create_target(factory, target_type, user)
    )

    assert (response.status_code, response.json()["code"]) == (409, "moderation_action_unavailable")


async def test_concurrent_decisions_apply_once(factory, moderation, user):
    target = await create_target(factory, "review", user)

    responses = await asyncio.gather(*(moderation.post_action("hide", target) for _ in range(2)))

    assert sorted(response.status_code for response in responses) == [204, 409]


@pytest.mark.parametrize("target_type", ["store", "brand", "variant"])
async def test_approve_activates_pending_listing(factory, moderation, user, target_type):
    target = await create_target(factory, target_type, user)

    await moderation.apply_action("approve", target)

    assert (await get_content(moderation, target, user)).json()["status"] == "active"


async def test_approved_brand_is_listed_with_its_variants(client, factory, moderation, user):
    await moderation.apply_action("approve", await create_target(factory, "brand", user))

    response = await client.get("/brands", params={"query": "barbacua"})

    assert get_item_values(response, "name") == ["Monte Claro"]


async def test_brand_approval_skips_hidden_variant(client, moderation, user):
    variant = await submit_variant(client, user)
    target = build_target("variant", variant["id"])
    await moderation.apply_action("hide", target)

    await moderation.apply_action("approve", build_target("brand", variant["brand"]["id"]))

    assert (await moderation.get_target(target)).json()["status"] == "pending"


async def test_hidden_variant_leaves_pending_queue(factory, moderation, user, other_user):
    target = await create_target(factory, "variant", user)

    await moderation.apply_action("hide", target)

    assert await moderation.list_queue_ids("pending_variants") == []
    assert not await can_read(moderation, target, other_user)


async def test_dismissed_closed_store_stays_in_closed_queue(moderation, closed_store):
    await moderation.apply_action("dismiss", closed_store)

    assert await moderation.list_queue_ids("closed_stores") == [closed_store["targetId"]]


async def test_reopened_store_stays_open_after_another_report(
    client, moderation, user, closed_store
):
    await moderation.apply_action("reopen", closed_store)

    await post_report(client, user, closed_store, "closed")

    assert (await get_content(moderation, closed_store, user)).json()["status"] == "active"
