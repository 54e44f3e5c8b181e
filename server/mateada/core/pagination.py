"""Keyset pagination. A cursor is the sort key and the ID of the previous page's last row.

`paginate_*` add bind parameters, not values, so a paged statement can be built once at import.
"""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Callable
from dataclasses import dataclass
from datetime import UTC, datetime
from typing import Annotated, Any, Generic, TypeVar
from uuid import UUID

from fastapi import Depends, Query
from pydantic import AwareDatetime, Field, TypeAdapter
from pydantic_core import to_json
from sqlalchemy import (
    DateTime,
    Integer,
    Row,
    Select,
    SQLColumnExpression,
    Text,
    Uuid,
    bindparam,
    tuple_,
)
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.types import TypeEngine

from mateada.core.errors import InvalidInputError
from mateada.core.schemas import Schema, UserText

Item = TypeVar("Item")
SortKey = TypeVar("SortKey")
AnyRow = Row[*tuple[Any, ...]]
AnySelect = Select[*tuple[Any, ...]]
PageLimit = Annotated[int, Query(ge=1, le=100)]

DEFAULT_LIMIT = 20
MIN_TIME = datetime(1970, 1, 1, tzinfo=UTC)
MAX_TIME = datetime(9999, 1, 1, tzinfo=UTC)
CursorTime = Annotated[AwareDatetime, Field(ge=MIN_TIME, le=MAX_TIME)]
TIME_CURSOR = TypeAdapter(tuple[CursorTime, UUID])
NAME_CURSOR = TypeAdapter(tuple[UserText, UUID])
MAX_COUNT = 2**31 - 1
CursorCount = Annotated[int, Field(ge=0, le=MAX_COUNT)]
COUNT_CURSOR = TypeAdapter(tuple[CursorCount, UUID])


class Page(Schema, Generic[Item]):
    items: list[Item]
    next_cursor: str | None


@dataclass(frozen=True)
class PageRequest:
    cursor_key: datetime | str | int
    cursor_id: UUID
    limit: int


def decode_cursor(cursor: str, adapter: TypeAdapter[tuple[SortKey, UUID]]) -> tuple[SortKey, UUID]:
    try:
        return adapter.validate_json(urlsafe_b64decode(cursor))
    except ValueError as error:
        raise InvalidInputError("invalid_input", "cursor is malformed", field="cursor") from error


async def parse_time_page(cursor: str = "", limit: PageLimit = DEFAULT_LIMIT) -> PageRequest:
    position = decode_cursor(cursor, TIME_CURSOR) if cursor else (MAX_TIME, UUID(int=0))
    return PageRequest(*position, limit)


async def parse_name_page(cursor: str = "", limit: PageLimit = DEFAULT_LIMIT) -> PageRequest:
    position = decode_cursor(cursor, NAME_CURSOR) if cursor else ("", UUID(int=0))
    return PageRequest(*position, limit)


async def parse_count_page(cursor: str = "", limit: PageLimit = DEFAULT_LIMIT) -> PageRequest:
    position = decode_cursor(cursor, COUNT_CURSOR) if cursor else (MAX_COUNT, UUID(int=0))
    return PageRequest(*position, limit)


TimePage = Annotated[PageRequest, Depends(parse_time_page)]
NamePage = Annotated[PageRequest, Depends(parse_name_page)]
CountPage = Annotated[PageRequest, Depends(parse_count_page)]


def paginate_descending(
    statement: AnySelect,
    key_column: SQLColumnExpression[Any],
    id_column: SQLColumnExpression[UUID],
    key_type: TypeEngine[Any],
) -> AnySelect:
    cursor = tuple_(bindparam("cursor_key", type_=key_type), bindparam("cursor_id", type_=Uuid))
    return (
        statement.add_columns(key_column.label("cursor_key"), id_column.label("cursor_id"))
        .where(tuple_(key_column, id_column) < cursor)
        .order_by(key_column.desc(), id_column.desc())
        .limit(bindparam("row_limit", type_=Integer))
    )


def paginate_by_time(
    statement: AnySelect,
    time_column: SQLColumnExpression[Any],
    id_column: SQLColumnExpression[UUID],
) -> AnySelect:
    """Sorts newest first. Pairs with the `TimePage` dependency."""
    return paginate_descending(statement, time_column, id_column, DateTime(timezone=True))


def paginate_by_count(
    statement: AnySelect,
    count_column: SQLColumnExpression[int],
    id_column: SQLColumnExpression[UUID],
) -> AnySelect:
    """Sorts largest first. Pairs with the `CountPage` dependency."""
    return paginate_descending(statement, count_column, id_column, Integer())


def paginate_by_name(
    statement: AnySelect,
    name_column: SQLColumnExpression[str],
    id_column: SQLColumnExpression[UUID],
) -> AnySelect:
    """Sorts alphabetically. Pairs with the `NamePage` dependency."""
    cursor_name = bindparam("cursor_key", type_=Text)
    return (
        statement.add_columns(name_column.label("cursor_key"), id_column.label("cursor_id"))
        .where(
            tuple_(name_column, id_column) > tuple_(cursor_name, bindparam("cursor_id", type_=Uuid))
        )
        .order_by(name_column, id_column)
        .limit(bindparam("row_limit", type_=Integer))
    )


async def fetch_page(
    db_session: AsyncSession,
    statement: AnySelect,
    page: PageRequest,
    build_item: Callable[[AnyRow], Item],
    **parameters: object,
) -> Page[Item]:
    # One extra row shows whether another page exists.
    position = {
        "cursor_key": page.cursor_key,
        "cursor_id": page.cursor_id,
        "row_limit": page.limit + 1,
    }
    rows = (await db_session.execute(statement, position | parameters)).all()
    next_cursor = None
    if len(rows) > page.limit:
        last_row = rows[page.limit - 1]
        next_cursor = urlsafe_b64encode(to_json([last_row.cursor_key, last_row.cursor_id])).decode()
    return Page(items=[build_item(row) for row in rows[: page.limit]], next_cursor=next_cursor)
