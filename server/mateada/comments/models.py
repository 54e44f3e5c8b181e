from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from mateada.core.database import Base, PrimaryKey, UserReference


class Comment(Base):
    __tablename__ = "comments"
    __table_args__ = (Index(None, "post_id", "created_at", "id"),)

    id: Mapped[PrimaryKey]
    post_id: Mapped[UUID] = mapped_column(ForeignKey("posts.id", ondelete="CASCADE"))
    author_id: Mapped[UserReference] = mapped_column(index=True)
    text: Mapped[str]
    hidden: Mapped[bool] = mapped_column(server_default="false")
    created_at: Mapped[datetime]
