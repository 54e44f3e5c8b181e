"""Builds an account's export from the schema's metadata."""

from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import Column, ColumnElement, Executable, Label, Table, select
from sqlalchemy.ext.asyncio import AsyncSession

from mateada.accounts.export_columns import COUNTERPART_COLUMNS, OMITTED_COLUMNS, OWNER_COLUMNS
from mateada.accounts.schemas import AccountExportResponse
from mateada.catalog.models import Brand, Variant
from mateada.core.database import Base
from mateada.core.rate_limits import RateLimit, RateLimiter
from mateada.posts.models import Post
from mateada.rondas.models import PostShare, Ronda
from mateada.stores.models import Store
from mateada.users.models import User
from mateada.users.service import get_account
from mateada.visibility.catalog import is_entry_visible
from mateada.visibility.rondas import is_ronda_visible
from mateada.visibility.stores import is_store_visible
from mateada.visibility.users import USER_ID, is_user_visible

EXPORT_LIMIT = RateLimit("exports", max_attempts=10, window=timedelta(hours=1))

# An ID means nothing outside the app, so a reference to one of these tables comes with its name.
NAME_STATEMENTS = {
    "brands": select(Brand.name).where(is_entry_visible(Brand, USER_ID)),
    "variants": select(Brand.name + " " + Variant.name)
    .join_from(Variant, Brand)
    .where(is_entry_visible(Brand, USER_ID), is_entry_visible(Variant, USER_ID)),
    "stores": select(Store.name).where(is_store_visible(USER_ID)),
    "rondas": select(Ronda.name).where(is_ronda_visible(USER_ID)),
    "users": select(User.display_name).where(is_user_visible(User.id, USER_ID)),
}


def is_column_exported(column: Column[Any]) -> bool:
    if any(foreign_key.column.table.name == "users" for foreign_key in column.foreign_keys):
        return column in COUNTERPART_COLUMNS
    return column.computed is None and column not in OMITTED_COLUMNS


def build_name_columns(columns: list[Column[Any]]) -> list[Label[str]]:
    """Returns `variant_name` for `variant_id`, and so on."""
    return [
        NAME_STATEMENTS[foreign_key.column.table.name]
        .where(foreign_key.column == column)
        .scalar_subquery()
        .label(f"{column.name.removesuffix('_id')}_name")
        for column in columns
        for foreign_key in column.foreign_keys
        if foreign_key.column.table.name in NAME_STATEMENTS
    ]


def select_records(table: Table, is_owned: ColumnElement[bool]) -> Executable:
    columns = [column for column in table.columns if is_column_exported(column)]
    sort_columns = [table.c.created_at] if "created_at" in table.c else []
    return (
        select(*build_name_columns(columns), *columns)
        .where(is_owned)
        .order_by(*sort_columns, *table.primary_key)
    )


RECORD_STATEMENTS = {
    **{
        column.table.name: select_records(column.table, column == USER_ID)
        for column in OWNER_COLUMNS
    },
    # The one table that belongs to a user only through another table.
    "post_shares": select_records(
        Base.metadata.tables["post_shares"],
        PostShare.post_id.in_(select(Post.id).where(Post.author_id == USER_ID)),
    ),
}


async def export_account(
    db_session: AsyncSession, rate_limiter: RateLimiter, *, user_id: UUID, now: datetime
) -> AccountExportResponse:
    await rate_limiter.count_attempt(EXPORT_LIMIT, user_id)
    records = {}
    for table_name in sorted(RECORD_STATEMENTS):
        result = await db_session.execute(RECORD_STATEMENTS[table_name], {"user_id": user_id})
        field_names = list(map(to_camel, result.keys()))
        records[to_camel(table_name)] = [dict(zip(field_names, row, strict=True)) for row in result]
    account = await get_account(db_session, user_id=user_id)
    return AccountExportResponse(exported_at=now, account=account, records=records)
