"""The engine factory, the declarative base and shared column definitions."""

import enum
from datetime import datetime
from typing import Annotated
from uuid import UUID, uuid4

from sqlalchemy import DateTime, Enum, ForeignKey, MetaData, Text, make_url
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine
from sqlalchemy.orm import DeclarativeBase, mapped_column, registry

PrimaryKey = Annotated[UUID, mapped_column(primary_key=True, default=uuid4)]
UserReference = Annotated[UUID, mapped_column(ForeignKey("users.id", ondelete="CASCADE"))]


class Base(DeclarativeBase):
    """Models declare no relationships: queries join explicitly, so nothing loads lazily."""

    registry = registry(
        metadata=MetaData(
            naming_convention={
                "pk": "pk_%(table_name)s",
                "fk": "fk_%(table_name)s_%(column_0_N_name)s",
                "uq": "uq_%(table_name)s_%(column_0_N_name)s",
                "ix": "ix_%(table_name)s_%(column_0_N_name)s",
                "ck": "ck_%(table_name)s_%(constraint_name)s",
            }
        ),
        type_annotation_map={
            str: Text,
            datetime: DateTime(timezone=True),
            enum.StrEnum: Enum(
                enum.StrEnum, values_callable=lambda members: [item.value for item in members]
            ),
        },
    )


def create_engine(database_url: str, *, pool_size: int = 1) -> AsyncEngine:
    return create_async_engine(
        make_url(database_url).set(drivername="postgresql+asyncpg"),
        pool_size=pool_size,
        max_overflow=0,
        # Parameters hold coordinates and email addresses, which must not reach a log.
        hide_parameters=True,
        # JIT compilation takes longer than any of the API's statements.
        connect_args={"server_settings": {"jit": "off"}},
    )
