from datetime import timedelta
from uuid import uuid4

from mateada.catalog.models import Variant
from mateada.core.redirects import Redirect
from tests.factories import get_item_values


async def post_wishlist_item(client, user, variant_id):
    return await client.post(
        "/me/wishlist", json={"variantId": str(variant_id)}, headers=user.headers
    )


async def get_wishlist_names(client, user):
    return get_item_values(await client.get("/me/wishlist", headers=user.headers), "name")


async def test_wishlist_lists_the_newest_item_first(client, factory, clock, user, variant):
    await post_wishlist_item(client, user, variant.id)
    clock.advance_time(timedelta(minutes=1))
    await post_wishlist_item(client, user, (await factory.create_variant(name="Serena")).id)

    assert await get_wishlist_names(client, user) == ["Serena", "Tradicional"]


async def test_adding_twice_keeps_one_item(client, user, variant):
    await post_wishlist_item(client, user, variant.id)

    response = await post_wishlist_item(client, user, variant.id)

    assert response.status_code == 204
    assert await get_wishlist_names(client, user) == ["Tradicional"]


async def test_removal_affects_only_the_current_user(client, user, other_user, variant):
    await post_wishlist_item(client, user, variant.id)
    await post_wishlist_item(client, other_user, variant.id)

    await client.delete(f"/me/wishlist/{variant.id}", headers=user.headers)

    assert await get_wishlist_names(client, user) == []
    assert await get_wishlist_names(client, other_user) == ["Tradicional"]


async def test_merged_variant_id_resolves_on_add_and_remove(client, factory, user, variant):
    redirect = await factory.insert_row(Redirect(source_id=uuid4(), target_id=variant.id))

    await post_wishlist_item(client, user, redirect.source_id)
    assert await get_wishlist_names(client, user) == ["Tradicional"]

    await client.delete(f"/me/wishlist/{redirect.source_id}", headers=user.headers)
    assert await get_wishlist_names(client, user) == []


async def test_wishlist_omits_a_hidden_variant(client, factory, user, variant):
    await post_wishlist_item(client, user, variant.id)

    await factory.update_row(Variant, variant.id, hidden=True)

    assert await get_wishlist_names(client, user) == []


async def test_adding_an_unknown_variant_returns_404(client, user):
    assert (await post_wishlist_item(client, user, uuid4())).status_code == 404


async def test_wishlist_returns_401_for_a_guest(client):
    assert (await client.get("/me/wishlist")).status_code == 401


async def test_checkin_removes_only_its_variant(client, factory, user, variant):
    await post_wishlist_item(client, user, variant.id)
    await post_wishlist_item(client, user, (await factory.create_variant(name="Serena")).id)

    await factory.create_checkin(user, variant)

    assert await get_wishlist_names(client, user) == ["Serena"]


async def test_replayed_checkin_keeps_a_variant_saved_since(client, factory, user, variant):
    checkin = await factory.create_checkin(user, variant)
    await post_wishlist_item(client, user, variant.id)

    await factory.create_checkin(user, variant, id=checkin["id"])

    assert await get_wishlist_names(client, user) == ["Tradicional"]
