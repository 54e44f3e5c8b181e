from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from mateada.reports.models import Report, ReportReason, ReportStatus
from mateada.stores.models import Store, StoreStatus
from mateada.visibility.users import is_user_active

REQUIRED_REPORTER_COUNT = 3
REPORT_WINDOW = timedelta(days=30)


async def close_reported_store(db_session: AsyncSession, store_id: UUID, now: datetime) -> None:
    """Closes the store once enough users have an open, recent "closed" report on it."""
    # The lock makes concurrent reports count each other.
    store = await db_session.get_one(Store, store_id, with_for_update={"key_share": True})
    reporter_counts = await db_session.scalars(
        select(func.count(Report.reporter_id.distinct())).where(
            Report.target_id == store_id,
            Report.reason == ReportReason.CLOSED,
            Report.status == ReportStatus.OPEN,
            Report.created_at >= now - REPORT_WINDOW,
            is_user_active(Report.reporter_id),
        )
    )
    if reporter_counts.one() >= REQUIRED_REPORTER_COUNT:
        store.status = StoreStatus.CLOSED
