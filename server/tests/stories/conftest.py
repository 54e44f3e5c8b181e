import pytest

from tests.stories.factories import create_story


@pytest.fixture
async def story(factory, user):
    return await create_story(factory, user)


@pytest.fixture
async def follower(factory, user):
    follower = await factory.create_user(display_name="Kasia")
    await factory.create_follow(follower, user)
    return follower
