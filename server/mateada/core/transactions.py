"""Database access for commands that run outside the web server."""

import asyncio
from collections.abc import Awaitable, Callable
from typing import TypeVar

from sqlalchemy.ext.asyncio import AsyncSession, async_sessionmaker

from mateada.core.database import create_engine

Result = TypeVar("Result")


def run_transaction(
    database_url: str, operation: Callable[[AsyncSession], Awaitable[Result]]
) -> Result:
    async def run_operation() -> Result:
        engine = create_engine(database_url)
        try:
            async with async_sessionmaker(engine, expire_on_commit=False).begin() as db_session:
                return await operation(db_session)
        finally:
            await engine.dispose()

    return asyncio.run(run_operation())
