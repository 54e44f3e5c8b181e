from uuid import UUID

from fastapi import APIRouter

from mateada.auth.dependencies import CurrentUser
from mateada.catalog.schemas import VariantResponse
from mateada.core.dependencies import CurrentTime, DatabaseSession
from mateada.core.error_responses import declare_errors
from mateada.core.pagination import Page, TimePage
from mateada.wishlist import service
from mateada.wishlist.schemas import WishlistRequest

router = APIRouter(tags=["wishlist"], responses=declare_errors(401))


@router.get("/me/wishlist")
async def list_wishlist_variants(
    db_session: DatabaseSession, user: CurrentUser, page: TimePage
) -> Page[VariantResponse]:
    return await service.list_wishlist_variants(db_session, user_id=user.id, page=page)


@router.post("/me/wishlist", status_code=204, responses=declare_errors(404))
async def add_wishlist_item(
    body: WishlistRequest, db_session: DatabaseSession, user: CurrentUser, now: CurrentTime
) -> None:
    await service.add_wishlist_item(
        db_session, user_id=user.id, variant_id=body.variant_id, now=now
    )


@router.delete("/me/wishlist/{variant_id}", status_code=204)
async def remove_wishlist_item(
    variant_id: UUID, db_session: DatabaseSession, user: CurrentUser
) -> None:
    await service.remove_wishlist_item(db_session, user_id=user.id, variant_id=variant_id)
