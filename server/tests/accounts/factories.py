from mateada.notifications.models import MutedNotificationType, NotificationReadMarker
from mateada.reports.models import Report
from tests.auth.factories import post_code_request
from tests.comments.factories import create_comment
from tests.follows.factories import post_follow
from tests.media.factories import create_media
from tests.notifications.factories import put_device_token
from tests.reactions.factories import post_reaction
from tests.rondas.factories import create_ronda, share_checkin
from tests.stores.factories import create_store, post_confirmation
from tests.stories.factories import create_story, post_view


async def request_deletion(client, user, **overrides):
    body = {"password": user.password, **overrides}
    return await client.request("DELETE", "/me", json=body, headers=user.headers)


async def delete_account(client, user):
    (await request_deletion(client, user)).raise_for_status()


async def insert_report(factory, reporter, target_type, target_id):
    report = Report(
        reporter_id=reporter.id,
        target_type=target_type,
        target_id=target_id,
        created_at=factory.clock.get_time(),
    )
    return await factory.insert_row(report)


async def populate_account(factory, user, other_user):
    """Gives `user` a row in every table that an account can own."""
    client = factory.client
    brand = await factory.create_brand(created_by=user.id)
    variant = await factory.create_variant(brand, created_by=user.id)
    photo = await create_media(client, user)
    await client.patch("/me", json={"avatarMediaId": photo["id"]}, headers=user.headers)

    for actor, author in ((user, other_user), (other_user, user)):
        review = await factory.create_review(author, variant)
        await post_follow(client, actor, author)
        await post_reaction(client, actor, review)
        await create_comment(client, actor, review)
        await post_view(client, actor, await create_story(factory, author))
        await insert_report(factory, actor, "user", author.id)
    await factory.create_block(user, await factory.create_user())

    await share_checkin(factory, user, variant, await create_ronda(factory, user))
    other_ronda = await create_ronda(factory, other_user, members=[user])
    member_path = f"/rondas/{other_ronda['id']}/members/{user.id}"
    await client.delete(member_path, headers=other_user.headers)

    await create_store(factory, user)
    other_store = await create_store(factory, other_user)
    stock_path = f"/stores/{other_store['id']}/brands"
    await post_confirmation(factory, other_store, user)
    await client.post(stock_path, json={"variantId": str(variant.id)}, headers=user.headers)
    await client.post(f"{stock_path}/{variant.id}/absences", headers=user.headers)

    now = factory.clock.get_time()
    await factory.insert_row(NotificationReadMarker(user_id=user.id, read_until=now))
    await factory.insert_row(MutedNotificationType(user_id=user.id, type="follow"))
    await client.post("/me/wishlist", json={"variantId": str(variant.id)}, headers=user.headers)
    await put_device_token(client, user)
    await post_code_request(client, user.email)
