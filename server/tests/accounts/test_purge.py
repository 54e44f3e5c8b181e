from functools import partial

import pytest
from sqlalchemy import Text, cast, select

from mateada.accounts.deletion import purge_deleted_accounts
from mateada.catalog.models import Brand, Variant
from mateada.core.database import Base
from mateada.jobs import run_job
from mateada.reports.models import Report
from mateada.stores.models import Store, StoreBrand
from mateada.users.models import User
from tests.accounts.factories import delete_account, insert_report, populate_account
from tests.comments.factories import create_comment
from tests.factories import get_item_values
from tests.media.factories import list_stored_files
from tests.rondas.factories import create_ronda
from tests.stores.factories import create_store
from tests.stories.factories import create_story


@pytest.fixture
def run_purge(session_factory, settings, clock):
    return partial(run_job, purge_deleted_accounts, session_factory, settings, clock)


@pytest.fixture
async def purged_user(client, factory, user, other_user, run_purge):
    await populate_account(factory, user, other_user)
    await delete_account(client, user)
    await run_purge()
    return user


async def list_values(session_factory, column):
    async with session_factory() as db_session:
        return (await db_session.scalars(select(column))).all()


async def test_purge_leaves_no_row_of_account(session_factory, purged_user):
    identifiers = [str(purged_user.id), purged_user.email, "Lucía"]

    remaining_rows = [
        (table.name, row_text)
        for table in Base.metadata.tables.values()
        for row_text in await list_values(session_factory, cast(table.table_valued(), Text))
        if any(identifier in row_text for identifier in identifiers)
    ]

    assert remaining_rows == []


async def test_purge_leaves_no_file_of_account(settings, purged_user):
    assert not (settings.media_directory / str(purged_user.id)).exists()


async def test_purge_keeps_data_of_other_accounts(client, settings, other_user, purged_user):
    reviews = await client.get(f"/users/{other_user.id}/reviews")

    assert len(get_item_values(reviews)) == 1
    assert list_stored_files(settings, other_user) == ["full", "thumbnail"]


async def test_purge_keeps_stores_and_brands_without_author(session_factory, purged_user):
    columns = [Store.created_by, StoreBrand.reported_by, Brand.created_by, Variant.created_by]

    counts = [(await list_values(session_factory, column)).count(None) for column in columns]

    assert counts == [1, 1, 1, 1]


async def test_purge_keeps_suspended_account(factory, session_factory, clock, user, run_purge):
    await factory.update_row(User, user.id, suspended_at=clock.get_time())

    await run_purge()

    assert await list_values(session_factory, User.id) == [user.id]


async def test_purge_deletes_reports_about_account_and_its_content(
    client, factory, session_factory, user, other_user, variant, run_purge
):
    review = await factory.create_review(user, variant)
    checkin = await factory.create_checkin(user, variant)
    targets = [
        ("user", {"id": user.id}),
        ("review", review),
        ("checkin", checkin),
        ("comment", await create_comment(client, user, review)),
        ("story", await create_story(factory, user)),
        ("ronda", await create_ronda(factory, user)),
    ]
    for target_type, target in targets:
        await insert_report(factory, other_user, target_type, target["id"])
    await client.delete(f"/posts/{checkin['id']}", headers=user.headers)
    await delete_account(client, user)

    await run_purge()

    assert await list_values(session_factory, Report.target_type) == []


async def test_purge_keeps_reports_about_remaining_content(
    client, factory, session_factory, user, other_user, run_purge
):
    store = await create_store(factory, user)
    ronda = await create_ronda(factory, user, members=[other_user])
    await insert_report(factory, other_user, "store", store["id"])
    await insert_report(factory, other_user, "ronda", ronda["id"])
    await delete_account(client, user)

    await run_purge()

    assert sorted(await list_values(session_factory, Report.target_type)) == ["ronda", "store"]


async def test_purge_transfers_ronda_created_during_deletion(
    client, factory, clock, user, other_user, run_purge
):
    ronda = await create_ronda(factory, user, members=[other_user])
    await factory.update_row(User, user.id, deleted_at=clock.get_time())

    await run_purge()

    response = await client.get(f"/rondas/{ronda['id']}", headers=other_user.headers)
    assert (response.json()["role"], response.json()["memberCount"]) == ("owner", 1)


def test_purge_is_scheduled_daily(app):
    triggers = {job.name: str(job.trigger) for job in app.state.scheduler.get_jobs()}

    assert triggers["purge_deleted_accounts"] == (
        "cron[month='*', day='*', day_of_week='*', hour='6', minute='15']"
    )
