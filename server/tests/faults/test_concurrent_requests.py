"""The unique rules and limits whose features' own tests send one request at a time."""

import asyncio
from collections import Counter

import pytest

from mateada.accounts.export import EXPORT_LIMIT
from mateada.auth.password_reset import ADDRESS_REQUEST_LIMIT, EMAIL_REQUEST_LIMIT
from mateada.auth.service import ADDRESS_LOGIN_LIMIT, EMAIL_LOGIN_LIMIT, SIGNUP_LIMIT
from mateada.badges.models import UserBadge
from mateada.catalog.submissions import SUBMISSION_LIMIT
from mateada.comments.service import COMMENT_LIMIT
from mateada.core.database import Base
from mateada.core.rate_limits import RateLimitCounter
from mateada.media.uploads import UPLOAD_LIMIT
from mateada.reports.service import REPORT_LIMIT
from mateada.rondas import invites
from mateada.users.models import Follow
from tests.blocks.factories import post_block
from tests.faults.writes import count_rows
from tests.follows.factories import post_follow
from tests.media.factories import create_media
from tests.rondas.factories import create_ronda, post_ronda
from tests.stores.factories import create_store
from tests.stories.factories import create_story

CLIENT_ADDRESS = "127.0.0.1"
EMAIL = "ana@example.com"
SIGNUP_BODY = {"email": EMAIL, "password": "yerba con palo", "displayName": "Ana"}
REPORT_BODY = {"targetType": "store", "targetId": "{store[id]}", "reason": "closed"}
VARIANT_BODY = {"brand": "{variant.brand_id}", "name": "Serena", "style": "flavored"}
INVITE_ROUTE = "POST /rondas/{own_ronda[id]}/invite/emails"
UNIQUE_RULES = [
    ("follows", "POST /follows", {"followeeId": "{other_user.id}"}),
    ("notifications", "POST /follows", {"followeeId": "{other_user.id}"}),
    ("blocks", "POST /blocks", {"userId": "{other_user.id}"}),
    ("wishlist_items", "POST /me/wishlist", {"variantId": "{variant.id}"}),
    ("ronda_members", "POST /rondas/join", {"inviteCode": "{ronda[inviteCode]}"}),
    ("store_confirmations", "POST /stores/{store[id]}/confirmations", {}),
    ("store_brands", "POST /stores/{store[id]}/brands", {"variantId": "{variant.id}"}),
    ("stock_absences", "POST /stores/{store[id]}/brands/{stocked_variant.id}/absences", {}),
    ("variants", "POST /variants", VARIANT_BODY),
    ("reports", "POST /reports", REPORT_BODY),
    ("stories", "POST /stories", {"mediaId": "{media[id]}", "audience": "followers"}),
    ("story_views", "POST /stories/{story[id]}/views", {}),
    ("device_tokens", "PUT /me/device-token", {"token": "device-token", "platform": "ios"}),
]
RATE_LIMITS = [
    (SIGNUP_LIMIT, CLIENT_ADDRESS, "POST /auth/signup", SIGNUP_BODY),
    (ADDRESS_LOGIN_LIMIT, CLIENT_ADDRESS, "POST /auth/login", SIGNUP_BODY),
    (EMAIL_LOGIN_LIMIT, EMAIL, "POST /auth/login", SIGNUP_BODY),
    (ADDRESS_REQUEST_LIMIT, CLIENT_ADDRESS, "POST /auth/reset-codes", {"email": EMAIL}),
    (EMAIL_REQUEST_LIMIT, EMAIL, "POST /auth/reset-codes", {"email": EMAIL}),
    (invites.ADDRESS_CODE_LIMIT, CLIENT_ADDRESS, "POST /rondas/join", {"inviteCode": "WRONG"}),
    (invites.USER_CODE_LIMIT, "{user.id}", "POST /rondas/join", {"inviteCode": "WRONG"}),
    (invites.SENDER_EMAIL_LIMIT, "{user.id}", INVITE_ROUTE, {"email": EMAIL}),
    (invites.RECIPIENT_EMAIL_LIMIT, EMAIL, INVITE_ROUTE, {"email": EMAIL}),
    (COMMENT_LIMIT, "{user.id}", "POST /posts/{review[id]}/comments", {"text": "Salud!"}),
    (REPORT_LIMIT, "{user.id}", "POST /reports", REPORT_BODY),
    (SUBMISSION_LIMIT, "{user.id}", "POST /variants", VARIANT_BODY),
    (UPLOAD_LIMIT, "{user.id}", "POST /media", {}),
    (EXPORT_LIMIT, "{user.id}", "GET /me/export", {}),
]


