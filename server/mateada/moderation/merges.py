"""Merges a duplicate store, brand or variant into the one that survives."""

from typing import TypeVar
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from mateada.action_log.models import ActionType
from mateada.catalog.models import Brand, CatalogStatus, Variant
from mateada.catalog.rating_summary import refresh_variant_ratings
from mateada.catalog.submissions import select_next_sort_index
from mateada.core.errors import ConflictError, InvalidInputError
from mateada.core.redirects import Redirect
from mateada.moderation.context import ModerationContext
from mateada.moderation.decisions import lock_moderation, resolve_reports
from mateada.moderation.log import log_action
from mateada.moderation.merge_references import MERGE_REFERENCES, move_references
from mateada.moderation.schemas import MergeRequest, TargetResponse
from mateada.moderation.targets import get_target
from mateada.reports.models import Report, ReportReason, TargetType
from mateada.stores.models import Store
from mateada.stores.service import activate_confirmed_store

Listing = TypeVar("Listing", Store, Brand, Variant)


async def get_listing(
    context: ModerationContext, target_type: TargetType, target_id: UUID
) -> TargetResponse:
    if target_type not in MERGE_REFERENCES:
        raise InvalidInputError(
            "invalid_input", f"targetType={target_type} cannot be merged", field="targetType"
        )
    return await get_target(context, target_type, target_id)


async def is_listing_hidden(db_session: AsyncSession, listing: TargetResponse) -> bool:
    """A variant is also hidden with its brand."""
    if listing.hidden or listing.brand is None:
        return listing.hidden
    return (
        await db_session.scalars(select(Brand.hidden).where(Brand.id == listing.brand.id))
    ).one()


async def get_merge_pair(
    context: ModerationContext, body: MergeRequest
) -> tuple[TargetResponse, TargetResponse]:
    duplicate = await get_listing(context, body.target_type, body.target_id)
    survivor = await get_listing(context, body.target_type, body.survivor_id)
    if duplicate.id == survivor.id:
        raise ConflictError("already_merged", f"targetId and survivorId resolve to {survivor.id}")
    if await is_listing_hidden(context.db_session, survivor):
        raise ConflictError("merge_survivor_hidden", f"survivorId={survivor.id} is hidden")
    return duplicate, survivor


async def match_variants(
    db_session: AsyncSession, duplicate_brand_id: UUID, survivor_brand_id: UUID
) -> dict[UUID, UUID]:
    """Maps each variant ID of the duplicate brand to the survivor's variant of the same name."""
    survivor = aliased(Variant)
    id_pairs = await db_session.execute(
        select(Variant.id, survivor.id)
        .join_from(Variant, survivor, survivor.search_name == Variant.search_name)
        .where(
            Variant.brand_id == duplicate_brand_id,
            survivor.brand_id == survivor_brand_id,
            ~survivor.hidden,
        )
    )
    return dict(id_pairs.all())


async def lock_pair(
    db_session: AsyncSession, model: type[Listing], duplicate_id: UUID, survivor_id: UUID
) -> tuple[Listing, Listing]:
    """The duplicate's lock blocks new references to it, which the merge would not move."""
    return (
        await db_session.get_one(model, duplicate_id, with_for_update=True),
        await db_session.get_one(model, survivor_id, with_for_update=True),
    )


async def replace_listing(
    db_session: AsyncSession, target_type: TargetType, duplicate: Listing, survivor: Listing
) -> None:
    if (duplicate.status, survivor.status) == ("active", "pending"):
        survivor.status = duplicate.status
    await move_references(
        db_session, target_type, duplicate_id=duplicate.id, survivor_id=survivor.id
    )
    # `resolve_id` follows one redirect, so earlier ones must skip the duplicate.
    await db_session.execute(
        update(Redirect).where(Redirect.target_id == duplicate.id).values(target_id=survivor.id)
    )
    db_session.add(Redirect(source_id=duplicate.id, target_id=survivor.id))
    await db_session.delete(duplicate)
    await db_session.flush()


async def merge_stores(db_session: AsyncSession, duplicate_id: UUID, survivor_id: UUID) -> None:
    duplicate, survivor = await lock_pair(db_session, Store, duplicate_id, survivor_id)
    survivor.last_confirmed_at = max(survivor.last_confirmed_at, duplicate.last_confirmed_at)
    survivor.hours = survivor.hours or duplicate.hours
    if survivor.website is None:
        survivor.website, survivor.website_key = duplicate.website, duplicate.website_key
    has_exact_pin = duplicate.city_id == survivor.city_id and not duplicate.is_approximate
    if survivor.is_approximate and has_exact_pin:
        survivor.lat, survivor.lng, survivor.is_approximate = duplicate.lat, duplicate.lng, False
    await replace_listing(db_session, TargetType.STORE, duplicate, survivor)
    await activate_confirmed_store(db_session, survivor_id)


async def merge_variants(db_session: AsyncSession, duplicate_id: UUID, survivor_id: UUID) -> None:
    duplicate, survivor = await lock_pair(db_session, Variant, duplicate_id, survivor_id)
    duplicate_brand = await db_session.get_one(Brand, duplicate.brand_id)
    if duplicate.status == duplicate_brand.status == CatalogStatus.ACTIVE:
        # Under a pending brand, the duplicate's reviews would leave the catalog.
        survivor_brand = await db_session.get_one(Brand, survivor.brand_id)
        survivor_brand.status = CatalogStatus.ACTIVE
    await replace_listing(db_session, TargetType.VARIANT, duplicate, survivor)
    await refresh_variant_ratings(db_session, [survivor_id])


async def merge_brands(db_session: AsyncSession, duplicate_id: UUID, survivor_id: UUID) -> None:
    duplicate, survivor = await lock_pair(db_session, Brand, duplicate_id, survivor_id)
    survivor.description = survivor.description or duplicate.description
    for variant_ids in (await match_variants(db_session, duplicate_id, survivor_id)).items():
        await merge_variants(db_session, *variant_ids)
    await db_session.execute(
        update(Variant)
        .where(Variant.brand_id == duplicate_id)
        .values(sort_index=Variant.sort_index + select_next_sort_index(survivor_id))
    )
    await replace_listing(db_session, TargetType.BRAND, duplicate, survivor)


MERGE_FUNCTIONS = {
    TargetType.STORE: merge_stores,
    TargetType.BRAND: merge_brands,
    TargetType.VARIANT: merge_variants,
}


async def merge_listings(context: ModerationContext, body: MergeRequest) -> None:
    await lock_moderation(context.db_session)
    duplicate, survivor = await get_merge_pair(context, body)
    await MERGE_FUNCTIONS[body.target_type](context.db_session, duplicate.id, survivor.id)
    await resolve_reports(context.db_session, survivor, Report.reason == ReportReason.DUPLICATE)
    log_action(context, ActionType.MERGE, duplicate, survivor_name=survivor.title)
