from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from mateada.core.database import Base, PrimaryKey, UserReference


class NotificationType(StrEnum):
    FOLLOW = auto()
    REACTION = auto()
    COMMENT = auto()
    RONDA_CHECKIN = auto()


class Notification(Base):
    __tablename__ = "notifications"
    __table_args__ = (
        CheckConstraint("(type = 'ronda_checkin') = (recipient_id IS NULL)", name="recipient"),
        Index(None, "recipient_id", "created_at", "id"),
    )

    id: Mapped[PrimaryKey]
    type: Mapped[NotificationType]
    actor_id: Mapped[UserReference] = mapped_column(index=True)
    # NULL for a Ronda check-in: one row serves every member, for a Ronda of any size.
    recipient_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    post_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("posts.id", ondelete="CASCADE"), index=True
    )
    comment_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("comments.id", ondelete="CASCADE"), index=True
    )
    created_at: Mapped[datetime]
    # Set by the one worker that sends the push messages.
    is_push_claimed: Mapped[bool] = mapped_column(server_default="false")


class MutedNotificationType(Base):
    __tablename__ = "muted_notification_types"

    user_id: Mapped[UserReference] = mapped_column(primary_key=True)
    type: Mapped[NotificationType] = mapped_column(primary_key=True)


class NotificationReadMarker(Base):
    """Notifications created after `read_until` are unread."""

    __tablename__ = "notification_read_markers"

    user_id: Mapped[UserReference] = mapped_column(primary_key=True)
    read_until: Mapped[datetime]


class DevicePlatform(StrEnum):
    IOS = auto()
    ANDROID = auto()


class DeviceToken(Base):
    """One per session, so that revoking the session deletes it."""

    __tablename__ = "device_tokens"

    session_id: Mapped[UUID] = mapped_column(
        ForeignKey("auth_sessions.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UserReference] = mapped_column(index=True)
    token: Mapped[str] = mapped_column(unique=True)
    platform: Mapped[DevicePlatform]
