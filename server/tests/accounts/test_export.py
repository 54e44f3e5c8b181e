from sqlalchemy import select

from mateada.auth.models import AuthSession, PasswordResetCode
from mateada.notifications.models import DeviceToken
from mateada.rondas.models import Ronda
from mateada.users.models import User
from tests.accounts.factories import insert_report, populate_account
from tests.comments.factories import create_comment
from tests.follows.factories import post_follow
from tests.reactions.factories import post_reaction
from tests.rondas.factories import create_ronda, share_checkin
from tests.stories.factories import create_story, post_view


async def get_export(client, user):
    return await client.get("/me/export", headers=user.headers)


async def get_records(client, user):
    return (await get_export(client, user)).raise_for_status().json()["records"]


async def test_export_contains_account(client, user):
    account = (await get_export(client, user)).json()["account"]

    assert (account["email"], account["displayName"]) == (user.email, "Lucía")


async def test_export_contains_rows_of_every_table(client, factory, user, other_user):
    await populate_account(factory, user, other_user)

    records = await get_records(client, user)

    assert [table_name for table_name, rows in records.items() if not rows] == []


async def test_exported_review_has_its_text_ratings_and_variant_name(
    client, factory, user, variant
):
    text = '"Rica" <b>y</b>\n\\suave 🧉'
    await factory.create_review(user, variant, text=text, smoothness=5)

    [post] = (await get_records(client, user))["posts"]

    assert (post["text"], post["smoothness"]) == (text, 5)
    assert post["variantName"] == "Canarias Tradicional"


async def test_export_names_followed_user(client, factory, user, other_user):
    await factory.create_follow(user, other_user)

    assert (await get_records(client, user))["follows"] == [
        {
            "followeeName": "Thiago",
            "followeeId": str(other_user.id),
            "createdAt": "2027-03-10T15:00:00Z",
        }
    ]


async def test_export_omits_name_of_invisible_ronda(client, factory, user, other_user, variant):
    ronda = await create_ronda(factory, other_user, members=[user])
    await share_checkin(factory, user, variant, ronda)
    await client.delete(f"/rondas/{ronda['id']}/membership", headers=user.headers)

    [share] = (await get_records(client, user))["postShares"]

    assert share["rondaName"] is None


async def test_export_omits_actions_of_other_users(client, factory, user, other_user, variant):
    review = await factory.create_review(user, variant)
    await create_ronda(factory, user, members=[other_user])
    await post_follow(client, other_user, user)
    await post_reaction(client, other_user, review)
    await create_comment(client, other_user, review)
    await post_view(client, other_user, await create_story(factory, user))
    await insert_report(factory, other_user, "user", user.id)
    await factory.create_block(other_user, user)

    records = await get_records(client, user)

    table_names = ["blocks", "comments", "follows", "reactions", "reports", "storyViews"]
    assert [records[table_name] for table_name in table_names] == [[]] * 6
    assert str(other_user.id) not in str(records)


async def test_export_omits_secrets(client, factory, session_factory, user, other_user):
    await populate_account(factory, user, other_user)
    secret_columns = [
        User.password_hash,
        AuthSession.id,
        PasswordResetCode.code_hash,
        DeviceToken.token,
        Ronda.invite_code,
    ]
    secrets = [other_user.email]
    async with session_factory() as db_session:
        for column in secret_columns:
            secrets += await db_session.scalars(select(column))

    export_text = (await get_export(client, user)).raise_for_status().text

    assert [secret for secret in secrets if str(secret) in export_text] == []


async def test_eleventh_export_in_an_hour_returns_429(client, user):
    responses = [await get_export(client, user) for _ in range(11)]

    assert [response.status_code for response in responses] == [200] * 10 + [429]
