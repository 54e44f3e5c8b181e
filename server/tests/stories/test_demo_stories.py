from datetime import timedelta

from sqlalchemy import func, select

from dev.demo.context import DemoContext
from dev.demo.stories import replace_demo_stories
from dev.demo.users import create_demo_users
from mateada.stories.models import Story


async def test_demo_stories_are_unexpired_after_later_start(session_factory, settings, clock):
    second_start_time = clock.get_time() + timedelta(days=3)
    async with session_factory.begin() as db_session:
        context = DemoContext(db_session, settings, clock.get_time())
        await create_demo_users(context)
        await replace_demo_stories(context)

    async with session_factory.begin() as db_session:
        await replace_demo_stories(DemoContext(db_session, settings, second_start_time))

        assert await db_session.scalar(select(func.min(Story.expires_at))) > second_start_time
