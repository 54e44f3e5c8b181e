from typing import Annotated
from uuid import UUID

from pydantic import Field

from mateada.core.schemas import Schema, UserText
from mateada.reports.models import ReportReason, ReportStatus, TargetType


class ReportRequest(Schema):
    target_type: TargetType
    target_id: UUID
    reason: ReportReason
    details: Annotated[UserText, Field(max_length=500)] | None = None


class ReportResponse(Schema):
    id: UUID
    status: ReportStatus
