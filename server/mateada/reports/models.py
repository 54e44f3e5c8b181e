from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from mateada.core.database import Base, PrimaryKey, UserReference


class TargetType(StrEnum):
    STORE = auto()
    BRAND = auto()
    REVIEW = auto()
    CHECKIN = auto()
    COMMENT = auto()
    STORY = auto()
    RONDA = auto()
    USER = auto()


class ReportStatus(StrEnum):
    OPEN = auto()
    RESOLVED = auto()


class Report(Base):
    __tablename__ = "reports"

    id: Mapped[PrimaryKey]
    reporter_id: Mapped[UserReference] = mapped_column(index=True)
    target_type: Mapped[TargetType]
    target_id: Mapped[UUID] = mapped_column(index=True)
    status: Mapped[ReportStatus] = mapped_column(server_default=ReportStatus.OPEN.value)
    created_at: Mapped[datetime]
