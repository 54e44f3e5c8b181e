from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated, Any
from uuid import UUID

from sqlalchemy import CheckConstraint, Computed, ForeignKey, ForeignKeyConstraint, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from mateada.core.database import Base, PrimaryKey, UserReference

LISTED_PREDICATE = "NOT hidden AND status <> 'closed'"

StoreKey = Annotated[
    UUID, mapped_column(ForeignKey("stores.id", ondelete="CASCADE"), primary_key=True)
]
ContributorReference = Annotated[
    UUID | None, mapped_column(ForeignKey("users.id", ondelete="SET NULL"), index=True)
]


class StoreType(StrEnum):
    LATIN_GROCERY = auto()
    TEA_SHOP = auto()
    HEALTH_FOOD = auto()
    CAFE = auto()
    ONLINE = auto()
    OTHER = auto()


class StoreStatus(StrEnum):
    PENDING = auto()
    ACTIVE = auto()
    CLOSED = auto()


class Store(Base):
    __tablename__ = "stores"
    __table_args__ = (
        CheckConstraint("abs(lat) <= 90 AND abs(lng) <= 180", name="position_range"),
        CheckConstraint(
            "num_nulls(lat, lng, address, city_id, city_name, time_zone)"
            " = CASE WHEN type = 'online' THEN 6 ELSE 0 END",
            name="location_columns",
        ),
        CheckConstraint("type <> 'online' OR website IS NOT NULL", name="online_website"),
        Index(None, "lat", "lng", postgresql_where=LISTED_PREDICATE),
        Index(None, "city_id", postgresql_where=LISTED_PREDICATE),
        Index(None, "status", "created_at", "id", postgresql_where="status <> 'active'"),
        Index(None, "website_key", postgresql_where="type = 'online'"),
        Index(
            None,
            "search_name",
            postgresql_using="gin",
            postgresql_ops={"search_name": "gin_trgm_ops"},
        ),
    )

    id: Mapped[PrimaryKey]
    name: Mapped[str]
    search_name: Mapped[str] = mapped_column(Computed("normalize_text(name)", persisted=True))
    type: Mapped[StoreType]
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    # The position is the city's center, because nobody set the pin.
    is_approximate: Mapped[bool] = mapped_column(server_default="false")
    address: Mapped[str | None]
    city_id: Mapped[int | None]
    city_name: Mapped[str | None]
    time_zone: Mapped[str | None]
    website: Mapped[str | None]
    # The result of `derive_website_key`.
    website_key: Mapped[str | None]
    hours: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    status: Mapped[StoreStatus]
    # Separate from `status`, so that unhiding restores the status.
    hidden: Mapped[bool] = mapped_column(server_default="false")
    created_by: Mapped[ContributorReference]
    created_at: Mapped[datetime]
    last_confirmed_at: Mapped[datetime]


class StoreConfirmation(Base):
    __tablename__ = "store_confirmations"

    store_id: Mapped[StoreKey]
    user_id: Mapped[UserReference] = mapped_column(primary_key=True, index=True)
    confirmed_at: Mapped[datetime]


class StoreBrand(Base):
    """A variant that a store has in stock."""

    __tablename__ = "store_brands"

    store_id: Mapped[StoreKey]
    variant_id: Mapped[UUID] = mapped_column(
        ForeignKey("variants.id"), primary_key=True, index=True
    )
    reported_by: Mapped[ContributorReference]
    confirmed_at: Mapped[datetime]


class StockAbsence(Base):
    """A user's "Not here anymore" since the stock row was last confirmed."""

    __tablename__ = "stock_absences"
    __table_args__ = (
        ForeignKeyConstraint(
            ["store_id", "variant_id"],
            ["store_brands.store_id", "store_brands.variant_id"],
            ondelete="CASCADE",
            onupdate="CASCADE",
        ),
    )

    store_id: Mapped[UUID] = mapped_column(primary_key=True)
    variant_id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UserReference] = mapped_column(primary_key=True, index=True)
