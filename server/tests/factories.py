"""Creates test data. Posts go through the API, so they have every side effect of real ones."""

from dataclasses import dataclass
from uuid import UUID, uuid4

from httpx import AsyncClient
from sqlalchemy import update
from sqlalchemy.ext.asyncio import async_sessionmaker

from dev.clock import AdjustableClock
from dev.demo.users import DEMO_PASSWORD, DEMO_PASSWORD_HASH
from mateada.auth.sessions import create_session
from mateada.catalog.models import Brand, Variant
from mateada.core.config import Settings
from mateada.core.database import Base
from mateada.users.models import Block, Follow, User


@dataclass(frozen=True)
class SignedInUser:
    id: UUID
    email: str
    token: str
    password: str = DEMO_PASSWORD

    @property
    def headers(self):
        return {"Authorization": f"Bearer {self.token}"}


@dataclass(frozen=True)
class Factory:
    client: AsyncClient
    session_factory: async_sessionmaker
    settings: Settings
    clock: AdjustableClock

    async def insert_row(self, row):
        async with self.session_factory.begin() as db_session:
            db_session.add(row)
        return row

    async def update_row(self, model, row_id, **values):
        async with self.session_factory.begin() as db_session:
            await db_session.execute(update(model).where(model.id == row_id).values(**values))

    async def create_user(self, **overrides):
        now = self.clock.get_time()
        defaults = {
            "email": f"{uuid4().hex}@example.com",
            "password_hash": DEMO_PASSWORD_HASH,
            "display_name": "Drinker",
            "created_at": now,
        }
        user = await self.insert_row(User(**defaults | overrides))
        async with self.session_factory.begin() as db_session:
            session = create_session(db_session, user=user, settings=self.settings, now=now)
        return SignedInUser(id=user.id, email=user.email, token=session.token)

    async def create_follow(self, follower, followee):
        now = self.clock.get_time()
        await self.insert_row(
            Follow(follower_id=follower.id, followee_id=followee.id, created_at=now)
        )

    async def create_block(self, blocker, blocked):
        now = self.clock.get_time()
        await self.insert_row(Block(blocker_id=blocker.id, blocked_id=blocked.id, created_at=now))

    async def create_brand(self, **overrides):
        defaults = {
            "name": "Canarias",
            "country": "UY",
            "description": {"en": "Finely milled."},
            "colors": ["#E8B923", "#2F6B3A"],
            "status": "active",
        }
        return await self.insert_row(Brand(**defaults | overrides))

    async def create_variant(self, brand=None, **overrides):
        brand = brand or await self.create_brand()
        defaults = {
            "name": "Tradicional",
            "style": "traditional",
            "sort_index": 0,
            "status": "active",
        }
        return await self.insert_row(Variant(brand_id=brand.id, **defaults | overrides))

    async def post_review(self, user, variant, **overrides):
        ratings = {"overall": 4, "smoothness": 3, "bitterness": 3, "intensity": 3, "value": 3}
        body = {"variantId": str(variant.id), **ratings, **overrides}
        return await self.client.post("/reviews", json=body, headers=user.headers)

    async def post_checkin(self, user, variant, **overrides):
        body = {
            "id": str(uuid4()),
            "variantId": str(variant.id),
            "consumedAt": self.clock.get_time().isoformat(),
            "audience": "followers",
            **overrides,
        }
        return await self.client.post("/checkins", json=body, headers=user.headers)

    async def create_review(self, user, variant, **overrides):
        response = await self.post_review(user, variant, **overrides)
        return response.raise_for_status().json()["post"]

    async def create_checkin(self, user, variant, **overrides):
        response = await self.post_checkin(user, variant, **overrides)
        return response.raise_for_status().json()["post"]

    async def create_reviews(self, variant, ratings):
        """Creates one review, by a new user, for each dictionary in `ratings`."""
        for overrides in ratings:
            await self.create_review(await self.create_user(), variant, **overrides)


async def delete_all_rows(session_factory):
    async with session_factory.begin() as db_session:
        for table in reversed(Base.metadata.sorted_tables):
            await db_session.execute(table.delete())


def get_item_values(response, field="id"):
    """Returns `field` of every item of a list response."""
    return [item[field] for item in response.raise_for_status().json()["items"]]
