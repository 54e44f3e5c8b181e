from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import Computed, ForeignKey, Text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from mateada.core.database import Base, PrimaryKey


class CatalogStatus(StrEnum):
    PENDING = auto()
    ACTIVE = auto()


class VariantStyle(StrEnum):
    TRADITIONAL = auto()
    ELABORATED = auto()
    FLAVORED = auto()
    NO_STEMS = auto()
    OTHER = auto()


class CatalogEntry(Base):
    __abstract__ = True

    id: Mapped[PrimaryKey]
    name: Mapped[str]
    search_name: Mapped[str] = mapped_column(Computed("normalize_text(name)", persisted=True))
    status: Mapped[CatalogStatus]
    hidden: Mapped[bool] = mapped_column(server_default="false")
    created_by: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    # NULL in the bundled catalog.
    created_at: Mapped[datetime | None]


class Brand(CatalogEntry):
    __tablename__ = "brands"

    country: Mapped[str]
    # Keyed by language code.
    description: Mapped[dict[str, str]] = mapped_column(JSONB)
    colors: Mapped[list[str]] = mapped_column(ARRAY(Text))


class Variant(CatalogEntry):
    __tablename__ = "variants"

    brand_id: Mapped[UUID] = mapped_column(ForeignKey("brands.id"), index=True)
    style: Mapped[VariantStyle]
    # Orders a brand's variants, and selects the pattern of the pack illustration.
    sort_index: Mapped[int]

    # The rating summary. Only the `rating_summary` module writes it.
    review_count: Mapped[int] = mapped_column(server_default="0")
    overall_sum: Mapped[int] = mapped_column(server_default="0")
    smoothness_sum: Mapped[int] = mapped_column(server_default="0")
    bitterness_sum: Mapped[int] = mapped_column(server_default="0")
    intensity_sum: Mapped[int] = mapped_column(server_default="0")
    value_sum: Mapped[int] = mapped_column(server_default="0")
