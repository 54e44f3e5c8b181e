from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from mateada.core.database import Base, PrimaryKey, UserReference


class Ronda(Base):
    __tablename__ = "rondas"

    id: Mapped[PrimaryKey]
    name: Mapped[str]
    hidden: Mapped[bool] = mapped_column(server_default="false")
    created_at: Mapped[datetime]


class RondaMember(Base):
    __tablename__ = "ronda_members"

    ronda_id: Mapped[UUID] = mapped_column(
        ForeignKey("rondas.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UserReference] = mapped_column(primary_key=True, index=True)
    joined_at: Mapped[datetime]
    # Content shared before this time is invisible to the member. NULL shows all of it.
    history_visible_from: Mapped[datetime | None]


class PostShare(Base):
    __tablename__ = "post_shares"
    __table_args__ = (Index(None, "ronda_id", "created_at", "post_id"),)

    post_id: Mapped[UUID] = mapped_column(
        ForeignKey("posts.id", ondelete="CASCADE"), primary_key=True
    )
    ronda_id: Mapped[UUID] = mapped_column(
        ForeignKey("rondas.id", ondelete="CASCADE"), primary_key=True
    )
    # Equal to the post's created_at, so that one cursor pages both tables.
    created_at: Mapped[datetime]
