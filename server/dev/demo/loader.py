"""Fictional data that makes every screen look inhabited. Deterministic, and dated from today."""

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.community import create_demo_community
from dev.demo.context import DemoContext
from dev.demo.moderation import create_demo_moderation
from dev.demo.notifications import create_demo_notifications
from dev.demo.photos import create_demo_photos
from dev.demo.posts import create_demo_posts
from dev.demo.rondas import create_demo_rondas
from dev.demo.stores import create_demo_stores
from dev.demo.stories import replace_demo_stories
from dev.demo.users import DEMO_USERS, create_demo_users
from dev.demo.wishlists import create_demo_wishlists
from mateada.core.clock import SystemClock
from mateada.core.config import Settings
from mateada.users.models import User


async def load_demo_data(db_session: AsyncSession, *, settings: Settings) -> bool:
    """Returns False, changing nothing, for a database that has only real users."""
    context = DemoContext(db_session, settings, SystemClock().get_time())
    if not await db_session.scalar(select(User.id).limit(1)):
        await create_demo_users(context)
        await create_demo_posts(context)
        await create_demo_stores(context)
        await create_demo_wishlists(context)
        await create_demo_photos(context)
        await create_demo_community(context)
        await create_demo_rondas(context)
        await create_demo_notifications(context)
        await create_demo_moderation(context)
    await replace_demo_stories(context)
    return await db_session.get(User, DEMO_USERS[0].id) is not None
