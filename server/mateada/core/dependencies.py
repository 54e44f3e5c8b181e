"""Request dependencies that every feature uses."""

from collections.abc import AsyncIterator
from datetime import datetime
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import AsyncSession

from mateada.core.clock import Clock
from mateada.core.config import Settings
from mateada.core.rate_limits import RateLimiter


async def open_db_session(connection: HTTPConnection) -> AsyncIterator[AsyncSession]:
    async with connection.app.state.session_factory.begin() as db_session:
        yield db_session


async def get_current_time(connection: HTTPConnection) -> datetime:
    clock: Clock = connection.app.state.services.clock
    return clock.get_time()


async def get_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.app.state.settings
    return settings


async def get_rate_limiter(connection: HTTPConnection) -> RateLimiter:
    rate_limiter: RateLimiter = connection.app.state.rate_limiter
    return rate_limiter


async def get_client_address(connection: HTTPConnection) -> str:
    return connection.client.host if connection.client else "unknown"


# scope="function" commits the transaction before the response is sent.
DatabaseSession = Annotated[AsyncSession, Depends(open_db_session, scope="function")]
CurrentTime = Annotated[datetime, Depends(get_current_time)]
AppSettings = Annotated[Settings, Depends(get_settings)]
AppRateLimiter = Annotated[RateLimiter, Depends(get_rate_limiter)]
ClientAddress = Annotated[str, Depends(get_client_address)]
