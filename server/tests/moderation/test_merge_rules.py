import asyncio
from uuid import uuid4

import pytest

from mateada.core.database import Base
from mateada.moderation.merge_references import MERGE_REFERENCES
from tests.factories import get_item_values
from tests.moderation.factories import build_target, post_report, submit_variant


@pytest.mark.parametrize("target_type", ["store", "brand", "variant"])
def test_merge_covers_every_foreign_key(target_type):
    referring_columns = {
        str(foreign_key.parent)
        for table in Base.metadata.tables.values()
        for foreign_key in table.foreign_keys
        if foreign_key.column.table.name == f"{target_type}s"
    }

    moved_columns = {
        str(reference.column.expression) for reference in MERGE_REFERENCES[target_type]
    }

    assert moved_columns - {"reports.target_id"} == referring_columns


async def test_id_resolves_after_two_merges(client, factory, moderation):
    first, second, third = [await factory.create_variant() for _ in range(3)]

    await moderation.apply_merge("variant", first.id, second.id)
    await moderation.apply_merge("variant", second.id, third.id)

    assert (await client.get(f"/variants/{first.id}")).json()["id"] == str(third.id)


async def test_concurrent_opposite_merges_apply_once(factory, moderation, variant):
    other_variant = await factory.create_variant()

    responses = await asyncio.gather(
        moderation.post_merge("variant", variant.id, other_variant.id),
        moderation.post_merge("variant", other_variant.id, variant.id),
    )

    assert sorted(response.status_code for response in responses) == [204, 409]


async def test_merge_into_hidden_entry_returns_409(factory, moderation, variant):
    hidden_variant = await factory.create_variant(hidden=True)

    response = await moderation.post_merge("variant", variant.id, hidden_variant.id)

    assert (response.status_code, response.json()["code"]) == (409, "merge_survivor_hidden")


async def test_merge_into_variant_of_hidden_brand_returns_409(factory, moderation, variant):
    survivor = await factory.create_variant(await factory.create_brand(hidden=True))

    response = await moderation.post_merge("variant", variant.id, survivor.id)

    assert response.status_code == 409


@pytest.mark.parametrize(("status", "expected"), [("active", ["Monte Claro"]), ("pending", [])])
async def test_pending_brand_is_listed_after_receiving_listed_variant(
    client, factory, moderation, user, status, expected
):
    duplicate = await factory.create_variant(status=status)
    survivor = await submit_variant(client, user)

    await moderation.apply_merge("variant", duplicate.id, survivor["id"])

    assert get_item_values(await client.get("/brands?query=barbacua"), "name") == expected


async def test_merge_into_other_type_returns_404(moderation, variant):
    assert (await moderation.post_merge("variant", variant.id, variant.brand_id)).status_code == 404


async def test_merge_of_users_returns_422(moderation):
    assert (await moderation.post_merge("user", uuid4(), uuid4())).status_code == 422


async def test_checkin_with_merged_id_is_reportable(
    client, factory, moderation, user, other_user, variant
):
    duplicate = await factory.create_variant()
    await moderation.apply_merge("variant", duplicate.id, variant.id)
    checkin = await factory.create_checkin(user, variant, id=str(duplicate.id))
    await factory.create_follow(other_user, user)

    await post_report(client, other_user, build_target("checkin", checkin["id"]))

    assert await moderation.list_queue_ids("reports") == [checkin["id"]]
