from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from mateada.core.database import Base, PrimaryKey, UserReference


class MediaType(StrEnum):
    PHOTO = auto()
    VIDEO = auto()


class Media(Base):
    __tablename__ = "media"

    id: Mapped[PrimaryKey]
    owner_id: Mapped[UserReference] = mapped_column(index=True)
    type: Mapped[MediaType]
    created_at: Mapped[datetime]


def build_media_url(media_id: UUID | None) -> str | None:
    """Returns a URL relative to the API's address."""
    return f"/media/{media_id}" if media_id else None
