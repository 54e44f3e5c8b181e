from uuid import UUID

from fastapi import APIRouter

from mateada.auth.dependencies import CurrentUser, ViewerId
from mateada.core.dependencies import CurrentTime, DatabaseSession
from mateada.core.error_responses import declare_errors
from mateada.geocoding.geocoder import AppGeocoder
from mateada.stores import detail, service, stock
from mateada.stores.schemas import (
    HoursRequest,
    StockRequest,
    StoreRequest,
    StoreResponse,
    StoreUpdateRequest,
)

router = APIRouter(tags=["stores"], responses=declare_errors(401, 404))


@router.post("/stores", status_code=201, responses=declare_errors(429))
async def create_store(
    body: StoreRequest,
    db_session: DatabaseSession,
    geocoder: AppGeocoder,
    user: CurrentUser,
    now: CurrentTime,
) -> StoreResponse:
    return await service.create_store(db_session, geocoder, body=body, user_id=user.id, now=now)


@router.get("/stores/{store_id}")
async def get_store(
    store_id: UUID, db_session: DatabaseSession, viewer_id: ViewerId
) -> StoreResponse:
    return await detail.get_store(db_session, store_id=store_id, viewer_id=viewer_id)


@router.put("/stores/{store_id}", responses=declare_errors(403))
async def update_store(
    store_id: UUID,
    body: StoreUpdateRequest,
    db_session: DatabaseSession,
    geocoder: AppGeocoder,
    user: CurrentUser,
    now: CurrentTime,
) -> StoreResponse:
    return await service.update_store(
        db_session, geocoder, store_id=store_id, body=body, editor=user, now=now
    )


@router.put("/stores/{store_id}/hours", responses=declare_errors(403))
async def set_store_hours(
    store_id: UUID,
    body: HoursRequest,
    db_session: DatabaseSession,
    user: CurrentUser,
    now: CurrentTime,
) -> StoreResponse:
    return await service.set_store_hours(
        db_session, store_id=store_id, hours=body.hours, editor=user, now=now
    )


@router.post("/stores/{store_id}/confirmations", responses=declare_errors(409))
async def confirm_store(
    store_id: UUID, db_session: DatabaseSession, user: CurrentUser, now: CurrentTime
) -> StoreResponse:
    return await service.confirm_store(db_session, store_id=store_id, user_id=user.id, now=now)


@router.post("/stores/{store_id}/brands")
async def confirm_stock(
    store_id: UUID,
    body: StockRequest,
    db_session: DatabaseSession,
    user: CurrentUser,
    now: CurrentTime,
) -> StoreResponse:
    """Adds the variant to the store's stock, or renews its date."""
    return await stock.confirm_stock(
        db_session, store_id=store_id, variant_id=body.variant_id, user_id=user.id, now=now
    )


@router.post("/stores/{store_id}/brands/{variant_id}/absences")
async def report_stock_absence(
    store_id: UUID, variant_id: UUID, db_session: DatabaseSession, user: CurrentUser
) -> StoreResponse:
    return await stock.report_stock_absence(
        db_session, store_id=store_id, variant_id=variant_id, user_id=user.id
    )
