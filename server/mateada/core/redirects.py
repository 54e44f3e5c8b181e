"""Keeps the IDs of merged stores, brands and variants valid."""

from uuid import UUID

from sqlalchemy import BindParameter, ColumnElement, func, select
from sqlalchemy.orm import Mapped, mapped_column

from mateada.core.database import Base


class Redirect(Base):
    __tablename__ = "redirects"

    source_id: Mapped[UUID] = mapped_column(primary_key=True)
    target_id: Mapped[UUID] = mapped_column(index=True)


def resolve_id(row_id: UUID | BindParameter[UUID]) -> ColumnElement[UUID]:
    """The ID of the row that `row_id` was merged into, or `row_id` itself."""
    target_id = select(Redirect.target_id).where(Redirect.source_id == row_id).scalar_subquery()
    return func.coalesce(target_id, row_id)
