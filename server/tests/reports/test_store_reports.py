import asyncio
from datetime import timedelta

import pytest

from mateada.reports.models import Report
from mateada.stores.models import Store
from tests.stores.factories import create_store, get_store


@pytest.fixture
async def store(factory):
    return await create_store(factory)


async def post_report(factory, store, user=None, **overrides):
    user = user or await factory.create_user()
    body = {"targetType": "store", "targetId": store["id"], "reason": "closed"} | overrides
    return await factory.client.post("/reports", json=body, headers=user.headers)


@pytest.mark.parametrize(
    ("reasons", "expected"),
    [(["closed", "closed", "closed"], "closed"), (["closed", "closed", "incorrect"], "pending")],
)
async def test_three_concurrent_closed_reports_close_store(factory, store, reasons, expected):
    await asyncio.gather(*(post_report(factory, store, reason=reason) for reason in reasons))

    assert (await get_store(factory, store))["status"] == expected


async def test_repeated_report_counts_once(factory, store, user):
    report_ids = {(await post_report(factory, store, user)).json()["id"] for _ in range(3)}

    assert len(report_ids) == 1
    assert (await get_store(factory, store))["status"] == "pending"


@pytest.mark.parametrize(("days", "expected"), [(30, "closed"), (31, "pending")])
async def test_reports_count_for_30_days(factory, store, clock, days, expected):
    await post_report(factory, store)
    clock.advance_time(timedelta(days=days))

    for _ in range(2):
        await post_report(factory, store)

    assert (await get_store(factory, store))["status"] == expected


async def test_resolved_report_does_not_count(factory, store):
    report = (await post_report(factory, store)).json()
    await factory.update_row(Report, report["id"], status="resolved")

    for _ in range(2):
        await post_report(factory, store)

    assert (await get_store(factory, store))["status"] == "pending"


async def test_reporting_hidden_store_returns_404(factory, store):
    await factory.update_row(Store, store["id"], hidden=True)

    assert (await post_report(factory, store)).status_code == 404


async def test_reason_must_apply_to_target_type(factory, store):
    response = await post_report(factory, store, targetType="review")

    assert (response.status_code, response.json()["fields"]) == (422, ["reason"])


async def test_reports_are_limited_to_20_an_hour(factory, store, user):
    responses = [await post_report(factory, store, user) for _ in range(21)]

    assert [response.status_code for response in responses[-2:]] == [201, 429]
