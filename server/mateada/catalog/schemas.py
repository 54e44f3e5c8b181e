from typing import Annotated, Literal
from uuid import UUID

import pycountry
from pydantic import AfterValidator, Field

from mateada.catalog.models import CatalogStatus, VariantStyle
from mateada.core.schemas import Schema, UserText
from mateada.users.models import Language

DominantAxis = Literal["smoothness", "bitterness", "intensity", "balanced"]


def normalize_country(country: str) -> str:
    if pycountry.countries.get(alpha_2=country) is None:
        raise ValueError("must be an ISO 3166-1 alpha-2 code")
    return country.upper()


def collapse_whitespace(text: str) -> str:
    return " ".join(text.split())


EntryName = Annotated[
    UserText, Field(min_length=2, max_length=40), AfterValidator(collapse_whitespace)
]


class BrandRequest(Schema):
    """`language` is that of `description`."""

    name: EntryName
    country: Annotated[UserText, AfterValidator(normalize_country)]
    description: Annotated[UserText, Field(max_length=300)] = ""
    language: Language = Language.ENGLISH


class VariantUpdateRequest(Schema):
    name: EntryName
    style: VariantStyle


class VariantRequest(VariantUpdateRequest):
    """`brand` is the ID of an existing brand, or the fields of a new one."""

    brand: UUID | BrandRequest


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
