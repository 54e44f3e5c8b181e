import pytest

from tests.rondas.factories import create_ronda


@pytest.fixture
async def owner(factory):
    return await factory.create_user(display_name="Olivia")


@pytest.fixture
async def member(factory):
    return await factory.create_user(display_name="Martín")


@pytest.fixture
async def ronda(factory, owner, member):
    return await create_ronda(factory, owner, members=[member])


@pytest.fixture
def ronda_path(ronda):
    return f"/rondas/{ronda['id']}"


@pytest.fixture
async def public_ronda(factory, owner):
    return await create_ronda(factory, owner, name="First Gourd", visibility="public")


@pytest.fixture
def public_ronda_path(public_ronda):
    return f"/rondas/{public_ronda['id']}"
