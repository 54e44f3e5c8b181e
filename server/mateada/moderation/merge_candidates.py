"""Finds the stores, brands or variants that a duplicate could be merged into."""

from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, case, func, select

from mateada.catalog.models import Brand, Variant
from mateada.core.database import use_custom_plans
from mateada.core.pagination import AnySelect, Page
from mateada.core.search import matches_search
from mateada.moderation.context import ModerationContext
from mateada.moderation.merges import get_listing
from mateada.moderation.schemas import TargetResponse
from mateada.moderation.target_union import HIDEABLE_MODELS, build_type_literal
from mateada.moderation.targets import build_target, select_targets
from mateada.reports.models import TargetType
from mateada.stores.models import Store

MAX_CANDIDATE_COUNT = 20
SEARCH_NAMES: dict[TargetType, SQLColumnExpression[str]] = {
    TargetType.STORE: Store.search_name,
    TargetType.BRAND: Brand.search_name,
    TargetType.VARIANT: func.concat_ws(" ", Brand.search_name, Variant.search_name),
}


def select_candidates(duplicate: TargetResponse, query: str) -> AnySelect:
    model = HIDEABLE_MODELS[duplicate.type]
    search_name = SEARCH_NAMES[duplicate.type]
    duplicate_name = func.normalize_text(duplicate.title)
    # `%` is pg_trgm's similarity operator.
    is_match = (
        matches_search(search_name, query) if query else search_name.bool_op("%")(duplicate_name)
    )
    candidates = select(
        build_type_literal(duplicate.type).label("target_type"), model.id.label("target_id")
    ).where(model.id != duplicate.id, ~model.hidden, is_match)

    score: ColumnElement[float] = func.similarity(search_name, duplicate_name)
    if model is Variant:
        candidates = candidates.join_from(Variant, Brand)
    if model is Store:
        # Similarity is at most 1, so every store of the same city comes first.
        city_id = select(Store.city_id).where(Store.id == duplicate.id).correlate(None)
        score += case((Store.city_id.is_not_distinct_from(city_id.scalar_subquery()), 1), else_=0)
    return candidates.add_columns(score.label("score")).order_by(score.desc(), model.id)


async def list_merge_candidates(
    context: ModerationContext, target_type: TargetType, target_id: UUID, query: str
) -> Page[TargetResponse]:
    """Most similar first, in one page. Without `query`, only similar names match."""
    duplicate = await get_listing(context, target_type, target_id)
    await use_custom_plans(context.db_session)
    candidates = select_candidates(duplicate, query).limit(MAX_CANDIDATE_COUNT).subquery()
    rows = await context.db_session.execute(
        select_targets(candidates).order_by(candidates.c.score.desc(), candidates.c.target_id),
        context.parameters,
    )
    return Page(items=[build_target(row) for row in rows], next_cursor=None)
