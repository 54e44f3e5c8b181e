from datetime import timedelta

from sqlalchemy import select

from mateada.accounts.deletion import purge_deleted_accounts
from mateada.action_log.models import ModerationAction
from mateada.jobs import run_job
from tests.accounts.factories import delete_account
from tests.moderation.factories import build_target, create_target
from tests.rondas.factories import create_ronda
from tests.stores.factories import MONDAY_HOURS, STORE_BODY, create_store


async def list_logged_actions(moderation):
    actions = await moderation.list_items("/actions")
    return [(action["type"], action["targetType"], action["targetName"]) for action in actions]


async def test_log_lists_decisions_newest_first(factory, moderation, clock, user):
    for action_type, target_type in [("approve", "store"), ("hide", "ronda"), ("hide", "review")]:
        clock.advance_time(timedelta(minutes=1))
        await moderation.apply_action(action_type, await create_target(factory, target_type, user))

    assert await list_logged_actions(moderation) == [
        ("hide", "review", "Lucía"),
        ("hide", "ronda", "Amargos del Sur"),
        ("approve", "store", "Casa Verde"),
    ]


async def test_log_names_moderator_and_both_sides_of_merge(factory, moderation):
    brands = [await factory.create_brand(name=name) for name in ("Canaria", "Canarias")]

    await moderation.apply_merge("brand", brands[0].id, brands[1].id)

    [action] = await moderation.list_items("/actions")
    assert (action["targetName"], action["survivorName"]) == ("Canaria", "Canarias")
    assert action["moderator"]["displayName"] == "Marta"


async def test_every_edit_by_moderator_is_logged(client, factory, moderation, moderator, variant):
    store = await create_store(factory)
    bodies_by_path = {
        f"/stores/{store['id']}/hours": {"hours": MONDAY_HOURS},
        f"/stores/{store['id']}": STORE_BODY | {"name": "Casa Azul"},
        f"/brands/{variant.brand_id}": {"name": "Sara", "country": "UY"},
        f"/variants/{variant.id}": {"name": "Suave", "style": "other"},
    }

    for path, body in bodies_by_path.items():
        await client.put(path, json=body, headers=moderator.headers)

    assert sorted(await list_logged_actions(moderation)) == [
        ("edit", "brand", "Sara"),
        ("edit", "store", "Casa Azul"),
        ("edit", "store", "Casa Verde"),
        ("edit", "variant", "Sara Suave"),
    ]


async def test_edit_by_author_is_not_logged(client, factory, moderation, user):
    store = await create_store(factory, user)

    await client.put(f"/stores/{store['id']}", json=STORE_BODY, headers=user.headers)

    assert await list_logged_actions(moderation) == []


async def test_log_omits_content_of_deleted_account(client, factory, moderation, user):
    for target_type in ("review", "store"):
        await moderation.apply_action("hide", await create_target(factory, target_type, user))

    await delete_account(client, user)

    assert await list_logged_actions(moderation) == [("hide", "store", "Casa Verde")]


async def test_purge_removes_both_accounts_from_log(client, factory, moderation, moderator, user):
    for target_type in ("review", "ronda", "store"):
        await moderation.apply_action("hide", await create_target(factory, target_type, user))
    for account in (user, moderator):
        await delete_account(client, account)

    await run_job(purge_deleted_accounts, factory.session_factory, factory.settings, factory.clock)

    async with factory.session_factory() as db_session:
        rows = await db_session.execute(
            select(ModerationAction.target_name, ModerationAction.moderator_id)
        )
    assert rows.all() == [("Casa Verde", None)]


async def test_hidden_ronda_stays_in_queue_after_purge_of_former_owner(
    client, factory, moderation, user, other_user
):
    ronda = await create_ronda(factory, user, members=[other_user], visibility="public")
    await moderation.apply_action("hide", build_target("ronda", ronda["id"]))
    await delete_account(client, user)

    await run_job(purge_deleted_accounts, factory.session_factory, factory.settings, factory.clock)

    assert await moderation.list_queue_ids("hidden") == [ronda["id"]]
