"""A target is the `{targetType, targetId}` pair that report and moderation requests take."""

from tests.comments.factories import create_comment
from tests.rondas.factories import create_ronda
from tests.stores.factories import create_store
from tests.stories.factories import create_story

HIDEABLE_TYPES = ["store", "brand", "review", "checkin", "comment", "story", "ronda"]
REPORTABLE_TYPES = [*HIDEABLE_TYPES, "user"]


def build_target(target_type, target_id):
    return {"targetType": target_type, "targetId": str(target_id)}


async def post_variant(client, user, **overrides):
    brand = {"name": "Monte Claro", "country": "AR", "description": "From Misiones."}
    body = {"brand": brand, "name": "Barbacuá", "style": "traditional"} | overrides
    return await client.post("/variants", json=body, headers=user.headers)


async def submit_variant(client, user, **overrides):
    return (await post_variant(client, user, **overrides)).raise_for_status().json()


async def create_target(factory, target_type, author):
    """A check-in or story is visible to the followers of `author`, and the rest to anyone."""
    variant = await factory.create_variant()
    match target_type:
        case "store":
            content = await create_store(factory, author)
        case "brand":
            content = (await submit_variant(factory.client, author))["brand"]
        case "variant":
            content = await submit_variant(factory.client, author, brand=str(variant.brand_id))
        case "review":
            content = await factory.create_review(author, variant, text="Too dusty.")
        case "checkin":
            content = await factory.create_checkin(author, variant, note="On the rambla.")
        case "comment":
            review = await factory.create_review(await factory.create_user(), variant)
            content = await create_comment(factory.client, author, review)
        case "story":
            content = await create_story(factory, author, caption="Sunset.")
        case "ronda":
            content = await create_ronda(factory, author, visibility="public")
        case "user":
            content = {"id": author.id}
    return build_target(target_type, content["id"])


async def post_report(client, user, target, reason="spam", **overrides):
    body = {**target, "reason": reason, **overrides}
    return await client.post("/reports", json=body, headers=user.headers)


async def create_reported_target(factory, target_type, author):
    target = await create_target(factory, target_type, author)
    reporter = await factory.create_user()
    await factory.create_follow(reporter, author)
    (await post_report(factory.client, reporter, target)).raise_for_status()
    return target
