"""Sends generated input to every operation of the OpenAPI document."""

import json
import os
from contextlib import asynccontextmanager
from functools import partial
from unittest.mock import AsyncMock, patch
from urllib.parse import quote

import bcrypt
import pytest
from httpx import ASGITransport, AsyncClient
from hypothesis import HealthCheck, given
from hypothesis import settings as hypothesis_settings
from hypothesis import strategies as st
from sqlalchemy import select
from sqlalchemy.ext.asyncio import async_sessionmaker

from mateada.core.database import Base
from mateada.rondas.models import Ronda
from tests.accounts.factories import populate_account
from tests.factories import Factory, delete_all_rows
from tests.faults.strategies import RequestStrategies, corrupt_request
from tests.rondas.factories import create_ronda
from tests.stories.factories import create_ronda_story
from tests.test_guest_access import OPENAPI_PATH, ROUTES

# Per operation. Set the variable to a few hundred for a longer run.
EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", "20"))
DOCUMENT = json.loads(OPENAPI_PATH.read_text())
TABLE_NAMES_BY_FIELD = {
    "brand_id": "brands",
    "checkin_id": "posts",
    "comment_id": "comments",
    "followee_id": "users",
    "media_id": "media",
    "post_id": "posts",
    "review_id": "posts",
    "ronda_id": "rondas",
    "store_id": "stores",
    "story_id": "stories",
    "user_id": "users",
    "variant_id": "variants",
}


@pytest.fixture(scope="module")
async def factory(app, settings, services):
    """Without rate limits, which would answer before the services, and with cheap hashing."""
    await delete_all_rows(app.state.session_factory)
    with (
        patch.object(app.state.rate_limiter, "count_attempt", AsyncMock()),
        patch("bcrypt.gensalt", return_value=bcrypt.gensalt(rounds=4)),
    ):
        async with AsyncClient(transport=ASGITransport(app), base_url="http://test") as client:
            yield Factory(client, app.state.session_factory, settings, services.clock)


@pytest.fixture(scope="module")
async def moderator(factory):
    """Owns a row in every table, and has access to every route."""
    moderator = await factory.create_user(is_moderator=True)
    other_user = await factory.create_user()
    ronda = await create_ronda(factory, moderator, members=[other_user], visibility="public")
    await create_ronda_story(factory, other_user, ronda)
    await populate_account(factory, moderator, other_user)
    await factory.create_variant()
    return moderator


@pytest.fixture(scope="module")
async def request_strategies(factory, moderator):
    ids_by_field = {}
    async with factory.session_factory() as db_session:
        for field, table_name in TABLE_NAMES_BY_FIELD.items():
            row_ids = await db_session.scalars(select(Base.metadata.tables[table_name].c.id))
            ids_by_field[field] = [str(row_id) for row_id in row_ids]
        invite_codes = list(await db_session.scalars(select(Ronda.invite_code)))
    now = factory.clock.get_time()
    known_values = ids_by_field | {
        "uuid": [row_id for row_ids in ids_by_field.values() for row_id in row_ids],
        "date": [now.date().isoformat()],
        "date-time": [now.isoformat()],
        "email": [moderator.email],
        "password": [moderator.password],
        "invite_code": invite_codes,
        "code": ["12345678", *invite_codes],
        "address": ["Verdi 48, Barcelona"],
        "website": ["example.com"],
        "country": ["UY"],
        "open": ["09:00"],
        "close": ["24:00"],
    }
    return RequestStrategies(DOCUMENT["components"]["schemas"], known_values)


@pytest.fixture(scope="module", params=ROUTES)
def route(request):
    return request.param.split()


@pytest.fixture(scope="module")
def requests(request_strategies, route):
    method, path = route
    typed_requests = request_strategies.build_request(DOCUMENT["paths"][path][method.lower()])
    return typed_requests | corrupt_request(typed_requests)


@asynccontextmanager
async def roll_back_writes(app):
    """Gives every example the same rows, even after an earlier one deleted some."""
    async with app.state.session_factory() as outer_session:
        session_factory = async_sessionmaker(
            await outer_session.connection(),
            expire_on_commit=False,
            join_transaction_mode="create_savepoint",
        )
        with pytest.MonkeyPatch.context() as monkeypatch:
            monkeypatch.setattr(app.state, "session_factory", session_factory)
            yield


def build_url(path, request):
    encode_text = partial(quote, safe="", errors="surrogatepass")
    path_values = {name: encode_text(str(value)) for name, value in request["path"].items()}
    pairs = [
        f"{name}={encode_text(str(value))}"
        for name, value in request["query"].items()
        if value is not None
    ]
    return f"{path.format_map(path_values)}?{'&'.join(pairs)}"


@hypothesis_settings(max_examples=EXAMPLE_COUNT, suppress_health_check=[HealthCheck.too_slow])
@given(data=st.data())
async def test_input_causes_no_server_error(app, factory, moderator, route, requests, data):
    method, path = route
    request = data.draw(requests)

    async with roll_back_writes(app):
        response = await factory.client.request(
            method,
            build_url(path, request),
            # Unlike the client's encoder, `json.dumps` accepts NaN and lone surrogates.
            content=json.dumps(request["body"]),
            headers=moderator.headers | {"Content-Type": "application/json"},
        )

    assert response.status_code < 500
    # No request is concurrent here, so this code would hide an unchecked constraint.
    assert "concurrent_change" not in response.text
