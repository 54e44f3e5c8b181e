from datetime import timedelta

import pytest

from tests.factories import get_item_values
from tests.moderation.factories import build_target, post_report
from tests.stores.factories import MONDAY_HOURS, create_store, get_store, post_confirmation


@pytest.fixture
async def survivor(factory, variant):
    return await create_store(factory, variantIds=[str(variant.id)])


@pytest.fixture
async def duplicate(factory, clock, variant, survivor):
    clock.advance_time(timedelta(days=1))
    variant_ids = [str(variant.id), str((await factory.create_variant(name="Serena")).id)]
    return await create_store(
        factory,
        name=f"La {survivor['name']}",
        variantIds=variant_ids,
        hours=MONDAY_HOURS,
        website="casaverde.example",
    )


@pytest.fixture
def merge(duplicate, survivor):
    return "store", duplicate["id"], survivor["id"]


async def test_old_id_resolves_to_only_remaining_store(
    client, factory, moderation, merge, duplicate, survivor
):
    await moderation.apply_merge(*merge)

    assert (await get_store(factory, duplicate))["id"] == survivor["id"]
    assert get_item_values(await client.get("/stores?query=verde")) == [survivor["id"]]


async def test_merge_moves_checkins(
    client, factory, moderation, user, variant, merge, duplicate, survivor
):
    checkin = await factory.create_checkin(user, variant, storeId=duplicate["id"])

    await moderation.apply_merge(*merge)

    response = await client.get(f"/posts/{checkin['id']}", headers=user.headers)
    assert response.json()["store"] == {"id": survivor["id"], "name": "Casa Verde"}


async def test_merge_keeps_all_stock_with_newest_dates(factory, moderation, merge, survivor):
    await moderation.apply_merge(*merge)

    stock = (await get_store(factory, survivor))["brands"]
    assert sorted((row["variant"]["name"], row["confirmedAt"]) for row in stock) == [
        ("Serena", "2027-03-11T15:00:00Z"),
        ("Tradicional", "2027-03-11T15:00:00Z"),
    ]


async def test_merge_counts_each_confirming_user_once(
    factory, moderation, user, merge, duplicate, survivor
):
    for store, confirmer in [(survivor, user), (duplicate, user), (duplicate, None)]:
        await post_confirmation(factory, store, confirmer)

    await moderation.apply_merge(*merge)

    store = await get_store(factory, survivor)
    assert (store["status"], store["missingConfirmationCount"]) == ("pending", 1)


async def test_combined_confirmations_activate_store(
    factory, moderation, merge, duplicate, survivor
):
    for store in (survivor, duplicate, duplicate):
        await post_confirmation(factory, store)

    await moderation.apply_merge(*merge)

    assert (await get_store(factory, survivor))["status"] == "active"


async def test_merge_fills_in_what_survivor_lacks(factory, moderation, merge, duplicate, survivor):
    await moderation.apply_action("approve", build_target("store", duplicate["id"]))

    await moderation.apply_merge(*merge)

    store = await get_store(factory, survivor)
    assert (store["status"], store["lastConfirmedAt"]) == ("active", "2027-03-11T15:00:00Z")
    assert (store["hours"], store["website"]) == (duplicate["hours"], "https://casaverde.example/")


@pytest.mark.parametrize(
    ("survivor_pin", "expected"),
    [({"lat": None, "lng": None}, (41.4, 2.16)), ({"lat": 41.401, "lng": 2.161}, (41.401, 2.161))],
)
async def test_merge_replaces_only_approximate_position(
    factory, moderation, survivor_pin, expected
):
    survivor = await create_store(factory, **survivor_pin)
    duplicate = await create_store(factory, lat=41.4, lng=2.16)

    await moderation.apply_merge("store", duplicate["id"], survivor["id"])

    store = await get_store(factory, survivor)
    assert (store["lat"], store["lng"], store["isApproximate"]) == (*expected, False)


async def test_merge_moves_reports_and_resolves_those_of_duplication(
    client, moderation, user, merge, duplicate, survivor
):
    for store, reasons in [(duplicate, ["duplicate", "incorrect", "spam"]), (survivor, ["spam"])]:
        for reason in reasons:
            await post_report(client, user, build_target("store", store["id"]), reason)

    await moderation.apply_merge(*merge)

    [target] = await moderation.list_items("/queues/reports")
    assert (target["id"], target["reportReasons"]) == (survivor["id"], ["incorrect", "spam"])


async def test_preview_counts_references_and_changes_nothing(
    factory, moderation, user, variant, merge, duplicate
):
    await factory.create_checkin(user, variant, storeId=duplicate["id"])
    await post_confirmation(factory, duplicate)

    preview = await moderation.preview_merge(*merge)

    assert preview["referenceCounts"] == {
        "checkins": 1,
        "stock": 2,
        "confirmations": 1,
        "reports": 0,
    }
    assert (await get_store(factory, duplicate))["id"] == duplicate["id"]


@pytest.mark.parametrize(
    ("query", "expected"), [("", ["Casa Verde", "La Casa Verde"]), (" HÓJAS ", ["Tres Hojas"])]
)
async def test_candidates_match_name_or_query_with_same_city_first(
    factory, moderation, duplicate, query, expected
):
    await create_store(factory, name="Tres Hojas")
    await create_store(factory, name="La Casa Verde", type="online", website="verde.example")

    target = build_target("store", duplicate["id"])
    response = await moderation.get_target(target, "/merge-candidates", query=query)

    assert get_item_values(response, "title") == expected
