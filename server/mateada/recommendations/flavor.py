"""The distance between two flavors, and the traits that describe one."""

from math import dist
from typing import NamedTuple

from mateada.catalog.ratings import MIN_REVIEW_COUNT, calculate_mean
from mateada.catalog.schemas import Axes
from mateada.core.pagination import AnyRow
from mateada.recommendations.schemas import FlavorTrait


class Flavor(NamedTuple):
    smoothness: float
    bitterness: float
    intensity: float


MAX_DISTANCE = dist(Flavor(1, 1, 1), Flavor(5, 5, 5))
# A difference of one point on every axis.
MIN_MATCH_PERCENT = 75

SCALE_MIDPOINT = 3
MIN_TRAIT_OFFSET = 0.5
MAX_TRAIT_COUNT = 2
# The (low, high) traits of each axis of `Flavor`.
AXIS_TRAITS = (
    (FlavorTrait.HARSH, FlavorTrait.SMOOTH),
    (FlavorTrait.MILD, FlavorTrait.BITTER),
    (FlavorTrait.LIGHT, FlavorTrait.INTENSE),
)


def build_flavor(ratings: Axes | AnyRow) -> Flavor:
    return Flavor(ratings.smoothness, ratings.bitterness, ratings.intensity)


def calculate_mean_flavor(variant: AnyRow) -> Flavor | None:
    """The means that the variant's chart shows, or None below 3 reviews."""
    review_count = variant.review_count
    if review_count < MIN_REVIEW_COUNT:
        return None
    return Flavor(
        calculate_mean(variant.smoothness_sum, review_count),
        calculate_mean(variant.bitterness_sum, review_count),
        calculate_mean(variant.intensity_sum, review_count),
    )


def calculate_match_percent(first: Flavor, second: Flavor) -> int:
    return round(100 * (1 - dist(first, second) / MAX_DISTANCE))


def measure_traits(flavor: Flavor) -> dict[FlavorTrait, float]:
    """Maps each trait of `flavor` to its offset from the midpoint, in axis order."""
    offsets = {
        high_trait if rating > SCALE_MIDPOINT else low_trait: round(abs(rating - SCALE_MIDPOINT), 1)
        for rating, (low_trait, high_trait) in zip(flavor, AXIS_TRAITS, strict=True)
    }
    return {trait: offset for trait, offset in offsets.items() if offset >= MIN_TRAIT_OFFSET}


def list_traits(flavor: Flavor, *, shared_with: Flavor | None = None) -> list[FlavorTrait]:
    """The most pronounced traits, in axis order."""
    offsets = measure_traits(flavor)
    traits = [trait for trait in offsets if trait in measure_traits(shared_with or flavor)]
    strongest_traits = sorted(traits, key=lambda trait: -offsets[trait])[:MAX_TRAIT_COUNT]
    return [trait for trait in traits if trait in strongest_traits]