async def count_statuses(send_request):
    """Sends four requests at once."""
    responses = await asyncio.gather(*(send_request() for _ in range(4)))
    return Counter(response.status_code for response in responses)


@pytest.fixture
async def build_request(client, factory, user, other_user, variant):
    """Fills the placeholders of a route and a body, and returns the function that sends them."""
    followee = await factory.create_user()
    await factory.create_follow(user, followee)
    stocked_variant = await factory.create_variant()
    rows = {
        "other_user": other_user,
        "variant": variant,
        "stocked_variant": stocked_variant,
        "review": await factory.create_review(other_user, variant),
        "store": await create_store(factory, other_user, variantIds=[str(stocked_variant.id)]),
        "ronda": await create_ronda(factory, other_user),
        "own_ronda": await create_ronda(factory, user),
        "media": await create_media(client, user),
        "story": await create_story(factory, followee),
    }

    def build_request(route, body_template):
        method, path = route.format_map(rows).split()
        body = {name: value.format_map(rows) for name, value in body_template.items()}
        return lambda: client.request(method, path, json=body, headers=user.headers)

    return build_request


@pytest.mark.parametrize(("table_name", "route", "body"), UNIQUE_RULES)
async def test_repeated_requests_succeed_and_insert_one_row(
    factory, build_request, table_name, route, body
):
    table = Base.metadata.tables[table_name]
    initial_row_count = await count_rows(factory, table)

    statuses = await count_statuses(build_request(route, body))

    assert set(statuses) <= {200, 201, 204}
    assert await count_rows(factory, table) == initial_row_count + 1


@pytest.mark.parametrize(("limit", "subject", "route", "body"), RATE_LIMITS)
async def test_one_request_gets_last_attempt(
    factory, user, build_request, limit, subject, route, body
):
    counter = RateLimitCounter(
        key=limit.build_key(subject.format(user=user)),
        attempt_count=limit.max_attempts - 1,
        expires_at=factory.clock.get_time() + limit.window,
    )
    async with factory.session_factory.begin() as db_session:
        await db_session.merge(counter)

    statuses = await count_statuses(build_request(route, body))

    assert statuses[429] == 3


async def test_one_signup_gets_email(client):
    statuses = await count_statuses(lambda: client.post("/auth/signup", json=SIGNUP_BODY))

    assert statuses == {201: 1, 409: 3}


async def test_first_checkins_earn_one_badge(factory, user, variant):
    statuses = await count_statuses(lambda: factory.post_checkin(user, variant))

    assert (statuses, await count_rows(factory, UserBadge)) == ({201: 4}, 1)


async def test_one_checkin_fills_posting_window(factory, user, variant, monkeypatch):
    monkeypatch.setattr("mateada.checkins.limits.MAX_PER_POSTING_WINDOW", 1)

    assert await count_statuses(lambda: factory.post_checkin(user, variant)) == {201: 1, 429: 3}


async def test_one_ronda_gets_last_membership(factory, user, monkeypatch):
    monkeypatch.setattr("mateada.rondas.memberships.MAX_RONDAS_PER_USER", 1)

    assert await count_statuses(lambda: post_ronda(factory, user)) == {201: 1, 409: 3}


async def test_follow_concurrent_with_block_leaves_no_follow(client, factory, user, other_user):
    await asyncio.gather(
        post_follow(client, user, other_user), post_block(client, other_user, user)
    )

    assert await count_rows(factory, Follow) == 0
