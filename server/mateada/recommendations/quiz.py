"""Suggests a first yerba from three answers."""

from itertools import islice
from uuid import UUID

from sqlalchemy import ARRAY, Text, any_, bindparam
from sqlalchemy.ext.asyncio import AsyncSession

from mateada.catalog.models import Brand, Variant, VariantStyle
from mateada.catalog.variants import build_variant
from mateada.core.pagination import AnyRow
from mateada.recommendations.candidates import CANDIDATES
from mateada.recommendations.flavor import (
    MIN_MATCH_PERCENT,
    Flavor,
    calculate_match_percent,
    calculate_mean_flavor,
    list_traits,
)
from mateada.recommendations.schemas import (
    Flavoring,
    Preparation,
    QuizAnswers,
    QuizSuggestion,
    Strength,
)

SUGGESTION_COUNT = 3

# Each country mills its yerba for its own way of drinking.
PREPARATION_COUNTRIES = {
    Preparation.MATE: ["AR", "UY"],
    Preparation.TERERE: ["PY"],
    Preparation.CHIMARRAO: ["BR"],
}
TARGET_FLAVORS = {
    Strength.MILD: Flavor(smoothness=4.5, bitterness=2, intensity=2),
    Strength.MEDIUM: Flavor(smoothness=3.5, bitterness=3, intensity=3.5),
    Strength.STRONG: Flavor(smoothness=2.5, bitterness=4.5, intensity=4.5),
}
# For variants with too few ratings. Stems soften a yerba, and the Uruguayan cut has few.
TYPICAL_COUNTRIES = {Strength.MILD: "AR", Strength.MEDIUM: "AR", Strength.STRONG: "UY"}
TYPICAL_STYLES = {
    Strength.MILD: VariantStyle.TRADITIONAL,
    Strength.MEDIUM: VariantStyle.ELABORATED,
    Strength.STRONG: VariantStyle.NO_STEMS,
}

# The `other` style holds special cuts and roasts, which do not suit their country's preparation.
QUIZ_CANDIDATES_STATEMENT = CANDIDATES.where(
    Brand.country == any_(bindparam("countries", type_=ARRAY(Text))),
    Variant.style != VariantStyle.OTHER,
)


def calculate_sort_key(variant: AnyRow, answers: QuizAnswers) -> tuple[int, ...]:
    """A variant with too few ratings sorts after the rated matches and before the mismatches."""
    flavor = calculate_mean_flavor(variant)
    target_flavor = TARGET_FLAVORS[answers.strength]
    return (
        (variant.style is VariantStyle.FLAVORED) != (answers.flavoring is Flavoring.FLAVORED),
        -(calculate_match_percent(flavor, target_flavor) if flavor else MIN_MATCH_PERCENT - 1),
        variant.brand_country != TYPICAL_COUNTRIES[answers.strength],
        variant.style is not TYPICAL_STYLES[answers.strength],
    )


def build_suggestion(variant: AnyRow) -> QuizSuggestion:
    flavor = calculate_mean_flavor(variant)
    return QuizSuggestion(
        **vars(build_variant(variant)), traits=list_traits(flavor) if flavor else None
    )


async def list_quiz_suggestions(
    db_session: AsyncSession, answers: QuizAnswers
) -> list[QuizSuggestion]:
    """Returns the best variant of each of the best brands."""
    variants = await db_session.execute(
        QUIZ_CANDIDATES_STATEMENT, {"countries": PREPARATION_COUNTRIES[answers.preparation]}
    )
    best_variants: dict[UUID, AnyRow] = {}
    for variant in sorted(variants, key=lambda variant: calculate_sort_key(variant, answers)):
        best_variants.setdefault(variant.brand_id, variant)
    return [
        build_suggestion(variant) for variant in islice(best_variants.values(), SUGGESTION_COUNT)
    ]
