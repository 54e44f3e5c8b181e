"""Reads one store. No response names who added, confirmed or reported it."""

from uuid import UUID

from sqlalchemy import Text, and_, case, cast, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from mateada.catalog.models import Brand, Variant
from mateada.catalog.variants import VISIBLE_VARIANTS, build_variant_summary
from mateada.stores.lookup import STORE_ID, STORE_STATEMENT, fetch_store_row
from mateada.stores.models import Store, StoreBrand, StoreConfirmation, StoreStatus
from mateada.stores.schemas import StockResponse, StoreResponse, StoreSummary
from mateada.visibility.users import VIEWER_ID, is_moderator, is_user_active

REQUIRED_CONFIRMATION_COUNT = 3

STORE_SUMMARY_COLUMNS = (
    *(getattr(Store, name) for name in StoreSummary.model_fields if name != "status"),
    case((Store.hidden, "hidden"), else_=cast(Store.status, Text)).label("status"),
)
IS_PENDING = Store.status == StoreStatus.PENDING
CONFIRMATION_COUNT = (
    select(func.count())
    .where(
        StoreConfirmation.store_id == Store.id,
        StoreConfirmation.user_id.is_distinct_from(Store.created_by),
        is_user_active(StoreConfirmation.user_id),
    )
    .correlate(Store)
    .scalar_subquery()
)
MISSING_CONFIRMATION_COUNT = case(
    (IS_PENDING, func.greatest(REQUIRED_CONFIRMATION_COUNT - CONFIRMATION_COUNT, 1)), else_=0
)
VIEWER_CONFIRMED_AT = select(StoreConfirmation.confirmed_at).where(
    StoreConfirmation.store_id == Store.id, StoreConfirmation.user_id == VIEWER_ID
)
CAN_EDIT = or_(is_moderator(VIEWER_ID), and_(IS_PENDING, Store.created_by == VIEWER_ID)).is_(True)

DETAIL_STATEMENT = STORE_STATEMENT.with_only_columns(
    *STORE_SUMMARY_COLUMNS,
    MISSING_CONFIRMATION_COUNT.label("missing_confirmation_count"),
    VIEWER_CONFIRMED_AT.label("viewer_confirmed_at"),
    CAN_EDIT.label("can_edit"),
)
STOCK_STATEMENT = (
    VISIBLE_VARIANTS.add_columns(StoreBrand.confirmed_at)
    .join(StoreBrand, StoreBrand.variant_id == Variant.id)
    .where(StoreBrand.store_id == STORE_ID)
    .order_by(StoreBrand.confirmed_at.desc(), Brand.search_name, Variant.sort_index)
)


async def get_store(
    db_session: AsyncSession, *, store_id: UUID, viewer_id: UUID | None
) -> StoreResponse:
    store = await fetch_store_row(
        db_session, DETAIL_STATEMENT, store_id=store_id, viewer_id=viewer_id
    )
    rows = await db_session.execute(STOCK_STATEMENT, {"store_id": store.id, "viewer_id": viewer_id})
    brands = [
        StockResponse(variant=build_variant_summary(row), confirmed_at=row.confirmed_at)
        for row in rows
    ]
    return StoreResponse(**store._asdict(), brands=brands)
