"""Counts what a merge would move, without changing anything."""

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from mateada.catalog.models import Variant
from mateada.moderation.context import ModerationContext
from mateada.moderation.merge_references import MERGE_REFERENCES, REVIEW_REFERENCE
from mateada.moderation.merges import get_merge_pair, match_variants
from mateada.moderation.schemas import MergePreview, MergeRequest
from mateada.reports.models import TargetType


async def count_rows(db_session: AsyncSession, *conditions: ColumnElement[bool]) -> int:
    return (await db_session.scalars(select(func.count()).where(*conditions))).one()


async def preview_merge(context: ModerationContext, body: MergeRequest) -> MergePreview:
    db_session = context.db_session
    duplicate, survivor = await get_merge_pair(context, body)
    is_brand = duplicate.type is TargetType.BRAND
    moved_ids = {duplicate.type: [duplicate.id]}
    variant_matches = {duplicate.id: survivor.id} if duplicate.type is TargetType.VARIANT else {}
    if is_brand:
        variant_ids = select(Variant.id).where(Variant.brand_id == duplicate.id)
        moved_ids[TargetType.VARIANT] = list(await db_session.scalars(variant_ids))
        variant_matches = await match_variants(db_session, duplicate.id, survivor.id)

    reference_counts = {
        reference.kind: await count_rows(db_session, reference.column.in_(ids), reference.condition)
        for target_type, ids in moved_ids.items()
        for reference in MERGE_REFERENCES[target_type]
    }
    superseded_review_counts = [
        await count_rows(db_session, REVIEW_REFERENCE.is_superseded(*variant_id_pair))
        for variant_id_pair in variant_matches.items()
    ]
    return MergePreview(
        duplicate=duplicate,
        survivor=survivor,
        reference_counts=reference_counts,
        combined_variant_count=len(variant_matches) if is_brand else 0,
        superseded_review_count=sum(superseded_review_counts),
    )
