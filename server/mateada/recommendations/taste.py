"""Matches variants against the ratings in a user's own reviews."""

from collections import Counter
from dataclasses import dataclass
from functools import partial
from math import dist
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from mateada.catalog.models import Variant
from mateada.catalog.ratings import MIN_REVIEW_COUNT
from mateada.catalog.variants import (
    VISIBLE_VARIANTS,
    build_variant,
    build_variant_summary,
    get_variant,
)
from mateada.core.pagination import AnyRow
from mateada.posts.models import IS_REVIEW, Post
from mateada.recommendations.candidates import CANDIDATES
from mateada.recommendations.flavor import (
    MIN_MATCH_PERCENT,
    Flavor,
    build_flavor,
    calculate_match_percent,
    calculate_mean_flavor,
    list_traits,
    measure_traits,
)
from mateada.recommendations.schemas import (
    FlavorTrait,
    MatchVerdict,
    Recommendation,
    Recommendations,
    TasteMatch,
    TasteMatchResponse,
)
from mateada.visibility.users import VIEWER_ID

MIN_LIKED_RATING = 4
MAX_DISLIKED_RATING = 2
MIN_TRAIT_DISLIKE_COUNT = 3
RECOMMENDATION_COUNT = 20

OWN_REVIEWS_STATEMENT = (
    VISIBLE_VARIANTS.add_columns(Post.overall, Post.smoothness, Post.bitterness, Post.intensity)
    .join(Post, Post.variant_id == Variant.id)
    .where(IS_REVIEW, Post.author_id == VIEWER_ID)
    .order_by(Post.overall, Post.updated_at, Post.id)
)
RATED_CANDIDATES_STATEMENT = CANDIDATES.where(Variant.review_count >= MIN_REVIEW_COUNT)


@dataclass(frozen=True)
class Taste:
    """Of several reviews with the same flavor, the best rated and newest is kept."""

    liked_reviews: dict[Flavor, AnyRow]
    disliked_reviews: dict[Flavor, AnyRow]
    disliked_traits: set[FlavorTrait]
    reviewed_variant_ids: set[UUID]


@dataclass(frozen=True)
class Comparison:
    verdict: MatchVerdict
    match_percent: int
    flavor: Flavor
    reference_review: AnyRow
    disliked_trait: FlavorTrait | None = None


def count_traits(reviews: list[AnyRow]) -> Counter[FlavorTrait]:
    return Counter(trait for review in reviews for trait in measure_traits(build_flavor(review)))


def find_disliked_traits(
    liked_reviews: list[AnyRow], disliked_reviews: list[AnyRow]
) -> set[FlavorTrait]:
    like_counts = count_traits(liked_reviews)
    return {
        trait
        for trait, dislike_count in count_traits(disliked_reviews).items()
        if dislike_count >= MIN_TRAIT_DISLIKE_COUNT and dislike_count > like_counts[trait]
    }


async def load_taste(db_session: AsyncSession, *, user_id: UUID) -> Taste:
    reviews = (await db_session.execute(OWN_REVIEWS_STATEMENT, {"viewer_id": user_id})).all()
    liked_reviews = [review for review in reviews if review.overall >= MIN_LIKED_RATING]
    disliked_reviews = [review for review in reviews if review.overall <= MAX_DISLIKED_RATING]
    return Taste(
        liked_reviews={build_flavor(review): review for review in liked_reviews},
        disliked_reviews={build_flavor(review): review for review in disliked_reviews},
        disliked_traits=find_disliked_traits(liked_reviews, disliked_reviews),
        reviewed_variant_ids={review.variant_id for review in reviews},
    )


def compare_flavor(flavor: Flavor, taste: Taste) -> Comparison:
    """Uses the nearest liked review: the mean of two opposite favorites resembles neither."""
    measure_distance = partial(dist, flavor)
    liked_flavor = min(taste.liked_reviews, key=measure_distance)
    match_percent = calculate_match_percent(flavor, liked_flavor)

    nearest_flavor = min([liked_flavor, *taste.disliked_reviews], key=measure_distance)
    if nearest_flavor != liked_flavor:
        disliked_review = taste.disliked_reviews[nearest_flavor]
        return Comparison(MatchVerdict.NEAR_DISLIKED, match_percent, flavor, disliked_review)

    disliked_traits = [trait for trait in measure_traits(flavor) if trait in taste.disliked_traits]
    if disliked_traits:
        trait = disliked_traits[0]
        flavors = [other for other in taste.disliked_reviews if trait in measure_traits(other)]
        review = taste.disliked_reviews[min(flavors, key=measure_distance)]
        return Comparison(MatchVerdict.DISLIKED_TRAIT, match_percent, flavor, review, trait)

    is_match = match_percent >= MIN_MATCH_PERCENT
    verdict = MatchVerdict.RECOMMENDED if is_match else MatchVerdict.DISTANT
    return Comparison(verdict, match_percent, flavor, taste.liked_reviews[liked_flavor])


def build_taste_match(comparison: Comparison) -> TasteMatch:
    review = comparison.reference_review
    shared_traits = list_traits(comparison.flavor, shared_with=build_flavor(review))
    return TasteMatch(
        verdict=comparison.verdict,
        match_percent=comparison.match_percent,
        traits=[comparison.disliked_trait] if comparison.disliked_trait else shared_traits,
        reference_variant=build_variant_summary(review),
    )


async def list_recommendations(db_session: AsyncSession, *, user_id: UUID) -> Recommendations:
    taste = await load_taste(db_session, user_id=user_id)
    if not taste.liked_reviews:
        return Recommendations(items=[], next_cursor=None, has_liked_reviews=False)

    matches = []
    for variant in await db_session.execute(RATED_CANDIDATES_STATEMENT):
        flavor = calculate_mean_flavor(variant)
        if flavor and variant.variant_id not in taste.reviewed_variant_ids:
            comparison = compare_flavor(flavor, taste)
            if comparison.verdict is MatchVerdict.RECOMMENDED:
                matches.append((comparison, variant))
    matches.sort(key=lambda match: -match[0].match_percent)

    items = [
        Recommendation(**vars(build_variant(variant)), **vars(build_taste_match(comparison)))
        for comparison, variant in matches[:RECOMMENDATION_COUNT]
    ]
    return Recommendations(items=items, next_cursor=None, has_liked_reviews=True)


async def get_taste_match(
    db_session: AsyncSession, *, variant_id: UUID, user_id: UUID
) -> TasteMatchResponse:
    variant = await get_variant(db_session, variant_id=variant_id, viewer_id=user_id)
    taste = await load_taste(db_session, user_id=user_id)
    match = None
    if variant.axes and taste.liked_reviews and variant.id not in taste.reviewed_variant_ids:
        match = build_taste_match(compare_flavor(build_flavor(variant.axes), taste))
    return TasteMatchResponse(has_liked_reviews=bool(taste.liked_reviews), match=match)
