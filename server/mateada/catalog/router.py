from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from mateada.auth.dependencies import CurrentUser, ViewerId
from mateada.catalog import brands, edits, submissions, variants
from mateada.catalog.schemas import (
    BrandRequest,
    BrandResponse,
    FlavorProfile,
    VariantRequest,
    VariantResponse,
    VariantUpdateRequest,
)
from mateada.core.dependencies import AppRateLimiter, CurrentTime, DatabaseSession
from mateada.core.error_responses import declare_errors
from mateada.core.pagination import NamePage, Page
from mateada.core.search import SearchQuery

router = APIRouter(tags=["catalog"], responses=declare_errors(401))


@router.get("/brands")
async def list_brands(
    db_session: DatabaseSession,
    viewer_id: ViewerId,
    page: NamePage,
    query: SearchQuery = "",
    country: Annotated[str | None, Query(pattern="^[A-Za-z]{2}$")] = None,
) -> Page[BrandResponse]:
    return await brands.list_brands(
        db_session, query=query, country=country, viewer_id=viewer_id, page=page
    )


@router.get("/brands/{brand_id}", responses=declare_errors(404))
async def get_brand(
    brand_id: UUID, db_session: DatabaseSession, viewer_id: ViewerId
) -> BrandResponse:
    return await brands.get_brand(db_session, brand_id=brand_id, viewer_id=viewer_id)


@router.get("/variants/{variant_id}", responses=declare_errors(404))
async def get_variant(
    variant_id: UUID, db_session: DatabaseSession, viewer_id: ViewerId
) -> VariantResponse:
    return await variants.get_variant(db_session, variant_id=variant_id, viewer_id=viewer_id)


@router.get("/variants/{variant_id}/axes", responses=declare_errors(404))
async def get_variant_axes(
    variant_id: UUID, db_session: DatabaseSession, viewer_id: ViewerId
) -> FlavorProfile:
    return await variants.get_variant(db_session, variant_id=variant_id, viewer_id=viewer_id)


@router.post("/variants", status_code=201, responses=declare_errors(404, 429))
async def create_variant(
    body: VariantRequest,
    db_session: DatabaseSession,
    rate_limiter: AppRateLimiter,
    user: CurrentUser,
    now: CurrentTime,
) -> VariantResponse:
    return await submissions.create_variant(
        db_session, rate_limiter, body=body, user_id=user.id, now=now
    )


@router.put("/brands/{brand_id}", status_code=204, responses=declare_errors(403, 404))
async def update_brand(
    brand_id: UUID,
    body: BrandRequest,
    db_session: DatabaseSession,
    user: CurrentUser,
    now: CurrentTime,
) -> None:
    await edits.update_brand(db_session, brand_id=brand_id, body=body, editor=user, now=now)


@router.put("/variants/{variant_id}", status_code=204, responses=declare_errors(403, 404))
async def update_variant(
    variant_id: UUID,
    body: VariantUpdateRequest,
    db_session: DatabaseSession,
    user: CurrentUser,
    now: CurrentTime,
) -> None:
    await edits.update_variant(db_session, variant_id=variant_id, body=body, editor=user, now=now)
