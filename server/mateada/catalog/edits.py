"""Edits a brand or variant: any for a moderator, and a pending one for its author."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from mateada.action_log.service import log_moderator_edit
from mateada.auth.sessions import AuthenticatedUser
from mateada.catalog.brands import get_brand
from mateada.catalog.models import Brand, CatalogEntry, Variant
from mateada.catalog.schemas import BrandRequest, VariantUpdateRequest
from mateada.catalog.variants import get_variant
from mateada.core.errors import ForbiddenError
from mateada.reports.models import TargetType
from mateada.visibility.catalog import can_edit_entry


async def update_entry(
    db_session: AsyncSession,
    entry: type[CatalogEntry],
    *,
    entry_id: UUID,
    editor_id: UUID,
    values: dict[str, object],
) -> None:
    updated_id = await db_session.scalar(
        update(entry)
        .where(entry.id == entry_id, can_edit_entry(entry, editor_id))
        .values(values)
        .returning(entry.id)
    )
    if updated_id is None:
        raise ForbiddenError(
            "catalog_entry_not_editable", f"user_id={editor_id} cannot edit id={entry_id}"
        )


async def update_brand(
    db_session: AsyncSession,
    *,
    brand_id: UUID,
    body: BrandRequest,
    editor: AuthenticatedUser,
    now: datetime,
) -> None:
    brand = await get_brand(db_session, brand_id=brand_id, viewer_id=editor.id)
    # A sole description is shown in every language, so an edit in any language replaces it.
    descriptions = brand.description if len(brand.description) > 1 else {}
    descriptions[body.language] = body.description
    values = body.model_dump(include={"name", "country"}) | {
        "description": {language: text for language, text in descriptions.items() if text}
    }
    await update_entry(db_session, Brand, entry_id=brand.id, editor_id=editor.id, values=values)
    log_moderator_edit(
        db_session,
        TargetType.BRAND,
        target_id=brand.id,
        target_name=body.name,
        editor=editor,
        now=now,
    )


async def update_variant(
    db_session: AsyncSession,
    *,
    variant_id: UUID,
    body: VariantUpdateRequest,
    editor: AuthenticatedUser,
    now: datetime,
) -> None:
    variant = await get_variant(db_session, variant_id=variant_id, viewer_id=editor.id)
    await update_entry(
        db_session, Variant, entry_id=variant.id, editor_id=editor.id, values=body.model_dump()
    )
    log_moderator_edit(
        db_session,
        TargetType.VARIANT,
        target_id=variant.id,
        target_name=f"{variant.brand.name} {body.name}",
        editor=editor,
        now=now,
    )
