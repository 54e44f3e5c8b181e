from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Computed, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from mateada.core.database import Base, PrimaryKey, UserReference
from mateada.media.models import build_media_url


class Language(StrEnum):
    ENGLISH = "en"
    SPANISH = "es"
    PORTUGUESE = "pt"


class User(Base):
    __tablename__ = "users"
    __table_args__ = (
        Index(
            None,
            "search_name",
            postgresql_using="gin",
            postgresql_ops={"search_name": "gin_trgm_ops"},
        ),
        Index(None, "search_name", "id"),
        Index("ix_users_inactive", "id", postgresql_where="NOT is_active"),
    )

    id: Mapped[PrimaryKey]
    # Lower case. NULL after deletion, which frees the address.
    email: Mapped[str | None] = mapped_column(unique=True)
    password_hash: Mapped[str]
    display_name: Mapped[str]
    search_name: Mapped[str] = mapped_column(
        Computed("normalize_text(display_name)", persisted=True)
    )
    bio: Mapped[str] = mapped_column(server_default="")
    avatar_media_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("media.id", ondelete="SET NULL", use_alter=True), index=True
    )
    language: Mapped[Language] = mapped_column(server_default=Language.ENGLISH.value)
    is_moderator: Mapped[bool] = mapped_column(server_default="false")
    created_at: Mapped[datetime]
    suspended_at: Mapped[datetime | None]
    deleted_at: Mapped[datetime | None]
    is_active: Mapped[bool] = mapped_column(
        Computed("suspended_at IS NULL AND deleted_at IS NULL", persisted=True)
    )

    @property
    def avatar_url(self) -> str | None:
        return build_media_url(self.avatar_media_id)


class Follow(Base):
    __tablename__ = "follows"
    __table_args__ = (
        CheckConstraint("follower_id <> followee_id", name="distinct_users"),
        Index(None, "followee_id", "created_at", "follower_id"),
        Index(None, "follower_id", "created_at", "followee_id"),
    )

    follower_id: Mapped[UserReference] = mapped_column(primary_key=True)
    followee_id: Mapped[UserReference] = mapped_column(primary_key=True)
    created_at: Mapped[datetime]


class Block(Base):
    __tablename__ = "blocks"
    __table_args__ = (CheckConstraint("blocker_id <> blocked_id", name="distinct_users"),)

    blocker_id: Mapped[UserReference] = mapped_column(primary_key=True)
    blocked_id: Mapped[UserReference] = mapped_column(primary_key=True, index=True)
    created_at: Mapped[datetime]
