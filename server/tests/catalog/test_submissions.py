import pytest

from mateada.catalog.models import Brand
from tests.factories import get_item_values
from tests.moderation.factories import post_variant, submit_variant

BRAND_UPDATE = {
    "name": "Monte Oscuro",
    "country": "py",
    "description": "Ahumada.",
    "language": "es",
}


async def list_variant_names(client, brand_id, viewer):
    response = await client.get(f"/brands/{brand_id}", headers=viewer.headers)
    return [variant["name"] for variant in response.json()["variants"]]


async def put_brand(client, brand_id, editor):
    return await client.put(f"/brands/{brand_id}", json=BRAND_UPDATE, headers=editor.headers)


async def test_new_brand_is_listed_only_for_its_author(client, user, other_user):
    await submit_variant(client, user)

    assert get_item_values(await client.get("/brands", headers=user.headers), "status") == [
        "pending"
    ]
    assert get_item_values(await client.get("/brands", headers=other_user.headers)) == []


async def test_new_brand_is_readable_by_id(client, user, other_user):
    variant = await submit_variant(client, user)

    assert await list_variant_names(client, variant["brand"]["id"], other_user) == ["Barbacuá"]


async def test_new_variant_is_listed_only_for_its_author(client, user, other_user, variant):
    await submit_variant(client, user, brand=str(variant.brand_id))

    assert await list_variant_names(client, variant.brand_id, user) == ["Tradicional", "Barbacuá"]
    assert await list_variant_names(client, variant.brand_id, other_user) == ["Tradicional"]


async def test_new_variant_is_usable_at_once(client, factory, user, variant):
    submitted = await submit_variant(client, user)

    checkin = await factory.create_checkin(user, variant, variantId=submitted["id"])

    assert checkin["variant"]["name"] == "Barbacuá"


async def test_listed_name_returns_existing_variant(client, user, variant):
    brand = {"name": " CANÁRIAS ", "country": "uy"}

    submitted = await submit_variant(client, user, brand=brand, name="tradicional ")

    assert submitted["id"] == str(variant.id)


async def test_repeated_submission_returns_first_result(client, user):
    assert await submit_variant(client, user) == await submit_variant(client, user)


@pytest.mark.parametrize(
    "overrides",
    [
        {"name": "   "},
        {"name": "x" * 41},
        {"name": "a\x00b"},
        {"style": "smoked"},
        {"brand": "canarias"},
        {"brand": {"name": "Monte Claro", "country": "ZZ"}},
    ],
)
async def test_invalid_submission_returns_422(client, user, overrides):
    assert (await post_variant(client, user, **overrides)).status_code == 422


async def test_variant_of_hidden_brand_returns_404(client, factory, user):
    brand = await factory.create_brand(hidden=True)

    assert (await post_variant(client, user, brand=str(brand.id))).status_code == 404


async def test_submissions_are_limited_to_20_a_day(client, user):
    responses = [await post_variant(client, user, name=f"Lote {index}") for index in range(21)]

    assert [response.status_code for response in responses[-2:]] == [201, 429]


async def test_author_edits_pending_brand(client, user):
    brand_id = (await submit_variant(client, user))["brand"]["id"]

    await put_brand(client, brand_id, user)

    brand = (await client.get(f"/brands/{brand_id}")).json()
    assert (brand["name"], brand["country"]) == ("Monte Oscuro", "PY")
    assert brand["description"] == {"es": "Ahumada."}


@pytest.mark.parametrize("values", [{"status": "active"}, {"hidden": True}])
async def test_author_cannot_edit_approved_or_hidden_brand(client, factory, user, values):
    brand_id = (await submit_variant(client, user))["brand"]["id"]
    await factory.update_row(Brand, brand_id, **values)

    assert (await put_brand(client, brand_id, user)).status_code == 403


async def test_moderator_edit_keeps_other_translations(client, factory, moderator):
    brand = await factory.create_brand(description={"en": "Smoked.", "es": "Con humo."})

    await put_brand(client, brand.id, moderator)

    description = (await client.get(f"/brands/{brand.id}")).json()["description"]
    assert description == {"en": "Smoked.", "es": "Ahumada."}


async def test_only_author_and_moderator_edit_pending_variant(client, user, other_user, moderator):
    path = f"/variants/{(await submit_variant(client, user))['id']}"
    body = {"name": "Despalada", "style": "no_stems"}

    status_codes = [
        (await client.put(path, json=body, headers=editor.headers)).status_code
        for editor in (user, other_user, moderator)
    ]

    assert status_codes == [204, 403, 204]
    assert (await client.get(path)).json()["style"] == "no_stems"
