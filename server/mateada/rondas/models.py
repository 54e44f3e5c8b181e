from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from sqlalchemy import Computed, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from mateada.core.database import Base, PrimaryKey, UserReference

RondaReference = Annotated[UUID, mapped_column(ForeignKey("rondas.id", ondelete="CASCADE"))]


class RondaTopic(StrEnum):
    FRIENDS = auto()
    LOCAL = auto()
    BEGINNERS = auto()
    TRADITIONALISTS = auto()
    OTHER = auto()


class RondaVisibility(StrEnum):
    PUBLIC = auto()
    INVITE = auto()


class Ronda(Base):
    __tablename__ = "rondas"
    __table_args__ = (
        Index(None, "visibility", "membership_count", "id"),
        Index(
            None,
            "search_text",
            postgresql_using="gin",
            postgresql_ops={"search_text": "gin_trgm_ops"},
        ),
    )

    id: Mapped[PrimaryKey]
    name: Mapped[str]
    description: Mapped[str] = mapped_column(server_default="")
    search_text: Mapped[str] = mapped_column(
        Computed("normalize_text(name || ' ' || description)", persisted=True)
    )
    topic: Mapped[RondaTopic]
    visibility: Mapped[RondaVisibility]
    owner_id: Mapped[UserReference] = mapped_column(index=True)
    invite_code: Mapped[str] = mapped_column(unique=True)
    # The number of ronda_members rows, including those of inactive accounts.
    membership_count: Mapped[int] = mapped_column(server_default="0")
    hidden: Mapped[bool] = mapped_column(server_default="false")
    created_at: Mapped[datetime]
    # When visibility last changed from invite to public.
    made_public_at: Mapped[datetime | None]


class RondaMember(Base):
    __tablename__ = "ronda_members"
    # With user_id in this index, PostgreSQL would scan a whole Ronda to find one membership.
    __table_args__ = (Index(None, "ronda_id", "joined_at"),)

    ronda_id: Mapped[RondaReference] = mapped_column(primary_key=True)
    user_id: Mapped[UserReference] = mapped_column(primary_key=True, index=True)
    joined_at: Mapped[datetime]
    last_visited_at: Mapped[datetime | None]
    # Content shared before this time is invisible to the member. NULL shows all of it.
    history_visible_from: Mapped[datetime | None]


class RondaBan(Base):
    """Keeps a removed member from rejoining."""

    __tablename__ = "ronda_bans"

    ronda_id: Mapped[RondaReference] = mapped_column(primary_key=True)
    user_id: Mapped[UserReference] = mapped_column(primary_key=True, index=True)
    created_at: Mapped[datetime]


class PostShare(Base):
    __tablename__ = "post_shares"
    __table_args__ = (Index(None, "ronda_id", "created_at", "post_id"),)

    post_id: Mapped[UUID] = mapped_column(
        ForeignKey("posts.id", ondelete="CASCADE"), primary_key=True
    )
    ronda_id: Mapped[RondaReference] = mapped_column(primary_key=True)
    # Equal to the post's created_at, so that one cursor pages both tables.
    created_at: Mapped[datetime]
