import asyncio
import os

from alembic import context
from sqlalchemy import Connection

import mateada.routers  # noqa: F401  Registers every model with Base.metadata.
from mateada.core.database import Base, create_engine


def apply_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()


async def connect_and_migrate() -> None:
    database_url = context.config.attributes.get("database_url") or os.environ["DATABASE_URL"]
    engine = create_engine(database_url)
    async with engine.connect() as connection:
        await connection.run_sync(apply_migrations)
    await engine.dispose()


asyncio.run(connect_and_migrate())
