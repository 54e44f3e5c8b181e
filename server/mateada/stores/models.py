from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from mateada.core.database import Base, PrimaryKey


class Store(Base):
    __tablename__ = "stores"

    id: Mapped[PrimaryKey]
    name: Mapped[str]
    hidden: Mapped[bool] = mapped_column(server_default="false")
    created_by: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    created_at: Mapped[datetime]
