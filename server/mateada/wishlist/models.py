from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from mateada.core.database import Base, UserReference


class WishlistItem(Base):
    __tablename__ = "wishlist_items"

    user_id: Mapped[UserReference] = mapped_column(primary_key=True)
    variant_id: Mapped[UUID] = mapped_column(
        ForeignKey("variants.id"), primary_key=True, index=True
    )
    created_at: Mapped[datetime]
