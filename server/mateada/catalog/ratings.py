"""The arithmetic of ratings, for variants, brands and taste profiles."""

from collections.abc import Sequence
from dataclasses import dataclass

from mateada.catalog.models import Variant
from mateada.catalog.schemas import Axes, DominantAxis
from mateada.core.pagination import AnyRow

MIN_REVIEW_COUNT = 3
BALANCED_SPREAD = 0.5


@dataclass(frozen=True)
class RatingSums:
    review_count: int
    overall_sum: int
    smoothness_sum: int
    bitterness_sum: int
    intensity_sum: int
    value_sum: int


def add_rating_sums(variants: Sequence[AnyRow]) -> RatingSums:
    return RatingSums(
        review_count=sum(variant.review_count for variant in variants),
        overall_sum=sum(variant.overall_sum for variant in variants),
        smoothness_sum=sum(variant.smoothness_sum for variant in variants),
        bitterness_sum=sum(variant.bitterness_sum for variant in variants),
        intensity_sum=sum(variant.intensity_sum for variant in variants),
        value_sum=sum(variant.value_sum for variant in variants),
    )


def calculate_mean(total: int, count: int) -> float:
    """Rounds half up to one decimal, in integers because `round(4.25, 1)` is 4.2."""
    return (20 * total + count) // (2 * count) / 10


def calculate_rating(overall_sum: int, review_count: int) -> float | None:
    return calculate_mean(overall_sum, review_count) if review_count else None


def calculate_axes(sums: RatingSums | Variant | AnyRow) -> Axes | None:
    review_count = sums.review_count
    if review_count < MIN_REVIEW_COUNT:
        return None
    return Axes(
        smoothness=calculate_mean(sums.smoothness_sum, review_count),
        bitterness=calculate_mean(sums.bitterness_sum, review_count),
        intensity=calculate_mean(sums.intensity_sum, review_count),
        value=calculate_mean(sums.value_sum, review_count),
    )


def find_dominant_axis(axes: Axes) -> DominantAxis:
    means: dict[DominantAxis, float] = {
        "smoothness": axes.smoothness,
        "bitterness": axes.bitterness,
        "intensity": axes.intensity,
    }
    if round(max(means.values()) - min(means.values()), 1) <= BALANCED_SPREAD:
        return "balanced"
    return max(means, key=lambda axis: means[axis])
