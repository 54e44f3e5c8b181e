"""Creates and migrates the databases for development, tests and benchmarks."""

import asyncio
import os
import sys
from pathlib import Path

from alembic import command
from alembic.config import Config
from asyncpg import PostgresError
from sqlalchemy import make_url, text
from sqlalchemy.exc import DBAPIError

from mateada.catalog.reference_data import load_catalog
from mateada.core.database import create_engine
from mateada.core.transactions import run_transaction

SERVER_DIRECTORY = Path(__file__).parent.parent


def get_database_url(name_suffix: str = "") -> str:
    """Returns DATABASE_URL, with `name_suffix` appended to the database's name."""
    url = make_url(os.environ.get("DATABASE_URL") or "postgresql:///mateada")
    return url.set(database=f"{url.database}{name_suffix}").render_as_string(hide_password=False)


async def create_database(database_url: str, *, drop_existing: bool) -> None:
    url = make_url(database_url)
    engine = create_engine(url.set(database="postgres").render_as_string(hide_password=False))
    quoted_name = engine.dialect.identifier_preparer.quote_identifier(str(url.database))
    async with engine.execution_options(isolation_level="AUTOCOMMIT").connect() as connection:
        if drop_existing:
            await connection.execute(text(f"DROP DATABASE IF EXISTS {quoted_name} WITH (FORCE)"))
        exists_statement = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if not await connection.scalar(exists_statement, {"name": url.database}):
            await connection.execute(
                text(f"CREATE DATABASE {quoted_name} TEMPLATE template0 ENCODING 'UTF8'")
            )
    await engine.dispose()


def prepare_database(database_url: str, *, drop_existing: bool = False) -> None:
    """Leaves the database as a new production database is: migrated, with the catalog."""
    try:
        asyncio.run(create_database(database_url, drop_existing=drop_existing))
    except (OSError, PostgresError, DBAPIError) as error:
        cause = str(error).splitlines()[0]
        sys.exit(
            f"Cannot use {make_url(database_url)} ({cause}): start PostgreSQL, and set "
            "DATABASE_URL to an address whose role can create databases."
        )
    config = Config(SERVER_DIRECTORY / "alembic.ini", attributes={"database_url": database_url})
    command.upgrade(config, "head")
    run_transaction(database_url, load_catalog)
