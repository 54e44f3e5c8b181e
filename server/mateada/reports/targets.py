"""What can be reported. Each target type is one entry of `REPORT_TARGETS`."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from mateada.reports.models import ReportReason, TargetType
from mateada.reports.store_closure import close_reported_store
from mateada.stores.models import Store
from mateada.visibility.stores import is_store_visible
from mateada.visibility.users import VIEWER_ID

COMMON_REASONS = (ReportReason.SPAM, ReportReason.OFFENSIVE, ReportReason.OTHER)


@dataclass(frozen=True)
class ReportTarget:
    id_column: InstrumentedAttribute[UUID]
    is_visible: ColumnElement[bool]
    reasons: tuple[ReportReason, ...] = COMMON_REASONS
    # Called with the target's ID and the current time, after the report is saved.
    handle_report: Callable[[AsyncSession, UUID, datetime], Awaitable[None]] | None = None


REPORT_TARGETS = {
    TargetType.STORE: ReportTarget(
        Store.id,
        is_store_visible(VIEWER_ID),
        reasons=(
            ReportReason.CLOSED,
            ReportReason.INCORRECT,
            ReportReason.DUPLICATE,
            *COMMON_REASONS,
        ),
        handle_report=close_reported_store,
    ),
}
