from datetime import date, datetime
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, SmallInteger, literal_column
from sqlalchemy.orm import Mapped, mapped_column

from mateada.core.database import Base, PrimaryKey, UserReference

RATING_NAMES = ("overall", "smoothness", "bitterness", "intensity", "value")
# With these columns, feed candidates, a user's totals and a variant's ratings read only an index.
AUTHOR_INDEX_COLUMNS = [
    "type",
    "audience",
    "hidden",
    "variant_id",
    "consumed_at",
    "local_date",
    "local_hour",
]
VARIANT_INDEX_COLUMNS = ["author_id", "hidden", *RATING_NAMES]

OptionalSmallInteger = Annotated[int | None, mapped_column(SmallInteger)]


class PostType(StrEnum):
    REVIEW = auto()
    CHECKIN = auto()


class Audience(StrEnum):
    FOLLOWERS = auto()
    RONDAS = auto()
    PRIVATE = auto()


class Post(Base):
    """A review or a check-in."""

    __tablename__ = "posts"
    __table_args__ = (
        *(
            CheckConstraint(f"{name} BETWEEN 1 AND 5", name=f"{name}_range")
            for name in RATING_NAMES
        ),
        CheckConstraint(
            f"type <> 'review' OR num_nulls({', '.join(RATING_NAMES)}) = 0", name="review_columns"
        ),
        CheckConstraint(
            "type <> 'checkin' OR num_nulls(audience, consumed_at, local_date, local_hour) = 0",
            name="checkin_columns",
        ),
        Index(None, "author_id", "created_at", "id", postgresql_include=AUTHOR_INDEX_COLUMNS),
        Index(None, "author_id", "variant_id", unique=True, postgresql_where="type = 'review'"),
        Index(
            None,
            "variant_id",
            "created_at",
            "id",
            postgresql_where="type = 'review'",
            postgresql_include=VARIANT_INDEX_COLUMNS,
        ),
        Index(None, "created_at", postgresql_where="type = 'review'"),
        Index(None, "author_id", "consumed_at", "id", postgresql_where="type = 'checkin'"),
        Index(None, "author_id", "local_date", postgresql_where="type = 'checkin'"),
        Index(None, "media_id", postgresql_where="media_id IS NOT NULL"),
        Index(None, "store_id", postgresql_where="store_id IS NOT NULL"),
    )

    id: Mapped[PrimaryKey]
    type: Mapped[PostType]
    author_id: Mapped[UserReference]
    variant_id: Mapped[UUID] = mapped_column(ForeignKey("variants.id"))
    # A review's text or a check-in's note.
    text: Mapped[str] = mapped_column(server_default="")
    media_id: Mapped[UUID | None] = mapped_column(ForeignKey("media.id", ondelete="SET NULL"))
    hidden: Mapped[bool] = mapped_column(server_default="false")
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]

    # Reviews only.
    overall: Mapped[OptionalSmallInteger]
    smoothness: Mapped[OptionalSmallInteger]
    bitterness: Mapped[OptionalSmallInteger]
    intensity: Mapped[OptionalSmallInteger]
    value: Mapped[OptionalSmallInteger]

    # Check-ins only. local_date and local_hour are consumed_at in the author's UTC offset.
    audience: Mapped[Audience | None]
    consumed_at: Mapped[datetime | None]
    local_date: Mapped[date | None]
    local_hour: Mapped[OptionalSmallInteger]
    store_id: Mapped[UUID | None] = mapped_column(ForeignKey("stores.id", ondelete="SET NULL"))


# Literals, because a prepared statement cannot match a bind parameter to a partial index.
IS_REVIEW = Post.type == literal_column("'review'")
IS_CHECKIN = Post.type == literal_column("'checkin'")
