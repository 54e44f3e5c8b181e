from datetime import timedelta

import pytest

from mateada.catalog.reference_data import derive_brand_id, load_catalog
from tests.factories import get_item_values
from tests.moderation.factories import build_target
from tests.stores.factories import create_store, get_store


@pytest.fixture
async def duplicate(factory):
    return await factory.create_variant(
        await factory.create_brand(name="Canaria"), name="TRADICIONAL"
    )


@pytest.fixture(params=["variant", "brand"])
def merge(request, duplicate, variant):
    """Merging the two brands also merges their variants, which have the same name."""
    if request.param == "brand":
        return "brand", duplicate.brand_id, variant.brand_id
    return "variant", duplicate.id, variant.id


async def test_merge_recomputes_averages(client, factory, moderation, merge, duplicate, variant):
    await factory.create_reviews(variant, [{"smoothness": 3}])
    await factory.create_reviews(duplicate, [{"smoothness": 4}, {"smoothness": 5}])

    await moderation.apply_merge(*merge)

    profile = (await client.get(f"/variants/{variant.id}/axes")).json()
    assert (profile["reviewCount"], profile["axes"]["smoothness"]) == (3, 4.0)


@pytest.mark.parametrize("is_duplicate_newer", [True, False])
async def test_newer_review_counts(
    client, factory, moderation, clock, user, merge, duplicate, variant, is_duplicate_newer
):
    older, newer = (variant, duplicate) if is_duplicate_newer else (duplicate, variant)
    await factory.create_review(user, older, overall=1)
    clock.advance_time(timedelta(days=1))
    await factory.create_review(user, newer, overall=5)

    await moderation.apply_merge(*merge)

    survivor = (await client.get(f"/variants/{variant.id}")).json()
    assert (survivor["reviewCount"], survivor["rating"]) == (1, 5.0)


async def test_merge_keeps_every_checkin(
    client, factory, moderation, user, merge, duplicate, variant
):
    for reviewed_variant in (duplicate, variant):
        await factory.create_review(user, reviewed_variant)
        await factory.create_checkin(user, reviewed_variant)

    await moderation.apply_merge(*merge)

    response = await client.get(f"/users/{user.id}/checkins", headers=user.headers)
    assert [item["id"] for item in get_item_values(response, "variant")] == [str(variant.id)] * 2


async def test_merge_keeps_stock_of_every_store(factory, moderation, merge, duplicate, variant):
    stores = [
        await create_store(factory, variantIds=[str(stocked.id) for stocked in variants])
        for variants in ([duplicate], [duplicate, variant])
    ]

    await moderation.apply_merge(*merge)

    stock = [row for store in stores for row in (await get_store(factory, store))["brands"]]
    assert [row["variant"]["id"] for row in stock] == [str(variant.id)] * 2


@pytest.mark.parametrize("item_count", [1, 2])
async def test_merge_moves_wishlist_items(
    client, moderation, user, merge, duplicate, variant, item_count
):
    for listed in [duplicate, variant][:item_count]:
        await client.post("/me/wishlist", json={"variantId": str(listed.id)}, headers=user.headers)

    await moderation.apply_merge(*merge)

    assert get_item_values(await client.get("/me/wishlist", headers=user.headers)) == [
        str(variant.id)
    ]


async def test_checkin_with_old_id_uses_survivor(
    factory, moderation, user, merge, duplicate, variant
):
    await moderation.apply_merge(*merge)

    assert (await factory.create_checkin(user, duplicate))["variant"]["id"] == str(variant.id)


async def test_own_review_is_found_by_old_id(client, factory, moderation, user, merge, duplicate):
    review = await factory.create_review(user, duplicate)

    await moderation.apply_merge(*merge)

    response = await client.get(f"/users/{user.id}/reviews?variantId={duplicate.id}")
    assert get_item_values(response) == [review["id"]]


async def test_preview_counts_moved_and_superseded_reviews(
    factory, moderation, user, other_user, merge, duplicate, variant
):
    for author, reviewed_variant in [(user, duplicate), (user, variant), (other_user, duplicate)]:
        await factory.create_review(author, reviewed_variant)

    preview = await moderation.preview_merge(*merge)

    assert (preview["referenceCounts"]["reviews"], preview["supersededReviewCount"]) == (2, 1)


async def test_candidates_have_similar_names(factory, moderation, merge):
    target_type, duplicate_id, survivor_id = merge
    await factory.create_variant(await factory.create_brand(name="Rosamonte"), name="Suave")

    response = await moderation.get_target(
        build_target(target_type, duplicate_id), "/merge-candidates"
    )

    assert get_item_values(response) == [str(survivor_id)]


async def test_brand_merge_appends_other_variants(client, factory, moderation, variant):
    serena = await factory.create_variant(name="Serena")

    await moderation.apply_merge("brand", serena.brand_id, variant.brand_id)

    variants = (await client.get(f"/brands/{serena.brand_id}")).json()["variants"]
    assert [(item["name"], item["sortIndex"]) for item in variants] == [
        ("Tradicional", 0),
        ("Serena", 1),
    ]


async def test_brand_merge_skips_hidden_variant_of_same_name(client, factory, moderation, variant):
    hidden_variant = await factory.create_variant(name=variant.name, hidden=True)

    await moderation.apply_merge("brand", variant.brand_id, hidden_variant.brand_id)

    assert (await client.get(f"/variants/{variant.id}")).status_code == 200


async def test_brand_merge_fills_in_missing_description(client, factory, moderation, variant):
    survivor = await factory.create_brand(description={})

    await moderation.apply_merge("brand", variant.brand_id, survivor.id)

    brand = (await client.get(f"/brands/{survivor.id}")).json()
    assert brand["description"] == {"en": "Finely milled."}


async def test_reloading_catalog_keeps_merge(client, session_factory, moderation):
    async with session_factory.begin() as db_session:
        await load_catalog(db_session)
    await moderation.apply_merge("brand", derive_brand_id("amanda"), derive_brand_id("playadito"))

    async with session_factory.begin() as db_session:
        inserted_count = await load_catalog(db_session)

    assert inserted_count == 0
    assert get_item_values(await client.get("/brands?query=amanda")) == []
