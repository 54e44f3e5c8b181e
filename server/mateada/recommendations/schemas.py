from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from pydantic import Field

from mateada.catalog.schemas import VariantResponse, VariantSummary
from mateada.core.pagination import Page
from mateada.core.schemas import Schema
from mateada.stores.schemas import Latitude, Longitude


class FlavorTrait(StrEnum):
    SMOOTH = auto()
    HARSH = auto()
    BITTER = auto()
    MILD = auto()
    INTENSE = auto()
    LIGHT = auto()


class MatchVerdict(StrEnum):
    RECOMMENDED = auto()
    NEAR_DISLIKED = auto()
    DISLIKED_TRAIT = auto()
    DISTANT = auto()


class TasteMatch(Schema):
    """`referenceVariant` is a liked variant for `recommended` and `distant`, else a disliked one.

    `traits` are those that the two have in common; for `disliked_trait`, only that trait.
    """

    verdict: MatchVerdict
    match_percent: int
    traits: list[FlavorTrait]
    reference_variant: VariantSummary


class TasteMatchResponse(Schema):
    """`match` is null without a liked review, below 3 reviews, and for a reviewed variant."""

    has_liked_reviews: bool
    match: TasteMatch | None


class Recommendation(VariantResponse, TasteMatch):
    pass


class Recommendations(Page[Recommendation]):
    """Always one page."""

    has_liked_reviews: bool


class SearchArea(Schema):
    lat: Latitude
    lng: Longitude
    radius: Annotated[float, Field(gt=0, le=100, description="In kilometers.")] = 25


class NearestStore(Schema):
    id: UUID
    name: str
    is_approximate: bool
    distance_km: float


class SimilarVariant(VariantResponse):
    """`matchPercent` is null for a match by style and country."""

    match_percent: int | None
    store: NearestStore


class Preparation(StrEnum):
    MATE = auto()
    TERERE = auto()
    CHIMARRAO = auto()


class Strength(StrEnum):
    MILD = auto()
    MEDIUM = auto()
    STRONG = auto()


class Flavoring(StrEnum):
    PLAIN = auto()
    FLAVORED = auto()


class QuizAnswers(Schema):
    preparation: Preparation
    strength: Strength
    flavoring: Flavoring


class QuizSuggestion(VariantResponse):
    """`traits` is null for a variant that was chosen by style and country."""

    traits: list[FlavorTrait] | None
