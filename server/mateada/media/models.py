from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from mateada.core.database import Base, PrimaryKey, UserReference

JPEG_CONTENT_TYPE = "image/jpeg"


class MediaType(StrEnum):
    PHOTO = auto()
    VIDEO = auto()


class MediaSize(StrEnum):
    """The two files of an upload. A video's thumbnail is its poster."""

    FULL = auto()
    THUMBNAIL = auto()


class Media(Base):
    __tablename__ = "media"

    id: Mapped[PrimaryKey]
    owner_id: Mapped[UserReference] = mapped_column(index=True)
    type: Mapped[MediaType]
    content_type: Mapped[str] = mapped_column(server_default=JPEG_CONTENT_TYPE)
    # Videos only.
    duration_seconds: Mapped[float | None]
    created_at: Mapped[datetime]

    @property
    def url(self) -> str | None:
        return build_media_url(self.id)


def build_media_url(media_id: UUID | None) -> str | None:
    """Returns a URL relative to the API's address."""
    return f"/media/{media_id}" if media_id else None
