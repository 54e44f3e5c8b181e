from datetime import timedelta

import pytest

from tests.accounts.factories import delete_account
from tests.moderation.factories import (
    build_target,
    create_reported_target,
    create_target,
    post_report,
)


@pytest.mark.parametrize(
    ("target_type", "title", "text"),
    [
        ("store", "Casa Verde", "Verdi 48, Barcelona"),
        ("brand", "Monte Claro", "Barbacuá\nFrom Misiones."),
        ("review", "Canarias Tradicional", "Too dusty."),
        ("checkin", "Canarias Tradicional", "On the rambla."),
        ("comment", None, "Salud!"),
        ("story", None, "Sunset."),
        ("ronda", "Amargos del Sur", ""),
        ("user", "Lucía", ""),
    ],
)
async def test_report_queue_previews_target(factory, moderation, user, target_type, title, text):
    await create_reported_target(factory, target_type, user)

    [target] = await moderation.list_items("/queues/reports")

    assert (target["type"], target["title"], target["text"]) == (target_type, title, text)
    assert target["author"]["displayName"] == "Lucía"


async def test_report_queue_groups_by_target(client, factory, moderation, user, other_user):
    target = await create_reported_target(factory, "review", user)
    for reason in ("spam", "offensive"):
        await post_report(client, other_user, target, reason)

    [item] = await moderation.list_items("/queues/reports")

    assert (item["reportCount"], item["reportReasons"]) == (3, ["spam", "offensive"])


async def test_report_queue_pages_equal_times_once(factory, moderation, user):
    targets = [await create_reported_target(factory, "review", user) for _ in range(3)]

    page = (await moderation.send_request("GET", "/queues/reports?limit=2")).json()
    items = page["items"] + await moderation.list_items(
        "/queues/reports", cursor=page["nextCursor"]
    )

    assert sorted(item["id"] for item in items) == sorted(target["targetId"] for target in targets)


async def test_reports_name_reporter_and_details(client, factory, moderation, user, other_user):
    target = await create_target(factory, "store", user)
    await post_report(client, other_user, target, "closed", details="A bakery now.")

    [report] = (await moderation.get_target(target, "/reports")).json()["items"]

    assert (report["reporter"]["displayName"], report["details"]) == ("Thiago", "A bakery now.")


async def test_expired_story_leaves_queue(factory, moderation, clock, user):
    await create_reported_target(factory, "story", user)

    clock.advance_time(timedelta(hours=24))

    assert await moderation.list_queue_ids("reports") == []


async def test_only_listings_of_deleted_account_stay_in_queue(client, factory, moderation, user):
    for target_type in ("user", "review", "comment", "store"):
        await create_reported_target(factory, target_type, user)

    await delete_account(client, user)

    items = await moderation.list_items("/queues/reports")
    assert [(item["type"], item["author"]) for item in items] == [("store", None)]


async def test_report_of_deleted_account_leaves_queue(
    client, factory, moderation, user, other_user
):
    await post_report(client, user, await create_target(factory, "review", other_user))

    await delete_account(client, user)

    assert await moderation.list_queue_ids("reports") == []


async def test_queues_count_their_targets(factory, moderation, user, other_user):
    await create_reported_target(factory, "store", user)
    for target_type in ("store", "brand", "variant"):
        await create_target(factory, target_type, user)
    await moderation.apply_action("hide", await create_target(factory, "store", user))
    await moderation.apply_action("suspend", build_target("user", other_user.id))

    queues = await moderation.list_items("/queues")

    assert {queue["name"]: queue["targetCount"] for queue in queues} == {
        "reports": 1,
        "pending_stores": 2,
        "pending_brands": 1,
        "pending_variants": 1,
        "closed_stores": 0,
        "hidden": 1,
        "suspended": 1,
    }


async def test_brand_preview_is_in_language_of_moderator(
    client, factory, moderation, moderator, user
):
    await client.patch("/me", json={"language": "pt"}, headers=moderator.headers)
    brand = await factory.create_brand(description={"en": "Finely milled.", "pt": "Moagem fina."})
    await post_report(client, user, build_target("brand", brand.id))

    [target] = await moderation.list_items("/queues/reports")

    assert target["text"] == "Moagem fina."
