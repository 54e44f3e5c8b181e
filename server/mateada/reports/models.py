from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from mateada.core.database import Base, PrimaryKey, UserReference

OPEN_PREDICATE = "status = 'open'"


class TargetType(StrEnum):
    STORE = auto()
    BRAND = auto()
    # Moderators act on variants. Users report a variant through its brand.
    VARIANT = auto()
    REVIEW = auto()
    CHECKIN = auto()
    COMMENT = auto()
    STORY = auto()
    RONDA = auto()
    USER = auto()


class ReportReason(StrEnum):
    CLOSED = auto()
    INCORRECT = auto()
    DUPLICATE = auto()
    SPAM = auto()
    OFFENSIVE = auto()
    OTHER = auto()


class ReportStatus(StrEnum):
    OPEN = auto()
    RESOLVED = auto()


class Report(Base):
    __tablename__ = "reports"
    __table_args__ = (
        Index(
            None, "target_id", "reporter_id", "reason", unique=True, postgresql_where=OPEN_PREDICATE
        ),
    )

    id: Mapped[PrimaryKey]
    reporter_id: Mapped[UserReference] = mapped_column(index=True)
    target_type: Mapped[TargetType]
    target_id: Mapped[UUID] = mapped_column(index=True)
    reason: Mapped[ReportReason] = mapped_column(server_default=ReportReason.OTHER.value)
    details: Mapped[str] = mapped_column(server_default="")
    status: Mapped[ReportStatus] = mapped_column(server_default=ReportStatus.OPEN.value)
    created_at: Mapped[datetime]
