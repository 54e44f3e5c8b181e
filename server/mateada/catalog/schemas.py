from typing import Literal
from uuid import UUID

from mateada.catalog.models import CatalogStatus, VariantStyle
from mateada.core.schemas import Schema

DominantAxis = Literal["smoothness", "bitterness", "intensity", "balanced"]


class Axes(Schema):
    smoothness: float
    bitterness: float
    intensity: float
    value: float


class FlavorProfile(Schema):
    """`axes` is null below 3 reviews."""

    review_count: int
    axes: Axes | None


class BrandSummary(Schema):
    id: UUID
    name: str
    country: str
    colors: list[str]


class VariantSummary(Schema):
    id: UUID
    name: str
    sort_index: int
    rating: float | None
    brand: BrandSummary


class VariantResponse(VariantSummary, FlavorProfile):
    style: VariantStyle
    status: CatalogStatus
    hidden: bool


class BrandResponse(BrandSummary):
    description: dict[str, str]
    status: CatalogStatus
    hidden: bool
    rating: float | None
    review_count: int
    dominant_axis: DominantAxis | None
    variants: list[VariantResponse]
